import { describeSchedule, type Day } from '../calendar/index.ts';
import {
  reminderTimetableOf,
  type ReminderTiming,
} from '../reminders/timing.ts';
import type { ActivityEvent } from './events.ts';
import {
  describeEdit,
  editBetween,
  type Edited,
  type Sentences,
} from './sentences.ts';

interface ReminderFacts {
  title: string;
  day: Day;
  time: string;
  repeat: string;
}

export interface ReminderEvents {
  reminderSet: ReminderFacts;
  reminderEdited: { title: string } & Edited<ReminderFacts>;
  reminderDeleted: { title: string };
}

type TitledTiming = ReminderTiming & { title: string };

function factsOf(reminder: TitledTiming): ReminderFacts {
  return {
    title: reminder.title,
    day: reminder.day,
    time: reminder.time.slice(0, 5),
    repeat: describeSchedule(reminderTimetableOf(reminder)),
  };
}

export function reminderSet(reminder: TitledTiming): ActivityEvent {
  return { kind: 'reminderSet', ...factsOf(reminder) };
}

/** Null when nothing changed. */
export function reminderEdited(
  before: TitledTiming,
  after: TitledTiming,
): ActivityEvent | null {
  const edit = editBetween(factsOf(before), factsOf(after));
  return Object.keys(edit.after).length === 0
    ? null
    : { kind: 'reminderEdited', title: after.title, ...edit };
}

export const REMINDER_SENTENCES: Sentences<ReminderEvents> = {
  reminderSet: ({ title, day, time, repeat }, words) => ({
    text: `set the reminder “${title}”`,
    details: [`${words.day(day)} at ${time} · ${repeat}`],
  }),
  reminderEdited: (edit, words) => ({
    text: `changed the reminder “${edit.title}”`,
    details: describeEdit<ReminderFacts>(edit, {
      title: ['Title', String],
      day: ['Day', words.day],
      time: ['Time', String],
      repeat: ['Repeat', String],
    }),
  }),
  reminderDeleted: ({ title }) => ({ text: `deleted the reminder “${title}”` }),
};
