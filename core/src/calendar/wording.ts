import { msg, t } from '../language/translate.ts';
import { dayOfMonthOf, daysBetween, weekdayOf, type Day } from './day.ts';
import { monthName, weekdayName } from './names.ts';
import { LAST_DAY_OF_MONTH, LAST_WEEK, type Schedule } from './schedule.ts';

/** "A, B and C". Hermes has no `Intl.ListFormat`. */
export function listInWords(items: string[]): string {
  const [others, last = ''] = [items.slice(0, -1).join(', '), items.at(-1)];
  return others === ''
    ? last
    : t('{others} and {last}|the end of a list', { others, last });
}

const yearOf = (day: Day): string => day.slice(0, 4);

function withYear(date: string, day: Day, today: Day): string {
  const year = yearOf(day);
  return year === yearOf(today)
    ? date
    : t('{date} {year}|4 Jan 2027', { date, year });
}

/** "January 2027", from a day or a `YYYY-MM`. */
export function formatMonth(day: Day): string {
  return t('{month} {year}|January 2027', {
    month: monthName(day, 'alone'),
    year: yearOf(day),
  });
}

/** "Mon 4 Jan", with the year when it is not `today`'s. */
export function formatDay(day: Day, today: Day): string {
  const date = t('{weekday} {day} {month}|Mon 4 Jan', {
    weekday: weekdayName(weekdayOf(day)),
    day: dayOfMonthOf(day),
    month: monthName(day, 'short'),
  });
  return withYear(date, day, today);
}

/** "4 Jan", or "4 January". */
export function formatDayOfYear(
  day: Day,
  form: 'short' | 'afterDay' = 'short',
): string {
  const values = { day: dayOfMonthOf(day), month: monthName(day, form) };
  return form === 'short'
    ? t('{day} {month}|4 Jan', values)
    : t('{day} {month}|4 January', values);
}

/** "1–31 March", "20 Jan – 19 Feb", with the years when they are not `today`'s. */
export function formatSpan(
  { from, to }: { from: Day; to: Day },
  today: Day,
): string {
  if (from === to) return withYear(formatDayOfYear(to, 'afterDay'), to, today);
  if (from.slice(0, 7) === to.slice(0, 7)) {
    const days = t('{first}–{last} {month}|1–31 March', {
      first: dayOfMonthOf(from),
      last: dayOfMonthOf(to),
      month: monthName(to, 'afterDay'),
    });
    return withYear(days, to, today);
  }
  const first = withYear(
    formatDayOfYear(from),
    from,
    yearOf(from) === yearOf(to) ? to : today,
  );
  return `${first} – ${withYear(formatDayOfYear(to), to, today)}`;
}

/** "today", "tomorrow", "in 5 days", "3 days ago". */
export function formatRelativeDay(day: Day, today: Day): string {
  const distance = daysBetween(today, day);
  if (distance === 0) return t('today');
  if (distance === 1) return t('tomorrow');
  if (distance === -1) return t('yesterday');
  const count = Math.abs(distance);
  return distance > 0
    ? t('{count, plural, one {in # day} other {in # days}}', { count })
    : t('{count, plural, one {# day ago} other {# days ago}}', { count });
}

/** "today at 19:00", "tomorrow at 09:00", "Mon 11 Jan at 19:00". */
export function formatDayAndTime(day: Day, time: string, today: Day): string {
  const isNear = Math.abs(daysBetween(today, day)) <= 1;
  return t('{day} at {time}', {
    day: (isNear ? formatRelativeDay : formatDay)(day, today),
    time: time.slice(0, 5),
  });
}

/** "1st" to "4th", or "last". */
export function weekOfMonthName(week: number): string {
  return week === LAST_WEEK
    ? t('last|which Monday of the month')
    : t(
        '{week, selectordinal, one {#st} two {#nd} few {#rd} other {#th}}|which Monday of the month',
        { week },
      );
}

function describeInterval(
  frequency: 'daily' | 'weekly' | 'monthly',
  count: number,
): string {
  const text = {
    daily: msg('{count, plural, one {Every day} other {Every # days}}'),
    weekly: msg('{count, plural, one {Every week} other {Every # weeks}}'),
    monthly: msg('{count, plural, one {Every month} other {Every # months}}'),
  }[frequency];
  return t(text, { count });
}

/** "Every week", "Every 2 weeks on Mon and Thu", "Every month on the 1st and 3rd Tue". */
export function describeSchedule({
  frequency,
  interval,
  weekdays,
  weeksOfMonth,
  dayOfMonth,
}: Schedule): string {
  if (frequency === 'once') return t('Once');
  if (frequency === 'needed') return t('When needed');
  const every = describeInterval(frequency, interval);
  if (dayOfMonth === LAST_DAY_OF_MONTH) {
    return t('{every} on the last day|Every month on the last day', { every });
  }
  if (dayOfMonth !== null) {
    return t(
      '{every} on the {dayOfMonth, selectordinal, one {#st} two {#nd} few {#rd} other {#th}}|Every month on the 1st',
      { every, dayOfMonth },
    );
  }
  if (weekdays.length === 0) return every;
  const days = listInWords([...weekdays].sort().map(weekdayName));
  if (weeksOfMonth.length === 0) {
    return t('{every} on {days}|Every week on Mon and Thu', { every, days });
  }
  const weeks = listInWords(weeksOfMonth.map(weekOfMonthName));
  return t('{every} on the {weeks} {days}|Every month on the 1st and 3rd Tue', {
    every,
    weeks,
    days,
  });
}
