import { addDays, type Day } from '../calendar/index.ts';
import { remember } from '../calendar/remember.ts';
import type { Member } from '../contract/flats.ts';
import type { Wheel } from '../contract/wheels.ts';
import { phrase } from '../language/index.ts';
import { inDayOrder, staysHereOn, type Presence } from '../people/index.ts';
import { RuleError } from '../rule-error.ts';
import { keepWith } from './keep-with.ts';

type Flatmate = Presence & Pick<Member, 'hasAccount'>;

/** What the chore rules need to know of a flat. */
export interface Household {
  timeZone: string;
  today: Day;
  /** Active members in join order. */
  members: ReadonlyMap<string, Flatmate>;
  /** A wheel's past rounds still have them. */
  leavers: ReadonlyMap<string, Flatmate>;
  wheels: readonly Wheel[];
}

export interface Actor {
  userId: string;
  isAdmin: boolean;
}

export function householdOf(
  { timeZone, wheels = [] }: { timeZone: string; wheels?: readonly Wheel[] },
  people: readonly (Flatmate & Pick<Member, 'status'>)[],
  today: Day,
): Household {
  const members = new Map<string, Flatmate>();
  const leavers = new Map<string, Flatmate>();
  for (const person of people) {
    (person.status === 'active' ? members : leavers).set(person.userId, person);
  }
  return { timeZone, today, members, leavers, wheels };
}

export function wheelOf(
  { wheelId }: { wheelId: string | null },
  { wheels }: Household,
): Wheel | undefined {
  return wheelId === null ? undefined : wheels.find(({ id }) => id === wheelId);
}

// A rota asks about the same few days for every chore, and a member can have hundreds of trips.
const returnFinderOf = keepWith((absences: Presence['absences']) => {
  const trips = inDayOrder(absences);
  return remember((day: Day) =>
    trips.reduce(
      (back, { from, to }) =>
        from <= back && back <= to ? addDays(to, 1) : back,
      day,
    ),
  );
});

/** The first day from `day` on that no trip covers. */
function firstDayBack({ absences }: Flatmate, day: Day): Day {
  return absences.length === 0 ? day : returnFinderOf(absences)(day);
}

function isIn(person: Flatmate | undefined, day: Day): boolean {
  return (
    !!person && staysHereOn(person, day) && firstDayBack(person, day) === day
  );
}

/** Someone who has yet to move in, or will have moved out, is no more at home than someone on a trip. */
export function isHome(
  { members }: Household,
  userId: string,
  day: Day,
): boolean {
  return isIn(members.get(userId), day);
}

/** The same, but also true of a leaver on the days that they were here. */
export function wasHome(
  { members, leavers }: Household,
  userId: string,
  day: Day,
): boolean {
  return isIn(members.get(userId) ?? leavers.get(userId), day);
}

/** Whether their last day is before `day`. */
export function hasLeftBy(
  { members }: Household,
  userId: string,
  day: Day,
): boolean {
  const lastDay = members.get(userId)?.stays.at(-1)?.to;
  return !!lastDay && lastDay < day;
}

/** The first day from `day` on that they are home; null if there is none. */
export function firstDayHome(
  { members }: Household,
  userId: string,
  day: Day,
): Day | null {
  const member = members.get(userId);
  if (!member) return null;
  for (const { from, to } of member.stays) {
    const back = firstDayBack(member, from !== null && from > day ? from : day);
    if (to === null || back <= to) return back;
  }
  return null;
}

/** `day`, or today if that is later or there is none. */
export function dayToBeHome(day: Day | null, { today }: Household): Day {
  return day !== null && day > today ? day : today;
}

export function checkLivesHere(
  household: Household,
  userId: string,
  field: string,
): void {
  if (!household.members.has(userId)) {
    throw new RuleError(
      'missing',
      phrase('personNotInFlat', 'That person is not in this flat'),
      {
        field,
      },
    );
  }
}
