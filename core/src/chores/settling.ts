import { startOfDay, type Day } from '../calendar/index.ts';
import { rememberByDay } from '../calendar/remember.ts';
import { changedFields } from '../changed-fields.ts';
import type { Chore } from '../contract/chores.ts';
import { RuleError } from '../rule-error.ts';
import { dayToBeHome, isHome, type Household } from './household.ts';
import { seatOf, turnDayFor } from './rotation.ts';

/** A change to any other field ends the chance to undo the last turn. */
const KEEPS_UNDO: ReadonlySet<string> = new Set<keyof Chore>([
  'title',
  'xpValue',
  'notes',
  'checklist',
  'checkedSteps',
  'sharedRotationId',
]);

const dueAtOf = rememberByDay((day, timeZone) =>
  startOfDay(day, timeZone).toISOString(),
);

/** Works out the fields that follow from the rest. Returns the same object when they were right. */
export function settleChore(chore: Chore, household: Household): Chore {
  const { dueDay, assignment, status } = chore;
  const dueAt = dueDay && dueAtOf(dueDay, household.timeZone);
  const { ownerId, holderId: assigneeId } =
    assignment !== 'rotation'
      ? { ownerId: chore.assigneeId, holderId: chore.assigneeId }
      : status === 'pending'
        ? seatOf(chore, household)
        : { ownerId: chore.ownerId, holderId: chore.assigneeId };
  return dueAt === chore.dueAt &&
    ownerId === chore.ownerId &&
    assigneeId === chore.assigneeId
    ? chore
    : { ...chore, dueAt, ownerId, assigneeId };
}

/** Any change other than finishing a turn. Returns the same object when nothing changes. */
export function changeChore(
  chore: Chore,
  change: Partial<Chore>,
  household: Household,
): Chore {
  const changed = settleChore({ ...chore, ...change }, household);
  const keys = Object.keys(changedFields(chore, changed));
  if (keys.length === 0) return chore;
  return keys.every((key) => KEEPS_UNDO.has(key))
    ? changed
    : { ...changed, undoBy: null };
}

export function checkNotArchived(chore: Chore): void {
  if (chore.status === 'archived') {
    throw new RuleError('missing', `“${chore.title}” has been deleted`);
  }
}

export function checkCurrentTurn(chore: Chore, turn = chore.turn): void {
  checkNotArchived(chore);
  if (chore.status === 'done') {
    throw new RuleError('conflict', `“${chore.title}” is already finished`);
  }
  if (turn !== chore.turn) {
    const when = turn < chore.turn ? 'is already over' : 'has not come yet';
    throw new RuleError('conflict', `That turn of “${chore.title}” ${when}`);
  }
}

export function isAssigneeAway(
  { assigneeId, dueDay }: Pick<Chore, 'assigneeId' | 'dueDay'>,
  household: Household,
): boolean {
  return (
    assigneeId !== null &&
    !isHome(household, assigneeId, dayToBeHome(dueDay, household))
  );
}

/** The day after which the turn's owner is late with it: the due day, or the day that they inherited it. */
export function lateAfter({ dueDay, inheritedOn, ownerId }: Chore): Day | null {
  return dueDay && turnDayFor({ dueDay, inheritedOn }, ownerId);
}
