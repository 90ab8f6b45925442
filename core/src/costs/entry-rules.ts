import { addMonths, type Day } from '../calendar/day.ts';
import type { DaySpan } from '../contract/costs.ts';
import type {
  Entry,
  EntryContent,
  Expense,
  Settlement,
} from '../contract/entries.ts';
import type { ExpenseContent } from '../contract/expenses.ts';
import { livedHereDuring } from '../people/index.ts';
import type { Books, Person } from './books.ts';
import { netsOf, tallyEntries, type EntryChange } from '../ledger/tally.ts';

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

export type EntryOrigin = Pick<
  Entry,
  'id' | 'flatId' | 'createdBy' | 'createdAt'
> &
  Partial<Pick<Expense, 'billId' | 'importId'>>;

export type EntryOf<Content extends EntryContent> =
  Content extends ExpenseContent ? Expense : Settlement;

/** Every entry begins here. */
export function entryFrom<Content extends EntryContent>(
  content: Content,
  { billId = null, importId = null, ...origin }: EntryOrigin,
): EntryOf<Content> {
  const { id, flatId, createdBy, createdAt } = origin;
  const record = { id, flatId, createdBy, createdAt, importId };
  const entry = { ...content, ...record, deletedAt: null, deletedBy: null };
  return (content.kind === 'settlement'
    ? { ...entry, ...(billId && { billId }) }
    : { ...entry, editedAt: null, billId }) as unknown as EntryOf<Content>;
}

/** The leavers whom an expense may name: its date lies in a stay of theirs, or its period overlaps one. */
export function leaversOn(
  { date, period }: { date: Day; period?: DaySpan | null },
  people: Books['people'],
): string[] {
  const spans = [{ from: date, to: date }, ...(period ? [period] : [])];
  return people
    .filter(
      (person) =>
        person.status === 'left' &&
        spans.some((span) => livedHereDuring(person, span)),
    )
    .map(({ userId }) => userId);
}

/** So far from today that the year or the month is probably mistyped. */
export function isFarOff(date: Day, today: Day): boolean {
  return date > addMonths(today, 2) || date <= addMonths(today, -12);
}

/** A leaver is not there to see their net or stake move, so such a change asks first. */
export function leaversAffected<Known extends Person>(
  change: EntryChange,
  people: Known[],
): Known[] {
  const tally = tallyEntries(change);
  const moved = [undefined, ...Object.keys(tally.potAccounts)].flatMap(
    (potId) => Object.keys(netsOf(tally, potId)),
  );
  return people.filter(
    ({ userId, status }) => status === 'left' && moved.includes(userId),
  );
}

/** An expense that counts, and so one that a refund can be made from. */
export function isSpending(entry: Entry): boolean {
  return entry.kind === 'expense' && !entry.deletedAt && !entry.evensCents;
}

/** The expense whose split someone would reuse: the latest of that description, or else the last that they added. */
export function lastSplitFor(
  entries: Entry[],
  { userId, description }: { userId: string; description: string },
): Expense | undefined {
  const wanted = description.trim().toLowerCase();
  const expenses = entries
    .filter(
      (entry): entry is Expense => isSpending(entry) && !('byItems' in entry),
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
