import type { Chore, Swap } from '../contract/chores.ts';
import { phrase } from '../language/index.ts';
import { required, RuleError } from '../rule-error.ts';
import { balancesWithin } from './balances.ts';
import { checkLivesHere, isHome, type Household } from './household.ts';
import { orderFrom } from './in-order.ts';
import { seatOf } from './rotation.ts';
import { changeChore, checkCurrentTurn, settleChore } from './settling.ts';

export const OFF_THE_WHEEL = {
  wheelId: null,
  dealtFrom: null,
  missed: null,
} satisfies Partial<Chore>;

export const NO_ROTATION = {
  ...OFF_THE_WHEEL,
  keptOwnerId: null,
  ownedUntil: {},
  handedOn: {},
  rotation: [],
  rotationIndex: 0,
  turnBalances: {},
  swap: null,
  sharedRotationId: null,
} satisfies Partial<Chore>;

/** Whichever of `heirIds` comes to have an overdue turn has it from today. */
export function inheritedBy(
  heirIds: readonly string[],
  { dueDay, inheritedOn }: Chore,
  { today }: Household,
): Chore['inheritedOn'] {
  if (dueDay === null || dueDay >= today) return inheritedOn;
  return {
    ...inheritedOn,
    ...Object.fromEntries(heirIds.map((userId) => [userId, today])),
  };
}

/** Whoever is handed an overdue turn is not late for the days before. */
export function handedTo(
  userId: string,
  { dueDay, handedOn }: Chore,
  { today }: Household,
): Chore['handedOn'] {
  return dueDay !== null && dueDay < today ? { [userId]: today } : handedOn;
}

/** From the place up to the owner, who is left out. */
function passedOverIds({ rotation, rotationIndex, ownerId }: Chore): string[] {
  const inLine = orderFrom(rotation, rotationIndex);
  return inLine.slice(0, Math.max(0, inLine.indexOf(ownerId ?? '')));
}

/** The swap that leaves the turn with `userId`, where a debt or a stand-in would take it from them. */
function swapKeeping(
  userId: string,
  chore: Chore,
  household: Household,
): Swap | null {
  const { holderId } = seatOf(chore, household);
  const swap: Swap = { giverId: holderId, takerId: userId };
  const isNeeded =
    holderId !== userId &&
    seatOf({ ...chore, swap }, household).holderId === userId;
  return isNeeded ? swap : chore.swap;
}

/** Moves the place, with the balances as they are: whoever is owed a turn may not be the one who holds it. */
export function moveToPlace(
  chore: Chore,
  place: number,
  household: Household,
): Chore {
  const { length } = chore.rotation;
  return changeChore(
    chore,
    {
      rotationIndex: ((place % length) + length) % length,
      swap: null,
      keptOwnerId: null,
      inheritedOn: inheritedBy(chore.rotation, chore, household),
    },
    household,
  );
}

/** Makes it this member's turn, unless they are away for it. */
export function startWith(
  chore: Chore,
  userId: string,
  household: Household,
): Chore {
  const moved = moveToPlace(chore, chore.rotation.indexOf(userId), household);
  if (moved.ownerId !== userId) return moved;
  const swap = swapKeeping(userId, moved, household);
  return changeChore(moved, { swap }, household);
}

/** The next in line who is still in `rotation` has the place; balances and a swap last while their people do. */
export function inNewOrder(
  chore: Chore,
  rotation: string[],
  household: Household,
): Chore {
  const stays = (userId: string | null): boolean =>
    userId !== null && rotation.includes(userId);
  const { ownerId, assigneeId, keptOwnerId } = chore;
  const swap =
    chore.swap && stays(chore.swap.giverId) && stays(chore.swap.takerId)
      ? chore.swap
      : null;
  const placeId = [
    ...orderFrom(chore.rotation, chore.rotationIndex),
    assigneeId,
  ].find(stays);
  const passedOver = passedOverIds(chore);
  const isInherited =
    !stays(ownerId) ||
    (!stays(assigneeId) &&
      isHome(household, required(ownerId), household.today));
  const heirIds = rotation.filter((userId) =>
    isInherited
      ? !passedOver.includes(userId)
      : chore.assignment === 'rotation' && !chore.rotation.includes(userId),
  );
  return {
    ...chore,
    assignment: 'rotation',
    rotation,
    rotationIndex: placeId ? rotation.indexOf(placeId) : 0,
    turnBalances: balancesWithin(chore.turnBalances, rotation),
    swap,
    keptOwnerId:
      (swap || chore.movedFrom) && stays(keptOwnerId) ? keptOwnerId : null,
    inheritedOn: inheritedBy(heirIds, chore, household),
    isTaken: false,
  };
}

