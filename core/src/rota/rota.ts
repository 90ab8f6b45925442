import {
  addDays,
  daysBetween,
  startOfWeek,
  type Day,
} from '../calendar/index.ts';
import type { Chore } from '../contract/chores.ts';
import { upcomingTurns, type UpcomingTurn } from './forecast.ts';
import type { Household } from '../chores/household.ts';
import { byDueDay } from '../chores/lists.ts';

const ROTA_DAYS = 28;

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
): RotaWeek[] {
  const { today } = household;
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

  const rows = new Map(userIds.map((userId, row) => [userId, row]));
  for (const chore of chores) {
    const turns = upcomingTurns(chore, household, { until: lastDay });
    for (const turn of turns) {
      const share = weeks[weekOf(turn.dueDay)]?.shares.at(
        rows.get(turn.assigneeId) ?? -1,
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
