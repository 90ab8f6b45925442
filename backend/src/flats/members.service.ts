import {
  FORMER_FLATMATE,
  LIMITS,
  netOf,
  RuleError,
  withNewStay,
  withStayEnded,
  type Flat,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { AttemptLimits } from '../auth/attempt-limits.ts';
import type { Db } from '../db/database.ts';
import { findFlatIdByCode } from '../db/queries/flats.ts';
import { listMembershipsOf } from '../db/queries/memberships.ts';
import { lockAccount } from '../db/queries/users.ts';
import type { Caller } from '../write/caller.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import {
  flatIdOf,
  needsConfirmation,
  sessionEnded,
  requireAdmin,
} from '../write/refusals.ts';
import { Writer } from '../write/writer.ts';
import { describeFlat } from './flat-answers.ts';
import { unusedInviteCode } from './invite-code.ts';

const unknownCode = (): RuleError =>
  new RuleError('missing', 'No flat has that invite code', { field: 'code' });

@Injectable()
export class MembersService {
  constructor(
    private readonly writer: Writer,
    private readonly hooks: FlatHooks,
    private readonly limits: AttemptLimits,
  ) {
    hooks.on('accountDeleted', async (change, { userId }) => {
      change.followAccount(userId, {
        displayName: FORMER_FLATMATE,
        hasAccount: false,
      });
      await change.updateMember(userId, { payTo: null, claimedName: null });
    });
  }

  async join(caller: Caller, code: string): Promise<Flat> {
    // Counted first and forgiven afterwards, so that guesses sent together cannot pass the limit.
    const wrongCodes = this.limits.of('wrong invite codes', caller.userId);
    await wrongCodes.count();
    let isWrongCode = false;
    try {
      return await this.#join(caller, code);
    } catch (error) {
      isWrongCode = error instanceof RuleError && error.kind === 'missing';
      throw error;
    } finally {
      if (!isWrongCode) await wrongCodes.forgive();
    }
  }

  remove(
    caller: Caller,
    {
      flatId,
      userId,
      confirmed,
    }: { flatId: string; userId: string; confirmed: boolean },
  ): Promise<void> {
    return this.writer.inFlat(caller, async (change) => {
      flatIdOf(caller, flatId);
      const isLeaving = userId === caller.userId;
      if (change.member(userId).status !== 'active') {
        throw new RuleError('missing', 'That person has already left');
      }
      if (!isLeaving) requireAdmin(change, caller, 'remove a member');
      const isLast = change.activeMemberIds.length === 1;
      if (userId === change.flat.adminId && !isLast) {
        throw new RuleError(
          'conflict',
          'Make someone else the admin before you leave',
        );
      }
      const warnings = [
        netOf(change.flat.ledger, userId) !== 0 &&
          `${isLeaving ? 'Your' : 'Their'} balance is not settled. It stays in the flat's balances until it is.`,
        isLast &&
          `You are the last member. The records stay, and a former member can come back with the code ${change.flat.inviteCode}.`,
      ].filter(Boolean);
      if (warnings.length > 0 && !confirmed) {
        throw needsConfirmation(warnings.join(' '));
      }
      await this.moveOut(change, userId);
      if (!isLeaving) {
        await change.updateFlat({
          inviteCode: await unusedInviteCode(change.db),
        });
      }
    });
  }

  /** Also locks the account, so that it cannot join two flats at once or join while being deleted. */
  async requireNoFlat(db: Db, userId: string): Promise<void> {
    if (!(await lockAccount(db, { userId }))) throw sessionEnded();
    const memberships = await listMembershipsOf(db, { userId });
    if (memberships.some(({ status }) => status === 'active')) {
      throw new RuleError(
        'conflict',
        'You are already in a flat. Leave it first',
      );
    }
  }

  async moveIn(change: FlatChange, userId: string): Promise<void> {
    if (change.activeMemberIds.length === 0) {
      await change.updateFlat({ adminId: userId });
    }
    if (change.members.some((member) => member.userId === userId)) {
      await change.updateMember(userId, {
        status: 'active',
        stays: withNewStay(change.member(userId).stays, {
          today: change.today,
        }),
      });
    } else await change.addMember(userId, 'active');
    await this.hooks.fire('presenceChanged', change, { userId });
    // The balances list the active members.
    change.touch('ledger');
    change.announce({ type: 'access', userId });
  }

  async moveOut(change: FlatChange, userId: string): Promise<void> {
    await change.updateMember(userId, {
      status: 'left',
      stays: withStayEnded(change.member(userId).stays, change.today),
    });
    const [earliest] = change.accountHolderIds;
    if (change.flat.adminId === userId && earliest !== undefined) {
      await change.updateFlat({ adminId: earliest });
    }
    await this.hooks.fire('memberLeft', change, { userId });
    await this.hooks.fire('presenceChanged', change, { userId });
    change.touch('ledger');
    change.announce({ type: 'access', userId });
  }

  #join(caller: Caller, code: string): Promise<Flat> {
    return this.writer.asUser(caller, async ({ db, openFlat }) => {
      await this.requireNoFlat(db, caller.userId);
      const flatId = await findFlatIdByCode(db, { code });
      if (flatId === undefined) throw unknownCode();
      const change = await openFlat(flatId);
      const { length: headcount } = change.activeMemberIds;
      const isStrangerToEmptyFlat =
        headcount === 0 &&
        !change.members.some(({ userId }) => userId === caller.userId);
      // The code may have changed while this waited for the lock.
      if (change.flat.inviteCode !== code || isStrangerToEmptyFlat) {
        throw unknownCode();
      }
      if (headcount >= LIMITS.activeMembers) {
        throw new RuleError('conflict', 'Flat is full', { field: 'code' });
      }
      await this.moveIn(change, caller.userId);
      return describeFlat(change.flat);
    });
  }
}
