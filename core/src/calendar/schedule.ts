import {
  addDays,
  addMonths,
  dayOfMonthOf,
  daysBetween,
  weekdayOf,
  type Day,
} from './day.ts';

export const FREQUENCIES = ['once', 'daily', 'weekly', 'monthly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

/** How chores, recurring bills and reminders repeat. */
export interface Schedule {
  frequency: Frequency;
  /** Every N days, weeks or months. */
  interval: number;
  /** Weekly only, ascending, Monday as 1. Empty keeps the due day's weekday. */
  weekdays: number[];
  /** Monthly only. Kept apart from the due day so that the 31st returns after February. */
  dayOfMonth: number | null;
}

export function scheduleFrom({
  firstDay,
  frequency,
  interval = 1,
  weekdays = [],
}: {
  firstDay: Day;
  frequency: Frequency;
  interval?: number;
  weekdays?: number[];
}): Schedule {
  return {
    frequency,
    interval: frequency === 'once' ? 1 : interval,
    weekdays: frequency === 'weekly' ? [...new Set(weekdays)].sort() : [],
    dayOfMonth: frequency === 'monthly' ? dayOfMonthOf(firstDay) : null,
  };
}

/** The occurrence after `dueDay`, or null for a one-off. */
export function nextDueDay(schedule: Schedule, dueDay: Day): Day | null {
  switch (schedule.frequency) {
    case 'once':
      return null;
    case 'daily':
      return addDays(dueDay, schedule.interval);
    case 'weekly': {
      const weekday = weekdayOf(dueDay);
      const laterThisWeek = schedule.weekdays.find(
        (chosen) => chosen > weekday,
      );
      const firstOfNextRound =
        (schedule.weekdays[0] ?? weekday) + 7 * schedule.interval;
      return addDays(dueDay, (laterThisWeek ?? firstOfNextRound) - weekday);
    }
    case 'monthly':
      return addMonths(
        dueDay,
        schedule.interval,
        schedule.dayOfMonth ?? undefined,
      );
  }
}

/** Advances at least once, then by whole periods until it is past `day`. */
export function nextDueDayAfter(
  schedule: Schedule,
  dueDay: Day,
  day: Day,
): Day | null {
  let next = nextDueDay(schedule, dueDay);
  if (next !== null && next < day && schedule.frequency !== 'monthly') {
    // Years overdue must not take years of steps.
    const period =
      schedule.interval * (schedule.frequency === 'weekly' ? 7 : 1);
    next = addDays(next, period * Math.floor(daysBetween(next, day) / period));
  }
  while (next !== null && next <= day) next = nextDueDay(schedule, next);
  return next;
}

/** `day`, or the next one that falls on a chosen weekday. */
export function firstChosenDay(day: Day, weekdays: number[]): Day {
  const waits = weekdays.map((chosen) => (chosen - weekdayOf(day) + 7) % 7);
  return waits.length === 0 ? day : addDays(day, Math.min(...waits));
}
