import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../clock.ts';
import { postgresUrl } from '../testing/index.ts';
import { useServer } from '../testing/use-server.ts';
import {
  backupFolder,
  backupPath,
  latestBackup,
  listBackups,
  sweepDrafts,
} from './backup-folder.ts';
import { thinOutBackups } from './retention.ts';
import { RoutineBackups } from './routine-backups.ts';

const server = useServer();
const now = new Date('2027-01-04T10:00:00Z');
const after = (milliseconds) => new Date(now.getTime() + milliseconds);

function emptyDataDir() {
  const dataDir = join(server.dataDir, crypto.randomUUID());
  mkdirSync(backupFolder(dataDir), { recursive: true });
  return dataDir;
}

function pretendBackup(dataDir, madeAt, bytes = 0) {
  writeFileSync(backupPath(dataDir, 'daily', madeAt), Buffer.alloc(bytes));
  thinOutBackups(dataDir, madeAt);
}

// Routine backups are for the embedded database: a PostgreSQL server counts other databases' writes too.
it.skipIf(postgresUrl)(
  "refreshes the day's backup when something has changed, and only then",
  async () => {
    const dataDir = emptyDataDir();
    const backups = new RoutineBackups(server.database, dataDir);
    await backups.refresh(now);
    await server.createFlat(['Ana'], { name: 'Birch Row' });
    expect(backups.isDue(after(MINUTE_MS))).toBe(true);
    await server.runDueWork();
    await backups.refresh(after(MINUTE_MS));
    await backups.refresh(after(HOUR_MS));

    const [only, ...others] = listBackups(dataDir);
    expect([only.madeAt, others]).toEqual([after(MINUTE_MS), []]);
    expect(gunzipSync(readFileSync(only.file)).toString()).toContain(
      'Birch Row',
    );
  },
);

it('pauses longer after a larger backup, and for an hour at most', () => {
  const isDueAfter = (bytes, milliseconds) => {
    const dataDir = emptyDataDir();
    pretendBackup(dataDir, now, bytes);
    return new RoutineBackups(server.database, dataDir).isDue(
      after(milliseconds),
    );
  };
  expect([
    isDueAfter(200_000, 9 * MINUTE_MS),
    isDueAfter(200_000, 10 * MINUTE_MS),
    isDueAfter(5_000_000, HOUR_MS),
  ]).toEqual([false, true, true]);
});

it('keeps the earlier backup, and no draft, when a refresh is cut short', async () => {
  const dataDir = emptyDataDir();
  pretendBackup(dataDir, now);
  const before = readdirSync(backupFolder(dataDir));
  const backups = new RoutineBackups(server.database, dataDir);
  await expect(
    backups.refresh(after(HOUR_MS), AbortSignal.abort()),
  ).rejects.toThrow('aborted');
  expect(readdirSync(backupFolder(dataDir))).toEqual(before);
  expect((await server.stranger.send('GET', '/health')).status).toBe(200);
});

it('keeps the last of 14 days, 8 weeks and 12 months', () => {
  const dataDir = emptyDataDir();
  for (let half = -800; half <= 0; half++) {
    pretendBackup(dataDir, after(half * 12 * HOUR_MS));
  }
  const daysOf = (occasion) =>
    listBackups(dataDir)
      .filter((backup) => backup.occasion === occasion)
      .map(({ madeAt }) => madeAt.toISOString().slice(5, 10))
      .join(' ');
  expect(daysOf('daily')).toBe(
    '01-04 01-03 01-02 01-01 12-31 12-30 12-29 12-28 12-27 12-26 12-25 12-24 12-23 12-22',
  );
  expect(daysOf('weekly')).toBe('12-20 12-13 12-06 11-29 11-22');
  expect(daysOf('monthly')).toBe(
    '11-30 10-31 09-30 08-31 07-31 06-30 05-31 04-30 03-31 02-28',
  );
});

it('carries on after a clock that ran ahead', () => {
  const dataDir = emptyDataDir();
  pretendBackup(dataDir, after(-DAY_MS));
  pretendBackup(dataDir, after(400 * DAY_MS));
  expect(new RoutineBackups(server.database, dataDir).isDue(now)).toBe(true);
  pretendBackup(dataDir, now);
  expect(listBackups(dataDir)).toHaveLength(3);
  expect(latestBackup(dataDir, now).madeAt).toEqual(now);
});

it('deletes only its own routine backups and abandoned drafts', () => {
  const dataDir = emptyDataDir();
  const own = basename(backupPath(dataDir, 'daily', after(-HOUR_MS)));
  const leftAlone = [
    own.replace('.gz', ''),
    `${own}.gpg`,
    `${own}.${process.ppid}.partial`,
    own.replace('daily', 'manual'),
    'daily-notes.gz',
    'download.partial',
  ];
  for (const name of [
    ...leftAlone,
    own,
    `${own}.${crypto.randomUUID()}.partial`,
  ]) {
    writeFileSync(join(backupFolder(dataDir), name), '');
  }
  sweepDrafts(dataDir);
  pretendBackup(dataDir, now);
  expect(readdirSync(backupFolder(dataDir)).sort()).toEqual(
    [...leftAlone, basename(backupPath(dataDir, 'daily', now))].sort(),
  );
});
