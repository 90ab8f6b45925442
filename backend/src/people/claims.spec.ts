import { describeActivity } from '@flatmate/core';
import { describe, expect, it } from 'vitest';
import {
  expectSoundLedger,
  netsOf,
  spend,
} from '../ledger/testing/ledger-calls.ts';
import {
  dumpText,
  equalExpense,
  paymentBody,
  weeklyChore,
} from '../testing/samples.ts';
import { useServer } from '../testing/use-server.ts';
import {
  activeNames,
  addName,
  claim,
  memberOf,
  memberPath,
} from './testing/people-calls.ts';

const server = useServer();

/** Dan, who is only a name, is owed 600.00. */
async function withNames() {
  const { flat, members } = await server.createFlat(['Ana', 'Ben']);
  const [ana, ben] = members;
  const dan = await addName(ana, 'Dan', '2026-09-01');
  await spend(ana, [ana, ben], { payerId: dan.id, amountMinor: 60_000 });
  return { flat, ana, ben, dan };
}

async function wronglyClaimed(claimerName = 'Eve') {
  const scene = await withNames();
  const eve = await server.signUp(claimerName);
  await claim(eve, scene.flat, scene.dan, { movedIn: '2027-01-04' });
  return { ...scene, eve };
}

const takeBack = (asker, claimer) =>
  asker.send('DELETE', `${memberPath(asker, claimer)}/claim`);

async function storyOf(reader) {
  const path = `/flats/${reader.flatId}`;
  const people = [
    ...(await reader.sync()).members,
    ...(await reader.get(`${path}/former-names`)),
  ];
  const name = (id) => people.find(({ userId }) => userId === id).displayName;
  const { entries } = await reader.get(`${path}/activity`);
  return entries
    .reverse()
    .map(
      (entry) =>
        describeActivity(entry, { name, money: String, day: String }).text,
    );
}

it('lets nobody who has been in the flat claim a name there', async () => {
  const { flat, ana, ben, dan } = await withNames();
  await ben.leave();
  expect((await ben.get(`/invites/${flat.inviteCode}`)).unclaimed).toEqual([]);
  await expect(claim(ben, flat, dan)).rejects.toThrow('claimWouldMerge');
  await ben.join(flat);
  expect(await netsOf(ana)).toEqual([-30_000, -30_000, 60_000]);
});

