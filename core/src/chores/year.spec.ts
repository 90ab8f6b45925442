import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, dayAt } from '../calendar/index.ts';
import type { Chore } from '../contract/index.ts';
import { phrase } from '../language/index.ts';
import { RuleError } from '../rule-error.ts';
import { sumOf } from '../sum.ts';
import {
  addToRotation,
  applyPresence,
  companionsOf,
  completeTurn,
  dropFromChore,
  editChore,
  forgiveTurn,
  giveTurnBack,
  hasMoved,
  keepInStep,
  markNeeded,
  meetCompanions,
  mergeInChore,
  mergeInStanding,
  nextTurnsOf,
  reviseInStep,
  settleChore,
  skipTurn,
  swapTurn,
  takeTurn,
  turnDebtsOf,
  undoTurn,
  type UndoPoint,
} from '../index.ts';
import { choreOf, done, flatOf, on, play, tapOn } from './testing/scenes.ts';

const PEOPLE = [...'ABCDE'];
const YEARS = 10;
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
  at: fc.nat(3),
  userId: fc.constantFrom(...PEOPLE),
  otherId: fc.constantFrom(...PEOPLE),
  offset: fc.integer({ min: -8, max: 8 }),
  days: fc.nat(14),
  order: fc.shuffledSubarray(PEOPLE),
  schedule,
});
const start = fc.record({
  schedule,
  order: fc.shuffledSubarray(PEOPLE, { minLength: 2 }),
});
const year = fc.record({
  place,
  linked: start,
  alone: start,
  days: fc.array(fc.array(step, { maxLength: 4 }), {
    minLength: 365,
    maxLength: 365,
  }),
});

type Tally = Record<string, number>;

function mergedTally(tally: Tally, { fromId, intoId }): Tally {
  const { [fromId]: turns = 0, ...rest } = tally;
  return { ...rest, [intoId]: (rest[intoId] ?? 0) + turns };
}

const mergedLast = ({ before, point, tally }, merge) => ({
  before: mergeInChore(before, merge),
  point: mergeInStanding(point, merge),
  tally: mergedTally(tally, merge),
});

/** One chore, beside a tally of turns that is kept without reading the chore's balances. */
class Life {
  home: Home;
  chore: Chore;
  tally: Tally = {};
  last?: { before: Chore; point: UndoPoint; tally: Tally };
  #taps = 0;

  constructor(home: Home, { schedule, order }, sharedRotationId) {
    const { flat } = home;
    const input = { ...schedule, rotation: order, dueDay: flat.today };
    this.home = home;
    this.chore = { ...choreOf(input, flat), sharedRotationId };
  }

  get flat() {
    return this.home.flat;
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

  take({ kind, userId, otherId, days, order }): Chore {
    const { chore, flat } = this;
    const admin = { userId, isAdmin: true };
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
      case 'rename':
        return editChore(chore, { title: `Bins ${days}` }, flat);
      default:
        return this.finish(kind, userId);
    }
  }

