import { randomUUID } from 'node:crypto';
import { pollSchema } from '@flatmate/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { useServer } from '../testing/use-server.ts';

const server = useServer();
let ana, ben, cleo;
beforeEach(async () => {
  [ana, ben, cleo] = (await server.createFlat()).members;
});

const dinner = {
  question: 'Dinner?',
  options: ['Pizza', 'Curry', 'Soup'],
  multi: false,
};
const NOON = '2027-01-04T12:00:00.000Z';
const ask = (member, details = {}) =>
  member.post('/polls', { ...dinner, ...details });
const vote = (member, poll, ...choices) =>
  member.send('PUT', `/polls/${poll.id}/vote`, {
    optionIds: choices.map((index) => poll.options[index].id),
  });
const close = (member, poll) =>
  member.send('POST', `/polls/${poll.id}/close`, {});
const seenBy = async (member) => (await member.sync()).polls[0];
const tally = (poll) => poll.options.map(({ id }) => poll.counts[id]);

describe('creating', () => {
  it.each([
    ['question', { question: 'x'.repeat(121) }],
    ['options', { options: ['Alone'] }],
    ['options', { options: [...'abcdefg'] }],
    ['options', { options: ['Pizza', ' '] }],
    ['options', { options: ['Pizza', 7] }],
    ['options', { options: ['Pizza', 'pizza '] }],
    ['closesAt', { closesAt: '2027-01-04T10:00:00Z' }],
  ])('refuses a bad %s: %j', async (field, details) => {
    expect(
      await ana.send('POST', '/polls', { ...dinner, ...details }),
    ).toMatchObject({
      status: 400,
      body: { field: expect.stringContaining(field) },
    });
  });

  it('keeps 50 polls open at most', async () => {
    for (let count = 0; count < 49; count++) await ask(ana);
    const last = await ask(ana);
    expect(await ana.send('POST', '/polls', dinner)).toMatchObject({
      status: 409,
      body: { message: expect.stringContaining('50') },
    });
    await close(ana, last);
    expect((await ask(ana)).status).toBe('open');
  });

  it('stops at 100 polls closed in 30 days', async () => {
    for (let count = 0; count < 100; count++) {
      const member = [ana, ben][count % 2];
      await close(member, await ask(member));
    }
    expect(await ana.send('POST', '/polls', dinner)).toMatchObject({
      status: 409,
      body: { message: expect.stringContaining('100 polls in 30 days') },
    });
    await server.setTime('2027-02-04T12:00:00Z');
    expect((await ask(ana)).status).toBe('open');
  });
});

describe('a leaver', () => {
  it('takes their vote out of open polls, and not out of closed ones', async () => {
    const [closed, open] = [await ask(ana), await ask(ana)];
    for (const poll of [closed, open]) {
      await vote(ana, poll, 0);
      await vote(ben, poll, 1);
    }
    await close(ana, closed);
    await ben.leave();
    expect((await ana.sync()).polls.map(tally)).toEqual([
      [1, 0, 0],
      [1, 1, 0],
    ]);
  });

  it('earns no second XP by coming back and voting again', async () => {
    const poll = await ask(ana);
    await vote(ben, poll, 1);
    await ben.leave();
    await ben.join((await ana.sync()).flat);
    expect((await vote(ben, poll, 2)).status).toBe(200);
    expect((await ben.sync()).members[1].xp).toBe(1);
  });
});

