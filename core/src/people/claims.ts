import { addDays, type Day } from '../calendar/day.ts';
import { dayAt } from '../calendar/zone.ts';
import type { RecurringBill } from '../contract/bills.ts';
import type { TurnBalances } from '../contract/chores.ts';
import type { Member } from '../contract/people.ts';

export const DAYS_TO_TAKE_BACK = 30;
/** Stands in, for the admin to correct, where a claimed name went with its claimer's account. */
export const ERASED_NAME = '?';

/** An id that once stood for a member: a name that they claimed or were merged with, or someone who wrongly claimed them. */
export interface FormerSelf {
  userId: string;
  /** Null once the account that it belongs to is deleted. */
  displayName: string | null;
  wrongClaim?: { claimedAt: string; takenBackAt: string };
}

/** Where someone stood in each order, by the id of its chore or wheel. */
export type Places = Record<string, number>;

export interface Claim {
  nameId: string;
  claimedAt: string;
  /** What the name gets back. */
  name: Pick<Member, 'status' | 'stays' | 'absences' | 'rooms' | 'payTo'>;
  /** Whom the name settled together with. */
  partnerId?: string;
  /** The status of each standing order, by its id, before the claimer's last day could end it. */
  orders?: Record<string, RecurringBill['status']>;
  /** This and the next are what went when the claimer left. */
  places?: Places;
  /** By chore. */
  lapsedTurns?: Record<string, TurnBalances>;
}

/** The last day on which a claim can be taken back. Null when that has passed, or there is no claim. */
export function claimOpenUntil(
  { claim }: { claim: Claim | null },
  { timeZone }: { timeZone: string },
  today: Day,
): Day | null {
  if (!claim) return null;
  const claimedOn = dayAt(new Date(claim.claimedAt), timeZone);
  const lastDay = addDays(claimedOn, DAYS_TO_TAKE_BACK);
  return today <= lastDay ? lastDay : null;
}

export function claimedNameOf(member: {
  claim: Claim | null;
  formerSelves: FormerSelf[];
}): string | null {
  const { claim, formerSelves } = member;
  return (
    formerSelves.find(({ userId }) => userId === claim?.nameId)?.displayName ??
    null
  );
}

/** The id that someone goes by after any claims and merges. */
export function todaysIdOf(
  userId: string,
  members: readonly { userId: string; formerSelves: FormerSelf[] }[],
): string {
  const member =
    members.find((known) => known.userId === userId) ??
    members.find(({ formerSelves }) =>
      formerSelves.some((self) => self.userId === userId),
    );
  return member?.userId ?? userId;
}
