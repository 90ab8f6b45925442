import { dequal } from 'dequal/lite';
import { scheduleOf, type Day } from '../../calendar/index.ts';
import type { Chore } from '../../contract/chores.ts';
import type { PlannedChore, Round, Wheel } from '../../contract/wheels.ts';
import { required } from '../../rule-error.ts';
import { isHome, type Household } from '../household.ts';
import { leastBy } from '../in-order.ts';
import { inNewOrder } from '../order.ts';
import { resumedDayOf } from '../pausing.ts';
import { changeChore, settleChore } from '../settling.ts';
import {
  daysOfJob,
  dueDaysIn,
  firstRoundOf,
  plannedChoreOf,
  roundsUntil,
} from './rounds.ts';
import { coverRound, standInsAfter } from './stand-ins.ts';

/** An open turn can be from the round before this one, and the turn that undo brings back from the one before that. */
const ROUNDS_KEPT = 3;

/** A flat's wheels, and its open chores in the order in which they were given. */
export interface WheelsAndChores {
  wheels: Wheel[];
  chores: Chore[];
}

function planOf(chore: Chore): PlannedChore {
  const { id, xpValue, pause, dealtFrom } = chore;
  const firstDay = pause
    ? pause.until && resumedDayOf(chore, pause.until)
    : dealtFrom;
  return { id, xpValue, ...scheduleOf(chore), firstDay };
}

function jobsOf(chores: readonly Chore[]): PlannedChore[][] {
  const jobs = new Map<string, PlannedChore[]>();
  for (const chore of chores) {
    const key = chore.sharedRotationId ?? chore.id;
    jobs.set(key, [...(jobs.get(key) ?? []), planOf(chore)]);
  }
  return [...jobs.values()];
}

/** How many jobs each person has in the round, leaving out those that have been paused or taken off since. */
function liveLoadsIn(
  round: Round,
  wheel: Wheel,
  household: Household,
): Record<string, number> {
  const standIns = standInsAfter(wheel.rounds.slice(0, -1), wheel, household);
  const { loads, moves } = coverRound(round, standIns, wheel, household);
  for (const job of round.jobs) {
    const isLive = job.choreIds.some((id) => {
      const firstDay = plannedChoreOf(wheel, id)?.firstDay;
      return firstDay && firstDay <= round.to;
    });
    if (isLive) continue;
    const ownerIds = job.days?.map(
      (day) => moves.get(job)?.get(day) ?? required(round.people[job.place]),
    );
    for (const id of new Set(ownerIds)) loads[id] = (loads[id] ?? 1) - 1;
  }
  return loads;
}

/** The round under way, with the turns that it has gained. A new job goes to whoever is home and has fewest. */
function withNewTurns(
  wheel: Wheel,
  before: Wheel,
  household: Household,
): Round {
  const round = required(wheel.rounds.at(-1));
  const isAsBefore = ({ xpValue, ...timing }: PlannedChore): boolean => {
    const was = plannedChoreOf(before, timing.id);
    return dequal({ ...timing, xpValue: was?.xpValue }, was);
  };
  const gained = wheel.jobs.filter((job) => !job.every(isAsBefore));
  if (gained.length === 0) return round;

  const loads = liveLoadsIn(round, wheel, household);
  const { awayIds } = coverRound(round, {}, wheel, household);
  const dealtLoads = round.people.map(
    (_, at) => round.jobs.filter(({ place }) => place === at).length,
  );
  const jobs = [...round.jobs];
  const positions = new Map(
    jobs.flatMap(({ choreIds }, at) => choreIds.map((id) => [id, at])),
  );
  const placeFor = (day: Day): number =>
    required(
      leastBy([...round.people.entries()], ([place, userId]) => [
        Number(!isHome(household, userId, day)),
        loads[userId] ?? 0,
        dealtLoads[place] ?? 0,
      ]),
    )[0];

  for (const job of gained) {
    const days = dueDaysIn(round, job);
    if (days[0] === undefined) continue;
    const ids = job.map(({ id }) => id);
    const choreIds = ids.filter((id) => !positions.has(id));
    const [at] = ids.flatMap((id) => positions.get(id) ?? []);
    if (at === undefined) {
      const place = placeFor(days[0]);
      const userId = required(round.people[place]);
      loads[userId] = (loads[userId] ?? 0) + 1;
      dealtLoads[place] = (dealtLoads[place] ?? 0) + 1;
      jobs.push({ choreIds, place, days, addedWhileAway: awayIds });
    } else {
      const dealt = required(jobs[at]);
      jobs[at] = {
        ...dealt,
        choreIds: [...dealt.choreIds, ...choreIds],
        days: [...new Set([...(dealt.days ?? []), ...days])].sort(),
      };
    }
  }
  return { ...round, jobs };
}

/** Fixes the rounds that have begun as the wheel had them, and deals later ones from how things stand now. */
function replan(wheel: Wheel, chores: Chore[], household: Household): Wheel {
  const { members, today } = household;
  const named = wheel.order?.filter((userId) => members.has(userId)) ?? [];
  const order = named.length > 0 ? named : null;
  const plan = {
    ...wheel,
    choreIds: chores.map(({ id }) => id),
    order,
    people: (order ?? [...members.keys()]).map((userId) => ({
      userId,
      stays: [...required(members.get(userId)).stays],
    })),
    jobs: jobsOf(chores),
  };
  const begun = roundsUntil(wheel, today);
  if (begun.length === 0) {
    return { ...plan, rounds: [firstRoundOf(plan, today)], standIns: {} };
  }
  const rounds = begun.slice(-ROUNDS_KEPT).map((round) => ({
    ...round,
    jobs: round.jobs.map((job) => ({
      ...job,
      days: daysOfJob(job, round, wheel),
    })),
  }));
  const forgotten = begun.slice(0, -ROUNDS_KEPT);
  const standIns = standInsAfter(forgotten, wheel, household);
  const fixed = { ...plan, rounds, standIns };
  return {
    ...fixed,
    rounds: [...rounds.slice(0, -1), withNewTurns(fixed, wheel, household)],
  };
}

/**
 * Brings the wheels in line after any change of people, or of chores other than to their turns. `chores` holds every
 * open one that is on a wheel. A wheel with no chore left is gone, and whatever did not change is the same object.
 */
export function reviseWheels(
  chores: readonly Chore[],
  household: Household,
): WheelsAndChores {
  const byId = new Map(chores.map((chore) => [chore.id, chore]));
  const wheels = household.wheels.flatMap((wheel) => {
    const own = [...new Set([...wheel.choreIds, ...byId.keys()])]
      .flatMap((id) => byId.get(id) ?? [])
      .filter(({ wheelId }) => wheelId === wheel.id);
    if (own.length === 0 || household.members.size === 0) return [];
    const revised = replan(wheel, own, household);
    return dequal(revised, wheel) ? wheel : revised;
  });
  const revised = { ...household, wheels };
  return {
    wheels,
    chores: chores.map((chore) => {
      const wheel = wheels.find(({ id }) => id === chore.wheelId);
      if (!wheel) return chore;
      const order = wheel.people.map(({ userId }) => userId);
      return dequal(order, chore.rotation)
        ? settleChore(chore, revised)
        : changeChore(chore, inNewOrder(chore, order, revised), revised);
    }),
  };
}
