import { required } from '@flatmate/core';
import { makePgArray } from 'drizzle-orm/pg-core';
import type { Run } from '../drivers/driver.ts';
import { FIRST_BATCH_SIZE, nextBatchSize, quoted } from './dump.ts';

/** Gives `work` one moment of the database. */
export type InOneMoment = <Result>(
  work: (run: Run) => Promise<Result>,
) => Promise<Result>;

/** The rows that are stored between two places of a table's file. */
export interface Stretch {
  after: string;
  upTo: string;
  /** Changes whenever one of them is added, updated or deleted. */
  stamp?: string;
}

export const WHOLE_TABLE: Stretch = { after: '(0,0)', upTo: '(4294967295,0)' };

/** Every version of a row carries the id of the transaction that wrote it, so this reads none of their content. */
export async function readStamps(
  run: Run,
  table: string,
  stretches: Stretch[],
): Promise<string[]> {
  const rows = await run<{ stamp: string }>({
    text: `select (
             select coalesce(md5(array_send(array_agg(xmin))), '') from ${quoted(table)}
             where ctid > stretch.after and ctid <= stretch.up_to
           ) as stamp
           from unnest($1::text::tid[], $2::text::tid[]) as stretch(after, up_to)`,
    parameters: [
      makePgArray(stretches.map(({ after }) => after)),
      makePgArray(stretches.map(({ upTo }) => upTo)),
    ],
  });
  return rows.map(({ stamp }) => stamp);
}

/** Cuts a stretch into short ones, and reads each at a moment of its own. The rows are JSON. */
export async function* readInPieces(
  inOneMoment: InOneMoment,
  table: string,
  whole: Stretch,
): AsyncGenerator<Stretch & { rows: string[] }> {
  let { after } = whole;
  let size = FIRST_BATCH_SIZE;
  while (after !== whole.upTo) {
    const piece = await inOneMoment(async (run) => {
      // A range of places is scanned in their order. Asking for that order would sort the whole table.
      const rows = await run<{ place: string; json: string }>({
        text: `select ctid::text as place, row_to_json(source)::text as json from ${quoted(table)} source
               where ctid > $1::text::tid and ctid <= $2::text::tid limit ${size}`,
        parameters: [after, whole.upTo],
      });
      const stretch = { after, upTo: rows[size - 1]?.place ?? whole.upTo };
      const [stamp] = await readStamps(run, table, [stretch]);
      return {
        ...stretch,
        stamp: required(stamp),
        rows: rows.map(({ json }) => json),
      };
    });
    yield piece;
    after = piece.upTo;
    size = nextBatchSize(piece.rows);
  }
}
