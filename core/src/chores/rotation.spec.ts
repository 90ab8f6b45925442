import { describe, expect, it } from 'vitest';
import {
  addToRotation,
  applyAbsences,
  choreReminderOf,
  choresFor,
  dropFromChore,
  editChore,
  isAssigneeAway,
  swapTurn,
  takeTurn,
} from './index.ts';
import { ABC, choreOf, done, flatOf, namesOf, play } from './testing/scenes.ts';

const ABCD = flatOf('ABCD');
const onB = () => choreOf({ assigneeId: 'B' });
const swapped = () => swapTurn(choreOf(), { userId: 'C' }, ABC);
const without = (userId) => flatOf('ABC'.replace(userId, ''));

describe('leaving and joining', () => {
  it.each([
    ['A', 'BCBC'],
    ['B', 'CACA'],
    ['C', 'BABA'],
  ])('on B’s turn, %s leaves: %s', (leaver, names) => {
    const chore = dropFromChore(onB(), leaver, without(leaver));
    expect(chore.dueDay).toBe('2027-01-04');
    expect(namesOf(chore, 4)).toBe(names);
  });

  it.each([{ rotation: ['A'] }, { rotation: [], assigneeId: 'A' }])(
    'leaves %j to whoever takes it',
    (input) => {
      const chore = dropFromChore(choreOf(input), 'A', without('A'));
      expect(chore.assigneeId).toBeNull();
      expect(choresFor([chore], 'C')).toEqual([chore]);
      expect(choreReminderOf(chore, ABC)).toBeNull();
      expect(namesOf(takeTurn(chore, { userId: 'C' }, ABC), 3)).toBe('CCC');
    },
  );

  it('keeps a chore for anyone unassigned, even after a turn was taken', () => {
    const chore = choreOf({ rotation: [] });
    expect(namesOf(chore, 3)).toBe('---');
    expect(done(chore, undefined, 'B').entry.userId).toBe('B');
    const taken = takeTurn(chore, { userId: 'B' }, ABC);
    expect(namesOf(taken, 3)).toBe('B--');
    expect(() => takeTurn(taken, { userId: 'C' }, ABC)).toThrow('already has');
  });

  it('adds a joiner last, keeping the turn and an open swap', () => {
    expect(namesOf(addToRotation(onB(), 'D', ABCD), 5)).toBe('BCDAB');
    expect(namesOf(addToRotation(swapped(), 'D', ABCD), 7)).toBe('CBADABC');
  });
});

describe('editing', () => {
  it.each([
    ['CBA', 'BACB'],
    ['CA', 'CACA'],
    ['ADC', 'CADC'],
    ['D', 'DDDD'],
  ])('on B’s turn, the order becomes %s: %s', (order, names) => {
    const chore = editChore(onB(), { rotation: [...order] }, ABCD);
    expect(chore.dueDay).toBe('2027-01-04');
    expect(namesOf(chore, 4)).toBe(names);
  });

  it('keeps the 31st when the chore is saved in February', () => {
    const { chore } = done(
      choreOf({ frequency: 'monthly', dueDay: '2027-01-31' }),
    );
    const edit = {
      xpValue: 20,
      frequency: 'monthly',
      dueAt: chore.dueAt,
    } as const;
    expect(done(editChore(chore, edit, ABC)).chore.dueDay).toBe('2027-03-31');
    const moved = editChore(chore, { dueDay: '2027-02-15' }, ABC);
    expect(done(moved).chore.dueDay).toBe('2027-03-15');
  });

  it('refuses strangers, and a starter outside the order', () => {
    expect(() => choreOf({ rotation: ['A', 'Z'] })).toThrow('not in this flat');
    expect(() => choreOf({ rotation: ['A'], assigneeId: 'B' })).toThrow(
      'must be in the rotation',
    );
  });
});

describe('swapping', () => {
  it('gives C, B, A, and then the old order', () => {
    expect(swapped().turn).toBe(0);
    expect(namesOf(swapped(), 6)).toBe('CBAABC');
    expect(namesOf(swapTurn(choreOf(), { userId: 'B' }, ABC), 6)).toBe(
      'BACABC',
    );
  });

  it('allows one at a time', () => {
    const turns = play(swapped(), 4);
    for (const chore of turns.slice(0, 3)) {
      expect(() => swapTurn(chore, { userId: 'B' }, ABC)).toThrow('open swap');
    }
    expect(swapTurn(turns[3]!, { userId: 'B' }, ABC).assigneeId).toBe('B');
  });

  it('needs another member of the rotation', () => {
    expect(() => swapTurn(choreOf(), { userId: 'A' }, ABC)).toThrow('already');
    expect(() => swapTurn(choreOf(), { userId: 'D' }, ABCD)).toThrow(
      'not in the rotation',
    );
  });

  it.each([
    [0, 'A', 'BCBC'],
    [0, 'C', 'ABAB'],
    [0, 'B', 'CAAC'],
    [1, 'A', 'BCBC'],
    [1, 'C', 'BABA'],
    [1, 'B', 'AACA'],
    [2, 'A', 'CBCB'],
    [2, 'C', 'ABAB'],
  ])('%i turns in, %s leaves: %s', (turns, leaver, names) => {
    const chore = play(swapped(), turns + 1).at(-1)!;
    expect(namesOf(dropFromChore(chore, leaver, without(leaver)), 4)).toBe(
      names,
    );
  });

  it('is cancelled by reordering, but not by other edits', () => {
    const edited = (edit) => namesOf(editChore(swapped(), edit, ABC), 5);
    expect(edited({ rotation: [...'BAC'] })).toBe('CBACB');
    expect(edited({ rotation: [...'ABC'], title: 'Glass' })).toBe('CBAAB');
  });
});

describe('being away', () => {
  const until = (to) => ({ from: '2027-01-01', to });

  it('passes the turn on, and the order goes on from there', () => {
    const flat = flatOf('ABC', { B: { from: '2027-01-11', to: '2027-01-11' } });
    expect(namesOf(choreOf(), 5, flat)).toBe('ACABC');
  });

  it('applies at once, and coming back early does not take the turn back', () => {
    const passed = applyAbsences(
      choreOf(),
      flatOf('ABC', { A: until('2027-01-04') }),
    );
    expect(passed).toMatchObject({ assigneeId: 'B', dueDay: '2027-01-04' });
    expect(applyAbsences(passed, ABC)).toBe(passed);
  });

  it('applies after a swap', () => {
    const flat = flatOf('ABC', { C: until('2027-01-05') });
    expect(swapTurn(choreOf(), { userId: 'C' }, flat).assigneeId).toBe('B');
  });

  it('gives the turn to the first one back when everyone is away', () => {
    const flat = flatOf('ABC', {
      A: until('2027-01-09'),
      B: until('2027-01-08'),
      C: until('2027-01-06'),
    });
    const chore = applyAbsences(choreOf(), flat);
    expect(chore).toMatchObject({ assigneeId: 'C', dueDay: '2027-01-04' });
    expect(choreReminderOf(chore, flat)).toBeNull();
  });

  it('leaves one person’s chore with them, marked and silent', () => {
    const flat = flatOf('ABC', { A: until('2027-01-05') });
    const chore = choreOf({ rotation: [], assigneeId: 'A' });
    expect(applyAbsences(chore, flat)).toBe(chore);
    expect(isAssigneeAway(chore, flat)).toBe(true);
    expect(choreReminderOf(chore, flat)).toBeNull();
  });
});
