import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays, dayAt } from '../calendar/index.ts';
import type { Absence, Chore } from '../contract/index.ts';
import { RuleError } from '../rule-error.ts';
import {
  addToRotation,
  applyAbsences,
  completeTurn,
  dropFromChore,
  editChore,
  isAssigneeAway,
  isAwayOn,
  skipTurn,
  swapTurn,
  takeTurn,
  undoTurn,
  upcomingTurns,
  type UndoPoint,
} from './index.ts';
import { choreOf, done, flatOf, play, tapOn } from './testing/scenes.ts';

const PEOPLE = [...'ABCDE'];
const person = fc.constantFrom(...PEOPLE);

// Each start is a few days before a clock change; Santiago's skips midnight.
const place = fc.constantFrom(
  { zone: 'Australia/Lord_Howe', start: '2027-09-29' },
  { zone: 'America/Santiago', start: '2027-09-01' },
  { zone: 'Europe/London', start: '2027-03-24' },
  { zone: 'Pacific/Kiritimati', start: '2028-01-29' },
);
const schedule = fc.record({
  frequency: fc.constantFrom('daily', 'weekly', 'monthly'),
  interval: fc.integer({ min: 1, max: 3 }),
  weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7]),
});
const step = fc.record({
  kind: fc.constantFrom(
    ...[
      'complete',
      'complete',
      'complete',
      'undo',
      'undo',
      'skip',
      'swap',
      'swap',
    ],
    ...[
      'take',
      'away',
      'away',
      'back',
      'join',
      'leave',
      'reorder',
      'reschedule',
    ],
  ),
  userId: person,
  days: fc.nat(9),
  order: fc.shuffledSubarray(PEOPLE),
  schedule,
});
const history = fc.record({
  place,
  schedule,
  order: fc.shuffledSubarray(PEOPLE),
  steps: fc.array(step, { maxLength: 40, size: 'max' }),
});

/** Plays a history, calling `check` after each step, and counts the steps that were not refused. */
function forEveryHistory(check: (state) => void) {
  const accepted = new Map<string, number>();
  fc.assert(
    fc.property(history, ({ place, schedule, order, steps }) => {
      const members = new Map<string, Absence | null>(
        PEOPLE.map((id) => [id, null]),
      );
      const flat = { timeZone: place.zone, members };
      let today = place.start;
      let chore = choreOf(
        { ...schedule, rotation: order, dueDay: today },
        flat,
      );
      let last: { before: Chore; point: UndoPoint } | undefined;

      const take = ({ kind, userId, days, order, schedule }): Chore => {
        if (kind === 'join') {
          if (!members.has(userId)) members.set(userId, null);
          return addToRotation(chore, userId, flat);
        }
        if (!members.has(userId)) throw new RuleError('missing', 'Not here');
        switch (kind) {
          case 'complete':
          case 'skip': {
            today = addDays(today, days);
            const finish = kind === 'skip' ? skipTurn : completeTurn;
            const result = finish(chore, tapOn(today, userId, flat), flat);
            if (!('chore' in result)) return chore;
            last = { before: chore, point: result.undoPoint };
            return result.chore;
          }
          case 'undo':
            return undoTurn(
              chore,
              last?.point,
              { userId, isAdmin: true },
              flat,
            );
          case 'swap':
            return swapTurn(chore, { userId }, flat);
          case 'take':
            return takeTurn(chore, { userId }, flat);
          case 'away':
            members.set(userId, { from: today, to: addDays(today, days * 4) });
            return applyAbsences(chore, flat);
          case 'back':
            members.set(userId, null);
            return applyAbsences(chore, flat);
          case 'leave':
            members.delete(userId);
            return dropFromChore(chore, userId, flat);
          case 'reorder':
            return editChore(
              chore,
              { rotation: order.filter((id) => members.has(id)) },
              flat,
            );
          default:
            return editChore(chore, schedule, flat);
        }
      };

      for (const step of steps) {
        const previous = chore;
        try {
          chore = take(step);
        } catch (error) {
          if (error instanceof RuleError) continue;
          throw error;
        }
        accepted.set(step.kind, (accepted.get(step.kind) ?? 0) + 1);
        check({ ...step, previous, chore, flat, today, last });
      }
    }),
    { seed: 2027, numRuns: 300 },
  );
  expect(accepted.size).toBe(11);
  expect(Math.min(...accepted.values())).toBeGreaterThan(15);
}

