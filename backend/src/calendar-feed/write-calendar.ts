import { addDays, type AgendaEvent } from '@flatmate/core';
import ical, {
  escape,
  ICalAlarmType,
  ICalEventTransparency,
} from 'ical-generator';
import { MINUTE_MS } from '../clock.ts';

const REFRESH_SECONDS = 3_600;
const REMINDER_LENGTH_MS = 15 * MINUTE_MS;
/** A calendar must have a component even when it has no events (RFC 5545). */
const UTC_ZONE = [
  'BEGIN:VTIMEZONE',
  'TZID:UTC',
  'BEGIN:STANDARD',
  'DTSTART:19700101T000000',
  'TZOFFSETFROM:+0000',
  'TZOFFSETTO:+0000',
  'END:STANDARD',
  'END:VTIMEZONE',
];

/** Times are in UTC, worked out on the flat's clock, so no calendar app needs rules for its zone. */
export function writeCalendar(
  { name, timeZone }: { name: string; timeZone: string },
  events: AgendaEvent[],
  now: Date,
): string {
  const text = ical({
    prodId: { company: 'Flatmate', product: 'Flatmate' },
    name: escape(name, false),
    ttl: REFRESH_SECONDS,
    events: events.map(({ id, title, day, isAllDay, alarmAt }) => ({
      id: `${id}@flatmate`,
      summary: title,
      stamp: now,
      allDay: isAllDay,
      start: new Date(isAllDay ? day : alarmAt),
      end: isAllDay
        ? new Date(addDays(day, 1))
        : new Date(Date.parse(alarmAt) + REMINDER_LENGTH_MS),
      transparency: ICalEventTransparency.TRANSPARENT,
      alarms: [{ type: ICalAlarmType.display, trigger: new Date(alarmAt) }],
    })),
  }).toString();
  // The library would write this property after the events, where none may stand.
  const lines = text.split('\r\n');
  const firstComponent = lines.findIndex((line) =>
    /^(BEGIN:VEVENT|END:VCALENDAR)/.test(line),
  );
  lines.splice(firstComponent, 0, `X-WR-TIMEZONE:${timeZone}`, ...UTC_ZONE);
  return `${lines.join('\r\n')}\r\n`;
}
