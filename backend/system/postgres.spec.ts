import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  it,
  onTestFinished,
  vi,
} from 'vitest';
import { Database } from '../src/db/database.ts';
import { connectToPostgres } from '../src/db/drivers/postgres.ts';
import { upgradeDatabase } from '../src/backups/upgrade.ts';
import {
  ApiClient,
  createFlat,
  createPostgresDatabase,
  equalExpense,
  furnishFlat,
  runFlatmate,
  startPostgres,
  startTestServer,
} from '../src/testing/index.ts';
import { ExpenseWriter, pointAt, scratchFolder, serve } from './workload.ts';

const soon = (check) => vi.waitFor(check, { timeout: 30_000, interval: 100 });
const through = (server, { token, flatId }) =>
  Object.assign(new ApiClient(server.url, token), { flatId });

let postgres;
beforeAll(async () => void (postgres = await startPostgres()));
afterAll(() => postgres.remove());

async function freshSettings() {
  return {
    DATA_DIR: scratchFolder(),
    DATABASE_URL: (await createPostgresDatabase(postgres.url)).url,
  };
}

it.each(['fast', 'immediate'])(
  'answers 503 through a %s restart of PostgreSQL, and recovers by itself',
  async (mode) => {
    const server = await serve(await freshSettings());
    const { members } = await createFlat(server.url);
    const writer = new ExpenseWriter(members);
    const { socket } = await members[1].listen();

    const writing = writer.writeUntilFailure();
    await pause(500);
    await postgres.stop(mode);
    await writing;
    expect((await members[0].send('GET', '/health')).status).toBe(503);
    await postgres.start();

    await soon(() => writer.repeatUnanswered());
    expect(writer.statuses).toEqual(new Set([201, 503]));
    expect(await writer.stored()).toEqual(writer.acknowledged.sort());
    // It may have missed announcements, so it makes clients connect again and sync.
    await soon(() => expect(socket.connected).toBe(false));
  },
);

it('moves a flat from the embedded database to PostgreSQL', async () => {
  const embedded = { DATA_DIR: scratchFolder() };
  const first = await serve(embedded);
  const { members } = await createFlat(first.url);
  await furnishFlat(members);
  const { revision, ...before } = await members[0].sync();
  await first.stop();

  const file = join(embedded.DATA_DIR, 'move.jsonl.gz');
  const settings = await freshSettings();
  expect(await runFlatmate(['backup', file], embedded)).toMatchObject({
    code: 0,
  });
  expect(await runFlatmate(['restore', file], settings)).toMatchObject({
    code: 0,
  });
  pointAt(await serve(settings), members);

  expect(await members[0].sync(revision)).toMatchObject(before);
  await members[1].post('/expenses', equalExpense(members));
  expect(await runFlatmate(['check'], settings)).toMatchObject({ code: 0 });
  expect(await runFlatmate(['restore', file], settings)).toMatchObject({
    code: 1,
    output: expect.stringContaining('Stop every Flatmate server'),
  });
});

describe('two servers on one database', () => {
  it('start together, pass on a tick, and both cut off a removed member', async () => {
    const settings = await freshSettings();
    const [east, west] = await Promise.all([serve(settings), serve(settings)]);
    const {
      flat,
      members: [ana, ben],
    } = await createFlat(east.url);
    const item = await ana.post('/shopping', { name: 'Milk' });
    const benInTheWest = through(west, ben);
    await benInTheWest.sync();
    const connections = [await ben.listen(), await benInTheWest.listen()];

    await ana.post(`/shopping/${item.id}/bought`);
    await soon(() => expect(connections[1].changes).toHaveLength(1));
    expect((await benInTheWest.sync()).shopping).toMatchObject([
      { boughtBy: ana.id },
    ]);

    await ana.delete(`/flats/${flat.id}/members/${ben.id}`);
    await soon(() =>
      expect(connections.map(({ socket }) => socket.connected)).toEqual([
        false,
        false,
      ]),
    );
  });

  it('send each reminder and post each bill once', async () => {
    const { DATABASE_URL, DATA_DIR } = await freshSettings();
    const servers = [];
    for (let count = 0; count < 2; count++) {
      const database = new Database(connectToPostgres(DATABASE_URL));
      await upgradeDatabase(database, { dataDir: DATA_DIR, now: new Date() });
      const server = await startTestServer({ database });
      onTestFinished(() => server.close().then(() => database.driver.close()));
      servers.push(server);
    }
    const { members } = await servers[0].createFlat();
    await members[0].post('/reminders', {
      title: 'Rent',
      fireAt: '2027-02-01T08:00:00Z',
      repeat: 'monthly',
    });
    await members[0].post(
      '/bills',
      equalExpense(members, { frequency: 'monthly', dueDay: '2027-02-01' }),
    );
    const connections = await Promise.all(
      servers.map((server) => through(server, members[1]).listen()),
    );

    const firsts = ['02', '03', '04', '05', '06', '07'].map(
      (month) => `2027-${month}-01`,
    );
    for (const day of firsts) {
      await Promise.all(
        servers.map((server) => server.setTime(`${day}T08:00:00Z`)),
      );
    }

    const { revision, ledger } = await members[0].sync();
    expect(ledger.entries.map(({ date }) => date).reverse()).toEqual(firsts);
    await soon(() => {
      for (const { changes, pushes } of connections) {
        expect(changes).toContainEqual({ revision });
        expect(pushes.map(({ fireAt }) => fireAt.slice(0, 10)).sort()).toEqual(
          firsts,
        );
      }
    });
  });
});
