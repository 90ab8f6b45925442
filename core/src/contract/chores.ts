import { z } from 'zod';
import { dayField, frequencyField, idField, instantField } from './fields.ts';

export const choreSchema = z.object({
  id: idField,
  flatId: idField,
  title: z.string(),
  xpValue: z.int(),
  frequency: frequencyField,
  dueAt: instantField,
  dueDay: dayField,
  rotation: z.array(idField),
  rotationIndex: z.int(),
  assigneeId: idField.nullable(),
  turn: z.int(),
  status: z.enum(['pending', 'done', 'archived']),
  createdBy: idField,
});
export type Chore = z.infer<typeof choreSchema>;
