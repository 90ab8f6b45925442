import { randomUUID } from 'node:crypto';
import {
  EMPTY_TALLY,
  entryFrom,
  peopleIn,
  phrase,
  required,
  RuleError,
  tallyEntries,
  type Entry,
  type Tally,
} from '@flatmate/core';
import {
  contentOfRow,
  datesOf,
  traceOf,
  type Row,
} from '@flatmate/core/splitwise';
import { instantAfter, MINUTE_MS, type Clock } from '../clock.ts';
import type { Database, Db } from '../db/database.ts';
import { createEntries } from '../db/queries/entries.ts';
import { createOverlaps } from '../db/queries/import-overlaps.ts';
import { createImportBatch, updateImport } from '../db/queries/imports.ts';
import { letOthersIn } from '../let-others-in.ts';
import { digestOf } from './digest.ts';
import { inBatches } from './overlaps.ts';

/** An import that has stored nothing for this long belongs to a server that has stopped. */
const LEASE_MS = MINUTE_MS;
/** Entries plus their shares: what one transaction may write while everyone else waits. */
const BATCH_WEIGHT = 2_000;

export interface Staging {
  importId: string;
  flatId: string;
  createdBy: string;
  createdAt: string;
  rows: Row[];
  /** For each column. */
  userIds: string[];
  joinOrder: string[];
}

export function leaseFrom(now: Date): string {
  return instantAfter(now, LEASE_MS);
}

export function stalled(): RuleError {
  return new RuleError(
    'conflict',
    phrase(
      'importStalled',
      'The import stalled, so nothing was added. Check the file again',
    ),
  );
}

function* batchesOf({
  rows,
  userIds,
  joinOrder,
  ...origin
}: Staging): Generator<{ start: number; end: number; entries: Entry[] }> {
  for (let start = 0, end = 0; start < rows.length; start = end) {
    const entries: Entry[] = [];
    for (let weight = 0; weight < BATCH_WEIGHT && end < rows.length; end += 1) {
      const content = contentOfRow(required(rows[end]), userIds, joinOrder);
      weight += 3 + (content ? peopleIn(content).length : 0);
      if (content) {
        entries.push(entryFrom(content, { id: randomUUID(), ...origin }));
      }
    }
    yield { start, end, entries };
  }
}

/** Stores the entries, which nobody sees yet, in short transactions. Returns what they add up to. */
export async function stage(
  database: Database,
  clock: Clock,
  { overlapIds, ...staging }: Staging & { overlapIds: string[] },
): Promise<Tally> {
  const { importId } = staging;
  const store = (
    stagedRows: number,
    write: (db: Db) => Promise<void>,
  ): Promise<void> =>
    database.transaction(async (db) => {
      const isHeld = await updateImport(db, {
        id: importId,
        from: 'staging',
        stagedRows,
        expiresAt: leaseFrom(clock.now()),
      });
      if (!isHeld) throw stalled();
      await write(db);
    });

  await inBatches(overlapIds, (entryIds) =>
    store(0, (db) => createOverlaps(db, { importId, entryIds })),
  );
  let tally = EMPTY_TALLY;
  for (const { start, end, entries } of batchesOf(staging)) {
    const rows = staging.rows.slice(start, end);
    const { first, last } = required(datesOf(rows));
    await store(end, async (db) => {
      await createEntries(db, entries);
      await createImportBatch(db, {
        importId,
        start,
        firstDate: first,
        lastDate: last,
        rows: rows.map((row) => traceOf(row, digestOf)),
      });
    });
    tally = tallyEntries({ added: entries }, tally);
    await letOthersIn();
  }
  return tally;
}
