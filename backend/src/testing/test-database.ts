import { randomUUID } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { Database } from '@flatmate/backend/db/database';
import { openEmbedded } from '@flatmate/backend/db/drivers/embedded';
import { connectToPostgres } from '@flatmate/backend/db/drivers/postgres';
import { migrate, readMigrations } from '@flatmate/backend/db/migrate';

/** Set it to run the suite on a PostgreSQL server instead of the embedded database. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

/** Creating a cluster takes seconds; loading a kept one does not. */
async function emptyCluster() {
  const packageFile = createRequire(import.meta.url).resolve(
    '../../../package.json',
  );
  const version = JSON.parse(readFileSync(packageFile, 'utf8')).dependencies[
    '@electric-sql/pglite'
  ];
  const file = join(
    dirname(packageFile),
    'node_modules/.cache',
    `empty-pglite-${version}.tar`,
  );
  if (!existsSync(file)) {
    const engine = await PGlite.create();
    const draft = `${file}.${randomUUID()}`;
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(
      draft,
      Buffer.from(await (await engine.dumpDataDir('none')).arrayBuffer()),
    );
    renameSync(draft, file);
    await engine.close();
  }
  return new Blob([readFileSync(file)]);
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
  const database = new Database(
    await openEmbedded({
      startEngine: async () =>
        PGlite.create({ loadDataDir: await emptyCluster() }),
      checkRoom() {},
      release() {},
    }),
  );
  return { database, dispose: () => database.driver.close() };
}

export async function openTestDatabase() {
  const opened = await openEmptyDatabase();
  await opened.database.driver.transaction('write', (run) =>
    migrate(run, readMigrations()),
  );
  return opened;
}
