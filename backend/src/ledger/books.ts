import {
  openPotsOf,
  phrase,
  RuleError,
  type LedgerState,
  type PotRecord,
} from '@flatmate/core';
import { found } from '../write/refusals.ts';

interface WithLedger {
  ledger: LedgerState;
}

/** Open or closed. */
export function potIn({ ledger }: WithLedger, potId: string): PotRecord {
  return found(
    ledger.pots.find(({ id }) => id === potId),
    'pot',
  );
}

/** Without a pot they are the flat's own books, which are always open. */
export function requireOpenBooks(
  flat: WithLedger,
  { potId }: { potId?: string },
): void {
  if (!potId) return;
  const pot = potIn(flat, potId);
  if (!openPotsOf(flat.ledger).includes(pot)) {
    throw new RuleError(
      'conflict',
      phrase('potClosed', '“{name}” is closed, so its entries cannot change', {
        name: pot.name,
      }),
    );
  }
}
