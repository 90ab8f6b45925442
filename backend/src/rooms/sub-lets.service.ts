import {
  checkSubLet,
  phrase,
  staysFollowingSubLet,
  type AbsenceDays,
  type MemberAbsence,
  type Stay,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import type { Resident } from '../db/queries/memberships.ts';
import { MembersService } from '../people/members.service.ts';
import type { Caller } from '../write/caller.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import { requireAdmin } from '../write/refusals.ts';

export function requireRightToLet(
  change: FlatChange,
  caller: Caller,
  { userId }: Resident,
): void {
  if (userId === caller.userId) return;
  requireAdmin(
    change,
    caller,
    phrase('adminOnlySubLet', 'Only the admin can let someone else’s room'),
  );
}

/** A room that would now be let to its own tenant never was. */
async function followMerge(
  change: FlatChange,
  { fromId, intoId }: { fromId: string; intoId: string },
): Promise<void> {
  for (const { userId, absences } of [...change.members]) {
    if (!absences.some(({ letTo }) => letTo === fromId || letTo === intoId)) {
      continue;
    }
    await change.updateMember(userId, {
      absences: absences
        .map((absence) =>
          absence.letTo === fromId ? { ...absence, letTo: intoId } : absence,
        )
        .filter(({ letTo }) => letTo !== userId),
    });
  }
}

/** The sub-letter's side of an absence that has one. */
@Injectable()
export class SubLetsService {
  constructor(
    private readonly hooks: FlatHooks,
    private readonly members: MembersService,
  ) {
    hooks.on('personMerged', followMerge);
  }

  async addSubLetter(
    change: FlatChange,
    displayName: string,
    { from, to }: AbsenceDays,
  ): Promise<string> {
    const name = await change.addName({ displayName, livesHere: false });
    change.record({ kind: 'nameAdded', userId: name.userId });
    await this.#setStays(change, name, [{ from, to }]);
    return name.userId;
  }

  async follow(
    change: FlatChange,
    landlord: Resident,
    { before, after }: Record<'before' | 'after', MemberAbsence | null>,
  ): Promise<void> {
    const known = change.members.find(({ userId }) => userId === before?.letTo);
    const stays = before && known && staysFollowingSubLet(known, before, after);
    if (stays) await this.#setStays(change, known, stays);
    if (!after?.letTo) return;
    const subLetter = change.member(after.letTo, 'letTo');
    checkSubLet(after, { landlord, subLetter }, change.members);
  }

  async #setStays(
    change: FlatChange,
    { userId, status }: Resident,
    stays: Stay[],
  ): Promise<void> {
    const isOver = (stays.at(-1)?.to ?? '') < change.today;
    if (isOver && status === 'active') {
      return this.members.moveOut(change, userId, { stays });
    }
    if (!isOver && status === 'left') change.requireRoom();
    await change.updateMember(userId, {
      stays,
      status: isOver ? 'left' : 'active',
    });
    await this.members.followMove(change, userId);
    await this.hooks.fire('presenceChanged', change, { userId });
  }
}
