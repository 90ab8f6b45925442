import {
  addDays,
  dayAt,
  instantAt,
  nextDueDayAfter,
  previousDueDay,
  scheduleOf,
  timeAt,
  timetableFrom,
  type Frequency,
  type Timetable,
} from '../calendar/index.ts';
import { changedFields } from '../changed-fields.ts';
import type {
  NewReminder,
  Reminder,
  ReminderEdit,
  Repeat,
} from '../contract/reminders.ts';
import { phrase } from '../language/phrase.ts';
import type { NoticeDraft } from '../notices/notices.ts';
import { required, RuleError } from '../rule-error.ts';

export type ReminderTiming = Pick<
  Reminder,
  | 'fireAt'
  | 'repeat'
  | 'day'
  | 'time'
  | 'interval'
  | 'weekdays'
  | 'weeksOfMonth'
  | 'dayOfMonth'
  | 'firstDay'
>;

export interface FlatClock {
  now: Date;
  timeZone: string;
}

/** Pickers choose whole minutes, so the current minute still counts as the future. */
const GRACE_MS = 60_000;

export function frequencyOf(repeat: Repeat): Frequency {
  return repeat === 'none' ? 'once' : repeat;
}

export function reminderTimetableOf(reminder: ReminderTiming): Timetable {
  const frequency = frequencyOf(reminder.repeat);
  return { ...scheduleOf({ ...reminder, frequency }), dueDay: reminder.day };
}

function clockTimeOf(instant: Date, timeZone: string): string {
  return timeAt(instant, timeZone) + instant.toISOString().slice(19, 23);
}

/** A new timing, or `previous` with an edit applied. It begins on the first day that fits its schedule. */
function timingFrom(
  { fireAt, day, time, ...edit }: ReminderEdit,
  timeZone: string,
  previous?: ReminderTiming,
): ReminderTiming {
  const instant = new Date(fireAt ?? required(previous).fireAt);
  const isUnmoved = instant.toISOString() === previous?.fireAt;
  const chosen = isUnmoved
    ? previous
    : { day: dayAt(instant, timeZone), time: clockTimeOf(instant, timeZone) };
  const repeat = edit.repeat ?? previous?.repeat ?? 'none';
  const { interval, weekdays, weeksOfMonth, dayOfMonth, dueDay } =
    timetableFrom(
      { ...edit, frequency: frequencyOf(repeat), dueDay: day ?? chosen.day },
      previous && reminderTimetableOf(previous),
    );
  const timing = {
    fireAt: instant.toISOString(),
    repeat,
    interval,
    weekdays,
    weeksOfMonth,
    dayOfMonth,
    day: dueDay,
    time: time === undefined ? chosen.time : `${time}:00.000`,
    firstDay: dueDay,
  };
  // In an hour that a clock change repeats, only the instant says which of the two was meant.
  return timing.day === chosen.day && timing.time === chosen.time
    ? timing
    : inTimeZone(timing, timeZone);
}

function checkIsAhead({ fireAt }: ReminderTiming, now: Date): void {
  if (Date.parse(fireAt) <= now.getTime() - GRACE_MS) {
    throw new RuleError(
      'invalid',
      phrase('timeNotAhead', 'Choose a time in the future'),
      {
        field: 'fireAt',
      },
    );
  }
}

export function reminderTimingFrom(
  input: Omit<NewReminder, 'title'>,
  { now, timeZone }: FlatClock,
): ReminderTiming {
  const timing = timingFrom(input, timeZone);
  checkIsAhead(timing, now);
  return timing;
}

/** The same day and time, read on the clocks of `timeZone`. */
export function inTimeZone<Timed extends ReminderTiming>(
  reminder: Timed,
  timeZone: string,
): Timed {
  const fireAt = instantAt(reminder.day, reminder.time, timeZone);
  return { ...reminder, fireAt: fireAt.toISOString() };
}

/** Moves on at least one occurrence, and past `now`. Null for a reminder that does not repeat. */
export function rolledForward(
  reminder: Reminder,
  { now, timeZone }: FlatClock,
): Reminder | null {
  const yesterday = addDays(dayAt(now, timeZone), -1);
  const schedule = reminderTimetableOf(reminder);
  const day = nextDueDayAfter(schedule, reminder.day, yesterday);
  if (day === null) return null;
  const next = inTimeZone({ ...reminder, day }, timeZone);
  return new Date(next.fireAt) > now
    ? next
    : rolledForward(next, { now, timeZone });
}

export function afterSending(reminder: Reminder, clock: FlatClock): Reminder {
  return rolledForward(reminder, clock) ?? { ...reminder, status: 'sent' };
}

function occurrenceBefore(
  reminder: Reminder,
  timeZone: string,
): Reminder | null {
  const day = previousDueDay(reminderTimetableOf(reminder), reminder.day);
  return day === null || day < (reminder.firstDay ?? day)
    ? null
    : inTimeZone({ ...reminder, day }, timeZone);
}

/** Of the occurrences missed during downtime, only the last is still news. */
export function latestDue(reminder: Reminder, clock: FlatClock): Reminder {
  const next = rolledForward(reminder, clock);
  const latest = next && occurrenceBefore(next, clock.timeZone);
  return latest && latest.day > reminder.day ? latest : reminder;
}

export function editReminder(
  reminder: Reminder,
  edit: ReminderEdit,
  clock: FlatClock,
): Reminder {
  const titled = { ...reminder, title: edit.title ?? reminder.title };
  const { firstDay, ...timing } = timingFrom(edit, clock.timeZone, reminder);
  const changes = changedFields<typeof timing>(reminder, timing);
  if (Object.keys(changes).length === 0) return titled;

  const edited: Reminder = {
    ...titled,
    ...timing,
    firstDay,
    status: 'pending',
  };
  checkIsAhead(edited, clock.now);
  const wasJustSent =
    reminder.lastSentAt !== null && edited.fireAt <= reminder.lastSentAt;
  return wasJustSent ? afterSending(edited, clock) : edited;
}

export function bySoonest(
  a: { fireAt: string },
  b: { fireAt: string },
): number {
  return Date.parse(a.fireAt) - Date.parse(b.fireAt);
}

/** Each reminder at its next occurrence, soonest first. A phone that is offline rolls them forward itself. */
export function upcomingReminders(
  reminders: readonly Reminder[],
  clock: FlatClock,
): Reminder[] {
  return reminders
    .filter(({ status }) => status === 'pending')
    .flatMap((reminder) =>
      new Date(reminder.fireAt) > clock.now
        ? reminder
        : (rolledForward(reminder, clock) ?? []),
    )
    .sort(bySoonest);
}

/** The `count` soonest occurrences of all reminders; one that repeats appears again and again. */
export function nextOccurrences(
  reminders: readonly Reminder[],
  clock: FlatClock,
  count: number,
): Reminder[] {
  const waiting = upcomingReminders(reminders, clock).slice(0, count);
  const occurrences: Reminder[] = [];
  while (occurrences.length < count) {
    const soonest = waiting.sort(bySoonest).shift();
    if (!soonest) break;
    occurrences.push(soonest);
    const following = rolledForward(soonest, clock);
    if (following) waiting.push(following);
  }
  return occurrences;
}

export function reminderMessageOf({
  id,
  title,
  fireAt,
}: Reminder): NoticeDraft {
  return {
    key: `reminder:${id}:${fireAt}`,
    code: 'reminderDue',
    params: { title },
    fireAt,
    subject: { type: 'reminder', id },
  };
}
