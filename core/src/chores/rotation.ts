import {
  addDays,
  addMonths,
  startOfMonth,
  startOfWeek,
  type Day,
} from '../calendar/index.ts';
import type { Chore } from '../contract/chores.ts';
import { required } from '../rule-error.ts';
import { creditWithin } from './balances.ts';
import {
  dayToBeHome,
  firstDayHome,
  isHome,
  wheelOf,
  type Household,
} from './household.ts';
import { orderFrom } from './in-order.ts';
import { wheelOwnerOf } from './wheel/owner.ts';

/** All that decides whose turn it is, besides who is home. */
export type Rotation = Pick<
  Chore,
  | 'id'
  | 'wheelId'
  | 'dealtFrom'
  | 'movedFrom'
  | 'keptOwnerId'
  | 'missed'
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
  { rotation, turnBalances, swap, dueDay, missed }: Rotation,
  ownerId: string,
  household: Household,
): string {
  const day = dayToBeHome(dueDay, household);
  const isIn = (userId: string): boolean => isHome(household, userId, day);
  const balanceOf = (userId: string): number => turnBalances[userId] ?? 0;
  if (swap !== null && isIn(swap.takerId)) return swap.takerId;
  if (balanceOf(ownerId) <= 0 && isIn(ownerId)) return ownerId;

  const atHome = orderFrom(rotation, rotation.indexOf(ownerId)).filter(isIn);
  // Whoever has just missed this chore is not handed it again.
  const payerIds = atHome.filter((userId) => userId !== missed?.holderId);
  const mostOwed = Math.min(...payerIds.map(balanceOf));
  const debtorId =
    balanceOf(ownerId) > 0 && mostOwed < 0
      ? payerIds.find((userId) => balanceOf(userId) === mostOwed)
      : undefined;
  return debtorId ?? atHome[0] ?? ownerId;
}

/** A swap that stands, or a move, keeps the owner whom the turn had then. Otherwise a wheel says. */
function givenOwnerOf(state: Rotation, household: Household): string | null {
  const { id, keptOwnerId, movedFrom, swap, dueDay, dealtFrom } = state;
  const isKept =
    keptOwnerId !== null &&
    (movedFrom !== null ||
      (swap !== null &&
        isHome(household, swap.takerId, dayToBeHome(dueDay, household))));
  if (isKept) return keptOwnerId;
  const wheel = wheelOf(state, household);
  const day = movedFrom ?? dueDay;
  return wheel && day !== null && dealtFrom !== null && day >= dealtFrom
    ? wheelOwnerOf(wheel, id, day, household)
    : null;
}

/** The one rule for whose turn it is. It is worked out when read, so an absence or a swap that is cancelled needs no repair. */
export function seatOf(state: Rotation, household: Household): Seat {
  const { rotation, rotationIndex, passesOn } = state;
  const stintPlace =
    passesOn === 'turn'
      ? undefined
      : firstPlaceHome(state, rotationIndex, passesOn, household);
  const givenId = givenOwnerOf(state, household);
  const givenPlace = givenId === null ? -1 : rotation.indexOf(givenId);
  // Within somebody's week or month, a day that they are away costs them nothing.
  const ownersPlace =
    givenPlace >= 0
      ? givenPlace
      : firstPlaceHome(state, stintPlace ?? rotationIndex, 'turn', household);
  const ownerId = required(rotation[ownersPlace]);
  return {
    place: stintPlace ?? ownersPlace,
    ownerId,
    holderId: holderOf(state, ownerId, household),
  };
}

/** The rotation at its next turn, due on `dueDay`. `creditedId` is null when this one was skipped or missed. */
export function rotationAfter(
  state: Rotation,
  { place, ownerId }: Seat,
  creditedId: string | null,
  dueDay: Day | null,
): Rotation {
  const { rotation, rotationIndex, turnBalances, passesOn, wheelId } = state;
  const passes =
    passesOn === 'turn' || state.dueDay === null || dueDay === null
      ? creditedId !== null
      : dueDay > stintAround(state.dueDay, passesOn).to;
  const keepsSwap =
    creditedId === null && wheelId === null && state.swap !== null;
  const credited = creditWithin(rotation, turnBalances, creditedId, ownerId);
  return {
    id: state.id,
    wheelId,
    dealtFrom: state.dealtFrom,
    rotation,
    passesOn,
    dueDay,
    rotationIndex: passes ? (place + 1) % rotation.length : rotationIndex,
    turnBalances:
      creditedId === null
        ? turnBalances
        : creditWithin(rotation, credited, ownerId, state.missed?.debtorId),
    swap: keepsSwap ? state.swap : null,
    keptOwnerId: keepsSwap ? state.keptOwnerId : null,
    movedFrom: null,
    missed: null,
    inheritedOn: {},
  };
}
