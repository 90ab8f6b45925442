import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Database } from '@flatmate/backend/db/database';
import { openEmbedded } from '@flatmate/backend/db/drivers/embedded';
import {
  startEngine,
  unpackEmptyCluster,
} from '@flatmate/backend/db/drivers/engine';
import { connectToPostgres } from '@flatmate/backend/db/drivers/postgres';
import { migrate, readMigrations } from '@flatmate/backend/db/migrate';
import { EMPTY_CLUSTER_FILE } from '@flatmate/backend/paths';

/** Set it to run the suite on a PostgreSQL server instead of the embedded database. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

/** Lets a single spec run in a checkout that has not been built. */
export function buildEmptyCluster() {
  if (existsSync(EMPTY_CLUSTER_FILE)) return;
  const script = new URL(
    '../../../scripts/pack-empty-cluster.js',
    import.meta.url,
  );
  execFileSync(process.execPath, [fileURLToPath(script), EMPTY_CLUSTER_FILE]);
}

/** Unlike the server's own, it never waits for the disk. */
function scratchStore() {
  const dataDir = mkdtempSync(join(tmpdir(), 'flatmate-'));
  buildEmptyCluster();
  unpackEmptyCluster(dataDir);
  return {
    startEngine: () => startEngine({ dataDir }),
    checkRoom() {},
    release: () => rmSync(dataDir, { recursive: true }),
  };
}

export async function createPostgresDatabase(serverUrl = postgresUrl!) {
  const url = new URL(serverUrl);
  const name = `flatmate_test_${randomUUID().replaceAll('-', '')}`;
  const administer = async (text) => {
    const admin = connectToPostgres(serverUrl);
    await admin.run({ text });
    await admin.close();
  };
  await administer(`create database ${name}`);
  url.pathname = `/${name}`;
  return {
    url: url.href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
}

export async function openEmptyDatabase() {
  if (postgresUrl) {
    const { url, drop } = await createPostgresDatabase();
    const database = new Database(connectToPostgres(url));
    return { database, dispose: () => database.driver.close().then(drop) };
  }
  const database = new Database(await openEmbedded(scratchStore()));
  return { database, dispose: () => database.driver.close() };
}

export async function openTestDatabase() {
  const opened = await openEmptyDatabase();
  await opened.database.driver.transaction('write', (run) =>
    migrate(run, readMigrations()),
  );
  return opened;
}
