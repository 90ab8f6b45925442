import type {
  Cost,
  CostInput,
  CostItem,
  Participant,
  Payer,
} from '../contract/costs.ts';
import type { Entry } from '../contract/entries.ts';
import { LIMITS } from '../contract/limits.ts';
import {
  inJoinOrder,
  inputOf,
  payerFields,
  payersOf,
  withoutUnused,
} from './cost.ts';

export interface PersonMerge {
  fromId: string;
  intoId: string;
  /** As it is after the merge. */
  joinOrder: string[];
}

function renamed(userId: string, { fromId, intoId }: PersonMerge): string {
  return userId === fromId ? intoId : userId;
}

/** The list under the new id, with the two people's lines made one. */
function united<Named extends { userId: string }>(
  list: Named[],
  merge: PersonMerge,
  unite: (one: Named, other: Named) => Named = (one) => one,
): Named[] {
  const byId = new Map<string, Named>();
  for (const line of list) {
    const userId = renamed(line.userId, merge);
    const known = byId.get(userId);
    byId.set(userId, known ? unite(known, line) : { ...line, userId });
  }
  return inJoinOrder([...byId.values()], merge.joinOrder);
}

function unitedPayers(payers: Payer[], merge: PersonMerge): Payer[] {
  return united(payers, merge, (one, other) => ({
    ...one,
    paidMinor: one.paidMinor + other.paidMinor,
  }));
}

/** The order stays, because it says who carried the item's remainder. */
function renamedItem(item: CostItem, merge: PersonMerge): CostItem {
  const userIds = item.userIds.map((userId) => renamed(userId, merge));
  return { ...item, userIds: [...new Set(userIds)] };
}

/** The split to offer in place of the exact amounts, with the two counted once. */
function splitToOffer(cost: Cost, merge: PersonMerge): Cost['sharedAs'] {
  if (cost.splitMethod === 'exact' || cost.byItems) {
    return undefined;
  }
  const { splitMethod, weightDecimals, everyone, byRoom, rooms, items } = cost;
  const { participants } = inputOf(cost);
  return mergePersonInInput(
    {
      splitMethod,
      weightDecimals,
      everyone,
      byRoom,
      rooms,
      participants,
      items,
    },
    merge,
  );
}

/** The same amounts under the new id: nothing is split again. Where both had a share, no method gives their sum, so the split becomes exact. */
export function mergePersonInCost<Merged extends Cost>(
  cost: Merged,
  merge: PersonMerge,
): Merged {
  const shares = united(cost.shares, merge, (one, other) => ({
    ...one,
    shareMinor: one.shareMinor + other.shareMinor,
  }));
  const split: Partial<Cost> =
    shares.length === cost.shares.length
      ? {
          shares,
          participants: cost.participants && united(cost.participants, merge),
          items: cost.items?.map((item) => renamedItem(item, merge)),
        }
      : {
          splitMethod: 'exact',
          shares: shares.map(({ weight, ...share }) => share),
          weightDecimals: undefined,
          participants: undefined,
          items: undefined,
          everyone: undefined,
          byRoom: undefined,
          rooms: undefined,
          byItems: undefined,
          sharedAs: splitToOffer(cost, merge),
        };
  const paid = payerFields(unitedPayers(payersOf(cost), merge));
  const sharedAs = cost.sharedAs
    ? mergePersonInInput(cost.sharedAs, merge)
    : split.sharedAs;
  return withoutUnused({ ...cost, ...paid, ...split, sharedAs });
}

/** A payment between the two would now be to oneself, and is voided. */
export function mergePerson(
  entry: Entry,
  merge: PersonMerge,
  voiding: { deletedAt: string; deletedBy: string },
): Entry {
  if (entry.kind !== 'settlement') return mergePersonInCost(entry, merge);
  const fromId = renamed(entry.fromId, merge);
  const toId = renamed(entry.toId, merge);
  const isVoided = fromId === toId && !entry.deletedAt;
  return { ...entry, fromId, toId, ...(isVoided && voiding) };
}

/** A person counts once, with the member's weight or else the name's. Exact amounts add up, so that the total holds. */
function unitedParticipants(
  participants: Participant[],
  merge: PersonMerge,
): Participant[] {
  const member = participants.find(({ userId }) => userId === merge.intoId);
  return united(participants, merge, ({ userId, shareMinor }, other) =>
    withoutUnused({
      userId,
      weight: member?.weight,
      shareMinor:
        shareMinor === undefined
          ? undefined
          : Math.min(LIMITS.amountMinor, shareMinor + (other.shareMinor ?? 0)),
    }),
  );
}

/** For what is yet to be split: a recurring bill, or a named split. */
export function mergePersonInInput<Input extends Partial<CostInput>>(
  input: Input,
  merge: PersonMerge,
): Input {
  const { payerId, payers, participants, items } = input;
  return withoutUnused({
    ...input,
    payerId: payerId && renamed(payerId, merge),
    payers: payers && unitedPayers(payers, merge),
    participants: participants && unitedParticipants(participants, merge),
    items: items?.map((item) => renamedItem(item, merge)),
  });
}
