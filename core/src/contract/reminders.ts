import { z } from 'zod';
import { dayField, idField, instantField, textField } from './fields.ts';
import { LIMITS } from './limits.ts';

export * from './notices.ts';

export const REPEATS = ['none', 'weekly', 'monthly'] as const;
export type Repeat = (typeof REPEATS)[number];

const reminderFields = z.object({
  title: textField('Title', LIMITS.titleLength),
  fireAt: instantField,
  repeat: z.enum(REPEATS, 'Choose none, weekly or monthly'),
});

export const newReminderSchema = reminderFields.extend({
  repeat: reminderFields.shape.repeat.default('none'),
});
export type NewReminder = z.infer<typeof newReminderSchema>;

export const reminderEditSchema = reminderFields.partial();
export type ReminderEdit = z.infer<typeof reminderEditSchema>;

export const reminderSchema = z.object({
  id: idField,
  flatId: idField,
  title: z.string(),
  fireAt: instantField,
  repeat: z.enum(REPEATS),
  /** `day` and `time` are `fireAt` as it was chosen on the flat's clock. They outlast clock changes. */
  day: dayField,
  time: z.string(),
  /** Monthly only, so that the 31st returns after February. */
  dayOfMonth: z.int().nullable(),
  /** Only a reminder that does not repeat becomes `sent`. */
  status: z.enum(['pending', 'sent']),
  createdBy: idField,
  lastSentAt: instantField.nullable(),
});
export type Reminder = z.infer<typeof reminderSchema>;
