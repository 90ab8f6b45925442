import type { DayCause } from '../contract/offers.ts';
import { describeChanges, type CostChange } from '../costs/changes.ts';
import { t } from '../language/translate.ts';
import { describeCause } from '../offers/day-change.ts';
import type { Sentences } from './sentences.ts';

export interface OfferEvents {
  /** With `causes` it followed them at once; without, its offer was applied. */
  entryResplit: { entryId: string; causes?: DayCause[] } & CostChange;
  entriesResplit: { count: number; causes?: DayCause[] };
  resplitsDeclined: { count: number };
}

export const OFFER_SENTENCES: Sentences<OfferEvents> = {
  entryResplit: ({ causes = [], ...edit }, words) => ({
    text: t('{actor} re-split “{description}”', {
      actor: words.actor,
      description: edit.after.description ?? '',
    }),
    details: [
      ...causes.map((cause) => describeCause(cause, words.name)),
      ...describeChanges(edit, words),
    ],
  }),
  entriesResplit: ({ count, causes = [] }, { actor, name }) => ({
    text: t(
      '{actor} re-split {count, plural, one {# expense} other {# expenses}}',
      { actor, count },
    ),
    details: causes.map((cause) => describeCause(cause, name)),
  }),
  resplitsDeclined: ({ count }, { actor }) => ({
    text: t(
      '{actor} kept the shares of {count, plural, one {# expense} other {# expenses}} as they were',
      { actor, count },
    ),
  }),
};
