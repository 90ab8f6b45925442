import type { FlatSnapshot, Ledger } from '@flatmate/core';
import { useCallback } from 'react';
import { useSnapshotDigest } from '../../../api/flat';

export type BooksToSettle = Pick<Ledger, 'balances' | 'plan' | 'couples'>;

function booksIn(
  { ledger, pots }: FlatSnapshot,
  potId?: string,
): BooksToSettle {
  const { balances, plan, couples } = ledger;
  if (!potId) return { balances, plan, couples };
  const { stakes = [], balanceMinor = 0 } =
    pots.find(({ id }) => id === potId) ?? {};
  return {
    balances: [
      { userId: potId, netMinor: -balanceMinor },
      ...stakes.map(({ userId, stakeMinor }) => ({
        userId,
        netMinor: stakeMinor,
      })),
    ],
    plan: [],
  };
}

/** The flat's own books, or a pot's: there the pot is one more party, and nothing is planned. */
export function useBooksToSettle(potId?: string): BooksToSettle {
  return useSnapshotDigest(
    useCallback((snapshot) => booksIn(snapshot, potId), [potId]),
  );
}
