import { addDays, type Day } from '../calendar/day.ts';
import { timetableFrom } from '../calendar/schedule.ts';
import type {
  BillCost,
  BillEdit,
  NewBill,
  RecurringBill,
} from '../contract/bills.ts';
import type { Participant } from '../contract/costs.ts';
import { LIMITS } from '../contract/limits.ts';
import { msg, phrase } from '../language/index.ts';
import type { Claim } from '../people/claims.ts';
import { RuleError } from '../rule-error.ts';
import {
  billCostFrom,
  billInputOf,
  namesSomeoneGone,
  peopleOnBill,
  refuseBill,
  type BillCostInput,
} from './bill-cost.ts';
import {
  holdForReview,
  refusalToGuess,
  staysPaused,
  unplacedOn,
} from './bill-review.ts';
import { dueDayProblem, dueDaysUntil, periodOf } from './bill-timing.ts';
import { isStandingOrder, orderTermsFrom } from './standing-orders.ts';
import { mergeCostEdit } from '../costs/cost-edit.ts';
import { everybodyIn, type Books } from '../costs/books.ts';
import { withoutUnused } from '../costs/cost.ts';
import { leaversOn } from '../costs/entry-rules.ts';
import { joinersOf } from '../costs/recount.ts';
import { mergePersonInInput, type PersonMerge } from '../costs/merge-person.ts';
import { periodProblem } from '../costs/period.ts';
import { checkOneWayToShare, SHARING_RULES } from '../costs/sharers.ts';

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

const FIXED_TERMS = ['kind', 'potId', 'fromId', 'toId'] as const;

