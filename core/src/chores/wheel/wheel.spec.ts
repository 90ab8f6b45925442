import { describe, expect, it } from 'vitest';
import {
  addDays,
  archiveChore,
  cancelMiss,
  choreToday,
  choreTodayFor,
  editChore,
  moveTurn,
  nextTurnsOf,
  pauseChore,
  resumeChore,
  suggestWheel,
  swapTurn,
  turnsOwedOver,
  usualWheelFor,
} from '../../index.ts';
import { ABC, choreOf, tapOn } from '../testing/scenes.ts';
import { WheelFlat } from '../testing/wheel-flat.ts';

const [BATH, KITCHEN, FLOORS] = [0, 1, 2];
const owed = ({ chores }) => turnsOwedOver(chores);
const jobsOf = (...xpValues) => xpValues.map((xpValue) => ({ xpValue }));
const endings = ({ history }, at = BATH) =>
  history
    .filter(({ entry }) => entry.choreId === `job-${at}`)
    .map(({ entry }) => `${entry.turn} ${entry.kind} ${entry.userId}`);
const coming = ({ chores, household }, at, count) =>
  nextTurnsOf(chores[at], household, count)
    .map(({ assigneeId }) => assigneeId)
    .join('');

describe('A, B, C with Bath, Kitchen and Floors, each due on Sunday', () => {
  it('moves each job one place each round', () => {
    expect(new WheelFlat().liveRounds(4)).toEqual(['ABC', 'BCA', 'CAB', 'ABC']);
  });

  it.each(['tick', 'skip'])(
    'is the same after a %s three days late',
    (verb) => {
      const flat = new WheelFlat();
      flat.liveRounds(1, [BATH]);
      flat.goTo('2027-01-13');
      flat[verb](BATH);
      expect(flat.liveRounds(3)).toEqual(['BCA', 'CAB', 'ABC']);
      expect(owed(flat)).toEqual({});
    },
  );

  it('passes on a turn that is never done, and has it paid back', () => {
    const flat = new WheelFlat();
    flat.liveRounds(1, [BATH]);
    expect(flat.liveRounds(1)).toEqual(['BCA']);
    expect(endings(flat)).toEqual(['0 missed A', '1 done B']);
    expect(owed(flat)).toEqual({ A: -1, B: 1 });
    expect(flat.liveRounds(4)).toEqual(['CAB', 'ABC', 'ACA', 'CAB']);
    expect(owed(flat)).toEqual({});
  });

  it('leaves nothing owed when whoever missed a turn covers the next', () => {
    const flat = new WheelFlat();
    flat.liveRounds(2, [BATH]);
    flat.tick(BATH, 'A', { cover: true });
    expect(owed(flat)).toEqual({});
  });

  it('moves only the jobs of someone who is away, and gives them back', () => {
    const flat = new WheelFlat();
    const trip = { from: '2027-01-04', to: '2027-01-17' };
    flat.setTrips('B', [trip]);
    flat.setTrips('B', []);
    expect(flat.holders).toBe('ABC');
    flat.setTrips('B', [trip]);
    expect(flat.liveRounds(3)).toEqual(['ACC', 'ACA', 'CAB']);
    expect(owed(flat)).toEqual({});
  });

  it('deals as ever through eight rounds of nothing, and then one turn is owed', () => {
    const flat = new WheelFlat();
    expect(flat.liveRounds(8, [0, 1, 2])).toEqual(
      new WheelFlat().liveRounds(8),
    );
    flat.tick(BATH);
    expect(owed(flat)).toEqual({ A: -1, B: 1 });
  });

  it('deals a newcomer in from the next round', () => {
    const flat = new WheelFlat();
    flat.liveRounds(1);
    flat.goTo('2027-01-13');
    flat.moveIn('D');
    const [second, ...later] = flat.liveRounds(9);
    expect(second).toBe('BCA');
    for (const start of [0, 1, 2, 3, 4]) {
      for (const job of [BATH, KITCHEN, FLOORS]) {
        const owners = later.slice(start, start + 4).map((round) => round[job]);
        expect(owners.sort()).toEqual([...'ABCD']);
      }
    }
  });

  it('counts a leaver as away, then gives the others two jobs by turns', () => {
    const flat = new WheelFlat();
    flat.goTo('2027-01-06');
    flat.leave('C');
    const [first, ...later] = flat.liveRounds(5);
    expect(first).toBe('ABA');
    const counts = later.map((round) => round.split('A').length - 1).join('');
    expect(['1212', '2121']).toContain(counts);
  });

  it('gives a leaver’s overdue turn to someone who is not late for it', () => {
    const flat = new WheelFlat();
    flat.liveRounds(1, [FLOORS]);
    flat.goTo('2027-01-12');
    flat.leave('C');
    expect(flat.tick(FLOORS).entry).toMatchObject({
      turn: 0,
      userId: 'A',
      daysLate: 0,
    });
    expect(owed(flat)).toEqual({});
  });
});

