import { addDays, type Day } from '../calendar/index.ts';
import type { Chore } from '../contract/chores.ts';
import type { Household } from './household.ts';
import { choreToday } from './passing-time.ts';

type Dated = Pick<Chore, 'dueDay'>;

/** Those without a due day come last. */
export function byDueDay({ dueDay: a }: Dated, { dueDay: b }: Dated): number {
  if (a === null || b === null) return Number(a === null) - Number(b === null);
  return a < b ? -1 : Number(a > b);
}

/** Open turns that are this member's or nobody's, soonest first. */
export function choresFor(chores: readonly Chore[], userId: string): Chore[] {
  return chores
    .filter(
      ({ status, assigneeId, pause }) =>
        status === 'pending' &&
        pause === null &&
        (assigneeId ?? userId) === userId,
    )
    .sort(byDueDay);
}

/** Of those, the ones due today or overdue. An overdue turn can change hands at midnight, with no sync to say so. */
export function choresDueFor(
  chores: readonly Chore[],
  userId: string,
  household: Household,
): Chore[] {
  const isDue = (day: Day | null = null): boolean =>
    day !== null && day <= household.today;
  const due = chores
    .filter(({ dueDay, pause }) => isDue(dueDay ?? pause?.until))
    .map((chore) => choreToday(chore, household))
    .filter(({ dueDay }) => isDue(dueDay));
  return choresFor(due, userId);
}

export function isOverdue({ status, dueDay }: Chore, today: Day): boolean {
  return status === 'pending' && dueDay !== null && dueDay < today;
}

/** Everybody's, the oldest first. */
export function overdueChores(chores: readonly Chore[], today: Day): Chore[] {
  return chores.filter((chore) => isOverdue(chore, today)).sort(byDueDay);
}

export function rotatingChores(chores: readonly Chore[]): Chore[] {
  return chores.filter(
    ({ status, assignment }) =>
      status === 'pending' && assignment === 'rotation',
  );
}

export const DUE_GROUPS = [
  'overdue',
  'today',
  'soon',
  'needed',
  'later',
  'paused',
] as const;
export type DueGroup = (typeof DUE_GROUPS)[number];

export function dueGroupOf({ dueDay, pause }: Chore, today: Day): DueGroup {
  if (pause) return 'paused';
  if (dueDay === null) return 'needed';
  if (dueDay <= today) return dueDay < today ? 'overdue' : 'today';
  return dueDay <= addDays(today, 7) ? 'soon' : 'later';
}
