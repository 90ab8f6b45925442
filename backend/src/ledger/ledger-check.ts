import {
  EMPTY_TALLY,
  findLedgerMismatches,
  payersOf,
  sumOf,
  tallyEntries,
  type Entry,
} from '@flatmate/core';
import type { Db } from '../db/database.ts';
import { entriesByDate } from '../db/queries/entry-batches.ts';
import { findFlat } from '../db/queries/flats.ts';
import { listMiscountedMonths } from '../db/queries/spending.ts';
import { found } from '../write/refusals.ts';

function isUnevenlyShared(entry: Entry): boolean {
  if (entry.kind === 'settlement') return false;
  return [
    entry.shares.map(({ shareMinor }) => shareMinor),
    payersOf(entry).map(({ paidMinor }) => paidMinor),
  ].some((parts) => sumOf(parts) !== entry.amountMinor);
}

/** Recomputes a flat's stored figures from its entries, and says where they differ. Run it in a snapshot. */
export async function checkLedger(
  db: Db,
  { flatId }: { flatId: string },
): Promise<string[]> {
  const flat = found(await findFlat(db, { flatId }), 'flat');
  const problems: string[] = [];
  let records = EMPTY_TALLY;
  for await (const added of entriesByDate(db, { flat })) {
    records = tallyEntries({ added }, records);
    for (const { id } of added.filter(isUnevenlyShared)) {
      problems.push(
        `The shares or payers of expense ${id} do not add up to its amount`,
      );
    }
  }
  problems.push(...findLedgerMismatches(flat.ledger, records));
  const sourceIds = [flatId, ...flat.ledger.importIds];
  for (const month of await listMiscountedMonths(db, { flatId, sourceIds })) {
    problems.push(`The spending of ${month} differs from its records`);
  }
  return problems;
}
