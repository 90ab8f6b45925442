import { daysBetween, type Day } from '../calendar/day.ts';
import type { BillAnswer } from '../contract/bills.ts';
import type { Entry, EntryContent } from '../contract/entries.ts';
import { phrase, type Phrase } from '../language/index.ts';
import { earlierRecordOf, type Recording } from '../ledger/payments.ts';
import { RuleError } from '../rule-error.ts';
import { expenseOfBill, namesSomeoneGone } from './bill-cost.ts';
import { holdForReview, refusalToGuess, unplacedOn } from './bill-review.ts';
import {
  dayAfterDue,
  dueDaysUntil,
  LONGEST_CATCH_UP_DAYS,
  shownDay,
} from './bill-timing.ts';
import {
  afterLeaving,
  endIfOver,
  type BillSetting,
  type BillTerms,
} from './bill-terms.ts';
import { isStandingOrder, paymentOfOrder } from './standing-orders.ts';

export interface BillProgress<Bill> {
  bill: Bill;
  entries: EntryContent[];
  /** Why the bill's due day could not be posted, so that it now waits for review. */
  obstacle?: RuleError;
}

export interface PostingSetting extends BillSetting {
  /** For a standing order: the recorded payments that could be the same as one of its own. */
  recorded?: Omit<Recording, 'userId'> & { payments: Entry[] };
}

export function isDue({ status, dueDay }: BillTerms, today: Day): boolean {
  return status === 'active' && dueDay <= today;
}

export function asksForAmount(bill: BillTerms, today: Day): boolean {
  const isOpen = bill.amountMinor === null || bill.asksAbout === bill.dueDay;
  return isOpen && isDue(bill, today);
}

/** The next day on which the bill posts or asks, if there is one. */
export function wakingDayOf(bill: BillTerms, today: Day): Day | null {
  if (bill.status !== 'active') return null;
  if (!asksForAmount(bill, today)) return bill.dueDay;
  const { dueDay } = dueDaysUntil(bill, today);
  return dueDay <= (bill.endDay ?? dueDay) ? dueDay : null;
}

function pastPauses<Bill extends BillTerms>(bill: Bill): Bill {
  const [pause, ...pauses] = bill.pauses ?? [];
  if (!pause?.to || bill.dueDay < pause.from) return bill;
  return pastPauses({
    ...bill,
    pauses,
    dueDay: dueDaysUntil(bill, pause.to).dueDay,
  });
}

function advance<Bill extends BillTerms>(bill: Bill, hasPosted: boolean): Bill {
  const { dueDay, lastPostedDay } = bill;
  const isLatest = hasPosted && dueDay > (lastPostedDay ?? '');
  return endIfOver(
    pastPauses({
      ...bill,
      dueDay: dayAfterDue(bill, dueDay),
      lastPostedDay: isLatest ? dueDay : lastPostedDay,
    }),
  );
}

function entryOfBill(
  bill: BillTerms,
  due: { date: Day; amountMinor: number },
  books: BillSetting['books'],
): EntryContent {
  return isStandingOrder(bill)
    ? paymentOfOrder(bill, due)
    : expenseOfBill(bill, due, books);
}

function isLikelyRecorded(
  entry: EntryContent,
  { recorded }: PostingSetting,
): boolean {
  if (entry.kind !== 'settlement' || !recorded) return false;
  const recording = { ...recorded, userId: null };
  return earlierRecordOf(entry, recorded.payments, recording) !== undefined;
}

/** Works through the days that have come, as far as it can. */
export function catchUp<Bill extends BillTerms>(
  unposted: Bill,
  setting: PostingSetting,
): BillProgress<Bill> {
  const { books, today, postedDays } = setting;
  const entries: EntryContent[] = [];
  let bill = unposted;
  while (isDue(bill, today)) {
    const { dueDay: date, amountMinor } = bill;
    if (postedDays.includes(date)) {
      bill = advance(bill, false);
      continue;
    }
    if (namesSomeoneGone(bill, books)) {
      const obstacle = new RuleError(
        'invalid',
        phrase('leaverOnBill', 'Someone on this bill has left'),
      );
      return { bill: afterLeaving(bill), entries, obstacle };
    }
    const unplaced = unplacedOn(bill, books);
    if (unplaced) {
      const held = holdForReview(bill, unplaced.reason, unplaced.userIds);
      return { bill: held, entries, obstacle: refusalToGuess(unplaced, books) };
    }
    if (amountMinor === null || bill.asksAbout === date) break;
    try {
      const entry = entryOfBill(bill, { date, amountMinor }, books);
      if (isLikelyRecorded(entry, setting)) {
        return { bill: { ...bill, asksAbout: date }, entries };
      }
      entries.push(entry);
    } catch (error) {
      if (!(error instanceof RuleError)) throw error;
      return { bill: holdForReview(bill, 'nobody'), entries, obstacle: error };
    }
    bill = advance(bill, true);
  }
  return { bill, entries };
}

/** With nobody there to ask, a long gap waits for the bill's review. */
export function catchUpUnasked<Bill extends BillTerms>(
  unposted: Bill,
  setting: PostingSetting,
): BillProgress<Bill> {
  const { today } = setting;
  if (
    isDue(unposted, today) &&
    !asksForAmount(unposted, today) &&
    daysBetween(unposted.dueDay, today) > LONGEST_CATCH_UP_DAYS
  ) {
    return { bill: holdForReview(unposted, 'behind'), entries: [] };
  }
  return catchUp(unposted, setting);
}

/** What to ask before a review posts days that may have fallen in a pause. */
export function backlogWarning(
  before: BillTerms,
  after: BillTerms,
  setting: BillSetting,
): Phrase | null {
  if (before.review?.wasPaused !== null) return null;
  const { entries } = catchUp(after, setting);
  const [first] = entries;
  return first
    ? phrase(
        'postsBacklog',
        'This posts {count, plural, one {# expense} other {# expenses}}, from {day}. If the bill was paused then, cancel and choose a later next day.',
        { count: entries.length, day: shownDay(first.date, setting.today) },
      )
    : null;
}

export function answerBill<Bill extends BillTerms>(
  bill: Bill,
  { dueDay: date, amountMinor }: BillAnswer,
  { books, today }: Omit<BillSetting, 'postedDays'>,
): BillProgress<Bill> {
  if (!asksForAmount(bill, today) || bill.dueDay !== date) {
    throw new RuleError(
      'conflict',
      phrase(
        'billNotAsking',
        'This bill is not waiting for an amount for that day. It may have been answered already',
      ),
    );
  }
  return {
    bill: advance(bill, amountMinor !== null),
    entries:
      amountMinor === null
        ? []
        : [entryOfBill(bill, { date, amountMinor }, books)],
  };
}
