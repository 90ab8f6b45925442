import { describe, expect, it } from 'vitest';
import {
  expectSoundLedger,
  ledgerOf,
  netsOf,
  pay,
  spend,
} from '../ledger/testing/ledger-calls.ts';
import {
  addName,
  claim,
  memberOf,
  memberPath,
} from '../people/testing/people-calls.ts';
import { useServer } from '../testing/use-server.ts';

const server = useServer();
const titlesFor = async (member) =>
  (await member.sync()).notices.map(({ title }) => title);

async function flatWithCouple() {
  const { flat, members } = await server.createFlat();
  const [ana, ben, cleo] = members;
  await spend(ana, [ben], { amountMinor: 56_799 });
  await spend(ana, [cleo], { amountMinor: 51_360 });
  await cleo.patch(memberPath(cleo, cleo), { settlesWith: ben.id });
  return { flat, ana, ben, cleo };
}

describe('settling together', () => {
  it('makes one line of the plan, which either pays, and tells the other', async () => {
    const { flat, ana, ben, cleo } = await flatWithCouple();
    expect((await ledgerOf(ana)).plan).toEqual([
      { fromId: ben.id, toId: ana.id, amountMinor: 108_159 },
    ]);
    expect((await memberOf(ana, ben)).settlesWith).toBe(cleo.id);
    expect(await titlesFor(ben)).toEqual(['You and Cleo now settle together']);

    await pay(cleo, ana, 159);
    await pay(ben, ana, 108_000);
    expect((await ledgerOf(ana)).plan).toEqual([]);
    expect(await netsOf(ana)).toEqual([0, 51_201, -51_201]);
    await expectSoundLedger(server, flat.id);
  });

  it.each([
    ['part', true, [0, 0, 0]],
    ['part', false, [0, 51_360, -51_360]],
    ['leave', true, [0, 0]],
  ])(
    'asks once when they %s, and calls it even: %s',
    async (how, callItEven, nets) => {
      const { ana, ben, cleo } = await flatWithCouple();
      await pay(ben, ana, 108_159);
      if (how === 'leave') await cleo.leave();
      else await cleo.patch(memberPath(cleo, cleo), { settlesWith: null });

      const debt = [{ fromId: cleo.id, toId: ben.id, amountMinor: 51_360 }];
      expect(await ledgerOf(ana)).toMatchObject({ plan: debt, partings: debt });
      expect(await titlesFor(ben)).toContain(
        'You and Cleo no longer settle together',
      );
      await ben.patch(memberPath(ben, ben), { callItEven });
      await ben.patch(memberPath(ben, ben), { callItEven: true });
      expect(await netsOf(ana)).toEqual(nets);
      expect((await ledgerOf(ana)).partings).toBeUndefined();
    },
  );

  it('is for two who live here, on the word of either or of the admin', async () => {
    const { ana, ben, cleo } = await flatWithCouple();
    const statusOf = async (asker, member, settlesWith) =>
      (await asker.send('PATCH', memberPath(asker, member), { settlesWith }))
        .status;
    expect([
      await statusOf(ana, ana, ana.id),
      await statusOf(ana, ana, ben.id),
      await statusOf(ben, ana, null),
      await statusOf(ana, cleo, null),
      await statusOf(ana, ana, ben.id),
    ]).toEqual([400, 409, 403, 200, 200]);
  });

  it('goes on when a name in it is claimed', async () => {
    const { flat, ana, cleo } = await flatWithCouple();
    const name = await addName(ana, 'Dan');
    await ana.patch(memberPath(ana, ana), { settlesWith: name.id });
    const dan = await claim(await server.signUp('Dan'), flat, name);
    await pay(cleo, dan, 108_159);
    expect((await ledgerOf(ana)).plan).toEqual([]);
    await expectSoundLedger(server, flat.id);
  });

  it('reminds both, until either has paid', async () => {
    const { ana, ben, cleo } = await flatWithCouple();
    const reminder = 'Please settle up: €1,081.59';
    await ana.post('/settlements/remind', { userId: cleo.id });
    for (const member of [ben, cleo]) {
      expect(await titlesFor(member)).toContain(reminder);
    }
    await pay(cleo, ana, 108_159);
    for (const member of [ben, cleo]) {
      expect(await titlesFor(member)).not.toContain(reminder);
    }
  });
});