describe('an overdue turn, in the next owner’s round', () => {
  function overdue() {
    const flat = new WheelFlat();
    flat.liveRounds(1, [BATH]);
    flat.goTo('2027-01-12');
    return flat;
  }

  it('is missed when they tick it, and undo takes both back', () => {
    const flat = overdue();
    const before = flat.chores[BATH];
    expect(choreTodayFor('B', before, flat.household)).toMatchObject({
      turn: 1,
      assigneeId: 'B',
    });
    for (const turn of [0, 1]) {
      flat.tick(BATH, 'B', { turn });
      expect(endings(flat)).toEqual(['0 missed A', '1 done B']);
      expect(owed(flat)).toEqual({ A: -1, B: 1 });
      flat.undo(BATH);
      expect(flat.chores[BATH]).toEqual(before);
    }
  });

  it('is not missed when they say who did it, or a third person ticks it', () => {
    const [told, favoured] = [overdue(), overdue()];
    expect(told.tick(BATH, 'B', { doneBy: 'A' }).entry.recordedBy).toBe('B');
    favoured.tick(BATH, 'C');
    expect([endings(told), endings(favoured)]).toEqual([
      ['0 done A'],
      ['0 done C'],
    ]);
  });
});

describe('a miss', () => {
  it('shows on a phone that has not synced', () => {
    const { chores, household } = new WheelFlat();
    expect(
      choreToday(chores[BATH], { ...household, today: '2027-01-24' }),
    ).toMatchObject({ turn: 2, assigneeId: 'C' });
  });

  it('is not owed if nobody was home, or the next turn is skipped', () => {
    const [empty, skipped] = [new WheelFlat(), new WheelFlat()];
    for (const name of 'ABC') {
      empty.setTrips(name, [{ from: '2027-01-08', to: '2027-01-12' }]);
    }
    empty.liveRounds(1, [BATH]);
    skipped.liveRounds(2, [BATH]);
    skipped.skip(BATH);
    for (const flat of [empty, skipped]) {
      flat.liveRounds(2);
      expect(owed(flat)).toEqual({});
    }
  });

  it('is never followed by a repayment from the same person', () => {
    const flat = new WheelFlat();
    flat.chores[BATH].turnBalances = { A: -1, B: 1 };
    expect(flat.liveRounds(2, [BATH])).toEqual(['ABC', 'BCA']);
  });

  it.each(['skip', 'miss'])('ends a swap, as a %s', (ending) => {
    const flat = new WheelFlat();
    flat.change(BATH, (chore, home) => swapTurn(chore, { userId: 'C' }, home));
    if (ending === 'skip') flat.skip(BATH);
    else flat.goTo('2027-01-17');
    expect(flat.chores[BATH]).toMatchObject({ swap: null, assigneeId: 'B' });
  });

  it.each([
    ['A', false, {}],
    ['C', true, { A: -1, C: 1 }],
  ])(
    'is cancelled by %s’s tick from before it, even once it is owed',
    (userId, cover, balances) => {
      const flat = new WheelFlat();
      flat.goTo('2027-01-17');
      flat.tick(BATH);
      const [missed, next] = flat.history
        .filter(({ entry }) => entry.title === 'Bath')
        .map(({ entry, undoPoint }) => ({ id: '', ...entry, undoPoint }));
      const arrive = (day) =>
        cancelMiss(
          flat.chores[BATH],
          { missed, next },
          { ...tapOn(day, userId), cover },
          flat.household,
        );
      const inTime = arrive('2027-01-10');
      expect(inTime.done).toMatchObject({
        turn: 0,
        kind: 'done',
        userId,
        xpAwarded: 10,
      });
      expect(inTime.chore.turnBalances).toEqual(balances);
      expect(arrive('2027-01-17').outcome).toBe('pastTurn');
    },
  );
});

