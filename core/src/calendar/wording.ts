import { dayOfMonthOf, daysBetween, weekdayOf, type Day } from './day.ts';
import { LAST_DAY_OF_MONTH, LAST_WEEK, type Schedule } from './schedule.ts';

// The app is in English, and these must read the same on every phone and on the server.
export const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
const PERIOD_NAMES = { daily: 'day', weekly: 'week', monthly: 'month' };

export function countOf(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "A, B and C". Hermes has no `Intl.ListFormat`. */
export function listInWords(items: string[]): string {
  const allButLast = items.slice(0, -1).join(', ');
  return allButLast === ''
    ? items.join('')
    : `${allButLast} and ${items.at(-1)}`;
}

function monthNameOf(day: Day): string {
  return MONTH_NAMES[Number(day.slice(5, 7)) - 1] ?? '';
}

/** "January 2027", from a day or a `YYYY-MM`. */
export function formatMonth(day: Day): string {
  return `${monthNameOf(day)} ${day.slice(0, 4)}`;
}

/** "Mon 4 Jan", with the year when it is not `today`'s. */
export function formatDay(day: Day, today: Day): string {
  const year = day.slice(0, 4);
  const text = `${WEEKDAY_NAMES[weekdayOf(day) - 1]} ${dayOfMonthOf(day)} ${monthNameOf(day).slice(0, 3)}`;
  return today.startsWith(year) ? text : `${text} ${year}`;
}

/** "today", "tomorrow", "in 5 days", "3 days ago". */
export function formatRelativeDay(day: Day, today: Day): string {
  const distance = daysBetween(today, day);
  if (distance === 0) return 'today';
  if (distance === 1) return 'tomorrow';
  if (distance === -1) return 'yesterday';
  return distance > 0 ? `in ${distance} days` : `${-distance} days ago`;
}

/** "today at 19:00", "tomorrow at 09:00", "Mon 11 Jan at 19:00". */
export function formatDayAndTime(day: Day, time: string, today: Day): string {
  const isNear = Math.abs(daysBetween(today, day)) <= 1;
  return `${(isNear ? formatRelativeDay : formatDay)(day, today)} at ${time.slice(0, 5)}`;
}

function ordinal(number: number): string {
  const isTeen = number > 10 && number < 20;
  return `${number}${(!isTeen && ['th', 'st', 'nd', 'rd'][number % 10]) || 'th'}`;
}

/** "1st" to "4th", or "last". */
export function weekOfMonthName(week: number): string {
  return week === LAST_WEEK ? 'last' : ordinal(week);
}

/** "Every week", "Every 2 weeks on Mon and Thu", "Every month on the 1st and 3rd Tue". */
export function describeSchedule({
  frequency,
  interval,
  weekdays,
  weeksOfMonth,
  dayOfMonth,
}: Schedule): string {
  if (frequency === 'once') return 'Once';
  if (frequency === 'needed') return 'When needed';
  const period = PERIOD_NAMES[frequency];
  const every = `Every ${interval === 1 ? period : countOf(interval, period)}`;
  if (dayOfMonth === LAST_DAY_OF_MONTH) return `${every} on the last day`;
  if (dayOfMonth !== null) return `${every} on the ${ordinal(dayOfMonth)}`;
  if (weekdays.length === 0) return every;
  const days = listInWords(
    WEEKDAY_NAMES.filter((_, index) => weekdays.includes(index + 1)),
  );
  return weeksOfMonth.length === 0
    ? `${every} on ${days}`
    : `${every} on the ${listInWords(weeksOfMonth.map(weekOfMonthName))} ${days}`;
}
