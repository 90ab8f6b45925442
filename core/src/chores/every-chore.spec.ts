import { describe, expect, it } from 'vitest';
import {
  applyPresence,
  choreReminderOf,
  choreToday,
  completeTurn,
  dropFromChore,
  editChore,
  moveTurn,
  nextTurnsOf,
  noteLostOwner,
  pauseChore,
  resumeChore,
  settleChore,
  skipTurn,
  swapTurn,
  takeTurn,
} from '../index.ts';
import { ABC, choreOf, done, flatOf, on, tapOn } from './testing/scenes.ts';

const away = (name, from, to = '2027-01-20') =>
  flatOf('ABC', { [name]: { from, to } });
const now = tapOn('2027-01-04').tappedAt;

describe('a moved turn', () => {
  const moved = moveTurn(
    choreOf({ dueDay: '2027-01-06' }),
    { dueDay: '2027-01-07' },
    ABC,
  );

  it('leaves the next on its day', () => {
    expect(done(moved)).toMatchObject({
      entry: { userId: 'A', daysLate: 0 },
      chore: { dueDay: '2027-01-13', movedFrom: null },
    });
  });

  it('outlasts an edit of the title, and lends a new schedule no weekday', () => {
    expect(editChore(moved, { title: 'Glass' }, ABC).dueDay).toBe('2027-01-07');
    expect(editChore(moved, { interval: 2 }, ABC).dueDay).toBe('2027-01-06');
  });
});

describe('a paused chore', () => {
  const pause = (until?) =>
    pauseChore(choreOf({ assigneeId: 'B' }), { until, now }, ABC);

  it('has no turn and no notice', () => {
    expect(nextTurnsOf(pause(), ABC, 3)).toEqual([]);
    expect(choreReminderOf(pause(), ABC)).toBeNull();
    expect(() => done(pause(), '2027-01-05')).toThrow('is paused');
    expect(editChore(pause(), { title: 'Glass' }, ABC).dueDay).toBeNull();
  });

  it('resumes on its next due day, at the same place', () => {
    const later = on('2027-01-20');
    const resumed = { dueDay: '2027-01-25', assigneeId: 'B', pause: null };
    expect(resumeChore(pause(), later)).toMatchObject(resumed);
    expect(choreToday(pause('2027-01-20'), later)).toMatchObject(resumed);
  });

  it('still counts a tick from before the pause', () => {
    expect(done(pause(), '2027-01-03').chore).toMatchObject({
      assigneeId: 'C',
      dueDay: null,
      pause: { dueDay: '2027-01-11' },
    });
  });
});

it('counts from the day on which it is said to have been done', () => {
  const chore = choreOf({
    frequency: 'daily',
    interval: 30,
    repeatFrom: 'done',
    dueDay: '2027-01-01',
  });
  expect(
    completeTurn(chore, tapOn('2027-01-01'), on('2027-01-06')),
  ).toMatchObject({
    chore: { dueDay: '2027-01-31' },
    entry: { daysLate: 0 },
  });
});

it('never brings a day forward by a skip', () => {
  const skip = (chore) =>
    skipTurn(chore, tapOn('2027-01-06'), on('2027-01-06')).chore;
  const once = skip(
    choreOf({ interval: 3, repeatFrom: 'done', dueDay: '2027-02-10' }),
  );
  expect([once.dueDay, skip(once).dueDay]).toEqual([
    '2027-03-03',
    '2027-03-24',
  ]);
});

it.each(['B', 'C'])(
  'has A owe %s for a swap, though A then enters the trip that it was for',
  (userId) => {
    const flat = away('A', '2027-01-04');
    const swapped = applyPresence(swapTurn(choreOf(), { userId }, ABC), flat);
    const { chore, entry } = done(swapped, '2027-01-04', userId, flat);
    expect(chore.turnBalances).toEqual({ A: -1, [userId]: 1 });
    expect(entry).toMatchObject({ userId, ownerId: 'A' });
  },
);

it('says for whom a turn was paid back', () => {
  const covered = done(choreOf(), undefined, 'B', ABC, { cover: true }).chore;
  expect(done(covered).entry).toMatchObject({
    userId: 'A',
    ownerId: 'B',
    isCover: false,
  });
});

it('has nobody covered when A does their own swapped turn after all', () => {
  const swapped = swapTurn(choreOf(), { userId: 'C' }, ABC);
  expect(
    done(swapped, undefined, 'A', ABC, { cover: true }).entry,
  ).toMatchObject({
    assigneeId: 'A',
    ownerId: 'A',
    isCover: false,
  });
});

it.each([
  ['a trip', away('B', '2027-01-11'), (chore) => chore],
  ['a backdated trip', away('B', '2027-01-06'), applyPresence],
  ['a swap', ABC, (chore, flat) => swapTurn(chore, { userId: 'C' }, flat)],
])(
  'counts C’s lateness from the day that %s gave them B’s overdue turn',
  (_, flat, handOver) => {
    const chore = handOver(
      choreOf({ assigneeId: 'B' }),
      on('2027-01-11', flat),
    );
    expect(done(chore, '2027-01-11', 'C', flat).entry).toMatchObject({
      assigneeId: 'C',
      ownerId: 'B',
      daysLate: 0,
    });
    expect(done(chore, '2027-01-13', 'C', flat).entry.daysLate).toBe(2);
  },
);

describe.each([
  ['its time', { tappedAt: tapOn('2027-01-03').tappedAt }],
  [
    'the owner that it names',
    { tappedAt: tapOn('2027-01-04').tappedAt, ownerId: 'B' },
  ],
])(
  'a cover of B’s turn that arrives late, by %s, leaves C out of it',
  (_, tap) => {
    const chore = choreOf({ assigneeId: 'B' });
    const arrive = (changed, flat) =>
      completeTurn(
        noteLostOwner(chore, changed, now),
        { userId: 'A', cover: true, ...tap },
        flat,
      ).chore;

    it('after B’s trip', () => {
      const flat = away('B', '2027-01-04', '2027-01-05');
      const { turnBalances, assigneeId } = arrive(
        applyPresence(chore, flat),
        flat,
      );
      expect([turnBalances, assigneeId]).toEqual([{ A: 1, B: -1 }, 'C']);
    });

    it('after B has left', () => {
      const flat = flatOf('AC');
      const { turnBalances, assigneeId } = arrive(
        dropFromChore(chore, 'B', flat),
        flat,
      );
      expect([turnBalances, assigneeId]).toEqual([{}, 'C']);
    });
  },
);

it.each([{ rotation: ['B'] }, { rotation: [], assigneeId: 'B' }])(
  'shows turns after a last day as nobody’s, and lets them be taken: %j',
  (who) => {
    const flat = flatOf('ABC');
    flat.members.get('B').stays = [{ from: null, to: '2027-01-10' }];
    const chore = choreOf(who, flat);
    expect(
      nextTurnsOf(chore, flat, 3).map(({ assigneeId }) => assigneeId),
    ).toEqual(['B', null, null]);
    const next = done(chore, undefined, 'B', flat).chore;
    expect(choreToday(next, flat).assigneeId).toBeNull();
    expect(takeTurn(next, { userId: 'C' }, flat).assigneeId).toBe('C');
  },
);

it('makes a chore for anyone everyone’s again when its taker goes away', () => {
  const flat = away('B', '2027-01-04');
  const open = choreOf({ rotation: [] });
  expect(settleChore(takeTurn(open, { userId: 'B' }, ABC), flat)).toMatchObject(
    { assigneeId: null, isTaken: false },
  );
  expect(() => takeTurn(open, { userId: 'B' }, flat)).toThrow('You are away');
});
