import type { Cost, CostInput, Participant, Payer } from '../contract/costs.ts';
import type { EntryContent } from '../contract/entries.ts';
import type { ExpenseContent } from '../contract/expenses.ts';

type Paid = Pick<Cost, 'amountMinor' | 'payerId' | 'payers'>;

/** Leaves out the fields that are not in use, so that a cost reads the same before and after it is stored. */
export function withoutUnused<Fields extends object>(fields: Fields): Fields {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  ) as Fields;
}

export function inJoinOrder<Named extends { userId: string }>(
  people: Named[],
  joinOrder: string[],
): Named[] {
  return [...people].sort(
    (a, b) => joinOrder.indexOf(a.userId) - joinOrder.indexOf(b.userId),
  );
}

export function signOf(kind: ExpenseContent['kind']): 1 | -1 {
  return kind === 'refund' ? -1 : 1;
}

export function payersOf({ amountMinor, payerId, payers }: Paid): Payer[] {
  return payers ?? [{ userId: payerId, paidMinor: amountMinor }];
}

/** How a cost names these payers, who are in join order. */
export function payerFields(payers: Payer[]): Omit<Paid, 'amountMinor'> {
  const largest = payers.reduce((most, payer) =>
    payer.paidMinor > most.paidMinor ? payer : most,
  );
  return {
    payerId: largest.userId,
    payers: payers.length > 1 ? payers : undefined,
  };
}

export function participantsOf({
  participants,
  shares,
}: Pick<Cost, 'participants' | 'shares'>): Participant[] {
  return participants?.map(({ days, ...person }) => person) ?? shares;
}

/** The request that would make this cost again. */
export function inputOf(cost: Cost): CostInput {
  const { description, amountMinor, payerId, payers, splitMethod } = cost;
  const { weightDecimals, items, period, original } = cost;
  return withoutUnused({
    description,
    amountMinor,
    ...(payers ? { payers } : { payerId }),
    splitMethod,
    participants: participantsOf(cost).map(({ userId, weight, shareMinor }) =>
      withoutUnused({
        userId,
        weight,
        shareMinor: splitMethod === 'exact' ? shareMinor : undefined,
      }),
    ),
    weightDecimals,
    items,
    period,
    original,
  } satisfies CostInput);
}

/** Everyone who is named, some of them twice. */
export function peopleIn(content: Cost | EntryContent): string[] {
  return 'fromId' in content
    ? [content.fromId, content.toId]
    : [...payersOf(content), ...content.shares].map(({ userId }) => userId);
}
