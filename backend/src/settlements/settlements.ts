import {
  addDays,
  dayAt,
  earlierRecordOf,
  formatDay,
  formatMoney,
  formatRelativeDay,
  mayRecordPayment,
  phrase,
  plainMoneyFormat,
  required,
  RuleError,
  SAME_PAYMENT_WITHIN_DAYS,
  SAME_PAYMENT_WITHIN_MS,
  shown,
  type DaySpan,
  type Entry,
  type NewSettlement,
  type Phrase,
  type Settlement,
} from '@flatmate/core';
import { instantAfter } from '../clock.ts';
import { listPaymentsLike } from '../db/queries/entry-batches.ts';
import {
  addEntry,
  authorityOf,
  newEntry,
  strikeEntry,
} from '../ledger/bookkeeping.ts';
import { requireOpenBooks } from '../ledger/books.ts';
import { askFirst, shortfallQuestion } from '../ledger/questions.ts';
import type { FlatChange } from '../write/flat-change.ts';

type Ends = Pick<NewSettlement, 'fromId' | 'toId' | 'potId'>;

/** Each end is a person of the flat, or the open pot whose books these are. */
export function requireEnds(change: FlatChange, payment: Ends): void {
  requireOpenBooks(change.flat, payment);
  for (const end of ['fromId', 'toId'] as const) {
    if (payment[end] !== payment.potId) change.member(payment[end], end);
  }
}

/** The write's actor may record or void this payment. */
export function requireParty(change: FlatChange, payment: Ends): void {
  const { fromId, toId, potId } = payment;
  requireEnds(change, payment);
  const authority = authorityOf(change, required(change.actorId));
  if (mayRecordPayment(payment, authority, change.members)) return;
  throw new RuleError(
    'forbidden',
    potId === fromId || potId === toId
      ? phrase(
          'notYourPotPayment',
          'Only {name} or the admin can record or void this payment',
          { name: change.shownName(potId === fromId ? toId : fromId) },
        )
      : phrase(
          'notYourPayment',
          'Only the two people in a payment, or the admin, can record or void it',
        ),
  );
}

/** The recorded payments that one of this amount, on one of these days, could be a second record of. */
export function paymentsLike(
  { db, flat, now }: FlatChange,
  { amountMinor }: Pick<NewSettlement, 'amountMinor'>,
  { from, to }: DaySpan,
): Promise<Entry[]> {
  return listPaymentsLike(db, {
    flatId: flat.id,
    amountMinor,
    since: instantAfter(now, -SAME_PAYMENT_WITHIN_MS),
    from: addDays(from, -SAME_PAYMENT_WITHIN_DAYS),
    to: addDays(to, SAME_PAYMENT_WITHIN_DAYS),
  });
}

async function duplicateQuestion(
  change: FlatChange,
  payment: Settlement,
): Promise<Phrase | null> {
  const { flat, today, now } = change;
  const { date, createdBy: userId } = payment;
  const alike = await paymentsLike(change, payment, { from: date, to: date });
  const earlier = earlierRecordOf(payment, alike, { userId, now });
  if (!earlier) return null;
  const amount = shown(payment.amountMinor, (minor) =>
    formatMoney(minor, plainMoneyFormat(flat)),
  );
  return earlier.billId
    ? phrase(
        'paidByStandingOrder',
        'A standing order already recorded this payment of {amount} for {day}. Record it again only if it was paid twice.',
        { amount, day: shown(earlier.date, (day) => formatDay(day, today)) },
      )
    : phrase(
        'paymentAlreadyRecorded',
        '{name} already recorded this payment of {amount} {when}. Record it again only if it was paid twice.',
        {
          name: change.shownName(earlier.createdBy),
          amount,
          when: shown(
            dayAt(new Date(earlier.createdAt), flat.timeZone),
            (day) => formatRelativeDay(day, today),
          ),
        },
      );
}

/** The caller has checked that the write's actor may. */
export async function recordPayment(
  change: FlatChange,
  { payment, confirmed }: { payment: NewSettlement; confirmed: boolean },
): Promise<Settlement> {
  const settlement = newEntry(
    change,
    { kind: 'settlement', ...payment },
    { createdBy: required(change.actorId) },
  );
  if (!confirmed) {
    askFirst(
      await duplicateQuestion(change, settlement),
      shortfallQuestion(change, { after: settlement }),
    );
  }
  await addEntry(change, settlement);
  change.record({ kind: 'paymentRecorded', ...payment });
  return settlement;
}

/** The caller has checked that the write's actor may. */
export function voidPayment(
  change: FlatChange,
  { settlement, confirmed }: { settlement: Settlement; confirmed: boolean },
): Promise<Settlement> {
  const { fromId, toId, amountMinor, date, potId, deletedAt } = settlement;
  if (!deletedAt) {
    const payment = { fromId, toId, amountMinor, date, potId };
    change.record({ kind: 'paymentVoided', ...payment });
  }
  const userId = required(change.actorId);
  return strikeEntry(change, { entry: settlement, userId, confirmed });
}
