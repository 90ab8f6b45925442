import {
  flatSchema,
  levelOf,
  startOfMonth,
  type Flat,
  type Member,
} from '@flatmate/core';
import { absenceOf, listMemberProfiles } from '../db/queries/memberships.ts';
import type { FlatRow } from '../db/schema/flats.ts';
import type { FlatView } from '../sync/section-registry.ts';

export function describeFlat(flat: FlatRow): Flat {
  return flatSchema.parse(flat);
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
    away: absenceOf({ awayFrom, awayTo }),
  }));
}
