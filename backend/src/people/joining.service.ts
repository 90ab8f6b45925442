import {
  distinctNames,
  personNow,
  required,
  RuleError,
  withStayDates,
  type Flat,
  type Invite,
  type JoinInput,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import {
  AttemptLimits,
  WrongGuess,
  type Attempts,
} from '../auth/attempt-limits.ts';
import { Database } from '../db/database.ts';
import { findFlat, findFlatIdByCode } from '../db/queries/flats.ts';
import { listResidents, type Resident } from '../db/queries/memberships.ts';
import type { Caller } from '../write/caller.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { Writer } from '../write/writer.ts';
import { describeFlat } from '../flats/flat-answers.ts';
import { MembersService, requireFreeToMoveIn } from './members.service.ts';
import { MergesService } from '../merges/merges.service.ts';

class UnknownCode extends WrongGuess {
  constructor() {
    super('missing', 'No flat has that invite code', { field: 'code' });
  }
}

const isClaimable = ({ status, nameOnly }: Resident): boolean =>
  status === 'active' && nameOnly;

/** Once everybody with an account has left, the code is only for them. */
function requireOpenTo(members: Resident[], caller: Caller): void {
  const isOpen = members.some(
    ({ userId, status, hasAccount }) =>
      userId === caller.userId || (status === 'active' && hasAccount),
  );
  if (!isOpen) throw new UnknownCode();
}

function claimableName(change: FlatChange, nameId: string): Resident {
  const name = personNow(change.members, nameId) ?? change.member(nameId, 'as');
  if (name.userId !== nameId || !isClaimable(name)) {
    throw new RuleError(
      'conflict',
      'That name is not free to claim. Somebody may have just picked it',
      { field: 'as' },
    );
  }
  return name;
}

@Injectable()
export class JoiningService {
  constructor(
    private readonly database: Database,
    private readonly writer: Writer,
    private readonly limits: AttemptLimits,
    private readonly members: MembersService,
    private readonly merges: MergesService,
  ) {}

  readInvite(caller: Caller, code: string): Promise<Invite> {
    return this.#wrongCodesOf(caller).guess(() =>
      this.database.snapshot(async (db) => {
        const flatId = await findFlatIdByCode(db, { code });
        if (flatId === undefined) throw new UnknownCode();
        const members = await listResidents(db, { flatId });
        requireOpenTo(members, caller);
        const names = distinctNames(members);
        return {
          flatName: required(await findFlat(db, { flatId })).name,
          unclaimed: members.filter(isClaimable).map(({ userId }) => ({
            userId,
            displayName: required(names.get(userId)),
          })),
        };
      }),
    );
  }

  async join(caller: Caller, input: JoinInput): Promise<Flat> {
    const flat = await this.#wrongCodesOf(caller).guess(() =>
      this.#join(caller, input),
    );
    if (input.as) await this.merges.finish(flat.id, input.as);
    return flat;
  }

  #join(caller: Caller, { code, as, movedIn }: JoinInput): Promise<Flat> {
    const { userId } = caller;
    return this.writer.asUser(caller, async ({ db, openFlat }) => {
      const flatId = await findFlatIdByCode(db, { code });
      await requireFreeToMoveIn(db, { userId, flatId });
      if (flatId === undefined) throw new UnknownCode();
      const change = await openFlat(flatId);
      // The code may have changed while this waited for the lock.
      if (change.flat.inviteCode !== code) throw new UnknownCode();
      requireOpenTo(change.members, caller);
      if (as) {
        const name = claimableName(change, as);
        if (movedIn !== undefined) {
          const stays = withStayDates(name.stays, { movedIn });
          await change.updateMember(as, { stays });
        }
        await this.#claim(change, userId, name);
      } else {
        change.requireRoom('code');
        await this.members.moveIn(change, userId, movedIn);
      }
      change.record({ kind: 'memberJoined', claimed: !!as });
      return describeFlat(change.flat);
    });
  }

  async #claim(
    change: FlatChange,
    userId: string,
    name: Resident,
  ): Promise<void> {
    const known = change.members.find((member) => member.userId === userId);
    const into = known ?? (await change.addMember(userId, 'left'));
    await change.updateMember(userId, {
      // A former member's own history could not be told from the name's again.
      claimedName: known ? null : name.displayName,
      removed: false,
    });
    await this.merges.begin(change, { from: name, into });
    await this.members.followMove(change, userId);
  }

  #wrongCodesOf({ userId }: Caller): Attempts {
    return this.limits.of('wrong invite codes', userId);
  }
}
