import {
  findPerson,
  flatSchema,
  levelOf,
  partnerOf,
  startOfMonth,
  type Flat,
  type Member,
} from '@flatmate/core';
import { listMemberProfiles } from '../db/queries/memberships.ts';
import type { FlatRow } from '../db/schema/flats.ts';
import type { FlatView } from '../sync/section-registry.ts';

export function describeFlat(flat: FlatRow): Flat {
  return flatSchema.parse(flat);
}

export async function describeMembers({
  db,
  flat,
  today,
}: Pick<FlatView, 'db' | 'flat' | 'today'>): Promise<Member[]> {
  const profiles = await listMemberProfiles(db, {
    flatId: flat.id,
    monthStart: startOfMonth(today),
  });
  return profiles.map(
    ({
      joinOrder,
      claimedId,
      mergingInto,
      successorId,
      removed,
      leftAt,
      settledOn,
      ...member
    }) => ({
      ...member,
      role: member.userId === flat.adminId ? 'admin' : 'member',
      level: levelOf(member.xp),
      settlesWith: partnerOf(member.userId, flat.ledger.couples),
    }),
  );
}

export async function describeMember(
  view: Pick<FlatView, 'db' | 'flat' | 'today'>,
  userId: string,
): Promise<Member> {
  return findPerson(await describeMembers(view), userId);
}
