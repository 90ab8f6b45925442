import { instantAt } from '../calendar/index.ts';
import { rememberByDay } from '../calendar/remember.ts';
import type { Chore } from '../contract/chores.ts';
import type { PushMessage } from '../contract/live.ts';
import { isAssigneeAway, type Household } from './household.ts';

const REMINDER_TIME = '09:00';

const morningOf = rememberByDay((day, timeZone) =>
  instantAt(day, REMINDER_TIME, timeZone).toISOString(),
);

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
