import { afterEach, beforeEach, expect, it } from 'vitest';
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

async function tidyUpAfter(days, { rounds }) {
  const clock = { now: () => new Date(Date.parse(START_TIME) + days * DAY_MS) };
  const settings = { databaseUrl: 'postgres://' };
  for (let round = 0; round < rounds; round++) {
    await tidyUp(
      { database: server.database, clock, settings },
      { thoroughly: true },
    );
  }
}

it('loses no session or activity to two days of a clock that is years ahead', async () => {
  await tidyUpAfter(3_650, { rounds: 48 });
  const { entries } = await ana.get(`/flats/${ana.flatId}/activity`);
  expect(entries).toMatchObject([{ kind: 'flatCreated' }]);
});

it('starts from the real day again once the clock is put right', async () => {
  await tidyUpAfter(3_650, { rounds: 200 });
  await tidyUpAfter(0, { rounds: 1 });
  await tidyUpAfter(3_650, { rounds: 200 });
  expect((await ana.send('GET', '/me')).status).toBe(200);
});

it('catches up after a long stop, a day in each round', async () => {
  const sessions = () =>
    server.database.driver.run({ text: 'select from sessions' });
  await tidyUpAfter(400, { rounds: 365 });
  expect(await sessions()).toHaveLength(1);
  await tidyUpAfter(400, { rounds: 1 });
  expect(await sessions()).toHaveLength(0);
});
