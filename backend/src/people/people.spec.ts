import { LIMITS, memberSchema } from '@flatmate/core';
import { describe, expect, it } from 'vitest';
import { upgradeFrom } from '../backups/testing/upgraded-server.ts';
import { netsOf, spend } from '../ledger/testing/ledger-calls.ts';
import { dumpText } from '../testing/samples.ts';
import { useServer } from '../testing/use-server.ts';
import { addName, memberOf, memberPath } from './testing/people-calls.ts';

const server = useServer();

async function flatWithName() {
  const { flat, members } = await server.createFlat(['Ana', 'Ben']);
  const [ana, ben] = members;
  return { flat, ana, ben, dan: await addName(ana, 'Dan') };
}

describe('a flatmate without an account', () => {
  it('is an active member who pays and shares', async () => {
    const { ana, ben, dan } = await flatWithName();
    expect(memberSchema.strict().parse(await memberOf(ben, dan))).toMatchObject(
      {
        status: 'active',
        hasAccount: false,
        stays: [{ from: null, to: null }],
      },
    );
    await spend(ben, [ana, ben, dan], { payerId: dan.id });
    expect(await netsOf(ana)).toEqual([-334, -333, 667]);
  });

  it('counts towards the twelve', async () => {
    const { flat, ana } = await flatWithName();
    for (let count = 3; count < 12; count++) await addName(ana, `No. ${count}`);
    await expect(addName(ana, 'Thirteenth')).rejects.toThrow('Flat is full');
    await expect((await server.signUp()).join(flat)).rejects.toThrow(
      'Flat is full',
    );
  });

  it('never becomes admin, and keeps no flat alive', async () => {
    const { flat, members } = await server.createFlat(['Ana']);
    const [ana] = members;
    const dan = await addName(ana, 'Dan');
    const ben = await server.signUp('Ben');
    await ben.join(flat);
    expect(
      await ana.send('PATCH', `/flats/${flat.id}`, { adminId: dan.id }),
    ).toMatchObject({
      status: 400,
      body: { field: 'adminId', message: 'Dan has no account yet' },
    });
    await ana.delete('/me?confirm=true');
    expect((await ben.sync()).flat.adminId).toBe(ben.id);
    await ben.delete('/me?confirm=true');
    expect(await dumpText(server.database)).not.toContain(dan.id);
  });

  it('is renamed by the admin, unlike someone with an account', async () => {
    const { ana, ben, dan } = await flatWithName();
    const rename = (asker, person) =>
      asker.send('PATCH', memberPath(asker, person), { displayName: 'Danny' });
    expect((await rename(ben, dan)).status).toBe(403);
    expect((await rename(ana, ben)).status).toBe(400);
    expect((await rename(ana, dan)).body.displayName).toBe('Danny');
  });

  it('moves out without a new code, and back in for a second stay', async () => {
    const { flat, ana, dan } = await flatWithName();
    await ana.delete(memberPath(ana, dan));
    expect((await ana.sync()).flat.inviteCode).toBe(flat.inviteCode);
    const back = await ana.post(`${memberPath(ana, dan)}/move-back`, {
      movedIn: '2027-03-01',
    });
    expect(back).toMatchObject({
      status: 'active',
      stays: [
        { from: null, to: '2027-01-04' },
        { from: '2027-03-01', to: null },
      ],
    });
  });
});

describe('how to pay someone', () => {
  it('is set by themselves, or by the admin for a name', async () => {
    const { ana, ben, dan } = await flatWithName();
    const set = async (asker, person, payTo = 'IBAN 1') =>
      (await asker.send('PATCH', memberPath(asker, person), { payTo })).status;
    expect([
      await set(ben, ben),
      await set(ana, dan),
      await set(ana, ben),
      await set(ben, dan),
      await set(ben, ben, 'x'.repeat(201)),
    ]).toEqual([200, 200, 403, 403, 400]);
    expect((await memberOf(ana, ben)).payTo).toBe('IBAN 1');
    await set(ben, ben, ' ');
    expect((await memberOf(ana, ben)).payTo).toBeNull();
  });

  it('stays out of the activity, and is erased with the account', async () => {
    const { flat, ana, ben } = await flatWithName();
    await ben.patch(memberPath(ben, ben), { payTo: 'pay.example/ben' });
    const activity = JSON.stringify(
      await ana.get(`/flats/${flat.id}/activity`),
    );
    expect(activity).toContain('payToChanged');
    expect(activity).not.toMatch(/pay\.example|Dan|Ben/);
    await ben.delete('/me');
    expect(await dumpText(server.database)).not.toContain('pay.example/ben');
  });
});

