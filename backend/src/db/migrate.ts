import { readMigrationFiles } from 'drizzle-orm/migrator';
import { OperatorError } from '../operator-error.ts';
import { MIGRATIONS_DIR } from '../paths.ts';
import type { Run } from './drivers/driver.ts';

export const MIGRATION_LOG = 'flatmate_migrations';
const SCHEMA_LOCK = 7_405_311;

/** Each migration's statements, oldest first. A schema's version is how many it has had. */
export type Migrations = string[][];

export function readMigrations(): Migrations {
  return readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR }).map(
    ({ sql }) => sql,
  );
}

export async function listTables(run: Run): Promise<string[]> {
  const rows = await run<{ name: string }>({
    text: "select tablename as name from pg_tables where schemaname = 'public' order by 1",
  });
  return rows.map(({ name }) => name);
}

export function refuseNewerVersion(
  what: string,
  version: number,
  migrations: Migrations,
): void {
  if (version > migrations.length) {
    throw new OperatorError(
      `${what} comes from a newer Flatmate (schema ${version}; this one knows up to ${migrations.length}). Upgrade Flatmate. Nothing was changed.`,
    );
  }
}

export async function readSchemaVersion(run: Run): Promise<number> {
  const tables = await listTables(run);
  if (tables.length === 0) return 0;
  if (!tables.includes(MIGRATION_LOG)) {
    throw new OperatorError(
      "This database holds tables that are not Flatmate's. Give Flatmate a database of its own.",
    );
  }
  return (await run({ text: `select version from ${MIGRATION_LOG}` })).length;
}

/** Held until the transaction ends, so that servers which start together migrate once. */
export async function lockSchema(run: Run): Promise<void> {
  await run({ text: `select pg_advisory_xact_lock(${SCHEMA_LOCK})` });
}

/** Applies those of `migrations` that the schema lacks, in the caller's transaction. */
export async function migrate(run: Run, migrations: Migrations): Promise<void> {
  await lockSchema(run);
  const version = await readSchemaVersion(run);
  refuseNewerVersion('This database', version, migrations);
  if (version === 0) {
    await run({
      text: `create table ${MIGRATION_LOG} (version integer primary key)`,
    });
  }
  for (const [index, statements] of migrations.entries()) {
    if (index < version) continue;
    for (const text of statements) await run({ text });
    await run({ text: `insert into ${MIGRATION_LOG} values (${index + 1})` });
  }
}
