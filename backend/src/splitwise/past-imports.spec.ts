import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  expectSoundLedger,
  historyOf,
  pay,
  spend,
} from '../ledger/testing/ledger-calls.ts';
import { useServer } from '../testing/use-server.ts';
import {
  beforeTransaction,
  fileOf,
  importFile,
  importsOf,
  longFile,
  namesIn,
  netsByName,
  RENT,
  REPAID,
  SOFA,
  storedEntryCount,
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

  it('shows beforehand the balances that would result', async () => {
    const { ana, ben, dan, result } = await flatWith(FILE);
    await pay(ben, ana, 45_000);
    expect(await ana.get(`${undoPath(ana, result)}/undo`)).toEqual({
      balances: [
        { userId: ana.id, netMinor: 13_000, afterMinor: -45_000 },
        { userId: ben.id, netMinor: 0, afterMinor: 45_000 },
        { userId: dan.id, netMinor: -13_000, afterMinor: 0 },
      ],
      warnings: [],
    });
    await ana.delete(undoPath(ana, result));
    expect(await netsByName(ana)).toEqual({ Ana: -45_000, Ben: 45_000 });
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
