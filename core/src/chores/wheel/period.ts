import {
  addDays,
  addMonths,
  LAST_DAY_OF_MONTH,
  repeats,
  startOfMonth,
  startOfWeek,
  type Day,
  type Schedule,
} from '../../calendar/index.ts';
import type { Chore } from '../../contract/chores.ts';
import { phrase, type Phrase } from '../../language/index.ts';

type Paced = Pick<Schedule, 'frequency' | 'interval'>;

/** How long a round lasts. */
export interface RoundLength {
  frequency: 'weekly' | 'monthly';
  interval: number;
}

const isMonthly = ({ frequency }: Paced): boolean => frequency === 'monthly';

function wholeWeeksOf({ frequency, interval }: Paced): number {
  return frequency === 'daily' ? Math.ceil(interval / 7) : interval;
}

/** The longest period among the chores, and at least a week. */
export function roundLengthOf(chores: readonly Paced[]): RoundLength {
  const months = chores.filter(isMonthly).map(({ interval }) => interval);
  return months.length > 0
    ? { frequency: 'monthly', interval: Math.max(...months) }
    : {
        frequency: 'weekly',
        interval: Math.max(1, ...chores.map(wholeWeeksOf)),
      };
}

export function roundStartOf(day: Day, length: RoundLength): Day {
  return isMonthly(length) ? startOfMonth(day) : startOfWeek(day);
}

/** After a change from weeks to months, or back, one round is cut short to meet the calendar. */
export function roundEndOf(from: Day, length: RoundLength): Day {
  return isMonthly(length)
    ? addMonths(from, length.interval - 1, LAST_DAY_OF_MONTH)
    : addDays(startOfWeek(from), 7 * length.interval - 1);
}

type Candidate = Schedule & Pick<Chore, 'title' | 'repeatFrom'>;

/** Why these chores cannot share a wheel; null if they can. */
export function wheelMisfitOf(chores: readonly Candidate[]): Phrase | null {
  const monthly = chores.find(isMonthly);
  for (const chore of chores) {
    const { title } = chore;
    if (!repeats(chore)) {
      return phrase(
        'wheelNeedsRepeat',
        '“{title}” has no regular due days, so it cannot go on a wheel',
        { title },
      );
    }
    if (chore.repeatFrom === 'done') {
      return phrase(
        'wheelNeedsCalendar',
        '“{title}” counts from the day it is done, so it cannot go on a wheel',
        { title },
      );
    }
    if (monthly && !isMonthly(chore) && wholeWeeksOf(chore) > 1) {
      return phrase(
        'wheelMixesPeriods',
        '“{title}” goes by weeks and “{other}” by months, so they cannot share a wheel',
        { title, other: monthly.title },
      );
    }
  }
  return null;
}

export function isDueOnceARound(
  chore: Omit<Candidate, 'title'>,
  length: RoundLength,
): boolean {
  const { frequency, interval, weekdays, weeksOfMonth, repeatFrom } = chore;
  if (repeatFrom === 'done') return false;
  if (frequency === 'daily') {
    return !isMonthly(length) && interval === 7 * length.interval;
  }
  return (
    frequency === length.frequency &&
    interval === length.interval &&
    weekdays.length <= 1 &&
    weeksOfMonth.length <= 1
  );
}
