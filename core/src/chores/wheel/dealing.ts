import type { DealtJob, PlannedChore, Round } from '../../contract/wheels.ts';
import { required } from '../../rule-error.ts';
import { sumOf } from '../../sum.ts';
import { leastBy } from '../in-order.ts';

/** Roughly its XP a day. */
function weightOf(job: readonly PlannedChore[]): number {
  return sumOf(
    job.map(({ xpValue, frequency, interval, weekdays, weeksOfMonth }) => {
      const days = frequency === 'daily' ? 1 : frequency === 'weekly' ? 7 : 30;
      const turns = (weekdays.length || 1) * (weeksOfMonth.length || 1);
      return (xpValue * turns) / (days * interval);
    }),
  );
}

/** A hand of jobs for each place. The heaviest are dealt first, and each later one joins the lightest of the smallest hands. */
function handsOf(weights: number[], placeCount: number): number[][] {
  const hands = Array.from({ length: placeCount }, () => ({
    jobs: [] as number[],
    weight: 0,
  }));
  const heaviestFirst = [...weights.entries()].sort(([, a], [, b]) => b - a);
  for (const [job, weight] of heaviestFirst) {
    const hand = required(
      leastBy(hands, (each) => [each.jobs.length, each.weight]),
    );
    hand.jobs.push(job);
    hand.weight += weight;
  }
  const firstOf = (jobs: number[]): number => Math.min(weights.length, ...jobs);
  return hands.map(({ jobs }) => jobs).sort((a, b) => firstOf(a) - firstOf(b));
}

/** Spaces the fuller hands evenly round the order. The first job is at place 0. */
export function dealJobs(
  jobs: readonly PlannedChore[][],
  placeCount: number,
): DealtJob[] {
  const hands = handsOf(jobs.map(weightOf), placeCount);
  const fewest = Math.floor(jobs.length / placeCount);
  const circle = hands.filter(({ length }) => length === fewest);
  hands
    .filter(({ length }) => length > fewest)
    .forEach((hand, at, { length }) =>
      circle.splice(Math.floor((at * placeCount) / length), 0, hand),
    );
  const placeOf = (job: number): number =>
    circle.findIndex((hand) => hand.includes(job));
  const start = placeOf(0);
  return jobs.map((job, at) => ({
    choreIds: job.map(({ id }) => id),
    place: (placeOf(at) - start + placeCount) % placeCount,
  }));
}

/**
 * By how many places to turn a new deal so that it follows on from the round before: as few as can be keep a job,
 * those who had more get fewer, and jobs pass to the next in the order. It looks at no trip, so that none is remembered.
 */
export function turnToFollow(
  { people, jobs }: Pick<Round, 'people' | 'jobs'>,
  before: Round,
): number {
  const lastOwners = new Map<string | undefined, string | undefined>();
  const lastLoads = new Map<string | undefined, number>();
  for (const { choreIds, place, addedWhileAway } of before.jobs) {
    if (addedWhileAway) continue;
    const ownerId = before.people[place];
    for (const id of choreIds) lastOwners.set(id, ownerId);
    lastLoads.set(ownerId, (lastLoads.get(ownerId) ?? 0) + 1);
  }
  const drawbacksOf = (turn: number): number[] => {
    let [kept, loaded, outOfLine] = [0, 0, 0];
    for (const { choreIds, place } of jobs) {
      const at = (place + turn) % people.length;
      const lastOwnerId = lastOwners.get(choreIds[0]);
      kept += Number(people[at] === lastOwnerId);
      loaded += lastLoads.get(people[at]) ?? 0;
      outOfLine += Number(people.at(at - 1) !== lastOwnerId);
    }
    return [kept, loaded, outOfLine];
  };
  return required(leastBy([...people.keys()], drawbacksOf));
}
