import {
  LIMITS,
  phrase,
  RuleError,
  uniteDays,
  uniteRooms,
  type FormerSelf,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import type { Resident } from '../db/queries/memberships.ts';
import { listFlatIdsMerging } from '../db/queries/merges.ts';
import { TimedWork } from '../timed-work/timed-work.ts';
import type { Caller } from '../write/caller.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import { flatIdOf, requireAdmin } from '../write/refusals.ts';
import { Writer } from '../write/writer.ts';
import { moveHistory, requireNotMerging, type Progress } from './merging.ts';

const STALLED_AFTER_MS = 10_000;

interface Pair {
  from: Resident;
  into: Resident;
}

function requireMergeable(change: FlatChange, { from, into }: Pair): void {
  const name = change.shownName(from.userId);
  const field = 'toUserId';
  if (!from.nameOnly) {
    throw new RuleError(
      'invalid',
      phrase(
        'notAName',
        'Only a name that has never had an account can be merged, and {name} is not one',
        { name },
      ),
    );
  }
  if (from === into) {
    throw new RuleError(
      'invalid',
      phrase('mergeIntoItself', 'Choose someone else'),
      { field },
    );
  }
  if (from.status === 'active' && into.status !== 'active') {
    throw new RuleError(
      'invalid',
      phrase(
        'mergeIntoLeaver',
        '{name} lives here, and {leaver} has left the flat',
        { name, leaver: change.shownName(into.userId) },
      ),
      { field },
    );
  }
}

/**
 * Claiming a name, merging one and taking a claim back are all one person becoming another. Everything but a long
 * history moves in the first write. The rest follows in batches, and the books are right after each.
 */
@Injectable()
export class MergesService {
  readonly #underWay = new LRUCache<string, true>({
    max: 1_000,
    ttl: STALLED_AFTER_MS,
  });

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

  merge(
    caller: Caller,
    {
      flatId,
      fromId,
      intoId,
    }: { flatId: string; fromId: string; intoId: string },
  ): Promise<void> {
    return this.writer.inFlat(caller, async (change) => {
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
      requireMergeable(change, { from, into });
      // Only its holder says where an account is paid.
      if (!into.nameOnly) await change.updateMember(fromId, { payTo: null });
      await this.unite(change, { from, into });
      change.record({ kind: 'nameMerged', userId: intoId, nameId: fromId });
    });
  }

  async unite(
    change: FlatChange,
    { from, into, wrongClaim }: Pair & Pick<FormerSelf, 'wrongClaim'>,
  ): Promise<void> {
    const [fromId, intoId] = [from.userId, into.userId];
    requireNotMerging(change, fromId);
    requireNotMerging(change, intoId);
    const laterPlace = Math.max(from.joinOrder, into.joinOrder);
    await change.updateMember(intoId, {
      status: from.status === 'active' ? 'active' : into.status,
      joinOrder: Math.min(from.joinOrder, into.joinOrder),
      joinedAt: from.joinedAt < into.joinedAt ? from.joinedAt : into.joinedAt,
      ...uniteDays(into, from),
      rooms: uniteRooms(into, from),
      payTo: into.payTo ?? from.payTo,
      formerSelves: [
        ...into.formerSelves,
        ...from.formerSelves.filter(
          ({ userId, wrongClaim }) => wrongClaim || userId !== intoId,
        ),
        {
          userId: fromId,
          displayName: from.accountDeleted ? null : from.displayName,
          wrongClaim,
        },
      ].slice(-LIMITS.peoplePerFlat),
    });
    await change.updateMember(fromId, {
      status: 'left',
      joinOrder: laterPlace,
      stays: [],
      absences: [],
      formerSelves: [],
      claim: null,
      statementCode: null,
      mergingInto: intoId,
    });
    await this.hooks.fire('personMerged', change, { fromId, intoId });
    await this.#moveSome(change, fromId);
  }

  async #moveSome(
    change: FlatChange,
    fromId: string,
    progress?: Progress,
  ): Promise<void> {
    const intoId = change.members.find(
      ({ userId }) => userId === fromId,
    )?.mergingInto;
    if (!intoId) return;
    const next = await moveHistory(change, { fromId, intoId }, progress);
    if (next) {
      this.#underWay.set(fromId, true);
      change.nextWrites.add((later) => this.#moveSome(later, fromId, next));
      return;
    }
    // Last, because what follows a stay is worked out from the entries.
    await this.hooks.fire('presenceChanged', change, { userId: intoId });
  }
}
