import type { PersonMerge } from '../costs/merge-person.ts';
import { applyTally, netOf, type LedgerState } from './ledger-state.ts';
import { EMPTY_TALLY } from './tally.ts';

/** The ledger once one person's entries are another's. No entry may name both. */
export function renameInLedger(
  ledger: LedgerState,
  { fromId, intoId, joinOrder }: PersonMerge,
): LedgerState {
  const renamed = (id: string): string => (id === fromId ? intoId : id);
  const accounts = ledger.accounts.map((account) => ({
    ...account,
    userId: renamed(account.userId),
  }));
  const merged = applyTally(
    { ...ledger, ...EMPTY_TALLY },
    { ...ledger, accounts },
    joinOrder,
  );
  if (netOf(ledger, fromId) !== 0 && netOf(ledger, intoId) !== 0) return merged;
  // No balance has moved, so people go on paying along the plan that they know.
  const plan = ledger.plan.map((line) => ({
    ...line,
    fromId: renamed(line.fromId),
    toId: renamed(line.toId),
  }));
  return { ...merged, plan };
}
