import { z } from 'zod';
import { FREQUENCIES } from '../calendar/schedule.ts';
import { flaw, msg } from '../language/index.ts';
import {
  dayField,
  idField,
  instantField,
  lineField,
  scheduleFields,
  scheduleShape,
  tapTimeField,
  textField,
  wholeNumberField,
} from './fields.ts';
import { LIMITS } from './limits.ts';
import { choreListField, orderField } from './wheels.ts';

export * from './wheels.ts';

export const DEFAULT_CHORE_XP = 10;
export const MAX_CHORE_XP = 50;

export const ASSIGNMENTS = ['rotation', 'person', 'anyone'] as const;

export const STARTER_NAMES = [
  'bathroom',
  'kitchen',
  'vacuum',
  'floors',
  'livingRoom',
  'bins',
] as const;

export const REPEATS_FROM = ['due', 'done'] as const;
export const TURN_ENDINGS = ['done', 'skipped', 'missed'] as const;
export const PASSES_ON = ['turn', 'week', 'month'] as const;

/** It lasts for one turn; what is owed afterwards is in `turnBalances`. */
const swapSchema = z.object({ giverId: idField, takerId: idField });
export type Swap = z.infer<typeof swapSchema>;

/** Turns that each member is owed, or owes if negative. They sum to zero, and zeros are left out. */
const turnBalancesSchema = z.record(z.string(), z.int());
export type TurnBalances = z.infer<typeof turnBalancesSchema>;

export const choreSchema = z.object({
  id: idField,
  flatId: idField,
  title: z.string(),
  /** Which of the app's starter chores it began as, whatever its title. */
  starter: z.enum(STARTER_NAMES).nullable(),
  xpValue: z.int(),
  notes: z.string(),
  checklist: z.array(z.string()),
  /** Positions in `checklist` that are ticked in this turn. */
  checkedSteps: z.array(z.int()),
  ...scheduleShape,
  repeatFrom: z.enum(REPEATS_FROM),
  passesOn: z.enum(PASSES_ON),
  /** Both are null while it is paused, or is done when needed and does not need doing. */
  dueAt: instantField.nullable(),
  dueDay: dayField.nullable(),
  /** The day that the schedule gave this turn, if it has been moved. */
  movedFrom: dayField.nullable(),
  /** `dueDay` is the one that it had, and `until` the day on which it resumes. */
  pause: z
    .object({
      since: instantField,
      until: dayField.nullable(),
      dueDay: dayField.nullable(),
    })
    .nullable(),
  assignment: z.enum(ASSIGNMENTS),
  /** On a wheel, `rotation` is the wheel's order and `rotationIndex` the owner's place. */
  wheelId: idField.nullable(),
  /** The first due day that its wheel deals. A turn from before that keeps the owner whom it had. */
  dealtFrom: dayField.nullable(),
  rotation: z.array(idField),
  /** The place in the order. An absence, a swap or a debt gives the turn to someone else without moving it. */
  rotationIndex: z.int(),
  turnBalances: turnBalancesSchema,
  /** The same on chores that go round together. */
  sharedRotationId: idField.nullable(),
  /** Whose turn it is: they owe one if somebody else is credited with it. */
  ownerId: idField.nullable(),
  /** Who holds the turn, and is to do it. */
  assigneeId: idField.nullable(),
  swap: swapSchema.nullable(),
  /** Who owned the turn when it was swapped or moved. */
  keptOwnerId: idField.nullable(),
  /** When this turn stopped being someone's, by a trip or by leaving. */
  ownedUntil: z.record(z.string(), instantField),
  /** The turn before this one, if it was missed. `debtorId` owes this one's owner a turn once it is done. */
  missed: z
    .object({
      dueDay: dayField,
      holderId: idField,
      debtorId: idField.nullable(),
    })
    .nullable(),
  /** The assignee took a turn that nobody had, and can give it back. */
  isTaken: z.boolean(),
  /** The day from which an overdue turn counts as each member's, where that is not its due day. */
  inheritedOn: z.record(z.string(), dayField),
  /** The same for someone who was handed it by a swap or a backdated trip, and holds it without owning it. */
  handedOn: z.record(z.string(), dayField),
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
  reason: z.enum([
    'alreadyDone',
    'alreadySkipped',
    'alreadyMissed',
    'justDone',
  ]),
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
  kind: z.enum(TURN_ENDINGS),
  /** Who did it, and got the XP; who skipped it; or who held it when it was missed. */
  userId: idField,
  /** Who held the turn. */
  assigneeId: idField.nullable(),
  /** Whose turn it was. */
  ownerId: idField.nullable(),
  /** Who ticked it, if that was not who did it. */
  recordedBy: idField.nullable(),
  /** Who came to owe its owner a turn, for missing the one before. */
  missedById: idField.nullable(),
  /** They were credited with the turn, where a favour credits whoever held it. */
  isCover: z.boolean(),
  dueDay: dayField,
  completedAt: instantField,
  daysLate: z.int(),
  xpAwarded: z.int(),
});
export type ChoreCompletion = z.infer<typeof choreCompletionSchema>;

const storableLine = lineField(msg('Notes'), Infinity);

/** Unlike other text, notes keep their line breaks. */
const notesField = z
  .string(flaw('notesNotText', 'Notes must be text'))
  .overwrite((text) => text.replace(/\r\n?/g, '\n').trim())
  .refine(
    (text) => [...text].length <= LIMITS.notesLength,
    flaw('notesTooLong', 'Notes can be at most {limit, number} characters', {
      limit: LIMITS.notesLength,
    }),
  )
  .refine(
    (text) => storableLine.safeParse(text).success,
    flaw('badNotes', 'The notes contain a character that cannot be saved'),
  )
  .meta({ maxLength: LIMITS.notesLength });

