import type { ActivityEntry } from '@flatmate/core';
import type { Resident } from '../db/queries/memberships.ts';
import type { FlatChange } from '../write/flat-change.ts';

/** Any id but a `nameId`, which says what a name was before it became someone. */
const PERSON_ID = /(?<!"nameId":")[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** Activity is stored as it happened, so that a claim that is taken back leaves what each did with whoever did it. */
export function underTodaysIds(
  entries: ActivityEntry[],
  members: Resident[],
): ActivityEntry[] {
  const became = new Map(
    members.flatMap(({ userId, formerSelves }) =>
      formerSelves
        .filter(({ wrongClaim }) => !wrongClaim)
        .map((self) => [self.userId, userId] as const),
    ),
  );
  return JSON.parse(
    JSON.stringify(entries).replace(PERSON_ID, (id) => became.get(id) ?? id),
  );
}

/** Erases every name that a deleted account has gone by in this flat. */
export async function forgetFormerSelves(
  change: FlatChange,
  deletedId: string,
): Promise<void> {
  for (const member of [...change.members]) {
    const theirs = member.formerSelves.filter(
      (self) => (self.wrongClaim ? self : member).userId === deletedId,
    );
    if (theirs.length === 0) continue;
    await change.updateMember(member.userId, {
      formerSelves: member.formerSelves.map((self) =>
        theirs.includes(self) ? { ...self, displayName: null } : self,
      ),
    });
    change.record(null);
  }
}
