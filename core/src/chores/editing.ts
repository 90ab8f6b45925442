import { dequal } from 'dequal/lite';
import type { Chore, ChoreEdit, NewChore } from '../contract/chores.ts';
import { phrase } from '../language/index.ts';
import { RuleError } from '../rule-error.ts';
import { checkedTextsOf, stepsReading } from './checklist.ts';
import { checkLivesHere, wheelOf, type Household } from './household.ts';
import { goRoundWith } from './in-step.ts';
import {
  inheritedBy,
  NO_ROTATION,
  OFF_THE_WHEEL,
  reorder,
  startWith,
} from './order.ts';
import { changeChore, checkCurrentTurn } from './settling.ts';
import { editedTiming, isSentBack, NO_TIMING, timingOf } from './timing.ts';
import { checkWheelsFit, putOnWheel, takeOffWheel } from './wheel/editing.ts';

function reassign(
  chore: Chore,
  edit: ChoreEdit,
  /** Whoever had the turn before this edit: naming them moves nobody's. */
  holderId: string | null,
  household: Household,
): Chore {
  const { rotation, assigneeId } = edit;
  if (rotation === undefined && assigneeId === undefined) return chore;
  for (const userId of rotation ?? []) {
    checkLivesHere(household, userId, 'rotation');
  }
  if (assigneeId) checkLivesHere(household, assigneeId, 'assigneeId');

  if (rotation === undefined || rotation.length === 0) {
    const personId = assigneeId === undefined ? holderId : assigneeId;
    // Sent back whole, a chore names whoever has taken this turn, or nobody if a leaver left it behind.
    const isAsItWas = chore.assignment !== 'rotation' && personId === holderId;
    if (isAsItWas && isSentBack(edit)) return chore;
    const heirIds = personId && personId !== chore.ownerId ? [personId] : [];
    return changeChore(
      chore,
      {
        ...NO_ROTATION,
        assignment: personId === null ? 'anyone' : 'person',
        assigneeId: personId,
        isTaken: false,
        inheritedOn: inheritedBy(heirIds, chore, household),
      },
      household,
    );
  }
  const ordered = reorder(chore, rotation, household);
  if (!assigneeId || assigneeId === holderId) return ordered;
  if (!rotation.includes(assigneeId)) {
    throw new RuleError(
      'invalid',
      phrase('starterNotInRotation', 'Whoever starts must be in the rotation'),
      {
        field: 'assigneeId',
      },
    );
  }
  return startWith(ordered, assigneeId, household);
}

/** A chore that goes round with others. */
type Model = Chore & { sharedRotationId: string };

/** Due with a chore for the 31st on 28 February, it is for the 31st too. */
function onModelsDate(edited: Chore, edit: ChoreEdit, model: Model): Chore {
  const isDueWithIt =
    edited.dueDay === model.dueDay &&
    edited.dayOfMonth !== null &&
    model.dayOfMonth !== null;
  return isDueWithIt && !edit.dayOfMonth
    ? { ...edited, dayOfMonth: model.dayOfMonth }
    : edited;
}

/** A new schedule starts from the day that the old one gave, not from where this turn was moved to or paused. */
function retimed(
  chore: Chore,
  edit: ChoreEdit,
  household: Household,
): Partial<Chore> {
  const { pause, movedFrom } = chore;
  if (pause !== null) {
    const running = { ...chore, dueDay: pause.dueDay };
    const { dueDay, ...timing } = editedTiming(running, edit, household);
    return { ...timing, pause: { ...pause, dueDay } };
  }
  const timing = editedTiming(chore, edit, household);
  if (movedFrom === null || dequal(timing, timingOf(chore))) return timing;
  const { dueAt, dueDay, ...schedule } = edit;
  return {
    ...(editedTiming(chore, { dueAt, dueDay }, household).dueDay ===
    chore.dueDay
      ? editedTiming({ ...chore, dueDay: movedFrom }, schedule, household)
      : timing),
    movedFrom: null,
    keptOwnerId: chore.swap && chore.keptOwnerId,
  };
}

