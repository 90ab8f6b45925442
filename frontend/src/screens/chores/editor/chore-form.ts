import {
  ASSIGNMENTS,
  choreFields,
  createChore,
  DEFAULT_CHORE_XP,
  editChore,
  RuleError,
  type Chore,
  type ChoreEdit,
  type Day,
  type Household,
  type NewChore,
} from '@flatmate/core';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

export const DRAFT_IDENTITY = { id: 'draft', flatId: '', createdBy: '' };

const { dueAt, assigneeId, ...fields } = choreFields;

export const choreFormSchema = z
  .object({
    ...fields,
    assignment: z.enum(ASSIGNMENTS),
    /** Null only on a chore that a leaver left behind. */
    personId: assigneeId,
    /** Null leaves it to the order: its first person, or whoever has the turn already. */
    starterId: assigneeId,
  })
  .refine(
    ({ assignment, rotation }) =>
      assignment !== 'rotation' || rotation.length > 0,
    {
      path: ['rotation'],
      message: 'Add at least one person',
    },
  );
export type ChoreValues = z.infer<typeof choreFormSchema>;
export type ChoreForm = UseFormReturn<ChoreValues, unknown, ChoreValues>;

export function startingValues(
  chore: Chore | undefined,
  {
    household,
    today,
    myId,
  }: { household: Household; today: Day; myId: string },
): ChoreValues {
  return {
    title: chore?.title ?? '',
    xpValue: chore?.xpValue ?? DEFAULT_CHORE_XP,
    frequency:
      chore && chore.frequency !== 'needed' ? chore.frequency : 'weekly',
    interval: chore?.interval ?? 1,
    weekdays: chore?.weekdays ?? [],
    dueDay: chore?.dueDay ?? today,
    assignment: chore?.assignment ?? 'rotation',
    rotation: chore?.rotation.length
      ? chore.rotation
      : [...household.members.keys()],
    personId:
      chore?.assignment === 'person'
        ? chore.assigneeId
        : (chore?.assigneeId ?? myId),
    starterId: null,
    // A chore that already goes round with others names itself.
    sameRotationAs: chore?.sharedRotationId ? chore.id : null,
  };
}

function whoOf({
  assignment,
  rotation,
  personId,
  starterId,
}: ChoreValues): ChoreEdit {
  if (assignment !== 'rotation') {
    return {
      rotation: [],
      assigneeId: assignment === 'person' ? personId : null,
    };
  }
  return starterId !== null && rotation.includes(starterId)
    ? { rotation, assigneeId: starterId }
    : { rotation };
}

const linkOf = ({ assignment, sameRotationAs }: ChoreValues): string | null =>
  assignment === 'rotation' ? sameRotationAs : null;

export function newChoreOf(values: ChoreValues): NewChore {
  const { title, xpValue, frequency, interval, weekdays, dueDay } = values;
  return {
    title,
    xpValue,
    frequency,
    interval,
    weekdays,
    dueDay,
    ...whoOf(values),
    sameRotationAs: linkOf(values),
  };
}

const differs = (a: unknown, b: unknown): boolean =>
  JSON.stringify(a) !== JSON.stringify(b);

/** Only what was changed, so that a turn done while the form was open is not put back. */
export function editOf(values: ChoreValues, start: ChoreValues): ChoreEdit {
  const { title, xpValue, frequency, interval, weekdays, dueDay } = values;
  const schedule = { frequency, interval, weekdays };
  return {
    ...(title !== start.title && { title }),
    ...(xpValue !== start.xpValue && { xpValue }),
    ...(dueDay !== start.dueDay && { dueDay }),
    ...(differs(
      [frequency, interval, weekdays],
      [start.frequency, start.interval, start.weekdays],
    ) && schedule),
    ...(differs(whoOf(values), whoOf(start)) && whoOf(values)),
    ...(linkOf(values) !== linkOf(start) && { sameRotationAs: linkOf(values) }),
  };
}

/** The chore as saving would leave it; null while its timing or people are not valid. */
export function draftOf(
  typed: ChoreValues,
  start: ChoreValues,
  chore: Chore | undefined,
  household: Household,
): Chore | null {
  const { data: values } = choreFormSchema.safeParse({
    ...typed,
    title: 'Draft',
  });
  if (values === undefined) return null;
  try {
    return chore
      ? editChore(chore, editOf(values, start), household)
      : createChore(newChoreOf(values), DRAFT_IDENTITY, household);
  } catch (error) {
    // Someone left, or the chore was finished, while the form was open. Saving will say so.
    if (error instanceof RuleError) return null;
    throw error;
  }
}

export function setValues(form: ChoreForm, values: Partial<ChoreValues>): void {
  for (const [name, value] of Object.entries(values)) {
    form.setValue(name as keyof ChoreValues, value, {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    });
  }
}
