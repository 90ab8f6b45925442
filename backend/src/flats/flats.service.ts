import { randomUUID } from 'node:crypto';
import {
  editBetween,
  EMPTY_LEDGER,
  findCurrency,
  phrase,
  required,
  SECTION_NAMES,
  type Flat,
  type FlatEdit,
  type NewFlat,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock.ts';
import { createFlat } from '../db/queries/flats.ts';
import type { FlatRow } from '../db/schema/flats.ts';
import { SectionRegistry } from '../sync/section-registry.ts';
import { TimedWork } from '../timed-work/timed-work.ts';
import type { Caller } from '../write/caller.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import { flatIdOf, requireAdmin } from '../write/refusals.ts';
import { Writer } from '../write/writer.ts';
import { describeFlat, describeMembers } from './flat-answers.ts';
import { unusedInviteCode } from './invite-code.ts';
import { LeavingService } from '../people/leaving.service.ts';
import {
  MembersService,
  requireFreeToMoveIn,
} from '../people/members.service.ts';
import { beginNewDay, midnightJob, nextMidnight } from './midnight.ts';

function currencyColumns(
  currency: string,
): Pick<FlatRow, 'currency' | 'currencyDecimals'> {
  return {
    currency,
    currencyDecimals: required(findCurrency(currency)).decimals,
  };
}

function settingsOf({
  name,
  currency,
  timeZone,
  adminId,
}: FlatRow): Required<FlatEdit> {
  return { name, currency, timeZone, adminId };
}

@Injectable()
export class FlatsService {
  constructor(
    private readonly writer: Writer,
    private readonly clock: Clock,
    private readonly hooks: FlatHooks,
    private readonly members: MembersService,
    private readonly leaving: LeavingService,
    sections: SectionRegistry,
    timedWork: TimedWork,
  ) {
    sections.provide('flat', ({ flat }) => describeFlat(flat));
    sections.provide('members', describeMembers);
    timedWork.add({
      ...midnightJob,
      async run(change) {
        await midnightJob.run(change);
        await leaving.endPastStays(change);
      },
    });
  }

  create(caller: Caller, { name, currency, timeZone }: NewFlat): Promise<Flat> {
    return this.writer.asUser(caller, async ({ db, openFlat }) => {
      await requireFreeToMoveIn(db, { userId: caller.userId });
      const now = this.clock.now();
      const id = randomUUID();
      await createFlat(db, {
        id,
        name,
        ...currencyColumns(currency),
        timeZone,
        inviteCode: await unusedInviteCode(db),
        adminId: caller.userId,
        rooms: [],
        wheels: [],
        createdAt: now.toISOString(),
        revision: 1,
        sectionRevisions: Object.fromEntries(
          SECTION_NAMES.map((section) => [section, 1]),
        ) as FlatRow['sectionRevisions'],
        ledger: EMPTY_LEDGER,
        nextMidnightAt: nextMidnight(now, timeZone),
      });
      const change = await openFlat(id);
      await this.members.moveIn(change, caller.userId);
      change.record({ kind: 'flatCreated' });
      return describeFlat(change.flat);
    });
  }

  edit(
    caller: Caller,
    flatId: string,
    { name, currency, timeZone, adminId }: FlatEdit,
  ): Promise<Flat> {
    return this.writer.inFlat(caller, async (change) => {
      flatIdOf(caller, flatId);
      requireAdmin(
        change,
        caller,
        phrase(
          'adminOnlySettings',
          "Only the admin can change the flat's settings",
        ),
      );
      const { flat, isClockBelieved } = change;
      const before = settingsOf(flat);
      if (name !== undefined) await change.updateFlat({ name });
      if (currency !== undefined && currency !== flat.currency) {
        await this.hooks.fire('currencyChanging', change, undefined);
        await change.updateFlat(currencyColumns(currency));
      }
      if (timeZone !== undefined && timeZone !== flat.timeZone) {
        await change.updateFlat({ timeZone });
        if (isClockBelieved) await beginNewDay(change);
        await this.hooks.fire('timeZoneChanged', change, undefined);
      }
      if (adminId !== undefined) {
        change.accountHolder(adminId, 'adminId');
        await change.updateFlat({ adminId });
        change.touch('members');
      }
      const edit = editBetween(before, settingsOf(flat));
      const isChanged = Object.keys(edit.after).length > 0;
      change.record(isChanged ? { kind: 'flatEdited', ...edit } : null);
      // In the new zone, somebody's last day may be over.
      if (edit.after.timeZone && isClockBelieved) {
        await this.leaving.endPastStays(change);
      }
      return describeFlat(flat);
    });
  }

  regenerateInviteCode(caller: Caller, flatId: string): Promise<Flat> {
    return this.writer.inFlat(caller, async (change) => {
      flatIdOf(caller, flatId);
      requireAdmin(
        change,
        caller,
        phrase(
          'adminOnlyInviteCode',
          'Only the admin can change the invite code',
        ),
      );
      await change.updateFlat({
        inviteCode: await unusedInviteCode(change.db),
      });
      change.record({ kind: 'inviteCodeChanged' });
      return describeFlat(change.flat);
    });
  }
}
