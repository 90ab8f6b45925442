import { z } from 'zod';
import { flaw, msg } from '../language/index.ts';
import {
  dayField,
  idField,
  instantField,
  scheduleFields,
  scheduleShape,
  textField,
} from './fields.ts';
import { LIMITS } from './limits.ts';

export * from './notices.ts';

export const REPEATS = ['none', 'daily', 'weekly', 'monthly'] as const;
export type Repeat = (typeof REPEATS)[number];

const reminderFields = z.object({
  title: textField(msg('Title'), LIMITS.titleLength),
  fireAt: instantField,
  repeat: z.enum(
    REPEATS,
    flaw('badRepeat', 'Choose none, daily, weekly or monthly'),
  ),
  ...scheduleFields,
});

export const newReminderSchema = reminderFields.extend({
  repeat: reminderFields.shape.repeat.default('none'),
});
export type NewReminder = z.infer<typeof newReminderSchema>;

export const reminderEditSchema = reminderFields.partial().extend({
  /** One half of `fireAt`, on the flat's clock. The other half stays as it is. */
  day: dayField.optional(),
  time: z.iso
    .time({ precision: -1, error: flaw('badTime', 'Enter a time as HH:MM') })
    .optional(),
});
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
  interval: scheduleShape.interval,
  weekdays: scheduleShape.weekdays,
  weeksOfMonth: scheduleShape.weeksOfMonth,
  dayOfMonth: scheduleShape.dayOfMonth,
  /** Where this timing began, if that is known. */
  firstDay: dayField.nullable(),
  /** Only a reminder that does not repeat becomes `sent`. */
  status: z.enum(['pending', 'sent']),
  createdBy: idField,
  lastSentAt: instantField.nullable(),
});
export type Reminder = z.infer<typeof reminderSchema>;
