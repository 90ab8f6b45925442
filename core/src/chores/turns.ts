import { dayAt, daysBetween, LAST_YEAR, type Day } from '../calendar/index.ts';
import type { Chore } from '../contract/chores.ts';
import { phrase } from '../language/index.ts';
import { RuleError } from '../rule-error.ts';
import { dayToBeHome, isHome, type Household } from './household.ts';
import { catchUpChore } from './passing-time.ts';
import { pauseChore } from './pausing.ts';
import { rotationAfter, seatOf, type Seat } from './rotation.ts';
import {
  changeChore,
  checkNotArchived,
  checkOpenTurn,
  lateAfter,
  settleChore,
} from './settling.ts';
import { dueDayAfter } from './timing.ts';
import { FRESH_TURN, undoPointOf, type FinishedTurn } from './undo.ts';
import { missTurn, overtakerOf } from './wheel/misses.ts';

const REPEAT_TAP_MS = 60_000;

export interface Tap {
  userId: string;
  tappedAt: Date;
  /** The turn that the person saw; the current one if left out. */
  turn?: number | undefined;
  /** Whose they saw it to be. */
  ownerId?: string | undefined;
  cover?: boolean | undefined;
  /** As `doerOf` gives it. */
  doneBy?: string | undefined;
}

export type TapOutcome =
  /** `misses` are the turns that ended before the one that was done. */
  | ({ outcome: 'counted'; misses: FinishedTurn[] } & FinishedTurn)
  | { outcome: 'pastTurn'; turn: number }
  | { outcome: 'justDone'; byUserId: string };

/** Who owned the turn when it was ticked, if they have left or entered a trip before the tick arrived. */
function formerOwnerOf(
  chore: Chore,
  { ownerId: seenId, tappedAt }: Tap,
  household: Household,
): string | undefined {
  const [ownedThen] = Object.entries(chore.ownedUntil)
    .filter(([, until]) => tappedAt < new Date(until))
    .sort(([, a], [, b]) => Date.parse(a) - Date.parse(b));
  const ownerId = seenId ?? ownedThen?.[0];
  const isGone =
    ownerId !== undefined &&
    ownerId !== chore.ownerId &&
    !isHome(household, ownerId, chore.dueDay ?? household.today);
  return isGone ? ownerId : undefined;
}

function seatAtTap(chore: Chore, tap: Tap, household: Household): Seat {
  const seat = seatOf(chore, household);
  const ownerId = formerOwnerOf(chore, tap, household);
  if (ownerId === undefined) return seat;
  const { rotation, rotationIndex, passesOn } = chore;
  // A leaver's place lay just before the one that the rotation has reached.
  const place = rotation.includes(ownerId)
    ? rotation.indexOf(ownerId)
    : rotationIndex - 1;
  return {
    place: passesOn === 'turn' ? place : seat.place,
    ownerId,
    holderId: ownerId,
  };
}

function nextDayOf(
  chore: Chore,
  kind: 'done' | 'skipped',
  household: Household,
): Day | null {
  if (chore.frequency === 'once') return chore.dueDay;
  // A skip never brings a day forward.
  const dueDay = dueDayAfter(
    chore,
    kind === 'done' ? household.today : dayToBeHome(chore.dueDay, household),
  );
  if (dueDay !== null && dueDay > `${LAST_YEAR}-12-31`) {
    throw new RuleError(
      'conflict',
      phrase('dueTooLate', 'A chore cannot be due after {year}', {
        year: LAST_YEAR,
      }),
    );
  }
  return dueDay;
}

