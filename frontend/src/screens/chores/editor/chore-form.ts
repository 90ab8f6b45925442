import {
  ASSIGNMENTS,
  changedFields,
  choreFields,
  createChore,
  dayField,
  DEFAULT_CHORE_XP,
  editChore,
  EMPTY_ORDER_MESSAGE,
  frequencyField,
  intervalField,
  LAST_DAY_OF_MONTH,
  required,
  reviseWheels,
  unlessRefused,
  type Chore,
  type ChoreEdit,
  type Day,
  type Household,
  type NewChore,
  type Timing,
  type Wheel,
} from '@flatmate/core';
import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { chosenWheelIdOf, OWN_ORDER, USUAL } from './wheel-choice';

export const DRAFT_IDENTITY = { id: 'draft', flatId: '', createdBy: '' };

const stepsOf = (lines: string): string[] =>
  lines
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);

function reportIssue(
  { error }: z.ZodSafeParseResult<unknown>,
  context: z.RefinementCtx,
  path: string[] = [],
): void {
  const message = error?.issues[0]?.message;
  if (message) context.addIssue({ code: 'custom', message, path });
}

const { dueAt, assigneeId, checklist, wheelId, ...fields } = choreFields;

export const choreFormSchema = z
  .object({
    ...fields,
    /** One step on each line. */
    checklist: z
      .string()
      .superRefine((lines, context) =>
        reportIssue(checklist.safeParse(stepsOf(lines)), context),
      ),
    isWhenNeeded: z.boolean(),
    frequency: frequencyField,
    dueDay: z.string(),
    interval: z.int(),
    weekdays: z.array(z.int()),
    weeksOfMonth: z.array(z.int()),
    dayOfMonth: z.int().nullable(),
    assignment: z.enum(ASSIGNMENTS),
    wheelChoice: z.string(),
    /** Null only on a chore that a leaver left behind. */
    personId: assigneeId,
    /** Null leaves it to the order: its first person, or whoever has the turn already. */
    starterId: assigneeId,
  })
  .superRefine(({ isWhenNeeded, frequency, dueDay, interval }, context) => {
    // A hidden field's mistake would stop the save with nowhere to show.
    if (isWhenNeeded) return;
    reportIssue(dayField.safeParse(dueDay), context, ['dueDay']);
    if (frequency === 'once') return;
    reportIssue(intervalField.safeParse(interval), context, ['interval']);
  })
  .refine(
    ({ assignment, rotation }) =>
      assignment !== 'rotation' || rotation.length > 0,
    {
      path: ['rotation'],
      message: EMPTY_ORDER_MESSAGE,
    },
  );
export type ChoreValues = z.infer<typeof choreFormSchema>;
export type ChoreForm = UseFormReturn<ChoreValues, unknown, ChoreValues>;

/** The form's timing for a chore, or for a new weekly one. */
export function timingValues(
  chore: Chore | undefined,
  today: Day,
): Omit<Timing, 'frequency' | 'dueDay'> &
  Pick<ChoreValues, 'isWhenNeeded' | 'frequency' | 'dueDay'> {
  const { frequency = 'weekly', dayOfMonth } = chore ?? {};
  return {
    isWhenNeeded: frequency === 'needed',
    frequency: frequency === 'needed' ? 'weekly' : frequency,
    dueDay: chore?.dueDay ?? chore?.pause?.dueDay ?? today,
    interval: chore?.interval ?? 1,
    weekdays: chore?.weekdays ?? [],
    weeksOfMonth: chore?.weeksOfMonth ?? [],
    dayOfMonth: dayOfMonth === LAST_DAY_OF_MONTH ? dayOfMonth : null,
    repeatFrom: chore?.repeatFrom ?? 'due',
    passesOn: chore?.passesOn ?? 'turn',
  };
}

/** Whether it has any of the settings that are under "More". */
export function isRefined(chore: Chore): boolean {
  return (
    chore.interval > 1 ||
    chore.weekdays.length > 0 ||
    chore.dayOfMonth === LAST_DAY_OF_MONTH ||
    chore.repeatFrom !== 'due' ||
    chore.passesOn !== 'turn'
  );
}

