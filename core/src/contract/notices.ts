import { z } from 'zod';
import { idField, instantField, lineField } from './fields.ts';
import { NOTICE_KINDS, type Subject } from './live.ts';

const MOST_KEYS = 500;

const subjectSchema: z.ZodType<Subject> = z.union([
  z.object({ type: z.enum(['reminder', 'bill', 'debt']), id: idField }),
  z.object({ type: z.literal('chore'), id: idField, turn: z.int() }),
]);

/** A message that its reader has not yet marked as seen. */
export const noticeSchema = z.object({
  key: z.string(),
  kind: z.enum(NOTICE_KINDS),
  title: z.string(),
  fireAt: instantField,
  subject: subjectSchema.nullable(),
  fromId: idField.nullable(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const noticesSeenSchema = z.object({
  keys: z
    .array(lineField('A key', 200), 'keys must be a list')
    .max(MOST_KEYS, `At most ${MOST_KEYS} notices can be marked at once`),
});
export type NoticesSeen = z.infer<typeof noticesSeenSchema>;
