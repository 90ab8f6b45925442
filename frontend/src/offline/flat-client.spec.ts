import { randomUUID } from 'node:crypto';
import { PASSWORD, startTestServer } from '@flatmate/backend/testing';
import { clearingsOf } from '@flatmate/core';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from 'vitest';
import { flatPrefix } from './flat-storage';
import { Phone } from './testing/phone';
import { Timeline } from './testing/timeline';

const SECOND = 1_000;
const DAY = 86_400 * SECOND;
const timeline = new Timeline();
let server, ana, ben, phone;

beforeAll(
  async () => void (server = await startTestServer({ clock: timeline })),
);
afterAll(() => server.close());
beforeEach(async () => {
  [ana, ben] = (await server.createFlat(['Ana', 'Ben'])).members;
  phone = new Phone(timeline, ben);
  await phone.open();
  await timeline.pass(SECOND);
});
afterEach(() => phone.kill());

async function add(name) {
  const id = randomUUID();
  return {
    itemId: id,
    ...(await phone.client.enqueue('addItem', { id, name })),
  };
}
const tick = (id) =>
  phone.client.enqueue('tickItem', {
    id,
    tappedAt: timeline.now().toISOString(),
  });
const listOf = ({ shopping }) =>
  shopping.map(({ name, boughtBy }) => (boughtBy ? `${name} ✓` : name));
const connection = () => phone.client.syncer.connection.get();
const xpOfBen = async () => (await ana.sync()).members[1].xp;

/** The next writes meet these fates; later ones, and syncs, go through. */
function nextWritesMeet(...fates) {
  phone.fateOf = ({ method }) => (method && fates.shift()) || {};
}

async function goOffline() {
  phone.isAirplaneMode = true;
  await timeline.pass(4 * SECOND);
}

async function listedByAna(name) {
  const item = await ana.post('/shopping', { name });
  await timeline.pass(4 * SECOND);
  return item;
}

async function expectSettledOn(list) {
  await timeline.pass(120 * SECOND);
  const onServer = await ben.sync();
  expect(listOf(onServer)).toEqual(list);
  expect(phone.view).toEqual(onServer);
  expect(phone.client.queue.actions.get()).toEqual([]);
}

