import { LIMITS, rentBillOf, vacanciesOf } from '@flatmate/core';
import { describe, expect, it } from 'vitest';
import { billOf } from '../bills/testing/bill-calls.ts';
import { historyOf } from '../ledger/testing/ledger-calls.ts';
import {
  addRent,
  addRooms,
  latestParts,
  offeredParts,
  offersOf,
  setDates,
  setRoom,
} from '../offers/testing/offer-calls.ts';
import {
  activeNames,
  addName,
  claim,
  memberOf,
  memberPath,
} from '../testing/index.ts';
import { useServer } from '../testing/use-server.ts';

const server = useServer({ now: '2027-04-01T10:00:00Z' });
const inMay = () => server.setTime('2027-05-01T10:00:00Z');
const APRIL = { from: '2027-04-01', to: '2027-04-30' };

async function flatByRoom() {
  const { flat, members } = await server.createFlat();
  const [ana, ben, cleo] = members;
  const rooms = await addRooms(members);
  await addRent(ana, { byRoom: true, dueDay: APRIL.from });
  async function replace(leaver, movedOut, movedIn) {
    const { userId } = await ana.post(`${memberPath(ana, leaver)}/replace`, {
      movedOut,
      movedIn,
      displayName: 'Dev',
    });
    return [...members, { id: userId }];
  }
  return { flat, members, ana, ben, cleo, rooms, replace };
}

describe('1,400.00 for April by rooms of 600, 500 and 300', () => {
  it('is each room’s rent, halved for two who share one', async () => {
    const { flat, members, rooms } = await flatByRoom();
    expect(await latestParts(members)).toEqual([60_000, 50_000, 30_000]);
    const dev = await server.signUp('Dev');
    await dev.post('/flats/join', {
      code: flat.inviteCode,
      movedIn: APRIL.from,
      roomId: rooms[0].id,
    });
    expect(await latestParts([...members, dev])).toEqual([
      30_000, 50_000, 30_000, 30_000,
    ]);
  });

  it('follows a replacement that overlaps', async () => {
    const { cleo, replace } = await flatByRoom();
    const people = await replace(cleo, '2027-04-30', '2027-04-29');
    expect(await latestParts(people)).toEqual([60_000, 50_000, 29_000, 1_000]);
    await inMay();
    expect(await latestParts(people)).toEqual([60_000, 50_000, 0, 30_000]);
  });

  it('shares out an empty room, and says beforehand what that adds', async () => {
    const { ana, cleo, replace } = await flatByRoom();
    const people = await replace(cleo, '2027-04-20', '2027-04-26');
    expect(await latestParts(people)).toEqual([62_728, 52_272, 20_000, 5_000]);
    const { bills, members, flat } = await ana.sync();
    expect(
      vacanciesOf(
        rentBillOf(bills),
        { people: members, rooms: flat.rooms },
        APRIL.from,
      ),
    ).toMatchObject([
      {
        from: '2027-04-21',
        to: '2027-04-25',
        extras: [{ changeMinor: 2_728 }, { changeMinor: 2_272 }],
      },
    ]);
  });

  it('follows a chain of moves', async () => {
    const { flat, members, ana, ben, rooms } = await flatByRoom();
    await ana.delete(
      `${memberPath(ana, ana)}?movedOut=2027-04-15&successorId=${ben.id}`,
    );
    await setRoom(ben, ben, rooms[0], '2027-04-16');
    const { userId } = await ana.post(`/flats/${flat.id}/members`, {
      displayName: 'Dev',
      movedIn: '2027-04-16',
      roomId: rooms[1].id,
    });
    expect(await latestParts([...members, { id: userId }])).toEqual([
      30_000, 55_000, 30_000, 25_000,
    ]);
  });

  it('follows a swap in one edit, at the rents that it was posted with', async () => {
    const { members, ana, ben, rooms } = await flatByRoom();
    await ana.patch(`/rooms/${rooms[0].id}`, { rentMinor: 200_000 });
    await ana.post('/rooms/swap', {
      userId: ana.id,
      withUserId: ben.id,
      from: '2027-04-16',
    });
    expect(await latestParts(members)).toEqual([55_000, 55_000, 30_000]);
    const { edits } = await ana.get(
      `/ledger/entries/${(await historyOf(ana))[0].id}`,
    );
    expect(edits).toHaveLength(1);
    await inMay();
    expect(await latestParts(members)).toEqual([25_000, 100_000, 15_000]);
  });

  it('waits, and only offers, while a room is empty and a resident has none', async () => {
    const { members, ana, cleo, rooms } = await flatByRoom();
    const dev = await addName(ana, 'Dev', '2027-04-21');
    const people = [...members, dev];
    await setDates(cleo, cleo, { movedOut: '2027-04-20' });
    await inMay();
    expect((await billOf(ana)).review).toMatchObject({
      reason: 'room',
      userIds: [dev.id],
    });
    expect(await latestParts(people)).toEqual([60_000, 50_000, 30_000, 0]);

    await setRoom(ana, dev, rooms[2]);
    expect(await latestParts(people)).toEqual([60_000, 50_000, 0, 30_000]);
    expect(await offeredParts(people)).toEqual([
      [60_000, 50_000, 20_000, 10_000],
    ]);
  });

  it('does not wait for someone who pays no rent', async () => {
    const { flat, members, ana, cleo } = await flatByRoom();
    await ana.post(`/flats/${flat.id}/members`, {
      displayName: 'Baby',
      roomId: null,
    });
    await setDates(cleo, cleo, { movedOut: APRIL.to });
    await inMay();
    expect(await latestParts(members)).toEqual([76_364, 63_636, 0]);
  });

  it('goes by the member’s room after a merge, or else the name’s', async () => {
    const { flat, members, ana, ben, rooms } = await flatByRoom();
    const dev = await server.signUp('Dev');
    await dev.join(flat);
    for (const into of [ben, dev]) {
      const { userId } = await ana.post(`/flats/${flat.id}/members`, {
        displayName: 'Twin',
        roomId: rooms[0].id,
      });
      await ana.post(`${memberPath(ana, { id: userId })}/merge`, {
        toUserId: into.id,
      });
    }
    expect(await offeredParts([...members, dev])).toEqual([
      [30_000, 50_000, 30_000, 30_000],
    ]);
  });
});

