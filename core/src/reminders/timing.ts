import {
  addDays,
  dayAt,
  instantAt,
  nextDueDayAfter,
  scheduleFrom,
  timeAt,
  type Schedule,
} from '../calendar/index.ts';
import type { PushMessage } from '../contract/live.ts';
import type { Reminder, ReminderEdit, Repeat } from '../contract/reminders.ts';
import { RuleError } from '../rule-error.ts';

export type ReminderTiming = Pick<
  Reminder,
  'fireAt' | 'repeat' | 'day' | 'time' | 'dayOfMonth'
>;

export interface FlatClock {
  now: Date;
  timeZone: string;
}

/** Pickers choose whole minutes, so the current minute still counts as the future. */
const GRACE_MS = 60_000;

export function reminderScheduleOf({
  repeat,
  day,
  dayOfMonth,
}: Pick<Reminder, 'repeat' | 'day' | 'dayOfMonth'>): Schedule {
  const schedule = scheduleFrom({
    firstDay: day,
    frequency: repeat === 'none' ? 'once' : repeat,
  });
  return { ...schedule, dayOfMonth: dayOfMonth ?? schedule.dayOfMonth };
}

export function reminderTimingFrom(
  { fireAt, repeat }: { fireAt: string; repeat: Repeat },
  { now, timeZone }: FlatClock,
): ReminderTiming {
  const instant = new Date(fireAt);
  if (instant.getTime() <= now.getTime() - GRACE_MS) {
    throw new RuleError('invalid', 'Choose a time in the future', {
      field: 'fireAt',
    });
  }
  const day = dayAt(instant, timeZone);
  const milliseconds = instant.toISOString().slice(19, 23);
  return {
    fireAt: instant.toISOString(),
    repeat,
    day,
    time: timeAt(instant, timeZone) + milliseconds,
    dayOfMonth: reminderScheduleOf({ repeat, day, dayOfMonth: null })
      .dayOfMonth,
  };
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
  const schedule = reminderScheduleOf(reminder);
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

export function editReminder(
  reminder: Reminder,
  edit: ReminderEdit,
  clock: FlatClock,
): Reminder {
  const {
    title = reminder.title,
    fireAt = reminder.fireAt,
    repeat = reminder.repeat,
  } = edit;
  // Timing it afresh would turn "on the 31st" into "on the 28th" during February.
  const keepsTiming =
    repeat === reminder.repeat &&
    Date.parse(fireAt) === Date.parse(reminder.fireAt);
  if (keepsTiming) return { ...reminder, title };

  const edited: Reminder = {
    ...reminder,
    title,
    ...reminderTimingFrom({ fireAt, repeat }, clock),
    status: 'pending',
  };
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
}: Reminder): PushMessage {
  return {
    key: `reminder:${id}:${fireAt}`,
    kind: 'reminder',
    title,
    fireAt,
    subject: { type: 'reminder', id },
  };
}
