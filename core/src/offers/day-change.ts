import { dequal } from 'dequal/lite';
import { addDays, type Day } from '../calendar/day.ts';
import type { DaySpan } from '../contract/costs.ts';
import type { DayCause } from '../contract/offers.ts';
import type { Person } from '../costs/books.ts';
import { msg, t } from '../language/index.ts';
import { isAwayOn, staysHereOn, subLetsOf } from '../people/presence.ts';
import { ownRoomOn, turningDaysOf, type Tenant } from '../rooms/occupancy.ts';
import { END_OF_TIME } from '../rooms/tenancy.ts';
import { required } from '../rule-error.ts';

const START_OF_TIME = '1000-01-01';

/** What lets an entry follow a change at once. */
export interface Following {
  causes: DayCause[];
  /** Those who left by this very change, and so had not left already. */
  leavingIds: string[];
}

export interface DayChange {
  /** From the first day that is different for anyone to the last. */
  span: DaySpan;
  /** Null when a past day is among them. */
  following: Following | null;
}

function subLetterOn(person: Tenant, day: Day): string | undefined {
  return subLetsOf(person).find(({ from, to }) => from <= day && day <= to)
    ?.letTo;
}

/** Each hides those after it: someone who is not here is neither in a room nor away. */
const ASPECTS: [DayCause['change'], (person: Tenant, day: Day) => unknown][] = [
  ['stay', staysHereOn],
  ['subLet', subLetterOn],
  ['room', ownRoomOn],
  ['absence', isAwayOn],
];

const daysOf = ({ stays, absences, rooms }: Tenant): unknown => [
  stays,
  absences,
  rooms,
];

function differingDays(before: Tenant, after: Tenant): (DayCause & DaySpan)[] {
  if (dequal(daysOf(before), daysOf(after))) return [];
  const turns = [before, after].flatMap((person) => [
    ...turningDaysOf(person),
    ...person.absences.flatMap(({ from, to }) => [from, addDays(to, 1)]),
  ]);
  const days = [START_OF_TIME, ...new Set(turns.sort())];
  return days.flatMap((from, place) => {
    const matters = [before, after].some(
      (person) => staysHereOn(person, from) || subLetterOn(person, from),
    );
    if (!matters) return [];
    const [change] =
      ASPECTS.find(([, read]) => read(before, from) !== read(after, from)) ??
      [];
    const to = addDays(days[place + 1] ?? END_OF_TIME, -1);
    return change ? { userId: after.userId, change, from, to } : [];
  });
}

/** Null when everybody has the same days as before. */
export function dayChangeBetween(
  before: readonly (Tenant & Person)[],
  after: readonly (Tenant & Person)[],
  today: Day,
): DayChange | null {
  const userIds = [
    ...new Set([...before, ...after].map(({ userId }) => userId)),
  ];
  const pairs = userIds.map((userId) => {
    const among = (people: typeof before): Tenant & Person =>
      people.find((person) => person.userId === userId) ?? {
        userId,
        status: 'left',
        stays: [],
        absences: [],
      };
    return { was: among(before), is: among(after) };
  });
  const spans = pairs.flatMap(({ was, is }) => differingDays(was, is));
  const [from] = spans.map((span) => span.from).sort();
  if (!from) return null;

  const to = required(
    spans
      .map((span) => span.to)
      .sort()
      .at(-1),
  );
  const causes = new Map(
    spans.map(({ userId, change }) => [userId + change, { userId, change }]),
  );
  const leavingIds = pairs
    .filter(({ was, is }) => was.status === 'active' && is.status === 'left')
    .map(({ is }) => is.userId);
  return {
    span: { from, to },
    following:
      from < today ? null : { causes: [...causes.values()], leavingIds },
  };
}

const CAUSES: Record<DayCause['change'], string> = {
  stay: msg('{name}’s moving dates changed'),
  subLet: msg('{name}’s sub-let changed'),
  room: msg('{name}’s room changed'),
  absence: msg('{name}’s days away changed'),
};

export function describeCause(
  { userId, change }: DayCause,
  nameOf: (userId: string) => string,
): string {
  return t(CAUSES[change], { name: nameOf(userId) });
}