describe('the deal', () => {
  it('spaces out the weeks off', () => {
    const rounds = new WheelFlat('ABCDEF', jobsOf(10, 10, 10)).liveRounds(6);
    expect(rounds.map((round) => Number(round.includes('A'))).join('')).toBe(
      '101010',
    );
  });

  it('pairs heavy jobs with light ones', () => {
    expect(new WheelFlat('ABC', jobsOf(30, 25, 20, 15, 10, 5)).holders).toBe(
      'ABCCBA',
    );
  });

  it('gives the first job to the first in the order, whatever it weighs', () => {
    expect(new WheelFlat('ABC', jobsOf(5, 30, 10)).holders).toBe('ABC');
    expect(new WheelFlat('ABC', jobsOf(30, 10, 10, 5)).holders[0]).toBe('A');
  });

  it('starts with the round of its earliest turn', () => {
    expect(new WheelFlat('ABC', jobsOf(5, 5, 5), '2027-01-03').holders).toBe(
      'ABC',
    );
  });

  it('keeps chores that go round together as one job', () => {
    const flat = new WheelFlat('ABC', [
      { sharedRotationId: 'x' },
      {},
      { sharedRotationId: 'x' },
    ]);
    expect(flat.liveRounds(2)).toEqual(['ABA', 'BCB']);
  });

  it('leaves an overdue turn with its owner, and makes up no misses before the wheel', () => {
    const flat = new WheelFlat('ABC', [
      { dueDay: '2026-12-06', assigneeId: 'C' },
    ]);
    expect(coming(flat, 0, 3)).toBe('CAB');
    flat.goTo('2027-01-10');
    expect(endings(flat)).toEqual(['0 missed C']);
  });

  it('moves only the days that someone is away', () => {
    const flat = new WheelFlat('ABC', [
      { frequency: 'daily', dueDay: '2027-01-04' },
      {},
    ]);
    flat.setTrips('A', [{ from: '2027-01-06', to: '2027-01-07' }]);
    expect(coming(flat, 0, 8)).toBe('AACCAAAB');
  });

  it('keeps a stand-in when somebody else goes away later', () => {
    const flat = new WheelFlat('ABCD', jobsOf(10, 10, 10, 10));
    flat.setTrips('B', [{ from: '2027-01-04', to: '2027-01-10' }]);
    flat.setTrips('A', [{ from: '2027-01-09', to: '2027-01-10' }]);
    expect(flat.holders).toBe('DCCD');
  });

  it.each([
    [{ interval: 2 }, 'BBCCAA'],
    [{ frequency: 'monthly' }, 'BBBBCC'],
  ])('turns with its longest period: %j', (longest, owners) => {
    expect(coming(new WheelFlat('ABC', [longest, {}]), 1, 6)).toBe(owners);
  });

  it.each([
    [{ interval: 2 }, 'goes by weeks'],
    [{ repeatFrom: 'done' }, 'from the day it is done'],
    [{ frequency: 'needed' }, 'no regular due days'],
    [{ frequency: 'once' }, 'no regular due days'],
  ])('refuses %j beside a monthly chore', (chore, reason) => {
    expect(
      () => new WheelFlat('ABC', [{ frequency: 'monthly' }, chore]),
    ).toThrow(reason);
  });
});

