import { holdForReview, whoDecides, type RecurringBill } from '@flatmate/core';
import { saveBill } from '../db/queries/bills.ts';
import type { FlatChange } from '../write/flat-change.ts';

/** Does nothing for a bill that is not waiting for its review. */
export function recordHold(change: FlatChange, bill: RecurringBill): void {
  const { id, description, review, dueDay } = bill;
  if (!review) return;
  const { members, flat, now } = change;
  change.record({ kind: 'billHeld', description, reason: review.reason }, null);
  const deciderId = whoDecides(bill, { members, adminId: flat.adminId });
  if (
    deciderId === change.actorId ||
    !change.accountHolderIds.includes(deciderId)
  ) {
    return;
  }
  change.push([deciderId], {
    key: `review:${id}:${dueDay}`,
    code: 'reviewAsked',
    params: { description },
    fireAt: now.toISOString(),
    subject: { type: 'billTerms', id },
  });
}

/** For residents of days that the bill has posted already. */
export async function holdForWeights(
  change: FlatChange,
  running: RecurringBill,
  userIds: string[],
): Promise<void> {
  if (userIds.length === 0 || running.review) return;
  const bill = holdForReview(running, 'weight', userIds);
  recordHold(change, bill);
  await saveBill(change.db, { bill, postAt: null });
  change.touch('bills');
}
