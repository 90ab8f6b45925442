import { dayAt, daysBetween, LAST_YEAR } from '../calendar/index.ts';
import type { Chore, ChoreCompletion } from '../contract/chores.ts';
import { RuleError } from '../rule-error.ts';
import type { Household } from './household.ts';
import { rotationAfter, seatOf } from './rotation.ts';
import {
  changeChore,
  checkCurrentTurn,
  checkNotArchived,
  lateAfter,
  settleChore,
} from './settling.ts';
import { dueDayAfter } from './timing.ts';
import { undoPointOf, type UndoPoint } from './undo.ts';

const REPEAT_TAP_MS = 60_000;

export interface Tap {
  userId: string;
  tappedAt: Date;
  /** The turn that the person saw; the current one if left out. */
  turn?: number | undefined;
  cover?: boolean | undefined;
  /** As `doerOf` gives it. */
  doneBy?: string | undefined;
}

export interface FinishedTurn {
  chore: Chore;
  entry: Omit<ChoreCompletion, 'id'>;
  undoPoint: UndoPoint;
}

export type TapOutcome =
  | ({ outcome: 'counted' } & FinishedTurn)
  | { outcome: 'pastTurn'; turn: number }
  | { outcome: 'justDone'; byUserId: string };

function finishTurn(
  current: Chore,
  kind: ChoreCompletion['kind'],
  { userId: tapperId, tappedAt, cover, doneBy }: Tap,
  household: Household,
): FinishedTurn {
  const doneDay = dayAt(tappedAt, household.timeZone);
  // A tick that waited for signal is for whoever held the turn when it was made.
  const thatDay = { ...household, today: doneDay };
  const chore = settleChore(current, thatDay);
  const { turn, assigneeId, assignment } = chore;
  const userId = doneBy ?? tapperId;
  const isDone = kind === 'done';
  const isLast = chore.frequency === 'once';
  const dueDay = isLast ? chore.dueDay : dueDayAfter(chore, doneDay);
  if (dueDay !== null && dueDay > `${LAST_YEAR}-12-31`) {
    throw new RuleError('conflict', `A chore cannot be due after ${LAST_YEAR}`);
  }

  const isCover =
    cover === true &&
    !isLast &&
    userId !== assigneeId &&
    chore.rotation.includes(userId);
  const creditedId = isCover ? userId : assigneeId;
  const passedOn: Partial<Chore> = isLast
    ? { status: 'done' }
    : assignment === 'rotation'
      ? rotationAfter(
          chore,
          seatOf(chore, thatDay),
          isDone ? creditedId : null,
          dueDay,
        )
      : isDone && assignment === 'anyone'
        ? { assigneeId: null }
        : {};
  const completedAt = tappedAt.toISOString();
  return {
    chore: settleChore(
      {
        ...chore,
        ...passedOn,
        ...(isDone && {
          isTaken: false,
          lastCompletion: { userId, turn, completedAt },
        }),
        dueDay,
        inheritedOn: {},
        checkedSteps: [],
        turn: turn + 1,
        undoBy: tapperId,
      },
      household,
    ),
    entry: {
      choreId: chore.id,
      title: chore.title,
      turn,
      kind,
      userId,
      assigneeId,
      isCover,
      dueDay: chore.dueDay ?? doneDay,
      completedAt,
      daysLate: Math.max(0, daysBetween(lateAfter(chore) ?? doneDay, doneDay)),
      xpAwarded: isDone ? chore.xpValue : 0,
    },
    undoPoint: undoPointOf(chore),
  };
}

/** A tap from the future is a phone with a wrong clock. */
export function tapTimeOf(completedAt: string | undefined, now: Date): Date {
  const tappedAt = completedAt === undefined ? now : new Date(completedAt);
  return tappedAt < now ? tappedAt : now;
}

export function completeTurn(
  chore: Chore,
  tap: Tap,
  household: Household,
): TapOutcome {
  checkNotArchived(chore);
  const turn = tap.turn ?? chore.turn - (chore.status === 'done' ? 1 : 0);
  if (turn < chore.turn) return { outcome: 'pastTurn', turn };
  checkCurrentTurn(chore, turn);

  const last = chore.lastCompletion;
  if (
    last !== null &&
    Math.abs(tap.tappedAt.getTime() - Date.parse(last.completedAt)) <=
      REPEAT_TAP_MS
  ) {
    return { outcome: 'justDone', byUserId: last.userId };
  }
  return { outcome: 'counted', ...finishTurn(chore, 'done', tap, household) };
}

export function skipTurn(
  chore: Chore,
  tap: Pick<Tap, 'userId' | 'tappedAt' | 'turn'>,
  household: Household,
): FinishedTurn {
  checkCurrentTurn(chore, tap.turn);
  return finishTurn(chore, 'skipped', tap, household);
}

/** Returns the same object when somebody has said so already. */
export function markNeeded(
  chore: Chore,
  turn: number | undefined,
  household: Household,
): Chore {
  checkCurrentTurn(chore, turn);
  if (chore.frequency !== 'needed') {
    throw new RuleError(
      'conflict',
      `“${chore.title}” has due days of its own, and is not done when needed`,
    );
  }
  return changeChore(
    chore,
    { dueDay: chore.dueDay ?? household.today },
    household,
  );
}