/** `chore` and `thatDay` are as of the tap: a tick that waited for signal is for whoever held the turn then. */
function finishTurn(
  chore: Chore,
  kind: 'done' | 'skipped',
  tap: Tap,
  thatDay: Household,
): FinishedTurn {
  const { userId: tapperId, tappedAt, cover, doneBy } = tap;
  const { turn, assignment, rotation, missed } = chore;
  const { today: doneDay } = thatDay;
  const userId = doneBy ?? tapperId;
  const isDone = kind === 'done';
  const isLast = chore.frequency === 'once';
  const dueDay = nextDayOf(chore, kind, thatDay);
  const seat = assignment === 'rotation' && seatAtTap(chore, tap, thatDay);
  const ownerId = seat ? seat.ownerId : chore.ownerId;
  const holderId = seat ? seat.holderId : chore.assigneeId;
  const creditedId =
    cover === true && !isLast && rotation.includes(userId) ? userId : holderId;
  // An owner who does it after all has covered for nobody.
  const assigneeId = creditedId === ownerId ? ownerId : holderId;

  const passedOn: Partial<Chore> = isLast
    ? { status: 'done' }
    : seat
      ? rotationAfter(chore, seat, isDone ? creditedId : null, dueDay)
      : isDone && assignment === 'anyone'
        ? { assigneeId: null }
        : {};
  const completedAt = tappedAt.toISOString();
  const lateFrom = lateAfter(chore, thatDay) ?? doneDay;
  return {
    chore: {
      ...chore,
      ...FRESH_TURN,
      ...passedOn,
      ...(isDone && {
        isTaken: false,
        lastCompletion: { userId, turn, completedAt },
      }),
      dueDay,
      turn: turn + 1,
      undoBy: tapperId,
    },
    entry: {
      choreId: chore.id,
      title: chore.title,
      turn,
      kind,
      userId,
      assigneeId,
      ownerId,
      isCover: creditedId !== assigneeId,
      recordedBy: userId === tapperId ? null : tapperId,
      missedById:
        isDone && missed && missed.debtorId !== ownerId
          ? missed.debtorId
          : null,
      dueDay: chore.dueDay ?? doneDay,
      completedAt,
      daysLate: Math.max(0, daysBetween(lateFrom, doneDay)),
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

/** A tick from before a pause counts, and the pause goes on from the turn after it. */
function completeBeforePause(
  chore: Chore,
  { dueDay, since, until }: NonNullable<Chore['pause']>,
  tap: Tap,
  household: Household,
): TapOutcome {
  const result = completeTurn(
    { ...chore, dueDay, pause: null },
    tap,
    household,
  );
  if (result.outcome !== 'counted' || result.chore.status === 'done') {
    return result;
  }
  const now = new Date(since);
  const thatDay = { ...household, today: dayAt(now, household.timeZone) };
  return {
    ...result,
    chore: pauseChore(result.chore, { until, now }, thatDay),
  };
}

export function completeTurn(
  stored: Chore,
  tap: Tap,
  household: Household,
): TapOutcome {
  checkNotArchived(stored);
  const { tappedAt } = tap;
  if (stored.pause && tappedAt < new Date(stored.pause.since)) {
    return completeBeforePause(stored, stored.pause, tap, household);
  }
  const thatDay = { ...household, today: dayAt(tappedAt, household.timeZone) };
  const { chore: open, misses } = catchUpChore(stored, thatDay);
  const turn = tap.turn ?? open.turn - (open.status === 'done' ? 1 : 0);
  if (turn < open.turn) return { outcome: 'pastTurn', turn };

  // Whoever overtakes a turn may have seen either that one or their own.
  const overtaken =
    overtakerOf(open, thatDay) === (tap.doneBy ?? tap.userId) &&
    missTurn(open, tappedAt, thatDay);
  const chore = overtaken ? overtaken.chore : open;
  checkOpenTurn(chore, Math.max(turn, chore.turn));

  const last = chore.lastCompletion;
  if (
    last !== null &&
    Math.abs(tappedAt.getTime() - Date.parse(last.completedAt)) <= REPEAT_TAP_MS
  ) {
    return { outcome: 'justDone', byUserId: last.userId };
  }
  const ownTap = overtaken ? { ...tap, cover: true, ownerId: undefined } : tap;
  const finished = finishTurn(chore, 'done', ownTap, thatDay);
  return {
    outcome: 'counted',
    misses: overtaken ? [...misses, overtaken] : misses,
    chore: settleChore(finished.chore, household),
    entry: finished.entry,
    // Undo takes back the miss with the tick that caused it.
    undoPoint: (overtaken || finished).undoPoint,
  };
}

export function skipTurn(
  chore: Chore,
  tap: Pick<Tap, 'userId' | 'tappedAt' | 'turn'>,
  household: Household,
): FinishedTurn {
  checkOpenTurn(chore, tap.turn);
  const today = dayAt(tap.tappedAt, household.timeZone);
  const thatDay = { ...household, today };
  const skipped = finishTurn(
    settleChore(chore, thatDay),
    'skipped',
    tap,
    thatDay,
  );
  return { ...skipped, chore: settleChore(skipped.chore, household) };
}

/** Returns the same object when somebody has said so already. */
export function markNeeded(
  chore: Chore,
  turn: number | undefined,
  household: Household,
): Chore {
  checkOpenTurn(chore, turn);
  if (chore.frequency !== 'needed') {
    throw new RuleError(
      'conflict',
      phrase(
        'notWhenNeeded',
        '“{title}” has due days of its own, and is not done when needed',
        { title: chore.title },
      ),
    );
  }
  return changeChore(
    chore,
    { dueDay: chore.dueDay ?? household.today },
    household,
  );
}
