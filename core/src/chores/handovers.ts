import type { Chore, Handover, SwapInput } from '../contract/chores.ts';
import { RuleError } from '../rule-error.ts';
import { checkLivesHere, isAssigneeAway, type Household } from './household.ts';
import { seatOf, seatWithout } from './rotation.ts';
import { checkCurrentTurn, settleChore } from './turns.ts';

/** Any change other than finishing a turn: it also ends the chance to undo the last one. */
export function changeChore(
  chore: Chore,
  change: Partial<Chore>,
  household: Household,
): Chore {
  const changed = settleChore({ ...chore, ...change }, household);
  const isSame = (Object.keys(changed) as (keyof Chore)[]).every(
    (key) => JSON.stringify(changed[key]) === JSON.stringify(chore[key]),
  );
  return isSame ? chore : { ...changed, undoBy: null };
}

function checkInRotation(
  chore: Chore,
  userId: string,
  household: Household,
): void {
  checkLivesHere(household, userId, 'userId');
  if (!chore.rotation.includes(userId)) {
    throw new RuleError(
      'invalid',
      `That person is not in the rotation of “${chore.title}”`,
      { field: 'userId' },
    );
  }
}

export function swapTurn(
  chore: Chore,
  { userId, turn }: SwapInput,
  household: Household,
): Chore {
  checkCurrentTurn(chore, turn);
  checkInRotation(chore, userId, household);
  if (chore.swap !== null) {
    throw new RuleError('conflict', 'This chore already has an open swap');
  }
  if (chore.assigneeId === null || chore.assigneeId === userId) {
    throw new RuleError('invalid', 'It is already that person’s turn', {
      field: 'userId',
    });
  }
  return changeChore(
    chore,
    {
      assigneeId: userId,
      swap: { giverId: chore.assigneeId, takerId: userId, stage: 'given' },
    },
    household,
  );
}

/** A chore for anyone is taken for this turn only; one that a leaver left behind, for good. */
export function takeTurn(
  chore: Chore,
  { userId, turn }: SwapInput,
  household: Household,
): Chore {
  checkCurrentTurn(chore, turn);
  if (chore.assigneeId !== null && chore.assigneeId !== userId) {
    throw new RuleError('conflict', 'Someone already has this turn');
  }
  return changeChore(chore, { assigneeId: userId }, household);
}

/** One line of an accepted proposal to even out the rota. */
export function handOverTurn(
  chore: Chore,
  { turn, fromId, toId }: Handover,
  household: Household,
): Chore {
  checkInRotation(chore, toId, household);
  if (
    chore.status !== 'pending' ||
    chore.turn !== turn ||
    chore.assigneeId !== fromId ||
    chore.swap !== null ||
    isAssigneeAway({ ...chore, assigneeId: toId }, household)
  ) {
    throw new RuleError(
      'conflict',
      `“${chore.title}” has changed since this was proposed. Look at the new proposal.`,
    );
  }
  return changeChore(chore, seatOf(chore.rotation, toId), household);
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
    throw new RuleError('invalid', `“${chore.title}” does not rotate`, {
      field: 'choreIds',
    });
  }
  if (chore.rotation.includes(userId)) return chore;
  return changeChore(
    chore,
    { rotation: [...chore.rotation, userId] },
    household,
  );
}

/** Returns the same object when the leaver had no part in the chore. */
export function dropFromChore(
  chore: Chore,
  userId: string,
  household: Household,
): Chore {
  if (chore.assigneeId !== userId && !chore.rotation.includes(userId)) {
    return chore;
  }
  const rotation = chore.rotation.filter((id) => id !== userId);
  const isDeserted = chore.assignment === 'rotation' && rotation.length === 0;
  return changeChore(
    chore,
    {
      rotation,
      ...seatWithout(chore.rotation, chore, userId),
      ...(isDeserted && { assignment: 'person', sharedRotationId: null }),
    },
    household,
  );
}

/** Returns the same object when the turn stays where it is. */
export function applyAbsences(chore: Chore, household: Household): Chore {
  return isAssigneeAway(chore, household)
    ? changeChore(chore, {}, household)
    : chore;
}