describe('a sub-let', () => {
  it('adds the sub-letter, who pays for its days', async () => {
    const { members, ana, cleo } = await flatByRoom();
    const { letTo } = await cleo.post('/absences', {
      ...APRIL,
      letToName: 'Dev',
    });
    const people = [...members, { id: letTo }];
    expect(await latestParts(people)).toEqual([60_000, 50_000, 0, 30_000]);
    await inMay();
    expect(await latestParts(people)).toEqual([60_000, 50_000, 30_000, 0]);
    expect(await activeNames(ana)).toEqual(['Ana', 'Ben', 'Cleo']);
  });

  it('takes their stay along when it is moved or deleted', async () => {
    const { members, ana, cleo } = await flatByRoom();
    const { id, letTo } = await ana.post('/absences', {
      ...APRIL,
      userId: cleo.id,
      letToName: 'Dev',
    });
    await cleo.patch(`/absences/${id}`, {
      from: '2027-04-21',
      to: '2027-05-10',
    });
    expect((await memberOf(ana, { id: letTo })).stays).toEqual([
      { from: '2027-04-21', to: '2027-05-10' },
    ]);
    expect(await latestParts(members)).toEqual([60_000, 50_000, 20_000]);
    await cleo.delete(`/absences/${id}`);
    expect(await latestParts(members)).toEqual([60_000, 50_000, 30_000]);
    expect(await activeNames(ana)).toHaveLength(3);
  });

  it('follows the sub-letter’s claim', async () => {
    const { flat, ana, cleo } = await flatByRoom();
    const { letTo } = await cleo.post('/absences', {
      ...APRIL,
      letToName: 'Dev',
    });
    const dev = await claim(await server.signUp('Dev'), flat, { id: letTo });
    expect((await memberOf(ana, cleo)).absences).toMatchObject([
      { letTo: dev.id },
    ]);
    expect(await offersOf(ana)).toEqual([]);
    expect(await latestParts([dev])).toEqual([30_000]);
  });

  it('is refused for someone else’s room, to oneself, or twice over', async () => {
    const { ana, ben, cleo } = await flatByRoom();
    const letting = (asker, rest) =>
      asker.post('/absences', { ...APRIL, ...rest });
    await expect(
      letting(ben, { userId: cleo.id, letToName: 'Dev' }),
    ).rejects.toThrow('adminOnlySubLet');
    await expect(letting(ben, { letTo: ben.id })).rejects.toThrow('letToSelf');
    const { letTo } = await letting(ben, { letToName: 'Dev' });
    await expect(letting(ben, { letToName: 'Eli' })).rejects.toThrow(
      'roomAlreadyLet',
    );
    await expect(letting(cleo, { letTo })).rejects.toThrow('alreadySubLetter');
    expect(await activeNames(ana)).not.toContain('Eli');
  });
});

it('tells whoever joins which rooms are free, and their own part of what is posted', async () => {
  const { flat, cleo, rooms } = await flatByRoom();
  await setDates(cleo, cleo, { movedOut: '2027-04-20' });
  const dev = await server.signUp('Dev');
  const path = `/invites/${flat.inviteCode}`;
  expect(await dev.get(path)).toMatchObject({
    hasEntries: true,
    rooms: [{ isFree: false }, { isFree: false }, { isFree: true }],
  });
  expect(
    await dev.post(`${path}/preview`, {
      movedIn: '2027-04-26',
      roomId: rooms[2].id,
    }),
  ).toEqual({ changeMinor: 5_000 });
});

it('refuses a second room of one name or one too many, and asks before deleting one that is lived in', async () => {
  const { ana, rooms } = await flatByRoom();
  const add = (name) => ana.post('/rooms', { name, rentMinor: 100 });
  await expect(add('room 1')).rejects.toThrow('roomNameTaken');
  for (let count = 3; count < LIMITS.rooms; count++) await add(`Box ${count}`);
  await expect(add('Attic')).rejects.toThrow('at most 20 rooms');
  await expect(ana.delete(`/rooms/${rooms[1].id}`)).rejects.toThrow(
    'This leaves Ben with no room',
  );
});
