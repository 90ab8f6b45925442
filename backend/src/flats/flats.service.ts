import { randomUUID } from 'node:crypto';
import {
  EMPTY_LEDGER,
  findCurrency,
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
import { MembersService } from './members.service.ts';
import { beginNewDay, midnightJob, nextMidnight } from './midnight.ts';

function currencyColumns(
  currency: string,
): Pick<FlatRow, 'currency' | 'currencyDecimals'> {
  return {
    currency,
    currencyDecimals: required(findCurrency(currency)).decimals,
  };
}

@Injectable()
export class FlatsService {
  constructor(
    private readonly writer: Writer,
    private readonly clock: Clock,
    private readonly hooks: FlatHooks,
    private readonly members: MembersService,
    sections: SectionRegistry,
    timedWork: TimedWork,
  ) {
    sections.provide('flat', ({ flat }) => describeFlat(flat));
    sections.provide('members', describeMembers);
    timedWork.add(midnightJob);
  }

  create(caller: Caller, { name, currency, timeZone }: NewFlat): Promise<Flat> {
    return this.writer.asUser(caller, async ({ db, openFlat }) => {
      await this.members.requireNoFlat(db, caller.userId);
      const now = this.clock.now();
      const id = randomUUID();
      await createFlat(db, {
        id,
        name,
        ...currencyColumns(currency),
        timeZone,
        inviteCode: await unusedInviteCode(db),
        adminId: caller.userId,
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
      requireAdmin(change, caller, "change the flat's settings");
      const { flat } = change;
      if (name !== undefined) await change.updateFlat({ name });
      if (currency !== undefined && currency !== flat.currency) {
        await this.hooks.fire('currencyChanging', change, undefined);
        await change.updateFlat(currencyColumns(currency));
      }
      if (timeZone !== undefined && timeZone !== flat.timeZone) {
        await change.updateFlat({ timeZone });
        await beginNewDay(change);
        await this.hooks.fire('timeZoneChanged', change, undefined);
      }
      if (adminId !== undefined) {
        change.activeMember(adminId, 'adminId');
        await change.updateFlat({ adminId });
        change.touch('members');
      }
      return describeFlat(flat);
    });
  }

  regenerateInviteCode(caller: Caller, flatId: string): Promise<Flat> {
    return this.writer.inFlat(caller, async (change) => {
      flatIdOf(caller, flatId);
      requireAdmin(change, caller, 'change the invite code');
      await change.updateFlat({
        inviteCode: await unusedInviteCode(change.db),
      });
      return describeFlat(change.flat);
    });
  }
}
