import type { Day } from '../calendar/day.ts';
import type { RecurringBill } from '../contract/bills.ts';
import type { Member } from '../contract/flats.ts';
import { asksForAmount } from './bill-posting.ts';
import { mayChangeCost, type Authority } from '../costs/entry-rules.ts';
import { mayRecordPayment } from '../ledger/payments.ts';
import { isStandingOrder } from './standing-orders.ts';

type Reachable = Pick<Member, 'userId' | 'status' | 'hasAccount'>;

/** Whoever added it, or the admin; a standing order also either party. */
export function mayChangeBill(
  bill: RecurringBill,
  authority: Authority,
): boolean {
  return (
    mayChangeCost(bill, authority) ||
    (isStandingOrder(bill) && mayRecordPayment(bill, authority))
  );
}

export function mayAnswerBill(
  bill: RecurringBill,
  authority: Authority,
): boolean {
  return bill.payerId === authority.userId || mayChangeBill(bill, authority);
}

/** The payer; for one who does not use the app, whoever added the bill, or else the admin. */
export function whoIsAsked(
  { payerId, createdBy }: RecurringBill,
  members: Reachable[],
  adminId: string,
): string {
  const usesTheApp = (id: string): boolean =>
    members.some(
      ({ userId, status, hasAccount }) =>
        userId === id && status === 'active' && hasAccount,
    );
  return [payerId, createdBy].find(usesTheApp) ?? adminId;
}

/** The bills that wait for someone: for their review, or for an amount. */
export function billsWaitingFor(
  authority: Authority,
  { bills, members }: { bills: RecurringBill[]; members: Reachable[] },
  today: Day,
): RecurringBill[] {
  return bills.filter((bill) =>
    bill.status === 'review'
      ? mayChangeBill(bill, authority)
      : asksForAmount(bill, today) &&
        whoIsAsked(bill, members, authority.adminId) === authority.userId,
  );
}
