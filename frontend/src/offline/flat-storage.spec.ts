import { syncAnswerSchema } from '@flatmate/core';
import { expect, test } from 'vitest';
import { ACTION_KINDS } from './actions';
import { FlatStorage, forgetFlats } from './flat-storage';
import { MemoryStorage } from './testing/memory-storage';
import { Phone } from './testing/phone';
import STORED from './testing/stored-by-1.0.json';
import STORED_BY_1_1 from './testing/stored-by-1.1.json';
import STORED_BY_1_2 from './testing/stored-by-1.2.json';
import { Timeline } from './testing/timeline';

// What a phone with each release holds. Never edit them: add a file for each new format.
const storageWith = (entries) =>
  new MemoryStorage(
    Object.fromEntries(
      Object.entries(entries).map(([key, value]) => [
        key,
        JSON.stringify(value),
      ]),
    ),
  );
function scopeOf(entries) {
  const [, serverUrl, userId, flatId] = Object.keys(entries)[0].split('|');
  return { serverUrl, userId, flatId };
}
const stored = () => storageWith(STORED);
const scope = scopeOf(STORED);
const { serverUrl, userId, flatId } = scope;
const keyOf = (name) => `flat|${serverUrl}|${userId}|${flatId}|${name}`;

test.each([
  ['1.0', STORED],
  ['1.1', STORED_BY_1_1],
  ['1.2', STORED_BY_1_2],
])('a %s cache opens whole, in today’s shapes', async (_release, entries) => {
  const { snapshot } = await new FlatStorage(
    storageWith(entries),
    scopeOf(entries),
  ).loadCache();
  expect(syncAnswerSchema.required().safeParse(snapshot).error).toBeUndefined();
  for (const [key, section] of Object.entries(entries)) {
    const name = key.split('|')[4];
    if (!['cache', 'action-1', 'expense-drafts'].includes(name)) {
      expect(snapshot[name]).toMatchObject(section);
    }
  }
});

async function offlinePhoneWith(entries) {
  const { serverUrl: url, userId: id, flatId } = scopeOf(entries);
  const phone = new Phone(new Timeline(), { url, id, flatId });
  Object.assign(phone, { storage: storageWith(entries), isAirplaneMode: true });
  await phone.open();
  return phone;
}

test.each([
  ['1.1', STORED_BY_1_1],
  ['1.2', STORED_BY_1_2],
])('a %s queue still shows', async (_release, entries) => {
  const { view, notices, member } = await offlinePhoneWith(entries);
  expect(view.shopping.map(({ name, boughtBy }) => [name, boughtBy])).toEqual([
    ['Oat milk', null],
    ['Tea', null],
    ['Eggs', member.id],
  ]);
  expect(view.chores).toMatchObject([
    { turn: 1, turnBalances: { [member.id]: 1 } },
  ]);
  expect([view.notices, notices]).toEqual([[], []]);
});

test('a 1.0 queue still shows, and is sent', async () => {
  const phone = await offlinePhoneWith(STORED);
  const { shopping, chores } = phone.view;
  expect(shopping.map(({ name, boughtBy }) => [name, boughtBy])).toEqual([
    ['Milk', null],
    ['Eggs', userId],
  ]);
  expect(chores.find(({ title }) => title === 'Bins').turn).toBe(1);

  const requests = phone.client.queue.actions.get().map(({ kind, payload }) => {
    const { method, path, body } = ACTION_KINDS[kind].request(payload);
    return `${method} ${path} ${JSON.stringify(body)}`.replace(
      /[\da-f-]{36}/g,
      'ID',
    );
  });
  expect(requests).toMatchInlineSnapshot(`
    [
      "POST /shopping {"id":"ID","name":"Eggs","quantity":"6"}",
      "POST /shopping/ID/bought {"boughtAt":"2027-01-06T06:37:29.113Z"}",
      "DELETE /shopping/ID/bought undefined",
      "DELETE /shopping/ID undefined",
      "POST /shopping/clear {"itemIds":["ID"]}",
      "POST /chores/ID/complete {"turn":0,"completedAt":"2027-01-06T06:37:29.113Z"}",
    ]
  `);
});

test.each([
  ['from a later release', 'cache', '{"format":99,"revision":3}'],
  ['damaged', 'chores', '[{"id":'],
  ['incomplete', 'polls', 'null'],
])(
  'a cache that is %s is set aside, and the queue kept',
  async (_name, entry, value) => {
    const storage = stored();
    await storage.setItem(keyOf(entry), value);
    const flatStorage = new FlatStorage(storage, scope);
    expect(await flatStorage.loadCache()).toBeNull();
    expect(await flatStorage.loadQueue()).toEqual(
      Object.values(STORED).filter((value) => 'stage' in value),
    );
  },
);

test('a tab that is behind leaves no old section under a newer revision', async () => {
  const storage = stored();
  const [ahead, behind] = [0, 1].map(() => new FlatStorage(storage, scope));
  const save = (tab, snapshot) =>
    tab.saveCache({ snapshot, serverVersion: '1.1.0' });
  const { snapshot: first } = await ahead.loadCache();
  const second = { ...first, revision: first.revision + 2, shopping: [] };
  await save(ahead, second);
  await save(behind, { ...first, revision: first.revision + 1 });
  const third = { ...second, revision: first.revision + 3 };
  await save(ahead, third);
  expect((await behind.loadCache()).snapshot).toEqual(third);
});

test('forgetting a user’s flats leaves other users and servers alone', async () => {
  const storage = stored();
  await forgetFlats(storage, { ...scope, userId: 'another' });
  await forgetFlats(storage, {
    ...scope,
    serverUrl: 'https://elsewhere.example',
  });
  await forgetFlats(storage, scope, flatId);
  expect(await storage.getAllKeys()).toEqual(Object.keys(STORED));
  await forgetFlats(storage, scope);
  expect(await storage.getAllKeys()).toEqual([]);
});
