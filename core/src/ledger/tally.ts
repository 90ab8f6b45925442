import type { Entry, EntryContent } from '../contract/entries.ts';
import type { AccountTotals, Debt } from '../contract/ledger.ts';
import { required } from '../rule-error.ts';
import { payersOf, signOf } from '../costs/cost.ts';
import { debtsIn } from './statement.ts';
import { remaindersOf } from '../costs/split.ts';

type Counted = EntryContent & Partial<Pick<Entry, 'deletedAt'>>;

interface Account extends AccountTotals {
  userId: string;
  /** Owed to each earlier account, by its place. Ids as keys would triple what every write stores. */
  owes: number[];
}

/** The sums over a set of entries. Tallies add and subtract, so a change never needs the history. */
export interface Tally {
  /** Deleted entries included. */
  entryCount: number;
  accounts: Account[];
  /** Expenses less refunds, by `YYYY-MM`. */
  months: Record<string, number>;
}

export const EMPTY_TALLY: Tally = { entryCount: 0, accounts: [], months: {} };

const NO_TOTALS: AccountTotals = {
  paidMinor: 0,
  sentMinor: 0,
  sharesMinor: 0,
  receivedMinor: 0,
  remainderMinor: 0,
};
const TOTAL_NAMES = Object.keys(NO_TOTALS) as (keyof AccountTotals)[];

export function monthOf(day: string): string {
  return day.slice(0, 7);
}

function accountIn({ accounts }: Tally, userId: string): Account {
  let account = accounts.find((known) => known.userId === userId);
  if (!account) {
    account = { userId, ...NO_TOTALS, owes: accounts.map(() => 0) };
    accounts.push(account);
  }
  return account;
}

function addDebt(
  debtor: Account,
  creditor: Account,
  amountMinor: number,
): void {
  if (debtor === creditor) return;
  // An account's place is the number of accounts before it.
  const place = creditor.owes.length;
  if (place > debtor.owes.length) addDebt(creditor, debtor, -amountMinor);
  else debtor.owes[place] = required(debtor.owes[place]) + amountMinor;
}

function addSpending(
  { months }: Tally,
  month: string,
  amountMinor: number,
): void {
  months[month] = (months[month] ?? 0) + amountMinor;
  if (months[month] === 0) delete months[month];
}

function post(tally: Tally, entry: Counted, sign: 1 | -1): void {
  tally.entryCount += sign;
  if (entry.deletedAt) return;

  if (entry.kind === 'settlement') {
    const amountMinor = sign * entry.amountMinor;
    const sender = accountIn(tally, entry.fromId);
    const receiver = accountIn(tally, entry.toId);
    sender.sentMinor += amountMinor;
    receiver.receivedMinor += amountMinor;
    addDebt(receiver, sender, amountMinor);
    return;
  }

  const times = sign * signOf(entry.kind);
  addSpending(tally, monthOf(entry.date), times * entry.amountMinor);
  for (const { userId, paidMinor } of payersOf(entry)) {
    accountIn(tally, userId).paidMinor += times * paidMinor;
  }
  const remainders = remaindersOf(entry);
  entry.shares.forEach(({ userId, shareMinor }, place) => {
    const account = accountIn(tally, userId);
    account.sharesMinor += times * shareMinor;
    account.remainderMinor += times * required(remainders[place]);
  });
  for (const { fromId, toId, amountMinor } of debtsIn(entry)) {
    addDebt(
      accountIn(tally, fromId),
      accountIn(tally, toId),
      times * amountMinor,
    );
  }
}

function copyOf({ entryCount, accounts, months }: Tally): Tally {
  return {
    entryCount,
    accounts: accounts.map((account) => ({
      ...account,
      owes: [...account.owes],
    })),
    months: { ...months },
  };
}

export interface EntryChange {
  added?: Counted[];
  removed?: Counted[];
}

/** An edit or a deletion removes the entry as it was and adds it as it is. */
export function tallyEntries(
  { added = [], removed = [] }: EntryChange,
  base: Tally = EMPTY_TALLY,
): Tally {
  const tally = copyOf(base);
  for (const entry of removed) post(tally, entry, -1);
  for (const entry of added) post(tally, entry, 1);
  return tally;
}

export function addTallies(base: Tally, change: Tally): Tally {
  const tally = copyOf(base);
  tally.entryCount += change.entryCount;
  for (const [month, amountMinor] of Object.entries(change.months)) {
    addSpending(tally, month, amountMinor);
  }
  for (const changed of change.accounts) {
    const account = accountIn(tally, changed.userId);
    for (const name of TOTAL_NAMES) account[name] += changed[name];
    changed.owes.forEach((amountMinor, place) => {
      const { userId } = required(change.accounts[place]);
      addDebt(account, accountIn(tally, userId), amountMinor);
    });
  }

  // Drops the people whom no entry names any more.
  const isUsed = tally.accounts.map(
    (account) =>
      TOTAL_NAMES.some((name) => account[name] !== 0) ||
      debtsOf(tally, account.userId).length > 0,
  );
  const keep = (_: unknown, place: number): boolean => required(isUsed[place]);
  tally.accounts = tally.accounts
    .filter(keep)
    .map((account) => ({ ...account, owes: account.owes.filter(keep) }));
  return tally;
}

export function totalsOf({ accounts }: Tally, userId: string): AccountTotals {
  const account = accounts.find((known) => known.userId === userId);
  if (!account) return NO_TOTALS;
  const { userId: _, owes, ...totals } = account;
  return totals;
}

/** Entry by entry, what someone owes each of the others. These add up to the opposite of their net. */
export function debtsOf({ accounts }: Tally, userId: string): Debt[] {
  const own = accounts.find((known) => known.userId === userId);
  if (!own) return [];
  return accounts
    .map((other, place) => ({
      userId: other.userId,
      owedMinor: (own.owes[place] ?? 0) - (other.owes[own.owes.length] ?? 0),
    }))
    .filter(({ owedMinor }) => owedMinor !== 0);
}

/** Paid + sent − shares − received, for everyone whose net is not zero. */
export function netsOf({ accounts }: Tally): Record<string, number> {
  const nets: Record<string, number> = {};
  for (const account of accounts) {
    const { paidMinor, sentMinor, sharesMinor, receivedMinor } = account;
    const netMinor = paidMinor + sentMinor - sharesMinor - receivedMinor;
    if (netMinor !== 0) nets[account.userId] = netMinor;
  }
  return nets;
}
