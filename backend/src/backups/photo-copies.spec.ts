import { readdirSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { spend } from '../ledger/testing/ledger-calls.ts';
import { dumpText, temporaryFolder } from '../testing/index.ts';
import { jpegOf } from '../testing/routes/history.ts';
import { openEmptyDatabase } from '../testing/test-database.ts';
import { useServer } from '../testing/use-server.ts';
import { writeBackup } from './backup-file.ts';
import { listBackups } from './backup-folder.ts';
import { restoreBackup } from './restore.ts';
import { RoutineBackups } from './routine-backups.ts';

const server = useServer();
const photoRowsOf = async (database) =>
  (await dumpText(database))
    .split('\n')
    .filter((row) => row.startsWith('photo'));

it('keeps each photo once beside the routine backups, for as long as one needs it, and inside a whole one', async () => {
  const dataDir = temporaryFolder();
  const { database: target, dispose } = await openEmptyDatabase();
  onTestFinished(dispose);
  onTestFinished(() => rmSync(dataDir, { recursive: true }));
  const folder = join(dataDir, 'backups', 'photos');
  const backUp = (instant) =>
    new RoutineBackups(server.database, dataDir).refresh(new Date(instant));
  const restore = (file, force?) =>
    restoreBackup(target, {
      file,
      force,
      dataDir: join(dataDir, 'target'),
      now: server.now(),
    });

  const [ana] = (await server.createFlat(['Ana'])).members;
  const path = `/ledger/entries/${(await spend(ana, [ana])).id}/photos`;
  const old = await ana.post(path, jpegOf(100_000));
  const brief = await ana.post(path, jpegOf());
  await backUp('2027-01-04T09:00Z');
  const { ino } = statSync(join(folder, `${old.id}.jpg`));
  await ana.delete(`/photos/${brief.id}`);
  await backUp('2027-01-04T10:00Z');
  const stored = await photoRowsOf(server.database);
  const whole = join(dataDir, 'whole.jsonl.gz');
  await writeBackup(server.database, whole, server.now());
  await ana.delete(`/photos/${old.id}`);
  await backUp('2027-01-05T10:00Z');

  expect(readdirSync(folder)).toEqual([`${old.id}.jpg`]);
  expect(statSync(join(folder, `${old.id}.jpg`)).ino).toBe(ino);
  const { file } = listBackups(dataDir)[1];
  expect(statSync(file).size).toBeLessThan(50_000);
  await restore(file);
  expect(await photoRowsOf(target)).toEqual(stored);

  rmSync(folder, { recursive: true });
  await expect(restore(file)).rejects.toThrow(
    /needs the photo.*Nothing was changed/,
  );
  await restore(file, true);
  expect(await photoRowsOf(target)).toEqual([]);
  await restore(whole);
  expect(await photoRowsOf(target)).toEqual(stored);
}, 120_000);
