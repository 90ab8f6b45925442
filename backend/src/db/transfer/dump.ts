import type { Run } from '../drivers/driver.ts';
import { listTables, MIGRATION_LOG, readSchemaVersion } from '../migrate.ts';

/** Format 1 lacks the closing line of row counts. */
export type DumpFormat = 1 | 2;

const BYTES_PER_LINE = 200_000;
const MOST_ROWS_PER_LINE = 500;

export interface DumpHeader {
  flatmateBackup: DumpFormat;
  schemaVersion: number;
  createdAt: string;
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
async function* batchesOf(run: Run, table: string): AsyncGenerator<string[]> {
  await run({
    text: `declare dump cursor for select row_to_json(source)::text as json from ${quoted(table)} source`,
  });
  for (let count = 4; ;) {
    const rows = await run<{ json: string }>({
      text: `fetch ${count} from dump`,
    });
    if (rows.length === 0) break;
    yield rows.map(({ json }) => json);
    const bytes = rows.reduce((total, { json }) => total + json.length, 0);
    const fitting = Math.ceil((count * BYTES_PER_LINE) / bytes);
    count = Math.min(fitting, 4 * count, MOST_ROWS_PER_LINE);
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
  const header: DumpHeader = {
    flatmateBackup: format,
    schemaVersion: await readSchemaVersion(run),
    createdAt: now.toISOString(),
  };
  yield `${JSON.stringify(header)}\n`;
  const end: DumpEnd = { rowCounts: {} };
  for (const table of await listTables(run)) {
    if (table === MIGRATION_LOG) continue;
    for await (const rows of batchesOf(run, table)) {
      end.rowCounts[table] = (end.rowCounts[table] ?? 0) + rows.length;
      yield `{"table":${JSON.stringify(table)},"rows":[${rows.join()}]}\n`;
    }
  }
  if (format > 1) yield `${JSON.stringify(end)}\n`;
}
