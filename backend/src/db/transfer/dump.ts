import type { Run } from '../drivers/driver.ts';
import { listTables, MIGRATION_LOG, readSchemaVersion } from '../migrate.ts';

export const DUMP_FORMAT = 1;
const ROWS_PER_LINE = 500;

export interface DumpHeader {
  flatmateBackup: number;
  schemaVersion: number;
  createdAt: string;
}

export interface DumpBatch {
  table: string;
  rows: object[];
}

export interface Dump {
  header: DumpHeader;
  batches: AsyncIterable<DumpBatch>;
}

export const quoted = (name: string): string =>
  `"${name.replaceAll('"', '""')}"`;

/**
 * The whole database as JSON lines: a header, then batches of rows. It asks the catalogue, not today's
 * schema, so it can also save a database that has not been migrated yet.
 */
export async function* dumpLines(run: Run, now: Date): AsyncGenerator<string> {
  const header: DumpHeader = {
    flatmateBackup: DUMP_FORMAT,
    schemaVersion: await readSchemaVersion(run),
    createdAt: now.toISOString(),
  };
  yield `${JSON.stringify(header)}\n`;
  for (const table of await listTables(run)) {
    if (table === MIGRATION_LOG) continue;
    await run({
      text: `declare dump cursor for select row_to_json(source)::text as json from ${quoted(table)} source`,
    });
    for (;;) {
      const rows = await run<{ json: string }>({
        text: `fetch ${ROWS_PER_LINE} from dump`,
      });
      if (rows.length === 0) break;
      yield `{"table":${JSON.stringify(table)},"rows":[${rows.map(({ json }) => json).join()}]}\n`;
    }
    await run({ text: 'close dump' });
  }
}
