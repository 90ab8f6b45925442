import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  expectSoundLedger,
  historyOf,
  pay,
  spend,
} from '../expenses/testing/ledger-calls.ts';
import { useServer } from '../testing/use-server.ts';
import {
  beforeTransaction,
  fileOf,
  handOverPath,
  importFile,
  importsOf,
  longFile,
  namesIn,
  netsByName,
  RENT,
  REPAID,
  SOFA,
  storedEntryCount,
  TEA,
  undoPath,
} from './testing/import-calls.ts';

const server = useServer();
const FILE = fileOf(RENT, SOFA, REPAID);

async function flatWith(file) {
  const {
    flat,
    members: [ana, ben],
  } = await server.createFlat(['Ana', 'Ben']);
  const result = await importFile(ana, file);
  return { flat, ana, ben, result, dan: { id: result.people[2].userId } };
}

describe('undoing an import', () => {
  it('removes its entries as they now stand, and the names that it brought', async () => {
    const { flat, ana, ben, result } = await flatWith(longFile(2_500));
    await spend(ana, [ben]);
    const [, edited, deleted] = await historyOf(ana);
    await ana.patch(`/expenses/${edited.id}?confirm=true`, { payerId: ana.id });
    await ana.delete(`/expenses/${deleted.id}?confirm=true`);

    await ana.delete(undoPath(ana, result));
    expect(await netsByName(ana)).toEqual({ Ana: 1000, Ben: -1000 });
    expect(await namesIn(ana)).toEqual(['Ana', 'Ben']);
    expect(await historyOf(ana)).toHaveLength(1);
    expect(await importsOf(ana)).toEqual([]);
    await expectSoundLedger(server, flat.id);

    expect((await importFile(ana, longFile(10))).rows.new).toBe(10);
    await server.runDueWork();
    await server.runDueWork();
    expect(await storedEntryCount(server, flat.id)).toBe(11);
  });

  it('keeps a name that a payment recorded since then needs', async () => {
    const { flat, ana, dan, result } = await flatWith(FILE);
    await pay(dan, ana, 500, ana);
    await ana.delete(undoPath(ana, result));
    expect(await netsByName(ana)).toEqual({ Ana: -500, Ben: 0, Dan: 500 });
    await expectSoundLedger(server, flat.id);
  });

  it('adds up again when an entry changes meanwhile', async () => {
    const { flat, ana, result } = await flatWith(FILE);
    const rent = (await historyOf(ana)).at(-1);
    beforeTransaction(server, 1, () =>
      ana.delete(`/expenses/${rent.id}?confirm=true`),
    );
    await ana.delete(undoPath(ana, result));
    expect(await netsByName(ana)).toEqual({ Ana: 0, Ben: 0 });
    await expectSoundLedger(server, flat.id);
  });

  it('asks first when a later import relies on its rows, which that file then brings back', async () => {
    const { ana, result } = await flatWith(FILE);
    const fullFile = fileOf(RENT, SOFA, REPAID, TEA);
    await importFile(ana, fullFile, { fileName: 'December.csv' });
    const nets = await netsByName(ana);

    expect(await ana.send('DELETE', undoPath(ana, result))).toMatchObject({
      status: 409,
      body: {
        needsConfirmation: true,
        message: expect.stringContaining('December.csv'),
      },
    });
    expect(await netsByName(ana)).toEqual(nets);

    await ana.delete(`${undoPath(ana, result)}?confirm=true`);
    const again = await importFile(ana, fullFile);
    expect(again.rows).toMatchObject({ new: 3, known: 1 });
    expect(await netsByName(ana)).toEqual(nets);
    await ana.delete(undoPath(ana, again));
  });

  it("asks first when it would change a leaver's net", async () => {
    const { ana, ben, result } = await flatWith(FILE);
    await ben.leave();
    expect(await ana.send('DELETE', undoPath(ana, result))).toMatchObject({
      status: 409,
      body: { needsConfirmation: true },
    });
    await ana.delete(`${undoPath(ana, result)}?confirm=true`);
    expect(await netsByName(ana)).toEqual({ Ana: 0 });
  });

  it('is for the admin, once', async () => {
    const { ana, ben, result } = await flatWith(FILE);
    const other = await flatWith(FILE);
    const headers = { 'idempotency-key': randomUUID() };
    const statusOf = async (member, sent = {}) =>
      (await member.send('DELETE', undoPath(member, result), undefined, sent))
        .status;
    expect([
      await statusOf(ben),
      await statusOf(other.ana),
      await statusOf(ana, headers),
      await statusOf(ana, headers),
      await statusOf(ana),
    ]).toEqual([403, 404, 204, 204, 404]);
  });
});

