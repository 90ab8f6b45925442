import { z } from 'zod';
import { idField, instantField, textField } from './fields.ts';
import { LIMITS } from './limits.ts';

export const MIN_POLL_OPTIONS = 2;
export const MAX_POLL_OPTIONS = 6;
const OPTIONS_MESSAGE = `A poll has ${MIN_POLL_OPTIONS} to ${MAX_POLL_OPTIONS} options`;

export const newPollSchema = z.object({
  question: textField('Question', LIMITS.titleLength),
  options: z
    .array(textField('Option', LIMITS.titleLength), OPTIONS_MESSAGE)
    .min(MIN_POLL_OPTIONS, { error: OPTIONS_MESSAGE, abort: true })
    .max(MAX_POLL_OPTIONS, { error: OPTIONS_MESSAGE, abort: true })
    .superRefine((options, context) => {
      const texts = options.map((text) => text.toLowerCase());
      texts.forEach((text, index) => {
        if (text !== '' && texts.indexOf(text) < index) {
          context.addIssue({
            code: 'custom',
            path: [index],
            message: 'This option is listed twice',
          });
        }
      });
    }),
  multi: z.boolean('multi must be true or false').default(false),
  closesAt: instantField.nullish(),
});
export type NewPoll = z.infer<typeof newPollSchema>;

export const voteSchema = z.object({
  optionIds: z
    .array(idField, 'Choose an option')
    .min(1, 'Choose an option')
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
