import type { PlannedPayment } from '../contract/entries.ts';
import type { Couple } from '../contract/ledger.ts';

export type Parties = Pick<PlannedPayment, 'fromId' | 'toId'>;

/** Someone, with whoever they settle together with. The plan names a side by the first of them. */
export function sideOf(
  userId: string,
  couples: Couple[] = [],
): Couple | [string] {
  return couples.find((couple) => couple.includes(userId)) ?? [userId];
}

export function partnerOf(userId: string, couples?: Couple[]): string | null {
  return sideOf(userId, couples).find((id) => id !== userId) ?? null;
}

/** A payment as the plan would name it. */
export function betweenSides<Payment extends Parties>(
  payment: Payment,
  couples?: Couple[],
): Payment {
  return {
    ...payment,
    fromId: sideOf(payment.fromId, couples)[0],
    toId: sideOf(payment.toId, couples)[0],
  };
}

export function netsOfSides(
  nets: Record<string, number>,
  couples: Couple[],
): Record<string, number> {
  const sides: Record<string, number> = {};
  for (const [userId, netMinor] of Object.entries(nets)) {
    const [sideId] = sideOf(userId, couples);
    sides[sideId] = (sides[sideId] ?? 0) + netMinor;
  }
  return sides;
}
