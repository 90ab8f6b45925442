import { levelOf, startOfMonth, type Flat, type Member } from '@flatmate/core';
import { listMemberProfiles } from '../db/queries/memberships.ts';
import type { FlatRow } from '../db/schema/flats.ts';
import type { FlatView } from '../sync/section-registry.ts';

export function describeFlat({
  id,
  name,
  currency,
  currencyDecimals,
  timeZone,
  inviteCode,
  adminId,
  createdAt,
}: FlatRow): Flat {
  return {
    id,
    name,
    currency,
    currencyDecimals,
    timeZone,
    inviteCode,
    adminId,
    createdAt,
  };
}

export async function describeMembers({
  db,
  flat,
  today,
}: FlatView): Promise<Member[]> {
  const profiles = await listMemberProfiles(db, {
    flatId: flat.id,
    monthStart: startOfMonth(today),
  });
  return profiles.map(({ joinOrder, awayFrom, awayTo, ...member }) => ({
    ...member,
    role: member.userId === flat.adminId ? 'admin' : 'member',
    level: levelOf(member.xp),
    away:
      awayFrom !== null && awayTo !== null
        ? { from: awayFrom, to: awayTo }
        : null,
  }));
}