describe('voting', () => {
  it('withholds the results from each member until they vote', async () => {
    const poll = await ask(ana);
    const hidden = { counts: null, voterCount: null, myOptionIds: [] };
    expect(poll).toMatchObject(hidden);
    const { body } = await vote(ben, poll, 1);
    expect(tally(pollSchema.strict().parse(body))).toEqual([0, 1, 0]);
    expect(await seenBy(ben)).toEqual(body);
    expect(await seenBy(ana)).toEqual(poll);
  });

  it('replaces a changed vote, and awards only the first', async () => {
    const poll = await ask(ana);
    await Promise.all([vote(ana, poll, 0), vote(ana, poll, 1)]);
    const { body } = await vote(ana, poll, 2);
    expect(tally(body)).toEqual([0, 0, 1]);
    expect(body.myOptionIds).toEqual([poll.options[2].id]);
    expect((await ana.sync()).members[0].xp).toBe(1);
  });

  it('counts each option once in a multiple-choice poll', async () => {
    const poll = await ask(ana, { multi: true });
    await vote(ana, poll, 0, 1, 1);
    const { body } = await vote(ben, poll, 1, 2);
    expect([tally(body), body.voterCount]).toEqual([[1, 2, 1], 2]);
  });

  it('refuses no choice, a second choice and an unknown option, and keeps the vote', async () => {
    const poll = await ask(ana);
    await vote(ana, poll, 2);
    const stray = { ...poll, options: [{ id: randomUUID() }] };
    for (const answer of [
      await vote(ana, poll),
      await vote(ana, poll, 0, 1),
      await vote(ana, stray, 0),
    ]) {
      expect(answer).toMatchObject({
        status: 400,
        body: { field: 'optionIds' },
      });
    }
    expect(tally(await seenBy(ana))).toEqual([0, 0, 1]);
  });
});

describe('closing', () => {
  it('closes at its time, tells phones, and shows everyone the results', async () => {
    const poll = await ask(ana, { closesAt: '2027-01-04T13:00:00+01:00' });
    await server.setTime('2027-01-04T11:59:59Z');
    await vote(ana, poll, 0);
    const { revision } = await ben.sync();
    await server.setTime(NOON);
    const [closed] = (await ben.sync(revision)).polls;
    expect(closed).toMatchObject({
      status: 'closed',
      closesAt: NOON,
      closedAt: NOON,
    });
    expect(tally(closed)).toEqual([1, 0, 0]);
    expect(await vote(ben, poll, 1)).toMatchObject({
      status: 409,
      body: { message: 'This poll has closed' },
    });
  });

  it('is closed early by its creator alone', async () => {
    const poll = await ask(ben);
    expect((await close(ana, poll)).status).toBe(403);
    expect((await close(ben, poll)).body.status).toBe('closed');
    expect((await vote(cleo, poll, 0)).status).toBe(409);
  });

  it('is closed by the admin once its creator has left', async () => {
    const poll = await ask(ben);
    await ben.leave();
    expect((await close(cleo, poll)).status).toBe(403);
    expect((await close(ana, poll)).body.status).toBe('closed');
  });

  it('drops out of the sync 30 days after closing', async () => {
    const open = await ask(ana);
    await ask(ana, { closesAt: NOON });
    await server.setTime('2027-02-03T00:00:00Z');
    expect((await ana.sync()).polls).toHaveLength(2);
    await server.setTime('2027-02-04T00:00:00Z');
    expect((await ana.sync()).polls).toEqual([open]);
  });
});

it("knows nothing of another flat's poll", async () => {
  const poll = await ask(ana);
  const [eve] = (await server.createFlat(['Eve'])).members;
  expect((await vote(eve, poll, 0)).status).toBe(404);
  expect((await close(eve, poll)).status).toBe(404);
});

it('lets only its creator delete a poll, which takes back every voter’s XP', async () => {
  const poll = await ask(ben);
  for (const voter of [ana, ben]) await vote(voter, poll, 0);
  expect((await ana.send('DELETE', `/polls/${poll.id}`)).status).toBe(403);
  await ben.delete(`/polls/${poll.id}`);
  expect(await ana.sync()).toMatchObject({
    polls: [],
    members: [{ xp: 0 }, { xp: 0 }, { xp: 0 }],
  });
  expect((await vote(cleo, poll, 0)).status).toBe(404);
});
