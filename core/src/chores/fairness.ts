import { addDays, startOfMonth, type Day } from '../calendar/index.ts';
import type { Chore, Effort, Fairness } from '../contract/chores.ts';
import { sumOf } from '../sum.ts';
import type { Household } from './household.ts';
import { overdueChores } from './lists.ts';
import type { RotaWeek } from './rota.ts';

/** XP of completed turns: `userId` did them and they were `assigneeId`'s. */
export interface EffortTotal {
  userId: string;
  assigneeId: string | null;
  xp: number;
}

export interface MemberLoad {
  userId: string;
  xp: number;
  heaviestWeekXp: number;
}

export function fairnessStarts(today: Day): Record<keyof Fairness, Day> {
  return { thisMonth: startOfMonth(today), last90Days: addDays(today, -89) };
}

/** An overdue turn counts as assigned, or never doing a chore would look fair. */
export function effortsOf(
  totals: readonly EffortTotal[],
  chores: readonly Chore[],
  household: Household,
): Effort[] {
  const overdue = overdueChores(chores, household.today).map(
    ({ assigneeId, xpValue }) => ({ assigneeId, xp: xpValue }),
  );
  const assigned = [...totals, ...overdue];
  return [...household.members.keys()].map((userId) => ({
    userId,
    doneXp: sumOf(totals.map((row) => (row.userId === userId ? row.xp : 0))),
    assignedXp: sumOf(
      assigned.map((row) => (row.assigneeId === userId ? row.xp : 0)),
    ),
  }));
}

export function loadsOf(rota: readonly RotaWeek[]): MemberLoad[] {
  return (rota[0]?.shares ?? []).flatMap(({ userId }, position) => {
    if (userId === null) return [];
    const weekly = rota.map(({ shares }) => shares[position]?.xp ?? 0);
    return { userId, xp: sumOf(weekly), heaviestWeekXp: Math.max(...weekly) };
  });
}
