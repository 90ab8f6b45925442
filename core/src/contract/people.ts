import { z } from 'zod';
import { flaw } from '../language/index.ts';
import { msg } from '../language/translate.ts';
import {
  confirmQuerySchema,
  dayField,
  idField,
  instantField,
  lineField,
  textField,
} from './fields.ts';
import { LIMITS } from './limits.ts';
import { ownStakeSchema } from './pots.ts';
import { roomIdField, roomMoveSchema, roomOnOfferSchema } from './rooms.ts';

/** Both days included. No first day means "from the start", and no last day "still here". */
const staySchema = z.object({
  from: dayField.nullable(),
  to: dayField.nullable(),
});
export type Stay = z.infer<typeof staySchema>;

/** Both days included. */
const daysSchema = z.object({ from: dayField, to: dayField });

export const ENDS_BEFORE_IT_BEGINS = flaw(
  'endsBeforeItBegins',
  'The last day cannot be before the first',
);

export const absenceDaysSchema = daysSchema.refine(
  ({ from, to }) => from <= to,
  { path: ['to'], message: ENDS_BEFORE_IT_BEGINS },
);
export type AbsenceDays = z.infer<typeof absenceDaysSchema>;

const displayNameField = textField(msg('Name|of a person'), LIMITS.nameLength);

export const newAbsenceSchema = absenceDaysSchema.safeExtend({
  /** The caller, unless the admin names someone without an account. */
  userId: idField.optional(),
  /** Makes it a sub-let: this member has the room meanwhile. */
  letTo: idField.optional(),
  /** In place of `letTo`: adds the sub-letter by name, with these days as their stay. */
  letToName: displayNameField.optional(),
});
export type NewAbsence = z.infer<typeof newAbsenceSchema>;

export const absenceEditSchema = daysSchema.partial();
export type AbsenceEdit = z.infer<typeof absenceEditSchema>;

const memberAbsenceSchema = daysSchema.extend({
  id: idField,
  letTo: idField.optional(),
});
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
  /** The name that they claimed on joining, for as long as that can be taken back. */
  claimedName: z.string().nullable(),
  /** The last day on which their claim can be taken back. */
  claimOpenUntil: dayField.optional(),
  /** When somebody's wrong claim of this person was last taken back. */
  claimTakenBackAt: instantField.optional(),
  /** Their `displayName` is then "Former flatmate". */
  accountDeleted: z.boolean().optional(),
  /** The admin set their last day to come, and alone can change it. */
  removalPending: z.boolean().optional(),
  /** A leaver who sees their statement, and records nothing. */
  readOnly: z.boolean().optional(),
  /** Earliest first. A leaver whose last day is unknown has none. */
  stays: z.array(staySchema),
  /** Earliest first, past ones included. */
  absences: z.array(memberAbsenceSchema),
  /** Their rooms over time, earliest first. */
  rooms: z.array(roomMoveSchema),
  /** How to pay them, in their own words. */
  payTo: z.string().nullable(),
  /** The plan treats the two as one. */
  settlesWith: idField.nullish(),
});
export type Member = z.infer<typeof memberSchema>;

/** Null is "from the start". */
export const movedInField = dayField.nullable().optional();

export const newMemberSchema = z.object({
  displayName: displayNameField,
  movedIn: movedInField,
  roomId: roomIdField.optional(),
});
export type NewMember = z.infer<typeof newMemberSchema>;

export const memberEditSchema = z.object({
  /** Only of someone who has never had an account. */
  displayName: displayNameField.optional(),
  movedIn: movedInField,
  /** Today or earlier ends the membership at once. Null cancels a last day that is still to come. */
  movedOut: dayField.nullable().optional(),
  /** Of a leaver, by the admin. It also changes the invite code. */
  readOnly: z.boolean().optional(),
  payTo: lineField(msg('How to pay'), LIMITS.payToLength).nullable().optional(),
  /** Null ends it. What one then owes the other stays owed. */
  settlesWith: idField.nullable().optional(),
  /** On or after parting: true records that debt as paid, and false keeps it. */
  callItEven: z
    .boolean(flaw('badCallItEven', 'callItEven must be true or false'))
    .optional(),
});
export type MemberEdit = z.infer<typeof memberEditSchema>;

