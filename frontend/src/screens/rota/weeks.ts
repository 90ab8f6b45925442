import {
  addDays,
  choreToday,
  dayAt,
  formatDay,
  formatSpan,
  isHome,
  required,
  rotaOf,
  startOfWeek,
  staysHereOn,
  sumOf,
  t,
  weekdayName as nameOfWeekday,
  weekdayOf,
  type Chore,
  type ChoreCompletion,
  type Day,
  type Household,
  type UpcomingTurn,
} from '@flatmate/core';
import type { NameOf } from '../chores/wording';
import { joinParts } from '../wording';

/** One chore's turns in one person's week. */
export interface Line {
  choreId: string;
  title: string;
  state: 'due' | 'overdue' | 'missed' | 'done';
  /** One for each turn: "Mon", "overdue", "missed". */
  days: string[];
}

/** One person's week; or, with no `userId`, the turns that are anyone's or nobody's. */
export interface Share {
  userId: string | null;
  name: string;
  lines: Line[];
  xp: number;
  /** "Away Mon, Tue", "Moved out"; empty when they are home all week. */
  presence: string;
}

export interface Week {
  /** "4–10 January". */
  dates: string;
  shares: Share[];
}

type PastTurn = Pick<ChoreCompletion, 'choreId' | 'title' | 'kind' | 'userId'>;

const weekdayName = (day: Day): string => nameOfWeekday(weekdayOf(day));

function comingLinesOf(turns: UpcomingTurn[]): Line[] {
  const lines = new Map<string, Line>();
  for (const { chore, dueDay, isOverdue } of turns) {
    const { id: choreId, title } = chore;
    const state = isOverdue ? 'overdue' : 'due';
    const line: Line = lines.get(choreId) ?? {
      choreId,
      title,
      state,
      days: [],
    };
    line.days.push(isOverdue ? t('overdue') : weekdayName(dueDay));
    lines.set(choreId, line);
  }
  return [...lines.values()];
}

function pastLinesOf(turns: PastTurn[]): Line[] {
  const lines = turns.map(({ choreId, title, kind }): [string, Line] => [
    choreId + kind,
    kind === 'missed'
      ? { choreId, title, state: 'missed', days: [t('missed|a turn')] }
      : { choreId, title, state: 'done', days: [t('done|a turn')] },
  ]);
  return [...new Map(lines).values()];
}

/** What was missed since Monday, and what has been done of this week's turns. With no connection, each chore's latest miss. */
function pastTurnsOf(
  chores: Chore[],
  history: readonly ChoreCompletion[],
  { today, timeZone }: Household,
): PastTurn[] {
  const monday = startOfWeek(today);
  const latestMisses = chores.flatMap(
    ({ id, title, missed, pause }): PastTurn[] =>
      missed && !pause
        ? [{ choreId: id, title, kind: 'missed', userId: missed.holderId }]
        : [],
  );
  const recent = history.filter(({ kind, dueDay, completedAt }) =>
    kind === 'missed'
      ? dayAt(new Date(completedAt), timeZone) >= monday
      : kind === 'done' && startOfWeek(dueDay) === monday,
  );
  return [...latestMisses, ...recent];
}

/** "Mon, Thu", or "Tue–Sun" for several in a row. */
function weekdaysOf(days: Day[]): string {
  const [first = '', last] = [days[0], days.at(-1)];
  return days.length > 2 && addDays(first, days.length - 1) === last
    ? `${weekdayName(first)}–${weekdayName(last)}`
    : days.map(weekdayName).join(', ');
}

function describePresence(
  userId: string,
  { from, to }: { from: Day; to: Day },
  household: Household,
): string {
  const { today, members } = household;
  const { stays = [] } = members.get(userId) ?? {};
  const days: Day[] = [];
  for (let day = from; day <= to; day = addDays(day, 1)) days.push(day);
  const here = days.filter((day) => staysHereOn({ stays }, day));
  const away = here.filter((day) => !isHome(household, userId, day));
  const firstDay = stays.find((stay) => stay.from && stay.from > from)?.from;
  const lastDay = stays.find((stay) => stay.to && days.includes(stay.to))?.to;
  if (here.length === 0 && !firstDay) return t('Moved out');
  return joinParts(
    firstDay &&
      here[0] !== from &&
      t('Moves in {day}', { day: formatDay(firstDay, today) }),
    away.length > 0 &&
      (away.length === days.length
        ? t('Away|on a trip')
        : t('Away {days}|Away Mon, Tue', {
            days: weekdaysOf(away),
          })),
    lastDay && t('Last day {day}', { day: formatDay(lastDay, today) }),
  );
}

/** The next 28 days, cut on Mondays. */
export function weeksOf(
  chores: readonly Chore[],
  household: Household,
  nameOf: NameOf,
): Week[] {
  const shareOf = (name: string, turns: UpcomingTurn[]): Share => ({
    userId: null,
    name,
    lines: comingLinesOf(turns),
    xp: sumOf(turns.map(({ chore }) => chore.xpValue)),
    presence: '',
  });
  return rotaOf(chores, household).map((week) => ({
    dates: formatSpan(week, household.today),
    shares: week.shares.flatMap(({ userId, turns }): Share[] => {
      if (userId === null) {
        const isAnyones = ({ chore }: UpcomingTurn): boolean =>
          chore.assignment === 'anyone';
        return [
          shareOf(t('Anyone'), turns.filter(isAnyones)),
          shareOf(
            t('Unassigned'),
            turns.filter((turn) => !isAnyones(turn)),
          ),
        ].filter(({ lines }) => lines.length > 0);
      }
      return [
        {
          ...shareOf(nameOf(userId), turns),
          userId,
          presence: describePresence(userId, week, household),
        },
      ];
    }),
  }));
}

/** Adds to this week what is already done or missed. */
export function withPastTurns(
  [thisWeek, ...later]: Week[],
  synced: readonly Chore[],
  history: readonly ChoreCompletion[],
  household: Household,
): Week[] {
  const { dates, shares } = required(thisWeek);
  const chores = synced.map((chore) => choreToday(chore, household));
  const past = pastTurnsOf(chores, history, household);
  const withOwn = (share: Share): Share => {
    const own = past.filter(
      ({ userId }) => userId !== null && userId === share.userId,
    );
    return { ...share, lines: [...share.lines, ...pastLinesOf(own)] };
  };
  return [{ dates, shares: shares.map(withOwn) }, ...later];
}

/** Who is next for each chore that waits until it is needed. */
export function whenNeededOf(
  chores: readonly Chore[],
  household: Household,
): Chore[] {
  return chores
    .filter(
      ({ frequency, status }) => frequency === 'needed' && status === 'pending',
    )
    .map((chore) => choreToday(chore, household))
    .filter(({ pause }) => pause === null);
}
