import { dayAt, scheduleFrom, type Schedule } from '../calendar/index.ts';
import type { Chore, ChoreEdit, NewChore } from '../contract/chores.ts';
import { RuleError } from '../rule-error.ts';
import { changeChore } from './handovers.ts';
import { checkLivesHere, type Household } from './household.ts';
import { EMPTY_SEAT, seatInNewOrder, seatOf } from './rotation.ts';
import { checkCurrentTurn } from './turns.ts';

function editedTiming(
  chore: Chore,
  edit: ChoreEdit,
  { timeZone }: Household,
): Schedule & Pick<Chore, 'dueDay'> {
  // A client that sends the whole chore back has changed only one of the two.
  const dueDay =
    [edit.dueDay, edit.dueAt && dayAt(new Date(edit.dueAt), timeZone)].find(
      (day) => day && day !== chore.dueDay,
    ) ?? chore.dueDay;
  const frequency = edit.frequency ?? chore.frequency;
  const keepsFrequency = frequency === chore.frequency;
  const schedule = scheduleFrom({
    firstDay: dueDay,
    frequency,
    interval: edit.interval ?? (keepsFrequency ? chore.interval : 1),
    weekdays: edit.weekdays ?? chore.weekdays,
  });
  // A chore for the 31st that is edited in February is still for the 31st.
  return keepsFrequency && dueDay === chore.dueDay
    ? { ...schedule, dayOfMonth: chore.dayOfMonth, dueDay }
    : { ...schedule, dueDay };
}

/** Naming whoever already has the turn moves nobody's. */
export function newStarterOf(
  chore: Chore,
  { assigneeId }: ChoreEdit,
): string | undefined {
  return assigneeId && assigneeId !== chore.assigneeId ? assigneeId : undefined;
}

function editedAssignment(
  chore: Chore,
  { rotation, assigneeId }: ChoreEdit,
  household: Household,
): Partial<Chore> {
  if (rotation === undefined && assigneeId === undefined) return {};
  for (const userId of rotation ?? []) {
    checkLivesHere(household, userId, 'rotation');
  }
  if (assigneeId) checkLivesHere(household, assigneeId, 'assigneeId');

  if (rotation === undefined || rotation.length === 0) {
    const personId = assigneeId === undefined ? chore.assigneeId : assigneeId;
    return {
      ...EMPTY_SEAT,
      assignment: personId === null ? 'anyone' : 'person',
      assigneeId: personId,
      rotation: [],
      sharedRotationId: null,
    };
  }
  const starterId = newStarterOf(chore, { assigneeId });
  if (starterId && !rotation.includes(starterId)) {
    throw new RuleError('invalid', 'Whoever starts must be in the rotation', {
      field: 'assigneeId',
    });
  }
  return {
    ...(starterId
      ? seatOf(rotation, starterId)
      : seatInNewOrder(chore.rotation, chore, rotation)),
    assignment: 'rotation',
    rotation,
  };
}

/** Returns the same object when the edit changes nothing. */
export function editChore(
  chore: Chore,
  edit: ChoreEdit,
  household: Household,
): Chore {
  checkCurrentTurn(chore);
  return changeChore(
    chore,
    {
      title: edit.title ?? chore.title,
      xpValue: edit.xpValue ?? chore.xpValue,
      ...editedTiming(chore, edit, household),
      ...editedAssignment(chore, edit, household),
      ...(edit.sameRotationAs === null && { sharedRotationId: null }),
    },
    household,
  );
}

export function createChore(
  input: NewChore,
  identity: Pick<Chore, 'id' | 'flatId' | 'createdBy'>,
  household: Household,
): Chore {
  const blank: Chore = {
    ...identity,
    title: input.title,
    xpValue: input.xpValue,
    ...scheduleFrom({ firstDay: '', frequency: 'once' }),
    dueAt: '',
    dueDay: '',
    assignment: 'anyone',
    rotation: [],
    ...EMPTY_SEAT,
    sharedRotationId: null,
    turn: 0,
    status: 'pending',
    lastCompletion: null,
    undoBy: null,
  };
  return editChore(blank, input, household);
}

export function archiveChore(chore: Chore): Chore {
  return { ...chore, status: 'archived', undoBy: null };
}

/** The edit that puts a chore in step with `model`. A swap is that chore's own affair. */
export function rotationLike(model: Chore): {
  rotation: string[];
  assigneeId: string;
} {
  const assigneeId = model.rotation[model.rotationIndex];
  if (model.status !== 'pending' || assigneeId === undefined) {
    throw new RuleError('invalid', `“${model.title}” does not rotate`, {
      field: 'sameRotationAs',
    });
  }
  return { rotation: model.rotation, assigneeId };
}

/** The other chores that go round with `chore`. */
export function companionsOf(chore: Chore, chores: readonly Chore[]): Chore[] {
  if (chore.sharedRotationId === null) return [];
  return chores.filter(
    ({ id, status, sharedRotationId }) =>
      id !== chore.id &&
      status === 'pending' &&
      sharedRotationId === chore.sharedRotationId,
  );
}
