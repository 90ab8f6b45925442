import {
  completeTurn,
  dayAt,
  distinctNames,
  FORMER_FLATMATE,
  householdOf,
  levelOf,
  meetCompanions,
  tickStep as tickStepOf,
  type CompletionAnswer,
  type FlatSnapshot,
  type IgnoredTap,
  type StepTick,
} from '@flatmate/core';
import type { ActionKind } from '../action-kind';

export interface ChoreTap {
  choreId: string;
  turn: number;
  completedAt: string;
  cover?: boolean;
  doneBy?: string;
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
  const name = distinctNames(members).get(byUserId) ?? FORMER_FLATMATE;
  return `${byUserId === myId ? 'You' : name} ${IGNORED_VERBS[reason]} “${title}”`;
}

export const completeChore: ActionKind<ChoreTap, CompletionAnswer> = {
  request: ({ choreId, ...body }) => ({
    method: 'POST',
    path: `/chores/${choreId}/complete`,
    body,
  }),

  rowId: ({ choreId }) => choreId,

  apply(snapshot, { choreId, completedAt, ...tap }, userId) {
    const { flat, chores, members } = snapshot;
    const chore = chores.find(({ id }) => id === choreId);
    if (chore?.turn !== tap.turn || chore.status !== 'pending') return snapshot;
    const tappedAt = new Date(completedAt);
    const household = householdOf(
      flat,
      members,
      dayAt(tappedAt, flat.timeZone),
    );
    // They have left, or their name has been claimed or merged since: only the server knows whom to credit.
    if (tap.doneBy && household.members.get(tap.doneBy)?.hasAccount !== false) {
      return snapshot;
    }
    const result = completeTurn(chore, { ...tap, userId, tappedAt }, household);
    if (result.outcome !== 'counted') return snapshot;

    const changed = meetCompanions(result.chore, chores, household);
    const { xpAwarded, userId: doerId } = result.entry;
    return {
      ...snapshot,
      chores: chores.map(
        (each) => changed.find(({ id }) => id === each.id) ?? each,
      ),
      members: members.map((member) =>
        member.userId === doerId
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

export const tickStep: ActionKind<
  { choreId: string; turn: number; text: string } & StepTick
> = {
  request: ({ choreId, ...body }) => ({
    method: 'POST',
    path: `/chores/${choreId}/check`,
    body,
  }),

  rowId: ({ choreId }) => choreId,

  apply(snapshot, { choreId, ...tick }) {
    const { chores } = snapshot;
    const chore = chores.find(({ id }) => id === choreId);
    const isOpen = chore?.turn === tick.turn && chore.status === 'pending';
    if (!isOpen || !chore.checklist.includes(tick.text)) return snapshot;
    const ticked = tickStepOf(chore, tick);
    return ticked === chore
      ? snapshot
      : {
          ...snapshot,
          chores: chores.map((each) => (each === chore ? ticked : each)),
        };
  },
};
