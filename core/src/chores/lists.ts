import type { Day } from '../calendar/index.ts';
import type { Chore } from '../contract/chores.ts';
import { byDueDay } from './rota.ts';

/** Open turns that are this member's or nobody's, soonest first. */
export function choresFor(chores: readonly Chore[], userId: string): Chore[] {
  return chores
    .filter(
      ({ status, assigneeId }) =>
        status === 'pending' && (assigneeId ?? userId) === userId,
    )
    .sort(byDueDay);
}

/** Of those, the ones due today or overdue. */
export function choresDueFor(
  chores: readonly Chore[],
  userId: string,
  today: Day,
): Chore[] {
  return choresFor(chores, userId).filter(({ dueDay }) => dueDay <= today);
}

export function rotatingChores(chores: readonly Chore[]): Chore[] {
  return chores.filter(
    ({ status, assignment }) =>
      status === 'pending' && assignment === 'rotation',
  );
}
