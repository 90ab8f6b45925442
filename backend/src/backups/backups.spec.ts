import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { SECTION_NAMES } from '@flatmate/core';
import { describe, expect, it, onTestFinished } from 'vitest';
import { findProblems } from '../cli/check.ts';
import { readMigrations, readSchemaVersion } from '../db/migrate.ts';
import {
  ApiClient,
  dumpText,
  equalExpense,
  furnishFlat,
  openEmptyDatabase,
  openTestDatabase,
  startTestServer,
} from '../testing/index.ts';
import { useServer } from '../testing/use-server.ts';
import { backupFolder, writeBackup } from './backup-file.ts';
import { keepDailyBackup } from './daily-backup.ts';
import { restoreBackup } from './restore.ts';
import { upgradeDatabase } from './upgrade.ts';

const server = useServer();
const now = new Date('2027-01-04T11:00:00Z');
const nextRelease = [
  ...readMigrations(),
  ["alter table flats add column motto text not null default 'tidy'"],
];

async function scratch(open = openEmptyDatabase) {
  const { database, dispose } = await open();
  onTestFinished(dispose);
  return { database, dataDir: join(server.dataDir, crypto.randomUUID()), now };
}

async function backUpFurnishedFlat() {
  const { members } = await server.createFlat();
  await furnishFlat(members);
  const file = join(server.dataDir, `${crypto.randomUUID()}.gz`);
  await writeBackup(server.database, file, now);
  return { members, file };
}

describe('restoring', () => {
  it('brings back every row, and makes phones drop what came after the backup', async () => {
    const { members, file } = await backUpFurnishedFlat();
    const [ana] = members;
    const rows = await dumpText(server.database, 'flats');
    const backedUp = await ana.sync();
    await ana.post('/expenses', equalExpense(members));
    const onThePhone = await ana.sync();

    const target = await scratch();
    await restoreBackup(target.database, { ...target, file });
    expect(await dumpText(target.database, 'flats')).toBe(rows);

    const restored = await startTestServer({ database: target.database });
    const phone = Object.assign(new ApiClient(restored.url, ana.token), {
      flatId: ana.flatId,
    });
    expect(await phone.sync(onThePhone.revision)).toEqual({
      ...backedUp,
      revision: now.getTime(),
    });
    const added = await phone.post('/expenses', equalExpense(members));
    const later = await phone.sync(onThePhone.revision);
    await restored.close();
    expect(Object.keys(later)).toEqual(['revision', ...SECTION_NAMES]);
    expect(later.ledger.entries[0].id).toBe(added.id);
    expect((await findProblems(target.database)).problems).toEqual([]);
    expect(statSync(file).mode & 0o777).toBe(0o600);
  });

  it('saves what it replaces', async () => {
    const { file } = await backUpFurnishedFlat();
    const target = await scratch(openTestDatabase);
    const before = await dumpText(target.database);
    const replaced = await restoreBackup(target.database, { ...target, file });
    await restoreBackup(target.database, {
      ...target,
      now: new Date(now.getTime() + 1),
      file: replaced,
    });
    expect(await dumpText(target.database)).toBe(before);
  });

  it('changes nothing when the file is cut short or is something else', async () => {
    const { file } = await backUpFurnishedFlat();
    const target = await scratch();
    await restoreBackup(target.database, { ...target, file });
    const before = await dumpText(target.database);
    const whole = readFileSync(file);
    for (const bytes of [
      whole.subarray(0, -4),
      whole.subarray(0, whole.length / 2),
      'Date,Description',
      '',
    ]) {
      writeFileSync(file, bytes);
      await expect(
        restoreBackup(target.database, { ...target, file }),
      ).rejects.toThrow('Nothing was changed');
    }
    expect(await dumpText(target.database)).toBe(before);
  });

  it("migrates an earlier release's backup", async () => {
    const { file } = await backUpFurnishedFlat();
    const target = await scratch();
    await restoreBackup(target.database, {
      ...target,
      file,
      migrations: nextRelease,
    });
    expect(await dumpText(target.database)).toContain('"motto":"tidy"');
  });
});

describe('upgrading', () => {
  it('backs up first, and the older release then refuses the database untouched', async () => {
    const target = await scratch(openTestDatabase);
    await upgradeDatabase(target.database, {
      ...target,
      migrations: nextRelease,
    });
    expect(readdirSync(backupFolder(target.dataDir))).toEqual([
      expect.stringMatching(/^before-migration-/),
    ]);

    await expect(upgradeDatabase(target.database, target)).rejects.toThrow(
      'newer Flatmate',
    );
    expect(await readSchemaVersion(target.database.driver.run)).toBe(
      nextRelease.length,
    );

    const file = join(target.dataDir, 'newer.gz');
    await writeBackup(target.database, file, now);
    const older = await scratch();
    await expect(
      restoreBackup(older.database, { ...older, file }),
    ).rejects.toThrow('This backup comes from a newer Flatmate');
  });

  it("leaves another program's database alone", async () => {
    const target = await scratch();
    await target.database.driver.run({ text: 'create table recipes (id int)' });
    await expect(upgradeDatabase(target.database, target)).rejects.toThrow(
      "not Flatmate's",
    );
  });
});

it('keeps one backup a day for fourteen days', async () => {
  const { database, dataDir } = await scratch(openTestDatabase);
  for (let half = 0; half < 40; half++) {
    await keepDailyBackup(database, {
      dataDir,
      now: new Date(Date.UTC(2027, 0, 1, 12 * half)),
    });
  }
  const days = readdirSync(backupFolder(dataDir)).map((name) =>
    Number(name.match(/2027-01-(\d\d)/)[1]),
  );
  expect(days).toEqual(Array.from({ length: 14 }, (_, index) => 7 + index));
});

it('finds totals that differ from their records', async () => {
  const { members } = await server.createFlat();
  await members[0].post('/expenses', equalExpense(members));
  const corrupt = (text) =>
    server.database.driver.run({ text, parameters: [members[0].flatId] });
  await corrupt(
    'update memberships set xp = xp + 1 where flat_id = $1 and join_order = 1',
  );
  await corrupt('delete from entries where flat_id = $1');
  const { problems } = await findProblems(server.database);
  expect(problems).toContainEqual(
    expect.stringContaining('has 6 XP, but earned 5'),
  );
  expect(problems.length).toBeGreaterThan(1);
});
