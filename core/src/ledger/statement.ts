import type { Cost } from '../contract/costs.ts';
import type {
  Entry,
  EntryContent,
  PlannedPayment,
} from '../contract/entries.ts';
import type { StatementLine } from '../contract/ledger.ts';
import { payersOf, signOf } from '../costs/cost.ts';

export function paidBy(cost: Cost, userId: string): number {
  return payersOf(cost).find((paid) => paid.userId === userId)?.paidMinor ?? 0;
}

export function shareOf(
  { shares }: Pick<Cost, 'shares'>,
  userId: string,
): number {
  return shares.find((share) => share.userId === userId)?.shareMinor ?? 0;
}

/** What an entry does to someone's net. */
export function effectOn(
  entry: EntryContent & Partial<Pick<Entry, 'deletedAt'>>,
  userId: string,
): number {
  if (entry.deletedAt) return 0;
  if (entry.kind === 'settlement') {
    const amountIf = (id: string): number =>
      id === userId ? entry.amountMinor : 0;
    return amountIf(entry.fromId) - amountIf(entry.toId);
  }
  const sign = signOf(entry.kind);
  // Adding zero turns −0 into 0.
  return sign * (paidBy(entry, userId) - shareOf(entry, userId)) + 0;
}

/** Who would repay whom for this cost alone. Those who paid less than their share fill up those who paid more, in order. */
export function debtsIn(cost: Cost): PlannedPayment[] {
  // Where nothing was paid, the shares only move money among their people.
  const givers = cost.amountMinor === 0 ? cost.shares : payersOf(cost);
  const lenders = givers.map(({ userId }) => ({
    userId,
    openMinor: paidBy(cost, userId) - shareOf(cost, userId),
  }));
  const debts: PlannedPayment[] = [];
  for (const { userId, shareMinor } of cost.shares) {
    let owedMinor = shareMinor - paidBy(cost, userId);
    for (const lender of lenders) {
      const amountMinor = Math.min(owedMinor, lender.openMinor);
      if (amountMinor <= 0) continue;
      debts.push({ fromId: userId, toId: lender.userId, amountMinor });
      owedMinor -= amountMinor;
      lender.openMinor -= amountMinor;
    }
  }
  return debts;
}

/** Works back from the net after the latest of these entries, which come latest first. */
export function statementLines(
  entries: Entry[],
  userId: string,
  closingMinor: number,
): StatementLine[] {
  let balanceMinor = closingMinor;
  return entries.map((entry) => {
    const line = { entry, changeMinor: effectOn(entry, userId), balanceMinor };
    balanceMinor -= line.changeMinor;
    return line;
  });
}
