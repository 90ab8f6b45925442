import { addDays, type AgendaEvent } from '@flatmate/core';
import ical, {
  escape,
  foldLines,
  ICalAlarmType,
  ICalEventTransparency,
  type ICalEventData,
} from 'ical-generator';
import { MINUTE_MS } from '../clock.ts';
import { letOthersIn } from '../let-others-in.ts';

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
function eventOf(
  { id, title, day, isAllDay, alarmAt }: AgendaEvent,
  now: Date,
): ICalEventData {
  return {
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
  };
}

/** The library is slow over a thousand events, so they are written one at a time. */
export async function writeCalendar(
  { name, timeZone }: { name: string; timeZone: string },
  events: AgendaEvent[],
  now: Date,
): Promise<string> {
  const calendar = ical({
    prodId: { company: 'Flatmate', product: 'Flatmate' },
    name: escape(name, false),
    ttl: REFRESH_SECONDS,
  });
  const head = calendar.toString().split('\r\n').slice(0, -1);
  let text = [...head, `X-WR-TIMEZONE:${timeZone}`, ...UTC_ZONE, ''].join(
    '\r\n',
  );
  for (const event of events) {
    await letOthersIn();
    text += foldLines(calendar.createEvent(eventOf(event, now)).toString());
  }
  return `${text}END:VCALENDAR\r\n`;
}
