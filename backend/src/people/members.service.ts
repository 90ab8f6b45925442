import {
  FORMER_FLATMATE,
  LIMITS,
  phrase,
  RuleError,
  withNewStay,
  withStayEnded,
  type NewMember,
  type Stay,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import type { Db } from '../db/database.ts';
import { listMembershipsOf } from '../db/queries/memberships.ts';
import { lockAccount } from '../db/queries/users.ts';
import type { MembershipRow } from '../db/schema/flats.ts';
import { changeInviteCode } from '../flats/invite-code.ts';
import { chooseRoom } from '../rooms/choose-room.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import { found, sessionEnded } from '../write/refusals.ts';
import { requireNotMerging } from '../merges/merging.ts';
import type { Write } from '../write/writer.ts';

async function forgetAccount(
  change: FlatChange,
  { userId }: { userId: string },
): Promise<void> {
  change.followAccount(userId, {
    displayName: FORMER_FLATMATE,
    hasAccount: false,
    accountDeleted: true,
  });
  const { claim } = change.member(userId);
  await change.updateMember(userId, {
    payTo: null,
    claim: claim && { ...claim, name: { ...claim.name, payTo: null } },
  });
}

/** Also locks the account, so that it cannot join two flats at once or join while being deleted. Gives its memberships. */
export async function requireRoomForFlat(
  db: Db,
  { userId, flatId }: { userId: string; flatId?: string },
): Promise<MembershipRow[]> {
  if (!(await lockAccount(db, { userId }))) throw sessionEnded();
  const memberships = await listMembershipsOf(db, { userId });
  const others = memberships.filter((each) => each.flatId !== flatId);
  if (others.length >= LIMITS.flatsPerAccount) {
    throw new RuleError(
      'conflict',
      phrase(
        'tooManyFlats',
        'An account can create or join at most {limit} flats',
        { limit: LIMITS.flatsPerAccount },
      ),
    );
  }
  return memberships;
}

export async function requireFreeToMoveIn(
  db: Db,
  joiner: { userId: string; flatId?: string },
): Promise<void> {
  const memberships = await requireRoomForFlat(db, joiner);
  if (memberships.some(({ status }) => status === 'active')) {
    throw new RuleError(
      'conflict',
      phrase('alreadyInFlat', 'You are already in a flat. Leave it first'),
    );
  }
}

/** One that they live or have lived in, so that no stranger can take a flat's lock. */
export async function openOwnFlat(
  { db, openFlat }: Write,
  user: { userId: string },
  flatId: string,
): Promise<FlatChange> {
  const memberships = await listMembershipsOf(db, user);
  found(
    memberships.find((each) => each.flatId === flatId),
    'flat',
  );
  return openFlat(flatId);
}

/** Moving in and out, however it came about. */
@Injectable()
export class MembersService {
  constructor(private readonly hooks: FlatHooks) {
    hooks.on('accountDeleted', forgetAccount);
  }

  async moveIn(
    change: FlatChange,
    userId: string,
    { movedIn, roomId }: Pick<NewMember, 'movedIn' | 'roomId'> = {},
  ): Promise<void> {
    const known = change.members.find((member) => member.userId === userId);
    if (known) {
      requireNotMerging(change, userId);
      await change.updateMember(userId, {
        status: 'active',
        stays: withNewStay(known.stays, { movedIn, today: change.today }),
        removed: false,
        statementCode: null,
      });
    } else await change.addMember(userId, 'active', { movedIn });
    await chooseRoom(change, userId, { roomId });
    await this.hooks.fire('presenceChanged', change, { userId });
    await this.followMove(change, userId);
  }

  /** Their last day is today, unless `stays` are given. With no successor, the earliest member follows an admin. */
  async moveOut(
    change: FlatChange,
    userId: string,
    {
      stays = withStayEnded(change.member(userId).stays, change.today),
      successorId = null,
    }: { stays?: Stay[]; successorId?: string | null } = {},
  ): Promise<void> {
    await change.updateMember(userId, {
      status: 'left',
      stays,
      successorId: null,
      leftAt: change.now.toISOString(),
      settledOn: null,
    });
    const { removed, nameOnly } = change.member(userId);
    // Only someone who could sign in knows the old code.
    if (removed && !nameOnly) await changeInviteCode(change);
    await this.followMove(change, userId, successorId);
    await this.hooks.fire('memberLeft', change, { userId });
    await this.hooks.fire('presenceChanged', change, { userId });
  }

  /** Keeps an admin among those who can sign in, and tells the person's phones. */
  async followMove(
    change: FlatChange,
    userId: string,
    successorId: string | null = null,
  ): Promise<void> {
    const holderIds = change.accountHolderIds;
    const adminId = [change.flat.adminId, successorId, ...holderIds].find(
      (id) => id !== null && holderIds.includes(id),
    );
    if (adminId && adminId !== change.flat.adminId) {
      await change.updateFlat({ adminId });
    }
    // The balances list the active members.
    change.touch('ledger');
    change.announce({ type: 'access', userId });
  }
}
