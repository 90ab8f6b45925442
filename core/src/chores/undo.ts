import { startOfDay } from '../calendar/index.ts';
import type { Chore, UndoInput } from '../contract/chores.ts';
import { RuleError } from '../rule-error.ts';
import type { Household } from './household.ts';
import { checkNotArchived, type UndoPoint } from './turns.ts';

interface Undoer {
  userId: string;
  isAdmin: boolean;
}

export function canUndoTurn(
  { undoBy }: Chore,
  { userId, isAdmin }: Undoer,
): boolean {
  return undoBy !== null && (isAdmin || undoBy === userId);
}

/** `point` is that of the chore's last finished turn, if it has one. */
export function undoTurn(
  chore: Chore,
  point: UndoPoint | undefined,
  { turn = chore.turn - 1, tappedBy, ...undoer }: Undoer & UndoInput,
  household: Household,
): Chore {
  checkNotArchived(chore);
  if (point === undefined || turn >= chore.turn) {
    throw new RuleError('conflict', 'There is nothing to undo');
  }
  if (turn < chore.turn - 1) {
    throw new RuleError('conflict', 'Only the latest turn can be undone');
  }
  const assigneeHasLeft =
    point.assigneeId !== null && !household.members.has(point.assigneeId);
  if (chore.undoBy === null || assigneeHasLeft) {
    throw new RuleError(
      'conflict',
      `“${chore.title}” has changed since, so this can no longer be undone`,
    );
  }
  if (tappedBy !== undefined && tappedBy !== chore.undoBy) {
    throw new RuleError('conflict', 'Someone else finished that turn');
  }
  if (!canUndoTurn(chore, undoer)) {
    throw new RuleError(
      'forbidden',
      'Only whoever tapped, or the admin, can undo this',
    );
  }
  return {
    ...chore,
    ...point,
    dueAt: startOfDay(point.dueDay, household.timeZone).toISOString(),
    turn,
    status: 'pending',
    undoBy: null,
  };
}
