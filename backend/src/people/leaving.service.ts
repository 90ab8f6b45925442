import {
  editBetween,
  FROM_THE_START,
  hasBalance,
  lastDayOf,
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
import { changeInviteCode } from '../flats/invite-code.ts';
import { askFirst } from '../ledger/questions.ts';
import type { Caller } from '../write/caller.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import { flatIdOf, requireAdmin } from '../write/refusals.ts';
import { Writer } from '../write/writer.ts';
import { MembersService } from './members.service.ts';

interface Departure {
  member: Resident;
  /** With the last day in them. */
  stays: Stay[];
  lastDay: Day;
  successorId?: string;
  /** Also when the member had set a last day of their own. */
  isRemoval?: boolean;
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
      phrase('successorNeeded', 'Make someone else the admin before you leave'),
    );
  }
  return change.accountHolder(successorId, 'successorId').userId;
}

function requireWarned(change: FlatChange, member: Resident): void {
  const { flat, actorId } = change;
  const { userId } = member;
  const unsettled =
    userId === actorId
      ? phrase(
          'ownBalanceOpen',
          "Your balance is not settled. It stays in the flat's balances until it is.",
        )
      : phrase(
          'balanceOpen',
          "{name}'s balance is not settled. It stays in the flat's balances until it is.",
          { name: change.shownName(userId) },
        );
  askFirst(
    hasBalance(flat.ledger, userId) ? unsettled : null,
    isLastAccount(change, member)
      ? phrase(
          'lastAccountLeaves',
          'You are the last member with an account. The records stay, and a former member can come back with the code {inviteCode}.',
          { inviteCode: flat.inviteCode },
        )
      : null,
  );
}

function requireOwnDecision(
  { flat, actorId }: FlatChange,
  { removed }: Resident,
): void {
  if (removed && actorId !== flat.adminId) {
    throw new RuleError(
      'forbidden',
      phrase(
        'lastDaySetByAdmin',
        'The admin set this last day, so only the admin can change it',
      ),
      { field: 'movedOut' },
    );
  }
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
          phrase('alreadyLeft', '{name} has already left', {
            name: change.shownName(userId),
          }),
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
        isRemoval: userId !== caller.userId,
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
    if (isToCome) requireOwnDecision(change, member);
    // Moving a day that is already set leaves it the decision of whoever set it.
    const isCorrection =
      isToCome && lastDayOf(member) !== null && !departure.isRemoval;
    await change.updateMember(member.userId, {
      successorId: successorOf(change, departure),
      removed:
        member.removed || (!isCorrection && member.userId !== change.actorId),
    });
    if (isToCome) return this.setStays(change, member, stays);
    if (!confirmed) requireWarned(change, member);
    await this.#end(change, { member, stays, lastDay });
  }

  async cancelLastDay(change: FlatChange, member: Resident): Promise<void> {
    requireOwnDecision(change, member);
    await change.updateMember(member.userId, {
      successorId: null,
      removed: false,
    });
  }

  /** A leaver who only reads is as if removed, so the old code no longer lets them back in. */
  async setReadOnly(
    change: FlatChange,
    { userId, status, removed }: Resident,
    readOnly: boolean,
  ): Promise<void> {
    if (status !== 'left') {
      throw new RuleError(
        'invalid',
        phrase(
          'readOnlyForLeavers',
          'Only someone who has left can be made read-only',
        ),
        { field: 'readOnly' },
      );
    }
    if (readOnly === removed) return;
    await change.updateMember(userId, { removed: readOnly });
    if (readOnly) await changeInviteCode(change);
    change.record({ kind: 'leaverAccessChanged', userId, readOnly });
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
    const { userId, removed, successorId } = member;
    if (removed) {
      change.record(
        { kind: 'memberRemoved', userId, lastDay },
        change.flat.adminId,
      );
    } else change.record({ kind: 'memberLeft', lastDay }, userId);
    await this.members.moveOut(change, userId, { stays, successorId });
  }
}
