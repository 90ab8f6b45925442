import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { Database } from '../db/database.ts';
import {
  expectSoundLedger,
  historyOf,
  netsOf,
  pay,
  spend,
} from '../ledger/testing/ledger-calls.ts';
import { useServer } from '../testing/use-server.ts';
import {
  exportOf,
  fileOf,
  importFile,
  importPath,
  longFile,
  SOFA,
  undoPath,
} from './testing/import-calls.ts';

const server = useServer();

describe('the export', () => {
  it('gives any member the entries that count, oldest first, with formulas as text', async () => {
    const [ana, ben] = (await server.createFlat(['Ana', '@Ben'])).members;
    await pay(ben, ana, 200);
    await spend(ana, [ana, ben], { description: '=2+2', date: '2026-12-01' });
    await ana.delete(`/expenses/${(await spend(ana, [ben])).id}`);
    await ana.delete(undoPath(ana, await importFile(ana, fileOf(SOFA))));

    const { body, headers } = await ben.send(
      'GET',
      `/flats/${ben.flatId}/export`,
    );
    expect(headers.get('content-disposition')).toBe(
      'attachment; filename="flatmate-2027-01-04.csv"',
    );
    expect(body.split('\r\n').filter(Boolean)).toEqual([
      "Date,Description,Category,Cost,Currency,Ana,'@Ben",
      "2026-12-01,'=2+2,General,10.00,EUR,5.00,-5.00",
      "2027-01-04,'@Ben paid Ana,Payment,2.00,EUR,-2.00,2.00",
      '2027-01-04,Total balance,,,EUR,3.00,-3.00',
    ]);
    const [stranger] = (await server.createFlat(['Zoe'])).members;
    expect(
      (await stranger.send('GET', `/flats/${ben.flatId}/export`)).status,
    ).toBe(404);
  });

  it.each(['EUR', 'JPY', 'KWD'])(
    'carries %s nets, also of deleted accounts, into an empty flat',
    async (currency) => {
      const { members } = await server.createFlat(['Ana', 'Ben', 'Cleo'], {
        currency,
      });
      const [ana, ben, cleo] = members;
      await spend(ana, members);
      await spend(ben, [ana, cleo], { amountMinor: 70_001 });
      await ben.delete('/me?confirm=true');
      await cleo.delete('/me?confirm=true');

      const {
        flat,
        members: [zoe],
      } = await server.createFlat(['Ana'], { currency });
      await importFile(zoe, await exportOf(ana));
      expect(await netsOf(zoe)).toEqual([-34_335, 69_668, -35_333]);
      expect(await netsOf(zoe)).toEqual(await netsOf(ana));
      await expectSoundLedger(server, flat.id);
    },
  );

  it('adds nothing to its own flat, and asks first when a name no longer matches', async () => {
    const [ana, ben] = (await server.createFlat(['Ana', 'Ben'])).members;
    await importFile(ana, `${longFile()}\n${SOFA}`);
    await spend(ana, [ana, ben]);
    await pay(ben, ana, 200);
    const file = await exportOf(ben);
    expect((await importFile(ana, file)).rows).toMatchObject({
      new: 0,
      known: 1203,
    });

    const renamed = await ana.send(
      'POST',
      importPath(ana),
      file.replace('Ben', 'Benjamin'),
    );
    expect(renamed).toMatchObject({
      status: 409,
      body: { needsConfirmation: true },
    });
  });

  it('runs three at a time for one member, and frees those that end or are dropped', async () => {
    const [ana] = (await server.createFlat(['Ana', 'Ben'])).members;
    await importFile(ana, longFile(3_000));
    const url = `${server.url}/flats/${ana.flatId}/export`;
    const headers = { authorization: `Bearer ${ana.token}` };
    const statusesOf = async (count) => {
      const answers = await Promise.all(
        Array.from({ length: count }, () => fetch(url, { headers })),
      );
      await Promise.all(answers.map((answer) => answer.text()));
      return answers.map(({ status }) => status);
    };
    expect(await statusesOf(10)).toContain(429);

    const dropping = new AbortController();
    const dropped = Promise.allSettled(
      Array.from({ length: 6 }, () =>
        fetch(url, { headers, signal: dropping.signal }),
      ),
    );
    await sleep(10);
    dropping.abort();
    await dropped;
    await expect
      .poll(() => statusesOf(3), { timeout: 20_000 })
      .toEqual([200, 200, 200]);
  });

  it('breaks off rather than give a file that matches no moment', async () => {
    const [ana] = (await server.createFlat(['Ana', 'Ben'])).members;
    await importFile(ana, longFile());
    const [latest] = await historyOf(ana);
    const { database } = server;
    const { db } = database;
    // Moves an entry from the last page to the first, once that has been read.
    let pages = 0;
    database.db = new Database({
      ...database.driver,
      async run(statement) {
        if (statement.text.includes('"entries"') && ++pages === 2) {
          database.db = db;
          await ana.patch(`/expenses/${latest.id}`, { date: '2020-01-01' });
        }
        return database.driver.run(statement);
      },
    }).db;
    await expect(exportOf(ana)).rejects.toThrow(
      /terminated|changed during the export/,
    );
    expect(await exportOf(ana)).toContain('2020-01-01,Tea');
  });
});
