import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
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
import { writeBackup } from './backup-file.ts';
import { backupFolder, listBackups } from './backup-folder.ts';
import { restoreBackup } from './restore.ts';
import { backupOf } from './testing/releases.ts';
import { upgradeFrom } from './testing/upgraded-server.ts';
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

const linesOf = (file) =>
  gunzipSync(readFileSync(file)).toString().trimEnd().split('\n');

function fileOf(lines) {
  const file = join(server.dataDir, `${crypto.randomUUID()}.gz`);
  writeFileSync(file, gzipSync(lines.join('\n')));
  return file;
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

  it('refuses a backup with any line missing, doubled or mangled', async () => {
    const { file } = await backUpFurnishedFlat();
    const lines = linesOf(file);
    const shopping = lines.findIndex((line) =>
      line.startsWith('{"table":"shopping_items"'),
    );
    const target = await scratch(openTestDatabase);
    const before = await dumpText(target.database);
    for (const damaged of [
      lines.slice(0, 1),
      lines.slice(0, -1),
      lines.toSpliced(shopping, 1),
      lines.toSpliced(shopping, 0, lines[shopping]),
      lines.with(shopping, 'null'),
      lines.with(shopping, '{"table":"recipes","rows":[{}]}'),
    ]) {
      await expect(
        restoreBackup(target.database, { ...target, file: fileOf(damaged) }),
      ).rejects.toThrow(/(damaged|incomplete).*Nothing was changed/);
    }
    expect(await dumpText(target.database)).toBe(before);
    expect(listBackups(target.dataDir)).toEqual([]);
  });

  it('audits a backup of format 1, which has no row counts', async () => {
    const lines = linesOf(backupOf('1.0.0'));
    const without = (table) =>
      fileOf(lines.filter((line) => !line.includes(`"table":"${table}"`)));
    const target = await scratch();
    const restore = (file, force = false) =>
      restoreBackup(target.database, { ...target, file, force });

    await expect(restore(fileOf(lines.slice(0, 2)))).rejects.toThrow(
      'whole tables are missing',
    );
    await expect(restore(without('users'))).rejects.toThrow(
      'do not fit together',
    );
    await expect(restore(without('xp_events'))).rejects.toThrow(
      'fails the audit',
    );
    expect(await readSchemaVersion(target.database.driver.run)).toBe(0);

    await restore(without('xp_events'), true);
    expect(await dumpText(target.database)).toContain('Elm St');
  });

  it('keeps text that looks like the end of a line', async () => {
    const source = await scratch(openTestDatabase);
    const value = `${'🧺'.repeat(20_000)}\u2028\r\n`;
    await source.database.driver.run({
      text: "insert into secrets values ('note', $1)",
      parameters: [value],
    });
    const file = join(source.dataDir, 'text.gz');
    await writeBackup(source.database, file, now);
    await restoreBackup(source.database, { ...source, file });
    expect(
      await source.database.driver.run({ text: 'select value from secrets' }),
    ).toEqual([{ value }]);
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

  it('leaves 1.0.0 a backup that it can read', async () => {
    const { backups } = await upgradeFrom('1.0.0');
    const [header, ...rest] = linesOf(backups[0].file).map((line) =>
      JSON.parse(line),
    );
    expect(header).toMatchObject({ flatmateBackup: 1, schemaVersion: 1 });
    expect(rest.filter(({ table }) => !table)).toEqual([]);
  });

  it("leaves another program's database alone", async () => {
    const target = await scratch();
    await target.database.driver.run({ text: 'create table recipes (id int)' });
    await expect(upgradeDatabase(target.database, target)).rejects.toThrow(
      "not Flatmate's",
    );
  });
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
