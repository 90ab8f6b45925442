import { z } from 'zod';
import { FIRST_YEAR, LAST_YEAR } from '../calendar/day.ts';
import {
  CALENDAR_FREQUENCIES,
  FREQUENCIES,
  LAST_DAY_OF_MONTH,
  WEEKS_OF_MONTH,
} from '../calendar/schedule.ts';

// With the `u` flag the surrogate range matches only unpaired halves, which no database stores.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u001f\u007f\ud800-\udfff]/u;

// Spaces of no width, direction marks and fillers, which `trim` keeps.
const VISIBLE =
  /[^\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\u2800\u3164]/;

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
  const message = `${label} is required`;
  return lineField(label, maxLength)
    .min(1, message)
    .refine((text) => text === '' || VISIBLE.test(text), message);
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
  text >= String(FIRST_YEAR) && text < String(LAST_YEAR + 1);
const YEARS_MESSAGE = `Choose a date between ${FIRST_YEAR} and ${LAST_YEAR}`;

export const idField = z.guid('That is not a valid id').toLowerCase();

export const dayField = z.iso
  .date('Enter a date as YYYY-MM-DD')
  .refine(isInSupportedYears, YEARS_MESSAGE);

const INSTANT_MESSAGE = 'Enter a time like 2027-01-04T09:00:00Z';
const isoInstant = z
  .string(INSTANT_MESSAGE)
  // ISO 8601 lets the seconds be left out, and Java does so when they are zero.
  .overwrite((text) => text.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00'))
  .check(z.iso.datetime({ offset: true, error: INSTANT_MESSAGE }));

export const instantField = isoInstant.refine(
  isInSupportedYears,
  YEARS_MESSAGE,
);

/** By a phone's clock, which may be any distance ahead. */
export const tapTimeField = isoInstant.refine(
  (text) => Date.parse(text) >= Date.UTC(FIRST_YEAR),
  YEARS_MESSAGE,
);

export const frequencyField = z.enum(
  CALENDAR_FREQUENCIES,
  'Choose once, daily, weekly or monthly',
);

export const intervalField = wholeNumberField('The interval', 1, 365);

export const weekdaysField = z
  .array(wholeNumberField('A weekday', 1, 7), 'Weekdays must be a list')
  .max(7, 'A week has 7 days');

const WEEK_MESSAGE = 'A week of the month is 1 to 4, or -1 for the last';

/** What a request may add to a frequency. */
export const scheduleFields = {
  interval: intervalField.optional(),
  weekdays: weekdaysField.optional(),
  /** Monthly, with `weekdays`: 1 to 4, or -1 for the last. */
  weeksOfMonth: z
    .array(
      z
        .int(WEEK_MESSAGE)
        .refine((week) => WEEKS_OF_MONTH.includes(week), WEEK_MESSAGE),
      'Weeks must be a list',
    )
    .max(WEEKS_OF_MONTH.length, WEEK_MESSAGE)
    .optional(),
  /** Monthly: 31 is the last day. Null takes the due day's. */
  dayOfMonth: wholeNumberField(
    'The day of the month',
    1,
    LAST_DAY_OF_MONTH,
  ).nullish(),
};

/** A `Schedule` in an answer. */
export const scheduleShape = {
  frequency: z.enum(FREQUENCIES),
  interval: z.int(),
  weekdays: z.array(z.int()),
  weeksOfMonth: z.array(z.int()),
  dayOfMonth: z.int().nullable(),
};

export const pageQuerySchema = z.object({
  /** The `nextCursor` of the page before. */
  cursor: z.string().max(100).optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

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
