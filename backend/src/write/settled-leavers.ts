import { hasBalance, type LedgerState } from '@flatmate/core';
import type { Resident } from '../db/queries/memberships.ts';

/** The leavers whose balance a write has brought to zero, whichever feature it belongs to. Their 30 days start then. */
export function leaversJustSettled(
  members: Resident[],
  before: LedgerState,
  after: LedgerState,
): string[] {
  return members
    .filter(({ status, hasAccount }) => status === 'left' && hasAccount)
    .map(({ userId }) => userId)
    .filter(
      (userId) => hasBalance(before, userId) && !hasBalance(after, userId),
    );
}
