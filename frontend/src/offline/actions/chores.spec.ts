import { createChore, householdOf } from '@flatmate/core';
import { expect, it } from 'vitest';
import { completeChore, tickStep } from './chores';

const flat = { timeZone: 'Europe/London' };
const members = ['ana', 'ben'].map((userId) => ({
  userId,
  status: 'active' as const,
  hasAccount: userId === 'ana',
  stays: [{ from: null, to: null }],
  absences: [],
  xp: 190,
  xpThisMonth: 0,
  level: 2,
  choresCompleted: 0,
}));
const chores = ['bins', 'hall'].map((id) =>
  createChore(
    {
      title: id,
      xpValue: 10,
      frequency: 'daily',
      dueDay: '2027-01-04',
      checklist: ['Glass'],
      rotation: ['ana', 'ben'],
    },
    { id, flatId: 'flat', createdBy: 'ana' },
    householdOf(flat, members, '2027-01-04'),
  ),
);
const snapshot: any = { flat, members, chores };
const tap = { choreId: 'bins', turn: 0, completedAt: '2027-01-04T10:00:00Z' };

it('shows the next turn and the XP, and leaves other rows alone', () => {
  const shown = completeChore.apply(snapshot, tap, 'ana');
  expect(shown.chores[0]).toMatchObject({
    assigneeId: 'ben',
    dueDay: '2027-01-05',
  });
  expect(shown.members[0]).toMatchObject({ xp: 200, level: 3 });
  expect(shown.chores[1]).toBe(chores[1]);
  expect(shown.members[1]).toBe(members[1]);
});

it('changes nothing when the turn is over, the chore is gone or the tap is a repeat', () => {
  const shown = completeChore.apply(snapshot, tap, 'ana');
  for (const change of [{}, { choreId: 'gone' }, { turn: 1 }]) {
    expect(completeChore.apply(shown, { ...tap, ...change }, 'ana')).toBe(
      shown,
    );
  }
});

it('shows a cover’s debt, and the XP of whoever is said to have done it', () => {
  const shown = completeChore.apply(
    snapshot,
    { ...tap, cover: true, doneBy: 'ben' },
    'ana',
  );
  expect(shown.chores[0]).toMatchObject({
    assigneeId: 'ana',
    turnBalances: { ana: -1, ben: 1 },
    undoBy: 'ana',
  });
  expect(shown.members.map(({ xp }) => xp)).toEqual([190, 200]);
  expect(completeChore.apply(snapshot, { ...tap, doneBy: 'gone' }, 'ana')).toBe(
    snapshot,
  );
});

it('brings along a skipped chore that goes round with the ticked one', () => {
  const [bins, hall] = chores.map((chore) => ({
    ...chore,
    sharedRotationId: 'pair',
  }));
  const skipped = { ...hall, turn: 1, dueDay: '2027-01-05' };
  const shown = completeChore.apply(
    { ...snapshot, chores: [bins, skipped] },
    tap,
    'ana',
  );
  expect(shown.chores.map(({ assigneeId }) => assigneeId)).toEqual([
    'ben',
    'ben',
  ]);
});

it('shows a ticked step once, and only while its turn and its text last', () => {
  const tick = {
    choreId: 'bins',
    turn: 0,
    step: 0,
    text: 'Glass',
    checked: true,
  };
  const shown = tickStep.apply(snapshot, tick, 'ana');
  expect(shown.chores[0]!.checkedSteps).toEqual([0]);
  expect(tickStep.apply(shown, tick, 'ana')).toBe(shown);
  for (const change of [{ turn: 1 }, { text: 'Tins' }]) {
    expect(tickStep.apply(snapshot, { ...tick, ...change }, 'ana')).toBe(
      snapshot,
    );
  }
});
