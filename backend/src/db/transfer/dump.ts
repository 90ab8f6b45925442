import type { Run } from '../drivers/driver.ts';
import { listTables, MIGRATION_LOG, readSchemaVersion } from '../migrate.ts';

/** Format 1 lacks the closing line of row counts. */
export type DumpFormat = 1 | 2;

/** Its rows differ too much in size for one to say how many of the next will fit. */
export const PHOTO_FILES = 'photo_files';
export const FIRST_BATCH_SIZE = 4;
const BYTES_PER_LINE = 200_000;
const MOST_ROWS_PER_LINE = 500;

export interface DumpHeader {
  flatmateBackup: DumpFormat;
  schemaVersion: number;
  createdAt: string;
  /** Of a routine backup: the photos whose bytes lie beside it. */
  photoIds?: string[];
}

export interface DumpBatch {
  table: string;
  rows: object[];
}

export interface DumpEnd {
  /** Of the tables that have any rows. */
  rowCounts: Record<string, number>;
}

export interface Dump {
  header: DumpHeader;
  batches: AsyncIterable<DumpBatch>;
}

export const quoted = (name: string): string =>
  `"${name.replaceAll('"', '""')}"`;

/** A row is tens of bytes in one table and a hundred thousand in another, so each batch is sized by the one before. */
export function nextBatchSize(rows: string[]): number {
  const bytes = rows.reduce((total, json) => total + json.length, 0);
  const fitting = Math.ceil((rows.length * BYTES_PER_LINE) / bytes);
  return Math.min(fitting, 4 * rows.length, MOST_ROWS_PER_LINE);
}

export async function listDumpedTables(run: Run): Promise<string[]> {
  return (await listTables(run)).filter((table) => table !== MIGRATION_LOG);
}

export async function headerLine(
  run: Run,
  now: Date,
  more: Partial<DumpHeader> = {},
): Promise<string> {
  const header: DumpHeader = {
    flatmateBackup: 2,
    schemaVersion: await readSchemaVersion(run),
    createdAt: now.toISOString(),
    ...more,
  };
  return `${JSON.stringify(header)}\n`;
}

export function batchLine(table: string, rows: string[]): string {
  return `{"table":${JSON.stringify(table)},"rows":[${rows.join()}]}\n`;
}

export function endLine(end: DumpEnd): string {
  return `${JSON.stringify(end)}\n`;
}

async function* batchesOf(run: Run, table: string): AsyncGenerator<string[]> {
  await run({
    text: `declare dump cursor for select row_to_json(source)::text as json from ${quoted(table)} source`,
  });
  for (let count = FIRST_BATCH_SIZE; ;) {
    const rows = await run<{ json: string }>({
      text: `fetch ${table === PHOTO_FILES ? 1 : count} from dump`,
    });
    if (rows.length === 0) break;
    const batch = rows.map(({ json }) => json);
    yield batch;
    count = nextBatchSize(batch);
  }
  await run({ text: 'close dump' });
}

/**
 * The whole database as JSON lines: a header, batches of rows, and their counts. It asks the catalogue, not
 * today's schema, so it can also save a database that has not been migrated yet.
 */
export async function* dumpLines(
  run: Run,
  now: Date,
  format: DumpFormat = 2,
): AsyncGenerator<string> {
  yield await headerLine(run, now, { flatmateBackup: format });
  const end: DumpEnd = { rowCounts: {} };
  for (const table of await listDumpedTables(run)) {
    for await (const rows of batchesOf(run, table)) {
      end.rowCounts[table] = (end.rowCounts[table] ?? 0) + rows.length;
      yield batchLine(table, rows);
    }
  }
  if (format > 1) yield endLine(end);
}
