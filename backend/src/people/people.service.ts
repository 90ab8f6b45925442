import {
  lastDayOf,
  phrase,
  RuleError,
  withStayDates,
  type Member,
  type MemberEdit,
  type MoveBack,
  type NewMember,
  type StayDates,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import type { Resident } from '../db/queries/memberships.ts';
import { deleteActivityAbout } from '../db/queries/names.ts';
import { updateUser } from '../db/queries/users.ts';
import { chooseRoom } from '../rooms/choose-room.ts';
import { editSettling } from '../settlements/settling-together.ts';
import type { Caller } from '../write/caller.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import { flatIdOf, requireAdmin, requireOwnSay } from '../write/refusals.ts';
import { Writer } from '../write/writer.ts';
import { describeMember } from '../flats/flat-answers.ts';
import { LeavingService } from './leaving.service.ts';
import { MembersService } from './members.service.ts';
import { requireNotMerging } from '../merges/merging.ts';
import { requireNoMoneyOn } from './mistaken-names.ts';

interface Whom {
  flatId: string;
  userId: string;
}

async function rename(
  change: FlatChange,
  { userId, nameOnly, displayName: before }: Resident,
  displayName: string,
): Promise<void> {
  if (!nameOnly) {
    throw new RuleError(
      'invalid',
      phrase(
        'nameOfAnAccount',
        'The name {name} belongs to an account, and is changed there',
        { name: before },
      ),
      { field: 'displayName' },
    );
  }
  await updateUser(change.db, { userId, displayName });
  change.followAccount(userId, { displayName });
  change.record({ kind: 'nameCorrected', userId });
}

@Injectable()
export class PeopleService {
  constructor(
    private readonly writer: Writer,
    private readonly hooks: FlatHooks,
    private readonly members: MembersService,
    private readonly leaving: LeavingService,
  ) {}

  addName(caller: Caller, flatId: string, name: NewMember): Promise<Member> {
    return this.writer.inFlat(caller, async (change) => {
      flatIdOf(caller, flatId);
      requireAdmin(
        change,
        caller,
        phrase('adminOnlyAddName', 'Only the admin can add a flatmate by name'),
      );
      const { userId } = await change.addName({ ...name, livesHere: true });
      change.record({ kind: 'nameAdded', userId });
      await chooseRoom(change, userId, { roomId: name.roomId });
      await this.hooks.fire('presenceChanged', change, { userId });
      return describeMember(change, userId);
    });
  }

  edit(
    caller: Caller,
    { flatId, userId, confirmed }: Whom & { confirmed: boolean },
    {
      displayName,
      payTo,
      settlesWith,
      callItEven,
      readOnly,
      ...dates
    }: MemberEdit,
  ): Promise<Member> {
    return this.writer.inFlat(caller, async (change) => {
      flatIdOf(caller, flatId);
      const member = change.member(userId);
      if (userId !== caller.userId) {
        requireAdmin(
          change,
          caller,
          phrase(
            'adminOnlyDetails',
            "Only the admin can change {name}'s details",
            { name: change.shownName(userId) },
          ),
        );
      }
      if (displayName !== undefined && displayName !== member.displayName) {
        await rename(change, member, displayName);
      }
      if (payTo !== undefined) {
        requireOwnSay(change, caller, { member, what: 'payTo' });
        await change.updateMember(userId, { payTo: payTo || null });
        change.record({ kind: 'payToChanged', userId });
      }
      if (readOnly !== undefined) {
        await this.leaving.setReadOnly(change, member, readOnly);
      }
      await editSettling(change, userId, { settlesWith, callItEven });
      if (dates.movedIn !== undefined || dates.movedOut !== undefined) {
        await this.#setDates(change, { member, dates, confirmed });
      }
      return describeMember(change, userId);
    });
  }

  /** Someone with an account comes back with the code instead. */
  moveBack(
    caller: Caller,
    { flatId, userId }: Whom,
    arrival: MoveBack,
  ): Promise<Member> {
    return this.writer.inFlat(caller, async (change) => {
      flatIdOf(caller, flatId);
      const { status, nameOnly, displayName } = change.member(userId);
      requireAdmin(
        change,
        caller,
        phrase(
          'adminOnlyMoveBackIn',
          'Only the admin can move someone back in',
        ),
      );
      if (status === 'active' || !nameOnly) {
        throw new RuleError(
          'conflict',
          status === 'active'
            ? phrase('alreadyLivesHere', '{name} already lives here', {
                name: displayName,
              })
            : phrase(
                'comesBackByCode',
                '{name} can only come back with the invite code',
                { name: displayName },
              ),
        );
      }
      change.requireRoom();
      await this.members.moveIn(change, userId, arrival);
      change.record({ kind: 'nameMovedBack', userId });
      return describeMember(change, userId);
    });
  }

  deleteName(caller: Caller, { flatId, userId }: Whom): Promise<void> {
    return this.writer.inFlat(caller, async (change) => {
      flatIdOf(caller, flatId);
      const name = change.member(userId);
      requireAdmin(
        change,
        caller,
        phrase('adminOnlyDeleteName', 'Only the admin can delete a name'),
      );
      if (!name.nameOnly) {
        throw new RuleError(
          'invalid',
          phrase(
            'deletingAnAccount',
            'Only a name that has never had an account can be deleted',
          ),
        );
      }
      requireNotMerging(change, userId);
      // First, so that what is for everyone who lives here lets go of it.
      await this.members.moveOut(change, userId, { stays: [] });
      await change.runLastSteps();
      await requireNoMoneyOn(change, name);
      await deleteActivityAbout(change.db, { flatId, userId });
      await change.dropMember(userId);
      change.record({ kind: 'nameDeleted' });
    });
  }

  async #setDates(
    change: FlatChange,
    {
      member,
      dates,
      confirmed,
    }: { member: Resident; dates: StayDates; confirmed: boolean },
  ): Promise<void> {
    const { userId, status, displayName } = member;
    const { movedOut } = dates;
    if (member.mergingInto) requireNotMerging(change, userId);
    const isStillToCome = movedOut === null || (movedOut ?? '') > change.today;
    if (status === 'left' && isStillToCome) {
      throw new RuleError(
        'invalid',
        phrase(
          'leaverLastDayToCome',
          '{name} has left, so the last day must be today or earlier',
          { name: displayName },
        ),
        { field: 'movedOut' },
      );
    }
    const stays = withStayDates(member.stays, dates);
    const isNewLastDay =
      !!movedOut && (movedOut !== lastDayOf(member) || !isStillToCome);
    if (status === 'active' && isNewLastDay) {
      const departure = {
        member,
        stays,
        lastDay: movedOut,
        confirmed,
      };
      return this.leaving.setLastDay(change, departure);
    }
    if (movedOut === null) {
      await this.leaving.cancelLastDay(change, member);
    }
    await this.leaving.setStays(change, member, stays);
  }
}
