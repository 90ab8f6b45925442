import {
  completeTurn,
  dayAt,
  householdOf,
  levelOf,
  required,
  turnDebtsOf,
  type Chore,
  type FinishedTurn,
  type FlatSnapshot,
} from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useNameOf, useOpenFlat } from '../../api/flat';
import { useQueue } from '../../api/queue';
import { useIsJustTicked, useTickHold } from '../../api/rows';
import { confirm, showToast } from '../../components';
import { describeIgnoredTap } from '../../offline/actions/chores';
import { joinParts } from '../wording';
import {
  CoverSheet,
  type CoverQuestion,
  type Credit,
} from './turn/cover-sheet';
import { useUndoTurn } from './use-chore-actions';
import { describeDebt, warnOfEarlyTick, type NameOf } from './wording';

function describeTick(
  { chore, entry }: FinishedTurn,
  { members }: FlatSnapshot,
  myId: string,
  nameOf: NameOf,
): string {
  const { userId, assigneeId, xpAwarded, isCover } = entry;
  const xp = members.find((member) => member.userId === userId)?.xp ?? 0;
  const level = levelOf(xp + xpAwarded);
  const debt = isCover && turnDebtsOf(chore).find(({ toId }) => toId === myId);
  const nextId = chore.assigneeId !== assigneeId && chore.assigneeId;
  return joinParts(
    `“${chore.title}” done`,
    `+${xpAwarded} XP${userId === myId ? '' : ` for ${nameOf(userId)}`}`,
    debt
      ? describeDebt(debt, myId, nameOf)
      : nextId && `${nextId === myId ? 'You’re' : `${nameOf(nextId)} is`} next`,
    userId === myId && level > levelOf(xp) && `You reached level ${level}!`,
  );
}

/** Reads the flat when it acts, so that the many cards that use it need not watch the flat. Draw `question`. */
export function useTicking(id: string): {
  tick: (chore: Chore) => void;
  /** For when it is known already who did it. */
  tickAs: (chore: Chore, credit: Credit) => void;
  question: ReactNode;
} {
  const { client, scope } = useOpenFlat();
  const { userId } = scope;
  const { enqueue } = useQueue();
  const nameOf = useNameOf();
  const undo = useUndoTurn();
  const hold = useTickHold();
  const isJustTicked = useIsJustTicked(id);
  const [asked, setAsked] = useState<CoverQuestion>();

  /** What a tap now would do; null, after saying why, if nothing. */
  function rehearse(chore: Chore, credit: Credit) {
    const snapshot = required(client.view.get());
    const { flat, members } = snapshot;
    const tappedAt = new Date();
    const household = householdOf(
      flat,
      members,
      dayAt(tappedAt, flat.timeZone),
    );
    const result = completeTurn(
      chore,
      { userId, tappedAt, ...credit },
      household,
    );
    if (result.outcome === 'justDone') {
      const ignored = { reason: result.outcome, byUserId: result.byUserId };
      showToast(describeIgnoredTap(chore.title, ignored, snapshot, userId));
    }
    return result.outcome === 'counted'
      ? { result, snapshot, household }
      : null;
  }

  async function finish(chore: Chore, credit: Credit): Promise<void> {
    const rehearsed = rehearse(chore, credit);
    if (rehearsed === null) return;
    hold(id);
    const { result, snapshot } = rehearsed;
    const { choreId, turn, completedAt } = result.entry;
    const tap = { choreId, turn, completedAt, ...credit };
    if (!(await enqueue('completeChore', tap))) return;
    showToast(describeTick(result, snapshot, userId, nameOf), {
      label: 'Undo',
      onPress: () => void undo(result.chore),
    });
  }

  async function tick(chore: Chore): Promise<void> {
    if (isJustTicked) return;
    const rehearsed = rehearse(chore, { cover: true });
    if (rehearsed === null) return;
    const { members, today } = rehearsed.household;
    const { assigneeId, isCover: canCover } = rehearsed.result.entry;
    const canBeTheirs = members.get(assigneeId ?? '')?.hasAccount === false;
    const warning = warnOfEarlyTick(chore, today);
    if (canCover || canBeTheirs) {
      setAsked({
        chore: { ...chore, assigneeId },
        canCover,
        canBeTheirs,
        warning,
      });
      return;
    }
    const isMeant =
      !warning ||
      (await confirm({
        title: 'Done already?',
        message: warning,
        confirmLabel: 'Mark done',
      }));
    // My own turn is credited to me, also if it is swapped away before the tick arrives.
    const isMyTurn = chore.assignment === 'rotation' && assigneeId === userId;
    if (isMeant) await finish(chore, isMyTurn ? { cover: true } : {});
  }

  return {
    tick: (chore) => void tick(chore),
    tickAs: (chore, credit) => void finish(chore, credit),
    question: asked && (
      <CoverSheet
        {...asked}
        onAnswer={(credit) => void finish(asked.chore, credit)}
        onClose={() => setAsked(undefined)}
      />
    ),
  };
}
