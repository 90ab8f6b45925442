import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { forgetInStoredAnswers } from '../db/queries/stored-answers.ts';
import { deleteExpired } from '../db/queries/upkeep.ts';
import { equalExpense } from '../testing/samples.ts';
import { useServer } from '../testing/use-server.ts';

const server = useServer();
const freshKey = () => ({ 'idempotency-key': randomUUID() });

it('stores a repeated write once, also when the repeats arrive together', async () => {
  const { members } = await server.createFlat();
  const [ana] = members;
  const { revision } = await ana.sync();
  const key = freshKey();
  const answers = await Promise.all(
    Array.from({ length: 8 }, () =>
      ana.send('POST', '/expenses', equalExpense(members), key),
    ),
  );
  expect(
    new Set(answers.map(({ status, body }) => JSON.stringify([status, body])))
      .size,
  ).toBe(1);
  expect(await ana.sync()).toMatchObject({
    revision: revision + 1,
    ledger: { entries: [{ id: answers[0].body.id }] },
    members: [{ xp: 5 }, {}, {}],
  });
});

it('answers a reused key with 409 and the saved record', async () => {
  const { members } = await server.createFlat();
  const key = freshKey();
  const first = await members[0].send(
    'POST',
    '/expenses',
    equalExpense(members),
    key,
  );
  const second = await members[0].send(
    'POST',
    '/expenses',
    equalExpense(members, { amountMinor: 7 }),
    key,
  );
  expect(second).toMatchObject({ status: 409, body: { saved: first.body } });
});

it('repeats an answer although the write could no longer be made', async () => {
  const {
    flat,
    members: [, ben],
  } = await server.createFlat();
  const key = freshKey();
  const leave = () =>
    ben.send('DELETE', `/flats/${flat.id}/members/${ben.id}`, undefined, key);
  expect([(await leave()).status, (await leave()).status]).toEqual([204, 204]);
});

it('keeps keys per user, and only for successes', async () => {
  const { members } = await server.createFlat();
  const [ana, ben] = members;
  const key = freshKey();
  expect(
    (
      await ana.send(
        'POST',
        '/expenses',
        equalExpense(members, { payerId: randomUUID() }),
        key,
      )
    ).status,
  ).toBe(404);
  for (const member of [ana, ben]) {
    await member.send('POST', '/expenses', equalExpense(members), key);
  }
  expect((await ana.sync()).ledger.entries).toHaveLength(2);
});

it('keeps a key for ninety days', async () => {
  const {
    members: [ana],
  } = await server.createFlat(['Ana']);
  const key = freshKey();
  const addAfterDays = async (days) => {
    await server.advance(days * 86_400_000);
    await deleteExpired(server.database.db, {
      now: server.now().toISOString(),
    });
    return (await ana.send('POST', '/shopping', { name: 'Milk' }, key)).body.id;
  };
  const first = await addAfterDays(0);
  expect(await addAfterDays(89)).toBe(first);
  expect(await addAfterDays(1)).not.toBe(first);
});

it('stores, announces and logs nothing of a write that fails half way', async () => {
  const { members } = await server.createFlat();
  const [ana] = members;
  const before = await ana.sync();
  const { changes } = await ana.listen();
  const log = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  const alterKeys = (how) =>
    server.database.driver.run({ text: `alter table idempotency_keys ${how}` });
  await alterKeys('add constraint broken check (false) not valid');

  const answer = await ana.send(
    'POST',
    '/expenses',
    equalExpense(members, { description: 'Private matter' }),
    freshKey(),
  );
  await alterKeys('drop constraint broken');
  const logged = log.mock.calls.join();
  log.mockRestore();

  expect(answer).toMatchObject({
    status: 500,
    body: { message: 'Something went wrong on the server. Try again' },
  });
  expect(logged).toContain('POST /expenses failed: database error 23514');
  expect(logged).not.toMatch(
    new RegExp(`Private matter|insert into|${ana.token}`, 'i'),
  );
  expect(await ana.sync()).toEqual(before);
  expect(changes).toEqual([]);
});

it('refuses more than a thousand empty writes with keys in a day, but no real one', async () => {
  const {
    members: [ana],
  } = await server.createFlat(['Ana']);
  const firstKey = freshKey();
  const saveNothing = (key = freshKey()) => ana.send('PATCH', '/me', {}, key);
  await saveNothing(firstKey);
  await server.database.driver.run({
    text: 'update attempts set count = count + 998 where key like $1',
    parameters: [`%${ana.id}`],
  });
  expect((await saveNothing()).status).toBe(200);
  expect(await saveNothing()).toMatchObject({
    status: 429,
    body: { message: expect.stringContaining('1,000 a day') },
  });
  expect((await saveNothing(firstKey)).status).toBe(200);
  expect(
    (await ana.send('POST', '/shopping', { name: 'Milk' }, freshKey())).status,
  ).toBe(201);
  await server.advance(86_400_000);
  expect((await saveNothing()).status).toBe(200);
});

it("forgets a person in their flatmates' stored answers, and nobody else", async () => {
  const { members } = await server.createFlat(['Ana', 'Zoë "Z" Quill']);
  const [ana, zoe] = members;
  const key = freshKey();
  const file = `Date,Description,Category,Cost,Currency,Ana,Zed\n2026-12-01,Sofa,General,80.00,EUR,40.00,-40.00\n`;
  const importFile = () =>
    ana.send(
      'POST',
      `/flats/${ana.flatId}/import?people=${ana.id},${zoe.id}`,
      file,
      key,
    );
  const first = await importFile();

  await forgetInStoredAnswers(server.database.db, {
    userId: zoe.id,
    displayName: zoe.name,
  });

  const [own, forgotten] = first.body.people;
  expect(forgotten.name).toBe('Zed');
  expect((await importFile()).body).toEqual({
    ...first.body,
    people: [own, { ...forgotten, name: 'Former flatmate' }],
  });
});
