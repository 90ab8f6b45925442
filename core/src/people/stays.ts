import { addDays, type Day } from '../calendar/day.ts';
import { LIMITS } from '../contract/limits.ts';
import type { Stay } from '../contract/people.ts';
import { phrase } from '../language/phrase.ts';
import { RuleError } from '../rule-error.ts';

export const FROM_THE_START: Stay = { from: null, to: null };

export interface StayDates {
  movedIn?: Day | null;
  movedOut?: Day | null;
}

function checked(earlier: Stay[], stay: Stay, field: string): Stay[] {
  const { from, to } = stay;
  if (from !== null && to !== null && to < from) {
    throw new RuleError(
      'invalid',
      phrase(
        'stayEndsBeforeItBegins',
        'The last day ({to}) cannot be before the first ({from})',
        { to, from },
      ),
      { field },
    );
  }
  const previousEnd = earlier.at(-1)?.to;
  if (previousEnd && (from === null || from <= previousEnd)) {
    throw new RuleError(
      'invalid',
      phrase(
        'staysOverlap',
        'The first day must come after the earlier stay, which ended on {previousEnd}',
        { previousEnd },
      ),
      { field: 'movedIn' },
    );
  }
  return [...earlier, stay];
}

export function tooManyStays(): RuleError {
  return new RuleError(
    'conflict',
    phrase(
      'tooManyStays',
      'Someone can move into the same flat at most {limit} times',
      { limit: LIMITS.stays },
    ),
  );
}

/** For someone who comes back: from today, or from the day after the stay before. */
export function withNewStay(
  stays: Stay[],
  { movedIn, today }: { movedIn?: Day | null; today: Day },
): Stay[] {
  if (stays.length >= LIMITS.stays) throw tooManyStays();
  const lastDay = stays.at(-1)?.to;
  const firstFreeDay =
    lastDay && lastDay >= today ? addDays(lastDay, 1) : today;
  // Back on the day of leaving, which the earlier stay already counts.
  const from = movedIn && movedIn !== today ? movedIn : firstFreeDay;
  return checked(stays, { from, to: null }, 'movedIn');
}

/** Sets the dates of the latest stay. A leaver with no stay gets one by their last day. */
export function withStayDates(
  stays: Stay[],
  { movedIn, movedOut }: StayDates,
): Stay[] {
  const latest = stays.at(-1);
  if (!latest && !movedOut) {
    throw new RuleError(
      'invalid',
      phrase('lastDayNeeded', 'Give their last day too'),
      {
        field: 'movedOut',
      },
    );
  }
  const { from, to } = latest ?? FROM_THE_START;
  return checked(
    stays.slice(0, -1),
    {
      from: movedIn === undefined ? from : movedIn,
      to: movedOut === undefined ? to : movedOut,
    },
    movedOut === undefined ? 'movedIn' : 'movedOut',
  );
}

/** A stay that had not begun by `lastDay` never happened. */
export function withStayEnded(stays: Stay[], lastDay: Day): Stay[] {
  const from = stays.at(-1)?.from;
  return from && from > lastDay
    ? stays.slice(0, -1)
    : withStayDates(stays, { movedOut: lastDay });
}

/** Every day of either, as the fewest stays. */
export function uniteStays(first: Stay[], second: Stay[]): Stay[] {
  const united: Stay[] = [];
  const byStart = [...first, ...second].sort((a, b) =>
    (a.from ?? '').localeCompare(b.from ?? ''),
  );
  for (const stay of byStart) {
    const last = united.at(-1);
    if (!last || (last.to && stay.from && stay.from > addDays(last.to, 1))) {
      united.push({ ...stay });
    } else if (last.to !== null && (stay.to === null || stay.to > last.to)) {
      last.to = stay.to;
    }
  }
  return united;
}
