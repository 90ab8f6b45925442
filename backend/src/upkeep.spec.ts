import { mkdirSync, writeFileSync } from 'node:fs';
import { afterEach, beforeEach, expect, it } from 'vitest';
import {
  backupFolder,
  backupPath,
  listBackups,
} from './backups/backup-folder.ts';
import { DAY_MS } from './clock.ts';
import { START_TIME, startTestServer } from './testing/test-server.ts';
import { tidyUp } from './upkeep.ts';

let server;
let ana;
beforeEach(async () => {
  server = await startTestServer();
  [ana] = (await server.createFlat(['Ana'])).members;
});
afterEach(() => server.close());

const after = (days) => new Date(Date.parse(START_TIME) + days * DAY_MS);
const sessions = () =>
  server.database.driver.run({ text: 'select from sessions' });

function tidyUpThoroughly() {
  const { database, dataDir, now, clockCheck } = server;
  const settings = { databaseUrl: 'postgres://', dataDir };
  return tidyUp(
    { database, clock: { now }, settings },
    { thoroughly: true, clockCheck },
  );
}

it('prunes nothing while no phone agrees with a clock that has leapt', async () => {
  await server.setWrongTime(after(3_650));
  await tidyUpThoroughly();
  await tidyUpThoroughly();
  await server.setTime(START_TIME);
  const { entries } = await ana.get(`/flats/${ana.flatId}/activity`);
  expect(entries).toMatchObject([{ kind: 'flatCreated' }]);
});

it('catches up after a long stop once a phone agrees, and then goes on by itself', async () => {
  await server.setTime(after(364));
  await tidyUpThoroughly();
  expect(await sessions()).toHaveLength(1);
  await server.setWrongTime(after(366));
  await tidyUpThoroughly();
  expect(await sessions()).toHaveLength(0);
});

it('deletes the copies from before a migration or a restore after a year', async () => {
  const { dataDir } = server;
  mkdirSync(backupFolder(dataDir));
  for (const occasion of ['before-migration', 'before-restore', 'manual']) {
    writeFileSync(backupPath(dataDir, occasion, after(0)), '');
  }
  await server.setTime(after(365));
  await tidyUpThoroughly();
  expect(listBackups(dataDir)).toHaveLength(3);
  await server.setTime(after(366));
  await tidyUpThoroughly();
  expect(listBackups(dataDir)).toMatchObject([{ occasion: 'manual' }]);
});
