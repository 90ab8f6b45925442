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

/** The first and last day of the stretch that one place lasts for. */
function stintAround(day: Day, passesOn: Chore['passesOn']): [Day, Day] {
  if (passesOn === 'turn') return [day, day];
  if (passesOn === 'month') {
    return [startOfMonth(day), addMonths(day, 0, 31)];
  }
  const monday = startOfWeek(day);
  return [monday, addDays(monday, 6)];
}

/** The first of `order` who is home at some time in their stretch; failing that, the first one back. */
function firstHome(
  order: readonly string[],
  stretchOf: (userId: string) => [Day, Day],
  household: Household,
): string {
  let firstBack = { userId: required(order[0]), day: null as Day | null };
  for (const userId of order) {
    const [from, to] = stretchOf(userId);
    const day = firstDayHome(household, userId, from);
    if (day === null) continue;
    if (day <= to) return userId;
    if (firstBack.day === null || day < firstBack.day) {
      firstBack = { userId, day };
    }
  }
  return firstBack.userId;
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
  const { rotation, rotationIndex, inheritedOn, passesOn } = state;
  const turn = { dueDay: state.dueDay ?? household.today, inheritedOn };
  const firstFrom = (place: number, stint: Chore['passesOn']): string =>
    firstHome(
      orderFrom(rotation, place),
      (userId) => stintAround(turnDayFor(turn, userId), stint),
      household,
    );

  const place = rotation.indexOf(firstFrom(rotationIndex, passesOn));
  // Within somebody's week or month, a day that they are away costs them nothing.
  const ownerId =
    passesOn === 'turn' ? required(rotation[place]) : firstFrom(place, 'turn');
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
      : dueDay > stintAround(state.dueDay, passesOn)[1];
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
