import type { PlannedPayment } from '../contract/entries.ts';
import type { Balance } from '../contract/ledger.ts';
import { required } from '../rule-error.ts';
import type { Parties } from './couples.ts';

/** The search doubles with each open balance. */
const MAX_EXACT_BALANCES = 16;

/** The first who owes pays the first who is owed, and so on: at most one payment fewer than there are people. */
export function matchInOrder(balances: Balance[]): PlannedPayment[] {
  const creditors = balances
    .filter(({ netMinor }) => netMinor > 0)
    .map((creditor) => ({ ...creditor }));
  const payments: PlannedPayment[] = [];
  for (const debtor of balances) {
    let owed = -debtor.netMinor;
    while (owed > 0) {
      const creditor = required(creditors[0]);
      const amountMinor = Math.min(owed, creditor.netMinor);
      payments.push({
        fromId: debtor.userId,
        toId: creditor.userId,
        amountMinor,
      });
      owed -= amountMinor;
      creditor.netMinor -= amountMinor;
      if (creditor.netMinor === 0) creditors.shift();
    }
  }
  return payments;
}

/**
 * Parts the people into as many groups as possible that each sum to zero. A group of k settles in k − 1
 * payments, so the most groups give the fewest payments. A subset is a bit mask over everyone but the
 * last person, who belongs to whatever is left over.
 */
function selfContainedGroups(balances: Balance[]): Balance[][] {
  const subsetCount = 2 ** (balances.length - 1);
  // Holds whole numbers only, which can outgrow 32 bits.
  const sums = new Float64Array(subsetCount);
  for (let bit = 1, place = 0; bit < subsetCount; bit *= 2, place++) {
    const { netMinor } = required(balances[place]);
    for (let rest = 0; rest < bit; rest++) {
      sums[bit + rest] = (sums[rest] ?? 0) + netMinor;
    }
  }
  if (!sums.includes(0, 1)) return [balances];

  const mostGroups = new Uint8Array(subsetCount);
  const bestToDrop = new Uint16Array(subsetCount);
  for (let subset = 1; subset < subsetCount; subset++) {
    let most = -1;
    for (let rest = subset; rest !== 0; rest &= rest - 1) {
      const bit = rest & -rest;
      const groups = mostGroups[subset ^ bit] ?? 0;
      if (groups > most) {
        most = groups;
        bestToDrop[subset] = bit;
      }
    }
    mostGroups[subset] = sums[subset] === 0 ? most + 1 : most;
  }

  const groups: Balance[][] = [];
  let ungrouped = 2 * subsetCount - 1;
  for (let subset = subsetCount - 1; ungrouped !== 0;) {
    if (sums[subset] === 0) {
      const group = ungrouped ^ subset;
      groups.push(balances.filter((_, place) => group & (1 << place)));
      ungrouped = subset;
    }
    subset ^= bestToDrop[subset] ?? 0;
  }
  return groups;
}

/** The fewest payments that clear these balances, which come in join order and sum to zero. */
export function drawPlan(balances: Balance[]): PlannedPayment[] {
  const open = balances.filter(({ netMinor }) => netMinor !== 0);
  if (open.length === 0 || open.length > MAX_EXACT_BALANCES) {
    return matchInOrder(open);
  }
  const placeOf = (id: string): number =>
    open.findIndex(({ userId }) => userId === id);
  return selfContainedGroups(open)
    .flatMap(matchInOrder)
    .sort((a, b) => placeOf(a.fromId) - placeOf(b.fromId));
}

export function findLine<Line extends Parties>(
  plan: Line[],
  { fromId, toId }: Parties,
): Line | undefined {
  return plan.find((line) => line.fromId === fromId && line.toId === toId);
}

/** The plan with that one line paid, wholly or in part; null when the payment is not along a line. */
export function payAlongPlan(
  plan: PlannedPayment[],
  payment: PlannedPayment,
): PlannedPayment[] | null {
  const paid = findLine(plan, payment);
  if (!paid || payment.amountMinor > paid.amountMinor) return null;
  return plan
    .map((line) =>
      line === paid
        ? { ...line, amountMinor: line.amountMinor - payment.amountMinor }
        : line,
    )
    .filter(({ amountMinor }) => amountMinor > 0);
}
