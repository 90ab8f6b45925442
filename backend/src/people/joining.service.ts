import {
  distinctNames,
  NEWCOMER_ID,
  personNow,
  phrase,
  required,
  roomsToChooseFrom,
  RuleError,
  sumOf,
  withStayDates,
  type Flat,
  type Invite,
  type JoinInput,
  type OwnChange,
  type PlannedArrival,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { AttemptLimits, type Attempts } from '../auth/attempt-limits.ts';
import { Database } from '../db/database.ts';
import { findFlat, findFlatIdByCode } from '../db/queries/flats.ts';
import { listResidents, type Resident } from '../db/queries/memberships.ts';
import { findInvitedLeaver } from '../db/queries/names.ts';
import type { FlatRow } from '../db/schema/flats.ts';
import { UnknownCode } from '../flats/invite-code.ts';
import { OffersService } from '../offers/offers.service.ts';
import { chooseRoom } from '../rooms/choose-room.ts';
import type { Caller } from '../write/caller.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import { Writer } from '../write/writer.ts';
import { describeFlat } from '../flats/flat-answers.ts';
import { ClaimsService } from './claims.service.ts';
import { MembersService, requireFreeToMoveIn } from './members.service.ts';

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
      phrase(
        'nameNotFree',
        'That name is not free to claim. Somebody may have just picked it',
      ),
      { field: 'as' },
    );
  }
  return name;
}

function termsOfJoining(
  { ledger, rooms, currency, currencyDecimals }: FlatRow,
  people: Resident[],
): Partial<Invite> {
  const hasEntries = ledger.entryCount > 0;
  if (!hasEntries && rooms.length === 0) return {};
  return {
    hasEntries,
    rooms: roomsToChooseFrom({ people, rooms }),
    money: { currency, currencyDecimals },
  };
}

@Injectable()
export class JoiningService {
  constructor(
    private readonly database: Database,
    private readonly writer: Writer,
    private readonly limits: AttemptLimits,
    private readonly members: MembersService,
    private readonly claims: ClaimsService,
    private readonly hooks: FlatHooks,
    private readonly offers: OffersService,
  ) {}

  readInvite(caller: Caller, code: string): Promise<Invite> {
    return this.#wrongCodesOf(caller).guess(() =>
      this.database.snapshot(async (db) => {
        const leaver = await findInvitedLeaver(db, { code });
        const flatId = leaver?.flatId ?? (await findFlatIdByCode(db, { code }));
        if (flatId === undefined) throw new UnknownCode();
        const flat = required(await findFlat(db, { flatId }));
        const flatName = flat.name;
        const members = await listResidents(db, { flatId });
        const names = distinctNames(members);
        if (leaver) {
          return {
            flatName,
            unclaimed: [],
            statementOf: names.get(leaver.userId),
          };
        }
        requireOpenTo(members, caller);
        const isKnown = members.some(({ userId }) => userId === caller.userId);
        return {
          flatName,
          ...termsOfJoining(flat, members),
          unclaimed: (isKnown ? [] : members.filter(isClaimable)).map(
            ({ userId }) => ({
              userId,
              displayName: required(names.get(userId)),
            }),
          ),
        };
      }),
    );
  }

  /** Only the joiner's own figure, since they are no member yet. */
  async preview(
    caller: Caller,
    code: string,
    { movedIn, roomId }: PlannedArrival,
  ): Promise<OwnChange> {
    const { db } = this.database;
    const { flatId, members } = await this.#wrongCodesOf(caller).guess(
      async () => {
        const id = await findFlatIdByCode(db, { code });
        if (id === undefined) throw new UnknownCode();
        const residents = await listResidents(db, { flatId: id });
        requireOpenTo(residents, caller);
        return { flatId: id, members: residents };
      },
    );
    const comesBack = members.some((member) => member.userId === caller.userId);
    const userId = comesBack ? caller.userId : NEWCOMER_ID;
    const room = roomId === undefined ? undefined : { roomId };
    const { atOnce, offered } = await this.offers.preview(flatId, [
      { userId, comesBack, movedIn, room },
    ]);
    const own = [...atOnce, ...offered].filter(
      (moved) => moved.userId === userId,
    );
    return { changeMinor: sumOf(own.map(({ changeMinor }) => changeMinor)) };
  }

  join(caller: Caller, input: JoinInput): Promise<Flat> {
    return this.#wrongCodesOf(caller).guess(() => this.#join(caller, input));
  }

  #join(
    caller: Caller,
    { code, as, movedIn, roomId }: JoinInput,
  ): Promise<Flat> {
    const { userId } = caller;
    return this.writer.asUser(caller, async ({ db, openFlat }) => {
      const flatId = await findFlatIdByCode(db, { code });
      await requireFreeToMoveIn(db, { userId, flatId });
      if (flatId === undefined) throw new UnknownCode();
      const change = await openFlat(flatId);
      // The code may have changed while this waited for the lock.
      if (change.flat.inviteCode !== code) throw new UnknownCode();
      requireOpenTo(change.members, caller);
      change.record({ kind: 'memberJoined', claimed: !!as, nameId: as });
      if (as) {
        const name = claimableName(change, as);
        const stays =
          movedIn === undefined
            ? name.stays
            : withStayDates(name.stays, { movedIn });
        await this.claims.claim(change, { userId, name, stays });
        if (roomId !== undefined) {
          await chooseRoom(change, userId, { roomId });
          await this.hooks.fire('presenceChanged', change, { userId });
        }
      } else {
        change.requireRoom('code');
        await this.members.moveIn(change, userId, { movedIn, roomId });
      }
      return describeFlat(change.flat);
    });
  }

  #wrongCodesOf({ userId }: Caller): Attempts {
    return this.limits.of('wrongInviteCodes', userId);
  }
}
