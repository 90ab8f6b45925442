import type { Cost, PlannedPayment, Share } from '../contract/ledger.ts';

export interface Heir {
  /** The imported name. */
  fromId: string;
  toId: string;
  joinOrder: string[];
}

const inherit = (userId: string, { fromId, toId }: Heir): string =>
  userId === fromId ? toId : userId;

/** The same amounts under the heir's id. Nothing is split again, so no remainder moves. */
export function handOverCost<Version extends Cost>(
  cost: Version,
  heir: Heir,
): Version {
  const payerId = inherit(cost.payerId, heir);
  if (cost.shares.every(({ userId }) => userId !== heir.fromId)) {
    return { ...cost, payerId };
  }

  const totals = new Map<string, number>();
  for (const { userId, shareMinor } of cost.shares) {
    const ownerId = inherit(userId, heir);
    totals.set(ownerId, (totals.get(ownerId) ?? 0) + shareMinor);
  }
  const shares = heir.joinOrder.flatMap((userId): Share[] => {
    const shareMinor = totals.get(userId);
    return shareMinor === undefined ? [] : [{ userId, shareMinor }];
  });
  return { ...cost, payerId, splitMethod: 'exact', shares };
}

/** Null for a payment between the two, which would now be to oneself. */
export function handOverPayment<Payment extends PlannedPayment>(
  payment: Payment,
  heir: Heir,
): Payment | null {
  const fromId = inherit(payment.fromId, heir);
  const toId = inherit(payment.toId, heir);
  return fromId === toId ? null : { ...payment, fromId, toId };
}
