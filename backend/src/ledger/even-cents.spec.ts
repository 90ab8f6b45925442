import { describe, expect, it } from 'vitest';
import { upgradeFrom } from '../backups/testing/upgraded-server.ts';
import { memberOf } from '../people/testing/people-calls.ts';
import { potExpense, startPot } from '../pots/testing/pot-calls.ts';
import { useServer } from '../testing/use-server.ts';
import {
  expectSoundLedger,
  ledgerOf,
  netsOf,
  spend,
} from './testing/ledger-calls.ts';

const server = useServer();
const evenOut = (member) => member.send('POST', '/expenses/even-cents', {});

describe('evening out the cents', () => {
  it('gives back what 99 remainders cost, once, as no spending and for no XP', async () => {
    const { flat, members } = await server.createFlat();
    const [ana, ben] = members;
    for (let count = 0; count < 99; count++) await spend(ana, members);
    expect(await netsOf(ana)).toEqual([65_934, -32_967, -32_967]);
    expect((await ledgerOf(ana)).cents.isWorthIt).toBe(false);

    const { body: entry } = await evenOut(ben);
    expect(await netsOf(ana)).toEqual([66_000, -33_000, -33_000]);
    expect((await ledgerOf(ana)).monthTotals).toEqual({ '2027-01': 99_000 });
    expect((await memberOf(ana, ben)).xp).toBe(0);
    expect((await evenOut(ben)).status).toBe(409);
    expect(
      (await ben.send('PATCH', `/expenses/${entry.id}`, { amountMinor: 5 }))
        .status,
    ).toBe(409);
    await expectSoundLedger(server, flat.id);

    const csv = await ana.get(`/flats/${flat.id}/export`);
    const preview = await ana.post(`/flats/${flat.id}/import/preview`, csv);
    expect(preview.people.map(({ netMinor }) => netMinor)).toEqual([
      66_000, -33_000, -33_000,
    ]);
    await ana.send('POST', `/flats/${flat.id}/import`, csv);
    expect(await netsOf(ana)).toEqual([66_000, -33_000, -33_000]);

    await ben.delete(`/expenses/${entry.id}`);
    expect(await netsOf(ana)).toEqual([65_934, -32_967, -32_967]);
    await spend(ana, members);
    expect((await ledgerOf(ana)).cents.isWorthIt).toBe(true);
  });

  it('leaves out pots and leavers', async () => {
    const { members } = await server.createFlat();
    const [ana, , cleo] = members;
    const kitty = await startPot(ana, 'Kitty');
    for (let count = 0; count < 6; count++) {
      await ana.post('/expenses', potExpense(kitty, ana, members, 1000));
    }
    expect((await evenOut(ana)).status).toBe(409);

    for (let count = 0; count < 6; count++) await spend(ana, members);
    await cleo.leave();
    await evenOut(ana);
    expect(await netsOf(ana)).toEqual([3999, -2001, -1998]);
  });

  it.each(['1.0.0', '1.1.0'])(
    'knows the roundings of a flat that %s stored',
    async (version) => {
      const { server: upgraded, sql, ana } = await upgradeFrom(version);
      const [{ ledger }] = await sql(
        'select ledger from flats where id = $1',
        ana.flatId,
      );
      expect(ledger.roundings[ana.id]).toBeGreaterThan(0);
      await expectSoundLedger(upgraded, ana.flatId);
    },
  );
});
