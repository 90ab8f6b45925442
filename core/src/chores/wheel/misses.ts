import { addDays, startOfDay, type Day } from '../../calendar/index.ts';
import type { Chore } from '../../contract/chores.ts';
import { required } from '../../rule-error.ts';
import { isHome, wheelOf, type Household } from '../household.ts';
import { rotationAfter, seatOf } from '../rotation.ts';
import { settleChore } from '../settling.ts';
import { nextDealtDayOf, scheduledDayOf } from '../timing.ts';
import { FRESH_TURN, undoPointOf, type FinishedTurn } from '../undo.ts';
import { roundsUntil } from './rounds.ts';

/** The day at whose start the open turn is missed; null off a wheel. */
export function missedOn(chore: Chore): Day | null {
  return chore.wheelId === null || chore.status !== 'pending'
    ? null
    : nextDealtDayOf(chore);
}

/** `household` is that of the last day on which the turn was open. */
export function missTurn(
  open: Chore,
  missedAt: Date,
  household: Household,
): FinishedTurn {
  const chore = settleChore(open, household);
  const seat = seatOf(chore, household);
  const { ownerId, holderId } = seat;
  const dueDay = required(chore.dueDay);
  const isOwed = chore.rotation.some((id) => isHome(household, id, dueDay));
  return {
    chore: settleChore(
      {
        ...chore,
        ...FRESH_TURN,
        ...rotationAfter(chore, seat, null, nextDealtDayOf(chore)),
        missed: { dueDay, holderId, debtorId: isOwed ? ownerId : null },
        turn: chore.turn + 1,
        undoBy: null,
      },
      household,
    ),
    entry: {
      choreId: chore.id,
      title: chore.title,
      turn: chore.turn,
      kind: 'missed',
      userId: holderId,
      assigneeId: holderId,
      ownerId,
      isCover: false,
      recordedBy: null,
      missedById: null,
      dueDay,
      completedAt: missedAt.toISOString(),
      daysLate: 0,
      xpAwarded: 0,
    },
    undoPoint: undoPointOf(chore),
  };
}

/** Every turn that has been missed by today, the earliest first. */
export function missesOf(chore: Chore, household: Household): FinishedTurn[] {
  const misses: FinishedTurn[] = [];
  let open = chore;
  for (
    let day = missedOn(open);
    day !== null && day <= household.today;
    day = missedOn(open)
  ) {
    const eve = { ...household, today: addDays(day, -1) };
    const miss = missTurn(open, startOfDay(day, household.timeZone), eve);
    misses.push(miss);
    open = miss.chore;
  }
  return misses;
}

/**
 * Who would be doing their own turn by ticking this overdue one: the next turn's owner, once their round has begun.
 * Nobody, if the overdue turn was theirs to do as well.
 */
export function overtakerOf(chore: Chore, household: Household): string | null {
  const { dueDay } = chore;
  const { today } = household;
  const wheel = wheelOf(chore, household);
  if (!wheel || dueDay === null || dueDay >= today) return null;
  const round = roundsUntil(wheel, today).at(-1);
  const nextDay = required(nextDealtDayOf(chore));
  if (!round || nextDay > round.to) return null;
  if (required(scheduledDayOf(chore)) >= round.from) return null;

  const seat = seatOf(chore, { ...household, today: dueDay });
  const next = rotationAfter(chore, seat, null, nextDay);
  const { ownerId } = seatOf(next, household);
  const wasTheirs = [seat.ownerId, seat.holderId, chore.swap?.takerId];
  return wasTheirs.includes(ownerId) ? null : ownerId;
}