export const moveBackSchema = z.object({
  movedIn: dayField.optional(),
  roomId: roomIdField.optional(),
});
export type MoveBack = z.infer<typeof moveBackSchema>;

export const departureQuerySchema = confirmQuerySchema.extend({
  /** The last day; today unless given. */
  movedOut: dayField.optional(),
  /** Who becomes admin when the admin goes. */
  successorId: idField.optional(),
});
export type DepartureQuery = z.infer<typeof departureQuerySchema>;

export const nameMergeSchema = z.object({ toUserId: idField });
export type NameMerge = z.infer<typeof nameMergeSchema>;

export const inviteSchema = z.object({
  flatName: z.string(),
  /** The code is not the flat's: it is for this leaver to claim their statement with. */
  statementOf: z.string().optional(),
  unclaimed: z.array(z.object({ userId: idField, displayName: z.string() })),
  /** These three are left out while the flat has neither entries nor rooms. */
  hasEntries: z.boolean().optional(),
  rooms: z.array(roomOnOfferSchema).optional(),
  money: z
    .object({ currency: z.string(), currencyDecimals: z.int() })
    .optional(),
});
export type Invite = z.infer<typeof inviteSchema>;

export const arrivalSchema = newMemberSchema.omit({ displayName: true });
export type PlannedArrival = z.infer<typeof arrivalSchema>;

/** How much more someone would bear of the entries that are posted; negative for less. */
export const ownChangeSchema = z.object({ changeMinor: z.int() });
export type OwnChange = z.infer<typeof ownChangeSchema>;

export const formerFlatSchema = z.object({
  flatId: idField,
  name: z.string(),
  netMinor: z.int(),
  /** In the pots whose entries name them, each of which has a statement of its own; left out when there are none. */
  stakes: z.array(ownStakeSchema).optional(),
  currency: z.string(),
  currencyDecimals: z.int(),
  /** The name that they claimed there, for as long as that can be taken back. */
  claimedName: z.string().optional(),
  /** Their part of the offers to re-split, and the names of those who decide them. */
  offered: ownChangeSchema
    .extend({
      waitingFor: z.array(z.string()),
      /** True when it is only their stakes that would change. */
      isInPots: z.boolean().optional(),
    })
    .optional(),
});
export type FormerFlat = z.infer<typeof formerFlatSchema>;

/** An entry as far as it concerns one person. */
const ownLineSchema = z.object({
  id: idField,
  date: dayField,
  description: z.string(),
  amountMinor: z.int(),
  changeMinor: z.int(),
  balanceMinor: z.int(),
  isDeleted: z.boolean(),
  mayVoid: z.boolean(),
});
export type OwnLine = z.infer<typeof ownLineSchema>;

const ownDebtSchema = z.object({
  fromId: idField,
  toId: idField,
  amountMinor: z.int(),
  /** Of the other person. */
  displayName: z.string(),
  /** Only of someone whom the leaver owes. */
  payTo: z.string().nullable(),
});
export type OwnDebt = z.infer<typeof ownDebtSchema>;

export const formerStatementSchema = formerFlatSchema.extend({
  today: dayField,
  /** False for someone who was removed. */
  mayPay: z.boolean(),
  /** The leaver's own lines of the payment plan, or in a pot the payment that clears their stake. */
  debts: z.array(ownDebtSchema),
  /** Latest first. */
  lines: z.array(ownLineSchema),
  nextCursor: z.string().nullable(),
});
export type FormerStatement = z.infer<typeof formerStatementSchema>;
