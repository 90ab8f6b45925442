import {
  dayAt,
  daysBetween,
  LAST_YEAR,
  nextDueDayAfter,
  startOfDay,
  previousDueDay,
  type Day,
} from '../calendar/index.ts';
import type { Chore, ChoreCompletion } from '../contract/chores.ts';
import { RuleError } from '../rule-error.ts';
import type { Household } from './household.ts';
import {
  EMPTY_SEAT,
  firstSeatAtHome,
  seatAfter,
  type Seat,
} from './rotation.ts';

const REPEAT_TAP_MS = 60_000;

export interface Tap {
  userId: string;
  tappedAt: Date;
  /** The turn that the person saw; the current one if left out. */
  turn?: number | undefined;
}

/** What a completion or skip changes, kept so that undo is exact. */
export type UndoPoint = Seat & Pick<Chore, 'dueDay' | 'lastCompletion'>;

export interface FinishedTurn {
  chore: Chore;
  entry: Omit<ChoreCompletion, 'id'>;
  undoPoint: UndoPoint;
}

export type TapOutcome =
  | ({ outcome: 'counted' } & FinishedTurn)
  | { outcome: 'pastTurn'; turn: number }
  | { outcome: 'justDone'; byUserId: string };

/** The one step that both a real completion and the rota's forecast take. Null after a one-off. */
export function turnAfter(
  chore: Chore,
  current: Seat & { dueDay: Day },
  doneDay: Day,
  household: Household,
): (Seat & { dueDay: Day }) | null {
  const dueDay = nextDueDayAfter(chore, current.dueDay, doneDay);
  if (dueDay === null) return null;
  const { rotationIndex, assigneeId, swap } =
    chore.assignment === 'rotation'
      ? seatAfter(chore.rotation, current, dueDay, household)
      : chore.assignment === 'anyone'
        ? EMPTY_SEAT
        : current;
  return { rotationIndex, assigneeId, swap, dueDay };
}

/** Brings what follows from the due day into line with it: `dueAt`, and who is home for the turn. */
export function settleChore(chore: Chore, household: Household): Chore {
  const { rotation, dueDay, status } = chore;
  return {
    ...chore,
    ...(status === 'pending' &&
      firstSeatAtHome(rotation, chore, dueDay, household)),
    dueAt: startOfDay(dueDay, household.timeZone).toISOString(),
  };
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

function finishTurn(
  chore: Chore,
  kind: ChoreCompletion['kind'],
  { userId, tappedAt }: Tap,
  household: Household,
): FinishedTurn {
  const { turn, dueDay, rotationIndex, assigneeId, swap, lastCompletion } =
    chore;
  const completedAt = tappedAt.toISOString();
  const doneDay = dayAt(tappedAt, household.timeZone);
  const next = turnAfter(chore, chore, doneDay, household);
  if (next !== null && next.dueDay > `${LAST_YEAR}-12-31`) {
    throw new RuleError('conflict', `A chore cannot be due after ${LAST_YEAR}`);
  }
  const isDone = kind === 'done';
  return {
    chore: settleChore(
      {
        ...chore,
        ...(isDone && next),
        dueDay: next?.dueDay ?? dueDay,
        status: next === null ? 'done' : 'pending',
        turn: turn + 1,
        lastCompletion: isDone ? { userId, turn, completedAt } : lastCompletion,
        undoBy: userId,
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
      dueDay,
      completedAt,
      daysLate: Math.max(0, daysBetween(dueDay, doneDay)),
      xpAwarded: isDone ? chore.xpValue : 0,
    },
    undoPoint: { dueDay, rotationIndex, assigneeId, swap, lastCompletion },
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
  tap: Tap,
  household: Household,
): FinishedTurn {
  checkCurrentTurn(chore, tap.turn);
  return finishTurn(chore, 'skipped', tap, household);
}

/** Whether the turn is a whole period or more away, so that a tap may be a mistake. */
export function isFarAhead(chore: Chore, today: Day): boolean {
  const previous = previousDueDay(chore, chore.dueDay);
  return previous !== null && today <= previous;
}
