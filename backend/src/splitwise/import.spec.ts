import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../clock.ts';
import {
  expectSoundLedger,
  historyOf,
  spend,
} from '../ledger/testing/ledger-calls.ts';
import { ApiClient } from '../testing/api-client.ts';
import { startTestServer } from '../testing/test-server.ts';
import { useServer } from '../testing/use-server.ts';
import {
  beforeTransaction,
  exportOf,
  fileFor,
  fileOf,
  importFile,
  importPath,
  importsOf,
  longFile,
  namesIn,
  netsByName,
  previewPath,
  RENT,
  REPAID,
  SOFA,
  storedEntryCount,
  TEA,
  undoPath,
} from './testing/import-calls.ts';

const server = useServer();
const twoPeople = async () => (await server.createFlat(['Ana', 'Ben'])).members;
const NETS = { Ana: 58000, Ben: -45000, Dan: -13000 };
const FILE = fileOf(RENT, SOFA, REPAID);

describe('the preview', () => {
  it('gives nets, matches and left-out rows, and stores nothing', async () => {
    const [ana, ben] = await twoPeople();
    const before = await ana.sync();
    const file = fileOf(
      RENT,
      TEA.replace('EUR', 'CHF'),
      '2026-12-31,Total balance, , ,EUR,600.00,-300.00,-300.00',
    );
    expect(await ana.post(previewPath(ana), file)).toEqual({
      people: [
        {
          name: 'Ana Ruiz',
          netMinor: 60000,
          addedMinor: 60000,
          userId: ana.id,
        },
        { name: 'Ben', netMinor: -30000, addedMinor: -30000, userId: ben.id },
        { name: 'Dan', netMinor: -30000, addedMinor: -30000, userId: null },
      ],
      problems: [
        {
          kind: 'currency',
          code: 'rowOtherCurrency',
          params: { currency: 'CHF', ours: 'EUR' },
          row: 3,
          description: 'Tea',
          message: 'It is in CHF, and this flat counts in EUR',
        },
      ],
      totals: 'agree',
      rows: { new: 1, known: 0, withoutEffect: 0, leftOut: 1 },
      lookalikeRows: 0,
      categorisedRows: 0,
      dates: { first: '2026-11-01', last: '2026-11-01' },
    });
    expect(await ana.sync()).toEqual(before);
    expect(await importsOf(ana)).toEqual([]);
  });

  it('names the option that settles a doubtful file', async () => {
    const [ana] = await twoPeople();
    const file = fileOf(RENT.replace('2026-11-01', '01/11/2026'));
    expect(await ana.send('POST', previewPath(ana), file)).toMatchObject({
      status: 400,
      body: { field: 'dateOrder' },
    });
    expect(
      (await ana.post(previewPath(ana, { dateOrder: 'dmy' }), file)).dates
        .first,
    ).toBe('2026-11-01');
  });
});

