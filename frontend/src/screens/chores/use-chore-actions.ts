import {
  completeTurn,
  dayAt,
  formatDay,
  householdOf,
  isFarAhead,
  levelOf,
  required,
  type Chore,
} from '@flatmate/core';
import { useArchiveChore, useTurnWrite } from '../../api/chores';
import { useOpenFlat } from '../../api/flat';
import { useQueue } from '../../api/queue';
import { confirm, showToast } from '../../components';
import {
  describeIgnoredTap,
  type ChoreTap,
} from '../../offline/actions/chores';
import { deleteAfterAsking } from '../delete-after-asking';
import { joinParts } from '../wording';
import { isLingering, linger } from './just-ticked';

interface TurnActions {
  complete: (chore: Chore) => Promise<void>;
  /** `chore` is as the turn left it. */
  undo: (chore: Chore) => Promise<void>;
}

/** Reads the flat when it acts, so that the many cards that use it need not watch the flat. */
export function useTurnActions(): TurnActions {
  const { client, scope } = useOpenFlat();
  const { userId } = scope;
  const { enqueue, unqueue } = useQueue();
  const undoOnServer = useTurnWrite('undo');

  async function undo({
    id,
    title,
    turn: nextTurn,
    undoBy,
  }: Chore): Promise<void> {
    const turn = nextTurn - 1;
    const queued = client.queue.unanswered().find(({ kind, payload }) => {
      const tap = payload as ChoreTap;
      return (
        kind === 'completeChore' && tap.choreId === id && tap.turn === turn
      );
    });
    const isUndone =
      (queued !== undefined && (await unqueue(queued.id))) ||
      (await undoOnServer.attempt({ id, turn, tappedBy: undoBy ?? userId }));
    if (isUndone) showToast(`Undone: “${title}”`);
  }

  async function complete(chore: Chore): Promise<void> {
    if (isLingering(chore)) return;
    const snapshot = required(client.view.get());
    const household = householdOf(snapshot.flat, snapshot.members);
    const tap = { userId, tappedAt: new Date() };
    const result = completeTurn(chore, tap, household);
    if (result.outcome === 'justDone') {
      const ignored = { reason: result.outcome, byUserId: result.byUserId };
      showToast(describeIgnoredTap(chore.title, ignored, snapshot, userId));
    }
    if (result.outcome !== 'counted') return;

    const today = dayAt(tap.tappedAt, household.timeZone);
    const isMeant =
      !isFarAhead(chore, today) ||
      (await confirm({
        title: 'Done already?',
        message: `“${chore.title}” is not due until ${formatDay(chore.dueDay, today)}. Marking it done uses up that turn.`,
        confirmLabel: 'Mark done',
      }));
    if (!isMeant) return;

    linger(chore, snapshot.chores);
    const { completedAt, turn, xpAwarded } = result.entry;
    if (
      !(await enqueue('completeChore', {
        choreId: chore.id,
        turn,
        completedAt,
      }))
    ) {
      return;
    }

    const xp = snapshot.members.find((each) => each.userId === userId)?.xp ?? 0;
    const level = levelOf(xp + xpAwarded);
    const next = snapshot.members.find(
      (each) => each.userId === result.chore.assigneeId,
    );
    showToast(
      joinParts(
        `“${chore.title}” done`,
        `+${xpAwarded} XP`,
        next &&
          next.userId !== chore.assigneeId &&
          `${next.userId === userId ? 'You’re' : `${next.displayName} is`} next`,
        level > levelOf(xp) && `You reached level ${level}!`,
      ),
      { label: 'Undo', onPress: () => void undo(result.chore) },
    );
  }

  return { complete, undo };
}

/** Asks first, and says whether the chore is gone. */
export function useDeleteChore(): (chore: Chore) => Promise<boolean> {
  const archive = useArchiveChore();
  return ({ id, title }) =>
    deleteAfterAsking({
      name: title,
      consequence: 'Its history and the XP that it gave are kept.',
      remove: () => archive.attempt(id),
    });
}
