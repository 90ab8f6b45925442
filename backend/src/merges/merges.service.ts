import { inDayOrder, phrase, RuleError, uniteStays } from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import type { Resident } from '../db/queries/memberships.ts';
import { listFlatIdsMerging } from '../db/queries/merges.ts';
import { letOthersIn } from '../let-others-in.ts';
import { TimedWork } from '../timed-work/timed-work.ts';
import type { Caller } from '../write/caller.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import { flatIdOf, requireAdmin } from '../write/refusals.ts';
import { Writer } from '../write/writer.ts';
import { moveHistory, requireNotMerging, type Progress } from './merging.ts';

interface Pair {
  from: Resident;
  into: Resident;
}

function requireMergeable({ from, into }: Pair): void {
  if (!from.nameOnly) {
    throw new RuleError(
      'invalid',
      `Only a name that has never had an account can be merged, and ${from.displayName} is not one`,
    );
  }
  if (from === into) {
    throw new RuleError('invalid', 'Choose someone else', {
      field: 'toUserId',
    });
  }
  if (from.status === 'active' && into.status !== 'active') {
    throw new RuleError(
      'invalid',
      `${from.displayName} lives here, and ${into.displayName} has left the flat`,
      { field: 'toUserId' },
    );
  }
}

/**
 * Claiming a name, merging one and taking a claim back are all one person becoming another. Everything but a long
 * history moves in the first write. The rest follows in batches, and the books are right after each.
 */
@Injectable()
export class MergesService {
  readonly #underWay = new Set<string>();

  constructor(
    private readonly writer: Writer,
    private readonly hooks: FlatHooks,
    timedWork: TimedWork,
  ) {
    timedWork.add({
      name: 'Finishing an interrupted merge',
      listDueFlatIds: listFlatIdsMerging,
      run: async (change) => {
        const stalled = change.members.find(
          ({ userId, mergingInto }) =>
            mergingInto !== null && !this.#underWay.has(userId),
        );
        if (stalled) await this.#moveSome(change, stalled.userId);
      },
    });
  }

  async merge(
    caller: Caller,
    {
      flatId,
      fromId,
      intoId,
    }: { flatId: string; fromId: string; intoId: string },
  ): Promise<void> {
    await this.writer.inFlat(caller, async (change) => {
      flatIdOf(caller, flatId);
      const from = change.member(fromId);
      const into = change.member(intoId, 'toUserId');
      requireAdmin(
        change,
        caller,
        phrase(
          'adminOnlyMerge',
          'Only the admin can merge a name into a member',
        ),
      );
      if (from.mergingInto === intoId) return;
      requireMergeable({ from, into });
      // Two histories cannot be told apart again.
      await change.updateMember(intoId, { claimedName: null });
      // Only its holder says where an account is paid.
      if (!into.nameOnly) await change.updateMember(fromId, { payTo: null });
      await this.begin(change, { from, into });
      change.record({ kind: 'nameMerged', userId: intoId });
    });
    await this.finish(flatId, fromId);
  }

  async takeBackClaim(
    caller: Caller,
    { flatId, userId }: { flatId: string; userId: string },
  ): Promise<void> {
    await this.writer.inFlat(caller, async (change) => {
      flatIdOf(caller, flatId);
      const from = change.member(userId);
      requireAdmin(
        change,
        caller,
        phrase('adminOnlyTakeBack', 'Only the admin can take a claim back'),
      );
      const { claimedId, claimedName, displayName } = from;
      if (!claimedId || claimedName === null || userId === caller.userId) {
        throw new RuleError(
          'conflict',
          `${displayName} has no claim that can be taken back. One stands for good once its claimer has changed something`,
        );
      }
      requireNotMerging(change, userId);
      const into = await change.addName({
        userId: claimedId,
        displayName: claimedName,
        livesHere: false,
      });
      await this.begin(change, { from, into });
      change.record({ kind: 'claimTakenBack', userId: claimedId });
      change.announce({ type: 'access', userId });
    });
    await this.finish(flatId, userId);
  }

  /** Call `finish` once the write has committed. */
  async begin(change: FlatChange, { from, into }: Pair): Promise<void> {
    const [fromId, intoId] = [from.userId, into.userId];
    requireNotMerging(change, fromId);
    requireNotMerging(change, intoId);
    const laterPlace = Math.max(from.joinOrder, into.joinOrder);
    await change.updateMember(intoId, {
      status: from.status === 'active' ? 'active' : into.status,
      joinOrder: Math.min(from.joinOrder, into.joinOrder),
      joinedAt: from.joinedAt < into.joinedAt ? from.joinedAt : into.joinedAt,
      stays: uniteStays(from.stays, into.stays),
      absences: inDayOrder([...from.absences, ...into.absences]),
      payTo: into.payTo ?? from.payTo,
      claimedId: fromId,
    });
    await change.updateMember(fromId, {
      status: 'left',
      joinOrder: laterPlace,
      stays: [],
      absences: [],
      claimedName: null,
      mergingInto: intoId,
    });
    await this.hooks.fire('personMerged', change, { fromId, intoId });
    await this.#moveSome(change, fromId);
  }

  async finish(flatId: string, fromId: string): Promise<void> {
    this.#underWay.add(fromId);
    try {
      let progress: Progress | null = { before: null };
      while (progress) {
        const place: Progress = progress;
        await letOthersIn();
        progress = await this.writer.asServer(flatId, (change) =>
          this.#moveSome(change, fromId, place),
        );
      }
    } finally {
      this.#underWay.delete(fromId);
    }
  }

  async #moveSome(
    change: FlatChange,
    fromId: string,
    progress: Progress = { before: null },
  ): Promise<Progress | null> {
    const intoId = change.members.find(
      ({ userId }) => userId === fromId,
    )?.mergingInto;
    if (!intoId) return null;
    const next = await moveHistory(change, { fromId, intoId }, progress);
    // Last, because what follows a stay is worked out from the entries.
    if (!next) {
      await this.hooks.fire('presenceChanged', change, { userId: intoId });
    }
    return next;
  }
}
