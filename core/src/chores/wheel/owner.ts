import { addDays, type Day } from '../../calendar/index.ts';
import { remember } from '../../calendar/remember.ts';
import type { DealtJob, Wheel } from '../../contract/wheels.ts';
import { required } from '../../rule-error.ts';
import { firstDayHome, isHome, type Household } from '../household.ts';
import { keepWith } from '../keep-with.ts';
import { roundsUntil } from './rounds.ts';
import { coverRound, type CoveredRound } from './stand-ins.ts';

/** Each round follows from the one before, so a due day in the next century must not be dealt. */
const DAYS_DEALT_AHEAD = 800;

const roundFinderOf = keepWith((wheel: Wheel) =>
  remember((day: Day) => roundsUntil(wheel, day)),
);

const jobsByChore = keepWith(
  (jobs: DealtJob[]) =>
    new Map(jobs.flatMap((job) => job.choreIds.map((id) => [id, job]))),
);

const coveredRoundsOf = keepWith((_members: Household['members']) =>
  keepWith((_wheel: Wheel): CoveredRound[] => []),
);

/**
 * The one rule for who owns the turn of a chore that its wheel has due on `day`. It reads only the wheel and
 * who is home. Null if the wheel has no such turn, or nobody to give it to.
 */
export function wheelOwnerOf(
  wheel: Wheel,
  choreId: string,
  day: Day,
  household: Household,
): string | null {
  if (day > addDays(household.today, DAYS_DEALT_AHEAD)) return null;
  const rounds = roundFinderOf(wheel)(day);
  const round = rounds.at(-1);
  const job = round && jobsByChore(round.jobs).get(choreId);
  if (!job) return null;
  const dealtId = required(round.people[job.place]);
  if (isHome(household, dealtId, day)) return dealtId;

  const covered = coveredRoundsOf(household.members)(wheel);
  while (covered.length < rounds.length) {
    const standIns = covered.at(-1)?.standIns ?? wheel.standIns;
    const next = required(rounds[covered.length]);
    covered.push(coverRound(next, standIns, wheel, household));
  }
  return (
    covered[rounds.length - 1]?.moves.get(job)?.get(day) ??
    (firstDayHome(household, dealtId, day) === null ? null : dealtId)
  );
}
