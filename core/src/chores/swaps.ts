import type { Chore, Forgiving, SwapInput } from '../contract/chores.ts';
import { phrase } from '../language/index.ts';
import { RuleError } from '../rule-error.ts';
import { creditTurn } from './balances.ts';
import {
  checkLivesHere,
  dayToBeHome,
  hasLeftBy,
  type Actor,
  type Household,
} from './household.ts';
import { handedTo, inheritedBy, NO_ROTATION } from './order.ts';
import { changeChore, checkCurrentTurn, checkOpenTurn } from './settling.ts';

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
  checkOpenTurn(chore, turn);
  checkLivesHere(household, userId, 'userId');
  if (chore.assigneeId === null || !chore.rotation.includes(userId)) {
    throw new RuleError(
      'invalid',
      phrase(
        'notInRotation',
        'That person is not in the rotation of “{title}”',
        { title: chore.title },
      ),
      { field: 'userId' },
    );
  }
  if (isSwapped(chore)) {
    throw new RuleError(
      'conflict',
      phrase(
        'alreadySwapped',
        'This turn already has an open swap. Take that back first',
      ),
    );
  }
  if (chore.assigneeId === userId) {
    throw new RuleError(
      'invalid',
      phrase('alreadyTheirTurn', 'It is already that person’s turn'),
      {
        field: 'userId',
      },
    );
  }
  return changeChore(
    chore,
    {
      swap: { giverId: chore.assigneeId, takerId: userId },
      keptOwnerId: chore.ownerId,
      handedOn: handedTo(userId, chore, household),
    },
    household,
  );
}

/** A chore for anyone is taken for this turn only; one that a leaver leaves behind, for good. */
export function takeTurn(
  chore: Chore,
  { userId, turn }: SwapInput,
  household: Household,
): Chore {
  checkOpenTurn(chore, turn);
  const { assigneeId, dueDay } = chore;
  if (assigneeId === userId) return chore;
  const day = dayToBeHome(dueDay, household);
  if (assigneeId !== null && !hasLeftBy(household, assigneeId, day)) {
    throw new RuleError(
      'conflict',
      phrase('turnHeld', 'Someone already has this turn'),
    );
  }
  const taken = changeChore(
    chore,
    {
      ...(chore.assignment === 'rotation' && {
        ...NO_ROTATION,
        assignment: 'person',
      }),
      assigneeId: userId,
      isTaken: true,
      inheritedOn: inheritedBy([userId], chore, household),
    },
    household,
  );
  if (taken.assigneeId !== userId) {
    throw new RuleError(
      'conflict',
      phrase('awayForTurn', 'You are away when “{title}” is due', {
        title: chore.title,
      }),
    );
  }
  return taken;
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
    throw new RuleError(
      'conflict',
      phrase('nothingToGiveBack', 'This turn was neither swapped nor taken'),
    );
  }
  if (!canGiveBack(chore, actor)) {
    throw new RuleError(
      'forbidden',
      phrase(
        'giveBackNotYours',
        'Only those who swapped or took this turn, or the admin, can give it back',
      ),
    );
  }
  return changeChore(
    chore,
    chore.isTaken
      ? { assigneeId: null, isTaken: false, inheritedOn: {} }
      : {
          swap: null,
          handedOn: {},
          keptOwnerId: chore.movedFrom && chore.keptOwnerId,
        },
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
      phrase('forgiveNotYours', 'Only whoever is owed a turn can forgive it'),
    );
  }
  const { turnBalances } = chore;
  if (
    (turnBalances[userId] ?? 0) >= 0 ||
    (turnBalances[forgiverId] ?? 0) <= 0
  ) {
    throw new RuleError(
      'conflict',
      phrase(
        'nothingToForgive',
        'No such turn of “{title}” is owed, so there is nothing to forgive',
        { title: chore.title },
      ),
    );
  }
  return changeChore(
    chore,
    { turnBalances: creditTurn(turnBalances, userId, forgiverId) },
    household,
  );
}
