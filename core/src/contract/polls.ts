import { z } from 'zod';
import { idField, instantField } from './fields.ts';

export const pollSchema = z.object({
  id: idField,
  flatId: idField,
  question: z.string(),
  options: z.array(z.object({ id: idField, text: z.string() })),
  multi: z.boolean(),
  closesAt: instantField.nullable(),
  status: z.enum(['open', 'closed']),
  createdBy: idField,
  myOptionIds: z.array(idField),
  /** By option id; null until the caller has voted or the poll is closed. */
  counts: z.record(z.string(), z.int()).nullable(),
});
export type Poll = z.infer<typeof pollSchema>;
