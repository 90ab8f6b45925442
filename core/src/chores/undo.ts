import type { Chore, ChoreCompletion, UndoInput } from '../contract/chores.ts';
import { phrase } from '../language/index.ts';
import { RuleError } from '../rule-error.ts';
import { checkedTextsOf, stepsReading } from './checklist.ts';
import type { Actor, Household } from './household.ts';
import { checkNotArchived, settleChore } from './settling.ts';

/** What a completion or skip changes, kept so that undo is exact. */
export type UndoPoint = Pick<
  Chore,
  | 'turn'
  | 'dueDay'
  | 'movedFrom'
  | 'keptOwnerId'
  | 'ownedUntil'
  | 'missed'
  | 'rotationIndex'
  | 'turnBalances'
  | 'assigneeId'
  | 'swap'
  | 'isTaken'
  | 'inheritedOn'
  | 'handedOn'
  | 'lastCompletion'
> & { checkedTexts: string[] };

export interface FinishedTurn {
  chore: Chore;
  entry: Omit<ChoreCompletion, 'id'>;
  undoPoint: UndoPoint;
}

/** What belongs to one turn alone. */
export const FRESH_TURN = {
  movedFrom: null,
  keptOwnerId: null,
  inheritedOn: {},
  handedOn: {},
  ownedUntil: {},
  checkedSteps: [],
} satisfies Partial<Chore>;

export function undoPointOf(chore: Chore): UndoPoint {
  return {
    turn: chore.turn,
    dueDay: chore.dueDay,
    movedFrom: chore.movedFrom,
    keptOwnerId: chore.keptOwnerId,
    ownedUntil: chore.ownedUntil,
    missed: chore.missed,
    rotationIndex: chore.rotationIndex,
    turnBalances: chore.turnBalances,
    assigneeId: chore.assigneeId,
    swap: chore.swap,
    isTaken: chore.isTaken,
    inheritedOn: chore.inheritedOn,
    handedOn: chore.handedOn,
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
    throw new RuleError(
      'conflict',
      phrase('nothingToUndo', 'There is nothing to undo'),
    );
  }
  if (turn < point.turn) {
    throw new RuleError(
      'conflict',
      phrase('undoOnlyLatest', 'Only the latest turn can be undone'),
    );
  }
  const assigneeHasLeft =
    point.assigneeId !== null && !household.members.has(point.assigneeId);
  if (chore.undoBy === null || assigneeHasLeft) {
    throw new RuleError(
      'conflict',
      phrase(
        'changedSinceTurn',
        '“{title}” has changed since, so this can no longer be undone',
        { title: chore.title },
      ),
    );
  }
  if (tappedBy !== undefined && tappedBy !== chore.undoBy) {
    throw new RuleError(
      'conflict',
      phrase('finishedByAnother', 'Someone else finished that turn'),
    );
  }
  if (!canUndoTurn(chore, undoer)) {
    throw new RuleError(
      'forbidden',
      phrase(
        'undoNotYours',
        'Only whoever tapped, or the admin, can undo this',
      ),
    );
  }
  const { checkedTexts, ...standing } = point;
  return settleChore(
    {
      ...chore,
      ...standing,
      checkedSteps: stepsReading(checkedTexts, chore.checklist),
      status: 'pending',
      undoBy: null,
    },
    household,
  );
}