/** Whoever has the turn keeps it if they are still in the order. */
export function reorder(
  chore: Chore,
  rotation: string[],
  household: Household,
): Chore {
  if (rotation.join() === chore.rotation.join()) return chore;
  let next = inNewOrder(chore, rotation, household);
  const placeIds =
    chore.assignment === 'rotation'
      ? [chore.rotation[seatOf(chore, household).place], chore.assigneeId]
      : [chore.assigneeId];
  const place = placeIds
    .map((userId) => rotation.indexOf(userId ?? ''))
    .find((index) => index >= 0);
  // A place that is being passed over stays where it can, in case the trip is cancelled.
  if (place !== undefined && seatOf(next, household).place !== place) {
    next = { ...next, rotationIndex: place };
  }
  if (chore.assigneeId !== null && rotation.includes(chore.assigneeId)) {
    next = { ...next, swap: swapKeeping(chore.assigneeId, next, household) };
  }
  return changeChore(chore, next, household);
}

/** At the end of the order, so that nobody else's place moves. */
export function addToRotation(
  chore: Chore,
  userId: string,
  household: Household,
): Chore {
  checkCurrentTurn(chore);
  checkLivesHere(household, userId, 'userId');
  if (chore.assignment !== 'rotation') {
    throw new RuleError(
      'invalid',
      phrase('doesNotRotate', '“{title}” does not rotate', {
        title: chore.title,
      }),
      {
        field: 'choreIds',
      },
    );
  }
  // A wheel's order is the wheel's to change.
  if (chore.rotation.includes(userId) || chore.wheelId !== null) return chore;
  return reorder(chore, [...chore.rotation, userId], household);
}

/** `chore` is as it stood before they left. Returns the same object when they had no part in it. */
export function dropFromChore(
  chore: Chore,
  userId: string,
  household: Household,
): Chore {
  if (chore.assigneeId !== userId && !chore.rotation.includes(userId)) {
    return chore;
  }
  const rotation = chore.rotation.filter((id) => id !== userId);
  const remains: Partial<Chore> =
    rotation.length > 0
      ? inNewOrder(chore, rotation, household)
      : {
          ...NO_ROTATION,
          assignment: chore.assignment === 'anyone' ? 'anyone' : 'person',
          assigneeId: null,
          isTaken: false,
        };
  return changeChore(chore, remains, household);
}

/**
 * `chore` is as it stood before somebody's stays or absences changed. The place never moves;
 * but if an overdue turn now falls to someone further on, it is theirs only from today.
 */
export function applyPresence(chore: Chore, household: Household): Chore {
  const settled = settleChore(chore, household);
  if (settled.ownerId === null) return settled;
  if (settled.ownerId === chore.ownerId) {
    const holderId = required(settled.assigneeId);
    return [chore.assigneeId, chore.ownerId].includes(holderId)
      ? settled
      : { ...settled, handedOn: handedTo(holderId, chore, household) };
  }
  if (chore.wheelId !== null) {
    if (settled.ownerId in chore.ownedUntil) return settled;
    const inheritedOn = inheritedBy([settled.ownerId], chore, household);
    return settleChore({ ...settled, inheritedOn }, household);
  }
  const reached = [...passedOverIds(chore), chore.ownerId];
  if (reached.includes(settled.ownerId)) return settled;
  const heirIds = chore.rotation.filter((id) => !reached.includes(id));
  return settleChore(
    { ...chore, inheritedOn: inheritedBy(heirIds, chore, household) },
    household,
  );
}

/** Notes when a move or a trip took the turn from its owner, for a tick from before that which is still on its way. */
export function noteLostOwner(before: Chore, after: Chore, now: Date): Chore {
  const { ownerId } = before;
  return ownerId === null ||
    ownerId === after.ownerId ||
    after.assignment !== 'rotation'
    ? after
    : {
        ...after,
        ownedUntil: { ...after.ownedUntil, [ownerId]: now.toISOString() },
      };
}
