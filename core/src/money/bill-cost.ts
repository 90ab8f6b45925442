import type { Day } from '../calendar/day.ts';
import type { Timetable } from '../calendar/schedule.ts';
import type { BillCost, RecurringBill } from '../contract/bills.ts';
import type {
  CostInput,
  CostPeriod,
  ExpenseContent,
  Participant,
} from '../contract/ledger.ts';
import { LIMITS } from '../contract/limits.ts';
import { RuleError } from '../rule-error.ts';
import { periodOf } from './bill-timing.ts';
import { costFrom, findPerson, type Books } from './cost-from.ts';
import { inputOf, withoutUnused } from './cost.ts';
import { countedDays } from './period.ts';

/** What a bill says of money and people. `everyone` has no participants. */
export type BillCostInput = Omit<CostInput, 'amountMinor' | 'period'> &
  Pick<BillCost, 'amountMinor'>;

type Sharing = Pick<RecurringBill, 'everyone' | 'covers'>;

export function billInputOf(cost: BillCost): BillCostInput {
  const { amountMinor } = cost;
  return { ...inputOf({ ...cost, amountMinor: 0 }), amountMinor };
}

/** Those whom a bill names itself, some of them twice. */
export function peopleOnBill(cost: BillCost): string[] {
  const { payerId, payers = [], shares, items = [] } = cost;
  return [
    payerId,
    ...[...payers, ...shares].map(({ userId }) => userId),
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
  const { payerId, payers = [], dueDay } = bill;
  const payerIds = [payerId, ...payers.map(({ userId }) => userId)];
  return (
    payerIds.some(isGoneBy(dueDay)) ||
    peopleOnBill(bill).some(isGoneBy(periodOf(bill, dueDay)?.from ?? dueDay))
  );
}

/** In join order: whoever lives here on a day of the period, or without one, on the date. */
function residentsFor(
  { date, period }: { date: Day; period?: CostPeriod },
  people: Books['people'],
): Participant[] {
  const { from, to } = period ?? { from: date, to: date };
  return people
    .filter(
      (person) => countedDays(person, { from, to, count: 'lived' }).length > 0,
    )
    .map(({ userId }) => ({ userId }));
}

function refuse(field: string, message: string): never {
  throw new RuleError('invalid', message, { field });
}

function checkCombination(
  { amountMinor, splitMethod, payers, original, participants }: BillCostInput,
  { everyone, covers }: Sharing,
): void {
  if (everyone && splitMethod !== 'equal') {
    refuse(
      'splitMethod',
      'A bill for everyone who lives here is split equally',
    );
  }
  if (!everyone && participants.length === 0) {
    refuse('participants', 'Choose at least one person');
  }
  if (covers && splitMethod === 'exact') {
    refuse('covers', 'A period goes with an equal split or shares, not exact');
  }
  if (amountMinor === null && (splitMethod === 'exact' || payers || original)) {
    refuse(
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
  const anyone = books.people.filter(({ status }) => status === 'active');
  const cost = costFrom(
    {
      ...input,
      amountMinor: amountMinor ?? LIMITS.amountMinor,
      participants: sharing.everyone ? anyone : input.participants,
    },
    books,
    allowedLeavers,
  );
  if (sharing.everyone) {
    const open = { amountMinor, shares: [], participants: undefined };
    return withoutUnused({ ...cost, ...open });
  }
  const shares = cost.shares.map((share) =>
    amountMinor === null ? { ...share, shareMinor: 0 } : share,
  );
  return { ...cost, amountMinor, shares };
}

/** What a bill posts for a due day. Leavers pass: they are in it for the days on which they lived here. */
export function expenseOfBill(
  bill: BillCost & Sharing & Timetable,
  { date, amountMinor }: { date: Day; amountMinor: number },
  books: Books,
): ExpenseContent {
  const period = periodOf(bill, date);
  const input = { ...billInputOf(bill), amountMinor, period };
  if (bill.everyone) {
    input.participants = residentsFor({ date, period }, books.people);
    if (input.participants.length === 0) {
      refuse('dueDay', 'Nobody lives here on the days that this bill is for');
    }
  }
  const everybody = books.people.map(({ userId }) => userId);
  return { kind: 'expense', date, ...costFrom(input, books, everybody) };
}
