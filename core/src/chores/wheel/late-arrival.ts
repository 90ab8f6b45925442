import type { Chore, ChoreCompletion } from '../../contract/chores.ts';
import { creditWithin } from '../balances.ts';
import type { Household } from '../household.ts';
import { settleChore } from '../settling.ts';
import { completeTurn, type Tap, type TapOutcome } from '../turns.ts';
import type { UndoPoint } from '../undo.ts';

export type StoredTurn = ChoreCompletion & { undoPoint: UndoPoint };

export type LateArrival =
  | { outcome: 'counted'; chore: Chore; done: StoredTurn; next?: StoredTurn }
  /** It was the tapper's own, later turn. */
  | { outcome: 'laterTurn'; turn: number }
  | Exclude<TapOutcome, { outcome: 'counted' }>;

/**
 * A tick that arrives after its turn was marked missed. If it was made in time the turn was done,
 * and nothing is owed for the miss. `next` is the turn after it, if that is over too.
 */
export function cancelMiss(
  chore: Chore,
  { missed, next }: { missed: StoredTurn; next?: StoredTurn | undefined },
  tap: Tap,
  household: Household,
): LateArrival {
  const { turn, undoPoint } = missed;
  if (tap.tappedAt >= new Date(missed.completedAt)) {
    return { outcome: 'pastTurn', turn };
  }
  const { checkedTexts, ...standing } = undoPoint;
  const asItWas: Chore = {
    ...chore,
    ...standing,
    turn,
    pause: null,
    lastCompletion: chore.lastCompletion,
    // The wheel may have forgotten that round by now.
    keptOwnerId: missed.ownerId,
    movedFrom: standing.movedFrom ?? standing.dueDay,
  };
  const result = completeTurn(asItWas, { ...tap, turn }, household);
  if (result.outcome !== 'counted') return result;
  const { entry } = result;
  if (entry.turn > turn) return { outcome: 'laterTurn', turn: entry.turn };

  const { userId, ownerId, completedAt } = entry;
  const credits = [
    [entry.isCover ? userId : entry.assigneeId, ownerId],
    [ownerId, entry.missedById],
    [next?.missedById, next?.ownerId],
  ] as const;
  const mended: Chore = {
    ...chore,
    turnBalances: credits.reduce(
      (balances, [creditedId, debitedId]) =>
        creditWithin(chore.rotation, balances, creditedId, debitedId),
      chore.turnBalances,
    ),
    missed: next ? chore.missed : null,
    lastCompletion:
      (chore.lastCompletion?.turn ?? -1) > turn
        ? chore.lastCompletion
        : { userId, turn, completedAt },
    undoBy: null,
  };
  return {
    outcome: 'counted',
    chore: settleChore(mended, household),
    done: { ...missed, ...entry },
    next: next && {
      ...next,
      missedById: null,
      undoPoint: { ...next.undoPoint, missed: null },
    },
  };
}