describe('after any history', () => {
  it('the assignee is an active member or nobody, and the record is whole', () => {
    forEveryHistory(({ chore, flat }) => {
      const { assigneeId, rotation, rotationIndex, swap } = chore;
      expect(assigneeId === null || flat.members.has(assigneeId)).toBe(true);
      expect(rotation.filter((id) => flat.members.has(id))).toEqual([
        ...new Set(rotation),
      ]);
      expect(dayAt(new Date(chore.dueAt), flat.timeZone)).toBe(chore.dueDay);
      expect(chore.assignment === 'rotation').toBe(rotation.length > 0);
      if (swap !== null) {
        expect(rotation).toEqual(
          expect.arrayContaining([swap.giverId, swap.takerId]),
        );
      } else if (rotation.length > 0) {
        expect(rotation[rotationIndex]).toBe(assigneeId);
      }
    });
  });

  it('a rotation’s turn goes to someone away only if everyone is', () => {
    forEveryHistory(({ kind, previous, chore, flat }) => {
      if (kind === 'undo' || chore === previous) return;
      if (!isAssigneeAway(chore, flat)) return;
      expect(
        chore.rotation.filter((id) => !isAwayOn(flat, id, chore.dueDay)),
      ).toEqual([]);
    });
  });

  it('undo restores exactly', () => {
    forEveryHistory(({ kind, chore, last }) => {
      if (kind === 'undo') {
        expect(chore).toEqual({ ...last.before, undoBy: null });
      }
    });
  });

  it('joiners, other people leaving and edits do not move the turn', () => {
    forEveryHistory(({ kind, previous, chore, flat }) => {
      if (!['join', 'leave', 'reorder', 'reschedule'].includes(kind)) return;
      expect([chore.dueDay, chore.turn]).toEqual([
        previous.dueDay,
        previous.turn,
      ]);
      const cancelsSwap = kind === 'leave' && chore.swap !== previous.swap;
      const stays = chore.rotation.includes(previous.assigneeId);
      if (stays && !cancelsSwap && !isAssigneeAway(previous, flat)) {
        expect(chore.assigneeId).toBe(previous.assigneeId);
      }
    });
  });

  it('the preview is what then happens', () => {
    forEveryHistory(({ chore, flat, today }) => {
      let real = { ...chore, lastCompletion: null };
      for (const { turn, dueDay, assigneeId } of upcomingTurns(
        chore,
        flat,
        today,
        { count: 5 },
      )) {
        expect([real.turn, real.dueDay, real.assigneeId]).toEqual([
          turn,
          dueDay,
          assigneeId,
        ]);
        real = done(real, dueDay < today ? today : dueDay, 'A', flat).chore;
      }
    });
  });
});

it('with no interruptions, turn counts differ by at most one, a swap included', () => {
  const order = fc.shuffledSubarray(PEOPLE, { minLength: 2 });
  fc.assert(
    fc.property(
      place,
      schedule,
      order,
      fc.integer({ min: 5, max: 60 }),
      fc.nat(4),
      ({ zone, start }, schedule, rotation, count, partner) => {
        const flat = flatOf('ABCDE', {}, zone);
        let chore = choreOf({ ...schedule, rotation, dueDay: start }, flat);
        const userId = rotation[partner];
        if (partner > 0 && userId) chore = swapTurn(chore, { userId }, flat);
        const turns = play(chore, count, flat);
        const counts = rotation.map(
          (id) => turns.filter(({ assigneeId }) => assigneeId === id).length,
        );
        expect(Math.max(...counts) - Math.min(...counts)).toBeLessThanOrEqual(
          1,
        );
      },
    ),
    { seed: 11, numRuns: 200 },
  );
});
