import type { Ledger } from '../contract/ledger.ts';
import type { Difference, Offered } from '../contract/offers.ts';
import type { Member } from '../contract/people.ts';
import { sideOf } from '../ledger/couples.ts';
import { sumOf } from '../sum.ts';

/** One for each person whose differences do not cancel out. */
export function sumDifferences(differences: Difference[]): Difference[] {
  const sums = new Map<string, number>();
  for (const { userId, changeMinor } of differences) {
    sums.set(userId, (sums.get(userId) ?? 0) + changeMinor);
  }
  return [...sums].flatMap(([userId, changeMinor]) =>
    changeMinor === 0 ? [] : { userId, changeMinor },
  );
}

export function reversed(differences: Difference[]): Difference[] {
  return differences.map(({ userId, changeMinor }) => ({
    userId,
    changeMinor: -changeMinor,
  }));
}

/** How much more someone would bear if every offer were applied. */
export function offeredTo(
  offered: Offered[] | undefined,
  userId: string,
): number {
  return sumOf(
    (offered ?? []).map((line) =>
      line.userId === userId ? line.changeMinor : 0,
    ),
  );
}

/** The same for what they have to settle: with their partner's part, and without the pots'. */
export function offeredOnBalance(
  { offered = [], couples }: Pick<Ledger, 'offered' | 'couples'>,
  userId: string,
): number {
  const ofFlat = offered.filter(({ potId }) => !potId);
  return sumOf(sideOf(userId, couples).map((id) => offeredTo(ofFlat, id)));
}

interface Deciders {
  members: Pick<Member, 'userId' | 'status' | 'hasAccount'>[];
  adminId: string;
}

/** Whom an offer waits for: the entry's creator, or once they are gone, the admin. */
export function whoDecides(
  { createdBy }: { createdBy: string },
  { members, adminId }: Deciders,
): string {
  const creator = members.find(({ userId }) => userId === createdBy);
  return creator?.status === 'active' && creator.hasAccount
    ? createdBy
    : adminId;
}

export function decidersFor(
  offered: Offered[],
  userId: string,
  flat: Deciders,
): string[] {
  const own = offered.filter((line) => line.userId === userId);
  return [...new Set(own.map((line) => whoDecides(line, flat)))];
}