describe('a wrong claim', () => {
  it.each([
    ['the admin', 'ana', false],
    ['the claimer', 'eve', false],
    ['the admin, after the claimer has left', 'ana', true],
    ['the claimer, after leaving', 'eve', true],
  ])('is taken back by %s, whatever was done since', async (_, who, leaves) => {
    const scene = await wronglyClaimed();
    const { flat, ana, dan, eve } = scene;
    await eve.post('/shopping', { name: 'Milk' });
    await eve.patch('/me', { displayName: 'Evie' });
    await eve.patch(memberPath(eve, eve), { payTo: 'IBAN of Eve' });
    await eve.post('/absences', { from: '2027-03-01', to: '2027-03-05' });
    await spend(eve, [ana], { amountMinor: 1_000 });
    if (leaves) await eve.leave();
    expect((await takeBack(scene[who], eve)).status).toBe(204);

    expect(await memberOf(ana, dan)).toMatchObject({
      displayName: 'Dan',
      status: 'active',
      nameOnly: true,
      stays: [{ from: '2026-09-01', to: null }],
      absences: [],
      payTo: null,
      claimTakenBackAt: server.now().toISOString(),
    });
    expect(await netsOf(ana)).toEqual([-31_000, -30_000, 61_000]);
    const [record] = await ana.get(`${memberPath(ana, dan)}/claims`);
    expect(record.claimerId).toBe(eve.id);
    expect(record.recorded).toContainEqual(
      expect.objectContaining({ amountMinor: 1_000 }),
    );
    expect(await eve.get('/me/former-flats')).toEqual([]);
    await claim(eve, flat, await addName(ana, 'Eve'));
    expect(await activeNames(eve)).toEqual(['Ana', 'Ben', 'Dan', 'Evie']);
    await expectSoundLedger(server, flat.id);
  });

  it('is not for other members to take back, and stands after 30 days', async () => {
    const { ana, ben, eve } = await wronglyClaimed();
    expect((await takeBack(ben, eve)).status).toBe(403);
    await server.setTime('2027-02-03T23:59:00Z');
    expect(await memberOf(ana, eve)).toMatchObject({
      claimedName: 'Dan',
      claimOpenUntil: '2027-02-03',
    });
    await server.setTime('2027-02-04T00:00:00Z');
    expect((await memberOf(ana, eve)).claimedName).toBeNull();
    expect((await takeBack(eve, eve)).body.code).toBe('noOpenClaim');
  });

  it('is told in the activity as it happened, with each name', async () => {
    const { flat, ana, dan, eve } = await wronglyClaimed();
    await takeBack(ana, eve);
    const daniel = await claim(await server.signUp('Daniel'), flat, dan);
    const spare = await addName(ana, 'Danny');
    await ana.post(`${memberPath(ana, spare)}/merge`, { toUserId: daniel.id });
    expect((await storyOf(ana)).slice(-5)).toEqual([
      'Eve joined the flat as “Dan”',
      'Ana took back Eve’s claim of “Dan”',
      'Daniel joined the flat as “Dan”',
      'Ana added Daniel to the flat',
      'Ana merged “Danny” into Daniel',
    ]);
  });

  it('gives the name its turns back after the claimer has left', async () => {
    const { ana, ben, dan, eve } = await wronglyClaimed();
    const add = (title, details = {}) =>
      ana.post('/chores', weeklyChore([ana, eve, ben], { title, ...details }));
    await add('Bins');
    await add('Plants', { rotation: undefined, assigneeId: eve.id });
    const choreIds = [(await add('Hall')).id, (await add('Oven')).id];
    await ana.post('/wheels', { choreIds, order: [eve.id, ana.id] });
    await eve.leave();
    await takeBack(ana, eve);
    const { chores, flat } = await ana.sync();
    const titled = (title) => chores.find((chore) => chore.title === title);
    expect(titled('Bins').rotation).toEqual([ana.id, dan.id, ben.id]);
    expect(titled('Plants').assigneeId).toBe(dan.id);
    expect(flat.wheels[0].people.map(({ userId }) => userId)).toEqual([
      dan.id,
      ana.id,
    ]);
  });

  it('gives back what lapsed when the claimer left: turns owed, a partner, bills and standing orders', async () => {
    const { flat, ana, ben, dan } = await withNames();
    const monthly = { frequency: 'monthly', dueDay: '2027-01-10' };
    const orderOf = (payer, amountMinor) => ({
      ...paymentBody(payer, ana, amountMinor),
      ...monthly,
      kind: 'settlement',
    });
    await ana.patch(memberPath(ana, dan), { settlesWith: ben.id });
    await ana.post('/bills', equalExpense([ana, dan], monthly));
    await ana.post('/bills', orderOf(dan, 700));
    const paused = await ana.post('/bills', orderOf(dan, 30));
    await ana.post(`/bills/${paused.id}/pause`);
    const bins = await ana.post('/chores', weeklyChore([dan, ana, ben]));
    const hall = await ana.post('/chores', weeklyChore([dan, ana, ben]));
    await ana.post('/wheels', { choreIds: [hall.id], order: hall.rotation });
    for (const { id } of [bins, hall]) {
      await ben.post(`/chores/${id}/complete`, { cover: true });
    }
    const eve = await claim(await server.signUp('Eve'), flat, dan);
    await eve.post('/bills', orderOf(eve, 4_000));
    await eve.leave();
    await server.setTime('2027-01-10T10:00:00Z');
    await takeBack(ana, eve);

    const { chores, ledger, bills } = await ana.sync();
    const owed = { [dan.id]: -1, [ben.id]: 1 };
    expect(chores.map(({ turnBalances }) => turnBalances)).toEqual([
      owed,
      owed,
    ]);
    expect(ledger.couples).toEqual([[ben.id, dan.id]]);
    expect(ledger.partings).toBeUndefined();
    expect(bills.map(({ status }) => status)).toEqual([
      'active',
      'active',
      'paused',
      'ended',
    ]);
    expect(await netsOf(ana)).toEqual([-30_200, -30_000, 60_200]);
    await expectSoundLedger(server, flat.id);
  });

  it('ends the couple and the standing order that the claimer began', async () => {
    const { ana, ben, eve } = await wronglyClaimed();
    await eve.patch(memberPath(eve, eve), { settlesWith: ben.id });
    await eve.post('/bills', {
      ...paymentBody(eve, ana, 4_000),
      kind: 'settlement',
      frequency: 'monthly',
      dueDay: '2027-02-01',
    });
    await takeBack(eve, eve);
    const { ledger, bills } = await ana.sync();
    expect(ledger.couples).toBeUndefined();
    expect(bills).toMatchObject([{ status: 'ended' }]);
  });

  it('names a deleted account in the reader’s language when it is refused', async () => {
    const { ana, ben } = await withNames();
    await ben.delete('/me?confirm=true');
    const path = `${memberPath(ana, ben)}/claim`;
    const refusalIn = async (language) =>
      (
        await ana.send('DELETE', path, undefined, {
          'accept-language': language,
        })
      ).body.message;
    expect(await refusalIn('en')).toContain('Former flatmate');
    expect(await refusalIn('de')).not.toContain('Former flatmate');
  });

  it('takes a stake in a pot along, there and back', async () => {
    const { flat, ana, dan } = await withNames();
    const pot = await ana.post('/pots', { name: 'Kitty' });
    await ana.post('/settlements', {
      ...paymentBody(dan, pot, 2_000),
      potId: pot.id,
    });
    const stakeOf = async ({ id }) =>
      (await ana.sync()).pots[0].stakes.find(({ userId }) => userId === id)
        ?.stakeMinor;
    const eve = await claim(await server.signUp('Eve'), flat, dan);
    expect([await stakeOf(dan), await stakeOf(eve)]).toEqual([
      undefined,
      2_000,
    ]);
    await takeBack(eve, eve);
    expect([await stakeOf(dan), await stakeOf(eve)]).toEqual([
      2_000,
      undefined,
    ]);
    await expectSoundLedger(server, flat.id);
  });

  it('is no way out of a removal', async () => {
    const { flat, ana, eve } = await wronglyClaimed();
    await ana.delete(`${memberPath(ana, eve)}?movedOut=2027-01-31`);
    await takeBack(eve, eve);
    await expect(eve.join(flat)).rejects.toThrow('404');
  });

  it('leaves the flat with an admin', async () => {
    const { flat, ana, eve } = await wronglyClaimed();
    await ana.patch(`/flats/${flat.id}`, { adminId: eve.id });
    await takeBack(eve, eve);
    expect((await ana.sync()).flat.adminId).toBe(ana.id);
  });

  it('never makes a thirteenth member', async () => {
    const { ana, dan, eve } = await wronglyClaimed();
    await eve.leave();
    for (let count = 3; count <= 12; count++) {
      await addName(ana, `No. ${count}`);
    }
    await takeBack(ana, eve);
    expect(await memberOf(ana, dan)).toMatchObject({
      status: 'left',
      stays: [{ from: '2026-09-01', to: '2027-01-04' }],
    });
  });

  it.each(['before', 'after'])(
    'keeps nothing of an account that is deleted %s',
    async (when) => {
      const { ana, dan, eve } = await wronglyClaimed('Evangeline');
      if (when === 'before') await eve.delete('/me?confirm=true');
      await takeBack(ana, eve);
      if (when === 'after') await eve.delete('/me');
      expect(await dumpText(server.database)).not.toMatch(
        /Evangeline|Former flatmate/,
      );
      expect(await memberOf(ana, dan)).toMatchObject({
        status: 'active',
        nameOnly: true,
      });
    },
  );
});

