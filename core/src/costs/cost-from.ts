import { findCurrency } from '../amounts/currency.ts';
import type { Day } from '../calendar/day.ts';
import type {
  Cost,
  CostInput,
  CostItem,
  OriginalAmount,
  Payer,
  PlainCost,
} from '../contract/costs.ts';
import { phrase } from '../language/index.ts';
import { sumOf } from '../sum.ts';
import {
  checkedPeople,
  everybodyIn,
  refuseCost,
  type Books,
  type Naming,
} from './books.ts';
import { payerFields, withoutUnused } from './cost.ts';
import { periodProblem } from './period.ts';
import { plainFieldsOf } from './plain-fields.ts';
import { refuseNegativeShares, sharingFrom, type Sharing } from './sharers.ts';
import { restOf, sharesOf } from './split.ts';
import { mismatchOf } from './unassigned.ts';

/** People in join order, and after them the entry's pot, if it paid. */
function payersFrom(
  { amountMinor, payerId, payers, potId }: CostInput,
  naming: Naming,
): Payer[] {
  const all = payers ?? [
    {
      userId:
        payerId ?? refuseCost('payerId', phrase('noPayer', 'Choose who paid')),
      paidMinor: amountMinor,
    },
  ];
  const pot = all.find(({ userId }) => userId === potId);
  const people = checkedPeople(
    all.filter((payer) => payer !== pot),
    payers ? 'payers' : 'payerId',
    naming,
  );
  const partsMinor = sumOf(all.map(({ paidMinor }) => paidMinor));
  if (partsMinor !== amountMinor) {
    refuseCost(
      'payers',
      phrase(
        'payersMismatch',
        'The payers must add up to {amount}: {difference}',
        mismatchOf(amountMinor, partsMinor, naming.format),
      ),
    );
  }
  return pot ? [...people, pot] : people;
}

function itemsFrom(
  { amountMinor, splitMethod, items, byItems }: CostInput,
  naming: Naming,
): CostItem[] | undefined {
  if (!items?.length) return undefined;
  if (splitMethod === 'exact') {
    refuseCost(
      'items',
      phrase(
        'itemsWithExact',
        'Items go with an equal split or shares, not with exact',
      ),
    );
  }
  const restMinor = restOf({ amountMinor, items, byItems });
  if (restMinor < 0) {
    refuseCost(
      'items',
      phrase(
        'itemsOverAmount',
        'The items come to more than {amount}: {difference}',
        mismatchOf(amountMinor, amountMinor - restMinor, naming.format),
      ),
    );
  }
  return items.map((item) =>
    withoutUnused({
      description: item.description || undefined,
      amountMinor: item.amountMinor,
      userIds: checkedPeople(
        item.userIds.map((userId) => ({ userId })),
        'items',
        naming,
      ).map(({ userId }) => userId),
    }),
  );
}

function checkOriginal({ currency }: OriginalAmount, { format }: Books): void {
  if (currency === format.currency) {
    refuseCost(
      'original',
      phrase(
        'originalIsOwnCurrency',
        '{currency} is already this flat’s currency',
        { currency },
      ),
    );
  }
  if (!findCurrency(currency)) {
    refuseCost(
      'original',
      phrase(
        'badOriginalCurrency',
        'The original currency must be a code such as USD',
      ),
    );
  }
}

/** Checks the part of a request that no share depends on. */
export function outlayFrom(
  input: CostInput,
  naming: Naming,
): PlainCost &
  Pick<Cost, 'amountMinor' | 'payerId' | 'payers' | 'potId' | 'original'> {
  const { amountMinor, potId, original } = input;
  if (original) checkOriginal(original, naming);
  return {
    ...plainFieldsOf(input),
    amountMinor,
    ...payerFields(payersFrom(input, naming)),
    potId,
    original: original ?? undefined,
  };
}

/**
 * Checks a request and works out its shares. The server decides with this, and the form previews with it. With `kept`,
 * the people and their days are not counted again.
 */
export function costFrom(
  input: CostInput & { date?: Day },
  books: Books,
  allowedLeavers: string[] = [],
  kept?: Sharing,
): Cost {
  const { amountMinor } = input;
  const naming = { ...books, allowedLeavers };
  const period = input.period ?? undefined;
  const problem = period && periodProblem(period);
  if (problem) refuseCost('period', problem);

  const outlay = outlayFrom(input, naming);
  const items = itemsFrom(input, naming);
  const sharing = kept ?? sharingFrom({ ...input, items, period }, naming);
  const shares = sharesOf(
    { ...sharing, amountMinor, items },
    everybodyIn(books),
  );
  refuseNegativeShares(
    shares
      .filter(({ shareMinor }) => shareMinor < 0)
      .map(({ userId }) => userId),
    books,
  );
  const partsMinor = sumOf(shares.map(({ shareMinor }) => shareMinor));
  if (partsMinor !== amountMinor) {
    refuseCost(
      'participants',
      phrase(
        'sharesMismatch',
        'The shares must add up to {amount}: {difference}',
        mismatchOf(amountMinor, partsMinor, books.format),
      ),
    );
  }

  return withoutUnused({
    ...outlay,
    ...sharing,
    participants: items || period ? sharing.participants : undefined,
    items,
    shares,
  });
}