/** The bill with nothing left of its former cost. */
function withCost<Bill extends BillTerms>(bill: Bill, cost: BillCost): Bill {
  const cleared = Object.keys(billInputOf(bill)).map((name) => [
    name,
    undefined,
  ]);
  return withoutUnused({
    ...bill,
    ...Object.fromEntries(cleared),
    ...cost,
    everyone: bill.everyone,
  });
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

export function endIfOver<Bill extends BillTerms>(bill: Bill): Bill {
  return bill.endDay !== null && bill.dueDay > bill.endDay
    ? { ...bill, status: 'ended', review: null }
    : bill;
}

function newCost(input: NewBill, books: Books): BillCost {
  const { kind, everyone = false, covers = null } = input;
  const { splitMethod = 'equal', participants = [] } = input;
  const description =
    input.description ??
    refuseBill(
      'description',
      phrase('required', '{label} is required', {
        label: { text: msg('Description') },
      }),
    );
  if (kind === 'settlement') {
    return orderTermsFrom({ ...input, description }, books);
  }
  if (input.fromId || input.toId) {
    refuseBill(
      'kind',
      phrase(
        'partiesWithoutOrder',
        'fromId and toId go with the kind "settlement"',
      ),
    );
  }
  checkOneWayToShare(input);
  return billCostFrom(
    { ...input, description, splitMethod, participants },
    { everyone, covers },
    books,
  );
}

export function billFrom(input: NewBill, setting: BillSetting): BillTerms {
  const { everyone = false, covers = null, endDay = null } = input;
  const bill: BillTerms = {
    kind: input.kind ?? 'expense',
    ...newCost(input, setting.books),
    ...timetableFrom(input),
    everyone,
    covers,
    endDay,
    lastPostedDay: null,
    pauses: null,
    status: 'active',
    review: null,
  };
  checkTiming(bill, true, setting);
  if (endIfOver(bill).status === 'ended') {
    refuseBill(
      'endDay',
      phrase('endsBeforeDue', 'A bill cannot end before it is first due'),
    );
  }
  return bill;
}

/** Someone who has left keeps their part of the days that the bill has yet to post, if an edit does not name them. */
function weightsOfLeavers(
  bill: BillTerms,
  edited: BillCostInput,
  { people }: Books,
): Participant[] {
  if (!bill.everyone || !edited.everyone) return [];
  const leaverIds = leaversOn(
    { date: bill.dueDay, period: periodOf(bill, bill.dueDay) },
    people,
  );
  return joinersOf(edited, billInputOf(bill))
    .filter(({ userId }) => leaverIds.includes(userId))
    .map(({ userId, weight = 1 }) => ({
      userId,
      weight: Math.max(1, Math.round(weight)),
    }));
}

function withEditedCost<Bill extends BillTerms>(
  bill: Bill,
  edit: BillEdit,
  books: Books,
): Bill {
  const fixed = FIXED_TERMS.find(
    (name) => edit[name] && edit[name] !== bill[name],
  );
  if (fixed) {
    refuseBill(
      fixed,
      phrase(
        'billTermFixed',
        'A bill keeps its kind and its pot, and a standing order its two ends. Stop it and add another',
      ),
    );
  }
  const {
    amountMinor = bill.amountMinor,
    covers = bill.covers,
    ...rest
  } = edit;
  if (isStandingOrder(bill)) {
    const terms = orderTermsFrom({ ...bill, ...withoutUnused(edit) }, books);
    const isSame = amountMinor === bill.amountMinor;
    return withoutUnused({
      ...bill,
      ...terms,
      ...(!isSame && { paysFor: undefined, asksAbout: undefined }),
    });
  }
  const { amountMinor: _, ...stored } = billInputOf(bill);
  const input = { ...mergeCostEdit(stored, rest), amountMinor };
  input.participants = [
    ...input.participants,
    ...weightsOfLeavers(bill, input, books),
  ];
  const sharing = { everyone: input.everyone ?? false, covers };
  const cost = billCostFrom(input, sharing, books, peopleOnBill(bill));
  return { ...withCost(bill, cost), ...sharing };
}

/** Applies from the next due day on. Saving a bill that waits for review puts it back as it was before. */
export function editBill<Bill extends BillTerms>(
  bill: Bill,
  edit: BillEdit,
  setting: BillSetting,
): Bill {
  const {
    frequency = bill.frequency,
    dueDay = bill.dueDay,
    endDay = bill.endDay,
  } = edit;
  const edited: Bill = {
    ...withEditedCost(bill, edit, setting.books),
    ...timetableFrom({ ...edit, frequency, dueDay }, bill),
    endDay,
    ...(bill.pauses && dueDay !== bill.dueDay && { pauses: null }),
    status: staysPaused(bill) ? 'paused' : 'active',
    review: null,
  };
  checkTiming(edited, edited.dueDay !== bill.dueDay, setting);
  if (bill.status === 'review' && namesSomeoneGone(edited, setting.books)) {
    refuseBill(
      'participants',
      phrase(
        'leaverStaysOnBill',
        'Someone who has left the flat can stay on a bill only for days on which they lived here',
      ),
    );
  }
  const saved = endIfOver(edited);
  const unplaced =
    bill.review && saved.status !== 'ended' && unplacedOn(saved, setting.books);
  if (unplaced) throw refusalToGuess(unplaced, setting.books);
  return saved;
}

function checkRunning({ status }: BillTerms): void {
  if (status === 'review') {
    throw new RuleError(
      'conflict',
      phrase('reviewFirst', 'Review this bill first, and save it'),
    );
  }
  if (status === 'ended') {
    throw new RuleError(
      'conflict',
      phrase('billHasEnded', 'This bill has ended. Edit its end first'),
    );
  }
}

/** A day that it is still asking about stays due. */
export function pauseBill<Bill extends BillTerms>(
  bill: Bill,
  today: Day,
): Bill {
  checkRunning(bill);
  if (bill.status === 'paused' || bill.dueDay > today) {
    return { ...bill, status: 'paused' };
  }
  const pause = { from: addDays(today, 1), to: null };
  return { ...bill, status: 'paused', pauses: [...(bill.pauses ?? []), pause] };
}

/** The days that fell in the pause are not posted. */
export function resumeBill<Bill extends BillTerms>(
  bill: Bill,
  today: Day,
): Bill {
  checkRunning(bill);
  if (bill.status === 'active') return bill;
  const yesterday = addDays(today, -1);
  if (bill.pauses?.at(-1)?.to === null) {
    const pauses = bill.pauses
      .map(({ from, to }) => ({ from, to: to ?? yesterday }))
      .filter(({ from, to }) => from <= to);
    return { ...bill, status: 'active', pauses };
  }
  const { dueDay } = dueDaysUntil(bill, yesterday);
  return endIfOver({ ...bill, status: 'active', dueDay });
}

/** A standing order stops with either party's last day. Any other bill waits for its review. */
export function afterLeaving<Bill extends BillTerms>(bill: Bill): Bill {
  return isStandingOrder(bill)
    ? { ...bill, status: 'ended', review: null }
    : holdForReview(bill, 'left');
}

/** What the claimer's leaving stopped runs again. A standing order that they set up for themselves is not the name's, and ends. */
export function afterTakingBack(
  bill: RecurringBill,
  { nameId, claimedAt, orders = {} }: Claim,
  books: Books,
): RecurringBill {
  if (!peopleOnBill(bill).includes(nameId)) return bill;
  const isClaimers = bill.createdBy === nameId && bill.createdAt >= claimedAt;
  if (isStandingOrder(bill) && isClaimers) return afterLeaving(bill);
  if (namesSomeoneGone(bill, books)) return bill;
  if (bill.review?.reason === 'left') {
    const hasLeaver = books.people.some(
      ({ userId, status }) =>
        status === 'left' && peopleOnBill(bill).includes(userId),
    );
    const status = staysPaused(bill) ? 'paused' : 'active';
    return hasLeaver ? bill : { ...bill, status, review: null };
  }
  const status = orders[bill.id];
  return status && bill.status === 'ended'
    ? endIfOver({ ...bill, status })
    : bill;
}

/** Whether a newcomer would pay no part of this bill as it stands. */
export function leavesOut(bill: BillTerms, userId: string): boolean {
  return (
    bill.status !== 'ended' &&
    !isStandingOrder(bill) &&
    !SHARING_RULES.some((rule) => bill[rule]) &&
    !billInputOf(bill).participants.some((known) => known.userId === userId)
  );
}

/** A split by shares needs their weight, which has the bill's own decimals unless it says otherwise. */
export function addToBill<Bill extends BillTerms>(
  bill: Bill,
  userId: string,
  books: Books,
  {
    weight,
    weightDecimals = bill.weightDecimals ?? 0,
  }: { weight?: number; weightDecimals?: number } = {},
): Bill {
  if (!leavesOut(bill, userId)) return bill;
  if (bill.splitMethod === 'exact') {
    throw new RuleError(
      'conflict',
      phrase(
        'joinsExactBill',
        '“{description}” is split by exact amounts. Edit it to give them theirs',
        { description: bill.description },
      ),
    );
  }
  const input = billInputOf(bill);
  const known = input.weightDecimals ?? 0;
  const decimals = Math.max(known, weightDecimals);
  const scaled = (person: Participant, from: number): Participant => ({
    ...person,
    weight: person.weight && person.weight * 10 ** (decimals - from),
  });
  input.weightDecimals = decimals;
  input.participants = [
    ...input.participants.map((person) => scaled(person, known)),
    scaled({ userId, weight }, weightDecimals),
  ];
  if (
    input.participants.some((person) => (person.weight ?? 0) > LIMITS.weight)
  ) {
    refuseBill(
      'participants',
      phrase(
        'weightsTooFarApart',
        'These shares do not fit beside the others in “{description}”. Use fewer digits',
        { description: bill.description },
      ),
    );
  }
  return withCost(bill, billCostFrom(input, bill, books, peopleOnBill(bill)));
}

export function mergePersonInBill(
  bill: RecurringBill,
  merge: PersonMerge,
  books: Books,
): RecurringBill {
  const renamed = (id: string): string =>
    id === merge.fromId ? merge.intoId : id;
  const createdBy = renamed(bill.createdBy);
  if (isStandingOrder(bill)) {
    const [fromId, toId] = [renamed(bill.fromId), renamed(bill.toId)];
    const order = { ...bill, createdBy, fromId, toId, payerId: fromId };
    return fromId === toId ? afterLeaving(order) : order;
  }
  const { amountMinor, ...named } = billInputOf(bill);
  const input = { ...mergePersonInInput(named, merge), amountMinor };
  return {
    ...withCost(bill, billCostFrom(input, bill, books, everybodyIn(books))),
    createdBy,
    review: bill.review && {
      ...bill.review,
      userIds: bill.review.userIds?.map(renamed),
    },
  };
}
