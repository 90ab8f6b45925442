import {
  addDays,
  formatDay,
  isHome,
  rotaOf,
  weekdayName as nameOfWeekday,
  weekdayOf,
  type Chore,
  type Day,
  type Household,
  type UpcomingTurn,
} from '@flatmate/core';

/** The rota's 28 days can reach into a fifth week, but never to its end. */
const WEEK_COUNT = 4;

export interface Week {
  from: Day;
  to: Day;
}

/** One chore's turns in a cell. */
export interface Line {
  choreId: string;
  title: string;
  /** "Mon, Thu". */
  days: string;
  count: number;
  isOverdue: boolean;
}

export interface Cell {
  week: Week;
  lines: Line[];
  xp: number;
  /** "Away", or "Away Mon, Tue"; null when they are home all week. */
  away: string | null;
}

export interface Grid {
  weeks: Week[];
  /** A row for each member, and one with no `userId` if some turns are anyone's. */
  rows: { userId: string | null; cells: Cell[] }[];
}

const weekdayName = (day: Day): string => nameOfWeekday(weekdayOf(day));

function linesOf(turns: UpcomingTurn[]): Line[] {
  const lines = new Map<string, Line>();
  for (const { chore, dueDay, isOverdue } of turns) {
    const day = isOverdue ? 'overdue' : weekdayName(dueDay);
    const line = lines.get(chore.id);
    lines.set(chore.id, {
      choreId: chore.id,
      title: chore.title,
      days: line ? `${line.days}, ${day}` : day,
      count: (line?.count ?? 0) + 1,
      isOverdue: line?.isOverdue ?? isOverdue,
    });
  }
  return [...lines.values()];
}

function describeAway(
  userId: string,
  { from, to }: Week,
  household: Household,
): string | null {
  const days: Day[] = [];
  for (let day = from; day <= to; day = addDays(day, 1)) days.push(day);
  const away = days.filter((day) => !isHome(household, userId, day));
  if (away.length === 0) return null;
  return away.length === days.length
    ? 'Away'
    : `Away ${away.map(weekdayName).join(', ')}`;
}

export function gridOf(chores: readonly Chore[], household: Household): Grid {
  const rota = rotaOf(chores, household).slice(0, WEEK_COUNT);
  const rows = [...household.members.keys(), null].map((userId, row) => ({
    userId,
    cells: rota.map(({ from, to, shares }) => ({
      week: { from, to },
      lines: linesOf(shares[row]?.turns ?? []),
      xp: shares[row]?.xp ?? 0,
      away: userId && describeAway(userId, { from, to }, household),
    })),
  }));
  return {
    weeks: rota.map(({ from, to }) => ({ from, to })),
    rows: rows.filter(
      ({ userId, cells }) => userId !== null || cells.some(({ xp }) => xp > 0),
    ),
  };
}

/** "4–10 Jan", "25 Jan–1 Feb". */
export function describeWeek({ from, to }: Week): string {
  const [first = '', last = ''] = [from, to].map((day) =>
    formatDay(day, day).replace(/^\w+ /, ''),
  );
  if (from === to) return last;
  const isOneMonth = from.slice(0, 7) === to.slice(0, 7);
  return `${isOneMonth ? parseInt(first) : first}–${last}`;
}

/** "Bins (Mon, Thu)" for each chore, after any days away. */
export function describeCell({ lines, away }: Cell): string[] {
  const turns = lines.map(({ title, days }) => `${title} (${days})`);
  return away === null ? turns : [away, ...turns];
}
