import {
  addDays,
  dayAt,
  instantAt,
  nextDueDay,
  type Day,
  type Timetable,
} from '../calendar/index.ts';
import type { Household } from '../chores/household.ts';
import { upcomingTurns } from '../rota/forecast.ts';
import type { RecurringBill } from '../contract/bills.ts';
import type { Chore } from '../contract/chores.ts';
import type { Reminder } from '../contract/reminders.ts';
import { reminderTimetableOf } from './timing.ts';

const DAYS_AHEAD = 92;
const MOST_EVENTS = 1_000;
const MORNING = '09:00';

export interface AgendaEvent {
  /** The same for as long as the occurrence exists. */
  id: string;
  title: string;
  day: Day;
  isAllDay: boolean;
  alarmAt: string;
}

export interface AgendaSources {
  userId: string;
  household: Household;
  chores: readonly Chore[];
  /** The pending ones. */
  reminders: readonly Reminder[];
  bills: readonly RecurringBill[];
}

type Entry = Pick<AgendaEvent, 'id' | 'title' | 'day'> & { time?: string };

/** The first one always, so that a yearly bill is in the calendar all year. */
function daysUntil(timetable: Timetable, until: Day): Day[] {
  const days = [timetable.dueDay];
  let day = nextDueDay(timetable, timetable.dueDay);
  for (; day !== null && day <= until; day = nextDueDay(timetable, day)) {
    days.push(day);
  }
  return days;
}

/** A member's turns and the flat's reminders and bills for the next three months, soonest first. */
export function agendaOf(
  { userId, household, chores, reminders, bills }: AgendaSources,
  now: Date,
): AgendaEvent[] {
  const { timeZone } = household;
  const today = dayAt(now, timeZone);
  const until = addDays(today, DAYS_AHEAD);
  const entries: Entry[] = [
    ...chores.flatMap((chore) =>
      upcomingTurns(chore, household, {
        until: chore.dueDay && chore.dueDay > until ? chore.dueDay : until,
      })
        .filter(({ assigneeId, isAway }) => assigneeId === userId && !isAway)
        .map(({ turn, dueDay }) => ({
          id: `chore-${chore.id}-${turn}`,
          title: `Your turn: ${chore.title}`,
          day: dueDay,
        })),
    ),
    ...reminders.flatMap((reminder) =>
      daysUntil(reminderTimetableOf(reminder), until).map((day) => ({
        id: `reminder-${reminder.id}-${day}`,
        title: reminder.title,
        day,
        time: reminder.time,
      })),
    ),
    ...bills
      .filter(({ status }) => status === 'active')
      .flatMap((bill) =>
        daysUntil(
          bill,
          bill.endDay && bill.endDay < until ? bill.endDay : until,
        ).map((day) => ({
          id: `bill-${bill.id}-${day}`,
          title: `Bill due: ${bill.description}`,
          day,
        })),
      ),
  ];
  return entries
    .sort((a, b) => (a.day < b.day ? -1 : Number(a.day > b.day)))
    .slice(0, MOST_EVENTS)
    .map(({ time, ...entry }) => ({
      ...entry,
      isAllDay: time === undefined,
      alarmAt: instantAt(entry.day, time ?? MORNING, timeZone).toISOString(),
    }));
}
