import type { Day } from '../calendar/index.ts';
import type { Chore } from '../contract/chores.ts';
import { dayToBeHome, hasLeftBy, type Household } from './household.ts';
import { resumeChore } from './pausing.ts';
import { settleChore } from './settling.ts';
import type { FinishedTurn } from './undo.ts';
import { missedOn, missesOf, missTurn, overtakerOf } from './wheel/misses.ts';

/** The day at whose start a chore changes by itself: its pause ends, or its turn is missed. */
export function changesByItselfOn(chore: Chore): Day | null {
  return chore.status === 'pending'
    ? (chore.pause?.until ?? missedOn(chore))
    : null;
}

/** What the calendar has done to a chore since it was last written. */
export function catchUpChore(
  stored: Chore,
  household: Household,
): { chore: Chore; misses: FinishedTurn[] } {
  const until = stored.pause?.until;
  const running =
    until && until <= household.today && stored.status === 'pending'
      ? resumeChore(stored, household, until)
      : stored;
  const misses = missesOf(running, household);
  return {
    chore: settleChore(misses.at(-1)?.chore ?? running, household),
    misses,
  };
}

/** A chore as it is shown today, with or without a sync. A turn that is due after its holder's last day is nobody's. */
export function choreToday(stored: Chore, household: Household): Chore {
  const { chore } = catchUpChore(stored, household);
  const { assigneeId, dueDay, status } = chore;
  return status === 'pending' &&
    assigneeId !== null &&
    hasLeftBy(household, assigneeId, dayToBeHome(dueDay, household))
    ? { ...chore, ownerId: null, assigneeId: null }
    : chore;
}

/** The same for one member's own list, in which their turn does not wait behind somebody's overdue one. */
export function choreTodayFor(
  userId: string,
  stored: Chore,
  household: Household,
): Chore {
  const chore = choreToday(stored, household);
  return overtakerOf(chore, household) === userId
    ? missTurn(chore, new Date(household.today), household).chore
    : chore;
}
