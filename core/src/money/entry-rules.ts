import type { Member } from '../contract/flats.ts';
import type {
  Cost,
  CostInput,
  Entry,
  Expense,
  ExpenseEdit,
  ExpenseVersion,
  Participant,
  PlannedPayment,
  SplitMethod,
} from '../contract/ledger.ts';
import { RuleError } from '../rule-error.ts';
import type { MoneyFormat } from './amount-format.ts';
import { splitAmount } from './split.ts';
import { netsOf, tallyEntries, type EntryChange } from './tally.ts';

export type Person = Pick<Member, 'userId' | 'status'>;

/** Everyone who is or was in the flat, in join order, and how its amounts are written. */
export interface Books {
  people: Person[];
  format: MoneyFormat;
}

/** Who is acting, and who the admin is. */
export interface Authority {
  userId: string;
  adminId: string;
}

export function mayChangeCost(
  { createdBy }: { createdBy: string },
  { userId, adminId }: Authority,
): boolean {
  return userId === createdBy || userId === adminId;
}

export function mayRecordOrVoid(
  { fromId, toId }: Omit<PlannedPayment, 'amountMinor'>,
  { userId, adminId }: Authority,
): boolean {
  return [fromId, toId, adminId].includes(userId);
}

export function findPerson<Known extends Person>(
  people: Known[],
  userId: string,
  field?: string,
): Known {
  const person = people.find((known) => known.userId === userId);
  if (!person) {
    throw new RuleError('missing', 'That person is not in this flat', {
      field,
    });
  }
  return person;
}

export function peopleIn({
  payerId,
  shares,
}: Pick<Cost, 'payerId' | 'shares'>): string[] {
  return [payerId, ...shares.map(({ userId }) => userId)];
}

function checkPeople(
  { payerId, participants }: CostInput,
  people: Person[],
  allowedLeavers: string[],
): void {
  const check = (userId: string, field: string): void => {
    const { status } = findPerson(people, userId, field);
    if (status === 'left' && !allowedLeavers.includes(userId)) {
      throw new RuleError(
        'invalid',
        'Someone who has left the flat cannot be included',
        { field },
      );
    }
  };
  check(payerId, 'payerId');
  for (const { userId } of participants) check(userId, 'participants');
}

/** Checks who is named, and works out the shares. */
export function costFrom(
  input: CostInput,
  { people, format }: Books,
  allowedLeavers: string[] = [],
): Cost {
  checkPeople(input, people, allowedLeavers);
  const { description, amountMinor, payerId, splitMethod } = input;
  const joinOrder = people.map(({ userId }) => userId);
  const shares = splitAmount(input, joinOrder, format);
  return { description, amountMinor, payerId, splitMethod, shares };
}

/** What a method reads from the participants, whatever their order. */
function splitKey(method: SplitMethod, participants: Participant[]): string {
  const parts = participants.map(
    ({ userId, shareMinor, weight }) =>
      `${userId} ${{ equal: 1, exact: shareMinor, shares: weight }[method]}`,
  );
  return [method, ...parts.sort()].join();
}

/** Keeps what the edit does not name. The stored shares stay unless the amount or the split changed. */
export function editCost(
  cost: Cost,
  edit: Partial<CostInput>,
  books: Books,
  allowedLeavers: string[],
): Cost {
  const {
    description = cost.description,
    amountMinor = cost.amountMinor,
    payerId = cost.payerId,
    splitMethod = cost.splitMethod,
    participants = cost.shares,
  } = edit;
  const edited = costFrom(
    { description, amountMinor, payerId, splitMethod, participants },
    books,
    allowedLeavers,
  );
  const isSameSplit =
    amountMinor === cost.amountMinor &&
    splitKey(splitMethod, participants) ===
      splitKey(cost.splitMethod, cost.shares);
  return isSameSplit ? { ...edited, shares: cost.shares } : edited;
}

export function versionOf(expense: ExpenseVersion): ExpenseVersion {
  const { description, amountMinor, payerId, splitMethod, shares, date } =
    expense;
  return { description, amountMinor, payerId, splitMethod, shares, date };
}

/** Leavers whom the expense already names may stay in it. */
export function editExpense(
  expense: Expense,
  edit: ExpenseEdit,
  books: Books,
): ExpenseVersion {
  return {
    ...editCost(expense, edit, books, peopleIn(expense)),
    date: edit.date ?? expense.date,
  };
}

export function editedFields(
  before: ExpenseVersion,
  after: ExpenseVersion,
): (keyof ExpenseVersion)[] {
  const plain = (
    ['description', 'amountMinor', 'payerId', 'date', 'splitMethod'] as const
  ).filter((field) => before[field] !== after[field]);
  const sharesDiffer = (['exact', 'shares'] as const).some(
    (reading) =>
      splitKey(reading, before.shares) !== splitKey(reading, after.shares),
  );
  return sharesDiffer ? [...plain, 'shares'] : plain;
}

/** A leaver is not there to see their net move, so such a change asks first. */
export function leaversAffected<Known extends Person>(
  change: EntryChange,
  people: Known[],
): Known[] {
  const moved = netsOf(tallyEntries(change));
  return people.filter(
    ({ userId, status }) => status === 'left' && userId in moved,
  );
}

/** The expense whose split someone would reuse: the latest of that description, or else the last that they added. */
export function lastSplitFor(
  entries: Entry[],
  { userId, description }: { userId: string; description: string },
): Expense | undefined {
  const wanted = description.trim().toLowerCase();
  const expenses = entries
    .filter(
      (entry): entry is Expense => entry.kind === 'expense' && !entry.deletedAt,
    )
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  return (
    expenses.find((expense) => expense.description.toLowerCase() === wanted) ??
    expenses.find(
      ({ createdBy, billId, importId }) =>
        createdBy === userId && !billId && !importId,
    )
  );
}
