import {
  addDays,
  addMonths,
  startOfMonth,
  startOfWeek,
  type Day,
} from '../calendar/index.ts';
import type { Chore } from '../contract/chores.ts';
import { required } from '../rule-error.ts';
import { creditTurn } from './balances.ts';
import {
  dayToBeHome,
  firstDayHome,
  isHome,
  type Household,
} from './household.ts';

/** All that decides whose turn it is, besides who is home. */
export type Rotation = Pick<
  Chore,
  | 'rotation'
  | 'rotationIndex'
  | 'turnBalances'
  | 'swap'
  | 'inheritedOn'
  | 'dueDay'
  | 'passesOn'
>;

export interface Seat {
  /** The place that the rotation has reached, once those who are away are passed over. */
  place: number;
  /** Whose turn it is: they owe one if somebody else does it. */
  ownerId: string;
  /** Who is to do it. */
  holderId: string;
}

/** The whole order, beginning at `place`. */
export function orderFrom(order: readonly string[], place: number): string[] {
  return [...order.slice(place), ...order.slice(0, place)];
}

/** The day from which the turn is this member's: its due day, unless they inherited it later. */
export function turnDayFor(
  { dueDay, inheritedOn }: Pick<Chore, 'inheritedOn'> & { dueDay: Day },
  userId: string | null,
): Day {
  const inherited = userId === null ? undefined : inheritedOn[userId];
  return inherited !== undefined && inherited > dueDay ? inherited : dueDay;
}

/** The stretch that one place lasts for. */
function stintAround(
  day: Day,
  passesOn: Chore['passesOn'],
): { from: Day; to: Day } {
  if (passesOn === 'turn') return { from: day, to: day };
  if (passesOn === 'month') {
    return { from: startOfMonth(day), to: addMonths(day, 0, 31) };
  }
  const monday = startOfWeek(day);
  return { from: monday, to: addDays(monday, 6) };
}

/** From `start` on, the place of the first who is home at some time in their stint; failing that, of the first one back. */
function firstPlaceHome(
  { rotation, dueDay, inheritedOn }: Rotation,
  start: number,
  stint: Chore['passesOn'],
  household: Household,
): number {
  const turn = { dueDay: dueDay ?? household.today, inheritedOn };
  let firstBack: { place: number; day: Day } | undefined;
  for (let step = 0; step < rotation.length; step += 1) {
    const place = (start + step) % rotation.length;
    const userId = required(rotation[place]);
    const { from, to } = stintAround(turnDayFor(turn, userId), stint);
    const day = firstDayHome(household, userId, from);
    if (day === null) continue;
    if (day <= to) return place;
    if (!firstBack || day < firstBack.day) firstBack = { place, day };
  }
  return firstBack?.place ?? start % rotation.length;
}

function holderOf(
  { rotation, turnBalances, swap, dueDay }: Rotation,
  ownerId: string,
  household: Household,
): string {
  const day = dayToBeHome(dueDay, household);
  const isIn = (userId: string): boolean => isHome(household, userId, day);
  const balanceOf = (userId: string): number => turnBalances[userId] ?? 0;
  if (swap !== null && isIn(swap.takerId)) return swap.takerId;
  if (balanceOf(ownerId) <= 0 && isIn(ownerId)) return ownerId;

  const atHome = orderFrom(rotation, rotation.indexOf(ownerId)).filter(isIn);
  const mostOwed = Math.min(...atHome.map(balanceOf));
  const debtorId =
    balanceOf(ownerId) > 0 && mostOwed < 0
      ? atHome.find((userId) => balanceOf(userId) === mostOwed)
      : undefined;
  return debtorId ?? atHome[0] ?? ownerId;
}

/** The one rule for whose turn it is. It is worked out when read, so an absence or a swap that is cancelled needs no repair. */
export function seatOf(state: Rotation, household: Household): Seat {
  const { rotation, rotationIndex, passesOn } = state;
  const place = firstPlaceHome(state, rotationIndex, passesOn, household);
  // Within somebody's week or month, a day that they are away costs them nothing.
  const ownersPlace =
    passesOn === 'turn'
      ? place
      : firstPlaceHome(state, place, 'turn', household);
  const ownerId = required(rotation[ownersPlace]);
  return { place, ownerId, holderId: holderOf(state, ownerId, household) };
}

/** The rotation at its next turn, due on `dueDay`. `creditedId` is null when this one was skipped. */
export function rotationAfter(
  state: Rotation,
  { place, ownerId }: Seat,
  creditedId: string | null,
  dueDay: Day | null,
): Rotation {
  const { rotation, rotationIndex, turnBalances, passesOn } = state;
  const passes =
    passesOn === 'turn' || state.dueDay === null || dueDay === null
      ? creditedId !== null
      : dueDay > stintAround(state.dueDay, passesOn).to;
  return {
    rotation,
    passesOn,
    dueDay,
    rotationIndex: passes ? (place + 1) % rotation.length : rotationIndex,
    turnBalances: creditTurn(turnBalances, creditedId ?? ownerId, ownerId),
    swap: creditedId === null ? state.swap : null,
    inheritedOn: {},
  };
}
