import type { Chore, UndoInput } from '../contract/chores.ts';
import { RuleError } from '../rule-error.ts';
import { checkedTextsOf, stepsReading } from './checklist.ts';
import type { Actor, Household } from './household.ts';
import { checkNotArchived, settleChore } from './settling.ts';

/** What a completion or skip changes, kept so that undo is exact. */
export type UndoPoint = Pick<
  Chore,
  | 'dueDay'
  | 'rotationIndex'
  | 'turnBalances'
  | 'assigneeId'
  | 'swap'
  | 'isTaken'
  | 'inheritedOn'
  | 'lastCompletion'
> & { checkedTexts: string[] };

export function undoPointOf(chore: Chore): UndoPoint {
  return {
    dueDay: chore.dueDay,
    rotationIndex: chore.rotationIndex,
    turnBalances: chore.turnBalances,
    assigneeId: chore.assigneeId,
    swap: chore.swap,
    isTaken: chore.isTaken,
    inheritedOn: chore.inheritedOn,
    lastCompletion: chore.lastCompletion,
    checkedTexts: checkedTextsOf(chore),
  };
}

export function canUndoTurn(
  { undoBy }: Chore,
  { userId, isAdmin }: Actor,
): boolean {
  return undoBy !== null && (isAdmin || undoBy === userId);
}

/** `point` is that of the chore's last finished turn, if it has one. */
export function undoTurn(
  chore: Chore,
  point: UndoPoint | undefined,
  { turn = chore.turn - 1, tappedBy, ...undoer }: Actor & UndoInput,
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
  const { checkedTexts, ...standing } = point;
  return settleChore(
    {
      ...chore,
      ...standing,
      checkedSteps: stepsReading(checkedTexts, chore.checklist),
      turn,
      status: 'pending',
      undoBy: null,
    },
    household,
  );
}
