import { instantAt, type Day } from '../calendar/index.ts';
import type { Chore } from '../contract/chores.ts';
import type { PushMessage } from '../contract/live.ts';
import { isAssigneeAway, type Household } from './household.ts';

const REMINDER_TIME = '09:00';
const MAX_REMEMBERED_MORNINGS = 5_000;
// Every completion asks, zone lookups are slow, and most chores are due on the same few days.
const mornings = new Map<string, string>();

function morningOf(day: Day, timeZone: string): string {
  let morning = mornings.get(day + timeZone);
  if (morning === undefined) {
    if (mornings.size >= MAX_REMEMBERED_MORNINGS) mornings.clear();
    morning = instantAt(day, REMINDER_TIME, timeZone).toISOString();
    mornings.set(day + timeZone, morning);
  }
  return morning;
}

/** The current turn's reminder and whom it is for. None when nobody has the turn or they are away. */
export function choreReminderOf(
  chore: Chore,
  household: Household,
): { userId: string; message: PushMessage } | null {
  const { id, turn, dueDay, assigneeId, status, title } = chore;
  if (status !== 'pending' || assigneeId === null) return null;
  if (isAssigneeAway(chore, household)) return null;
  return {
    userId: assigneeId,
    message: {
      key: `chore:${id}:${turn}:${dueDay}`,
      kind: 'chore',
      title: `Your turn today: ${title}`,
      fireAt: morningOf(dueDay, household.timeZone),
    },
  };
}
