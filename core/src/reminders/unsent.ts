import type { Reminder } from '../contract/reminders.ts';
import type { NoticeDraft } from '../notices/notices.ts';
import {
  afterSending,
  latestDue,
  reminderMessageOf,
  type FlatClock,
} from './timing.ts';

/** What the server will have sent since these were synced, for a phone that cannot ask. */
export function remindersDueBy(
  reminders: readonly Reminder[],
  clock: FlatClock,
): NoticeDraft[] {
  return reminders
    .filter(
      ({ status, fireAt }) =>
        status === 'pending' && new Date(fireAt) <= clock.now,
    )
    .map((reminder) => reminderMessageOf(latestDue(reminder, clock)));
}

/** Moves past the occurrence that one of `keys` names, unless a sync already has. */
export function pastSeenOccurrence(
  reminder: Reminder,
  keys: readonly string[],
  timeZone: string,
): Reminder {
  const { key: prefix } = reminderMessageOf({ ...reminder, fireAt: '' });
  const seenAt = keys
    .find((key) => key.startsWith(prefix))
    ?.slice(prefix.length);
  return reminder.status === 'pending' && seenAt && seenAt >= reminder.fireAt
    ? afterSending(reminder, { now: new Date(seenAt), timeZone })
    : reminder;
}
