import { expect, it, onTestFinished } from 'vitest';
import { openEmptyDatabase } from '../testing/index.ts';

it('never reports a commit after a statement whose failure was swallowed', async () => {
  const { database, dispose } = await openEmptyDatabase();
  onTestFinished(dispose);
  const { driver } = database;
  await driver.run({ text: 'create table notes (id int primary key)' });

  const writing = driver.transaction('write', async (run) => {
    await run({ text: 'insert into notes values (1)' });
    await run({ text: 'insert into notes values (1)' }).catch(() => {});
  });

  await expect(writing).rejects.toMatchObject({ code: '23505' });
  expect(await driver.run({ text: 'select id from notes' })).toHaveLength(0);
});

it.each([
  ['the commit', () => undefined],
  ['a read', (run) => run({ text: 'select id from notes' })],
])(
  'fails with the error of a write that was not waited for, when %s follows it',
  async (_, follow) => {
    const { database, dispose } = await openEmptyDatabase();
    onTestFinished(dispose);
    const { driver } = database;
    await driver.run({ text: 'create table notes (id int primary key)' });

    const writing = driver.transaction('write', async (run) => {
      for (const id of [1, 1, 2]) {
        await run({
          text: 'insert into notes values ($1)',
          parameters: [id],
          reuse: true,
          returnsNothing: true,
        });
      }
      await follow(run);
    });

    await expect(writing).rejects.toMatchObject({ code: '23505' });
    expect(await driver.run({ text: 'select id from notes' })).toHaveLength(0);
  },
);
