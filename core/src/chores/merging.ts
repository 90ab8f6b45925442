import type { Chore, TurnBalances } from '../contract/chores.ts';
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

export function mergeInStanding<Value extends Standing>(
  standing: Value,
  merge: Merge,
): Value {
  const rename = renamerOf(merge);
  const { swap, lastCompletion } = standing;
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
            ...swap,
            giverId: rename(swap.giverId),
            takerId: rename(swap.takerId),
          }
        : null,
    inheritedOn: Object.fromEntries(
      Object.entries(standing.inheritedOn).map(([id, day]) => [
        rename(id),
        day,
      ]),
    ),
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