describe('the queue', () => {
  test('shows offline changes at once, keeps them through a restart, and replays them in order', async () => {
    await goOffline();
    const eggs = await add('Eggs');
    await tick(eggs.itemId);
    await add('Rice');
    await phone.restart();
    expect(listOf(phone.view)).toEqual(['Eggs ✓', 'Rice']);
    expect(listOf(await ana.sync())).toEqual([]);

    phone.isAirplaneMode = false;
    await expectSettledOn(['Eggs ✓', 'Rice']);
    expect(phone.writes).toHaveLength(3);
  });

  test.each([
    ['a lost answer', { answerDelay: Infinity }],
    ['a dropped request', { arrivals: [] }],
    ['a request that arrives after its retry', { arrivals: [60 * SECOND] }],
    ['a repeated request', { arrivals: [10, 50 * SECOND] }],
    ...[408, 429, 500, 503].map((failure) => [`a ${failure}`, { failure }]),
  ])('loses and doubles nothing through %s', async (_name, fate) => {
    const milk = await listedByAna('Milk');
    const tea = await listedByAna('Tea');
    nextWritesMeet(fate, {}, {}, fate);
    await tick(milk.id);
    await phone.client.enqueue('untickItem', { id: milk.id });
    await tick(tea.id);
    await expectSettledOn(['Milk', 'Tea ✓']);
    expect(await xpOfBen()).toBe(2);
    expect(phone.notices).toEqual([]);
  });

  test('backs off from 1 second to 1 minute, with one key', async () => {
    nextWritesMeet(...Array(8).fill({ failure: 500 }));
    await add('Eggs');
    await timeline.pass(200 * SECOND);
    const { writes } = phone;
    const waits = writes
      .slice(1)
      .map(({ sentAt }, index) => (sentAt - writes[index].sentAt) / SECOND);
    expect(waits).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
    expect(
      new Set(writes.map(({ idempotencyKey }) => idempotencyKey)).size,
    ).toBe(1);
  });

  test.each([5, 15, 25, 35, 45, 55, 65])(
    'survives a restart %i ms into a replay',
    async (moment) => {
      await goOffline();
      const eggs = await add('Eggs');
      await tick(eggs.itemId);
      await add('Rice');
      phone.isAirplaneMode = false;
      await phone.restart();
      await timeline.pass(20 + moment);
      phone.isAirplaneMode = true;
      await phone.restart();
      expect(listOf(phone.view)).toEqual(['Eggs ✓', 'Rice']);

      phone.isAirplaneMode = false;
      await expectSettledOn(['Eggs ✓', 'Rice']);
      expect(await xpOfBen()).toBe(2);
    },
  );

  test('never flickers a tick back, even when an older sync lands after its answer', async () => {
    const milk = await listedByAna('Milk');
    await ana.post('/shopping', { name: 'Tea' });
    phone.fateOf = ({ method }) =>
      method ? { arrivals: [50] } : { answerDelay: 500 };
    void phone.client.syncer.sync();
    await tick(milk.id);
    const shown = new Set();
    phone.client.view.subscribe(() => shown.add(listOf(phone.view)[0]));
    await expectSettledOn(['Milk ✓', 'Tea']);
    expect([...shown]).toEqual(['Milk ✓']);
  });

  test('drops a refused action with its message, and goes on', async () => {
    const milk = await listedByAna('Milk');
    await goOffline();
    const refused = await phone.client.enqueue('editItem', {
      id: milk.id,
      quantity: '2 l',
    });
    await add('Rice');
    await ana.delete(`/shopping/${milk.id}`);
    phone.isAirplaneMode = false;
    await expectSettledOn(['Rice']);
    expect(phone.notices).toEqual(['“Milk” is no longer on the list']);
    expect(await refused.answer).toBeNull();
  });

  test('marks what is unsent while the server answers 5xx, and nothing that is on its way', async () => {
    const milk = await listedByAna('Milk');
    const marked = () => phone.client.held.get().map(({ rowId }) => rowId);
    nextWritesMeet({ arrivals: [500] }, { failure: 503 });
    await tick(milk.id);
    await timeline.pass(100);
    expect(marked()).toEqual([]);
    await phone.client.enqueue('editItem', { id: milk.id, name: 'Oat milk' });
    await timeline.pass(900);
    expect([phone.client.obstacle.get(), marked()]).toEqual([
      'failing',
      [milk.id],
    ]);
    await expectSettledOn(['Oat milk ✓']);
    expect([phone.client.obstacle.get(), marked()]).toEqual([null, []]);
  });

  test('keeps the very same list when a sync confirms a tick', async () => {
    const milk = await listedByAna('Milk');
    await tick(milk.id);
    const { shopping } = phone.view;
    await expectSettledOn(['Milk ✓']);
    expect(phone.view.shopping).toBe(shopping);
  });

  test('clears offline without removing what someone else turns out to have bought', async () => {
    const [milk, tea] = [await listedByAna('Milk'), await listedByAna('Tea')];
    await goOffline();
    await tick(milk.id);
    await tick(tea.id);
    for (const seen of clearingsOf(phone.view.shopping)) {
      await phone.client.enqueue('clearBought', seen);
    }
    await ana.post(`/shopping/${milk.id}/bought`);
    phone.isAirplaneMode = false;
    await expectSettledOn(['Milk ✓']);
  });

  test.each([
    [
      'of an unknown kind',
      '{"id":"x","kind":"feedCat","place":1,"stage":"waiting"}',
    ],
    ['that is damaged', '{"id":'],
  ])(
    'reports an action %s once, keeps it, and goes on',
    async (_name, stored) => {
      const key = `${flatPrefix(phone.scope)}action-1|x`;
      await phone.storage.setItem(key, stored);
      await phone.restart();
      await add('Eggs');
      await expectSettledOn(['Eggs']);
      expect(phone.notices).toEqual([
        expect.stringContaining('cannot be read'),
      ]);
      expect(await phone.storage.getItem(key)).toBe(stored);
    },
  );

  test('takes a tick that 1.0 had sent, in its own words, as done', async () => {
    const milk = await listedByAna('Milk');
    await goOffline();
    const { id } = await tick(milk.id);
    await ben.send(
      'POST',
      `/shopping/${milk.id}/bought`,
      {},
      { 'idempotency-key': id },
    );
    phone.isAirplaneMode = false;
    await expectSettledOn(['Milk ✓']);
    expect(phone.notices).toEqual([]);
  });

  test('tells who was first when a tick loses', async () => {
    const milk = await listedByAna('Milk');
    await goOffline();
    await tick(milk.id);
    await ana.post(`/shopping/${milk.id}/bought`);
    phone.isAirplaneMode = false;
    await expectSettledOn(['Milk ✓']);
    expect(phone.view.shopping[0].boughtBy).toBe(ana.id);
    expect(phone.notices).toEqual([expect.stringContaining('Ana')]);
  });

  test('counts three turns done offline over three days', async () => {
    const dueAt = timeline.now().toISOString();
    await ana.post('/chores', {
      title: 'Bins',
      frequency: 'daily',
      dueAt,
      rotation: [ben.id, ana.id],
    });
    await timeline.pass(4 * SECOND);
    phone.isAirplaneMode = true;
    for (let day = 0; day < 3; day++) {
      await phone.complete(phone.view.chores[0]);
      await phone.kill();
      await timeline.pass(DAY);
      await phone.open();
    }
    const shownOffline = phone.view.chores[0];
    phone.isAirplaneMode = false;
    await expectSettledOn([]);
    expect(phone.view.chores[0]).toMatchObject({
      turn: 3,
      assigneeId: ana.id,
      dueDay: shownOffline.dueDay,
    });
    expect(await xpOfBen()).toBe(30);
  });

  test('holds through an expired session until the same user signs in', async () => {
    await ben.post('/auth/logout');
    await add('Eggs');
    await timeline.pass(60 * SECOND);
    expect(phone.endings).toEqual(['session']);
    expect(phone.writes).toHaveLength(1);

    const sameDevice = Object.assign(new Phone(timeline, ana), {
      storage: phone.storage,
    });
    await sameDevice.open();
    await timeline.pass(10 * SECOND);
    expect(listOf(sameDevice.view)).toEqual([]);
    await sameDevice.kill();

    ben.token = (
      await server.stranger.post('/auth/login', {
        email: ben.email,
        password: PASSWORD,
      })
    ).token;
    await phone.open();
    await expectSettledOn(['Eggs']);
  });

  test('takes back an action only while the server cannot have it', async () => {
    nextWritesMeet({ answerDelay: Infinity });
    const sent = await add('Eggs');
    const unsent = await add('Rice');
    await timeline.pass(SECOND);
    expect(await phone.client.unqueue(sent.id)).toBe(false);
    expect(await phone.client.unqueue(unsent.id)).toBe(true);
    expect(listOf(phone.view)).toEqual(['Eggs']);
    await expectSettledOn(['Eggs']);
  });

  test('shows nothing that it could not store', async () => {
    phone.storage.refuses = () => true;
    await expect(add('Eggs')).rejects.toThrow('The disk is full');
    expect(listOf(phone.view)).toEqual([]);
  });

  test('sends nothing into a flat that was joined elsewhere meanwhile', async () => {
    await goOffline();
    await add('Eggs');
    await ben.leave();
    await ben.post('/flats', { name: 'Oak Rd', currency: 'EUR' });
    phone.isAirplaneMode = false;
    await timeline.pass(10 * SECOND);
    expect(phone.endings).toEqual(['membership']);
    expect(phone.writes).toEqual([]);
  });
});

