import { addDays, startOfDay, type Day } from '../calendar/index.ts';
import { rememberByDay } from '../calendar/remember.ts';
import { changedFields } from '../changed-fields.ts';
import type { Chore } from '../contract/chores.ts';
import { phrase } from '../language/index.ts';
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

const MOST_DAYS_STOOD_IN = 366;

const dueAtOf = rememberByDay((day, timeZone) =>
  startOfDay(day, timeZone).toISOString(),
);

/** Works out the fields that follow from the rest. Returns the same object when they were right. */
export function settleChore(chore: Chore, household: Household): Chore {
  const { dueDay, assignment, status } = chore;
  const dueAt = dueDay && dueAtOf(dueDay, household.timeZone);
  let { ownerId, assigneeId, rotationIndex, isTaken } = chore;
  if (assignment !== 'rotation') {
    // Whoever took a chore that is for anyone, and is then away for it, leaves it to everyone again.
    const isLetGo =
      assignment === 'anyone' &&
      status === 'pending' &&
      isAssigneeAway(chore, household);
    if (isLetGo) [assigneeId, isTaken] = [null, false];
    ownerId = assigneeId;
  } else if (status === 'pending') {
    const seat = seatOf(chore, household);
    ({ ownerId, holderId: assigneeId } = seat);
    if (chore.wheelId !== null) rotationIndex = seat.place;
  }
  return dueAt === chore.dueAt &&
    ownerId === chore.ownerId &&
    assigneeId === chore.assigneeId &&
    rotationIndex === chore.rotationIndex
    ? chore
    : { ...chore, dueAt, ownerId, assigneeId, rotationIndex, isTaken };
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
    throw new RuleError(
      'missing',
      phrase('choreDeleted', '“{title}” has been deleted', {
        title: chore.title,
      }),
    );
  }
}

export function checkCurrentTurn(chore: Chore, turn = chore.turn): void {
  checkNotArchived(chore);
  if (chore.status === 'done') {
    throw new RuleError(
      'conflict',
      phrase('choreFinished', '“{title}” is already finished', {
        title: chore.title,
      }),
    );
  }
  if (turn !== chore.turn) {
    const { title } = chore;
    throw new RuleError(
      'conflict',
      turn < chore.turn
        ? phrase('turnOver', 'That turn of “{title}” is already over', {
            title,
          })
        : phrase('turnToCome', 'That turn of “{title}” has not come yet', {
            title,
          }),
    );
  }
}

/** For what needs a turn to act on, which a paused chore lacks. */
export function checkOpenTurn(chore: Chore, turn?: number): void {
  checkCurrentTurn(chore, turn);
  if (chore.pause !== null) {
    throw new RuleError(
      'conflict',
      phrase('chorePaused', '“{title}” is paused', { title: chore.title }),
    );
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

/** The day after which the turn's holder is late with it: the due day, or the day that it came to them. */
export function lateAfter(chore: Chore, household: Household): Day | null {
  const { dueDay, inheritedOn, ownerId, assigneeId } = chore;
  if (dueDay === null) return null;
  const owned = turnDayFor({ dueDay, inheritedOn }, ownerId);
  if (assigneeId === ownerId) return owned;
  const given = turnDayFor(
    { dueDay: owned, inheritedOn: { ...inheritedOn, ...chore.handedOn } },
    assigneeId,
  );
  // A trip hands a turn over at midnight, with no write to note the day.
  let since = household.today;
  for (let back = 0; back < MOST_DAYS_STOOD_IN && since > given; back += 1) {
    const eve = { ...household, today: addDays(since, -1) };
    if (seatOf(chore, eve).holderId !== assigneeId) return since;
    since = eve.today;
  }
  return given;
}
