import type { Day } from '../calendar/index.ts';
import type { Chore } from '../contract/chores.ts';
import { dayToBeHome, hasLeftBy, type Household } from '../chores/household.ts';
import { catchUpChore } from '../chores/passing-time.ts';
import { resumeChore } from '../chores/pausing.ts';
import { rotationAfter, seatOf, type Rotation } from '../chores/rotation.ts';
import { isAssigneeAway } from '../chores/settling.ts';
import { dueDayAfter } from '../chores/timing.ts';

/** Far enough for twelve people to have a month each of a daily chore. */
const PAYBACK_SEARCH_TURNS = 400;

export interface TurnPeople {
  ownerId: string | null;
  assigneeId: string | null;
}

export interface UpcomingTurn extends TurnPeople {
  chore: Chore;
  turn: number;
  dueDay: Day;
  isOverdue: boolean;
  isAway: boolean;
}

interface Reach {
  count?: number;
  until?: Day;
}

const NOBODY: TurnPeople = { ownerId: null, assigneeId: null };

/** The chore at its next turn that will come: past any miss, and after a pause that has an end. */
export function atComingTurn(stored: Chore, household: Household): Chore {
  const { chore } = catchUpChore(stored, household);
  const until = chore.status === 'pending' && chore.pause?.until;
  return until ? resumeChore(chore, household, until) : chore;
}

/** The days of the coming turns, if each is done on its day and an overdue one today. */
export function upcomingDays(
  chore: Chore,
  household: Household,
  { count = Infinity, until }: Reach,
): Day[] {
  const days: Day[] = [];
  const current = { ...chore };
  while (
    chore.status === 'pending' &&
    current.dueDay !== null &&
    days.length < count &&
    (until === undefined || current.dueDay <= until)
  ) {
    days.push(current.dueDay);
    current.dueDay = dueDayAfter(
      current,
      dayToBeHome(current.dueDay, household),
    );
  }
  return days;
}

/** Whose the turns due on `days` will be, the current one first. It takes the same steps as a real tick. */
export function peopleOn(
  chore: Chore,
  days: readonly (Day | null)[],
  household: Household,
): TurnPeople[] {
  const unlessGone = (ownerId: string, assigneeId: string, day: Day | null) =>
    hasLeftBy(household, assigneeId, day ?? household.today)
      ? NOBODY
      : { ownerId, assigneeId };
  const { assignment, assigneeId } = chore;
  if (assignment !== 'rotation') {
    return days.map((day, at) =>
      assigneeId === null || (at > 0 && assignment === 'anyone')
        ? NOBODY
        : unlessGone(assigneeId, assigneeId, day),
    );
  }
  let state: Rotation = chore;
  return days.map((day, at) => {
    const seat = seatOf(state, household);
    state = rotationAfter(state, seat, seat.holderId, days[at + 1] ?? null);
    return unlessGone(seat.ownerId, seat.holderId, day);
  });
}

/** Turns with a due day. A chore that is done when needed has at most one. */
export function upcomingTurns(
  stored: Chore,
  household: Household,
  reach: Reach,
): UpcomingTurn[] {
  const chore = atComingTurn(stored, household);
  const days = upcomingDays(chore, household, reach);
  const people = peopleOn(chore, days, household);
  return days.map((dueDay, at) => {
    const { ownerId = null, assigneeId = null } = people[at] ?? {};
    return {
      chore,
      turn: chore.turn + at,
      dueDay,
      ownerId,
      assigneeId,
      isOverdue: dueDay < household.today,
      isAway: isAssigneeAway({ assigneeId, dueDay }, household),
    };
  });
}

export type NextTurn = TurnPeople & { dueDay: Day | null };

/** The next `count` turns, those that have no day yet included. */
export function nextTurnsOf(
  stored: Chore,
  household: Household,
  count: number,
): NextTurn[] {
  const chore = atComingTurn(stored, household);
  if (chore.pause !== null) return [];
  const days =
    chore.frequency === 'needed' && chore.status === 'pending'
      ? Array.from({ length: count }, (_, at) => (at ? null : chore.dueDay))
      : upcomingDays(chore, household, { count });
  return peopleOn(chore, days, household).map((people, at) => ({
    ...people,
    dueDay: days[at] ?? null,
  }));
}

/** The turn with which the giver of the open swap will pay for it. None when it leaves them owing no more than before. */
export function paybackOf(
  chore: Chore,
  household: Household,
): NextTurn | undefined {
  const { swap, ownerId, turnBalances } = chore;
  if (swap === null) return undefined;
  const { giverId } = swap;
  const owed = (ownerId === giverId ? 1 : 0) - (turnBalances[giverId] ?? 0);
  if (owed <= 0) return undefined;
  return nextTurnsOf(chore, household, PAYBACK_SEARCH_TURNS)
    .slice(1)
    .filter((turn) => turn.assigneeId === giverId && turn.ownerId !== giverId)
    .at(owed - 1);
}
