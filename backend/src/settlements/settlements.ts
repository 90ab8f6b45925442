import {
  dayAt,
  earlierRecordOf,
  formatMoney,
  formatRelativeDay,
  plainMoneyFormat,
  required,
  SAME_PAYMENT_WITHIN_MS,
  type NewSettlement,
  type Settlement,
} from '@flatmate/core';
import { instantAfter } from '../clock.ts';
import { listRecentPayments } from '../db/queries/entry-batches.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { needsConfirmation } from '../write/refusals.ts';
import { addEntry, newEntry, strikeEntry } from '../ledger/bookkeeping.ts';

async function askIfRecorded(
  change: FlatChange,
  payment: NewSettlement,
  userId: string,
): Promise<void> {
  const { db, flat, now, today } = change;
  const recent = await listRecentPayments(db, {
    flatId: flat.id,
    since: instantAfter(now, -SAME_PAYMENT_WITHIN_MS),
    amountMinor: payment.amountMinor,
  });
  const earlier = earlierRecordOf(payment, recent, { userId, now });
  if (!earlier) return;
  const amount = formatMoney(payment.amountMinor, plainMoneyFormat(flat));
  const day = dayAt(new Date(earlier.createdAt), flat.timeZone);
  throw needsConfirmation(
    `${change.nameOf(earlier.createdBy)} already recorded this payment of ${amount} ${formatRelativeDay(day, today)}. Record it again only if it was paid twice.`,
  );
}

/** The caller has checked that the write's actor may. */
export async function recordPayment(
  change: FlatChange,
  { payment, confirmed }: { payment: NewSettlement; confirmed: boolean },
): Promise<Settlement> {
  const createdBy = required(change.actorId);
  if (!confirmed) await askIfRecorded(change, payment, createdBy);
  const settlement = newEntry(
    change,
    { kind: 'settlement', ...payment },
    { createdBy },
  );
  await addEntry(change, settlement);
  change.record({ kind: 'paymentRecorded', ...payment });
  return settlement;
}

/** The caller has checked that the write's actor may. */
export function voidPayment(
  change: FlatChange,
  { settlement, confirmed }: { settlement: Settlement; confirmed: boolean },
): Promise<Settlement> {
  const { fromId, toId, amountMinor, date, deletedAt } = settlement;
  if (!deletedAt) {
    change.record({ kind: 'paymentVoided', fromId, toId, amountMinor, date });
  }
  const userId = required(change.actorId);
  return strikeEntry(change, { entry: settlement, userId, confirmed });
}
