import { describeSchedule, SECTION_NAMES } from '@flatmate/core';
import { describe, expect, it, onTestFinished } from 'vitest';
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
  backupOf,
  fingerprintOf,
  postgresMajorOf,
  recordOf,
  releasedVersions,
} from './testing/releases.ts';
import { upgradeFrom } from './testing/upgraded-server.ts';

/** An old answer, less what the changelog lists as removed, and with data where it had a schedule in words. */
function asAnsweredToday(stored) {
  if (Array.isArray(stored)) return stored.map(asAnsweredToday);
  if (typeof stored !== 'object' || stored === null) return stored;
  const { away, stage, ...kept } = stored;
  return {
    ...Object.fromEntries(
      Object.entries(kept).map(([name, value]) => [
        name,
        asAnsweredToday(value),
      ]),
    ),
    ...(stored.kind === 'reminderSet' &&
      typeof stored.repeat === 'string' && {
        repeat: expect.toSatisfy(
          (repeat) => describeSchedule(repeat) === stored.repeat,
        ),
      }),
  };
}

describe.each(releasedVersions())('what %s stored', (version) => {
  const released = recordOf(version);

  async function expectAllOfIt(server) {
    const phone = new ApiClient(server.url, released.token);
    const { key, body, answer } = released.write;
    expect(
      (await phone.send('POST', '/expenses', body, { 'idempotency-key': key }))
        .body,
    ).toEqual(answer);
    for (const [path, { revision, ...stored }] of Object.entries<any>(
      released.answers,
    )) {
      expect(await phone.get(path)).toMatchObject(asAnsweredToday(stored));
    }
    await server.stranger.post('/auth/login', {
      email: released.email,
      password: PASSWORD,
    });
    expect((await findProblems(server.database)).problems).toEqual([]);
  }

  it('has its migrations unedited', () => {
    expect(
      readMigrations().map(fingerprintOf).slice(0, released.migrations.length),
    ).toEqual(released.migrations);
  });

  it('is restored from its backup', async () => {
    const { database, dispose } = await openEmptyDatabase();
    onTestFinished(dispose);
    await restoreBackup(database, {
      file: backupOf(version),
      dataDir: 'unused',
      now: new Date(START_TIME),
    });
    const server = await startTestServer({ database });
    onTestFinished(server.close);
    await expectAllOfIt(server);
  });

  it('is upgraded in place, and sent again to a phone that was up to date', async () => {
    const { server, ana } = await upgradeFrom(version, {
      // So that the latest release, too, has something to migrate.
      migrations: [...readMigrations(), ['create table next_release ()']],
    });
    if (!postgresUrl) {
      expect(
        await postgresMajorOf(server.database),
        'another major version cannot open existing data folders',
      ).toBe(released.embeddedPostgres);
    }
    const { revision } = released.answers[`/flats/${ana.flatId}/sync`];
    expect(Object.keys(await ana.sync(revision))).toEqual([
      'revision',
      ...SECTION_NAMES,
    ]);
    await expectAllOfIt(server);
  });
});
