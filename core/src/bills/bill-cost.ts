import type { Day } from '../calendar/day.ts';
import type { Timetable } from '../calendar/schedule.ts';
import type { BillCost, NewBill, RecurringBill } from '../contract/bills.ts';
import type { CostInput, Participant, SplitInput } from '../contract/costs.ts';
import type { ExpenseContent } from '../contract/expenses.ts';
import { LIMITS } from '../contract/limits.ts';
import { phrase, type Phrase } from '../language/index.ts';
import { RuleError } from '../rule-error.ts';
import { periodOf } from './bill-timing.ts';
import { everybodyIn, findPerson, type Books } from '../costs/books.ts';
import { costFrom } from '../costs/cost-from.ts';
import { inputOf, withoutUnused } from '../costs/cost.ts';
import { residentsOf } from '../costs/residents.ts';
import { requireRooms, splitFrom } from '../costs/sharers.ts';

/** What a bill says of money and people. For everyone who lives here, its participants are only weights. */
export type BillCostInput = Omit<CostInput, 'amountMinor' | 'period'> &
  SplitInput &
  Pick<BillCost, 'amountMinor'>;

type Sharing = Pick<RecurringBill, 'everyone' | 'covers'>;

export function billInputOf(cost: BillCost): BillCostInput {
  const { amountMinor } = cost;
  return { ...inputOf({ ...cost, amountMinor: 0 }), amountMinor };
}

/** The people among its payers. */
export function payerIdsOf({ payerId, payers, potId }: BillCost): string[] {
  const payerIds = payers?.map(({ userId }) => userId) ?? [payerId];
  return payerIds.filter((id) => id !== potId);
}

/** Those whom a bill cannot do without, some of them twice. One for everyone who lives here only weighs its sharers. */
export function peopleOnBill(
  bill: BillCost & Pick<Sharing, 'everyone'>,
): string[] {
  const { everyone, shares, items = [], toId, potId } = bill;
  return [
    ...payerIdsOf(bill),
    ...(toId && toId !== potId ? [toId] : []),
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

export function refuseBill(field: keyof NewBill, reason: Phrase): never {
  throw new RuleError('invalid', reason, { field });
}

function checkCombination(
  input: BillCostInput,
  { everyone, covers }: Sharing,
): void {
  const { amountMinor, splitMethod, payers, original, byRoom, byItems } = input;
  const isByRule = byRoom || byItems || (everyone && splitMethod === 'equal');
  if (input.participants.length === 0 && !isByRule) {
    refuseBill(
      'participants',
      phrase('nobodyChosen', 'Choose at least one person'),
    );
  }
  if (byRoom && !covers) {
    refuseBill(
      'covers',
      phrase('byRoomNeedsPeriod', 'A split by room needs a period'),
    );
  }
  if (byItems && covers) {
    refuseBill(
      'covers',
      phrase(
        'byItemsWithPeriod',
        'A split in proportion to the items takes no period',
      ),
    );
  }
  if (covers && splitMethod === 'exact') {
    refuseBill(
      'covers',
      phrase(
        'periodWithExact',
        'A period goes with an equal split or shares, not exact',
      ),
    );
  }
  if (amountMinor === null && (splitMethod === 'exact' || payers || original)) {
    refuseBill(
      'amountMinor',
      phrase(
        'needsFixedAmount',
        'An exact split, several payers and another currency each need a fixed amount',
      ),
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
  const { amountMinor, byRoom } = input;
  const priced = {
    ...input,
    amountMinor: amountMinor ?? LIMITS.amountMinor,
    everyone: false,
    byRoom: false,
  };
  if (!sharing.everyone && !byRoom) {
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
  if (byRoom) requireRooms(books);
  const splitMethod = byRoom ? 'shares' : input.splitMethod;
  const weights = splitMethod === 'shares' && !byRoom ? input.participants : [];
  const { participants, ...method } = splitFrom(
    { ...input, splitMethod, participants: weights },
    books,
    everybodyIn(books),
  );
  return withoutUnused({
    ...cost,
    ...method,
    byRoom: byRoom || undefined,
    amountMinor,
    participants: undefined,
    shares: participants.map((person) => ({ ...person, shareMinor: 0 })),
  });
}

/** Those who have yet to move in pay nothing, unless the amounts are exact or nobody else would. A period counts its own days. */
function namedSharing(
  { period, participants, splitMethod }: CostInput & SplitInput,
  date: Day,
  { people }: Books,
): Participant[] {
  if (period || splitMethod === 'exact') return participants;
  const residentIds = residentsOf({ date }, people);
  const movedIn = participants.filter(({ userId }) =>
    residentIds.includes(userId),
  );
  return movedIn.length > 0 ? movedIn : participants;
}

/** What a bill posts on one due day. Leavers pass: they are in it for the days on which they lived here. */
export function expenseOfBill(
  bill: BillCost & Sharing & Timetable & Pick<NewBill, 'kind'>,
  { date, amountMinor }: { date: Day; amountMinor: number },
  books: Books,
): ExpenseContent {
  const input = {
    ...billInputOf(bill),
    amountMinor,
    date,
    period: periodOf(bill, date),
  };
  const participants = namedSharing(input, date, books);
  const cost = costFrom({ ...input, participants }, books, everybodyIn(books));
  return { kind: bill.kind === 'refund' ? 'refund' : 'expense', date, ...cost };
}