export const choreFields = {
  title: textField(msg('Title'), LIMITS.titleLength),
  xpValue: wholeNumberField(msg('XP'), 1, MAX_CHORE_XP),
  notes: notesField,
  checklist: z
    .array(
      textField(msg('A step'), LIMITS.titleLength),
      flaw('checklistNotList', 'The check-list must be a list'),
    )
    .max(
      LIMITS.checklistSteps,
      flaw('tooManySteps', 'A check-list has at most {limit} steps', {
        limit: LIMITS.checklistSteps,
      }),
    ),
  frequency: z.enum(
    FREQUENCIES,
    flaw('badChoreFrequency', 'Choose once, daily, weekly, monthly or needed'),
  ),
  ...scheduleFields,
  repeatFrom: z.enum(
    REPEATS_FROM,
    flaw('badRepeatFrom', 'A chore repeats from due or done'),
  ),
  passesOn: z.enum(
    PASSES_ON,
    flaw('badPassesOn', 'A chore passes on each turn, week or month'),
  ),
  /** Any instant of the due day, in the flat's time zone. */
  dueAt: instantField.nullable(),
  /** In place of `dueAt`. */
  dueDay: dayField.nullable(),
  rotation: orderField,
  /** With a rotation, who has the current turn. With neither, the chore is for anyone. */
  assigneeId: idField.nullable(),
  /** A rotating chore to go round with; null parts them again. */
  sameRotationAs: idField.nullable(),
  /** In place of `rotation`. Null takes it off its wheel, as naming other people does. */
  wheelId: idField.nullable(),
};

export const choreEditSchema = z.object(choreFields).partial();
export type ChoreEdit = z.infer<typeof choreEditSchema>;

export const newChoreSchema = choreEditSchema
  .extend({
    title: choreFields.title,
    xpValue: choreFields.xpValue.default(DEFAULT_CHORE_XP),
    frequency: choreFields.frequency,
    starter: z
      .enum(STARTER_NAMES, flaw('badStarter', 'That is not a starter chore'))
      .nullish(),
  })
  .refine(
    ({ frequency, dueAt, dueDay }) =>
      frequency === 'needed' || !!(dueAt ?? dueDay),
    {
      path: ['dueAt'],
      message: flaw('dueDayRequired', 'A due date is required'),
    },
  );
export type NewChore = z.infer<typeof newChoreSchema>;

const TURN_MESSAGE = flaw('badTurn', 'The turn must be a whole number from 0');
const turnField = z.int(TURN_MESSAGE).min(0, TURN_MESSAGE);
const turnBody = z.object({ turn: turnField.optional() });

export const turnSchema = turnBody.default({});
export type TurnInput = z.infer<typeof turnSchema>;

export const completionSchema = turnBody
  .extend({
    completedAt: tapTimeField.optional(),
    /** Whoever did it is credited with the turn, if they are in the order. */
    cover: z
      .boolean(flaw('badCover', 'cover must be true or false'))
      .optional(),
    /** The member who did it, if not the caller. */
    doneBy: idField.optional(),
    /** Whose turn the tapper saw it to be, in case they have left or gone away since. */
    ownerId: idField.optional(),
  })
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

export const turnMoveSchema = turnBody.extend({ dueDay: dayField });
export type TurnMove = z.infer<typeof turnMoveSchema>;

export const chorePauseSchema = z
  .object({
    /** The day on which it resumes. */
    until: dayField.nullish(),
  })
  .default({});
export type ChorePause = z.infer<typeof chorePauseSchema>;

export const forgivingSchema = z.object({
  /** Who is let off a turn. */
  userId: idField,
  /** Who is owed it: the caller, unless the admin speaks for someone without an account. */
  owedId: idField.optional(),
});
export type Forgiving = z.infer<typeof forgivingSchema>;

export const stepTickSchema = turnBody.extend({
  /** Its position in the check-list, from 0. */
  step: wholeNumberField(msg('The step'), 0, LIMITS.checklistSteps - 1),
  /** What it read when it was ticked, in case the list has been edited since. */
  text: textField(msg('The step'), LIMITS.titleLength).optional(),
  checked: z.boolean(flaw('badChecked', 'checked must be true or false')),
});
export type StepTick = z.infer<typeof stepTickSchema>;

export const rotationJoinSchema = z.object({
  userId: idField,
  choreIds: choreListField(idField),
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
  handovers: choreListField(handoverSchema),
});
export type EvenOutInput = z.infer<typeof evenOutSchema>;

export const choreHistorySchema = z.object({
  entries: z.array(choreCompletionSchema),
  nextCursor: z.string().nullable(),
});
export type ChoreHistory = z.infer<typeof choreHistorySchema>;

const effortSchema = z.object({
  userId: idField,
  doneXp: z.int(),
  assignedXp: z.int(),
  daysHome: z.int(),
  /** All the XP done, shared out by days at home. */
  fairXp: z.int(),
});
export type Effort = z.infer<typeof effortSchema>;

export const fairnessSchema = z.object({
  thisMonth: z.array(effortSchema),
  last90Days: z.array(effortSchema),
});
export type Fairness = z.infer<typeof fairnessSchema>;
