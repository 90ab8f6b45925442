import type { Day } from '../calendar/day.ts';
import type { Timetable } from '../calendar/schedule.ts';
import type { BillCost, NewBill, RecurringBill } from '../contract/bills.ts';
import type { Cost, CostInput, Participant } from '../contract/costs.ts';
import type { ExpenseContent } from '../contract/expenses.ts';
import { LIMITS } from '../contract/limits.ts';
import { livesHereOn } from '../people/presence.ts';
import { RuleError } from '../rule-error.ts';
import { periodOf } from './bill-timing.ts';
import {
  costFrom,
  findPerson,
  splitFrom,
  type Books,
} from '../costs/cost-from.ts';
import { inputOf, withoutUnused } from '../costs/cost.ts';
import { residentsDuring } from '../costs/residents.ts';

/** What a bill says of money and people. For everyone who lives here, its participants are only weights. */
export type BillCostInput = Omit<CostInput, 'amountMinor' | 'period'> &
  Pick<BillCost, 'amountMinor'>;

type Sharing = Pick<RecurringBill, 'everyone' | 'covers'>;

export function billInputOf(cost: BillCost): BillCostInput {
  const { amountMinor } = cost;
  return { ...inputOf({ ...cost, amountMinor: 0 }), amountMinor };
}

export function payerIdsOf({ payerId, payers }: BillCost): string[] {
  return payers?.map(({ userId }) => userId) ?? [payerId];
}

/** Those whom a bill cannot do without, some of them twice. One for everyone who lives here only weighs its sharers. */
export function peopleOnBill(
  bill: BillCost & Pick<Sharing, 'everyone'>,
): string[] {
  const { everyone, shares, items = [] } = bill;
  return [
    ...payerIdsOf(bill),
    ...(everyone ? [] : shares.map(({ userId }) => userId)),
    ...items.flatMap(({ userIds }) => userIds),
  ];
}

/**
 * Whether a payer has left by the next due day, or a sharer before any day that it is for. It goes by the last day
 * and not by the status, which follows only at midnight: rent on the 1st must not race that.
 */
export function namesSomeoneGone(
  bill: BillCost & Sharing & Timetable,
  { people }: Books,
): boolean {
  const isGoneBy = (day: Day) => (userId: string) => {
    const { status, stays = [] } = findPerson(people, userId);
    const lastDay = stays.at(-1)?.to;
    return lastDay ? lastDay < day : status === 'left';
  };
  const { dueDay } = bill;
  return (
    payerIdsOf(bill).some(isGoneBy(dueDay)) ||
    peopleOnBill(bill).some(isGoneBy(periodOf(bill, dueDay)?.from ?? dueDay))
  );
}

export function refuseBill(field: keyof NewBill, message: string): never {
  throw new RuleError('invalid', message, { field });
}

function checkCombination(
  { amountMinor, splitMethod, payers, original, participants }: BillCostInput,
  { everyone, covers }: Sharing,
): void {
  if (everyone && splitMethod === 'exact') {
    refuseBill(
      'splitMethod',
      'A bill for everyone who lives here is split equally or by shares',
    );
  }
  if (participants.length === 0 && !(everyone && splitMethod === 'equal')) {
    refuseBill('participants', 'Choose at least one person');
  }
  if (covers && splitMethod === 'exact') {
    refuseBill(
      'covers',
      'A period goes with an equal split or shares, not exact',
    );
  }
  if (amountMinor === null && (splitMethod === 'exact' || payers || original)) {
    refuseBill(
      'amountMinor',
      'An exact split, several payers and another currency each need a fixed amount',
    );
  }
}

/** Checks a bill's cost as an expense's is checked, apart from what is only known on the day. */
export function billCostFrom(
  input: BillCostInput,
  sharing: Sharing,
  books: Books,
  allowedLeavers: string[] = [],
): BillCost {
  checkCombination(input, sharing);
  const { amountMinor } = input;
  const priced = { ...input, amountMinor: amountMinor ?? LIMITS.amountMinor };
  if (!sharing.everyone) {
    const cost = costFrom(priced, books, allowedLeavers);
    const shares = cost.shares.map((share) =>
      amountMinor === null ? { ...share, shareMinor: 0 } : share,
    );
    return { ...cost, amountMinor, shares };
  }

  const anyone = books.people.filter(({ status }) => status === 'active');
  const cost = costFrom(
    { ...priced, splitMethod: 'equal', participants: anyone },
    books,
    allowedLeavers,
  );
  const weights = input.splitMethod === 'shares' ? input.participants : [];
  const { participants, ...method } = splitFrom(
    { ...input, participants: weights },
    books,
    everybodyIn(books),
  );
  return withoutUnused({
    ...cost,
    ...method,
    amountMinor,
    participants: undefined,
    shares: participants.map((person) => ({ ...person, shareMinor: 0 })),
  });
}

export function everybodyIn({ people }: Books): string[] {
  return people.map(({ userId }) => userId);
}

/** Whoever lives here on a day of the period, or without one, on the date. */
function residentsSharing(
  { period, participants }: CostInput,
  date: Day,
  { people }: Books,
): Participant[] {
  const span = period ?? { from: date, to: date };
  const residents = residentsDuring(span, participants, people);
  if (residents.length === 0) {
    refuseBill('dueDay', 'Nobody lives here on the days that this bill is for');
  }
  return residents;
}

/** Those who have yet to move in pay nothing, unless the amounts are exact or nobody else would. A period counts its own days. */
function namedSharing(
  { period, participants, splitMethod }: CostInput,
  date: Day,
  { people }: Books,
): Participant[] {
  if (period || splitMethod === 'exact') return participants;
  const movedIn = participants.filter(({ userId }) =>
    livesHereOn(findPerson(people, userId), date),
  );
  return movedIn.length > 0 ? movedIn : participants;
}

/** A bill's cost on one due day. Leavers pass: they are in it for the days on which they lived here. */
export function costOnDueDay(
  input: CostInput,
  { everyone, date }: { everyone: boolean; date: Day },
  books: Books,
): Cost {
  const sharing = everyone ? residentsSharing : namedSharing;
  const participants = sharing(input, date, books);
  return costFrom({ ...input, participants }, books, everybodyIn(books));
}

export function expenseOfBill(
  bill: BillCost & Sharing & Timetable,
  { date, amountMinor }: { date: Day; amountMinor: number },
  books: Books,
): ExpenseContent {
  const period = periodOf(bill, date);
  const input = { ...billInputOf(bill), amountMinor, period };
  const cost = costOnDueDay(input, { everyone: bill.everyone, date }, books);
  return { kind: 'expense', date, ...cost };
}
