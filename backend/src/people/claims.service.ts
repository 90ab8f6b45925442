import {
  claimedNameOf,
  claimOpenUntil,
  DAYS_TO_TAKE_BACK,
  ERASED_NAME,
  findPerson,
  lastDayOf,
  LIMITS,
  partnerOf,
  phrase,
  RuleError,
  withStayEnded,
  type ActivityEntry,
  type Claim,
  type ClaimRecord,
  type FormerName,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { Database } from '../db/database.ts';
import { listResidents, type Resident } from '../db/queries/memberships.ts';
import { listActivityBy } from '../db/queries/names.ts';
import { changeInviteCode } from '../flats/invite-code.ts';
import { MergesService } from '../merges/merges.service.ts';
import { requireNotMerging } from '../merges/merging.ts';
import type { Caller } from '../write/caller.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import { flatIdOf, notInFlat, requireAdmin } from '../write/refusals.ts';
import { Writer } from '../write/writer.ts';
import { underTodaysIds } from './former-selves.ts';
import { MembersService, openOwnFlat } from './members.service.ts';

const MOST_CLAIMS_SHOWN = 10;

interface Whom {
  flatId: string;
  userId: string;
}

function openClaimOf(change: FlatChange, claimer: Resident): Claim {
  const { flat, today, accountHolderIds } = change;
  const { userId, claim } = claimer;
  if (!claim || !claimOpenUntil(claimer, flat, today)) {
    throw new RuleError(
      'conflict',
      phrase(
        'noOpenClaim',
        '{name} has no claim that can be taken back. One stands for good after {days} days',
        { name: change.shownName(userId), days: DAYS_TO_TAKE_BACK },
      ),
    );
  }
  if (
    userId === flat.adminId &&
    accountHolderIds.every((id) => id === userId)
  ) {
    throw new RuleError(
      'conflict',
      phrase(
        'claimerIsLastAccount',
        'The flat would have no admin. Invite someone to it first',
      ),
    );
  }
  requireNotMerging(change, userId);
  return claim;
}

/** As it was before the claim, unless its own last day has passed since, or the flat has filled up. */
function nameAfter(
  { today, activeMemberIds }: FlatChange,
  claimer: Resident,
  { name }: Claim,
): Claim['name'] {
  const others = activeMemberIds.filter((id) => id !== claimer.userId);
  if (name.status === 'left' || (lastDayOf(name) ?? today) < today) {
    return { ...name, status: 'left' };
  }
  if (others.length < LIMITS.activeMembers) return name;
  return {
    ...name,
    status: 'left',
    stays: withStayEnded(name.stays, lastDayOf(claimer) ?? today),
  };
}

@Injectable()
export class ClaimsService {
  constructor(
    private readonly database: Database,
    private readonly writer: Writer,
    private readonly hooks: FlatHooks,
    private readonly members: MembersService,
    private readonly merges: MergesService,
  ) {}

  /** `stays` are the claimer's own word, and go again if the claim is taken back. */
  async claim(
    change: FlatChange,
    {
      userId,
      name,
      stays = name.stays,
    }: { userId: string; name: Resident; stays?: Resident['stays'] },
  ): Promise<void> {
    if (change.members.some((member) => member.userId === userId)) {
      requireNotMerging(change, userId);
      throw new RuleError(
        'conflict',
        phrase(
          'claimWouldMerge',
          'You have been in this flat before, so you cannot claim a name there. The admin can merge one into yours',
        ),
        { field: 'as' },
      );
    }
    const { status, absences, rooms, payTo, leftAt } = name;
    const into = await change.addMember(userId, 'left');
    await change.updateMember(userId, {
      leftAt,
      claim: {
        nameId: name.userId,
        claimedAt: change.now.toISOString(),
        name: { status, stays: name.stays, absences, rooms, payTo },
        partnerId:
          partnerOf(name.userId, change.flat.ledger.couples) ?? undefined,
      },
    });
    await change.updateMember(name.userId, { stays });
    await this.merges.unite(change, { from: name, into });
    await this.members.followMove(change, userId);
  }

  /** By the admin, or by the claimer, who may have left since. */
  takeBack(caller: Caller, { flatId, userId }: Whom): Promise<void> {
    return this.writer.asUser(caller, async (write) => {
      const change = await openOwnFlat(write, caller, flatId);
      const isOwn = userId === caller.userId;
      if (!isOwn && !change.activeMemberIds.includes(caller.userId)) {
        throw notInFlat();
      }
      const claimer = change.member(userId);
      if (!isOwn) {
        requireAdmin(
          change,
          caller,
          phrase(
            'adminOnlyTakeBack',
            'Only its claimer or the admin can take a claim back',
          ),
        );
      }
      await this.#restoreName(change, claimer, openClaimOf(change, claimer));
    });
  }

  /** The member's own claim, and the wrong ones that were made of them, latest first. */
  records(
    caller: Caller,
    { flatId, userId }: Whom,
  ): Promise<ClaimRecord<ActivityEntry>[]> {
    return this.database.snapshot(async (db) => {
      const members = await listResidents(db, {
        flatId: flatIdOf(caller, flatId),
      });
      const { claim, formerSelves } = findPerson(members, userId);
      const claims = [
        ...formerSelves.flatMap((self) =>
          self.wrongClaim ? { claimerId: self.userId, ...self.wrongClaim } : [],
        ),
        ...(claim
          ? [
              {
                claimerId: userId,
                claimedAt: claim.claimedAt,
                takenBackAt: null,
              },
            ]
          : []),
      ];
      const records: ClaimRecord<ActivityEntry>[] = [];
      for (const each of claims.slice(-MOST_CLAIMS_SHOWN).reverse()) {
        const recorded = await listActivityBy(db, {
          flatId,
          userId: each.claimerId,
          from: each.claimedAt,
          to: each.takenBackAt,
        });
        records.push({ ...each, recorded: underTodaysIds(recorded, members) });
      }
      return records;
    });
  }

  async formerNames(caller: Caller, flatId: string): Promise<FormerName[]> {
    const members = await listResidents(this.database.db, {
      flatId: flatIdOf(caller, flatId),
    });
    return members
      .flatMap(({ formerSelves }) => formerSelves)
      .flatMap(({ userId, displayName }) =>
        displayName === null ? [] : { userId, displayName },
      );
  }

  async #restoreName(
    change: FlatChange,
    claimer: Resident,
    claim: Claim,
  ): Promise<void> {
    const { nameId, claimedAt, places = {} } = claim;
    const name = nameAfter(change, claimer, claim);
    const { userId, status, removed, leftAt } = claimer;
    // Or this would be a way out of a removal, and back in with the old code.
    if (status === 'active' && removed) await changeInviteCode(change);
    const into = await change.addName({
      userId: nameId,
      displayName: claimedNameOf(claimer) ?? ERASED_NAME,
      livesHere: false,
    });
    await change.updateMember(nameId, { ...name, leftAt });
    await change.updateMember(userId, {
      status: 'left',
      stays: [],
      absences: [],
      rooms: [],
      payTo: null,
    });
    await this.members.followMove(change, userId);
    const wrongClaim = { claimedAt, takenBackAt: change.now.toISOString() };
    change.record({
      kind: 'claimTakenBack',
      userId: nameId,
      nameId,
      claimerId: userId,
    });
    await this.merges.unite(change, { from: claimer, into, wrongClaim });
    if (status !== name.status) {
      await this.hooks.fire(
        status === 'active' ? 'memberLeft' : 'leavingUndone',
        change,
        { userId: nameId, places },
      );
    }
    await this.hooks.fire('claimTakenBack', change, claim);
  }
}
