import { z } from 'zod';
import { flaw } from '../language/index.ts';
import { dayField, idField, scheduleShape } from './fields.ts';
import { LIMITS } from './limits.ts';

const plannedChoreSchema = z.object({
  id: idField,
  xpValue: z.int(),
  ...scheduleShape,
  /** The first due day that the wheel deals. Null while it is paused with no day to resume. */
  firstDay: dayField.nullable(),
});
export type PlannedChore = z.infer<typeof plannedChoreSchema>;

const dealtJobSchema = z.object({
  choreIds: z.array(idField),
  /** Whose it is among the round's `people`, while they are home. */
  place: z.int(),
  /** Its due days, fixed once the round has begun. */
  days: z.array(z.iso.date()).optional(),
  /** On a job that was added during the round: whose jobs had moved by then. */
  addedWhileAway: z.array(idField).optional(),
});
export type DealtJob = z.infer<typeof dealtJobSchema>;

const roundSchema = z.object({
  from: z.iso.date(),
  to: z.iso.date(),
  people: z.array(idField),
  jobs: z.array(dealtJobSchema),
});
export type Round = z.infer<typeof roundSchema>;

export const wheelSchema = z.object({
  id: idField,
  choreIds: z.array(idField),
  /** Null is everyone who lives here, in join order. */
  order: z.array(idField).nullable(),
  /** Who is in the order, and the chores of each job: what rounds that have yet to begin are dealt from. */
  people: z.array(
    z.object({
      userId: idField,
      stays: z.array(
        z.object({ from: dayField.nullable(), to: dayField.nullable() }),
      ),
    }),
  ),
  jobs: z.array(z.array(plannedChoreSchema)),
  /** The latest rounds that had begun when it last changed. Later ones follow from these. */
  rounds: z.array(roundSchema),
  /** How often each person had stood in before the first of `rounds`. */
  standIns: z.record(z.string(), z.int()),
});
export type Wheel = z.infer<typeof wheelSchema>;

const CHORE_LIST_MESSAGE = flaw(
  'badChoreList',
  'Choose from 1 to {limit} chores',
  { limit: LIMITS.chores },
);

export function choreListField<Item extends z.ZodType>(
  item: Item,
): z.ZodArray<Item> {
  return z
    .array(item, CHORE_LIST_MESSAGE)
    .min(1, CHORE_LIST_MESSAGE)
    .max(LIMITS.chores, CHORE_LIST_MESSAGE);
}

export const orderField = z
  .array(
    idField,
    flaw('orderNotList', 'The rotation must be a list of members'),
  )
  .max(
    LIMITS.activeMembers,
    flaw('orderTooLong', 'A rotation has at most {limit} people', {
      limit: LIMITS.activeMembers,
    }),
  )
  .refine(
    (order) => new Set(order).size === order.length,
    flaw('twiceInOrder', 'Nobody can be in the order twice'),
  );

export const EMPTY_ORDER_MESSAGE = flaw(
  'emptyOrder',
  'Add at least one person',
);

export const newWheelSchema = z.object({
  /** Those that go round with one of these come along, as one job. */
  choreIds: choreListField(idField),
  /** Left out or null: everyone who lives here, in join order. */
  order: orderField.min(1, EMPTY_ORDER_MESSAGE).nullish(),
});
export type NewWheel = z.infer<typeof newWheelSchema>;

export const wheelEditSchema = newWheelSchema.partial();
export type WheelEdit = z.infer<typeof wheelEditSchema>;