describe('versions', () => {
  async function meetServer(version) {
    await goOffline();
    phone.serverVersion = version;
    phone.isAirplaneMode = false;
    await timeline.pass(4 * SECOND);
  }

  test('the server is asked once', async () => {
    const paths = [];
    phone.onAccepted = ({ path }) => paths.push(path);
    await phone.restart();
    await add('Eggs');
    await expectSettledOn(['Eggs']);
    expect(paths.filter((path) => path === '/health')).toHaveLength(1);
  });

  test('an older server is not read from, and is sent the queue only once it is updated', async () => {
    await meetServer('1.0.0');
    await add('Eggs');
    await listedByAna('Milk');
    expect(listOf(phone.view)).toEqual(['Eggs']);
    expect([phone.client.obstacle.get(), phone.writes]).toEqual([
      'outdated',
      [],
    ]);

    phone.serverVersion = null;
    await expectSettledOn(['Milk', 'Eggs']);
    expect(phone.client.obstacle.get()).toBeNull();
  });

  test.each([
    ['1.1.0', '1.1.4', []],
    ['1.1.10', '1.1.9', ['Reload for 1.1.10']],
    ['1.10.0', '1.9.3', ['Reload for 1.10.0']],
  ])(
    'server %s takes writes from app %s',
    async (version, appVersion, notices) => {
      Object.assign(phone, { appVersion, serverVersion: version });
      await phone.restart();
      await add('Eggs');
      await expectSettledOn(['Eggs']);
      expect(phone.notices).toEqual(notices);
    },
  );
});

