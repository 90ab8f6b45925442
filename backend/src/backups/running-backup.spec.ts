import { gunzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { dumpLines } from '../db/transfer/dump.ts';
import { spend } from '../ledger/testing/ledger-calls.ts';
import { postgresUrl } from '../testing/index.ts';
import { useServer } from '../testing/use-server.ts';
import { backUpInPieces } from './running-backup.ts';

const server = useServer();

function contentOf(text) {
  return text
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line))
    .flatMap(
      ({ table, rows, photoIds, ...rest }) =>
        rows?.map((row) => [table, row]) ?? [rest],
    )
    .map((row) => JSON.stringify(row))
    .sort();
}

it.skipIf(postgresUrl)(
  'shows one moment, although rows were added, changed and deleted all along',
  async () => {
    const { members } = await server.createFlat();
    const [ana] = members;
    const expenses = [];
    const items = [];
    for (let count = 0; count < 25; count++) {
      expenses.push(await spend(ana, members));
      items.push(await ana.post('/shopping', { name: `Item ${count}` }));
    }
    const { db, driver } = server.database;
    let moments = 0;
    async function transaction(mode, work) {
      if (++moments % 8 === 0 && items.length > 0) {
        await ana.patch(`/expenses/${expenses[moments % 25].id}`, {
          amountMinor: moments,
        });
        await ana.delete(`/shopping/${items.shift().id}`);
        await spend(ana, members, { amountMinor: 5_000 + moments });
      }
      return driver.transaction(mode, work);
    }

    const { parts } = await backUpInPieces(
      { db, driver: { ...driver, transaction } },
      server.now(),
    );
    let whole = '';
    await driver.transaction('snapshot', async (run) => {
      for await (const line of dumpLines(run, server.now())) whole += line;
    });
    expect(items.length).toBeLessThan(20);
    expect(contentOf(gunzipSync(Buffer.concat(parts)).toString())).toEqual(
      contentOf(whole),
    );
  },
);
