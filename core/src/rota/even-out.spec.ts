import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../calendar/index.ts';
import { handOverTurn, loadsOf, proposeEvenOut, rotaOf } from '../index.ts';
import { ABC, choreOf, done, flatOf } from '../chores/testing/scenes.ts';

const efforts = (leads): any =>
  Object.entries(leads).map(([userId, lead]) => ({
    userId,
    doneXp: 200 + Number(lead),
    fairXp: 200,
  }));

function evenedOut(chores, flat = ABC, standing = []) {
  const { handovers } = proposeEvenOut(chores, flat, standing);
  return chores.map((chore) => {
    const handover = handovers.find(({ choreId }) => choreId === chore.id);
    return handover ? handOverTurn(chore, handover, flat) : chore;
  });
}
const holders = (chores) => chores.map(({ assigneeId }) => assigneeId).join('');
const linked = (chore) => ({ ...chore, sharedRotationId: 'pair' });

describe('among equally even answers', () => {
  // Four turns among three: whoever starts has two.
  it.each([
    [{ A: 163, B: -100, C: -63 }, 'BC'],
    [{ A: 163, B: -63, C: -100 }, 'CB'],
    [{ A: -50, B: 70, C: -20 }, 'AC'],
  ])('those behind get the most: %j', (leads, expected) => {
    const chores = [choreOf({ xpValue: 30 }), choreOf({ xpValue: 10 })];
    expect(holders(evenedOut(chores, ABC, efforts(leads)))).toBe(expected);
  });

  it('nobody gets a chore twice running, even if they are behind', () => {
    const afterC = () =>
      done(choreOf({ assigneeId: 'C', dueDay: '2026-12-28' })).chore;
    const standing = efforts({ A: 50, B: 50, C: -100 });
    const evened = evenedOut([afterC(), afterC()], ABC, standing);
    expect([...holders(evened)].sort()).toEqual(['A', 'B']);
  });

  it('an even rota is left alone, whoever is ahead', () => {
    const chores = [choreOf(), choreOf({ assigneeId: 'B' })];
    const standing = efforts({ A: 163, B: 0, C: -163 });
    expect(proposeEvenOut(chores, ABC, standing).handovers).toEqual([]);
  });
});

describe('chores that go round together', () => {
  it('move by the same number of places when one is a turn ahead', () => {
    const pair = [done(linked(choreOf())).chore, linked(choreOf())];
    const own = choreOf({ rotation: [], assigneeId: 'A', xpValue: 30 });
    const heavy = { ...own, frequency: 'once' };
    const evened = evenedOut([...pair, heavy], ABC);
    expect(['CB', 'AC']).toContain(holders(evened.slice(0, 2)));
  });

  it('stay in step, and the proposal is never worse than it says', () => {
    const input = fc.record({
      xpValue: fc.integer({ min: 1, max: 50 }),
      assigneeId: fc.constantFrom(...'ACD'),
      dueDay: fc
        .integer({ min: -1, max: 12 })
        .map((days) => addDays(ABC.today, days)),
    });
    const heaviest = (loads) =>
      Math.max(...loads.map((load) => load.heaviestWeekXp));
    const distance = ([a, b]) => (a.rotationIndex - b.rotationIndex + 4) % 4;
    fc.assert(
      fc.property(
        fc.array(input, { minLength: 2, maxLength: 6 }),
        fc.nat(20),
        fc.integer({ min: -200, max: 200 }),
        (inputs, daysAway, lead) => {
          const flat = flatOf('ABCD', {
            B: { from: ABC.today, to: addDays(ABC.today, daysAway) },
          });
          const standing = efforts({ A: lead, C: -lead });
          const chores: any = inputs
            .map((each) => choreOf(each, flat))
            .map((chore, at) => (at < 2 ? linked(chore) : chore));
          const { before, after } = proposeEvenOut(chores, flat, standing);
          const evened = evenedOut(chores, flat, standing);
          expect(distance(evened)).toBe(distance(chores));
          expect(heaviest(after)).toBeLessThanOrEqual(heaviest(before));
          expect(loadsOf(rotaOf(evened, flat))).toEqual(after);
        },
      ),
      { seed: 11, numRuns: 150 },
    );
  });
});