describe('importing', () => {
  it('makes exact entries on their own dates, a former member for a stranger, and no XP', async () => {
    const [ana, ben] = await twoPeople();
    const result = await importFile(ana, FILE, { fileName: 'elm.csv' });
    const dan = result.people[2].userId;

    expect(await netsByName(ben)).toEqual(NETS);
    expect(await historyOf(ben)).toMatchObject([
      {
        kind: 'settlement',
        date: '2026-11-20',
        fromId: dan,
        toId: ana.id,
        amountMinor: 12000,
      },
      {
        description: 'Sofa',
        amountMinor: 30000,
        payers: [
          { userId: ana.id, paidMinor: 17500 },
          { userId: dan, paidMinor: 12500 },
        ],
      },
      {
        description: 'Rent',
        date: '2026-11-01',
        splitMethod: 'exact',
        importId: result.importId,
      },
    ]);
    expect((await ben.sync()).members).toMatchObject([
      { xp: 0 },
      { xp: 0 },
      { userId: dan, displayName: 'Dan', status: 'left', imported: true },
    ]);
    expect(await importsOf(ben)).toMatchObject([
      { fileName: 'elm.csv', status: 'published', rowCount: 3 },
    ]);
    await expectSoundLedger(server, ana.flatId);
  });

  it('reads a negative cost as a refund, which lowers the month', async () => {
    const [ana] = await twoPeople();
    const refund = '2026-11-09,Deposit,General,-90.00,EUR,-60.00,30.00,30.00';
    await importFile(ana, fileOf(RENT, refund));
    const { ledger } = await ana.sync();
    expect(ledger.entries[0]).toMatchObject({
      kind: 'refund',
      payerId: ana.id,
      amountMinor: 9000,
    });
    expect(ledger.monthTotals).toEqual({ '2026-11': 81000 });
    expect(await netsByName(ana)).toEqual({
      Ana: 54000,
      Ben: -27000,
      Dan: -27000,
    });
    expect((await importFile(ana, await exportOf(ana))).rows).toMatchObject({
      new: 0,
      known: 2,
    });
  });

  it('adds someone who lives here as a member without an account, while there is room', async () => {
    const [ana, ben] = await twoPeople();
    const people = (count) =>
      [ana.id, ben.id, ...Array(count).fill('resident')].join();
    const crowd = fileFor(`Ana,Ben,${[...'CDEFGHIJKLM']}`, RENT);
    expect(
      await ana.send('POST', importPath(ana, { people: people(11) }), crowd),
    ).toMatchObject({
      status: 409,
      body: { message: expect.stringContaining('Flat is full') },
    });
    expect(await storedEntryCount(server, ana.flatId)).toBe(0);

    const result = await importFile(ana, FILE, { people: people(1) });
    const dan = { displayName: 'Dan', status: 'active', hasAccount: false };
    expect((await ana.sync()).members[2]).toMatchObject(dan);
    await ana.delete(undoPath(ana, result));
    expect((await ana.sync()).members[2]).toMatchObject(dan);
  });

  it('follows the matches that it is given, and adds nobody who has no amounts', async () => {
    const [ana, ben] = await twoPeople();
    const file = fileFor('Ana,Ben,Dan,Eve', `${RENT},0.00`);
    await importFile(ana, file, {
      people: [ben.id, 'new', ana.id, 'new'].join(),
    });
    const { members, ledger } = await ana.sync();
    expect(members.map(({ displayName }) => displayName)).toEqual([
      'Ana',
      'Ben',
      'Ben',
    ]);
    expect(ledger.balances.map(({ netMinor }) => netMinor)).toEqual([
      -30000, 60000, -30000,
    ]);
  });

  it('adds only the new rows of an overlapping export, and both of two identical rows', async () => {
    const [ana] = await twoPeople();
    await importFile(ana, fileOf(RENT, TEA, TEA));
    expect(await importFile(ana, fileOf(RENT, TEA, TEA))).toMatchObject({
      importId: null,
      rows: { new: 0, known: 3 },
    });

    const later = fileFor(
      'Eve,Dan,Ben,Ana Ruiz',
      ...Array(3).fill(
        '2026-12-02,Tea,Lebensmittel,3.01,EUR,0.00,-1.01,2.01,-1.00',
      ),
      '2026-12-09,Lamp,Allgemein,10.00,EUR,5.00,0.00,0.00,-5.00',
    );
    expect((await importFile(ana, later)).rows).toMatchObject({
      new: 2,
      known: 2,
    });
    expect(await netsByName(ana)).toEqual({
      Ana: 59200,
      Ben: -29397,
      Dan: -30303,
      Eve: 500,
    });
  });

  it('knows a row again under other matches or names, and after its entry was deleted', async () => {
    const [ana, ben] = await twoPeople();
    const { people } = await importFile(ana, FILE);
    await ana.delete(
      `/expenses/${(await historyOf(ana)).at(-1).id}?confirm=true`,
    );

    const rematched = await importFile(ana, FILE, {
      people: [ben.id, ana.id, 'new'].join(),
    });
    const renamed = await importFile(
      ana,
      fileFor('A,B,Dan (removed)', RENT, SOFA, REPAID),
      {
        people: people.map(({ userId }) => userId).join(),
      },
    );
    expect([rematched.rows.new, renamed.rows.new]).toEqual([0, 0]);
  });

  it('asks before adding a row that differs from an entry only in its people', async () => {
    const [ana] = await twoPeople();
    await importFile(ana, fileOf(RENT));
    const other = fileOf(RENT.replace('600.00,-300.00', '-300.00,600.00'));
    expect(await ana.send('POST', importPath(ana), other)).toMatchObject({
      status: 409,
      body: { needsConfirmation: true },
    });
    expect((await importFile(ana, other, { confirm: true })).rows.new).toBe(1);
    expect(await netsByName(ana)).toEqual({
      Ana: 30000,
      Ben: 30000,
      Dan: -60000,
    });
  });

  it('asks before adding a row that differs from an entry only in its description', async () => {
    const [ana] = await twoPeople();
    await importFile(ana, fileOf(RENT));
    const reworded = RENT.replace('Rent', 'November');
    const lookalikesIn = async (file) =>
      (await ana.post(previewPath(ana), file)).lookalikeRows;
    expect(await lookalikesIn(fileOf(reworded))).toBe(1);
    expect(await lookalikesIn(fileOf(reworded, RENT))).toBe(0);
  });

  it('gives a repeated request its first answer', async () => {
    const [ana] = await twoPeople();
    const headers = { 'idempotency-key': randomUUID() };
    const first = await ana.send('POST', importPath(ana), FILE, headers);
    const second = await ana.send('POST', importPath(ana), FILE, headers);
    expect([second.status, second.body]).toEqual([201, first.body]);
    expect(await netsByName(ana)).toEqual(NETS);
  });

  it('counts a file once when it is sent three times at once', async () => {
    const [ana] = await twoPeople();
    const answers = await Promise.all(
      [1, 2, 3].map(() => ana.send('POST', importPath(ana), longFile())),
    );
    expect(answers.filter(({ body }) => body.importId)).toHaveLength(1);
    expect(
      answers.filter(({ status }) => status !== 201 && status !== 409),
    ).toEqual([]);
    expect(await netsByName(ana)).toEqual({
      Ana: -120000,
      Ben: 241200,
      Dan: -121200,
    });
    await expectSoundLedger(server, ana.flatId);
  });

  it('is for the admin of that flat, with its own members', async () => {
    const [ana, ben] = await twoPeople();
    const [stranger] = await twoPeople();
    for (const path of [previewPath, importPath]) {
      expect((await ben.send('POST', path(ana), FILE)).status).toBe(403);
      expect((await stranger.send('POST', path(ana), FILE)).status).toBe(404);
      expect(
        (
          await ana.send(
            'POST',
            path(ana, { people: `new,new,${stranger.id}` }),
            FILE,
          )
        ).status,
      ).toBe(404);
      expect(
        (await ana.send('POST', path(ana, { people: 'new' }), FILE)).status,
      ).toBe(400);
    }
    expect(
      (await stranger.send('GET', `/flats/${ana.flatId}/imports`)).status,
    ).toBe(404);
  });

  it('refuses other files and too many names, and stores nothing', async () => {
    const [ana] = await twoPeople();
    const crowd = (letter) =>
      fileFor(
        Array.from({ length: 60 }, (_, place) => letter + place),
        `2026-11-01,${letter},General,59,EUR,59${',-1'.repeat(59)}`,
      );
    const statusOf = async (file) =>
      (await ana.send('POST', importPath(ana), file)).status;
    expect(await statusOf('')).toBe(400);
    expect(await statusOf(new Uint8Array([0x50, 0x4b, 3, 4, 0xff]))).toBe(400);
    expect(await statusOf(longFile(50_001))).toBe(413);
    expect(await storedEntryCount(server, ana.flatId)).toBe(0);
    expect([await statusOf(crowd('P')), await statusOf(crowd('Q'))]).toEqual([
      201, 409,
    ]);
  });

  it('cuts long text and drops what cannot be stored', async () => {
    const [ana] = await twoPeople();
    await importFile(
      ana,
      fileFor(
        `Ana,Ben,${'🙂'.repeat(600)}`,
        RENT.replace('Rent', `a\0b${'c'.repeat(200)}`),
      ),
      {
        fileName: 'a\0b',
      },
    );
    expect((await namesIn(ana))[2]).toBe('🙂'.repeat(40));
    expect((await historyOf(ana))[0].description).toBe(`a b${'c'.repeat(117)}`);
  });
});

