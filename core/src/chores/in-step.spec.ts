import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { Chore } from '../contract/index.ts';
import {
  addToRotation,
  dropFromChore,
  editChore,
  keepInStep,
  reviseInStep,
} from '../index.ts';
import { choreOf, done, flatOf } from './testing/scenes.ts';

const PEOPLE = [...'ABCDE'];
const step = fc.record({
  kind: fc.constantFrom('tick', 'cover', 'join', 'leave', 'order', 'setTurn'),
  at: fc.nat(2),
  userId: fc.constantFrom(...PEOPLE),
  order: fc.shuffledSubarray(PEOPLE, { minLength: 2 }),
});

const earliestTurnOf = (chores: Chore[]) =>
  Math.min(...chores.map(({ turn }) => turn));

it('keeps chores that go round together with one owner each week, whatever is ticked, edited or who moves', () => {
  fc.assert(
    fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
      const flat = flatOf('ABCDE');
      let chores = [0, 1, 2].map((): Chore => ({
        ...choreOf({ rotation: [...'ABC'] }, flat),
        sharedRotationId: 'set',
      }));
      const tick = (chore, userId?, cover = false) =>
        done({ ...chore, lastCompletion: null }, undefined, userId, flat, {
          cover,
        }).chore;

      for (const { kind, at, userId, order } of steps) {
        const before = chores[at]!;
        if (kind === 'tick' || kind === 'cover') {
          // They are ticked on their own, but none is left weeks behind.
          if (before.turn > earliestTurnOf(chores)) continue;
          chores[at] = tick(before, userId, kind === 'cover');
        } else if (kind === 'join' || kind === 'leave') {
          if (kind === 'leave' && before.rotation.length <= 2) continue;
          const rule = kind === 'join' ? addToRotation : dropFromChore;
          chores = reviseInStep(
            chores,
            (chore) => rule(chore, userId, flat),
            flat,
          );
        } else {
          if (kind === 'setTurn' && !before.rotation.includes(userId)) continue;
          const edit =
            kind === 'order'
              ? { rotation: order }
              : { rotation: before.rotation, assigneeId: userId };
          const after = editChore(before, edit, flat);
          chores = chores.map((other) =>
            other === before
              ? after
              : keepInStep(other, { before, after }, flat),
          );
        }
        const week = Math.max(...chores.map(({ turn }) => turn));
        const owners = chores.map(
          (chore) => (chore.turn < week ? tick(chore) : chore).ownerId,
        );
        expect(new Set(owners).size).toBe(1);
      }
    }),
    { seed: 15, numRuns: 100 },
  );
});
