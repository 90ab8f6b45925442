import { daysBetween } from '../calendar/day.ts';
import type { Entry, NewSettlement, Settlement } from '../contract/entries.ts';
import type { Member } from '../contract/people.ts';

export const SAME_PAYMENT_WITHIN_DAYS = 3;
export const SAME_PAYMENT_WITHIN_MS = SAME_PAYMENT_WITHIN_DAYS * 86_400_000;

/** Either party, or the admin. A pot cannot speak for itself, so anyone may where the other end has no account. */
export function mayRecordPayment(
  { fromId, toId, potId }: Pick<NewSettlement, 'fromId' | 'toId' | 'potId'>,
  { userId, adminId }: { userId: string; adminId: string },
  members: Pick<Member, 'userId' | 'hasAccount'>[] = [],
): boolean {
  const ends = [fromId, toId];
  if (userId === adminId || ends.includes(userId)) return true;
  return (
    ends.some((id) => id === potId) &&
    members.some((member) => ends.includes(member.userId) && !member.hasAccount)
  );
}

export interface Recording {
  /** Who records it. Null for a standing order, which meets anybody's record. */
  userId: string | null;
  /** The standing order, whose own earlier payments are other payments. */
  billId?: string;
  now: Date;
}

/** One payment can be recorded by its payer, its receiver and a standing order: the record that is likely of this one. */
export function earlierRecordOf(
  payment: NewSettlement,
  entries: Entry[],
  { userId, billId, now }: Recording,
): Settlement | undefined {
  return entries.find((entry): entry is Settlement => {
    if (entry.kind !== 'settlement' || entry.deletedAt) return false;
    const isAlike =
      entry.fromId === payment.fromId &&
      entry.toId === payment.toId &&
      entry.amountMinor === payment.amountMinor &&
      entry.potId === payment.potId;
    const isByAnother = entry.billId
      ? entry.billId !== billId
      : entry.createdBy !== userId;
    // An import is recorded long after its payments were made.
    const isRecent =
      !entry.importId &&
      now.getTime() - Date.parse(entry.createdAt) <= SAME_PAYMENT_WITHIN_MS;
    const isNear =
      Math.abs(daysBetween(entry.date, payment.date)) <=
      SAME_PAYMENT_WITHIN_DAYS;
    return isAlike && isByAnother && (isRecent || isNear);
  });
}
