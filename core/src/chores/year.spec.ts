import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, dayAt } from '../calendar/index.ts';
import type { Chore } from '../contract/index.ts';
import { RuleError } from '../rule-error.ts';
import { sumOf } from '../sum.ts';
import {
  addToRotation,
  applyPresence,
  completeTurn,
  dropFromChore,
  editChore,
  forgiveTurn,
  giveTurnBack,
  markNeeded,
  mergeInChore,
  nextTurnsOf,
  settleChore,
  skipTurn,
  swapTurn,
  takeTurn,
  turnDebtsOf,
  undoTurn,
  type UndoPoint,
} from './index.ts';
import { choreOf, done, flatOf, on, play, tapOn } from './testing/scenes.ts';

const PEOPLE = [...'ABCDE'];
const YEARS = 20;
const WEIGHTS = {
  complete: 6,
  cover: 4,
  skip: 1,
  undo: 3,
  swap: 3,
  giveBack: 1,
  forgive: 3,
  take: 1,
  needed: 1,
  away: 3,
  cancelTrip: 1,
  join: 2,
  leave: 1,
  moveIn: 1,
  merge: 1,
  reorder: 1,
  setTurn: 1,
  reschedule: 1,
  rename: 1,
};

// Each start is a few days before a clock change; Santiago's skips midnight.
const place = fc.constantFrom(
  { zone: 'Australia/Lord_Howe', start: '2027-09-29' },
  { zone: 'America/Santiago', start: '2027-09-01' },
  { zone: 'Europe/London', start: '2027-03-24' },
  { zone: 'Pacific/Kiritimati', start: '2028-01-29' },
);
const calendar = {
  interval: fc.integer({ min: 1, max: 3 }),
  weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7]),
  weeksOfMonth: fc.subarray([1, 3, -1]),
};
const schedule = fc.record({
  ...calendar,
  frequency: fc.constantFrom('daily', 'daily', 'weekly', 'monthly', 'needed'),
  repeatFrom: fc.constantFrom('due', 'due', 'done'),
  passesOn: fc.constantFrom('turn', 'turn', 'week', 'month'),
});
const step = fc.record({
  kind: fc.constantFrom(
    ...Object.entries(WEIGHTS).flatMap(([kind, n]) => Array(n).fill(kind)),
  ),
  userId: fc.constantFrom(...PEOPLE),
  otherId: fc.constantFrom(...PEOPLE),
  offset: fc.integer({ min: -8, max: 8 }),
  days: fc.nat(14),
  order: fc.shuffledSubarray(PEOPLE),
  schedule,
});
const year = fc.record({
  place,
  schedule,
  order: fc.shuffledSubarray(PEOPLE, { minLength: 2 }),
  days: fc.array(fc.array(step, { maxLength: 2 }), {
    minLength: 365,
    maxLength: 365,
  }),
});

type Tally = Record<string, number>;

/** One chore in a flat, beside a tally of turns that is kept without reading the chore's balances. */
class Life {
  flat;
  chore: Chore;
  tally: Tally = {};
  last?: { before: Chore; point: UndoPoint; tally: Tally };
  #taps = 0;

  constructor({ place, schedule, order }) {
    this.flat = on(place.start, flatOf(PEOPLE.join(''), {}, place.zone));
    const input = { ...schedule, rotation: order, dueDay: place.start };
    this.chore = choreOf(input, this.flat);
  }

  isHome(userId: string, day: string): boolean {
    const { stays, absences } = this.flat.members.get(userId);
    const hasMovedIn = (stays[0].from ?? day) <= day;
    return (
      hasMovedIn && !absences.some(({ from, to }) => from <= day && day <= to)
    );
  }

  count(creditedId: string, ownerId: string): void {
    this.tally = { ...this.tally };
    this.tally[creditedId] = (this.tally[creditedId] ?? 0) + 1;
    this.tally[ownerId] = (this.tally[ownerId] ?? 0) - 1;
  }

