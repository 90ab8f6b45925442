import type { Sentences } from './sentences.ts';

export interface ReminderEvents {
  reminderDeleted: { title: string };
}

export const REMINDER_SENTENCES: Sentences<ReminderEvents> = {
  reminderDeleted: ({ title }) => ({ text: `deleted the reminder “${title}”` }),
};