describe('absences', () => {
  const past = { from: '2026-08-01', to: '2026-08-14' };
  const next = { from: '2027-01-10', to: '2027-01-12' };
  const later = { from: '2027-06-01', to: '2027-06-30' };

  it('are a list in order', async () => {
    const { ana, ben } = await flatWithName();
    for (const days of [later, past, next]) await ben.post('/absences', days);
    expect(await memberOf(ana, ben)).toMatchObject({
      absences: [past, next, later],
    });
  });

  it('are entered for others only by the admin, and only for a name', async () => {
    const { ana, ben, dan } = await flatWithName();
    const add = (asker, { id }) =>
      asker.send('POST', '/absences', { ...next, userId: id });
    expect((await add(ben, dan)).status).toBe(403);
    expect(await add(ana, ben)).toMatchObject({
      status: 403,
      body: { message: 'Only Ben can change their absences' },
    });
    const { body } = await add(ana, dan);
    expect(body).toEqual({ id: expect.any(String), userId: dan.id, ...next });
    await expect(
      ana.patch(`/absences/${body.id}`, { to: past.to }),
    ).rejects.toThrow('before the first');
    await ana.patch(`/absences/${body.id}`, later);
    expect((await memberOf(ben, dan)).absences).toEqual([
      { id: body.id, ...later },
    ]);
    await ana.delete(`/absences/${body.id}`);
    expect((await memberOf(ben, dan)).absences).toEqual([]);
  });

  it('stop at the limit', async () => {
    const { ben } = await flatWithName();
    for (let count = 0; count < LIMITS.absences; count++) {
      await ben.post('/absences', past);
    }
    await expect(ben.post('/absences', next)).rejects.toThrow(
      'at most 200 absences',
    );
  });
});

it('limits the flats that one account creates and leaves', async () => {
  const user = await server.signUp();
  let flat;
  for (let count = 0; count < LIMITS.flatsPerAccount; count++) {
    flat = await user.post('/flats', { name: 'Elm St', currency: 'EUR' });
    user.flatId = flat.id;
    await user.leave();
  }
  await expect(
    user.post('/flats', { name: 'Elm St', currency: 'EUR' }),
  ).rejects.toThrow(`at most ${LIMITS.flatsPerAccount} flats`);
  await user.join(flat);
  expect((await user.get('/me')).flatId).toBe(flat.id);
});

it("carries over 1.0.0's absences, leavers and imported names", async () => {
  const { ana } = await upgradeFrom('1.0.0');
  const { members } = await ana.sync();
  const named = (name) =>
    members.find(({ displayName }) => displayName === name);
  const trip = { from: '2027-01-10', to: '2027-01-20' };
  expect(named('Cleo')).toMatchObject({
    hasAccount: true,
    stays: [{ from: null, to: null }],
    absences: [{ id: expect.any(String), ...trip }],
  });
  const gone = { status: 'left', hasAccount: false, stays: [] };
  expect(named('Former flatmate')).toMatchObject({ ...gone, nameOnly: false });
  expect(named('Imported Ida')).toMatchObject({ ...gone, nameOnly: true });

  const ida = memberPath(ana, { id: named('Imported Ida').userId });
  await expect(ana.patch(ida, { movedIn: '2026-01-01' })).rejects.toThrow(
    'last day',
  );
  expect((await ana.patch(ida, { movedOut: '2026-12-31' })).stays).toEqual([
    { from: null, to: '2026-12-31' },
  ]);
});
