import type { Day } from '../calendar/index.ts';
import type { Absence, Chore } from '../contract/chores.ts';
import type { Member } from '../contract/flats.ts';
import { RuleError } from '../rule-error.ts';

/** What the chore rules need to know of a flat. */
export interface Household {
  timeZone: string;
  /** Active members in join order, each with their absence. */
  members: ReadonlyMap<string, Absence | null>;
}

export function householdOf(
  { timeZone }: { timeZone: string },
  members: readonly Pick<Member, 'userId' | 'status' | 'away'>[],
): Household {
  return {
    timeZone,
    members: new Map(
      members
        .filter(({ status }) => status === 'active')
        .map(({ userId, away }) => [userId, away]),
    ),
  };
}

export function isAwayOn(
  household: Household,
  userId: string | null,
  day: Day,
): boolean {
  const absence = userId === null ? null : household.members.get(userId);
  return !!absence && absence.from <= day && day <= absence.to;
}

export function isAssigneeAway(
  { assigneeId, dueDay }: Pick<Chore, 'assigneeId' | 'dueDay'>,
  household: Household,
): boolean {
  return isAwayOn(household, assigneeId, dueDay);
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
