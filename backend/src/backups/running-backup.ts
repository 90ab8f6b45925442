import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { sumOf } from '@flatmate/core';
import type { Database } from '../db/database.ts';
import { readWriteCounter } from '../db/queries/upkeep.ts';
import {
  batchLine,
  endLine,
  headerLine,
  listDumpedTables,
  PHOTO_FILES,
} from '../db/transfer/dump.ts';
import {
  readInPieces,
  readStamps,
  WHOLE_TABLE,
  type InOneMoment,
  type Stretch,
} from '../db/transfer/pieces.ts';
import { letOthersIn } from '../let-others-in.ts';

/** Beside a long write, such as a merge, each round finds a lot to read again, and would in the last transaction too. */
const PIECES_IN_A_SHORT_ROUND = 12;

const compress = promisify(gzip);

interface Piece extends Stretch {
  rowCount: number;
  /** Null when it has no rows. */
  line: Buffer | null;
  photoIds?: string[];
}

/** Reads again the pieces that have changed, and says how many that was. */
async function catchUp(
  copy: Map<string, Piece[]>,
  inOneMoment: InOneMoment,
): Promise<number> {
  let count = 0;
  for (const [table, known] of copy) {
    const isUnread = known.some(({ stamp }) => stamp === undefined);
    const stamps = isUnread
      ? []
      : await inOneMoment((run) => readStamps(run, table, known));
    const pieces: Piece[] = [];
    for (const [index, piece] of known.entries()) {
      if (!isUnread && piece.stamp === stamps[index]) {
        pieces.push(piece);
        continue;
      }
      for await (const { rows, ...stretch } of readInPieces(
        inOneMoment,
        table,
        piece,
      )) {
        const line =
          rows.length > 0 ? await compress(batchLine(table, rows)) : null;
        const photoIds =
          table === 'photos'
            ? rows.map((row): string => JSON.parse(row).id)
            : [];
        pieces.push({ ...stretch, rowCount: rows.length, line, photoIds });
        count += 1;
      }
    }
    copy.set(table, pieces);
  }
  return count;
}

/**
 * A backup's bytes, made without holding up the embedded database's one connection. It is copied in short pieces while
 * others go on writing, and one last transaction brings the few that have changed up to the same moment.
 */
export async function backUpInPieces(
  { db, driver }: Database,
  now: Date,
  signal?: AbortSignal,
): Promise<{ parts: Buffer[]; photoIds: string[] }> {
  const tables = await listDumpedTables(driver.run);
  const copy = new Map<string, Piece[]>(
    tables.map((table) => [
      table,
      [{ ...WHOLE_TABLE, rowCount: 0, line: null }],
    ]),
  );
  copy.delete(PHOTO_FILES);
  let isCurrent = false;
  for (let round = 0; !isCurrent; round++) {
    const writes = await readWriteCounter(db);
    const count = await catchUp(copy, async (work) => {
      signal?.throwIfAborted();
      await letOthersIn();
      return driver.transaction('snapshot', work);
    });
    isCurrent = writes === (await readWriteCounter(db));
    // A server that is never quiet still gets its backup, since more and more counts as short.
    if (count <= PIECES_IN_A_SHORT_ROUND + round) break;
  }
  if (!isCurrent) {
    await driver.transaction('snapshot', (run) =>
      catchUp(copy, (work) => work(run)),
    );
  }
  const rowCounts = [...copy]
    .map(
      ([table, pieces]) =>
        [table, sumOf(pieces.map(({ rowCount }) => rowCount))] as const,
    )
    .filter(([, count]) => count > 0);
  const pieces = [...copy.values()].flat();
  const photoIds = pieces.flatMap((piece) => piece.photoIds ?? []);
  // Compressed parts, one after another, are one gzip file.
  const parts = [
    await compress(await headerLine(driver.run, now, { photoIds })),
    ...pieces.flatMap(({ line }) => (line ? [line] : [])),
    await compress(endLine({ rowCounts: Object.fromEntries(rowCounts) })),
  ];
  return { parts, photoIds };
}
