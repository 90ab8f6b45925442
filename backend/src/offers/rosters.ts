import { isDeepStrictEqual } from 'node:util';
import {
  rosterAfter,
  type BillProgress,
  type RecurringBill,
} from '@flatmate/core';
import { findRoster, saveRoster } from '../db/queries/bill-rosters.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { recount } from './recounting.ts';

/** Notes who is on a bill, and offers what it has posted to anyone whom it has gained. */
export async function keepRoster(
  change: FlatChange,
  { bill, entries }: BillProgress<RecurringBill>,
): Promise<void> {
  const { id: billId, flatId, shares } = bill;
  if (shares.length === 0) return;
  const known = await findRoster(change.db, { billId });
  const roster = rosterAfter(
    known,
    bill,
    entries.filter((entry) => entry.kind !== 'settlement'),
  );
  if (isDeepStrictEqual(roster, known)) return;
  await saveRoster(change.db, { billId, flatId, roster });
  if (known.length > 0) await recount(change, { billId });
}
