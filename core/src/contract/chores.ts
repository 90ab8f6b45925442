import { z } from 'zod';
import {
  dayField,
  frequencyField,
  idField,
  instantField,
  intervalField,
  scheduleShape,
  tapTimeField,
  textField,
  weekdaysField,
  wholeNumberField,
} from './fields.ts';
import { LIMITS } from './limits.ts';

export const DEFAULT_CHORE_XP = 10;
export const MAX_CHORE_XP = 50;

export const ASSIGNMENTS = ['rotation', 'person', 'anyone'] as const;

const swapSchema = z.object({
  giverId: idField,
  takerId: idField,
  /** `given` during the turn that was handed over, then `owed` until the giver has returned it. */
  stage: z.enum(['given', 'owed']),
});
export type Swap = z.infer<typeof swapSchema>;

export const choreSchema = z.object({
  id: idField,
  flatId: idField,
  title: z.string(),
  xpValue: z.int(),
  ...scheduleShape,
  dueAt: instantField,
  dueDay: dayField,
  assignment: z.enum(ASSIGNMENTS),
  rotation: z.array(idField),
  /** Whose place in the order the turn is at. During a swap the assignee is someone else. */
  rotationIndex: z.int(),
  /** The same on chores that go round together. */
  sharedRotationId: idField.nullable(),
  assigneeId: idField.nullable(),
  swap: swapSchema.nullable(),
  turn: z.int(),
  status: z.enum(['pending', 'done', 'archived']),
  lastCompletion: z
    .object({ userId: idField, turn: z.int(), completedAt: instantField })
    .nullable(),
  /** Who completed or skipped the last turn, for as long as that can be undone. */
  undoBy: idField.nullable(),
  createdBy: idField,
});
export type Chore = z.infer<typeof choreSchema>;

const ignoredTapSchema = z.object({
  reason: z.enum(['alreadyDone', 'alreadySkipped', 'justDone']),
  byUserId: idField,
});
export type IgnoredTap = z.infer<typeof ignoredTapSchema>;

export const completionAnswerSchema = choreSchema.extend({
  ignored: ignoredTapSchema.optional(),
});
export type CompletionAnswer = z.infer<typeof completionAnswerSchema>;

/** A finished turn, as history shows it. */
const choreCompletionSchema = z.object({
  id: idField,
  choreId: idField,
  title: z.string(),
  turn: z.int(),
  kind: z.enum(['done', 'skipped']),
  /** Who tapped. */
  userId: idField,
  /** Whose turn it was. */
  assigneeId: idField.nullable(),
  dueDay: dayField,
  completedAt: instantField,
  daysLate: z.int(),
  xpAwarded: z.int(),
});
export type ChoreCompletion = z.infer<typeof choreCompletionSchema>;

export const choreFields = {
  title: textField('Title', LIMITS.titleLength),
  xpValue: wholeNumberField('XP', 1, MAX_CHORE_XP),
  frequency: frequencyField,
  interval: intervalField,
  weekdays: weekdaysField,
  /** Any instant of the due day, in the flat's time zone. */
  dueAt: instantField,
  /** In place of `dueAt`. */
  dueDay: dayField,
  rotation: z
    .array(idField, 'The rotation must be a list of members')
    .max(
      LIMITS.activeMembers,
      `A rotation has at most ${LIMITS.activeMembers} people`,
    )
    .refine(
      (order) => new Set(order).size === order.length,
      'Nobody can be in the order twice',
    ),
  /** With a rotation, who has the current turn. With neither, the chore is for anyone. */
  assigneeId: idField.nullable(),
  /** A rotating chore to go round with; null parts them again. */
  sameRotationAs: idField.nullable(),
};

export const choreEditSchema = z.object(choreFields).partial();
export type ChoreEdit = z.infer<typeof choreEditSchema>;

export const newChoreSchema = choreEditSchema
  .extend({
    title: choreFields.title,
    xpValue: choreFields.xpValue.default(DEFAULT_CHORE_XP),
    frequency: choreFields.frequency,
  })
  .refine(({ dueAt, dueDay }) => (dueAt ?? dueDay) !== undefined, {
    path: ['dueAt'],
    message: 'A due date is required',
  });
export type NewChore = z.infer<typeof newChoreSchema>;

const TURN_MESSAGE = 'The turn must be a whole number from 0';
const turnField = z.int(TURN_MESSAGE).min(0, TURN_MESSAGE);
const turnBody = z.object({ turn: turnField.optional() });

export const turnSchema = turnBody.default({});
export type TurnInput = z.infer<typeof turnSchema>;

export const completionSchema = turnBody
  .extend({ completedAt: tapTimeField.optional() })
  .default({});
export type CompletionInput = z.infer<typeof completionSchema>;

export const undoSchema = turnBody
  .extend({
    /** Whose tap is meant, so that an admin never takes back someone else's by accident. */
    tappedBy: idField.optional(),
  })
  .default({});
export type UndoInput = z.infer<typeof undoSchema>;

export const swapInputSchema = turnBody.extend({ userId: idField });
export type SwapInput = z.infer<typeof swapInputSchema>;

const CHORE_LIST_MESSAGE = `Choose from 1 to ${LIMITS.chores} chores`;

export const rotationJoinSchema = z.object({
  userId: idField,
  choreIds: z
    .array(idField, CHORE_LIST_MESSAGE)
    .min(1, CHORE_LIST_MESSAGE)
    .max(LIMITS.chores, CHORE_LIST_MESSAGE),
});
export type RotationJoin = z.infer<typeof rotationJoinSchema>;

const handoverSchema = z.object({
  choreId: idField,
  turn: turnField,
  fromId: idField,
  toId: idField,
});
export type Handover = z.infer<typeof handoverSchema>;

export const evenOutSchema = z.object({
  handovers: z
    .array(handoverSchema, CHORE_LIST_MESSAGE)
    .min(1, CHORE_LIST_MESSAGE)
    .max(LIMITS.chores, CHORE_LIST_MESSAGE),
});
export type EvenOutInput = z.infer<typeof evenOutSchema>;

export const absenceSchema = z
  .object({ from: dayField, to: dayField })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    message: 'The last day cannot be before the first',
  });
export type Absence = z.infer<typeof absenceSchema>;

export const choreHistorySchema = z.object({
  entries: z.array(choreCompletionSchema),
  nextCursor: z.string().nullable(),
});
export type ChoreHistory = z.infer<typeof choreHistorySchema>;

const effortSchema = z.object({
  userId: idField,
  doneXp: z.int(),
  assignedXp: z.int(),
});
export type Effort = z.infer<typeof effortSchema>;

export const fairnessSchema = z.object({
  thisMonth: z.array(effortSchema),
  last90Days: z.array(effortSchema),
});
export type Fairness = z.infer<typeof fairnessSchema>;
