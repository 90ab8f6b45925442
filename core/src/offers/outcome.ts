import { dequal } from 'dequal/lite';
import type { Difference } from '../contract/offers.ts';
import { findPerson } from '../costs/books.ts';
import type { Following } from './day-change.ts';
import {
  freshCountOf,
  type Counting,
  type FreshCount,
  type Refunded,
} from './fresh-count.ts';

export interface OfferRecord {
  /** The amounts that the entry would come to. A declined offer is made again only when they change. */
  shares: number[];
  differences: Difference[];
  isDeclined: boolean;
}

export interface Standing extends Refunded {
  offer: OfferRecord | null;
}

/** What may change an entry: days to come that changed, the word of whoever decides its offer, or nothing. */
export type Warrant = Following | 'accepted' | null;

export interface Outcome {
  applied: FreshCount | null;
  offer: OfferRecord | null;
}

const amountsIn = (shares: number[]): number[] =>
  shares.filter((shareMinor) => shareMinor !== 0);

/** What becomes of an entry that is counted afresh. */
export function outcomeOf(
  { offer, ...entry }: Standing,
  counting: Counting,
  warrant: Warrant,
): Outcome {
  const count = freshCountOf(entry, counting);
  if (!count) {
    // The refusal is remembered, so that the entry is only ever offered again.
    return {
      applied: null,
      offer: offer?.isDeclined
        ? { ...offer, shares: [], differences: [] }
        : null,
    };
  }

  const { content, differences, isCertain } = count;
  const hadLeft = (
    { leavingIds }: Following,
    { userId }: Difference,
  ): boolean =>
    findPerson(counting.books.people, userId).status === 'left' &&
    !leavingIds.includes(userId);
  if (
    warrant === 'accepted' ||
    (warrant &&
      !offer &&
      isCertain &&
      !differences.some((moved) => hadLeft(warrant, moved)))
  ) {
    return { applied: count, offer: null };
  }

  const shares = amountsIn(content.shares.map(({ shareMinor }) => shareMinor));
  const isDeclined =
    !!offer?.isDeclined && dequal(amountsIn(offer.shares), shares);
  return { applied: null, offer: { shares, differences, isDeclined } };
}

/** A declined offer counts for nothing. */
export function differencesOnOffer(offer: OfferRecord | null): Difference[] {
  return offer && !offer.isDeclined ? offer.differences : [];
}