describe("handing over an imported name's history", () => {
  it('moves the net to the member who joined, and a later export adds only new rows', async () => {
    const { flat, ana, ben, dan } = await flatWith(FILE);
    const danny = await server.signUp('Danny');
    await danny.join(flat);
    await pay(dan, ben, 1000, ana);
    const rent = (await historyOf(ana)).at(-1);
    await ana.patch(`/expenses/${rent.id}`, { description: 'November rent' });

    await ana.post(handOverPath(ana, dan.id), { toUserId: danny.id });
    expect(await netsByName(ana)).toEqual({
      Ana: 58000,
      Ben: -46000,
      Danny: -12000,
    });
    expect(await namesIn(ana)).toEqual(['Ana', 'Ben', 'Danny']);
    const records = [
      await historyOf(ana),
      await ana.get(`/ledger/entries/${rent.id}`),
    ];
    expect(JSON.stringify(records)).not.toContain(dan.id);

    const later = await importFile(ana, fileOf(RENT, SOFA, REPAID, TEA));
    expect(later.rows).toMatchObject({ new: 1, known: 3 });
    expect(await netsByName(ana)).toEqual({
      Ana: 57900,
      Ben: -45799,
      Danny: -12101,
    });
    await expectSoundLedger(server, flat.id);
  });

  it('merges with a member who is in the same entries, and can still be undone', async () => {
    const { flat, ana, dan, result } = await flatWith(FILE);
    await ana.post(handOverPath(ana, dan.id), { toUserId: ana.id });
    expect(await netsByName(ana)).toEqual({ Ana: 45000, Ben: -45000 });
    expect((await historyOf(ana)).map(({ kind }) => kind)).not.toContain(
      'settlement',
    );
    await expectSoundLedger(server, flat.id);

    await ana.delete(undoPath(ana, result));
    expect(await netsByName(ana)).toEqual({ Ana: 0, Ben: 0 });
    await expectSoundLedger(server, flat.id);
  });

  it('keeps the books right between batches, and takes along what is recorded meanwhile', async () => {
    const { flat, ana, ben, dan } = await flatWith(longFile());
    beforeTransaction(server, 2, async () => {
      await expectSoundLedger(server, flat.id);
      await pay(dan, ana, 200, ana);
    });
    await ana.post(handOverPath(ana, dan.id), { toUserId: ben.id });
    expect(await netsByName(ana)).toEqual({ Ana: -120200, Ben: 120200 });
    await expectSoundLedger(server, flat.id);
  });

  it("is for the admin, and never moves a real member's history", async () => {
    const { ana, ben, dan } = await flatWith(FILE);
    const other = await flatWith(FILE);
    const statusOf = async (member, from, to) =>
      (
        await member.send('POST', handOverPath(member, from.id), {
          toUserId: to.id,
        })
      ).status;
    expect([
      await statusOf(ben, dan, ben),
      await statusOf(ana, ben, ana),
      await statusOf(ana, dan, dan),
      await statusOf(ana, dan, other.ana),
      await statusOf(ana, other.dan, ana),
    ]).toEqual([403, 400, 400, 404, 404]);
  });
});
