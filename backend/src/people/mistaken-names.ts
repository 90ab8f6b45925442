import { phrase, RuleError } from '@flatmate/core';
import { hasEntryNamingSince } from '../db/queries/entries-naming.ts';
import type { Resident } from '../db/queries/memberships.ts';
import { isInStandingTerms } from '../db/queries/names.ts';
import type { FlatChange } from '../write/flat-change.ts';

export async function requireNoMoneyOn(
  change: FlatChange,
  { userId, joinedAt }: Resident,
): Promise<void> {
  const { db, flat, members } = change;
  const isNamed =
    members.some(({ absences }) =>
      absences.some(({ letTo }) => letTo === userId),
    ) ||
    (await isInStandingTerms(db, { flatId: flat.id, userId })) ||
    (await hasEntryNamingSince(db, { flat, userId, since: joinedAt }));
  if (!isNamed) return;
  throw new RuleError(
    'conflict',
    phrase(
      'nameHasMoney',
      '{name} is in an entry, a bill, a named split or a sub-let. Merge the name or move it out instead',
      { name: change.shownName(userId) },
    ),
  );
}
