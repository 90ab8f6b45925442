import { addDays, type Day } from '../calendar/day.ts';
import { timetableFrom } from '../calendar/schedule.ts';
import type {
  BillCost,
  BillEdit,
  BillReview,
  NewBill,
  RecurringBill,
} from '../contract/bills.ts';
import { RuleError } from '../rule-error.ts';
import {
  billCostFrom,
  billInputOf,
  everybodyIn,
  namesSomeoneGone,
  peopleOnBill,
  refuseBill,
  type BillCostInput,
} from './bill-cost.ts';
import { dueDayProblem, dueDaysUntil, periodOf } from './bill-timing.ts';
import { mergeCostEdit, withoutEchoes } from '../costs/cost-edit.ts';
import { periodProblem, type Books } from '../costs/cost-from.ts';
import { withoutUnused } from '../costs/cost.ts';
import { mergePersonInInput, type PersonMerge } from '../costs/merge-person.ts';
import { averageWeight, withWeightsFrom } from '../costs/residents.ts';

/** The part of a bill that its rules read and change. */
export type BillTerms = Omit<
  RecurringBill,
  'id' | 'flatId' | 'createdBy' | 'createdAt'
>;

export interface BillSetting {
  books: Books;
  today: Day;
  /** Of the bill's expenses that are not deleted. No day is posted twice. */
  postedDays: Day[];
}

const NO_EXTRAS = {
  payers: undefined,
  weightDecimals: undefined,
  participants: undefined,
  items: undefined,
  original: undefined,
} satisfies Partial<BillCost>;

function withCost<Bill extends object>(
  bill: Bill,
  cost: BillCost,
): Bill & BillCost {
  return withoutUnused({ ...bill, ...NO_EXTRAS, ...cost });
}

function checkTiming(
  bill: BillTerms,
  isMoved: boolean,
  { postedDays, today }: BillSetting,
): void {
  const problem = isMoved && dueDayProblem(bill.dueDay, postedDays, today);
  if (problem) refuseBill('dueDay', problem);
  const period = periodOf(bill, bill.dueDay);
  const tooLong = period && periodProblem(period);
  if (tooLong) refuseBill('covers', tooLong);
}

export function staysPaused({ status, review }: Partial<BillTerms>): boolean {
  return review?.wasPaused ?? status === 'paused';
}

export function endIfOver<Bill extends BillTerms>(bill: Bill): Bill {
  return bill.endDay !== null && bill.dueDay > bill.endDay
    ? { ...bill, status: 'ended', review: null }
    : bill;
}

export function billFrom(input: NewBill, setting: BillSetting): BillTerms {
  const { everyone = false, covers = null, endDay = null } = input;
  const { splitMethod = 'equal', participants = [] } = input;
  const bill: BillTerms = {
    ...billCostFrom(
      { ...input, splitMethod, participants },
      { everyone, covers },
      setting.books,
    ),
    ...timetableFrom(input),
    everyone,
    covers,
    endDay,
    lastPostedDay: null,
    status: 'active',
    review: null,
  };
  checkTiming(bill, true, setting);
  if (endIfOver(bill).status === 'ended') {
    refuseBill('endDay', 'A bill cannot end before it is first due');
  }
  return bill;
}

function editedCostInput(
  bill: BillTerms,
  { amountMinor = bill.amountMinor, ...edit }: BillEdit,
  everyone: boolean,
): BillCostInput {
  const { amountMinor: _, ...stored } = billInputOf(bill);
  const input = { ...mergeCostEdit(stored, edit), amountMinor };
  if (!everyone) return input;
  if (stored.splitMethod === 'exact') {
    input.splitMethod = edit.splitMethod ?? 'equal';
  }
  // A leaver's weight stays, for their last days and for whoever follows them.
  return { ...input, participants: withWeightsFrom(input, stored) };
}

/**
 * A client that does not know `everyone` names people on every save. It has chosen them only if it leaves out someone
 * who lives here and whom it could see: in a split by shares, those with a weight.
 */
