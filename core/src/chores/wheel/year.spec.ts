import assert from 'node:assert/strict';
import { expect, it } from 'vitest';
import {
  addDays,
  archiveChore,
  completeTurn,
  isHomeOn,
  moveTurn,
  nextDueDay,
  nextTurnsOf,
  pauseChore,
  resumeChore,
  RuleError,
  startOfWeek,
  staysHereOn,
  sumOf,
  swapTurn,
  undoTurn,
  weekdayOf,
  wheelOwnerOf,
} from '../../index.ts';
import { tapOn } from '../testing/scenes.ts';
import { WheelFlat } from '../testing/wheel-flat.ts';

function randomOf(seed: number) {
  let state = seed * 7_919 + 104_729;
  const below = (limit) => (state = (state * 48_271) % 2_147_483_647) % limit;
  return { below, pick: (items) => items[below(items.length)] };
}

const weekFrom = (monday) =>
  [0, 1, 2, 3, 4, 5, 6].map((at) => addDays(monday, at));
const onDays = (...weekdays) => ({ weekdays, dueDay: '2027-01-04' });
const weekly = (count) =>
  Array.from({ length: count }, (_, at) => ({
    ...onDays(7 - (at % 7)),
    xpValue: 5 + 5 * at,
  }));

/** Who owns what in the round that lies `ahead` weeks from now, by the chores' own weekdays. */
function roundOf(
  { today, chores, wheel, household }: WheelFlat,
  ahead: number,
) {
  const days = weekFrom(addDays(startOfWeek(today), 7 * ahead));
  const people = [...household.members.values()].filter(
    (person) =>
      (wheel.order?.includes(person.userId) ?? true) &&
      staysHereOn(person, days[0]),
  );
  const daysHome = people.map(
    (person) => days.filter((day) => isHomeOn(person, day)).length,
  );
  const turns = chores
    .filter(({ status }) => status === 'pending')
    .flatMap(({ id, sharedRotationId, weekdays, pause, dealtFrom }) =>
      days
        .filter(
          (day) =>
            weekdays.includes(weekdayOf(day)) &&
            day >= (pause ? (pause.until ?? '9') : dealtFrom),
        )
        .map((day) => ({
          id,
          day,
          job: sharedRotationId ?? id,
          ownerId: wheelOwnerOf(wheel, id, day, household),
        })),
    );
  const ids = people.map(({ userId }) => userId);
  return {
    turns,
    order: wheel.order?.filter((id) => ids.includes(id)) ?? ids,
    homeIds: ids.filter((_, at) => daysHome[at] === 7),
    isClearCut: daysHome.every((count) => count % 7 === 0),
    isEveryoneHome: daysHome.every((count) => count === 7),
  };
}

/** A flat in which anything happens, beside a twin that has only the same people and jobs. */
class Year {
  flat: WheelFlat;
  twin: WheelFlat;
  random;
  tally: Record<string, number>;
  /** The people or jobs have changed since this round began. */
  hasChanged = false;
  newcomers = [...'NOPQRSTUVWXYZ'];

  constructor(names, jobs, seed, tally) {
    this.flat = new WheelFlat(names, jobs);
    this.twin = new WheelFlat(names, jobs);
    this.random = randomOf(seed);
    this.tally = tally;
  }

  count(name: string): void {
    this.tally[name] = (this.tally[name] ?? 0) + 1;
  }

  isHome(userId, day): boolean {
    const person = this.flat.household.members.get(userId);
    return !!person && isHomeOn(person, day);
  }

  finish(at: number, act: () => any): void {
    const before = this.flat.chores[at];
    const { chore, undoPoint } = act();
    const admin = { userId: 'A', isAdmin: true };
    assert.deepEqual(undoTurn(chore, undoPoint, admin, this.flat.household), {
      ...before,
      undoBy: null,
    });
  }

  /** Promise 5. Someone who leaves counts as away, so stand-ins may change with them. */
  changeBoth(apply: (flat: WheelFlat) => void, leaverId?: string): void {
    const { flat, twin } = this;
    const [before, dealt] = [roundOf(flat, 0).turns, roundOf(twin, 0).turns];
    [flat, twin].forEach(apply);
    this.hasChanged = true;
    before.forEach(({ id, day, ownerId }, at) => {
      if (
        leaverId &&
        (ownerId === leaverId || ownerId !== dealt[at]?.ownerId)
      ) {
        return;
      }
      assert.equal(wheelOwnerOf(flat.wheel, id, day, flat.household), ownerId);
      this.count('promise 5');
    });
  }

  /** A pause forgets which turn is open, so that the twin, where none is ever done, pauses alike. */
  pauseBoth(at: number, until?: string): void {
    const held = pauseChore(
      this.flat.chores[at],
      { until, now: this.flat.now },
      this.flat.household,
    );
    this.changeBoth((each) =>
      each.change(at, (chore, home) => ({
        ...pauseChore(chore, { now: each.now }, home),
        pause: held.pause,
      })),
    );
  }

