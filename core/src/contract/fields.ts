import { z } from 'zod';
import { FIRST_YEAR, LAST_YEAR } from '../calendar/day.ts';
import {
  CALENDAR_FREQUENCIES,
  FREQUENCIES,
  LAST_DAY_OF_MONTH,
  WEEKS_OF_MONTH,
} from '../calendar/schedule.ts';
import { flaw, msg } from '../language/index.ts';

// With the `u` flag the surrogate range matches only unpaired halves, which no database stores.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u001f\u007f\ud800-\udfff]/u;

// Spaces of no width, direction marks and fillers, which `trim` keeps.
const VISIBLE =
  /[^\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\u2800\u3164]/;

function isRequired(label: string): string {
  return flaw('required', '{label} is required', { label: { text: label } });
}

function storableField(
  label: string,
  maxLength: number,
  tidy: (text: string) => string,
): z.ZodString {
  return z
    .string(isRequired(label))
    .overwrite((text) => tidy(text).trim())
    .refine(
      (text) => [...text].length <= maxLength,
      flaw('tooLong', '{label} can be at most {maxLength, number} characters', {
        label: { text: label },
        maxLength,
      }),
    )
    .refine(
      (text) => !UNSTORABLE.test(text.replaceAll('\n', '')),
      flaw(
        'badCharacter',
        '{label} contains a character that cannot be saved',
        { label: { text: label } },
      ),
    )
    .meta({ maxLength });
}

/** One trimmed line; `label` is a `msg` that names it in its errors. Pasted line breaks and tabs become spaces. */
export function lineField(label: string, maxLength: number): z.ZodString {
  return storableField(label, maxLength, (text) =>
    text.replace(/[\t\r\n]+/g, ' '),
  );
}

/** Like a `lineField`, but it keeps its line breaks. */
export function paragraphField(label: string, maxLength: number): z.ZodString {
  return storableField(label, maxLength, (text) =>
    text.replace(/\r\n?/g, '\n').replaceAll('\t', ' '),
  );
}

/** A `lineField` that is not blank. */
export function textField(label: string, maxLength: number): z.ZodString {
  const message = isRequired(label);
  return lineField(label, maxLength)
    .min(1, message)
    .refine((text) => text === '' || VISIBLE.test(text), message);
}

export function wholeNumberField(
  label: string,
  min: number,
  max: number,
): z.ZodInt {
  const message = flaw(
    'notWholeNumber',
    '{label} must be a whole number from {min} to {max}',
    { label: { text: label }, min, max },
  );
  return z.int(message).min(min, message).max(max, message);
}

const isInSupportedYears = (text: string): boolean =>
  text >= String(FIRST_YEAR) && text < String(LAST_YEAR + 1);
const YEARS_MESSAGE = flaw(
  'yearOutOfRange',
  'Choose a date between {first} and {last}',
  { first: FIRST_YEAR, last: LAST_YEAR },
);

export const idField = z
  .guid(flaw('badId', 'That is not a valid id'))
  .toLowerCase();

export const dayField = z.iso
  .date(flaw('badDay', 'Enter a date as YYYY-MM-DD'))
  .refine(isInSupportedYears, YEARS_MESSAGE);

const INSTANT_MESSAGE = flaw(
  'badInstant',
  'Enter a time like 2027-01-04T09:00:00Z',
);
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
  flaw('badFrequency', 'Choose once, daily, weekly or monthly'),
);

export const intervalField = wholeNumberField(msg('The interval'), 1, 365);

export const weekdaysField = z
  .array(
    wholeNumberField(msg('A weekday'), 1, 7),
    flaw('weekdaysNotList', 'Weekdays must be a list'),
  )
  .max(7, flaw('tooManyWeekdays', 'A week has 7 days'));

const WEEK_MESSAGE = flaw(
  'badWeekOfMonth',
  'A week of the month is 1 to 4, or -1 for the last',
);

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
      flaw('weeksNotList', 'Weeks must be a list'),
    )
    .max(WEEKS_OF_MONTH.length, WEEK_MESSAGE)
    .optional(),
  /** Monthly: 31 is the last day. Null takes the due day's. */
  dayOfMonth: wholeNumberField(
    msg('The day of the month'),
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
  confirm: z
    .stringbool(flaw('badConfirm', 'confirm must be true or false'))
    .default(false),
});
export type ConfirmQuery = z.infer<typeof confirmQuerySchema>;

export const errorAnswerSchema = z.object({
  /** Stays the same in every language and release. */
  code: z.string(),
  /** The values that `message` names. */
  params: z.record(z.string(), z.unknown()).optional(),
  message: z.string(),
  field: z.string().optional(),
  needsConfirmation: z.literal(true).optional(),
  saved: z.unknown().optional(),
});
export type ErrorAnswer = z.infer<typeof errorAnswerSchema>;
