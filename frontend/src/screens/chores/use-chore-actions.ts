import { t, type Chore } from '@flatmate/core';
import { useArchiveChore, useTurnWrite } from '../../api/chores';
import { useOpenFlat } from '../../api/flat';
import { useQueue } from '../../api/queue';
import { releaseTickHold } from '../../api/rows';
import { showToast } from '../../components';
import type { ChoreTap } from '../../offline/actions/chores';
import { deleteAfterAsking } from '../delete-after-asking';

/** Give it the chore as the turn left it. A tick that has not been sent is simply dropped. */
export function useUndoTurn(): (chore: Chore) => Promise<void> {
  const { client, scope } = useOpenFlat();
  const { unqueue } = useQueue();
  const write = useTurnWrite();
  return async ({ id, title, turn: nextTurn, undoBy }) => {
    releaseTickHold();
    const turn = nextTurn - 1;
    const queued = client.queue.unanswered().find(({ kind, payload }) => {
      const tap = payload as ChoreTap;
      return (
        kind === 'completeChore' && tap.choreId === id && tap.turn === turn
      );
    });
    const tappedBy = undoBy ?? scope.userId;
    const isUndone =
      (queued !== undefined && (await unqueue(queued.id))) ||
      (await write.attempt({ verb: 'undo', id, turn, tappedBy }));
    if (isUndone) showToast(t('Undone: “{title}”', { title }));
  };
}

/** Asks first, and says whether the chore is gone. */
export function useDeleteChore(): (
  chore: Pick<Chore, 'id' | 'title'>,
) => Promise<boolean> {
  const archive = useArchiveChore();
  return ({ id, title }) =>
    deleteAfterAsking({
      name: title,
      consequence: t('Its history and the XP that it gave are kept.'),
      remove: () => archive.attempt(id),
    });
}