  steps(): Record<string, [weight: number, take: () => unknown]> {
    const { flat, random } = this;
    const { below, pick } = random;
    const { today, household } = flat;
    const ids = [...household.members.keys()];
    const userId = pick(ids);
    const { absences, stays } = household.members.get(userId);
    const open = flat.chores.filter(({ status }) => status === 'pending');
    const at = flat.chores.indexOf(pick(open));
    const { dueDay, assigneeId } = flat.chores[at];
    const isNear = dueDay !== null && dueDay <= addDays(today, 3);
    const finish = (act) => () => isNear && this.finish(at, act);
    const onTurn = (rule) => () => (flat.chores[at] = rule(flat.chores[at]));
    const staying = [...household.members.values()].filter(
      (person) =>
        person.stays[0].to === null &&
        staysHereOn(person, today) &&
        (flat.wheel.order?.includes(person.userId) ?? true),
    );
    const from = below(2)
      ? startOfWeek(addDays(today, below(15)))
      : addDays(today, below(12) - 3);
    const trip = { from, to: addDays(from, pick([1, 3, 6, 6, 13])) };
    const later = addDays(today, below(2) * below(20));
    const weekday = 1 + below(7);
    return {
      tick: [30, finish(() => flat.tick(at, assigneeId))],
      favour: [4, finish(() => flat.tick(at, userId))],
      cover: [8, finish(() => flat.tick(at, userId, { cover: true }))],
      skip: [4, finish(() => flat.skip(at))],
      undo: [
        3,
        () => {
          flat.undo(at);
          flat.catchUp();
        },
      ],
      swap: [5, onTurn((chore) => swapTurn(chore, { userId }, household))],
      move: [
        4,
        onTurn((chore) =>
          moveTurn(chore, { dueDay: addDays(today, below(9)) }, household),
        ),
      ],
      trip: [3, () => flat.setTrips(userId, [...absences, trip])],
      cancel: [1, () => flat.setTrips(userId, absences.slice(0, -1))],
      pause: [0.5, () => this.pauseBoth(at, later > today ? later : undefined)],
      resume: [
        3,
        () =>
          !!flat.chores[at].pause &&
          this.changeBoth((each) => each.change(at, resumeChore)),
      ],
      add: [
        0.25,
        () =>
          this.changeBoth((each) =>
            each.add({ weekdays: [weekday], dueDay: today }),
          ),
      ],
      delete: [
        0.25,
        () =>
          open.length > 2 &&
          this.changeBoth((each) => each.change(at, archiveChore)),
      ],
      order: [
        0.25,
        () => {
          const order = flat.wheel.order ? null : [...ids].reverse();
          this.changeBoth((each) => each.edit({ order }));
        },
      ],
      moveIn: [
        0.5,
        () => {
          const name = ids.length < 9 && this.newcomers.pop();
          return !!name && this.changeBoth((each) => each.moveIn(name, later));
        },
      ],
      moveOut: [
        0.5,
        () =>
          staying.length > 2 &&
          (stays[0].from ?? '') <= today &&
          this.changeBoth((each) => each.leave(userId, later), userId),
      ],
    };
  }

  step(): void {
    const lots = Object.entries(this.steps()).flatMap(
      ([name, [weight, take]]) => Array(4 * weight).fill({ name, take }),
    );
    const { name, take } = this.random.pick(lots);
    try {
      if (take() === false) return;
    } catch (error) {
      if (error instanceof RuleError) return;
      throw error;
    }
    this.count(name);
    this.check();
  }

  /** What the rota said of the weeks ahead is not changed by their coming, a last day or the end of a pause included. */
  nextDay(): void {
    const { flat, twin } = this;
    const said = [1, 2].flatMap((ahead) => roundOf(flat, ahead).turns);
    for (const each of [flat, twin]) each.goTo(addDays(each.today, 1));
    if (weekdayOf(flat.today) === 1) this.hasChanged = false;
    for (const { id, day, ownerId } of said) {
      assert.equal(wheelOwnerOf(flat.wheel, id, day, flat.household), ownerId);
    }
    this.check();
  }

  checkRound(round, next, twins): void {
    const { turns, order, homeIds } = round;
    const idsOf = (each) => [each.order, each.turns.map(({ id }) => id)].join();
    if (
      round.isEveryoneHome &&
      next.isEveryoneHome &&
      idsOf(round) === idsOf(next)
    ) {
      turns.forEach(({ ownerId }, at) => {
        assert.equal(
          next.turns[at].ownerId,
          order[(order.indexOf(ownerId) + 1) % order.length],
        );
      });
      this.count('promise 1');
    }
    if (round.isClearCut && homeIds.length > 0) {
      const loads = homeIds.map(
        (id) =>
          new Set(
            turns.filter(({ ownerId }) => ownerId === id).map(({ job }) => job),
          ).size,
      );
      assert(Math.max(...loads) - Math.min(...loads) <= 1, `jobs of ${loads}`);
      this.count('promise 2');
    }
    if (round.isEveryoneHome) {
      assert.deepEqual(turns, twins.turns);
      this.count('promise 3');
    } else if (twins.isEveryoneHome) {
      turns.forEach(({ day, ownerId }, at) => {
        const dealtId = twins.turns[at].ownerId;
        const isMoved =
          !this.isHome(dealtId, day) &&
          order.some((id) => this.isHome(id, day));
        assert(isMoved ? this.isHome(ownerId, day) : ownerId === dealtId);
      });
      this.count('promise 4');
    }
  }

