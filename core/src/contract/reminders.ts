import { z } from 'zod';
import { idField, instantField } from './fields.ts';

export const reminderSchema = z.object({
  id: idField,
  flatId: idField,
  title: z.string(),
  fireAt: instantField,
  repeat: z.enum(['none', 'weekly', 'monthly']),
  createdBy: idField,
  lastSentAt: instantField.nullable(),
});
export type Reminder = z.infer<typeof reminderSchema>;
