import {
  editBetween,
  FROM_THE_START,
  lastDayOf,
  netOf,
  phrase,
  RuleError,
  withStayDates,
  withStayEnded,
  type Day,
  type DepartureQuery,
  type Stay,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import type { Resident } from '../db/queries/memberships.ts';
import type { Caller } from '../write/caller.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import {
  flatIdOf,
  needsConfirmation,
  requireAdmin,
} from '../write/refusals.ts';
import { Writer } from '../write/writer.ts';
import { unusedInviteCode } from '../flats/invite-code.ts';
import { MembersService } from './members.service.ts';

interface Departure {
  member: Resident;
  /** With the last day in them. */
  stays: Stay[];
  lastDay: Day;
  successorId?: string;
  confirmed: boolean;
}

function isLastAccount(change: FlatChange, { userId }: Resident): boolean {
  return change.accountHolderIds.every((id) => id === userId);
}

/** Null when no successor is needed. */
function successorOf(
  change: FlatChange,
  { member, successorId = member.successorId ?? undefined }: Departure,
): string | null {
  if (member.userId !== change.flat.adminId || isLastAccount(change, member)) {
    return null;
  }
  if (successorId === undefined || successorId === member.userId) {
    throw new RuleError(
      'conflict',
      'Make someone else the admin before you leave',
    );
  }
  return change.accountHolder(successorId, 'successorId').userId;
}

function requireWarned(change: FlatChange, member: Resident): void {
  const { flat, actorId } = change;
  const whose =
    member.userId === actorId ? 'Your' : `${change.nameOf(member.userId)}'s`;
  const warnings = [
    netOf(flat.ledger, member.userId) !== 0 &&
      `${whose} balance is not settled. It stays in the flat's balances until it is.`,
    isLastAccount(change, member) &&
      `You are the last member with an account. The records stay, and a former member can come back with the code ${flat.inviteCode}.`,
  ].filter(Boolean);
  if (warnings.length > 0) throw needsConfirmation(warnings.join(' '));
}

/** A stay's dates, and the leaving that a last day brings about. */
@Injectable()
export class LeavingService {
  constructor(
    private readonly writer: Writer,
    private readonly hooks: FlatHooks,
    private readonly members: MembersService,
  ) {}

  leave(
    caller: Caller,
    {
      flatId,
      userId,
      movedOut,
      successorId,
      confirm,
    }: DepartureQuery & { flatId: string; userId: string },
  ): Promise<void> {
    return this.writer.inFlat(caller, async (change) => {
      flatIdOf(caller, flatId);
      const member = change.member(userId);
      if (member.status !== 'active') {
        throw new RuleError(
          'missing',
          `${change.nameOf(userId)} has already left`,
        );
      }
      if (userId !== caller.userId) {
        requireAdmin(
          change,
          caller,
          phrase('adminOnlyRemoval', 'Only the admin can remove a member'),
        );
      }
      await this.setLastDay(change, {
        member,
        stays: movedOut
          ? withStayDates(member.stays, { movedOut })
          : withStayEnded(member.stays, change.today),
        lastDay: movedOut ?? change.today,
        successorId,
        confirmed: confirm,
      });
    });
  }

  /** Of an active member. One that is still to come ends the membership after it. */
  async setLastDay(change: FlatChange, departure: Departure): Promise<void> {
    const { member, stays, lastDay, confirmed } = departure;
    const isToCome = lastDay > change.today;
    // Moving a day that is already set leaves it the decision of whoever set it.
    const isCorrection = isToCome && lastDayOf(member) !== null;
    await change.updateMember(member.userId, {
      successorId: successorOf(change, departure),
      removed: isCorrection ? member.removed : member.userId !== change.actorId,
    });
    if (isToCome) return this.setStays(change, member, stays);
    if (!confirmed) requireWarned(change, member);
    await this.#end(change, { member, stays, lastDay });
  }

  async setStays(
    change: FlatChange,
    { userId, stays: before }: Resident,
    stays: Stay[],
  ): Promise<void> {
    await change.updateMember(userId, { stays });
    const edit = editBetween(
      before.at(-1) ?? FROM_THE_START,
      stays.at(-1) ?? FROM_THE_START,
    );
    const isChanged = Object.keys(edit.after).length > 0;
    change.record(isChanged ? { kind: 'stayEdited', userId, ...edit } : null);
    await this.hooks.fire('presenceChanged', change, { userId });
  }

  /** Moves out everybody whose last day has passed. */
  async endPastStays(change: FlatChange): Promise<void> {
    for (const member of [...change.members]) {
      const lastDay = lastDayOf(member);
      if (member.status === 'active' && lastDay && lastDay < change.today) {
        await this.#end(change, { member, stays: member.stays, lastDay });
      }
    }
  }

  async #end(
    change: FlatChange,
    { member, stays, lastDay }: Pick<Departure, 'member' | 'stays' | 'lastDay'>,
  ): Promise<void> {
    const { userId, removed, hasAccount, successorId } = member;
    if (removed) {
      const actorId = change.actorId ?? change.flat.adminId;
      change.record({ kind: 'memberRemoved', userId, lastDay }, actorId);
    } else change.record({ kind: 'memberLeft', lastDay }, userId);
    await this.members.moveOut(change, userId, { stays, successorId });
    // Only someone who can sign in could come back with the old code.
    if (removed && hasAccount) {
      await change.updateFlat({
        inviteCode: await unusedInviteCode(change.db),
      });
    }
  }
}
