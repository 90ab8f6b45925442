import { describe, expect, it } from 'vitest';
import {
  archiveChore,
  choreReminderOf,
  completeTurn,
  dropFromChore,
  editChore,
  isFarAhead,
  markNeeded,
  skipTurn,
  swapTurn,
  takeTurn,
  tapTimeOf,
  tickStep,
  undoTurn,
} from '../index.ts';
import {
  ABC,
  choreOf,
  done,
  flatOf,
  on,
  play,
  tapOn,
} from './testing/scenes.ts';

const daysOf = (chores) => chores.map(({ dueDay }) => dueDay);

describe('scheduling', () => {
  it.each([
    ['weekly', '2027-01-04', '2027-01-04', '2027-01-11', 0],
    ['weekly', '2027-01-04', '2027-01-02', '2027-01-11', 0],
    ['weekly', '2027-01-04', '2027-01-06', '2027-01-11', 2],
    ['weekly', '2027-01-04', '2027-01-11', '2027-01-18', 7],
    ['weekly', '2027-01-04', '2027-01-20', '2027-01-25', 16],
    ['weekly', '2026-09-14', '2026-09-30', '2026-10-05', 16],
    ['daily', '2027-01-04', '2027-01-07', '2027-01-08', 3],
    ['daily', '1970-01-01', '2027-01-07', '2027-01-08', 20_825],
    ['monthly', '2027-01-31', '2027-04-02', '2027-04-30', 61],
  ] as const)(
    '%s, due %s, done %s: one place on, due %s',
    (frequency, dueDay, doneDay, nextDay, daysLate) => {
      const { chore, entry } = done(choreOf({ frequency, dueDay }), doneDay);
      expect(chore).toMatchObject({
        dueDay: nextDay,
        assigneeId: 'B',
        turn: 1,
      });
      expect(entry).toMatchObject({ xpAwarded: 10, daysLate });
    },
  );

  it('keeps a monthly chore’s chosen day', () => {
    const from = (dueDay) => choreOf({ frequency: 'monthly', dueDay });
    expect(daysOf(play(from('2027-01-31'), 4)).slice(1)).toEqual([
      '2027-02-28',
      '2027-03-31',
      '2027-04-30',
    ]);
    expect(done(from('2028-01-31')).chore.dueDay).toBe('2028-02-29');
  });

  it.each([
    ['Europe/London', '2027-03-27', '2027-03-28', '2027-03-28T08:00'],
    ['Europe/London', '2027-03-28', '2027-03-29', '2027-03-29T08:00'],
    ['Europe/London', '2027-10-30', '2027-10-31', '2027-10-31T09:00'],
    ['Europe/London', '2027-10-31', '2027-11-01', '2027-11-01T09:00'],
    ['Europe/Berlin', '2026-10-24', '2026-10-25', '2026-10-25T08:00'],
  ])('moves one day in %s from %s', (zone, dueDay, nextDay, fireAt) => {
    const flat = flatOf('ABC', {}, zone);
    const chore = play(
      choreOf({ frequency: 'daily', dueDay }, flat),
      2,
      flat,
    )[1]!;
    expect(chore.dueDay).toBe(nextDay);
    expect(choreReminderOf(chore, flat)).toMatchObject({
      userId: 'B',
      message: { fireAt: `${fireAt}:00.000Z` },
    });
  });

  it('reads any instant as a day in the flat’s zone', () => {
    const chore = choreOf(
      { dueDay: undefined, dueAt: '2027-01-03T16:00:00-08:00' },
      flatOf('ABC', {}, 'Pacific/Auckland'),
    );
    expect(chore.dueDay).toBe('2027-01-04');
    expect(chore.dueAt).toBe('2027-01-03T11:00:00.000Z');
  });

  it('takes one turn for each chosen weekday', () => {
    expect(daysOf(play(choreOf({ weekdays: [4, 1] }), 3))).toEqual([
      '2027-01-04',
      '2027-01-07',
      '2027-01-11',
    ]);
    const workdays = choreOf({
      weekdays: [1, 2, 3, 4, 5],
      dueDay: '2027-01-08',
    });
    expect(done(workdays).chore.dueDay).toBe('2027-01-11');
  });

  it('keeps the rhythm of every second week when very late', () => {
    const chore = choreOf({ interval: 2, weekdays: [1, 4] });
    expect(done(chore, '2027-02-02').chore.dueDay).toBe('2027-02-04');
    expect(done(chore, '2027-02-09').chore.dueDay).toBe('2027-02-15');
  });

  it.each([
    [{}, '2026-12-28', '2026-12-29'],
    [{ frequency: 'daily' }, '2027-01-03', '2027-01-04'],
    [{ weekdays: [1, 4] }, '2026-12-31', '2027-01-01'],
    [{ frequency: 'monthly', interval: 2 }, '2026-11-04', '2026-11-05'],
  ] as const)('knows when %j is a whole period away', (input, far, near) => {
    expect(isFarAhead(choreOf(input as object), far)).toBe(true);
    expect(isFarAhead(choreOf(input as object), near)).toBe(false);
  });
});

