import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../calendar/index.ts';
import type { Chore } from '../contract/index.ts';
import {
  handOverTurn,
  loadsOf,
  proposeEvenOut,
  rotaOf,
  suggestStarter,
  swapTurn,
} from '../index.ts';
import { ABC, choreOf, done, flatOf, on } from '../chores/testing/scenes.ts';

const MONDAY = '2027-01-04';

function evenedOut(chores: Chore[], flat = ABC) {
  const { handovers } = proposeEvenOut(chores, flat);
  return chores.map((chore) => {
    const handover = handovers.find(({ choreId }) => choreId === chore.id);
    return handover ? handOverTurn(chore, handover, flat) : chore;
  });
}

describe('the rota', () => {
  it('covers 28 days in weeks from Monday, marking overdue and away', () => {
    const flat = flatOf('ABC', { C: { from: '2027-01-06', to: '2027-01-08' } });
    const own = choreOf({
      rotation: [],
      assigneeId: 'C',
      dueDay: '2027-01-07',
    });
    const anyone = choreOf({ rotation: [], frequency: 'once' });
    const rota = rotaOf([choreOf(), own, anyone], on('2027-01-06', flat));

    expect(rota.map(({ from, to }) => `${from} ${to}`)).toEqual([
      '2027-01-06 2027-01-10',
      '2027-01-11 2027-01-17',
      '2027-01-18 2027-01-24',
      '2027-01-25 2027-01-31',
      '2027-02-01 2027-02-02',
    ]);
    expect(rota[0]!.shares).toMatchObject([
      { userId: 'A', turns: [{ isOverdue: true, isAway: false }] },
      { userId: 'B', turns: [] },
      { userId: 'C', turns: [{ isOverdue: false, isAway: true }] },
      { userId: null, xp: 10 },
    ]);
    expect(loadsOf(rota)).toEqual([
      { userId: 'A', xp: 20, heaviestWeekXp: 10 },
      { userId: 'B', xp: 20, heaviestWeekXp: 10 },
      { userId: 'C', xp: 50, heaviestWeekXp: 20 },
    ]);
  });
});

describe('evening out', () => {
  it('gives three people one of three rooms each, every week', () => {
    const rooms = [choreOf(), choreOf(), choreOf()];
    expect(proposeEvenOut(rooms, ABC).handovers).toHaveLength(2);
    const evened = evenedOut(rooms);
    for (const { shares } of rotaOf(evened, ABC)) {
      expect(shares.map(({ turns }) => turns.length)).toEqual([1, 1, 1, 0]);
    }
    expect(evened.map(({ rotation }) => rotation.join(''))).toEqual([
      'ABC',
      'ABC',
      'ABC',
    ]);
    expect(proposeEvenOut(evened, ABC).handovers).toEqual([]);
  });

  it('moves chores that go round together as one', () => {
    const pair = [choreOf(), choreOf()].map((chore) => ({
      ...chore,
      sharedRotationId: 'pair',
    }));
    const [first, second, third] = evenedOut([...pair, choreOf()]);
    expect(first!.assigneeId).toBe(second!.assigneeId);
    expect(third!.assigneeId).not.toBe(first!.assigneeId);
  });

  it('leaves overdue and swapped turns alone', () => {
    const overdue = () => choreOf({ dueDay: '2027-01-03' });
    const swapped = () => swapTurn(choreOf(), { userId: 'C' }, ABC);
    const chores = [overdue(), overdue(), swapped(), swapped()];
    expect(proposeEvenOut(chores, ABC).handovers).toEqual([]);
  });

  it('refuses a proposal that the chore has outrun', () => {
    const chore = choreOf();
    const handover = { choreId: chore.id, turn: 0, fromId: 'A', toId: 'C' };
    expect(() => handOverTurn(done(chore).chore, handover, ABC)).toThrow(
      'has changed',
    );
  });

  it('suggests the starter who is free', () => {
    const others = [choreOf(), choreOf({ assigneeId: 'B' })];
    expect(suggestStarter(choreOf(), others, ABC)).toBe('C');
    expect(suggestStarter(choreOf(), [], ABC)).toBe('A');
  });

  it('is never worse, and its “after” is the rota that follows', () => {
    const input = fc.record({
      xpValue: fc.integer({ min: 1, max: 50 }),
      frequency: fc.constantFrom('once', 'daily', 'weekly', 'monthly'),
      dueDay: fc
        .integer({ min: -5, max: 12 })
        .map((days) => addDays(MONDAY, days)),
      rotation: fc.shuffledSubarray([...'ABCD']),
    });
    const heaviest = (loads) =>
      Math.max(...loads.map((load) => load.heaviestWeekXp));
    fc.assert(
      fc.property(
        fc.array(input, { maxLength: 8 }),
        fc.nat(20),
        (inputs, daysAway) => {
          const flat = flatOf('ABCD', {
            B: { from: MONDAY, to: addDays(MONDAY, daysAway) },
          });
          const chores = inputs.map((each) => choreOf(each, flat));
          const { before, after } = proposeEvenOut(chores, flat);
          expect(heaviest(after)).toBeLessThanOrEqual(heaviest(before));
          expect(loadsOf(rotaOf(evenedOut(chores, flat), flat))).toEqual(after);
        },
      ),
      { seed: 7, numRuns: 150 },
    );
  });
});