describe('while an import is staged', () => {
  const importWith = (admin, meanwhile) => {
    beforeTransaction(server, 3, meanwhile);
    return admin.send('POST', importPath(admin), longFile());
  };

  async function expectNothingLeft(member) {
    expect(await historyOf(member)).toEqual([]);
    expect(await namesIn(member)).toEqual(['Ana', 'Ben']);
    expect(await importsOf(member)).toEqual([]);
    await server.runDueWork();
    expect(await storedEntryCount(server, member.flatId)).toBe(0);
  }

  it('only its progress shows, and the flat goes on', async () => {
    const [ana, ben] = await twoPeople();
    let seen;
    await importWith(ana, async () => {
      await spend(ben, [ana]);
      seen = {
        imports: await importsOf(ben),
        history: await historyOf(ben),
        nets: await netsByName(ben),
      };
    });
    expect(seen).toMatchObject({
      imports: [{ status: 'staging', rowCount: 1200 }],
      history: [{ description: 'Groceries' }],
    });
    expect(seen.nets).toEqual({ Ana: -1000, Ben: 1000 });
    expect(seen.imports[0].stagedRows).toSatisfy(
      (rows) => rows > 0 && rows < 1200,
    );
    expect(await netsByName(ben)).toEqual({
      Ana: -121000,
      Ben: 242200,
      Dan: -121200,
    });
  });

  it('a member who leaves keeps their history', async () => {
    const [ana, ben] = await twoPeople();
    await importWith(ana, () => ben.leave());
    expect(await netsByName(ana)).toMatchObject({ Ben: 241200 });
  });

  it('a change of currency stops it', async () => {
    const [ana] = await twoPeople();
    const answer = await importWith(ana, () =>
      ana.patch(`/flats/${ana.flatId}`, { currency: 'JPY' }),
    );
    expect(answer).toMatchObject({
      status: 409,
      body: { message: expect.stringContaining('currency changed') },
    });
    await expectNothingLeft(ana);
  });

  it("the admin's departure stops it", async () => {
    const [ana, ben] = await twoPeople();
    const answer = await importWith(ana, async () => {
      await ana.patch(`/flats/${ana.flatId}`, { adminId: ben.id });
      await ana.leave();
    });
    expect(answer.status).toBe(404);
    await expectNothingLeft(ben);
  });

  it('a server that stops leaves rows that timed work removes, and a new import can start', async () => {
    const [ana] = await twoPeople();
    const stored = [];
    const stalled = await importWith(ana, async () => {
      stored.push(await storedEntryCount(server, ana.flatId));
      await server.advance(2 * MINUTE_MS);
      stored.push(await storedEntryCount(server, ana.flatId));
      const next = await startTestServer({ database: server.database });
      await importFile(
        Object.assign(new ApiClient(next.url, ana.token), {
          flatId: ana.flatId,
        }),
        FILE,
      );
      await next.close();
    });
    expect(stored[0]).toBeGreaterThan(0);
    expect(stored[1]).toBe(0);
    expect(stalled.status).toBe(409);
    expect(await netsByName(ana)).toEqual(NETS);
  });
});

it('reads one file at a time, however small', async () => {
  const [[ana], [neighbour]] = [await twoPeople(), await twoPeople()];
  let waiting, meanwhile;
  beforeTransaction(server, 2, async () => {
    waiting = neighbour.post(previewPath(neighbour), FILE);
    meanwhile = await Promise.race([waiting, sleep(500, 'still waiting')]);
  });
  const { rows } = await importFile(ana, FILE);
  expect(meanwhile).toBe('still waiting');
  expect((await waiting).rows).toEqual(rows);
});

it('keeps 200 imports in a flat', async () => {
  const [ana] = await twoPeople();
  const fileNumber = (count) =>
    fileOf(
      `${1980 + count}-11-01,Row ${count},General,${count},EUR,${count},-${count},0`,
    );
  for (let count = 1; count <= 200; count += 1) {
    await importFile(ana, fileNumber(count));
  }
  expect(
    await ana.send('POST', importPath(ana), fileNumber(201)),
  ).toMatchObject({
    status: 409,
    body: { message: 'A flat can keep at most 200 imports' },
  });
}, 120_000);
