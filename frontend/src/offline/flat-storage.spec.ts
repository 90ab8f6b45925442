import { syncAnswerSchema } from '@flatmate/core';
import { expect, test } from 'vitest';
import { ACTION_KINDS } from './actions';
import { FlatStorage, forgetFlats } from './flat-storage';
import { MemoryStorage } from './testing/memory-storage';
import { Phone } from './testing/phone';
import STORED from './testing/stored-by-1.0.json';
import { Timeline } from './testing/timeline';

// What a phone with release 1.0 holds. Never edit it: add a file for each new format.
const stored = () =>
  new MemoryStorage(
    Object.fromEntries(
      Object.entries(STORED).map(([key, value]) => [
        key,
        JSON.stringify(value),
      ]),
    ),
  );
const [, serverUrl, userId, flatId] = Object.keys(STORED)[0].split('|');
const scope = { serverUrl, userId, flatId };
const keyOf = (name) => `flat|${serverUrl}|${userId}|${flatId}|${name}`;

test('a 1.0 cache fits the contract; raise CACHE_FORMAT when it no longer does', async () => {
  const snapshot = await new FlatStorage(stored(), scope).loadSnapshot();
  expect(syncAnswerSchema.required().safeParse(snapshot).error).toBeUndefined();
});

test('a 1.0 queue still shows, and still makes the same requests', async () => {
  const phone = new Phone(new Timeline(), {
    url: serverUrl,
    id: userId,
    flatId,
  });
  Object.assign(phone, { storage: stored(), isAirplaneMode: true });
  await phone.open();
  const { shopping, chores } = phone.view;
  expect(shopping.map(({ name, boughtBy }) => [name, boughtBy])).toEqual([
    ['Milk', null],
    ['Eggs', userId],
  ]);
  expect(chores.find(({ title }) => title === 'Bins').turn).toBe(1);

  // Their idempotency keys are tied to these exact bodies.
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
      "POST /shopping/ID/bought {}",
      "DELETE /shopping/ID/bought undefined",
      "DELETE /shopping/ID undefined",
      "POST /shopping/clear {"itemIds":["ID"]}",
      "POST /chores/ID/complete {"turn":0,"completedAt":"2027-01-06T06:37:29.113Z"}",
    ]
  `);
});

test.each([
  ['in another format', 'cache', '{"format":0,"revision":3}'],
  ['damaged', 'chores', '[{"id":'],
  ['incomplete', 'polls', 'null'],
])(
  'a cache that is %s is set aside, and the queue kept',
  async (_name, entry, value) => {
    const storage = stored();
    await storage.setItem(keyOf(entry), value);
    const flatStorage = new FlatStorage(storage, scope);
    expect(await flatStorage.loadSnapshot()).toBeNull();
    expect(await flatStorage.loadQueue()).toEqual(
      Object.values(STORED).filter((value) => 'stage' in value),
    );
  },
);

test('a tab that is behind leaves no old section under a newer revision', async () => {
  const storage = stored();
  const [ahead, behind] = [0, 1].map(() => new FlatStorage(storage, scope));
  const first = await ahead.loadSnapshot();
  const second = { ...first, revision: first.revision + 2, shopping: [] };
  await ahead.saveSnapshot(second);
  await behind.saveSnapshot({ ...first, revision: first.revision + 1 });
  const third = { ...second, revision: first.revision + 3 };
  await ahead.saveSnapshot(third);
  expect(await behind.loadSnapshot()).toEqual(third);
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
