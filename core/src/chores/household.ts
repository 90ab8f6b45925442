import { addDays, type Day } from '../calendar/index.ts';
import type { Member } from '../contract/flats.ts';
import { isHomeOn, type Presence } from '../people/index.ts';
import { RuleError } from '../rule-error.ts';

type Flatmate = Presence & Pick<Member, 'hasAccount'>;

/** What the chore rules need to know of a flat. */
export interface Household {
  timeZone: string;
  today: Day;
  /** Active members in join order. */
  members: ReadonlyMap<string, Flatmate>;
}

export interface Actor {
  userId: string;
  isAdmin: boolean;
}

export function householdOf(
  { timeZone }: { timeZone: string },
  members: readonly (Flatmate & Pick<Member, 'status'>)[],
  today: Day,
): Household {
  return {
    timeZone,
    today,
    members: new Map(
      members
        .filter(({ status }) => status === 'active')
        .map((member) => [member.userId, member]),
    ),
  };
}

/** Someone who has yet to move in, or will have moved out, is no more at home than someone on a trip. */
export function isHome(
  { members }: Household,
  userId: string,
  day: Day,
): boolean {
  const member = members.get(userId);
  return !!member && isHomeOn(member, day);
}

/** The first day from `day` on that they are home; null if there is none. */
export function firstDayHome(
  household: Household,
  userId: string,
  day: Day,
): Day | null {
  if (isHome(household, userId, day)) return day;
  const { stays = [], absences = [] } = household.members.get(userId) ?? {};
  const returns = [
    ...stays.map(({ from }) => from ?? day),
    ...absences.filter(({ to }) => to >= day).map(({ to }) => addDays(to, 1)),
  ];
  return (
    returns
      .sort()
      .find((back) => back > day && isHome(household, userId, back)) ?? null
  );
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
    throw new RuleError('missing', 'That person is not in this flat', {
      field,
    });
  }
}
