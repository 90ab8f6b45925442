import fs from 'node:fs';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { buildEmptyCluster, temporaryFolder } from '../../testing/index.ts';
import { openEmbedded } from './embedded.ts';
import { folderStore } from './folder-store.ts';

const dataDir = temporaryFolder();
let driver;
const addRow = () =>
  driver.transaction('write', (run) =>
    run({ text: 'insert into notes default values' }),
  );

beforeAll(async () => {
  buildEmptyCluster();
  driver = await openEmbedded(folderStore(dataDir));
  await driver.run({ text: 'create table notes (id serial)' });
});

afterAll(async () => {
  await driver.close();
  fs.rmSync(dataDir, { recursive: true });
});

// The syncs lean on PGlite's internals, so an upgrade could stop them without any other sign.
it('syncs to disk on every commit', async () => {
  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (let commit = 0; commit < 5; commit++) {
    fsync.mockClear();
    await addRow();
    expect(fsync).toHaveBeenCalled();
  }
  fsync.mockRestore();
});

it('does not acknowledge a commit that the disk refused, and recovers', async () => {
  const fsync = vi.spyOn(fs, 'fsyncSync').mockImplementation(() => {
    throw new Error('I/O error');
  });
  await expect(addRow()).rejects.toMatchObject({ isTemporary: true });
  fsync.mockRestore();
  await addRow();
  expect(
    (await driver.run({ text: 'select from notes' })).length,
  ).toBeGreaterThanOrEqual(6);
});

it('refuses a second opening of the folder', () => {
  expect(() => folderStore(dataDir)).toThrow(
    `Another Flatmate is using ${dataDir}`,
  );
});
