import {
  completeTurn,
  dayAt,
  householdOf,
  levelOf,
  overtakerOf,
  required,
  t,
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
  const { userId, assigneeId, xpAwarded: xp, isCover, missedById } = entry;
  const xpBefore = members.find((member) => member.userId === userId)?.xp ?? 0;
  const level = levelOf(xpBefore + xp);
  const debt =
    (isCover || missedById !== null) &&
    turnDebtsOf(chore).find(({ toId }) => toId === myId);
  const nextId = chore.assigneeId !== assigneeId && chore.assigneeId;
  const next =
    nextId &&
    (nextId === myId
      ? t('You’re next')
      : t('{name} is next', { name: nameOf(nextId) }));
  return joinParts(
    t('“{title}” done', { title: chore.title }),
    userId === myId
      ? t('+{xp} XP', { xp })
      : t('+{xp} XP for {name}', { xp, name: nameOf(userId) }),
    debt ? describeDebt(debt, myId, nameOf) : next,
    userId === myId &&
      level > levelOf(xpBefore) &&
      t('You reached level {level}!', { level }),
  );
}

/** Reads the flat when it acts, so that the many cards that use it need not watch the flat. Draw `question`. */
export function useTicking(id: string): {
  /** `doneAt` is for a turn that was done some time ago. */
  tick: (chore: Chore, doneAt?: Date) => void;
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
  const [asked, setAsked] = useState<CoverQuestion & { doneAt?: Date }>();

  /** What a tap would do; null, after saying why, if nothing. */
  function rehearse(chore: Chore, credit: Credit, tappedAt = new Date()) {
    const snapshot = required(client.view.get());
    const { flat, members } = snapshot;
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

  async function finish(
    chore: Chore,
    credit: Credit,
    doneAt?: Date,
  ): Promise<void> {
    const rehearsed = rehearse(chore, credit, doneAt);
    if (rehearsed === null) return;
    hold(id);
    const { result, snapshot } = rehearsed;
    const { choreId, turn, completedAt, ownerId } = result.entry;
    const tap = {
      choreId,
      turn,
      completedAt,
      ...credit,
      ...(ownerId && { ownerId }),
    };
    if (!(await enqueue('completeChore', tap))) return;
    showToast(describeTick(result, snapshot, userId, nameOf), {
      label: t('Undo'),
      onPress: () => void undo(result.chore),
    });
  }

  async function tick(chore: Chore, doneAt?: Date): Promise<void> {
    if (isJustTicked) return;
    const rehearsed = rehearse(chore, {}, doneAt);
    if (rehearsed === null) return;
    const { household, result } = rehearsed;
    const isOvertaking = overtakerOf(chore, household) === userId;
    const { assigneeId } = isOvertaking ? chore : result.entry;
    const warning = !doneAt && warnOfEarlyTick(chore, household.today);
    const isAnothers = chore.assigneeId !== null && assigneeId !== userId;
    if (isAnothers && assigneeId !== null) {
      setAsked({
        chore: { ...chore, assigneeId },
        isOvertaking,
        warning,
        doneAt,
      });
      return;
    }
    const isMeant =
      !warning ||
      (await confirm({
        title: t('Done already?'),
        message: warning,
        confirmLabel: t('Mark done'),
      }));
    // My own turn is credited to me, also if it is swapped away before the tick arrives.
    const isMyTurn = chore.assignment === 'rotation' && assigneeId === userId;
    if (isMeant) await finish(chore, isMyTurn ? { cover: true } : {}, doneAt);
  }

  return {
    tick: (chore, doneAt) => void tick(chore, doneAt),
    tickAs: (chore, credit) => void finish(chore, credit),
    question: asked && (
      <CoverSheet
        {...asked}
        onAnswer={(credit) => void finish(asked.chore, credit, asked.doneAt)}
        onClose={() => setAsked(undefined)}
      />
    ),
  };
}
