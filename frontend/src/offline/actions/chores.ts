import {
  completeTurn,
  FORMER_FLATMATE,
  householdOf,
  levelOf,
  type CompletionAnswer,
  type FlatSnapshot,
  type IgnoredTap,
} from '@flatmate/core';
import type { ActionKind } from '../action-kind';

export interface ChoreTap {
  choreId: string;
  turn: number;
  completedAt: string;
}

const IGNORED_VERBS: Record<IgnoredTap['reason'], string> = {
  alreadyDone: 'already did',
  alreadySkipped: 'already skipped',
  justDone: 'just did',
};

export function describeIgnoredTap(
  title: string,
  { reason, byUserId }: IgnoredTap,
  { members }: FlatSnapshot,
  myId: string,
): string {
  const name =
    members.find(({ userId }) => userId === byUserId)?.displayName ??
    FORMER_FLATMATE;
  return `${byUserId === myId ? 'You' : name} ${IGNORED_VERBS[reason]} “${title}”`;
}

export const completeChore: ActionKind<ChoreTap, CompletionAnswer> = {
  request: ({ choreId, ...body }) => ({
    method: 'POST',
    path: `/chores/${choreId}/complete`,
    body,
  }),

  apply(snapshot, { choreId, turn, completedAt }, userId) {
    const { flat, chores, members } = snapshot;
    const chore = chores.find(({ id }) => id === choreId);
    if (chore?.turn !== turn || chore.status !== 'pending') return snapshot;
    const result = completeTurn(
      chore,
      { userId, turn, tappedAt: new Date(completedAt) },
      householdOf(flat, members),
    );
    if (result.outcome !== 'counted') return snapshot;

    const { xpAwarded } = result.entry;
    return {
      ...snapshot,
      chores: chores.map((each) => (each === chore ? result.chore : each)),
      members: members.map((member) =>
        member.userId === userId
          ? {
              ...member,
              xp: member.xp + xpAwarded,
              xpThisMonth: member.xpThisMonth + xpAwarded,
              level: levelOf(member.xp + xpAwarded),
              choresCompleted: member.choresCompleted + 1,
            }
          : member,
      ),
    };
  },

  notice: ({ title, ignored }, { snapshot, userId }) =>
    ignored ? describeIgnoredTap(title, ignored, snapshot, userId) : null,
};
