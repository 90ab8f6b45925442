import { dequal } from 'dequal/lite';
import type { Chore, ChoreEdit, NewChore } from '../contract/chores.ts';
import { RuleError } from '../rule-error.ts';
import { checkedTextsOf, stepsReading } from './checklist.ts';
import { checkLivesHere, type Household } from './household.ts';
import { goRoundWith } from './in-step.ts';
import { inheritedBy, NO_ROTATION, reorder, startWith } from './order.ts';
import { changeChore, checkCurrentTurn } from './settling.ts';
import { editedTiming, isSentBack, NO_TIMING } from './timing.ts';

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
    throw new RuleError('invalid', 'Whoever starts must be in the rotation', {
      field: 'assigneeId',
    });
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

/** `model` is the chore that `sameRotationAs` names. Returns the same object when the edit changes nothing. */
export function editChore(
  chore: Chore,
  edit: ChoreEdit,
  household: Household,
  model: Model | null = null,
): Chore {
  checkCurrentTurn(chore);
  const checklist = edit.checklist ?? chore.checklist;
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
      ...editedTiming(chore, edit, household),
      ...(edit.sameRotationAs === null && { sharedRotationId: null }),
    },
    household,
  );
  return model === null
    ? reassign(described, edit, chore.assigneeId, household)
    : goRoundWith(onModelsDate(described, edit, model), model, household);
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
    xpValue: input.xpValue,
    notes: '',
    checklist: [],
    checkedSteps: [],
    ...NO_TIMING,
    dueAt: null,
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
  return { ...chore, status: 'archived', undoBy: null };
}
