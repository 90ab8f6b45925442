import type { PaidShare, RecurringBill } from '../contract/bills.ts';
import type { Couple } from '../contract/ledger.ts';
import type { Books } from '../costs/books.ts';
import { sideOf } from '../ledger/couples.ts';
import { effectOn } from '../ledger/statement.ts';
import { RuleError } from '../rule-error.ts';
import { sumOf } from '../sum.ts';
import { expenseOfBill } from './bill-cost.ts';
import { isStandingOrder, type StandingOrder } from './standing-orders.ts';

/** People round their standing orders, so one that is this close to a share is taken to pay it. */
const NEAR_ENOUGH = 0.1;

type Order = Pick<
  StandingOrder,
  'fromId' | 'toId' | 'potId' | 'frequency' | 'interval'
>;
type Due = Omit<PaidShare, 'agreedMinor'>;

export interface BillsOfFlat {
  bills: RecurringBill[];
  books: Books;
  couples?: Couple[];
}

/** Null while one of the bills cannot say, as when it waits for a weight. */
function dueFor(
  { fromId }: Order,
  { paid, isJoint }: { paid: RecurringBill[]; isJoint: boolean },
  { books, couples }: BillsOfFlat,
): Due | null {
  const [from] = paid.map(({ dueDay }) => dueDay).sort();
  if (!from || paid.some(({ status }) => status === 'review')) return null;
  const payerIds = isJoint ? sideOf(fromId, couples) : [fromId];
  try {
    const effects = paid.flatMap((bill) => {
      const due = { date: bill.dueDay, amountMinor: bill.amountMinor ?? 0 };
      const entry = expenseOfBill(bill, due, books);
      return payerIds.map((userId) => effectOn(entry, userId));
    });
    const billIds = paid.map(({ id }) => id);
    return { billIds, isJoint, from, shareMinor: 0 - sumOf(effects) };
  } catch (error) {
    if (error instanceof RuleError) return null;
    throw error;
  }
}

/** Those of a fixed amount that the order's receiver pays, as often as the order runs. */
function billsOfReceiver(
  order: Order,
  { bills, couples }: BillsOfFlat,
): RecurringBill[] {
  return bills.filter(
    (bill) =>
      !isStandingOrder(bill) &&
      bill.status !== 'ended' &&
      bill.amountMinor !== null &&
      bill.potId === order.potId &&
      sideOf(order.toId, couples).includes(bill.payerId) &&
      bill.frequency === order.frequency &&
      bill.interval === order.interval,
  );
}

/** What an order could be meant to pay: the payer's next share of all the receiver's bills, or of one; alone, or with a partner's. */
export function sharesToPay(order: Order, flat: BillsOfFlat): Due[] {
  const bills = billsOfReceiver(order, flat);
  const hasPartner = sideOf(order.fromId, flat.couples).length > 1;
  const choices =
    bills.length > 1 ? [bills, ...bills.map((bill) => [bill])] : [bills];
  return (hasPartner ? [false, true] : [false])
    .flatMap((isJoint) =>
      choices.flatMap((paid) => dueFor(order, { paid, isJoint }, flat) ?? []),
    )
    .filter(({ shareMinor }) => shareMinor > 0);
}

/** The monthly standing order that would pay the most of what someone still pays by hand, to anyone or to `onlyToId`. */
export function suggestStandingOrder(
  fromId: string,
  flat: BillsOfFlat,
  onlyToId?: string,
): Pick<StandingOrder, 'toId' | 'amountMinor' | 'dueDay'> | undefined {
  const live = flat.bills.filter(({ status }) => status !== 'ended');
  const needsNone = [
    ...sideOf(fromId, flat.couples),
    ...live.filter((bill) => bill.fromId === fromId).map(({ toId }) => toId),
  ];
  const potIds = live.map(({ potId }) => potId);
  return [...new Set(live.map(({ payerId }) => payerId))]
    .filter((toId) =>
      onlyToId ? toId === onlyToId : !needsNone.includes(toId),
    )
    .flatMap((toId) => {
      const potId = potIds.find((id) => id === toId);
      const [due] = sharesToPay(
        { fromId, toId, potId, frequency: 'monthly', interval: 1 },
        flat,
      );
      return due ? { toId, amountMinor: due.shareMinor, dueDay: due.from } : [];
    })
    .sort((a, b) => b.amountMinor - a.amountMinor)[0];
}

/** The share that an order pays, as it now stands. Which one that is, is read from its amount once and then kept. */
export function paidShareOf(
  order: StandingOrder,
  flat: BillsOfFlat,
): PaidShare | undefined {
  const { paysFor, amountMinor } = order;
  const paid = billsOfReceiver(order, flat).filter(({ id }) =>
    paysFor?.billIds.includes(id),
  );
  if (paysFor && paid.length > 0) {
    return { ...paysFor, ...dueFor(order, { ...paysFor, paid }, flat) };
  }
  const distance = ({ shareMinor }: Due): number =>
    Math.abs(shareMinor - amountMinor);
  const [nearest] = sharesToPay(order, flat).sort(
    (a, b) => distance(a) - distance(b),
  );
  // Its bills were stopped, and perhaps others took their place.
  if (paysFor) return { ...paysFor, shareMinor: 0, ...nearest };
  return nearest && distance(nearest) <= amountMinor * NEAR_ENOUGH
    ? { ...nearest, agreedMinor: nearest.shareMinor }
    : undefined;
}

/** The share that a standing order was set up for, if it has since moved away from what the order pays. */
export function unmatchedShareOf({
  paysFor,
  amountMinor,
  status,
}: RecurringBill): PaidShare | undefined {
  const matches =
    !paysFor || [amountMinor, paysFor.agreedMinor].includes(paysFor.shareMinor);
  return matches || status === 'ended' ? undefined : paysFor;
}