describe('a leaver without an account', () => {
  it('claims their statement with a code of their own, from another flat too', async () => {
    const { flat, ana, ben, dan } = await withNames();
    const invite = () => ana.post(`${memberPath(ana, dan)}/statement-invite`);
    await expect(invite()).rejects.toThrow('409');
    await ana.delete(`${memberPath(ana, dan)}?confirm=true`);
    const [replaced, { code }] = [await invite(), await invite()];
    const [danny] = (await server.createFlat(['Danny'])).members;
    await expect(danny.post('/me/former-flats', replaced)).rejects.toThrow(
      '404',
    );
    await expect(ben.post('/me/former-flats', { code })).rejects.toThrow(
      'claimWouldMerge',
    );
    const other = await server.signUp();
    await expect(other.join({ inviteCode: code })).rejects.toThrow('404');
    expect(await danny.get(`/invites/${code}`)).toMatchObject({
      statementOf: 'Dan',
      unclaimed: [],
    });

    expect(await danny.post('/me/former-flats', { code })).toMatchObject({
      flatId: flat.id,
      netMinor: 60_000,
      claimedName: 'Dan',
    });
    await danny.post(
      `/me/former-flats/${flat.id}/settlements`,
      paymentBody(ben, danny, 30_000),
    );
    expect(await activeNames(ana)).toEqual(['Ana', 'Ben']);
    expect((await danny.get('/me')).flatId).toBe(danny.flatId);
    await expect(other.post('/me/former-flats', { code })).rejects.toThrow(
      '404',
    );
    await expectSoundLedger(server, flat.id);
  });
});

describe('a name that was added by mistake', () => {
  it('is deleted, unless it has money on it', async () => {
    const { flat, ana, ben, dan } = await withNames();
    const monthly = { frequency: 'monthly', dueDay: '2027-02-01' };
    const [typo, billed] = [
      await addName(ana, 'Annna'),
      await addName(ana, 'Cleo'),
    ];
    await ana.post('/chores', weeklyChore([typo, ana, ben]));
    await ana.post('/bills', equalExpense([ana, billed], monthly));
    await ana.post(
      '/bills',
      equalExpense([ana], {
        ...monthly,
        everyone: true,
        participants: undefined,
      }),
    );
    const statusOf = async (name) =>
      (await ana.send('DELETE', `${memberPath(ana, name)}/name`)).status;
    expect([
      await statusOf(ben),
      await statusOf(dan),
      await statusOf(billed),
      await statusOf(typo),
    ]).toEqual([400, 409, 409, 204]);

    expect(await memberOf(ana, typo)).toBeUndefined();
    expect((await ana.sync()).chores[0].rotation).toEqual([ana.id, ben.id]);
    expect(await activeNames(ana)).toEqual(['Ana', 'Ben', 'Dan', 'Cleo']);
    expect((await storyOf(ana)).at(-1)).toBe(
      'Ana deleted a name that was added by mistake',
    );
    await expectSoundLedger(server, flat.id);
  });
});
