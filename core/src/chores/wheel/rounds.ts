import { dequal } from 'dequal/lite';
import {
  addDays,
  nextDueDay,
  nextDueDayAfter,
  type Day,
} from '../../calendar/index.ts';
import type { PlannedChore, Round, Wheel } from '../../contract/wheels.ts';
import { staysHereOn } from '../../people/index.ts';
import { required } from '../../rule-error.ts';
import { orderFrom } from '../in-order.ts';
import { keepWith } from '../keep-with.ts';
import { dealJobs, turnToFollow } from './dealing.ts';
import { roundEndOf, roundLengthOf, roundStartOf } from './period.ts';

// A round is dealt from the calendar, the stays and the round before. No tick and no trip has a say in it.

type Plan = Pick<Wheel, 'people' | 'jobs'>;

/** Those who live here on the first of `days` on which anyone does; failing that, all. */
function residentsOn({ people }: Plan, days: Day[]): string[] {
  const residents = days
    .map((day) => people.filter((person) => staysHereOn(person, day)))
    .find(({ length }) => length > 0);
  return (residents ?? people).map(({ userId }) => userId);
}

function jobsBegunBy({ jobs }: Plan, day: Day): PlannedChore[][] {
  return jobs
    .map((job) => job.filter(({ firstDay }) => firstDay && firstDay <= day))
    .filter(({ length }) => length > 0);
}

export function dueDaysIn(
  { from, to }: Pick<Round, 'from' | 'to'>,
  job: readonly PlannedChore[],
): Day[] {
  const days = new Set<Day>();
  for (const chore of job) {
    let day = chore.firstDay;
    if (day !== null && day < from) {
      day = nextDueDayAfter(chore, day, addDays(from, -1));
    }
    for (; day !== null && day <= to; day = nextDueDay(chore, day)) {
      days.add(day);
    }
  }
  return [...days].sort();
}

/** The round of the earliest turn, with the first job for the first in the order. */
export function firstRoundOf(plan: Plan, today: Day): Round {
  const chores = plan.jobs.flat();
  const length = roundLengthOf(chores);
  const [earliest = today] = chores
    .flatMap(({ firstDay }) => firstDay ?? [])
    .sort();
  const from = roundStartOf(earliest, length);
  const to = roundEndOf(from, length);
  const people = residentsOn(plan, [from > today ? from : today, to]);
  // A job whose day has passed in this round has its place all the same, so that the second follows on.
  const jobs = jobsBegunBy(plan, roundEndOf(addDays(to, 1), length));
  return { from, to, people, jobs: dealJobs(jobs, people.length) };
}

function roundAfter(before: Round, plan: Plan): Round {
  const from = addDays(before.to, 1);
  const to = roundEndOf(from, roundLengthOf(plan.jobs.flat()));
  const people = residentsOn(plan, [from, to]);
  const planned = jobsBegunBy(plan, to);
  const turned = orderFrom(before.people, 1);
  const isSameDeal =
    dequal(turned, orderFrom(people, people.indexOf(turned[0] ?? ''))) &&
    before.jobs.length === planned.length &&
    before.jobs.every(
      ({ choreIds, addedWhileAway }, at) =>
        !addedWhileAway &&
        dequal(
          choreIds,
          planned[at]?.map(({ id }) => id),
        ),
    );
  if (isSameDeal) {
    const jobs = before.jobs.some(({ days }) => days)
      ? before.jobs.map(({ choreIds, place }) => ({ choreIds, place }))
      : before.jobs;
    return { from, to, people: turned, jobs };
  }
  const jobs = dealJobs(planned, people.length);
  const turn = turnToFollow({ people, jobs }, before);
  return { from, to, people: orderFrom(people, turn), jobs };
}

const knownRoundsOf = keepWith((wheel: Wheel) => [...wheel.rounds]);

/** From the earliest that the wheel keeps, to the one that `day` is in. */
export function roundsUntil(wheel: Wheel, day: Day): Round[] {
  const rounds = knownRoundsOf(wheel);
  while (rounds.length > 0 && required(rounds.at(-1)).to < day) {
    rounds.push(roundAfter(required(rounds.at(-1)), wheel));
  }
  return rounds.filter(({ from }) => from <= day);
}

const choresOf = keepWith(
  ({ jobs }: Wheel) => new Map(jobs.flat().map((chore) => [chore.id, chore])),
);

export function plannedChoreOf(
  wheel: Wheel,
  choreId: string,
): PlannedChore | undefined {
  return choresOf(wheel).get(choreId);
}

export function daysOfJob(
  { days, choreIds }: Round['jobs'][number],
  round: Round,
  wheel: Wheel,
): Day[] {
  return (
    days ??
    dueDaysIn(
      round,
      choreIds.flatMap((id) => plannedChoreOf(wheel, id) ?? []),
    )
  );
}