/** The wheel that an edit leaves the chore on. Other people, or another's turn, give it an order of its own. */
function wheelIdAfter(
  chore: Chore,
  { wheelId = chore.wheelId, rotation, assigneeId }: ChoreEdit,
  model: Model | null,
): string | null {
  if (model !== null) return model.wheelId;
  if (wheelId !== chore.wheelId) return wheelId;
  const keepsPeople =
    rotation === undefined
      ? assigneeId === undefined
      : dequal(rotation, chore.rotation) &&
        (assigneeId ?? chore.assigneeId) === chore.assigneeId;
  return keepsPeople ? wheelId : null;
}

function onWheel(
  edited: Chore,
  before: Chore,
  wheelId: string,
  household: Household,
): Chore {
  const wheel = wheelOf({ wheelId }, household);
  if (!wheel) {
    throw new RuleError(
      'missing',
      phrase('wheelGone', 'That wheel is no longer here'),
      { field: 'wheelId' },
    );
  }
  checkWheelsFit([{ ...edited, wheelId }]);
  const isAsDealt =
    before.wheelId === wheelId &&
    dequal([timingOf(edited), edited.pause], [timingOf(before), before.pause]);
  return isAsDealt ? edited : putOnWheel(edited, wheel, household);
}

/**
 * `model` is the chore that `sameRotationAs` names. Returns the same object when the edit changes nothing.
 * If the chore was or is on a wheel, follow it with `reviseWheels`.
 */
export function editChore(
  chore: Chore,
  edit: ChoreEdit,
  household: Household,
  model: Model | null = null,
): Chore {
  checkCurrentTurn(chore);
  const checklist = edit.checklist ?? chore.checklist;
  const wheelId = wheelIdAfter(chore, edit, model);
  const isParted = edit.sameRotationAs === null || wheelId !== chore.wheelId;
  const described = changeChore(
    chore,
    {
      title: edit.title ?? chore.title,
      xpValue: edit.xpValue ?? chore.xpValue,
      notes: edit.notes ?? chore.notes,
      checklist,
      ...(!dequal(checklist, chore.checklist) && {
        checkedSteps: stepsReading(checkedTextsOf(chore), checklist),
      }),
      ...retimed(chore, edit, household),
      ...(isParted && { sharedRotationId: null }),
    },
    household,
  );
  if (wheelId !== null) {
    const { sharedRotationId } = model ?? described;
    const linked = changeChore(described, { sharedRotationId }, household);
    return onWheel(linked, chore, wheelId, household);
  }
  const plain = takeOffWheel(described, household);
  return model === null
    ? reassign(plain, edit, chore.assigneeId, household)
    : goRoundWith(onModelsDate(plain, edit, model), model, household);
}

export function createChore(
  input: NewChore,
  identity: Pick<Chore, 'id' | 'flatId' | 'createdBy'>,
  household: Household,
  model: Model | null = null,
): Chore {
  const blank: Chore = {
    ...identity,
    title: input.title,
    starter: input.starter ?? null,
    xpValue: input.xpValue,
    notes: '',
    checklist: [],
    checkedSteps: [],
    ...NO_TIMING,
    dueAt: null,
    movedFrom: null,
    pause: null,
    assignment: 'anyone',
    ...NO_ROTATION,
    ownerId: null,
    assigneeId: null,
    isTaken: false,
    inheritedOn: {},
    turn: 0,
    status: 'pending',
    lastCompletion: null,
    undoBy: null,
  };
  const chore = editChore(blank, input, household, model);
  // A new chore that is already overdue has been inherited from nobody.
  return changeChore(chore, { inheritedOn: {} }, household);
}

export function archiveChore(chore: Chore): Chore {
  return { ...chore, ...OFF_THE_WHEEL, status: 'archived', undoBy: null };
}
