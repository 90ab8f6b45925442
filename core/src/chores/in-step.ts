import { dequal } from 'dequal/lite';
import type { Chore, Handover } from '../contract/chores.ts';
import { phrase } from '../language/index.ts';
import { required, RuleError } from '../rule-error.ts';
import { checkLivesHere, type Household } from './household.ts';
import { moveToPlace, reorder, startWith } from './order.ts';
import { changeChore } from './settling.ts';
import { scheduledDayOf, timingOf } from './timing.ts';

export interface Move {
  before: Chore;
  after: Chore;
}

/** The other chores that go round with `chore`. A wheel keeps its own together, so there it has none to mind. */
export function companionsOf(chore: Chore, chores: readonly Chore[]): Chore[] {
  if (chore.sharedRotationId === null || chore.wheelId !== null) return [];
  return chores.filter(
    ({ id, status, sharedRotationId }) =>
      id !== chore.id &&
      status === 'pending' &&
      sharedRotationId === chore.sharedRotationId,
  );
}

/** Positive when `a` is due first. */
function leadOf(a: Chore, b: Chore): number {
  const [first, second] = [scheduledDayOf(a), scheduledDayOf(b)];
  if (first === null || second === null || first === second) return 0;
  return first < second ? 1 : -1;
}

/** Of two chores, the one that is due first will move on from its owner’s place. */
function placeBeside(chore: Chore, other: Chore): number {
  return leadOf(chore, other) >= 0 && chore.passesOn === 'turn'
    ? chore.rotation.indexOf(chore.ownerId ?? '')
    : chore.rotationIndex;
}

function atPlaceOf(model: Chore, chore: Chore, household: Household): Chore {
  return chore.rotationIndex === model.rotationIndex
    ? chore
    : moveToPlace(chore, model.rotationIndex, household);
}

export function hasMoved({ before, after }: Move): boolean {
  return (
    after.rotationIndex !== before.rotationIndex ||
    after.rotation.join() !== before.rotation.join()
  );
}

/** Follows a change to the order or place of a chore that `companion` goes round with, staying as many places from it. */
export function keepInStep(
  companion: Chore,
  { before, after }: Move,
  household: Household,
  /** The companion in its new order, where that is no plain edit. */
  reordered: Chore = reorder(companion, after.rotation, household),
): Chore {
  if (after.assignment !== 'rotation') return reordered;
  // Side by side they share the place itself, which a trip could hide behind one owner.
  if (
    companion.dueDay === before.dueDay &&
    companion.rotationIndex === before.rotationIndex
  ) {
    return atPlaceOf(after, reordered, household);
  }
  const lead = leadOf(before, companion) || 1;
  const { length } = before.rotation;
  const distance =
    placeBeside(companion, before) - placeBeside(before, companion);
  // A chore that is due later is ahead, also where the order has wrapped round.
  const placesAhead = lead * ((lead * distance + length) % length);
  const anchor = { ...after, dueDay: before.dueDay };
  const place = placeBeside(anchor, companion) + placesAhead;
  const isInStep =
    (place - placeBeside(reordered, anchor)) % after.rotation.length === 0;
  return isInStep ? reordered : moveToPlace(reordered, place, household);
}

/** Applies a change of people to every chore. Of those that go round together, the one due first leads. */
export function reviseInStep(
  chores: readonly Chore[],
  rule: (chore: Chore) => Chore,
  household: Household,
): Chore[] {
  return chores.map((chore) => {
    const leader = companionsOf(chore, chores).reduce(
      (first, other) => (leadOf(other, first) > 0 ? other : first),
      chore,
    );
    const revised = rule(chore);
    return leader === chore || revised === chore || chore.status !== 'pending'
      ? revised
      : keepInStep(
          chore,
          { before: leader, after: rule(leader) },
          household,
          revised,
        );
  });
}

function wasTickedLast({ lastCompletion, turn }: Chore): boolean {
  return lastCompletion?.turn === turn - 1;
}

/**
 * A skip or a trip can bring chores to their next due day at different places. Those that have arrived there take the
 * place of the first that was ticked. Returns `finished`, then the companions that move.
 */
export function meetCompanions(
  finished: Chore,
  chores: readonly Chore[],
  household: Household,
): [finished: Chore, ...moved: Chore[]] {
  if (finished.status !== 'pending' || finished.dueDay === null) {
    return [finished];
  }
  const waiting = companionsOf(finished, chores).filter((other) =>
    dequal(timingOf(other), timingOf(finished)),
  );
  const arrived = [...waiting, finished];
  const { rotationIndex } = arrived.find(wasTickedLast) ?? required(arrived[0]);
  const isApart = (chore: Chore): boolean =>
    chore.rotationIndex !== rotationIndex;
  // An undo restores the place by itself, so it is still exact.
  const follow = (chore: Chore): Chore => ({
    ...moveToPlace(chore, rotationIndex, household),
    undoBy: chore.undoBy,
  });
  return [
    isApart(finished) ? follow(finished) : finished,
    ...waiting.filter(isApart).map(follow),
  ];
}

/** Puts `chore` in the order and at the place of `model`. A swap or a debt is each chore's own affair. */
export function goRoundWith(
  chore: Chore,
  model: Chore & { sharedRotationId: string },
  household: Household,
): Chore {
  const { rotation, sharedRotationId } = model;
  if (model.status !== 'pending' || model.assignment !== 'rotation') {
    throw new RuleError(
      'invalid',
      phrase('doesNotRotate', '“{title}” does not rotate', {
        title: model.title,
      }),
      {
        field: 'sameRotationAs',
      },
    );
  }
  const placed = atPlaceOf(
    model,
    reorder(chore, rotation, household),
    household,
  );
  return changeChore(placed, { sharedRotationId }, household);
}

/** One line of an accepted proposal to even out the rota. */
export function handOverTurn(
  chore: Chore,
  { turn, fromId, toId }: Handover,
  household: Household,
): Chore {
  checkLivesHere(household, toId, 'toId');
  const isAsProposed =
    chore.status === 'pending' &&
    chore.turn === turn &&
    chore.assigneeId === fromId &&
    chore.swap === null &&
    chore.wheelId === null &&
    chore.rotation.includes(toId);
  const moved = isAsProposed ? startWith(chore, toId, household) : null;
  if (moved?.assigneeId !== toId) {
    throw new RuleError(
      'conflict',
      phrase(
        'proposalOutdated',
        '“{title}” has changed since this was proposed. Look at the new proposal.',
        { title: chore.title },
      ),
    );
  }
  return moved;
}
