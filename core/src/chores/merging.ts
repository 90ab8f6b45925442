import type { Chore, TurnBalances } from '../contract/chores.ts';
import type { Wheel } from '../contract/wheels.ts';
import { withoutZeros } from './balances.ts';
import type { UndoPoint } from './undo.ts';

interface Merge {
  fromId: string;
  intoId: string;
}

/** What a chore and its undo point have in common. */
type Standing = Omit<UndoPoint, 'checkedTexts'>;

function renamerOf({ fromId, intoId }: Merge) {
  return <Id extends string | null>(userId: Id): Id | string =>
    userId === fromId ? intoId : userId;
}

function withKeysRenamed<Value>(
  byPerson: Record<string, Value>,
  merge: Merge,
): Record<string, Value> {
  const rename = renamerOf(merge);
  return Object.fromEntries(
    Object.entries(byPerson).map(([id, value]) => [rename(id), value]),
  );
}

export function mergeInStanding<Value extends Standing>(
  standing: Value,
  merge: Merge,
): Value {
  const rename = renamerOf(merge);
  const { swap, lastCompletion, missed } = standing;
  const turnBalances: TurnBalances = {};
  for (const [userId, turns] of Object.entries(standing.turnBalances)) {
    turnBalances[rename(userId)] = (turnBalances[rename(userId)] ?? 0) + turns;
  }
  return {
    ...standing,
    turnBalances: withoutZeros(turnBalances),
    assigneeId: rename(standing.assigneeId),
    swap:
      swap && rename(swap.giverId) !== rename(swap.takerId)
        ? {
            giverId: rename(swap.giverId),
            takerId: rename(swap.takerId),
          }
        : null,
    keptOwnerId: rename(standing.keptOwnerId),
    inheritedOn: withKeysRenamed(standing.inheritedOn, merge),
    handedOn: withKeysRenamed(standing.handedOn, merge),
    ownedUntil: withKeysRenamed(standing.ownedUntil, merge),
    missed: missed && {
      ...missed,
      holderId: rename(missed.holderId),
      debtorId: rename(missed.debtorId),
    },
    lastCompletion: lastCompletion && {
      ...lastCompletion,
      userId: rename(lastCompletion.userId),
    },
  };
}

/** Two names become one person: the earlier place in the order stays, and their balances add up. */
export function mergeInChore(chore: Chore, merge: Merge): Chore {
  const rename = renamerOf(merge);
  const renamed = chore.rotation.map(rename);
  const rotation = [...new Set(renamed)];
  return {
    ...mergeInStanding(chore, merge),
    rotation,
    rotationIndex: Math.max(
      0,
      rotation.indexOf(renamed[chore.rotationIndex] ?? ''),
    ),
    ownerId: rename(chore.ownerId),
    undoBy: rotation.length === renamed.length ? rename(chore.undoBy) : null,
    createdBy: rename(chore.createdBy),
  };
}

/** In a round that has begun they have the jobs of both. Follow it with `reviseWheels`. */
export function mergeInWheel(wheel: Wheel, merge: Merge): Wheel {
  const rename = renamerOf(merge);
  return {
    ...wheel,
    order: wheel.order && [...new Set(wheel.order.map(rename))],
    people: wheel.people.map(({ userId, stays }) => ({
      userId: rename(userId),
      stays,
    })),
    rounds: wheel.rounds.map((round) => ({
      ...round,
      people: round.people.map(rename),
      jobs: round.jobs.map((job) =>
        job.addedWhileAway
          ? { ...job, addedWhileAway: job.addedWhileAway.map(rename) }
          : job,
      ),
    })),
    standIns: withKeysRenamed(wheel.standIns, merge),
  };
}