export function startingValues(
  chore: Chore | undefined,
  household: Household,
  myId: string,
): ChoreValues {
  return {
    title: chore?.title ?? '',
    xpValue: chore?.xpValue ?? DEFAULT_CHORE_XP,
    notes: chore?.notes ?? '',
    checklist: chore?.checklist.join('\n') ?? '',
    ...timingValues(chore, household.today),
    assignment: chore?.assignment ?? 'rotation',
    wheelChoice: chore ? (chore.wheelId ?? OWN_ORDER) : USUAL,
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

function timingOf(values: ChoreValues): ChoreEdit & Pick<Chore, 'frequency'> {
  if (values.isWhenNeeded) return { frequency: 'needed' };
  const { frequency, dueDay, interval, weekdays, weeksOfMonth } = values;
  const { dayOfMonth, repeatFrom, passesOn } = values;
  if (frequency === 'once') return { frequency, dueDay };
  return {
    ...{ frequency, dueDay, interval, weekdays, weeksOfMonth },
    ...{ dayOfMonth, repeatFrom, passesOn },
  };
}

function detailsOf(values: ChoreValues): Omit<NewChore, 'frequency'> {
  const { title, xpValue, notes, assignment, sameRotationAs } = values;
  return {
    title,
    xpValue,
    notes,
    checklist: stepsOf(values.checklist),
    sameRotationAs: assignment === 'rotation' ? sameRotationAs : null,
  };
}

export function newChoreOf(
  values: ChoreValues,
  wheels: readonly Wheel[],
): NewChore {
  const wheelId = chosenWheelIdOf(values, wheels);
  return {
    ...detailsOf(values),
    ...timingOf(values),
    ...(wheelId === null ? whoOf(values) : { wheelId }),
  };
}

function whoEditOf(
  values: ChoreValues,
  start: ChoreValues,
  chore: Chore,
): ChoreEdit {
  const who = whoOf(values);
  if (values.assignment !== start.assignment) return who;
  const changed = changedFields(whoOf(start), who);
  if (Object.keys(changed).length === 0) return {};
  // A new starter needs an order beside them, and an untouched one is sent as it is by now.
  const isOnlyStarter = values.assignment === 'rotation' && !changed.rotation;
  return isOnlyStarter ? { ...who, rotation: chore.rotation } : who;
}

/** Only what was changed, so that what others did to `chore` while the form was open is not put back. */
export function editOf(
  values: ChoreValues,
  start: ChoreValues,
  chore: Chore,
  wheels: readonly Wheel[] = [],
): ChoreEdit {
  const wheelId = chosenWheelIdOf(values, wheels, chore.id);
  const timing = changedFields(timingOf(start), timingOf(values));
  const { dueDay, ...schedule } = timingOf(values);
  return {
    ...changedFields(detailsOf(start), detailsOf(values)),
    // A new frequency starts its schedule afresh, and a new due day its day of the month.
    ...(timing.frequency && schedule),
    ...(timing.dueDay && { dayOfMonth: values.dayOfMonth }),
    ...(start.isWhenNeeded && { dueDay }),
    ...timing,
    ...(wheelId !== chosenWheelIdOf(start, wheels, chore.id) && { wheelId }),
    ...(wheelId === null && whoEditOf(values, start, chore)),
  };
}

interface DraftInput {
  start: ChoreValues;
  chore: Chore | undefined;
  /** All of the flat's. */
  chores: Chore[];
  household: Household;
}

export interface Draft {
  chore: Chore;
  household: Household;
}

/** The chore and its wheel as saving would leave them; null while its timing or people are not valid. */
export function draftOf(
  typed: ChoreValues,
  { start, chore, chores, household }: DraftInput,
): Draft | null {
  const { data: values } = choreFormSchema.safeParse({
    ...typed,
    title: '…',
  });
  if (values === undefined) return null;
  const others = chores.filter(({ id }) => id !== chore?.id);
  const model = others.find(({ id }) => id === values.sameRotationAs);
  const linked = model && {
    ...model,
    sharedRotationId: model.sharedRotationId ?? model.id,
  };
  // Someone may have left, or the chore been finished, while the form was open. Saving will say so.
  return unlessRefused(() => {
    const { wheels } = household;
    const draft = chore
      ? editChore(
          chore,
          editOf(values, start, chore, wheels),
          household,
          linked,
        )
      : createChore(
          newChoreOf(values, wheels),
          DRAFT_IDENTITY,
          household,
          linked,
        );
    if (draft.wheelId === null) return { chore: draft, household };
    const revised = reviseWheels([draft, ...others], household);
    return {
      chore: required(revised.chores[0]),
      household: { ...household, wheels: revised.wheels },
    };
  });
}

export function setValues(form: ChoreForm, values: Partial<ChoreValues>): void {
  for (const [name, value] of Object.entries(values)) {
    form.setValue(name as keyof ChoreValues, value, {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    });
  }
}
