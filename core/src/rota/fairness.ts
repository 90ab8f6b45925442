import { addDays, startOfMonth, type Day } from '../calendar/index.ts';
import type { Chore, Effort, Fairness } from '../contract/chores.ts';
import { isHomeOn, livedHereDuring, type Presence } from '../people/index.ts';
import { sumOf } from '../sum.ts';
import type { Household } from '../chores/household.ts';
import { overdueChores } from '../chores/lists.ts';
import type { RotaWeek } from './rota.ts';

/** XP of completed turns: `userId` did them and they were `assigneeId`'s. */
export interface EffortTotal {
  userId: string;
  assigneeId: string | null;
  xp: number;
}

/** What was done from a day until today. */
export interface EffortRecord {
  since: Day;
  /** Earlier days would count for the flat's founders, although nothing could be ticked on them. */
  foundedOn: Day;
  totals: readonly EffortTotal[];
  /** Everyone who lives or has lived here. */
  people: readonly Presence[];
}

export interface MemberLoad {
  userId: string;
  xp: number;
  heaviestWeekXp: number;
}

export function fairnessStarts(today: Day): Record<keyof Fairness, Day> {
  return { thisMonth: startOfMonth(today), last90Days: addDays(today, -89) };
}

/** Negative for someone who is behind. */
export function leadOver({ doneXp, fairXp }: Effort): number {
  return doneXp - fairXp;
}

function countDaysHome(person: Presence, from: Day, to: Day): number {
  let count = 0;
  for (let day = from; day <= to; day = addDays(day, 1)) {
    if (isHomeOn(person, day)) count += 1;
  }
  return count;
}

/**
 * Each member's XP beside their fair share of all that was done, furthest behind first. A leaver's work
 * counts together with their days; without known days it is left out, or it would put everyone behind.
 */
export function effortsOf(
  { since, foundedOn, totals, people }: EffortRecord,
  chores: readonly Chore[],
  { members, today }: Household,
): Effort[] {
  const from = foundedOn > since ? foundedOn : since;
  const overdue = overdueChores(chores, today).map(
    ({ assigneeId, xpValue }) => ({ assigneeId, xp: xpValue }),
  );
  const assigned = [...totals, ...overdue];
  const efforts = people
    .filter(
      (person) =>
        members.has(person.userId) ||
        livedHereDuring(person, { from, to: today }),
    )
    .map((person) => {
      const { userId } = person;
      return {
        userId,
        doneXp: sumOf(
          totals.map((row) => (row.userId === userId ? row.xp : 0)),
        ),
        assignedXp: sumOf(
          assigned.map((row) => (row.assigneeId === userId ? row.xp : 0)),
        ),
        daysHome: countDaysHome(person, from, today),
      };
    });
  const allXp = sumOf(efforts.map(({ doneXp }) => doneXp));
  const allDays = sumOf(efforts.map(({ daysHome }) => daysHome));
  return efforts
    .filter(({ userId }) => members.has(userId))
    .map((effort) => ({
      ...effort,
      fairXp:
        allDays === 0 ? 0 : Math.round((allXp * effort.daysHome) / allDays),
    }))
    .sort((a, b) => leadOver(a) - leadOver(b));
}

export function loadOf(userId: string, weeklyXp: number[]): MemberLoad {
  return { userId, xp: sumOf(weeklyXp), heaviestWeekXp: Math.max(...weeklyXp) };
}

export function loadsOf(rota: readonly RotaWeek[]): MemberLoad[] {
  return (rota[0]?.shares ?? []).flatMap(({ userId }, position) => {
    if (userId === null) return [];
    const weekly = rota.map(({ shares }) => shares[position]?.xp ?? 0);
    return loadOf(userId, weekly);
  });
}
