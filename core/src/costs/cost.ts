import type {
  Cost,
  CostInput,
  Participant,
  Payer,
  PlainCost,
  SplitInput,
  SplitMethod,
} from '../contract/costs.ts';
import type { EntryContent } from '../contract/entries.ts';
import type { ExpenseContent } from '../contract/expenses.ts';
import { plainFieldsOf } from './plain-fields.ts';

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
  const places = new Map(joinOrder.map((userId, place) => [userId, place]));
  const placeOf = ({ userId }: Named): number => places.get(userId) ?? -1;
  return [...people].sort((a, b) => placeOf(a) - placeOf(b));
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

/** Each with just what the method reads. */
export function readByMethod(
  participants: Participant[],
  splitMethod?: SplitMethod,
): Participant[] {
  return participants.map(({ userId, weight, shareMinor }) =>
    withoutUnused({
      userId,
      weight: splitMethod === 'shares' ? weight : undefined,
      shareMinor: splitMethod === 'exact' ? shareMinor : undefined,
    }),
  );
}

/** The request that would make this cost again: all that it says, less what was worked out. */
export function inputOf(cost: Cost): CostInput & SplitInput {
  const { amountMinor, payerId, payers, potId, original, items, period } = cost;
  const { splitMethod, weightDecimals, everyone, byRoom, byItems } = cost;
  const worked = {
    ...{ amountMinor, payers, potId, original, items, period },
    ...{ splitMethod, weightDecimals, everyone, byRoom, byItems },
    payerId: payers ? undefined : payerId,
    participants: readByMethod(participantsOf(cost), splitMethod),
  } satisfies Record<Exclude<keyof CostInput, keyof PlainCost>, unknown>;
  return withoutUnused({ ...plainFieldsOf(cost), ...worked });
}

/** Everyone who is named, some of them twice. */
export function peopleIn(content: Cost | EntryContent): string[] {
  return 'fromId' in content
    ? [content.fromId, content.toId]
    : [...payersOf(content), ...content.shares].map(({ userId }) => userId);
}
