import { FORMER_FLATMATE, type Member, type Sections } from '@flatmate/core';

export const FIRST_RELEASE = '1.0.0';

/** What 1.0 lacked. Fields that a row already has are kept, so upgrading twice changes nothing. */
function withFields<Row extends object>(
  rows: Row[],
  lacking: (row: Row) => Partial<Row>,
): Row[] {
  return rows.map((row) => ({ ...lacking(row), ...row }));
}

function memberFields({
  userId,
  displayName,
  imported,
  status,
  away,
}: Member): Partial<Member> {
  return {
    hasAccount: !imported && displayName !== FORMER_FLATMATE,
    nameOnly: imported,
    payTo: null,
    claimedName: null,
    stays: status === 'active' ? [{ from: null, to: null }] : [],
    absences: away ? [{ id: userId, ...away }] : [],
  };
}

/**
 * Gives what a 1.0 server sent, now or into the cache, today's shapes.
 * It stands in until an updated server sends every section afresh.
 */
export function upgradeSections<Sent extends Partial<Sections>>(
  sent: Sent,
  serverVersion: string,
): Sent {
  if (!serverVersion.startsWith('1.0.')) return sent;
  const { flat, members, chores, bills } = sent;
  return {
    ...(flat && { earlierItems: [], notices: [] }),
    ...sent,
    ...(members && { members: withFields(members, memberFields) }),
    ...(chores && { chores: withFields(chores, () => ({ weeksOfMonth: [] })) }),
    ...(bills && { bills: withFields(bills, () => ({ weeksOfMonth: [] })) }),
  };
}
