import {
  completeTurn,
  dayAt,
  distinctNames,
  FORMER_FLATMATE,
  householdOf,
  levelOf,
  meetCompanions,
  msg,
  t,
  tickStep as tickStepOf,
  unlessRefused,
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
  ownerId?: string;
}

const MISSED = msg('That turn of “{title}” had already moved on');

const IGNORED: Record<IgnoredTap['reason'], [mine: string, theirs: string]> = {
  alreadyDone: [
    msg('You already did “{title}”'),
    msg('{name} already did “{title}”'),
  ],
  alreadySkipped: [
    msg('You already skipped “{title}”'),
    msg('{name} already skipped “{title}”'),
  ],
  alreadyMissed: [MISSED, MISSED],
  justDone: [msg('You just did “{title}”'), msg('{name} just did “{title}”')],
};

export function describeIgnoredTap(
  title: string,
  { reason, byUserId }: IgnoredTap,
  { members }: FlatSnapshot,
  myId: string,
): string {
  const name = distinctNames(members).get(byUserId) ?? t(FORMER_FLATMATE);
  const [mine, theirs] = IGNORED[reason];
  return t(byUserId === myId ? mine : theirs, { name, title });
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
    if (chore?.status !== 'pending') return snapshot;
    const tappedAt = new Date(completedAt);
    const household = householdOf(
      flat,
      members,
      dayAt(tappedAt, flat.timeZone),
    );
    // They have left, or their name has been claimed or merged since: only the server knows whom to credit.
    if (tap.doneBy && !household.members.has(tap.doneBy)) {
      return snapshot;
    }
    // If the chore has been paused, or dealt to someone else, the server will refuse the tap too, and say why.
    const result = unlessRefused(() =>
      completeTurn(chore, { ...tap, userId, tappedAt }, household),
    );
    if (result?.outcome !== 'counted') return snapshot;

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
