import type { Run } from '../drivers/driver.ts';
import {
  listTables,
  lockSchema,
  migrate,
  readSchemaVersion,
  refuseNewerVersion,
  type Migrations,
} from '../migrate.ts';
import { quoted, type Dump, type DumpBatch } from './dump.ts';

/** Tables arrive in any order, so references are checked once all rows are in. */
async function withoutForeignKeys(
  run: Run,
  work: () => Promise<void>,
): Promise<void> {
  const keys = await run<{ table: string; name: string; definition: string }>({
    text: `select conrelid::regclass::text as table, conname as name, pg_get_constraintdef(oid) as definition
           from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`,
  });
  for (const { table, name } of keys) {
    await run({ text: `alter table ${table} drop constraint ${quoted(name)}` });
  }
  await work();
  for (const { table, name, definition } of keys) {
    await run({
      text: `alter table ${table} add constraint ${quoted(name)} ${definition}`,
    });
  }
}

async function insertBatch(
  run: Run,
  { table, rows }: DumpBatch,
): Promise<void> {
  const stored = await run<{ name: string }>({
    text: "select attname as name from pg_attribute where attrelid = $1::text::regclass and attnum > 0 and not attisdropped and attgenerated = ''",
    parameters: [quoted(table)],
  });
  const columns = stored.map(({ name }) => quoted(name)).join();
  await run({
    text: `insert into ${quoted(table)} (${columns}) overriding system value
           select ${columns} from json_populate_recordset(null::${quoted(table)}, $1)`,
    parameters: [JSON.stringify(rows)],
  });
}

async function advanceSequences(run: Run): Promise<void> {
  const counters = await run<{
    table: string;
    column: string;
    sequence: string | null;
  }>({
    text: `select table_name as table, column_name as column, pg_get_serial_sequence(quote_ident(table_name), column_name) as sequence
           from information_schema.columns where table_schema = 'public'`,
  });
  for (const { table, column, sequence } of counters) {
    if (sequence === null) continue;
    await run({
      text: `select setval($1::text::regclass, max(${quoted(column)})) from ${quoted(table)}`,
      parameters: [sequence],
    });
  }
}

export async function isBeingServed(run: Run): Promise<boolean> {
  const listeners = await run({
    text: "select from pg_stat_activity where datname = current_database() and application_name = 'flatmate' and query like 'listen %'",
  });
  return listeners.length > 0;
}

/** Replaces everything with a dump, under the schema that it was made with. All in the caller's transaction. */
export async function loadDump(
  run: Run,
  { header: { schemaVersion }, batches }: Dump,
  migrations: Migrations,
): Promise<void> {
  refuseNewerVersion('This backup', schemaVersion, migrations);
  await lockSchema(run);
  refuseNewerVersion('This database', await readSchemaVersion(run), migrations);
  for (const table of await listTables(run)) {
    await run({ text: `drop table ${quoted(table)} cascade` });
  }
  await migrate(run, migrations.slice(0, schemaVersion));
  await withoutForeignKeys(run, async () => {
    for await (const batch of batches) await insertBatch(run, batch);
  });
  await advanceSequences(run);
}

/** For a dump without row counts. Every server that ever ran has a signing key, and every flat has members. */
export async function lacksEssentials(run: Run): Promise<boolean> {
  const gaps = await run({
    text: `select where not exists (select from secrets)
           union all select from flats where id not in (select flat_id from memberships)`,
  });
  return gaps.length > 0;
}
