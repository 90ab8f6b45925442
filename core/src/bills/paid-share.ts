import type { PaidShare, RecurringBill } from '../contract/bills.ts';
import type { Couple } from '../contract/ledger.ts';
import type { Books } from '../costs/books.ts';
import { sideOf } from '../ledger/couples.ts';
import { effectOn } from '../ledger/statement.ts';
import { unlessRefused } from '../rule-error.ts';
import { sumOf } from '../sum.ts';
import { expenseOfBill } from './bill-cost.ts';
import { isStandingOrder, type StandingOrder } from './standing-orders.ts';

/** People round their standing orders, so one is taken to pay a share of up to this much more. */
const MOST_ROUNDED_OFF = 0.1;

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
  return unlessRefused(() => {
    const effects = paid.flatMap((bill) => {
      const due = { date: bill.dueDay, amountMinor: bill.amountMinor ?? 0 };
      const entry = expenseOfBill(bill, due, books);
      return payerIds.map((userId) => effectOn(entry, userId));
    });
    const billIds = paid.map(({ id }) => id);
    return { billIds, isJoint, from, shareMinor: 0 - sumOf(effects) };
  });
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

/** The values that `isJoint` can have. */
function waysToPay({ fromId }: Order, { couples }: BillsOfFlat): boolean[] {
  return sideOf(fromId, couples).length > 1 ? [false, true] : [false];
}

/** What an order could be meant to pay: the payer's next share of all the receiver's bills, or of one; alone, or with a partner's. */
export function sharesToPay(order: Order, flat: BillsOfFlat): Due[] {
  const bills = billsOfReceiver(order, flat);
  const choices =
    bills.length > 1 ? [bills, ...bills.map((bill) => [bill])] : [bills];
  return waysToPay(order, flat)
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

const gapBetween = ({ amountMinor }: StandingOrder, due: Due): number =>
  Math.abs(due.shareMinor - amountMinor);

/**
 * What an order's amount pays for: of the shares that it is enough for, the nearest. That may be several bills, taken
 * largest first. What is left over may be for something else, such as bills that vary.
 */
function shareCoveredBy(
  order: StandingOrder,
  flat: BillsOfFlat,
): Due | undefined {
  const isCovered = (due: Due | null): due is Due =>
    due !== null &&
    due.shareMinor > 0 &&
    due.shareMinor <= order.amountMinor * (1 + MOST_ROUNDED_OFF);
  const largestFirst = (isJoint: boolean): Due | null =>
    billsOfReceiver(order, flat)
      .map((bill) => dueFor(order, { paid: [bill], isJoint }, flat))
      .filter(isCovered)
      .sort((a, b) => b.shareMinor - a.shareMinor)
      .reduce<Due | null>((taken, due) => {
        if (!taken) return due;
        const both = {
          isJoint,
          billIds: [...taken.billIds, ...due.billIds],
          from: taken.from < due.from ? taken.from : due.from,
          shareMinor: taken.shareMinor + due.shareMinor,
        };
        const isNearer = gapBetween(order, both) < gapBetween(order, taken);
        return isNearer && isCovered(both) ? both : taken;
      }, null);
  return [
    ...sharesToPay(order, flat),
    ...waysToPay(order, flat).map(largestFirst),
  ]
    .filter(isCovered)
    .sort((a, b) => gapBetween(order, a) - gapBetween(order, b))[0];
}

/** The share that an order pays, as it now stands. Which one that is, is read from its amount, and kept once it has moved. */
export function paidShareOf(
  order: StandingOrder,
  flat: BillsOfFlat,
): PaidShare | undefined {
  const { paysFor } = order;
  if (!paysFor) return agreedOn(shareCoveredBy(order, flat));

  const paid = billsOfReceiver(order, flat).filter(({ id }) =>
    paysFor.billIds.includes(id),
  );
  // Its bills were stopped, and perhaps others took their place.
  if (paid.length === 0) {
    const [nearest] = sharesToPay(order, flat).sort(
      (a, b) => gapBetween(order, a) - gapBetween(order, b),
    );
    return { ...paysFor, shareMinor: 0, ...nearest };
  }
  const share = { ...paysFor, ...dueFor(order, { ...paysFor, paid }, flat) };
  const gap = gapBetween(order, share);
  if (gap === 0 || share.shareMinor !== share.agreedMinor) return share;
  // A bill that was entered later, or a partner, may explain the rest of it.
  const better = shareCoveredBy(order, flat);
  return better && gapBetween(order, better) < gap ? agreedOn(better) : share;
}

function agreedOn(due: Due | undefined): PaidShare | undefined {
  return due && { ...due, agreedMinor: due.shareMinor };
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