describe('two browser tabs on one storage', () => {
  let otherTab;
  const addInOtherTab = (name) =>
    otherTab.client.enqueue('addItem', { id: randomUUID(), name });

  beforeEach(async () => {
    await goOffline();
    otherTab = Object.assign(new Phone(timeline, ben), {
      storage: phone.storage,
      isAirplaneMode: true,
    });
    await otherTab.open();
  });
  afterEach(() => otherTab.kill());

  test('keep both tabs’ changes, even when made at the same instant', async () => {
    await Promise.all([add('Eggs'), addInOtherTab('Rice')]);
    await add('Tea');
    await otherTab.kill();
    await phone.restart();
    expect(listOf(phone.view).sort()).toEqual(['Eggs', 'Rice', 'Tea']);
  });

  test('send what a closed tab left behind', async () => {
    await add('Eggs');
    await addInOtherTab('Rice');
    await otherTab.kill();
    phone.isAirplaneMode = false;
    await expectSettledOn(['Eggs', 'Rice']);
  });

  test('double nothing when both replay', async () => {
    const eggs = await add('Eggs');
    await tick(eggs.itemId);
    const rice = await addInOtherTab('Rice');
    phone.isAirplaneMode = otherTab.isAirplaneMode = false;
    await expectSettledOn(['Eggs ✓', 'Rice']);
    await Promise.all([eggs.answer, rice.answer]);
    expect(otherTab.view).toEqual(phone.view);
    expect(await xpOfBen()).toBe(2);
  });

  test('never send what the other tab took back', async () => {
    const rice = await addInOtherTab('Rice');
    await phone.restart();
    expect(await otherTab.client.unqueue(rice.id)).toBe(true);
    phone.isAirplaneMode = false;
    await expectSettledOn([]);
  });
});

describe('sync', () => {
  test('takes a weak signal as offline, keeping the list and queueing ticks', async () => {
    const milk = await listedByAna('Milk');
    phone.fateOf = () => ({ arrivals: [] });
    await timeline.pass(20 * SECOND);
    expect(connection()).toBe('offline');
    await tick(milk.id);
    expect(listOf(phone.view)).toEqual(['Milk ✓']);
    phone.fateOf = () => ({});
    await expectSettledOn(['Milk ✓']);
    expect(connection()).toBe('polling');
  });

  test('polls every 3 seconds only while the live channel is down', async () => {
    let syncCount = 0;
    phone.onAccepted = () => syncCount++;
    await timeline.pass(30 * SECOND);
    expect(syncCount).toBe(10);
    phone.client.syncer.setLive(true);
    await timeline.pass(SECOND);
    syncCount = 0;
    await timeline.pass(30 * SECOND);
    expect([syncCount, connection()]).toEqual([0, 'live']);
  });

  test('catches a change announced while a slow answer is on its way', async () => {
    phone.fateOf = () => ({ answerDelay: 2 * SECOND });
    phone.client.syncer.setLive(true);
    await timeline.pass(SECOND);
    await ana.post('/shopping', { name: 'Milk' });
    phone.client.syncer.noteRevision((await ana.sync()).revision);
    await expectSettledOn(['Milk']);
  });

  test('syncs once for its own change, which is announced before it is answered', async () => {
    const { syncer } = phone.client;
    syncer.setLive(true);
    await timeline.pass(SECOND);
    let syncCount = 0;
    phone.onAccepted = ({ method }) => {
      if (method) void syncer.noteRevision(phone.view.revision + 1);
      else syncCount++;
    };
    nextWritesMeet({ answerDelay: SECOND });
    await add('Milk');
    await expectSettledOn(['Milk']);
    expect(syncCount).toBe(1);
  });

  test('keeps unchanged rows and sections as the same objects', async () => {
    await listedByAna('Milk');
    const tea = await listedByAna('Tea');
    const before = phone.view;
    await ana.delete(`/shopping/${before.shopping[0].id}`);
    await timeline.pass(4 * SECOND);
    expect(phone.view.shopping).toEqual([tea]);
    expect(phone.view.shopping[0]).toBe(before.shopping[1]);
    expect(phone.view.members).toBe(before.members);
  });

  test('follows a server whose revision is behind the cache', async () => {
    await phone.kill();
    for (const key of await phone.storage.getAllKeys()) {
      if (key.endsWith('|cache')) {
        await phone.storage.setItem(
          key,
          JSON.stringify({
            ...JSON.parse(await phone.storage.getItem(key)),
            revision: 1_800_000_000_000,
          }),
        );
      }
      if (key.endsWith('|shopping')) {
        await phone.storage.setItem(key, '[{"id":"1","name":"Lost"}]');
      }
    }
    await phone.open();
    expect(listOf(phone.view)).toEqual(['Lost']);
    await expectSettledOn([]);
  });

  test('fetches a section again after it could not be stored', async () => {
    phone.storage.refuses = (key) => key.endsWith('|shopping');
    await listedByAna('Milk');
    await ana.patch(`/flats/${ana.flatId}`, { name: 'Oak Rd' });
    await timeline.pass(4 * SECOND);
    phone.storage.refuses = () => false;
    await phone.restart();
    await expectSettledOn(['Milk']);
  });
});
