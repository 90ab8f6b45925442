import { describeActivity } from '@flatmate/core';
import { expect, it } from 'vitest';
import { deleteExpired } from '../db/queries/upkeep.ts';
import {
  equalExpense,
  ROUTES,
  sampleRequest,
  weeklyChore,
} from '../testing/index.ts';
import { useServer } from '../testing/use-server.ts';

const server = useServer();
const feedOf = (member, query = '') =>
  member.get(`/flats/${member.flatId}/activity${query}`);
const WORDS = { name: () => 'Someone', money: String, day: String };

it('hears from every route that changes people, chores, money or reminders, and stores no names', async () => {
  const { run } = server.database.driver;
  const silentRoutes = [];
  let [position, recorded] = [0, []];
  for (const route of Object.keys(ROUTES).filter(
    (route) => !route.startsWith('GET'),
  )) {
    const scene = {
      ...(await server.createFlat(['Anastasia', 'Benedikt', 'Cleopatra'])),
      url: server.url,
    };
    const {
      method,
      path,
      body,
      as = scene.members[0],
    } = await sampleRequest(route, scene);
    await as.succeed(method, path, body);
    const rows = await run({
      text: `select position::int, event::text from activity where position > ${position} order by 1`,
    });
    position = rows.at(-1).position;
    const events = rows.map(({ event }) => JSON.parse(event));
    if (events.some(({ kind }) => kind === 'changed')) silentRoutes.push(route);
    recorded = [...recorded, ...events];
  }
  expect(silentRoutes).toEqual([]);
  expect(
    recorded.filter((event) =>
      /Anastasia|Benedikt|Cleopatra|Imported Ida|optionId|payTo"/.test(
        JSON.stringify(event),
      ),
    ),
  ).toEqual([]);
  const sentences = recorded.map((event) =>
    JSON.stringify(describeActivity({ ...event, actorId: null }, WORDS)),
  );
  expect(
    sentences.filter((sentence) =>
      /undefined|NaN|\[object|made a change/.test(sentence),
    ),
  ).toEqual([]);
}, 300_000);

it('shows who edited themselves out of a turn, on the chore too', async () => {
  const { members } = await server.createFlat();
  const [ana, ben, cleo] = members;
  const chore = await ben.post('/chores', weeklyChore(members));
  await ana.patch(`/chores/${chore.id}`, { rotation: [ben.id, cleo.id] });
  await ana.post('/expenses', equalExpense(members));

  const { entries } = await feedOf(cleo, `?choreId=${chore.id}`);
  expect(entries).toMatchObject([
    {
      actorId: ana.id,
      before: { rotation: [ana.id, ben.id, cleo.id] },
      after: { rotation: [ben.id, cleo.id] },
    },
    { actorId: ben.id, at: server.now().toISOString() },
  ]);
  expect((await feedOf(cleo)).entries.slice(1, 3)).toEqual(entries);
  const [neighbour] = (await server.createFlat(['Nia'])).members;
  expect((await feedOf(neighbour, `?choreId=${chore.id}`)).entries).toEqual([]);
});

it('records nothing of a refused write, a vote or shopping', async () => {
  const { members } = await server.createFlat();
  const [ana] = members;
  const before = await feedOf(ana);
  await ana.send(
    'POST',
    '/expenses',
    equalExpense(members, { amountMinor: 0 }),
  );
  const poll = await ana.post('/polls', {
    question: 'Cat?',
    options: ['Yes', 'No'],
    multi: false,
  });
  await ana.put(`/polls/${poll.id}/vote`, { optionIds: [poll.options[0].id] });
  await ana.post(
    `/shopping/${(await ana.post('/shopping', { name: 'Milk' })).id}/bought`,
  );
  expect(await feedOf(ana)).toEqual(before);
});

it('pages newest first, and forgets after two years', async () => {
  const { members } = await server.createFlat(['Ana']);
  const [ana] = members;
  await server.setTime('2027-06-01T10:00:00Z');
  for (let count = 0; count < 50; count++) {
    await ana.post('/expenses', equalExpense(members));
  }
  const first = await feedOf(ana);
  const second = await feedOf(ana, `?cursor=${first.nextCursor}`);
  expect(first.entries).toHaveLength(50);
  expect(second).toMatchObject({
    entries: [{ kind: 'flatCreated' }],
    nextCursor: null,
  });

  const { db, driver } = server.database;
  await deleteExpired(db, { now: '2029-01-05T00:00:00Z' });
  expect(
    await driver.run({
      text: `select from activity where flat_id = '${ana.flatId}'`,
    }),
  ).toHaveLength(50);
});

it('follows a name to whoever claims it', async () => {
  const {
    flat,
    members: [ana],
  } = await server.createFlat(['Ana']);
  const name = await ana.post(`/flats/${flat.id}/members`, {
    displayName: 'Sam',
  });
  const sam = await server.signUp('Sam');
  const mentions = async (id) =>
    (await feedOf(ana)).entries.filter((entry) =>
      JSON.stringify(entry).includes(id),
    );
  const [added] = await mentions(name.userId);
  await sam.post('/flats/join', { code: flat.inviteCode, as: name.userId });
  expect((await mentions(sam.id)).map(({ position }) => position)).toContain(
    added.position,
  );
});

it('counts what others have done since an entry, up to a page', async () => {
  const { members } = await server.createFlat();
  const [ana, ben] = members;
  const [{ position }] = (await feedOf(ana)).entries;
  const newsOf = (member) => feedOf(member, `/news?after=${position}`);
  const addChore = (member) => member.post('/chores', weeklyChore(members));
  await addChore(ben);
  expect(await newsOf(ben)).toEqual({ count: 0, hasMore: false, latest: null });
  const [latest] = (await feedOf(ana)).entries;
  for (let count = 0; count < 51; count++) await addChore(ana);
  expect(await newsOf(ana)).toEqual({ count: 1, hasMore: false, latest });
  expect(await newsOf(ben)).toMatchObject({ count: 50, hasMore: true });
});
