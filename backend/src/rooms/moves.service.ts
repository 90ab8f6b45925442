import {
  phrase,
  planOfReplacement,
  planOfSwap,
  RuleError,
  withStayDates,
  type Member,
  type Replacement,
  type RoomChoice,
  type RoomSwap,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { describeMember } from '../flats/flat-answers.ts';
import { LeavingService } from '../people/leaving.service.ts';
import type { Caller } from '../write/caller.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import { flatIdOf, requireAdmin } from '../write/refusals.ts';
import { Writer } from '../write/writer.ts';
import { chooseRoom } from './choose-room.ts';

interface Whom {
  flatId: string;
  userId: string;
}

const NOT_YOUR_ROOM = phrase(
  'adminOnlyRoomChoice',
  'Only the admin can change someone else’s room',
);

/** Who lives in which room. Each move is one write, so that no rent is ever counted halfway through it. */
@Injectable()
export class MovesService {
  constructor(
    private readonly writer: Writer,
    private readonly hooks: FlatHooks,
    private readonly leaving: LeavingService,
  ) {}

  setRoom(
    caller: Caller,
    { flatId, userId }: Whom,
    choice: RoomChoice,
  ): Promise<Member> {
    return this.writer.inFlat(caller, async (change) => {
      flatIdOf(caller, flatId);
      change.member(userId);
      if (userId !== caller.userId) requireAdmin(change, caller, NOT_YOUR_ROOM);
      await this.#move(change, userId, choice);
      return describeMember(change, userId);
    });
  }

  swap(caller: Caller, swap: RoomSwap): Promise<void> {
    return this.writer.inFlat(caller, async (change) => {
      const one = change.member(swap.userId, 'userId');
      const other = change.member(swap.withUserId, 'withUserId');
      requireAdmin(change, caller, NOT_YOUR_ROOM);
      for (const { userId, room } of planOfSwap([one, other], swap)) {
        await this.#move(change, userId, room);
      }
    });
  }

  /** Answers with whoever comes. */
  replace(
    caller: Caller,
    { flatId, userId, confirmed }: Whom & { confirmed: boolean },
    replacement: Replacement,
  ): Promise<Member> {
    return this.writer.inFlat(caller, async (change) => {
      flatIdOf(caller, flatId);
      const member = change.activeMember(userId);
      requireAdmin(
        change,
        caller,
        phrase('adminOnlyReplace', 'Only the admin can replace a flatmate'),
      );
      const { movedOut, byUserId } = replacement;
      if (byUserId === userId) {
        throw new RuleError(
          'invalid',
          phrase('replacedBySelf', 'Nobody can replace themselves'),
          { field: 'byUserId' },
        );
      }
      const [, { room = {} }] = planOfReplacement(member, replacement);
      await this.leaving.setLastDay(change, {
        member,
        stays: withStayDates(member.stays, { movedOut }),
        lastDay: movedOut,
        confirmed,
      });
      const comingId = await this.#moveIn(change, replacement);
      await this.#move(change, comingId, room);
      return describeMember(change, comingId);
    });
  }

  async #moveIn(
    change: FlatChange,
    { byUserId, displayName, movedIn }: Replacement,
  ): Promise<string> {
    if (byUserId) {
      const member = change.activeMember(byUserId, 'byUserId');
      await this.leaving.setStays(
        change,
        member,
        withStayDates(member.stays, { movedIn }),
      );
      return byUserId;
    }
    if (!displayName) {
      throw new RuleError(
        'invalid',
        phrase('nobodyMovesIn', 'Say who moves in'),
        { field: 'displayName' },
      );
    }
    const { userId } = await change.addName({
      displayName,
      movedIn,
      livesHere: true,
    });
    change.record({ kind: 'nameAdded', userId });
    return userId;
  }

  async #move(
    change: FlatChange,
    userId: string,
    choice: Partial<RoomChoice>,
  ): Promise<void> {
    await chooseRoom(change, userId, choice);
    await this.hooks.fire('presenceChanged', change, { userId });
  }
}