  checkChore(chore): void {
    const { household, today, wheel } = this.flat;
    const { id, dueDay, movedFrom, missed, swap, ownerId, assigneeId } = chore;
    assert.equal(sumOf(Object.values(chore.turnBalances)), 0);
    if (dueDay === null) return;
    assert(nextDueDay(chore, movedFrom ?? dueDay) > today);
    if (!swap && !movedFrom) {
      assert.equal(
        ownerId,
        wheelOwnerOf(wheel, id, dueDay, household) ?? ownerId,
      );
    }
    if (
      missed &&
      !swap &&
      this.isHome(ownerId, dueDay > today ? dueDay : today)
    ) {
      assert(assigneeId === ownerId || assigneeId !== missed.holderId);
      this.count('promise 6');
    }

    let real = chore;
    for (const turn of nextTurnsOf(chore, household, 3)) {
      // Nobody's yet: it is due after its holder's last day.
      if (turn.assigneeId === null) return;
      assert.deepEqual(turn, {
        dueDay: real.dueDay,
        ownerId: real.ownerId,
        assigneeId: real.assigneeId,
      });
      const day = real.dueDay > today ? real.dueDay : today;
      const untapped = { ...real, lastCompletion: null, ownedUntil: {} };
      real = completeTurn(untapped, tapOn(day, 'a guest'), {
        ...household,
        today: day,
      }).chore;
    }
  }

  check(): void {
    const { flat, twin } = this;
    const monday = startOfWeek(flat.today);
    const hasLeaver = flat.people.some(
      ({ status, stays }) => status === 'left' && stays[0].to >= monday,
    );
    const hasResumed = flat.chores.some(({ dealtFrom }) => dealtFrom > monday);
    const rounds = [0, 1, 2].map((ahead) => roundOf(flat, ahead));
    for (const ahead of this.hasChanged || hasLeaver || hasResumed
      ? [1]
      : [0, 1]) {
      this.checkRound(rounds[ahead], rounds[ahead + 1], roundOf(twin, ahead));
    }
    for (const chore of flat.chores) {
      if (chore.status === 'pending') this.checkChore(chore);
    }
  }
}

const SHAPES = [
  ['ABC', weekly(3)],
  ['ABC', weekly(7)],
  ['ABCDEF', weekly(4)],
  ['AB', weekly(5)],
  [
    'ABCD',
    [
      onDays(1, 2, 3, 4, 5, 6, 7),
      onDays(1, 4),
      { ...onDays(6), sharedRotationId: 'set' },
      { ...onDays(7), sharedRotationId: 'set' },
      ...weekly(2),
    ],
  ],
];

it('keeps its promises at each step of a year that nobody repairs', () => {
  const tally = {};
  SHAPES.forEach(([names, jobs], seed) => {
    const year = new Year(names, jobs, seed, tally);
    for (let day = 0; day < 365; day += 1) {
      for (let left = year.random.below(6); left > 0; left -= 1) year.step();
      year.nextDay();
    }
    for (const { id, turn } of year.flat.chores) {
      const own = year.flat.history.filter(({ entry }) => entry.choreId === id);
      expect(own.map(({ entry }) => entry.turn)).toEqual([
        ...Array(turn).keys(),
      ]);
    }
  });
  const steps = Object.keys(new Year('AB', weekly(2), 0, {}).steps());
  for (const name of [
    ...steps,
    ...[1, 2, 3, 4, 5, 6].map((at) => `promise ${at}`),
  ]) {
    expect(tally[name], name).toBeGreaterThan(5);
  }
}, 120_000);

it('leaves nobody more than five turns from their share after a year of three trips each', () => {
  for (let seed = 0; seed < 20; seed += 1) {
    const { below } = randomOf(seed);
    const flat = new WheelFlat('ABCDEF', Array(6).fill({}));
    for (const name of 'ABCDEF') {
      const mondays = [0, 1, 2].map(() => addDays(flat.today, 7 * below(50)));
      flat.setTrips(
        name,
        mondays
          .sort()
          .map((from) => ({ from, to: addDays(from, 6 + 7 * below(3)) })),
      );
    }
    const mondays = Array.from({ length: 52 }, (_, at) =>
      addDays(flat.today, 7 * at),
    );
    const weeksHome = flat.people.map(
      (person) => mondays.filter((day) => isHomeOn(person, day)).length,
    );
    const turns = flat.liveRounds(52).join('');
    flat.people.forEach(({ userId }, at) => {
      const share = (turns.length * weeksHome[at]) / sumOf(weeksHome);
      expect(
        Math.abs(turns.split(userId).length - 1 - share),
      ).toBeLessThanOrEqual(5);
    });
  }
}, 60_000);
