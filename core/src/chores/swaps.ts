import type { Chore, Forgiving, Swap, SwapInput } from '../contract/chores.ts';
import { RuleError } from '../rule-error.ts';
import { creditTurn } from './balances.ts';
import { checkLivesHere, type Actor, type Household } from './household.ts';
import { inheritedBy } from './order.ts';
import { changeChore, checkCurrentTurn } from './settling.ts';

/** A swap to someone who is away lies idle until they are home for the turn. */
export function isSwapped({ swap, assigneeId }: Chore): boolean {
  return swap !== null && swap.takerId === assigneeId;
}

/** Who is left owing if this turn is covered: its owner, unless somebody was to pay them back with it. */
export function coveredIdOf(chore: Chore): string | null {
  const { swap, ownerId, assigneeId, turnBalances } = chore;
  const giverId = swap && isSwapped(chore) ? swap.giverId : assigneeId;
  const balanceOf = (userId: string | null): number =>
    turnBalances[userId ?? ''] ?? 0;
  return balanceOf(ownerId) > 0 && balanceOf(giverId) < 0 ? giverId : ownerId;
}

export function swapTurn(
  chore: Chore,
  { userId, turn }: SwapInput,
  household: Household,
): Chore {
  checkCurrentTurn(chore, turn);
  checkLivesHere(household, userId, 'userId');
  if (chore.assigneeId === null || !chore.rotation.includes(userId)) {
    throw new RuleError(
      'invalid',
      `That person is not in the rotation of “${chore.title}”`,
      { field: 'userId' },
    );
  }
  if (isSwapped(chore)) {
    throw new RuleError(
      'conflict',
      'This turn already has an open swap. Take that back first',
    );
  }
  if (chore.assigneeId === userId) {
    throw new RuleError('invalid', 'It is already that person’s turn', {
      field: 'userId',
    });
  }
  const swap: Swap = {
    giverId: chore.assigneeId,
    takerId: userId,
    stage: 'given',
  };
  return changeChore(chore, { swap }, household);
}

/** A chore for anyone is taken for this turn only; one that a leaver left behind, for good. */
export function takeTurn(
  chore: Chore,
  { userId, turn }: SwapInput,
  household: Household,
): Chore {
  checkCurrentTurn(chore, turn);
  if (chore.assigneeId === userId) return chore;
  if (chore.assigneeId !== null) {
    throw new RuleError('conflict', 'Someone already has this turn');
  }
  const inheritedOn = inheritedBy([userId], chore, household);
  return changeChore(
    chore,
    { assigneeId: userId, isTaken: true, inheritedOn },
    household,
  );
}

export function canGiveBack(
  { swap, isTaken, assigneeId, status }: Chore,
  { userId, isAdmin }: Actor,
): boolean {
  const partyIds = swap
    ? [swap.giverId, swap.takerId]
    : isTaken && [assigneeId];
  return (
    status === 'pending' && partyIds && (isAdmin || partyIds.includes(userId))
  );
}

/** Takes back a swap or a "Take it". */
export function giveTurnBack(
  chore: Chore,
  { turn, ...actor }: Actor & { turn?: number | undefined },
  household: Household,
): Chore {
  checkCurrentTurn(chore, turn);
  if (chore.swap === null && !chore.isTaken) {
    throw new RuleError('conflict', 'This turn was neither swapped nor taken');
  }
  if (!canGiveBack(chore, actor)) {
    throw new RuleError(
      'forbidden',
      'Only those who swapped or took this turn, or the admin, can give it back',
    );
  }
  return changeChore(
    chore,
    chore.isTaken
      ? { assigneeId: null, isTaken: false, inheritedOn: {} }
      : { swap: null },
    household,
  );
}

/** The admin speaks for someone without an account. */
export function canForgiveFor(
  owedId: string,
  { userId, isAdmin }: Actor,
  { members }: Household,
): boolean {
  return (
    owedId === userId || (isAdmin && members.get(owedId)?.hasAccount === false)
  );
}

/** Lets `userId` off one turn. */
export function forgiveTurn(
  chore: Chore,
  { userId, owedId }: Forgiving,
  actor: Actor,
  household: Household,
): Chore {
  checkCurrentTurn(chore);
  const forgiverId = owedId ?? actor.userId;
  checkLivesHere(household, userId, 'userId');
  checkLivesHere(household, forgiverId, 'owedId');
  if (!canForgiveFor(forgiverId, actor, household)) {
    throw new RuleError(
      'forbidden',
      'Only whoever is owed a turn can forgive it',
    );
  }
  const { turnBalances } = chore;
  if (
    (turnBalances[userId] ?? 0) >= 0 ||
    (turnBalances[forgiverId] ?? 0) <= 0
  ) {
    throw new RuleError(
      'conflict',
      `No such turn of “${chore.title}” is owed, so there is nothing to forgive`,
    );
  }
  return changeChore(
    chore,
    { turnBalances: creditTurn(turnBalances, userId, forgiverId) },
    household,
  );
}
