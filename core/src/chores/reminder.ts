import { formatDay, instantAt, type Day } from '../calendar/index.ts';
import { rememberByDay } from '../calendar/remember.ts';
import type { Chore, ChoreCompletion } from '../contract/chores.ts';
import type { NoticeDraft } from '../notices/notices.ts';
import { phrase, t } from '../language/index.ts';
import { RuleError } from '../rule-error.ts';
import type { Household } from './household.ts';
import { isOverdue } from './lists.ts';
import { checkCurrentTurn, isAssigneeAway } from './settling.ts';

const REMINDER_TIME = '09:00';

const morningOf = rememberByDay((day, timeZone) =>
  instantAt(day, REMINDER_TIME, timeZone).toISOString(),
);

/** The current turn's reminder and whom it is for. None when nobody has the turn or they are away. */
export function choreReminderOf(
  chore: Chore,
  household: Household,
): { userId: string; message: NoticeDraft } | null {
  const { id, turn, dueDay, assigneeId, status, title } = chore;
  if (status !== 'pending' || assigneeId === null || dueDay === null) {
    return null;
  }
  // Whoever holds a chore that is done when needed is told as soon as it is.
  if (chore.frequency === 'needed') return null;
  if (isAssigneeAway(chore, household)) return null;
  return {
    userId: assigneeId,
    message: {
      key: `chore:${id}:${turn}:${dueDay}`,
      code: 'turnToday',
      params: { title },
      fireAt: morningOf(dueDay, household.timeZone),
      subject: { type: 'chore', id, turn },
    },
  };
}

export function needsDoingMessageOf(
  { id, turn, title }: Chore,
  now: Date,
): NoticeDraft {
  return {
    key: `chore:${id}:${turn}:needed`,
    code: 'choreNeeded',
    params: { title },
    fireAt: now.toISOString(),
    subject: { type: 'chore', id, turn },
  };
}

export function missedKeyOf(choreId: string, turn: number): string {
  return `chore:${choreId}:${turn}:missed`;
}

export function missedMessageOf(
  { choreId: id, turn, title, dueDay }: Omit<ChoreCompletion, 'id'>,
  now: Date,
): NoticeDraft {
  return {
    key: missedKeyOf(id, turn),
    code: 'turnMissed',
    params: { title, dueDay },
    fireAt: now.toISOString(),
    subject: { type: 'chore', id, turn },
  };
}

/** Who is to be reminded of an overdue turn. */
export function holderToRemind(
  chore: Chore,
  turn: number | undefined,
  today: Day,
): string {
  checkCurrentTurn(chore, turn);
  if (!isOverdue(chore, today)) {
    throw new RuleError(
      'conflict',
      phrase('notOverdue', '“{title}” is not overdue', { title: chore.title }),
    );
  }
  if (chore.assigneeId === null) {
    throw new RuleError(
      'conflict',
      phrase('nobodyToRemind', 'Nobody has the turn of “{title}”', {
        title: chore.title,
      }),
    );
  }
  return chore.assigneeId;
}

/** For the share sheet. */
export function reminderTextOf(
  { title, dueDay }: Chore,
  holderName: string,
  today: Day,
): string {
  return t(
    'Hi {name}, it’s your turn for “{title}”. It was due on {day}. Thanks!',
    {
      name: holderName,
      title,
      day: formatDay(dueDay ?? today, today),
    },
  );
}
