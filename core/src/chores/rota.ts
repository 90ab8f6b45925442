import {
  addDays,
  daysBetween,
  startOfWeek,
  type Day,
} from '../calendar/index.ts';
import type { Chore } from '../contract/chores.ts';
import { isAssigneeAway, type Household } from './household.ts';
import type { Seat } from './rotation.ts';
import { turnAfter } from './turns.ts';

const ROTA_DAYS = 28;

export interface UpcomingTurn {
  chore: Chore;
  turn: number;
  dueDay: Day;
  assigneeId: string | null;
  isOverdue: boolean;
  isAway: boolean;
}

/** One person's part of a week; `userId` is null for turns that nobody has. */
export interface RotaShare {
  userId: string | null;
  xp: number;
  turns: UpcomingTurn[];
}

export interface RotaWeek {
  from: Day;
  to: Day;
  /** Every member in join order, then nobody. */
  shares: RotaShare[];
}

/** What will happen if each turn is done on its day, and an overdue one today. */
export function upcomingTurns(
  chore: Chore,
  household: Household,
  today: Day,
  { count = Infinity, until }: { count?: number; until?: Day },
): UpcomingTurn[] {
  const turns: UpcomingTurn[] = [];
  let current: (Seat & { dueDay: Day }) | null =
    chore.status === 'pending' ? chore : null;
  while (current !== null && turns.length < count) {
    const { dueDay, assigneeId }: Pick<Chore, 'dueDay' | 'assigneeId'> =
      current;
    if (until !== undefined && dueDay > until) break;
    const isOverdue: boolean = dueDay < today;
    turns.push({
      chore,
      turn: chore.turn + turns.length,
      dueDay,
      assigneeId,
      isOverdue,
      isAway: isAssigneeAway(current, household),
    });
    current = turnAfter(chore, current, isOverdue ? today : dueDay, household);
  }
  return turns;
}

export interface RotaSpan {
  lastDay: Day;
  weekCount: number;
  /** Overdue turns belong to the first week. */
  weekOf: (day: Day) => number;
}

/** 28 days from today, cut into weeks on Mondays. */
export function rotaSpanFrom(today: Day): RotaSpan {
  const lastDay = addDays(today, ROTA_DAYS - 1);
  const monday = startOfWeek(today);
  const weekOf = (day: Day): number =>
    Math.max(0, Math.floor(daysBetween(monday, day) / 7));
  return { lastDay, weekCount: weekOf(lastDay) + 1, weekOf };
}

export function rotaOf(
  chores: readonly Chore[],
  household: Household,
  today: Day,
): RotaWeek[] {
  const { lastDay, weekCount, weekOf } = rotaSpanFrom(today);
  const userIds = [...household.members.keys(), null];
  const weeks = Array.from({ length: weekCount }, (_, index): RotaWeek => {
    const monday = addDays(startOfWeek(today), 7 * index);
    return {
      from: index === 0 ? today : monday,
      to: index === weekCount - 1 ? lastDay : addDays(monday, 6),
      shares: userIds.map((userId) => ({ userId, xp: 0, turns: [] })),
    };
  });

  for (const chore of chores) {
    const turns = upcomingTurns(chore, household, today, { until: lastDay });
    for (const turn of turns) {
      const share = weeks[weekOf(turn.dueDay)]?.shares.at(
        userIds.indexOf(turn.assigneeId),
      );
      if (share === undefined) continue;
      share.xp += chore.xpValue;
      share.turns.push(turn);
    }
  }
  for (const share of weeks.flatMap(({ shares }) => shares)) {
    share.turns.sort(byDueDay);
  }
  return weeks;
}

export function byDueDay(a: { dueDay: Day }, b: { dueDay: Day }): number {
  return a.dueDay < b.dueDay ? -1 : Number(a.dueDay > b.dueDay);
}
