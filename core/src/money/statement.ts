import type { Entry, StatementLine } from '../contract/ledger.ts';
import type { Posting } from './tally.ts';

/** What an entry does to someone's net. */
export function effectOn(entry: Posting, userId: string): number {
  if (entry.deletedAt) return 0;
  const amountIf = (id: string): number =>
    id === userId ? entry.amountMinor : 0;
  if (entry.kind === 'settlement') {
    return amountIf(entry.fromId) - amountIf(entry.toId);
  }
  const share = entry.shares.find((candidate) => candidate.userId === userId);
  return amountIf(entry.payerId) - (share?.shareMinor ?? 0);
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
