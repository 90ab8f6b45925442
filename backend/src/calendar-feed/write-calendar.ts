import { addDays, type AgendaEvent } from '@flatmate/core';
import ical, { ICalAlarmType, ICalEventTransparency } from 'ical-generator';
import { MINUTE_MS } from '../clock.ts';

const REFRESH_SECONDS = 3_600;
const REMINDER_LENGTH_MS = 15 * MINUTE_MS;

/** Times are in UTC, worked out on the flat's clock, so no calendar app needs rules for its zone. */
export function writeCalendar(
  { name, timeZone }: { name: string; timeZone: string },
  events: AgendaEvent[],
  now: Date,
): string {
  return ical({
    prodId: { company: 'Flatmate', product: 'Flatmate' },
    name,
    ttl: REFRESH_SECONDS,
    x: { 'X-WR-TIMEZONE': timeZone },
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
}
