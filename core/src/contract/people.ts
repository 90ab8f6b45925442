import { z } from 'zod';
import { dayField, idField, instantField } from './fields.ts';

/** Both days included. No first day means "from the start", and no last day "still here". */
const staySchema = z.object({
  from: dayField.nullable(),
  to: dayField.nullable(),
});
export type Stay = z.infer<typeof staySchema>;

/** Both days included. */
const daysSchema = z.object({ from: dayField, to: dayField });

export const absenceDaysSchema = daysSchema.refine(
  ({ from, to }) => from <= to,
  { path: ['to'], message: 'The last day cannot be before the first' },
);
export type AbsenceDays = z.infer<typeof absenceDaysSchema>;

export const newAbsenceSchema = absenceDaysSchema.safeExtend({
  /** The caller, unless the admin names someone without an account. */
  userId: idField.optional(),
});
export type NewAbsence = z.infer<typeof newAbsenceSchema>;

const memberAbsenceSchema = daysSchema.extend({ id: idField });
export type MemberAbsence = z.infer<typeof memberAbsenceSchema>;

export const absenceAnswerSchema = memberAbsenceSchema.extend({
  userId: idField,
});
export type AbsenceAnswer = z.infer<typeof absenceAnswerSchema>;

export const memberSchema = z.object({
  flatId: idField,
  userId: idField,
  displayName: z.string(),
  role: z.enum(['admin', 'member']),
  status: z.enum(['active', 'left']),
  joinedAt: instantField,
  xp: z.int(),
  level: z.int(),
  xpThisMonth: z.int(),
  choresCompleted: z.int(),
  hasAccount: z.boolean(),
  /** Has never had an account, so the name can be claimed or merged. */
  nameOnly: z.boolean(),
  /** The name came from an imported file. */
  imported: z.boolean(),
  /** The name that they claimed on joining, for as long as the admin can take that back. */
  claimedName: z.string().nullable(),
  /** Earliest first. A leaver whose last day is unknown has none. */
  stays: z.array(staySchema),
  /** Earliest first, past ones included. */
  absences: z.array(memberAbsenceSchema),
  /** The current or next absence. */
  away: daysSchema.nullable(),
  /** How to pay them, in their own words. */
  payTo: z.string().nullable(),
});
export type Member = z.infer<typeof memberSchema>;
