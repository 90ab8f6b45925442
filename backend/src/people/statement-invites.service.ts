import {
  phrase,
  RuleError,
  type FormerFlat,
  type StatementInvite,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { AttemptLimits } from '../auth/attempt-limits.ts';
import { findInvitedLeaver } from '../db/queries/names.ts';
import { UnknownCode, unusedInviteCode } from '../flats/invite-code.ts';
import { requireNotMerging } from '../merges/merging.ts';
import type { Caller } from '../write/caller.ts';
import { flatIdOf, requireAdmin } from '../write/refusals.ts';
import { Writer } from '../write/writer.ts';
import { ClaimsService } from './claims.service.ts';
import { describeFormerFlat } from './former-flats.service.ts';
import { requireRoomForFlat } from './members.service.ts';

/** A leaver who has no account gets a code of their own, which opens their statement and nothing else of the flat. */
@Injectable()
export class StatementInvitesService {
  constructor(
    private readonly writer: Writer,
    private readonly limits: AttemptLimits,
    private readonly claims: ClaimsService,
  ) {}

  /** Ends the code before it. */
  invite(
    caller: Caller,
    { flatId, userId }: { flatId: string; userId: string },
  ): Promise<StatementInvite> {
    return this.writer.inFlat(caller, async (change) => {
      flatIdOf(caller, flatId);
      const { status, nameOnly } = change.member(userId);
      requireAdmin(
        change,
        caller,
        phrase(
          'adminOnlyStatementInvite',
          'Only the admin can invite someone to their statement',
        ),
      );
      if (status !== 'left' || !nameOnly) {
        throw new RuleError(
          'conflict',
          phrase(
            'notALeaverWithoutAccount',
            'Only someone who has left, and has never had an account, needs an invite to their statement',
          ),
        );
      }
      requireNotMerging(change, userId);
      const code = await unusedInviteCode(change.db);
      await change.updateMember(userId, { statementCode: code });
      change.record({ kind: 'statementOffered', userId });
      return { code };
    });
  }

  accept(caller: Caller, { code }: StatementInvite): Promise<FormerFlat> {
    const { userId } = caller;
    return this.limits.of('wrongInviteCodes', userId).guess(() =>
      this.writer.asUser(caller, async ({ db, openFlat }) => {
        const { flatId } = (await findInvitedLeaver(db, { code })) ?? {};
        if (!flatId) throw new UnknownCode();
        await requireRoomForFlat(db, { userId, flatId });
        const change = await openFlat(flatId);
        // The code may have been used or replaced while this waited for the lock.
        const name = change.members.find((each) => each.statementCode === code);
        if (!name) throw new UnknownCode();
        await this.claims.claim(change, { userId, name });
        change.record({ kind: 'statementClaimed', nameId: name.userId });
        return describeFormerFlat(change, change.member(userId));
      }),
    );
  }
}