function staysForEveryone(
  { everyone, shares }: BillTerms,
  { participants, splitMethod }: BillEdit,
  { people }: Books,
): boolean {
  if (!everyone || !participants) return everyone;
  const isIn = (list: { userId: string }[], id: string): boolean =>
    list.some(({ userId }) => userId === id);
  return (
    splitMethod !== 'exact' &&
    people.every(
      ({ userId, status }) =>
        status === 'left' ||
        isIn(participants, userId) ||
        (shares.length > 0 && !isIn(shares, userId)),
    )
  );
}

/** Applies from the next due day on. Saving a bill that waits for review puts it back as it was before. */
export function editBill<Bill extends BillTerms>(
  bill: Bill,
  sent: BillEdit,
  setting: BillSetting,
): Bill {
  const edit = sent.everyone === undefined ? withoutEchoes(bill, sent) : sent;
  const {
    frequency = bill.frequency,
    dueDay = bill.dueDay,
    everyone = staysForEveryone(bill, edit, setting.books),
    covers = bill.covers,
    endDay = bill.endDay,
  } = edit;
  const sharing = { everyone, covers };
  const edited: Bill = {
    ...withCost(
      bill,
      billCostFrom(
        editedCostInput(bill, edit, everyone),
        sharing,
        setting.books,
        peopleOnBill(bill),
      ),
    ),
    ...timetableFrom({ ...edit, frequency, dueDay }, bill),
    ...sharing,
    endDay,
    status: staysPaused(bill) ? 'paused' : 'active',
    review: null,
  };
  checkTiming(edited, edited.dueDay !== bill.dueDay, setting);
  if (bill.status === 'review' && namesSomeoneGone(edited, setting.books)) {
    refuseBill(
      'participants',
      'Someone who has left the flat can stay on a bill only for days on which they lived here',
    );
  }
  return endIfOver(edited);
}

function checkRunning({ status }: BillTerms): void {
  if (status === 'review') {
    throw new RuleError('conflict', 'Review this bill first, and save it');
  }
  if (status === 'ended') {
    throw new RuleError('conflict', 'This bill has ended. Edit its end first');
  }
}

export function pauseBill<Bill extends BillTerms>(bill: Bill): Bill {
  checkRunning(bill);
  return { ...bill, status: 'paused' };
}

/** The days that fell in the pause are not posted. */
export function resumeBill<Bill extends BillTerms>(
  bill: Bill,
  today: Day,
): Bill {
  checkRunning(bill);
  if (bill.status === 'active') return bill;
  const { dueDay } = dueDaysUntil(bill, addDays(today, -1));
  return endIfOver({ ...bill, status: 'active', dueDay });
}

/** The days that pass during a review stay due, unless the bill was paused. */
export function holdForReview<Bill extends BillTerms>(
  bill: Bill,
  reason: BillReview['reason'],
): Bill {
  if (bill.status === 'ended') return bill;
  const { wasPaused = bill.status === 'paused' } = bill.review ?? {};
  return { ...bill, status: 'review', review: { reason, wasPaused } };
}

/** Whether a newcomer would pay no part of this bill as it stands. */
export function leavesOut(bill: BillTerms, userId: string): boolean {
  return (
    bill.status !== 'ended' &&
    !bill.everyone &&
    !billInputOf(bill).participants.some((known) => known.userId === userId)
  );
}

/** In a split by shares they get the average weight. */
export function addToBill<Bill extends BillTerms>(
  bill: Bill,
  userId: string,
  books: Books,
): Bill {
  if (!leavesOut(bill, userId)) return bill;
  if (bill.splitMethod === 'exact') {
    throw new RuleError(
      'conflict',
      `“${bill.description}” is split by exact amounts. Edit it to give them theirs`,
    );
  }
  const input = billInputOf(bill);
  input.participants.push({
    userId,
    weight: averageWeight(input.participants),
  });
  return withCost(bill, billCostFrom(input, bill, books, peopleOnBill(bill)));
}

export function mergePersonInBill(
  bill: RecurringBill,
  merge: PersonMerge,
  books: Books,
): RecurringBill {
  const { amountMinor, ...named } = billInputOf(bill);
  const input = { ...mergePersonInInput(named, merge), amountMinor };
  return {
    ...withCost(bill, billCostFrom(input, bill, books, everybodyIn(books))),
    createdBy: bill.createdBy === merge.fromId ? merge.intoId : bill.createdBy,
  };
}
