import { Temporal } from 'temporal-polyfill';
import { addDays, type Day } from './day.ts';
import { rememberByDay } from './remember.ts';

/** A wall-clock time, `HH:MM` or `HH:MM:SS`. */
export type LocalTime = string;

const dayStartOf = rememberByDay(
  (day, timeZone) =>
    Temporal.PlainDate.from(day).toZonedDateTime(timeZone).epochMilliseconds,
);

function zoned(instant: Date, timeZone: string): Temporal.ZonedDateTime {
  return Temporal.Instant.fromEpochMilliseconds(
    instant.getTime(),
  ).toZonedDateTimeISO(timeZone);
}

export function startOfDay(day: Day, timeZone: string): Date {
  return new Date(dayStartOf(day, timeZone));
}

export function dayAt(instant: Date, timeZone: string): Day {
  // No zone is a whole day away from UTC.
  const utcDay = instant.toISOString().slice(0, 10);
  if (instant < startOfDay(utcDay, timeZone)) return addDays(utcDay, -1);
  const nextDay = addDays(utcDay, 1);
  return instant < startOfDay(nextDay, timeZone) ? utcDay : nextDay;
}

/** As `HH:MM:SS`. */
export function timeAt(instant: Date, timeZone: string): LocalTime {
  return zoned(instant, timeZone)
    .toPlainTime()
    .toString({ smallestUnit: 'second' });
}

/** A time that a clock change skips moves forward; one that it repeats is taken the first time. */
export function instantAt(day: Day, time: LocalTime, timeZone: string): Date {
  return new Date(
    Temporal.PlainDateTime.from(`${day}T${time}`).toZonedDateTime(timeZone)
      .epochMilliseconds,
  );
}

/** The IANA name with its proper capitals, or null when there is no such zone. */
export function readTimeZone(name: string): string | null {
  // Temporal also takes offsets and whole timestamps, which know nothing of clock changes.
  if (!/^[a-z][\w+/-]*$/i.test(name)) return null;
  try {
    return zoned(new Date(0), name).timeZoneId;
  } catch {
    return null;
  }
}