describe('finer schedules', () => {
  it.each([
    ['2027-01-06', '2027-01-27'],
    ['2026-12-15', '2027-01-05'],
  ])('every 3 weeks from the day done, done %s: due %s', (day, next) => {
    const chore = choreOf({
      interval: 3,
      repeatFrom: 'done',
      dueDay: '2026-12-18',
    });
    expect(done(chore, day).chore.dueDay).toBe(next);
  });

  it('counts months from the day done, whatever date it began on', () => {
    const chore = choreOf({ frequency: 'monthly', repeatFrom: 'done' });
    expect(done(chore, '2027-01-20').chore.dueDay).toBe('2027-02-20');
  });

  it.each([
    [{ weekdays: [2], weeksOfMonth: [1, 3] }, '03-02 03-16 04-06 04-20'],
    [{ weekdays: [5], weeksOfMonth: [-1] }, '01-29 02-26 03-26 04-30'],
    [{ dayOfMonth: 31 }, '02-28 03-31 04-30 05-31'],
  ])('monthly with %j falls on %s', (schedule, days) => {
    const expected = days.split(' ').map((day) => `2027-${day}`);
    const chore = choreOf({
      frequency: 'monthly',
      ...schedule,
      dueDay: expected[0],
    });
    expect(daysOf(play(chore, 4))).toEqual(expected);
  });

  it('starts Mon and Thu on Thursday when saved with a Wednesday', () => {
    const edit = { weekdays: [1, 4], dueDay: '2027-01-06' };
    expect(choreOf(edit).dueDay).toBe('2027-01-07');
    expect(editChore(choreOf(), edit, ABC).dueDay).toBe('2027-01-07');
  });

  it('has no due day until it needs doing, and can be done twice in a day', () => {
    const chore = choreOf({ frequency: 'needed', dueDay: undefined });
    expect(chore).toMatchObject({ dueDay: null, dueAt: null, assigneeId: 'A' });
    const needed = markNeeded(chore, 0, on('2027-01-06'));
    expect(needed.dueDay).toBe('2027-01-06');
    expect(markNeeded(needed, 0, on('2027-01-08'))).toBe(needed);

    const first = done(needed, '2027-01-07');
    expect(first.entry.daysLate).toBe(1);
    const tappedAt = new Date('2027-01-07T18:00:00Z');
    expect(
      completeTurn(first.chore, { userId: 'B', tappedAt }, ABC),
    ).toMatchObject({
      chore: { dueDay: null, assigneeId: 'C', status: 'pending' },
      entry: { daysLate: 0 },
    });
    expect(() => markNeeded(choreOf(), 0, ABC)).toThrow('due days of its own');
  });
});

describe('the check-list', () => {
  const chore = choreOf({ checklist: ['Sink', 'Floor', 'Sink'] });

  it('keeps ticks with their text through an edit', () => {
    const ticked = tickStep(chore, { step: 1, checked: true });
    const edited = editChore(ticked, { checklist: ['Floor', 'Bath'] }, ABC);
    expect(edited.checkedSteps).toEqual([0]);
    const late = { step: 1, text: 'Floor', checked: false };
    expect(tickStep(edited, late).checkedSteps).toEqual([]);
    expect(() => tickStep(edited, { ...late, text: 'Sink' })).toThrow(
      'not on the check-list',
    );
  });

  it('clears with a skip, and ignores a tick for a turn that is over', () => {
    const ticked = tickStep(chore, { step: 2, checked: true });
    const next = skipTurn(ticked, tapOn('2027-01-04'), ABC).chore;
    expect(next.checkedSteps).toEqual([]);
    expect(tickStep(next, { turn: 0, step: 0, checked: true })).toBe(next);
  });
});

describe('completing', () => {
  it('gives the XP to whoever taps and remembers whose turn it was', () => {
    const { chore, entry } = done(choreOf(), '2027-01-04', 'B');
    expect(chore.assigneeId).toBe('B');
    expect(entry).toMatchObject({
      userId: 'B',
      assigneeId: 'A',
      xpAwarded: 10,
    });
  });

  it.each([
    [-60_001, 'counted'],
    [-60_000, 'justDone'],
    [60_000, 'justDone'],
    [60_001, 'counted'],
  ])('treats a tap %i ms from the last as %s', (gap, outcome) => {
    const { chore, entry } = done(choreOf());
    const tappedAt = new Date(Date.parse(entry.completedAt) + gap);
    expect(completeTurn(chore, { userId: 'B', tappedAt }, ABC).outcome).toBe(
      outcome,
    );
  });

  it('ignores a past turn and refuses a future one', () => {
    const { chore } = done(choreOf());
    const tap = tapOn('2027-01-05');
    expect(completeTurn(chore, { ...tap, turn: 0 }, ABC)).toEqual({
      outcome: 'pastTurn',
      turn: 0,
    });
    expect(() => completeTurn(chore, { ...tap, turn: 2 }, ABC)).toThrow(
      'has not come yet',
    );
  });

  it('finishes a one-off for good', () => {
    const { chore } = done(choreOf({ frequency: 'once' }));
    expect(chore).toMatchObject({ status: 'done', assigneeId: 'A' });
    expect(completeTurn(chore, tapOn('2027-01-09'), ABC).outcome).toBe(
      'pastTurn',
    );
    expect(choreReminderOf(chore, ABC)).toBeNull();
  });

  it('takes a tap from the future as now', () => {
    const now = new Date('2027-01-04T12:00:00Z');
    expect(tapTimeOf('2030-01-01T00:00:00Z', now)).toEqual(now);
    expect(tapTimeOf('2027-01-03T00:00:00Z', now).getUTCDate()).toBe(3);
  });

  it('refuses a deleted chore', () => {
    expect(() => done(archiveChore(choreOf()))).toThrow('has been deleted');
  });
});