describe('a round that has begun', () => {
  it('stands through a new order', () => {
    const flat = new WheelFlat();
    flat.edit({ order: [...'CBA'] });
    expect(flat.holders).toBe('ABC');
    expect('CBACBA').toContain(coming(flat, BATH, 4).slice(1));
  });

  it('gives a new job to whoever has fewest, and moves no other', () => {
    const flat = new WheelFlat();
    flat.setTrips('C', [{ from: '2027-01-04', to: '2027-01-10' }]);
    flat.add({ dueDay: '2027-01-09' });
    expect(flat.holders).toBe('ABAB');
  });

  it('counts no deleted job against anyone', () => {
    const flat = new WheelFlat();
    flat.change(KITCHEN, archiveChore);
    flat.add({ dueDay: '2027-01-09' });
    expect(flat.holders.at(-1)).toBe('B');
  });

  it('keeps a turn that is moved into the next one', () => {
    const flat = new WheelFlat();
    const move = (dueDay) =>
      flat.change(BATH, (chore, home) => moveTurn(chore, { dueDay }, home));
    expect(() => move('2027-01-17')).toThrow('before the next turn');
    move('2027-01-13');
    flat.goTo('2027-01-13');
    expect(flat.tick(BATH)).toMatchObject({
      entry: { userId: 'A', daysLate: 0 },
      chore: { assigneeId: 'B', dueDay: '2027-01-17' },
    });
  });
});

it('has no job and no miss for a paused chore, and deals it in again', () => {
  const flat = new WheelFlat('AB');
  flat.change(BATH, (chore, home) =>
    pauseChore(chore, { now: flat.now }, home),
  );
  for (const round of flat.liveRounds(4).slice(1)) {
    expect([...round.slice(1)].sort()).toEqual(['A', 'B']);
  }
  flat.goTo(addDays(flat.today, 2));
  flat.change(BATH, resumeChore);
  expect(endings(flat)).toEqual([]);
  expect(flat.chores[BATH]).toMatchObject({ turn: 0, dueDay: '2027-02-07' });
});

it.each([{ wheelId: null }, { rotation: [...'BCA'] }])(
  'is a plain rotation from its present owner after %j',
  (edit) => {
    const flat = new WheelFlat();
    flat.change(KITCHEN, (chore, home) => editChore(chore, edit, home));
    flat.skip(KITCHEN);
    expect(flat.chores[KITCHEN].wheelId).toBeNull();
    expect(coming(flat, KITCHEN, 3)).toBe('BCA');
  },
);

it('stays on its wheel when it is sent back whole', () => {
  const { chores, household } = new WheelFlat();
  expect(editChore(chores[1], chores[1], household)).toBe(chores[1]);
});

it.each([
  [{}, true],
  [{ weekdays: [3] }, true],
  [{ weekdays: [1, 4] }, false],
  [{ frequency: 'daily' }, false],
  [{ interval: 2 }, false],
  [{ repeatFrom: 'done' }, false],
])('takes a new chore %j unasked: %s', (input, joins) => {
  expect(!!usualWheelFor(choreOf(input), [new WheelFlat().wheel])).toBe(joins);
});

it('suggests the chores that go round the same people at the same pace', () => {
  const chores = [
    {},
    { rotation: [...'CBA'] },
    { frequency: 'monthly' },
    { rotation: [...'AB'] },
  ].map((input) => choreOf(input));
  expect(suggestWheel(chores, ABC)).toEqual({
    choreIds: [chores[0].id, chores[1].id],
    order: null,
  });
  expect(suggestWheel(chores.slice(1), ABC)).toBeNull();
});
