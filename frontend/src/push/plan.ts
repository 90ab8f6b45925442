import {
  bySoonest,
  changesByItselfOn,
  choreReminderOf,
  choreToday,
  dayAt,
  householdOf,
  nextOccurrences,
  noticeWordsOf,
  reminderMessageOf,
  wordNotice,
  type ActivityWords,
  type FlatSnapshot,
  type PushMessage,
  type Reminder,
} from '@flatmate/core';
import { moneyIn } from '../api/money';
import type { ScheduledMessage } from './types';

/** iOS silently drops any more. */
export const MAX_PENDING = 64;

export interface PlanInput {
  snapshot: Pick<FlatSnapshot, 'flat' | 'members' | 'chores' | 'reminders'>;
  userId: string;
  wanted: Record<PushMessage['kind'], boolean>;
}

export function wordsOf(
  { flat, members }: Pick<FlatSnapshot, 'flat' | 'members'>,
  now: Date,
): ActivityWords {
  return noticeWordsOf(
    members,
    moneyIn(flat).format,
    dayAt(now, flat.timeZone),
  );
}

/** The soonest notifications that this member is to get. */
export function planNotifications(
  { snapshot: { flat, members, chores, reminders }, userId, wanted }: PlanInput,
  now: Date,
): PushMessage[] {
  const household = householdOf(flat, members, dayAt(now, flat.timeZone));
  const myChores = chores
    .flatMap((stored) => {
      // A wheel's next turn comes, and a pause ends, whether or not this phone hears of it.
      const chore = choreToday(stored, household);
      const today = changesByItselfOn(chore);
      return today
        ? [chore, choreToday(chore, { ...household, today })]
        : chore;
    })
    .filter(({ assigneeId }) => assigneeId === userId)
    .flatMap((chore) => choreReminderOf(chore, household)?.message ?? []);
  const occurrences = nextOccurrences(
    reminders,
    { now, timeZone: flat.timeZone },
    MAX_PENDING,
  );
  const words = wordsOf({ flat, members }, now);
  return [...myChores, ...occurrences.map(reminderMessageOf)]
    .map((draft) => wordNotice(draft, words))
    .filter(({ kind, fireAt }) => wanted[kind] && new Date(fireAt) > now)
    .sort(bySoonest)
    .slice(0, MAX_PENDING);
}

/** Whether the server has already sent this occurrence, and so moved on from it. */
export function wasSent(
  { key, fireAt }: ScheduledMessage,
  reminders: readonly Reminder[],
): boolean {
  return reminders.some(
    (reminder) =>
      reminder.lastSentAt !== null &&
      reminder.lastSentAt >= fireAt &&
      reminderMessageOf({ ...reminder, fireAt }).key === key,
  );
}