  /** One that `follows` a linked chore may change hands to stay in step. */
  become(chore: Chore, { kind, userId, otherId }, follows: boolean): void {
    const previous = this.chore;
    this.chore = chore;
    if (kind === 'merge') {
      const merge = { fromId: userId, intoId: otherId };
      this.tally = mergedTally(this.tally, merge);
      this.last &&= mergedLast(this.last, merge);
    }
    if (previous.rotation.some((id) => !chore.rotation.includes(id))) {
      this.lapse(chore);
    }
    const keepsTurn =
      !follows &&
      ['join', 'reorder', 'rename'].includes(kind) &&
      chore.rotation.includes(previous.assigneeId) &&
      this.isHome(previous.assigneeId, this.dayToBeHome);
    if (keepsTurn) expect(chore.assigneeId).toBe(previous.assigneeId);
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

/** A flat with three chores that go round together, and one that does not. */
class Home {
  flat;
  lives: Life[];

  constructor({ place, linked, alone }) {
    this.flat = on(place.start, flatOf(PEOPLE.join(''), {}, place.zone));
    this.lives = [
      ...[1, 2, 3].map(() => new Life(this, linked, 'set')),
      new Life(this, alone, null),
    ];
  }

  get chores(): Chore[] {
    return this.lives.map(({ chore }) => chore);
  }

  /** The chores that a step changes, found as the server finds them. */
  take(step): Chore[] {
    const { kind, at, userId, otherId, offset, days, schedule } = step;
    const { chores, flat } = this;
    const before = chores[at]!;
    const companions = companionsOf(before, chores);
    if (kind === 'join') {
      if (!flat.members.has(userId)) {
        flat.members.set(userId, flatOf(userId).members.get(userId));
      }
      const add = (chore) => addToRotation(chore, userId, flat);
      return reviseInStep([before, ...companions], add, flat);
    }
    const member = flat.members.get(userId);
    if (!member) throw new RuleError('missing', phrase('missing', 'Not here'));
    const from = addDays(flat.today, offset);
    switch (kind) {
      case 'away':
        member.absences = [
          ...member.absences,
          { from, to: addDays(from, days) },
        ];
        return this.followPresence();
      case 'cancelTrip':
        member.absences = member.absences.slice(0, -1);
        return this.followPresence();
      case 'moveIn':
        member.stays = [{ from, to: null }];
        return this.followPresence();
      case 'merge': {
        if (userId === otherId || !flat.members.has(otherId)) {
          throw new RuleError('invalid', phrase('noPair', 'No pair'));
        }
        flat.members.delete(userId);
        const merge = { fromId: userId, intoId: otherId };
        return chores.map((chore) =>
          applyPresence(mergeInChore(chore, merge), flat),
        );
      }
      case 'leave': {
        flat.members.delete(userId);
        const drop = (chore) => dropFromChore(chore, userId, flat);
        return reviseInStep(chores, drop, flat);
      }
      case 'reschedule':
        return [before, ...companions].map((chore) =>
          editChore(chore, schedule, flat),
        );
    }
    const after = this.lives[at]!.take(step);
    if (after.turn > before.turn) return meetCompanions(after, chores, flat);
    const isEdit = kind === 'reorder' || kind === 'setTurn';
    return [
      after,
      ...(isEdit && hasMoved({ before, after })
        ? companionsOf(after, chores).map((other) =>
            keepInStep(other, { before, after }, flat),
          )
        : []),
    ];
  }

  followPresence(): Chore[] {
    return this.chores.map((chore) => {
      const settled = applyPresence(chore, this.flat);
      expect(settled.rotationIndex).toBe(chore.rotationIndex);
      return settled;
    });
  }

  /** False when the step is refused, as many are. */
  live(step): boolean {
    const previous = this.chores;
    let changed: Chore[];
    try {
      changed = this.take(step);
    } catch (error) {
      if (error instanceof RuleError) return false;
      throw error;
    }
    this.lives.forEach((life, at) => {
      const chore = changed.find(({ id }) => id === life.chore.id);
      if (!chore) return;
      const follows =
        step.kind === 'join' ? !!chore.sharedRotationId : at !== step.at;
      life.become(chore, step, follows);
      life.check();
    });
    this.checkInStep(previous, step.kind);
    return true;
  }

  /** Linked chores have one order. On one due day they have one place, once they have arrived there by a tick or a skip. */
  checkInStep(previous: Chore[], kind: string): void {
    const { chores } = this;
    chores.forEach((chore, at) => {
      for (const other of companionsOf(chore, chores)) {
        expect(other.rotation).toEqual(chore.rotation);
        if (chore.dueDay === null || other.dueDay !== chore.dueDay) continue;
        const [was, otherWas] = [
          previous[at]!,
          previous[chores.indexOf(other)]!,
        ];
        const wereTogether =
          was.dueDay === otherWas.dueDay &&
          was.rotationIndex === otherWas.rotationIndex;
        if (chore.turn > was.turn || (wereTogether && kind !== 'undo')) {
          expect(other.rotationIndex, kind).toBe(chore.rotationIndex);
        }
      }
    });
  }
}

it('keeps every rule at each step of a year of covers, swaps, trips, moves, edits, skips and undos', () => {
  const accepted: Tally = {};
  for (const { days, ...start } of fc.sample(year, {
    seed: 2027,
    numRuns: YEARS,
  })) {
    const home = new Home(start);
    for (const steps of days) {
      for (const life of home.lives) {
        life.chore = settleChore(life.chore, home.flat);
        life.check();
      }
      for (const step of steps) {
        if (home.live(step)) {
          accepted[step.kind] = (accepted[step.kind] ?? 0) + 1;
        }
      }
      home.flat = on(addDays(home.flat.today, 1), home.flat);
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
