import { openPotsOf, type Counting, type Standing } from '@flatmate/core';
import type { Db } from '../db/database.ts';
import { listRosters } from '../db/queries/bill-rosters.ts';
import { listBills } from '../db/queries/bills.ts';
import { listStandings, type Sized } from '../db/queries/recounts.ts';
import { booksOf } from '../ledger/bookkeeping.ts';
import { letOthersIn } from '../let-others-in.ts';
import type { FlatChange } from '../write/flat-change.ts';

/** No batch keeps another flat waiting for long, however large its entries are. */
const BATCH_BYTES = 30_000;
export const MOST_IN_BATCH = 50;

export function inBatches<Row extends Sized>(rows: Row[]): Row[][] {
  const batches: Row[][] = [];
  let bytes = 0;
  for (const row of rows) {
    const batch = batches.at(-1);
    bytes += row.bytes;
    if (batch && batch.length < MOST_IN_BATCH && bytes <= BATCH_BYTES) {
      batch.push(row);
    } else {
      batches.push([row]);
      bytes = row.bytes;
    }
  }
  return batches;
}

export async function countingOf(
  state: Pick<FlatChange, 'db' | 'flat' | 'members'>,
): Promise<Counting> {
  const { db, flat } = state;
  const openPots = openPotsOf(flat.ledger);
  return {
    books: booksOf(state),
    bills: await listBills(db, { flatId: flat.id }),
    rosters: await listRosters(db, { flatId: flat.id }),
    closedPotIds: flat.ledger.pots
      .filter((pot) => !openPots.includes(pot))
      .map(({ id }) => id),
  };
}

/** For a read of any size. `db` must not be a transaction, or nobody would get in between the batches. */
export async function* standingsOf(
  db: Db,
  rows: Sized[],
): AsyncGenerator<Standing> {
  for (const batch of inBatches(rows)) {
    yield* await listStandings(db, batch);
    await letOthersIn();
  }
}