  /** What lapses only ever brings a balance nearer to zero, and by no more than what left. */
  lapse({ rotation, turnBalances }: Chore): void {
    const gone = Object.entries(this.tally).filter(
      ([id]) => !rotation.includes(id),
    );
    const shrunk = rotation.map((id) => {
      const [before = 0, after = 0] = [this.tally[id], turnBalances[id]];
      expect(after * before >= 0 && Math.abs(after) <= Math.abs(before)).toBe(
        true,
      );
      return Math.abs(before - after);
    });
    expect(sumOf(shrunk)).toBe(Math.abs(sumOf(gone.map(([, turns]) => turns))));
    this.tally = turnBalances;
  }

  finish(kind: string, userId: string): Chore {
    const { chore, flat, tally } = this;
    const noon = tapOn(flat.today, userId, flat).tappedAt.getTime();
    const tappedAt = new Date(noon + ((this.#taps += 1) % 9) * 300_000);
    const tap = { userId, tappedAt, cover: kind === 'cover' };
    const result = (kind === 'skip' ? skipTurn : completeTurn)(
      chore,
      tap,
      flat,
    );
    if (!('chore' in result)) return chore;
    this.last = { before: chore, point: result.undoPoint, tally };
    if (kind !== 'skip' && chore.assignment === 'rotation') {
      const covers = tap.cover && chore.rotation.includes(userId);
      this.count(covers ? userId : chore.assigneeId, chore.ownerId);
    }
    return result.chore;
  }

  take({ kind, userId, otherId, offset, days, order, schedule }): Chore {
    const { chore, flat } = this;
    const admin = { userId, isAdmin: true };
    if (kind === 'join') {
      if (!flat.members.has(userId)) {
        flat.members.set(userId, flatOf(userId).members.get(userId));
      }
      return addToRotation(chore, userId, flat);
    }
    const member = flat.members.get(userId);
    if (!member) throw new RuleError('missing', 'Not here');
    switch (kind) {
      case 'undo': {
        const undone = undoTurn(chore, this.last?.point, admin, flat);
        const { title } = chore;
        expect(undone).toEqual(
          settleChore({ ...this.last.before, title, undoBy: null }, flat),
        );
        this.tally = this.last.tally;
        return undone;
      }
      case 'swap':
        return swapTurn(chore, { userId }, flat);
      case 'giveBack':
        return giveTurnBack(chore, admin, flat);
      case 'forgive': {
        const debt = turnDebtsOf(chore).find(({ toId }) => toId === userId);
        const debtorId = debt?.fromId ?? otherId;
        const forgiven = forgiveTurn(chore, { userId: debtorId }, admin, flat);
        this.count(debtorId, userId);
        return forgiven;
      }
      case 'take':
        return takeTurn(chore, { userId }, flat);
      case 'needed':
        return markNeeded(chore, undefined, flat);
      case 'away':
      case 'cancelTrip': {
        const from = addDays(flat.today, offset);
        member.absences =
          kind === 'away'
            ? [...member.absences, { from, to: addDays(from, days) }]
            : member.absences.slice(0, -1);
        const settled = applyPresence(chore, flat);
        expect(settled.rotationIndex).toBe(chore.rotationIndex);
        return settled;
      }
      case 'moveIn':
        member.stays = [{ from: addDays(flat.today, offset), to: null }];
        return applyPresence(chore, flat);
      case 'merge': {
        const isPair = [userId, otherId].every((id) =>
          chore.rotation.includes(id),
        );
        if (!isPair || userId === otherId) {
          throw new RuleError('invalid', 'No pair');
        }
        flat.members.delete(userId);
        const { [userId]: turns = 0, ...rest } = this.tally;
        this.tally = { ...rest, [otherId]: (rest[otherId] ?? 0) + turns };
        const merge = { fromId: userId, intoId: otherId };
        return applyPresence(mergeInChore(chore, merge), flat);
      }
      case 'leave':
        flat.members.delete(userId);
        return dropFromChore(chore, userId, flat);
      case 'reorder': {
        const rotation = order.filter((id) => flat.members.has(id));
        return editChore(
          chore,
          { rotation, ...(rotation.length === 0 && { assigneeId: null }) },
          flat,
        );
      }
      case 'setTurn':
        return editChore(
          chore,
          { rotation: chore.rotation, assigneeId: userId },
          flat,
        );
      case 'reschedule':
        return editChore(chore, schedule, flat);
      case 'rename':
        return editChore(chore, { title: `Bins ${days}` }, flat);
      default:
        return this.finish(kind, userId);
    }
  }

  /** False when the step is refused, as many are. */
  live(step): boolean {
    const previous = this.chore;
    try {
      this.chore = this.take(step);
    } catch (error) {
      if (error instanceof RuleError) return false;
      throw error;
    }
    const { chore } = this;
    if (previous.rotation.some((id) => !chore.rotation.includes(id))) {
      this.lapse(chore);
    }
    const keepsTurn =
      ['join', 'reorder', 'rename'].includes(step.kind) &&
      chore.rotation.includes(previous.assigneeId) &&
      this.isHome(previous.assigneeId, this.dayToBeHome);
    if (keepsTurn) expect(chore.assigneeId).toBe(previous.assigneeId);
    return true;
  }

  get dayToBeHome(): string {
    return [this.chore.dueDay ?? '', this.flat.today].sort()[1]!;
  }

  check(): void {
    const { chore, flat, tally } = this;
    const { rotation, assigneeId, turnBalances, dueAt, dueDay } = chore;
    expect(settleChore(chore, flat)).toBe(chore);
    expect(sumOf(Object.values(turnBalances))).toBe(0);
    expect(PEOPLE.map((id) => turnBalances[id] ?? 0)).toEqual(
      PEOPLE.map((id) => tally[id] ?? 0),
    );
    expect(rotation.filter((id) => flat.members.has(id))).toEqual([
      ...new Set(rotation),
    ]);
    expect(assigneeId === null || flat.members.has(assigneeId)).toBe(true);
    expect(dueAt && dayAt(new Date(dueAt), flat.timeZone)).toBe(dueDay);
    const atHome = rotation.filter((id) => this.isHome(id, this.dayToBeHome));
    if (atHome.length > 0) expect(atHome).toContain(assigneeId);

    const forecast = nextTurnsOf(chore, flat, 4);
    let real = chore;
    const lived = forecast.map(() => {
      const { dueDay, ownerId, assigneeId } = real;
      const day = [dueDay ?? '', flat.today].sort()[1];
      real = done({ ...real, lastCompletion: null }, day, 'A', flat).chore;
      return { dueDay, ownerId, assigneeId };
    });
    expect(lived).toEqual(forecast);
  }
}

it('keeps every rule at each step of a year of covers, swaps, trips, moves, edits, skips and undos', () => {
  const accepted: Tally = {};
  for (const { days, ...start } of fc.sample(year, {
    seed: 2027,
    numRuns: YEARS,
  })) {
    const life = new Life(start);
    for (const steps of days) {
      life.chore = settleChore(life.chore, life.flat);
      life.check();
      for (const step of steps) {
        if (!life.live(step)) continue;
        accepted[step.kind] = (accepted[step.kind] ?? 0) + 1;
        life.check();
      }
      life.flat = on(addDays(life.flat.today, 1), life.flat);
    }
  }
  for (const kind of Object.keys(WEIGHTS)) {
    expect(accepted[kind], kind).toBeGreaterThan(10);
  }
}, 120_000);

it('with no interruptions, turn counts differ by at most one, a swap included', () => {
  fc.assert(
    fc.property(
      place,
      fc.record({
        ...calendar,
        frequency: fc.constantFrom('daily', 'weekly', 'monthly'),
      }),
      fc.shuffledSubarray(PEOPLE, { minLength: 2 }),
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
