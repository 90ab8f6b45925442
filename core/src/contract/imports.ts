import { z } from 'zod';
import { flaw } from '../language/index.ts';
import {
  confirmQuerySchema,
  dayField,
  errorAnswerSchema,
  idField,
  instantField,
} from './fields.ts';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const DECIMAL_MARKS = ['point', 'comma'] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

/** In `people`, a new name for someone who has left, and for someone who lives here. */
export const NEW_PERSON = 'new';
export const NEW_RESIDENT = 'resident';

/** A preview names this many left-out rows, and counts the rest. */
export const LISTED_PROBLEMS = 1_000;

/** The body is the file, so its options travel in the query. */
export const importOptionsSchema = z.object({
  /** Needed only after a refusal with this `field`. */
  dateOrder: z
    .enum(DATE_ORDERS, flaw('badDateOrder', 'Choose dmy, mdy or ymd'))
    .optional(),
  /** Needed only after a refusal with this `field`. */
  decimalMark: z
    .enum(DECIMAL_MARKS, flaw('badDecimalMark', 'Choose point or comma'))
    .optional(),
  /** For a currency without decimals: rounds rows that have some, which are otherwise left out. */
  fractions: z
    .literal('round', flaw('badFractions', 'fractions can only be round'))
    .optional(),
  /** For each person in the file a member's id, `resident` or `new`, joined by commas. Without it they are matched by name. */
  people: z.string().toLowerCase().optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

export const importQuerySchema = importOptionsSchema.extend({
  fileName: z.string().optional(),
  ...confirmQuerySchema.shape,
});
export type ImportQuery = z.infer<typeof importQuerySchema>;

const remarkSchema = errorAnswerSchema.pick({
  code: true,
  params: true,
  message: true,
});

const problemSchema = remarkSchema.extend({
  /** All but `totals`, which is the file's own sum, are rows that are left out. */
  kind: z.enum(['currency', 'fraction', 'row', 'totals']),
  /** As a spreadsheet numbers it. */
  row: z.int(),
  description: z.string(),
});
export type ImportProblem = z.infer<typeof problemSchema>;

const filePersonSchema = z.object({
  name: z.string(),
  /** Over all the rows that are not left out. */
  netMinor: z.int(),
  /** The part of that net which the flat does not have yet. */
  addedMinor: z.int(),
  /** Null for someone who would be added by name. */
  userId: idField.nullable(),
});
export type FilePerson = z.infer<typeof filePersonSchema>;

export const importPreviewSchema = z.object({
  /** In column order. */
  people: z.array(filePersonSchema),
  problems: z.array(problemSchema),
  totals: z.enum(['agree', 'differ', 'absent']),
  /** Every row of the file is counted under one of these. */
  rows: z.object({
    new: z.int(),
    known: z.int(),
    withoutEffect: z.int(),
    leftOut: z.int(),
  }),
  /** New rows that differ from an entry only in their description, or only in who paid and shares. */
  lookalikeRows: z.int(),
  /** Known rows that give their category to an imported entry which has none. */
  categorisedRows: z.int(),
  dates: z.object({ first: dayField, last: dayField }).nullable(),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const importSchema = z.object({
  id: idField,
  flatId: idField,
  fileName: z.string(),
  status: z.enum(['staging', 'published']),
  /** The rows that it adds. */
  rowCount: z.int(),
  stagedRows: z.int(),
  createdBy: idField,
  createdAt: instantField,
});
export type Import = z.infer<typeof importSchema>;

export const importListSchema = z.object({
  /** Latest first. */
  imports: z.array(importSchema),
});
export type ImportList = z.infer<typeof importListSchema>;

export const undoPreviewSchema = z.object({
  /** In join order, for everyone whose net would move. */
  balances: z.array(
    z.object({ userId: idField, netMinor: z.int(), afterMinor: z.int() }),
  ),
  /** With any, the undo needs confirming. */
  warnings: z.array(remarkSchema),
  /** Rows that stay, because another import had them too. Left out when none does. */
  keptRows: z.int().optional(),
});
export type UndoPreview = z.infer<typeof undoPreviewSchema>;

export const importResultSchema = importPreviewSchema
  .omit({ problems: true })
  .extend({
    /** Null when the file held nothing new. */
    importId: idField.nullable(),
  });
export type ImportResult = z.infer<typeof importResultSchema>;

export function exportFileNameOf(day: string): string {
  return `flatmate-${day}.csv`;
}
