import {
  eveningEntry,
  eveningShares,
  isWorthEvening,
  staysHereOn,
  type Day,
  type Expense,
  type Ledger,
  type LedgerState,
  type Rounding,
} from '@flatmate/core';
import type { Resident } from '../db/queries/memberships.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { addEntry, newEntry } from './bookkeeping.ts';

interface Household {
  flat: { ledger: LedgerState };
  members: Resident[];
  today: Day;
}

function roundingsHere({ flat, members, today }: Household): Rounding[] {
  return members
    .filter(
      (member) => member.status === 'active' && staysHereOn(member, today),
    )
    .map(({ userId }) => ({
      userId,
      millionths: flat.ledger.roundings[userId] ?? 0,
    }));
}

export function centsToEven(household: Household): Ledger['cents'] {
  const roundings = roundingsHere(household);
  const moves = eveningShares(roundings).map(({ userId, shareMinor }) => ({
    userId,
    netMinor: -shareMinor,
  }));
  return moves.length > 0
    ? { moves, isWorthIt: isWorthEvening(roundings) }
    : undefined;
}

export async function evenCents(
  change: FlatChange,
  createdBy: string,
): Promise<Expense> {
  const content = eveningEntry(roundingsHere(change), change.today);
  const entry = newEntry(change, content, { createdBy });
  await addEntry(change, entry);
  change.record({ kind: 'centsEvened', entryId: entry.id });
  return entry;
}
