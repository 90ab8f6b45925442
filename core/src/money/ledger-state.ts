import type { PlannedPayment } from '../contract/ledger.ts';

/** What is kept with the flat on every ledger change, so that reads never scan history. */
export interface LedgerState {
  nets: Record<string, number>;
  plan: PlannedPayment[];
}

export const EMPTY_LEDGER: LedgerState = { nets: {}, plan: [] };

export function netOf(ledger: LedgerState, userId: string): number {
  return ledger.nets[userId] ?? 0;
}
