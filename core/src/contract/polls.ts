import { z } from 'zod';
import { flaw, msg } from '../language/index.ts';
import { idField, instantField, textField } from './fields.ts';
import { LIMITS } from './limits.ts';

export const MIN_POLL_OPTIONS = 2;
export const MAX_POLL_OPTIONS = 6;
const OPTIONS_MESSAGE = flaw(
  'pollOptionCount',
  'A poll has {fewest} to {most} options',
  { fewest: MIN_POLL_OPTIONS, most: MAX_POLL_OPTIONS },
);

export const newPollSchema = z.object({
  question: textField(msg('Question'), LIMITS.titleLength),
  options: z
    .array(textField(msg('Option'), LIMITS.titleLength), OPTIONS_MESSAGE)
    .min(MIN_POLL_OPTIONS, { error: OPTIONS_MESSAGE, abort: true })
    .max(MAX_POLL_OPTIONS, { error: OPTIONS_MESSAGE, abort: true })
    .superRefine((options, context) => {
      const texts = options.map((text) => text.toLowerCase());
      texts.forEach((text, index) => {
        if (text !== '' && texts.indexOf(text) < index) {
          context.addIssue({
            code: 'custom',
            path: [index],
            message: flaw('optionTwice', 'This option is listed twice'),
          });
        }
      });
    }),
  multi: z
    .boolean(flaw('badMulti', 'multi must be true or false'))
    .default(false),
  closesAt: instantField.nullish(),
});
export type NewPoll = z.infer<typeof newPollSchema>;

export const voteSchema = z.object({
  optionIds: z
    .array(idField, flaw('optionMissing', 'Choose an option'))
    .min(1, flaw('optionMissing', 'Choose an option'))
    .max(MAX_POLL_OPTIONS, OPTIONS_MESSAGE)
    .overwrite((ids) => [...new Set(ids)]),
});
export type Vote = z.infer<typeof voteSchema>;

export const pollSchema = z.object({
  id: idField,
  flatId: idField,
  question: z.string(),
  options: z.array(z.object({ id: idField, text: z.string() })),
  multi: z.boolean(),
  closesAt: instantField.nullable(),
  closedAt: instantField.nullable(),
  status: z.enum(['open', 'closed']),
  createdBy: idField,
  myOptionIds: z.array(idField),
  /** By option id; null until the caller has voted or the poll is closed. */
  counts: z.record(z.string(), z.int()).nullable(),
  /** How many people have voted; withheld like `counts`. */
  voterCount: z.int().nullable(),
});
export type Poll = z.infer<typeof pollSchema>;
