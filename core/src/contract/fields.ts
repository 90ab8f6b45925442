import { z } from 'zod';
import { FREQUENCIES } from '../calendar/schedule.ts';

// With the `u` flag the surrogate range matches only unpaired halves, which no database stores.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u001f\u007f\ud800-\udfff]/u;

/** One trimmed line; `label` begins its messages. Pasted line breaks and tabs become spaces. */
export function lineField(label: string, maxLength: number): z.ZodString {
  return z
    .string(`${label} is required`)
    .overwrite((text) => text.replace(/[\t\r\n]+/g, ' ').trim())
    .refine(
      (text) => [...text].length <= maxLength,
      `${label} can be at most ${maxLength} characters`,
    )
    .refine(
      (text) => !UNSTORABLE.test(text),
      `${label} contains a character that cannot be saved`,
    )
    .meta({ maxLength });
}

/** A `lineField` that is not blank. */
export function textField(label: string, maxLength: number): z.ZodString {
  return lineField(label, maxLength).min(1, `${label} is required`);
}

export function wholeNumberField(
  label: string,
  min: number,
  max: number,
): z.ZodInt {
  const message = `${label} must be a whole number from ${min} to ${max}`;
  return z.int(message).min(min, message).max(max, message);
}

const isInSupportedYears = (text: string): boolean =>
  text >= '1970' && text < '2200';
const YEARS_MESSAGE = 'Choose a date between 1970 and 2199';

export const idField = z.guid('That is not a valid id').toLowerCase();

export const dayField = z.iso
  .date('Enter a date as YYYY-MM-DD')
  .refine(isInSupportedYears, YEARS_MESSAGE);

export const instantField = z.iso
  .datetime({ offset: true, error: 'Enter a time like 2027-01-04T09:00:00Z' })
  .refine(isInSupportedYears, YEARS_MESSAGE);

export const frequencyField = z.enum(
  FREQUENCIES,
  'Choose once, daily, weekly or monthly',
);

export const confirmQuerySchema = z.object({
  confirm: z.stringbool('confirm must be true or false').default(false),
});
export type ConfirmQuery = z.infer<typeof confirmQuerySchema>;

export const errorAnswerSchema = z.object({
  message: z.string(),
  field: z.string().optional(),
  needsConfirmation: z.literal(true).optional(),
  saved: z.unknown().optional(),
});
export type ErrorAnswer = z.infer<typeof errorAnswerSchema>;
