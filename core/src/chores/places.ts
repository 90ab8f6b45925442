import type { Chore, TurnBalances } from '../contract/chores.ts';
import { balancesWithin, withoutZeros } from './balances.ts';
import type { Household } from './household.ts';
import { reorder } from './order.ts';
import { changeChore } from './settling.ts';

/** The same order if they had no place in it, or are in it already. */
export function withPlace(
  order: string[],
  userId: string,
  place?: number,
): string[] {
  return place === undefined || order.includes(userId)
    ? order
    : [...order.slice(0, place), userId, ...order.slice(place)];
}

/** Undoes what leaving took: a place in the order, or a chore that nobody has taken since. The current turn stays. */
export function inPlaceAgain(
  chore: Chore,
  { userId, place }: { userId: string; place?: number },
  household: Household,
): Chore {
  if (place === undefined || chore.wheelId !== null) return chore;
  if (chore.assignment === 'rotation') {
    return reorder(chore, withPlace(chore.rotation, userId, place), household);
  }
  const isUnassigned = chore.assignment === 'person' && !chore.assigneeId;
  return isUnassigned
    ? changeChore(chore, { assigneeId: userId }, household)
    : chore;
}

/** What someone's leaving takes from each turn balance of a chore. */
export function turnsLapsingWith(
  { rotation, turnBalances }: Chore,
  userId: string,
): TurnBalances {
  const kept = balancesWithin(
    turnBalances,
    rotation.filter((id) => id !== userId),
  );
  return withoutZeros(
    Object.fromEntries(
      Object.entries(turnBalances).map(([id, turns]) => [
        id,
        turns - (kept[id] ?? 0),
      ]),
    ),
  );
}

export function withTurnsBack(
  chore: Chore,
  lapsed: [userId: string, turns: number][],
  household: Household,
): Chore {
  if (lapsed.length === 0) return chore;
  const sums = { ...chore.turnBalances };
  for (const [userId, turns] of lapsed) {
    sums[userId] = (sums[userId] ?? 0) + turns;
  }
  const turnBalances = balancesWithin(sums, chore.rotation);
  return changeChore(chore, { turnBalances }, household);
}
