import {
  describeSchedule,
  scheduleOf,
  type Day,
  type Schedule,
} from '../calendar/index.ts';
import { msg, t } from '../language/translate.ts';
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
  repeat: Schedule;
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
    repeat: scheduleOf(reminderTimetableOf(reminder)),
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
    text: t('{actor} set the reminder “{title}”', {
      actor: words.actor,
      title,
    }),
    details: [
      `${t('{day} at {time}', { day: words.day(day), time })} · ${describeSchedule(repeat)}`,
    ],
  }),
  reminderEdited: (edit, words) => ({
    text: t('{actor} changed the reminder “{title}”', {
      actor: words.actor,
      title: edit.title,
    }),
    details: describeEdit<ReminderFacts>(edit, {
      title: [msg('Title'), String],
      day: [msg('Day'), words.day],
      time: [msg('Time'), String],
      repeat: [msg('Repeat'), describeSchedule],
    }),
  }),
  reminderDeleted: ({ title }, { actor }) => ({
    text: t('{actor} deleted the reminder “{title}”', { actor, title }),
  }),
};
