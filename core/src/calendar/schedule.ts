import { required } from '../rule-error.ts';
import {
  addDays,
  addMonths,
  dayOfMonthOf,
  daysBetween,
  weekdayOf,
  type Day,
} from './day.ts';

export const CALENDAR_FREQUENCIES = [
  'once',
  'daily',
  'weekly',
  'monthly',
] as const;
/** `needed` is for chores that have no due day until someone asks. */
export const FREQUENCIES = [...CALENDAR_FREQUENCIES, 'needed'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export const LAST_WEEK = -1;
export const WEEKS_OF_MONTH = [1, 2, 3, 4, LAST_WEEK];
export const LAST_DAY_OF_MONTH = 31;

/** How chores, recurring bills and reminders repeat. */
export interface Schedule {
  frequency: Frequency;
  /** Every N days, weeks or months. */
  interval: number;
  /** Ascending, Monday as 1. Weekly: empty keeps the due day's weekday. Monthly: only with `weeksOfMonth`. */
  weekdays: number[];
  /** Monthly only: [1, 3] is the first and third of each chosen weekday. */
  weeksOfMonth: number[];
  /** Monthly by date. Kept apart from the due day so that the 31st returns after February. */
  dayOfMonth: number | null;
}

/** A schedule, and the day that it is next due. */
export interface Timetable extends Schedule {
  dueDay: Day;
}

/** Just the schedule of a chore, bill or reminder. */
export function scheduleOf({
  frequency,
  interval,
  weekdays,
  weeksOfMonth,
  dayOfMonth,
}: Schedule): Schedule {
  return { frequency, interval, weekdays, weeksOfMonth, dayOfMonth };
}

export function repeats({ frequency }: Pick<Schedule, 'frequency'>): boolean {
  return frequency !== 'once' && frequency !== 'needed';
}

/** Drops what does not apply to the frequency, and takes what is left open from the first day. */
export function scheduleFrom({
  firstDay,
  frequency,
  interval = 1,
  weekdays = [],
  weeksOfMonth = [],
  dayOfMonth,
}: Partial<Schedule> & { firstDay: Day; frequency: Frequency }): Schedule {
  const weeks = WEEKS_OF_MONTH.filter(
    (week) => frequency === 'monthly' && weeksOfMonth.includes(week),
  );
  const isByWeek = weeks.length > 0;
  const days =
    isByWeek && weekdays.length === 0 ? [weekdayOf(firstDay)] : weekdays;
  return {
    frequency,
    interval: repeats({ frequency }) ? interval : 1,
    weekdays:
      frequency === 'weekly' || isByWeek ? [...new Set(days)].sort() : [],
    weeksOfMonth: weeks,
    dayOfMonth:
      frequency === 'monthly' && !isByWeek
        ? (dayOfMonth ?? dayOfMonthOf(firstDay))
        : null,
  };
}

/**
 * A new timetable, or `previous` with an edit applied. It starts on the first day that fits.
 * While the due day is not moved the chosen date stays, so that the 31st survives an edit in February.
 */
export function timetableFrom(
  edit: Partial<Timetable> & Pick<Timetable, 'frequency' | 'dueDay'>,
  previous?: Timetable,
): Timetable {
  const kept = previous?.frequency === edit.frequency ? previous : undefined;
  const isUnmoved = kept?.dueDay === edit.dueDay;
  const schedule = scheduleFrom({
    firstDay: edit.dueDay,
    frequency: edit.frequency,
    interval: edit.interval ?? kept?.interval,
    weekdays: edit.weekdays ?? kept?.weekdays,
    weeksOfMonth:
      edit.weeksOfMonth ?? (edit.dayOfMonth ? [] : kept?.weeksOfMonth),
    dayOfMonth:
      edit.dayOfMonth === undefined && isUnmoved
        ? kept?.dayOfMonth
        : edit.dayOfMonth,
  });
  return { ...schedule, dueDay: firstDueDay(schedule, edit.dueDay) };
}

/** A monthly schedule's days in the month that lies `count` months from `day`'s. */
function daysInMonth(
  { weekdays, weeksOfMonth, dayOfMonth }: Schedule,
  day: Day,
  count: number,
): Day[] {
  if (weeksOfMonth.length === 0) {
    return [addMonths(day, count, dayOfMonth ?? undefined)];
  }
  const first = addMonths(day, count, 1);
  const lastWeek = addDays(addMonths(day, count, LAST_DAY_OF_MONTH), -6);
  return weeksOfMonth
    .map((week) =>
      week === LAST_WEEK ? lastWeek : addDays(first, 7 * (week - 1)),
    )
    .flatMap((start) =>
      weekdays.map((weekday) => firstChosenDay(start, [weekday])),
    )
    .sort();
}

/** `day` if it fits the schedule, or else the next one that does. */
export function firstDueDay(schedule: Schedule, day: Day): Day {
  if (schedule.frequency !== 'monthly') {
    return firstChosenDay(day, schedule.weekdays);
  }
  return required(
    [0, 1]
      .flatMap((count) => daysInMonth(schedule, day, count))
      .find((each) => each >= day),
  );
}

/** The occurrence after `dueDay`, or null if it does not repeat. */
export function nextDueDay(schedule: Schedule, dueDay: Day): Day | null {
  switch (schedule.frequency) {
    case 'once':
    case 'needed':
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
    case 'monthly': {
      const thisMonth =
        schedule.weeksOfMonth.length > 0
          ? daysInMonth(schedule, dueDay, 0)
          : [];
      return (
        thisMonth.find((day) => day > dueDay) ??
        required(daysInMonth(schedule, dueDay, schedule.interval)[0])
      );
    }
  }
}

/** The occurrence before `dueDay`, or null if it does not repeat. */
export function previousDueDay(schedule: Schedule, dueDay: Day): Day | null {
  const { interval, weekdays } = schedule;
  switch (schedule.frequency) {
    case 'once':
    case 'needed':
      return null;
    case 'daily':
      return addDays(dueDay, -interval);
    case 'weekly': {
      const weekday = weekdayOf(dueDay);
      const previous =
        weekdays.filter((chosen) => chosen < weekday).at(-1) ??
        (weekdays.at(-1) ?? weekday) - 7 * interval;
      return addDays(dueDay, previous - weekday);
    }
    case 'monthly': {
      const thisMonth =
        schedule.weeksOfMonth.length > 0
          ? daysInMonth(schedule, dueDay, 0)
          : [];
      return (
        thisMonth.filter((day) => day < dueDay).at(-1) ??
        required(daysInMonth(schedule, dueDay, -interval).at(-1))
      );
    }
  }
}

/** The due day and those that follow it, `count` at most. */
export function comingDueDays(timetable: Timetable, count: number): Day[] {
  const days: Day[] = [];
  let day: Day | null = timetable.dueDay;
  for (
    ;
    day !== null && days.length < count;
    day = nextDueDay(timetable, day)
  ) {
    days.push(day);
  }
  return days;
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
