import { remember } from './remember.ts';

/** A calendar day, `YYYY-MM-DD`. Days order correctly as strings. */
export type Day = string;

export const FIRST_YEAR = 1970;
export const LAST_YEAR = 2199;

const MS_PER_DAY = 86_400_000;

// Days have no zone, so counting them from 1970 in UTC is exact.
const numberOf = remember((day: Day): number => Date.parse(day) / MS_PER_DAY);
const dayNumbered = remember((days: number): Day =>
  new Date(days * MS_PER_DAY).toISOString().slice(0, 10),
);

export function addDays(day: Day, count: number): Day {
  return dayNumbered(numberOf(day) + count);
}

/** Negative when `to` comes first. */
export function daysBetween(from: Day, to: Day): number {
  return numberOf(to) - numberOf(from);
}

/** Monday is 1 and Sunday is 7. */
export const weekdayOf: (day: Day) => number = remember(
  (day) => new Date(day).getUTCDay() || 7,
);

export function dayOfMonthOf(day: Day): number {
  return Number(day.slice(8));
}

export function startOfWeek(day: Day): Day {
  return addDays(day, 1 - weekdayOf(day));
}

export function startOfMonth(day: Day): Day {
  return `${day.slice(0, 8)}01`;
}

/** Lands on `dayOfMonth`, or on the last day of a month too short for it. */
export function addMonths(
  day: Day,
  count: number,
  dayOfMonth: number = dayOfMonthOf(day),
): Day {
  const year = Number(day.slice(0, 4));
  const monthIndex = Number(day.slice(5, 7)) - 1 + count;
  const lastDay = Date.UTC(year, monthIndex + 1, 0);
  const wanted = Date.UTC(year, monthIndex, dayOfMonth);
  return dayNumbered(Math.min(wanted, lastDay) / MS_PER_DAY);
}
