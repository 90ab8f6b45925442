import {
  addDays,
  dayAt,
  instantAt,
  nextDueDay,
  previousDueDay,
  type Day,
  type Timetable,
} from '../calendar/index.ts';
import type { Household } from '../chores/household.ts';
import { upcomingTurns, type UpcomingTurn } from '../rota/forecast.ts';
import type { RecurringBill } from '../contract/bills.ts';
import type { Chore } from '../contract/chores.ts';
import type { Reminder } from '../contract/reminders.ts';
import { msg, t } from '../language/translate.ts';
import { reminderTimetableOf } from './timing.ts';

const DAYS_AHEAD = 92;
export const AGENDA_DAYS_BACK = 31;
const MOST_EVENTS = 1_000;
/** So that the past crowds nothing out. */
const MOST_PAST_EVENTS = 200;
const MORNING = '09:00';
const BILL_TITLES: Record<RecurringBill['kind'], string> = {
  expense: msg('Bill due: {description}'),
  refund: msg('Income due: {description}'),
  settlement: msg('Standing order: {description}'),
};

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
  /** As `agendaTurnsOf` gives them. */
  turns: readonly UpcomingTurn[];
  /** The pending ones, and those sent lately. */
  reminders: readonly Reminder[];
  bills: readonly RecurringBill[];
}

/** Most of a large flat's entries are cut off, so they are worded last. */
type Entry = Pick<AgendaEvent, 'id' | 'day'> & {
  title: () => string;
  time?: string;
};

/** The first one always, so that a yearly bill is in the calendar all year. */
function daysUntil(timetable: Timetable, until: Day): Day[] {
  const days = [timetable.dueDay];
  let day = nextDueDay(timetable, timetable.dueDay);
  for (; day !== null && day <= until; day = nextDueDay(timetable, day)) {
    days.push(day);
  }
  return days;
}

/** Latest first. */
function daysSentSince(reminder: Reminder, since: Day): Day[] {
  if (reminder.lastSentAt === null) return [];
  const timetable = reminderTimetableOf(reminder);
  const days: Day[] = [];
  let day =
    reminder.status === 'sent'
      ? reminder.day
      : previousDueDay(timetable, reminder.day);
  while (day !== null && day >= since && day >= (reminder.firstDay ?? day)) {
    days.push(day);
    day = previousDueDay(timetable, day);
  }
  return days;
}

function reminderEntry({ id, title, time }: Reminder, day: Day): Entry {
  return { id: `reminder-${id}-${day}`, title: () => title, day, time };
}

function billEntry({ id, kind, description }: RecurringBill, day: Day): Entry {
  return {
    id: `bill-${id}-${day}`,
    title: () => t(BILL_TITLES[kind], { description }),
    day,
  };
}

const byDay = (a: Entry, b: Entry): number =>
  a.day < b.day ? -1 : Number(a.day > b.day);

/** A bill posts at midnight, and would otherwise leave the calendar before its alarm. */
function pastEntries(
  { reminders, bills }: Pick<AgendaSources, 'reminders' | 'bills'>,
  since: Day,
): Entry[] {
  return [
    ...reminders.flatMap((reminder) =>
      daysSentSince(reminder, since).map((day) => reminderEntry(reminder, day)),
    ),
    ...bills.flatMap((bill) => {
      const day = bill.lastPostedDay;
      const isStillAhead =
        bill.status === 'active' && day !== null && day >= bill.dueDay;
      return day !== null && day >= since && !isStillAhead
        ? billEntry(bill, day)
        : [];
    }),
  ]
    .sort(byDay)
    .slice(-MOST_PAST_EVENTS);
}

/** A member's coming turns of one chore. This is the slow part, so a server can let others in between chores. */
export function agendaTurnsOf(
  chore: Chore,
  { userId, household }: Pick<AgendaSources, 'userId' | 'household'>,
): UpcomingTurn[] {
  const until = addDays(household.today, DAYS_AHEAD);
  return upcomingTurns(chore, household, {
    until: chore.dueDay && chore.dueDay > until ? chore.dueDay : until,
  }).filter(({ assigneeId, isAway }) => assigneeId === userId && !isAway);
}

/** A member's turns for the next three months, and the flat's reminders and bills from last month on, soonest first. */
export function agendaOf(
  { userId, household, turns, reminders, bills: allBills }: AgendaSources,
  now: Date,
): AgendaEvent[] {
  const { timeZone } = household;
  const bills = allBills.filter(
    ({ kind, fromId, toId }) =>
      kind !== 'settlement' || [fromId, toId].includes(userId),
  );
  const today = dayAt(now, timeZone);
  const until = addDays(today, DAYS_AHEAD);
  const entries: Entry[] = [
    ...turns.map(({ chore, turn, dueDay }) => ({
      id: `chore-${chore.id}-${turn}`,
      title: () => t('Your turn: {title}', { title: chore.title }),
      day: dueDay,
    })),
    ...reminders
      .filter(({ status }) => status === 'pending')
      .flatMap((reminder) =>
        daysUntil(reminderTimetableOf(reminder), until).map((day) =>
          reminderEntry(reminder, day),
        ),
      ),
    ...bills
      .filter(({ status }) => status === 'active')
      .flatMap((bill) =>
        daysUntil(
          bill,
          bill.endDay && bill.endDay < until ? bill.endDay : until,
        ).map((day) => billEntry(bill, day)),
      ),
  ];
  const since = addDays(today, -AGENDA_DAYS_BACK);
  return [...entries, ...pastEntries({ reminders, bills }, since)]
    .sort(byDay)
    .slice(0, MOST_EVENTS)
    .map(({ time, title, ...entry }) => ({
      ...entry,
      title: title(),
      isAllDay: time === undefined,
      alarmAt: instantAt(entry.day, time ?? MORNING, timeZone).toISOString(),
    }));
}
