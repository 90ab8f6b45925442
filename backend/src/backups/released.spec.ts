import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { findProblems } from '../cli/check.ts';
import { readMigrations } from '../db/migrate.ts';
import {
  ApiClient,
  openEmptyDatabase,
  PASSWORD,
  postgresUrl,
  START_TIME,
  startTestServer,
} from '../testing/index.ts';
import { restoreBackup } from './restore.ts';
import {
  fingerprintOf,
  postgresMajorOf,
  RELEASED_DIR,
} from './testing/releases.ts';

const versions = readdirSync(RELEASED_DIR).flatMap(
  (name) => /^(.*)\.json$/.exec(name)?.[1] ?? [],
);

// A restore builds the release's own schema, fills it, and then migrates it as an upgrade would.
it.each(versions)('opens what %s stored', async (version) => {
  const released = JSON.parse(
    readFileSync(join(RELEASED_DIR, `${version}.json`), 'utf8'),
  );
  expect(
    readMigrations().map(fingerprintOf).slice(0, released.migrations.length),
    'a released migration was edited',
  ).toEqual(released.migrations);

  const { database, dispose } = await openEmptyDatabase();
  onTestFinished(dispose);
  if (!postgresUrl) {
    expect(
      await postgresMajorOf(database),
      'another major version cannot open existing data folders',
    ).toBe(released.embeddedPostgres);
  }
  await restoreBackup(database, {
    file: join(RELEASED_DIR, `${version}.jsonl.gz`),
    dataDir: 'unused',
    now: new Date(START_TIME),
  });
  const server = await startTestServer({ database });
  onTestFinished(server.close);

  const phone = new ApiClient(server.url, released.token);
  const { key, body, answer } = released.write;
  expect(
    (await phone.send('POST', '/expenses', body, { 'idempotency-key': key }))
      .body,
  ).toEqual(answer);
  for (const [path, { revision, ...stored }] of Object.entries<any>(
    released.answers,
  )) {
    expect(await phone.get(path)).toMatchObject(stored);
  }
  await server.stranger.post('/auth/login', {
    email: released.email,
    password: PASSWORD,
  });
  expect((await findProblems(database)).problems).toEqual([]);
});
