// Unlike Temporal's classes, its functions cost a browser only what is used.
import { getISO } from 'temporal-polyfill/fns/Calendar';
import * as Instant from 'temporal-polyfill/fns/Instant';
import * as PlainDate from 'temporal-polyfill/fns/PlainDate';
import * as PlainDateTime from 'temporal-polyfill/fns/PlainDateTime';
import type * as ZonedDateTime from 'temporal-polyfill/fns/ZonedDateTime';
import { addDays, type Day } from './day.ts';
import { rememberByDay } from './remember.ts';

/** A wall-clock time, `HH:MM` or `HH:MM:SS`. */
export type LocalTime = string;

const dayStartOf = rememberByDay(
  (day, timeZone) =>
    PlainDate.toZonedDateTime(PlainDate.fromString(day, getISO), timeZone)
      .epochMilliseconds,
);

function zoned(instant: Date, timeZone: string): ZonedDateTime.Record {
  return Instant.toZonedDateTimeISO(
    Instant.fromEpochMilliseconds(instant.getTime()),
    timeZone,
  );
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
  const { hour, minute, second } = zoned(instant, timeZone);
  return [hour, minute, second]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** A time that a clock change skips moves forward; one that it repeats is taken the first time. */
export function instantAt(day: Day, time: LocalTime, timeZone: string): Date {
  const wallClock = PlainDateTime.fromString(`${day}T${time}`, getISO);
  return new Date(
    PlainDateTime.toZonedDateTime(wallClock, timeZone).epochMilliseconds,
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
