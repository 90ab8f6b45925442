import {
  claimedNameOf,
  claimOpenUntil,
  findPerson,
  flatSchema,
  levelOf,
  partnerOf,
  startOfMonth,
  type Flat,
  type Member,
} from '@flatmate/core';
import {
  listMemberProfiles,
  type MemberProfile,
} from '../db/queries/memberships.ts';
import type { FlatRow } from '../db/schema/flats.ts';
import type { FlatView } from '../sync/section-registry.ts';

export function describeFlat(flat: FlatRow): Flat {
  return flatSchema.parse(flat);
}

function memberOf(
  profile: MemberProfile,
  { flat, today }: Pick<FlatView, 'flat' | 'today'>,
): Member {
  const {
    joinOrder,
    formerSelves,
    claim,
    statementCode,
    accountDeleted,
    mergingInto,
    successorId,
    removed,
    leftAt,
    settledOn,
    ...member
  } = profile;
  const openUntil = claimOpenUntil(profile, flat, today);
  const isRemoved = removed && member.hasAccount;
  return {
    ...member,
    role: member.userId === flat.adminId ? 'admin' : 'member',
    level: levelOf(member.xp),
    settlesWith: partnerOf(member.userId, flat.ledger.couples),
    claimedName: openUntil && claimedNameOf(profile),
    claimOpenUntil: openUntil ?? undefined,
    claimTakenBackAt: formerSelves.findLast((self) => self.wrongClaim)
      ?.wrongClaim?.takenBackAt,
    accountDeleted: accountDeleted || undefined,
    removalPending: (isRemoved && member.status === 'active') || undefined,
    readOnly: (isRemoved && member.status === 'left') || undefined,
  };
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
  return profiles.map((profile) => memberOf(profile, { flat, today }));
}

export async function describeMember(
  view: Pick<FlatView, 'db' | 'flat' | 'today'>,
  userId: string,
): Promise<Member> {
  return findPerson(await describeMembers(view), userId);
}