describe('skipping', () => {
  it('moves the day, keeps the person and gives no XP', () => {
    const { chore, entry } = skipTurn(choreOf(), tapOn('2027-01-04'), ABC);
    expect(chore).toMatchObject({
      dueDay: '2027-01-11',
      assigneeId: 'A',
      turn: 1,
    });
    expect(entry).toMatchObject({ kind: 'skipped', xpAwarded: 0 });
  });

  it('passes the turn on when its new day falls in an absence', () => {
    const flat = flatOf('ABC', { A: { from: '2027-01-10', to: '2027-01-12' } });
    expect(
      skipTurn(choreOf(), tapOn('2027-01-04'), flat).chore.assigneeId,
    ).toBe('B');
  });
});

describe('undoing', () => {
  const by = (userId, isAdmin = false) => ({ userId, isAdmin });

  it('restores the chore, which can be done again at once', () => {
    const start = choreOf();
    const { chore, undoPoint } = done(start, '2027-01-20');
    const undone = undoTurn(chore, undoPoint, by('A'), ABC);
    expect(undone).toEqual(start);
    expect(done(undone, '2027-01-20').chore).toEqual(chore);
  });

  it('is for whoever tapped or the admin, one level deep', () => {
    const first = done(choreOf());
    const { chore, undoPoint } = done(first.chore);
    expect(() => undoTurn(chore, undoPoint, by('C'), ABC)).toThrow(
      'Only whoever',
    );
    expect(() =>
      undoTurn(chore, undoPoint, { ...by('B'), turn: 0 }, ABC),
    ).toThrow('Only the latest');
    expect(() =>
      undoTurn(chore, undoPoint, { ...by('C', true), tappedBy: 'C' }, ABC),
    ).toThrow('Someone else');
    const undone = undoTurn(chore, undoPoint, by('C', true), ABC);
    expect(() => undoTurn(undone, first.undoPoint, by('A', true), ABC)).toThrow(
      'no longer',
    );
  });

  it.each([
    ['a new schedule', (chore) => editChore(chore, { interval: 2 }, ABC)],
    ['a new order', (chore) => editChore(chore, { rotation: [...'CBA'] }, ABC)],
    ['a swap', (chore) => swapTurn(chore, { userId: 'C' }, ABC)],
    ['a departure', (chore) => dropFromChore(chore, 'C', flatOf('AB'))],
  ])('is refused after %s', (_, change) => {
    const { chore, undoPoint } = done(choreOf());
    expect(() => undoTurn(change(chore), undoPoint, by('A'), ABC)).toThrow(
      'no longer',
    );
  });

  it('restores balances and ticks, through an edit of the title, notes, XP and check-list', () => {
    const start = tickStep(choreOf({ checklist: ['Sink', 'Floor'] }), {
      step: 1,
      checked: true,
    });
    const { chore, undoPoint } = done(start, undefined, 'B', ABC, {
      cover: true,
    });
    expect(chore.checkedSteps).toEqual([]);
    const edit = {
      title: 'Glass',
      notes: 'Rinse',
      xpValue: 5,
      checklist: ['Floor'],
    };
    expect(
      undoTurn(editChore(chore, edit, ABC), undoPoint, by('B'), ABC),
    ).toEqual({ ...start, ...edit, checkedSteps: [0] });
  });

  it('survives a save that changed nothing', () => {
    const { chore } = done(choreOf());
    expect(editChore(chore, { title: 'Bins', rotation: [...'ABC'] }, ABC)).toBe(
      chore,
    );
  });

  it('never hands a turn back to someone who has left', () => {
    const taken = takeTurn(choreOf({ rotation: [] }), { userId: 'C' }, ABC);
    const { chore, undoPoint } = done(taken, undefined, 'A');
    expect(() => undoTurn(chore, undoPoint, by('A'), flatOf('AB'))).toThrow(
      'no longer',
    );
  });
});
