import type { Chore } from '../contract/chores.ts';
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
  if (chore.assignment === 'rotation')
    return reorder(chore, withPlace(chore.rotation, userId, place), household);
  const isUnassigned = chore.assignment === 'person' && !chore.assigneeId;
  return isUnassigned
    ? changeChore(chore, { assigneeId: userId }, household)
    : chore;
}
