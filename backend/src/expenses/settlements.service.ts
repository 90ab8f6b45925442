import {
  dayAt,
  earlierRecordOf,
  findLine,
  findPerson,
  formatMoney,
  formatRelativeDay,
  mayRecordOrVoid,
  plainMoneyFormat,
  SAME_PAYMENT_WITHIN_MS,
  RuleError,
  type NewSettlement,
  type Settlement,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { instantAfter } from '../clock.ts';
import { listRecentPayments } from '../db/queries/entry-batches.ts';
import { listMemberProfiles } from '../db/queries/memberships.ts';
import { nudge } from '../notices/nudge.ts';
import { findEntry } from '../db/queries/entries.ts';
import type { Caller } from '../write/caller.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { found, needsConfirmation } from '../write/refusals.ts';
import { Writer } from '../write/writer.ts';
import {
  addEntry,
  authorityOf,
  newEntryFields,
  strikeEntry,
} from './bookkeeping.ts';

function requireParty(
  change: FlatChange,
  { userId }: Caller,
  payment: NewSettlement,
): void {
  if (!mayRecordOrVoid(payment, authorityOf(change, userId))) {
    throw new RuleError(
      'forbidden',
      'Only the two people in a payment, or the admin, can record or void it',
    );
  }
}

async function askIfRecorded(
  { db, flat, now, today }: FlatChange,
  { userId }: Caller,
  payment: NewSettlement,
): Promise<void> {
  const recent = await listRecentPayments(db, {
    flatId: flat.id,
    since: instantAfter(now, -SAME_PAYMENT_WITHIN_MS),
    amountMinor: payment.amountMinor,
  });
  const earlier = earlierRecordOf(payment, recent, { userId, now });
  if (!earlier) return;
  const { displayName } = findPerson(
    await listMemberProfiles(db, { flatId: flat.id, monthStart: today }),
    earlier.createdBy,
  );
  const amount = formatMoney(payment.amountMinor, plainMoneyFormat(flat));
  const day = dayAt(new Date(earlier.createdAt), flat.timeZone);
  throw needsConfirmation(
    `${displayName} already recorded this payment of ${amount} ${formatRelativeDay(day, today)}. Record it again only if it was paid twice.`,
  );
}

@Injectable()
export class SettlementsService {
  constructor(private readonly writer: Writer) {}

  record(caller: Caller, payment: NewSettlement, confirmed = false): Promise<Settlement> {
    return this.writer.inFlat(caller, async (change) => {
      change.member(payment.fromId, 'fromId');
      change.member(payment.toId, 'toId');
      requireParty(change, caller, payment);
      if (!confirmed) await askIfRecorded(change, caller, payment);
      const settlement: Settlement = {
        kind: 'settlement',
        ...newEntryFields(change, caller.userId),
        ...payment,
      };
      await addEntry(change, settlement);
      return settlement;
    });
  }

  remind(caller: Caller, debtorId: string): Promise<void> {
    return this.writer.inFlat(caller, async (change) => {
      const { flat } = change;
      change.member(debtorId, 'userId');
      const line = findLine(flat.ledger.plan, {
        fromId: debtorId,
        toId: caller.userId,
      });
      if (!line) throw new RuleError('conflict', 'They owe you nothing');
      await nudge(change, {
        fromId: caller.userId,
        toId: debtorId,
        subject: { type: 'debt', id: caller.userId },
        title: `Please settle up: ${formatMoney(line.amountMinor, plainMoneyFormat(flat))}`,
      });
    });
  }

  void(
    caller: Caller,
    { id, confirmed }: { id: string; confirmed: boolean },
  ): Promise<Settlement> {
    return this.writer.inFlat(caller, async (change) => {
      const entry = await findEntry(change.db, { flat: change.flat, id });
      const settlement = found(
        entry?.kind === 'settlement' ? entry : null,
        'payment',
      );
      requireParty(change, caller, settlement);
      return strikeEntry(change, {
        entry: settlement,
        userId: caller.userId,
        confirmed,
      });
    });
  }
}
