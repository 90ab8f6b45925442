import type { Entry, EntryContent } from '../contract/entries.ts';
import type { AccountTotals, Debt } from '../contract/ledger.ts';
import { signOf } from '../costs/cost.ts';
import {
  addAccounts,
  copyAccounts,
  debtsAmong,
  netsAmong,
  postToAccounts,
  totalsAmong,
  type Account,
} from './accounts.ts';
import { roundingsIn } from './even-cents.ts';

type Counted = EntryContent & Partial<Pick<Entry, 'deletedAt'>>;

/** Without the keys whose sum is zero. */
type Sums = Record<string, number>;

/** The sums over a set of entries, of any books. Tallies add and subtract, so a change never needs the history. */
export interface Tally {
  /** Deleted entries included. */
  entryCount: number;
  /** The flat's own books. */
  accounts: Account[];
  /** Each pot's books, by its id. */
  potAccounts: Record<string, Account[]>;
  /** Expenses less refunds, pots' too, by `YYYY-MM`. */
  months: Sums;
  /** What each person's shares in the flat's own books exceed their exact fractions by, in millionths of a minor unit. */
  roundings: Sums;
}

export const EMPTY_TALLY: Tally = {
  entryCount: 0,
  accounts: [],
  potAccounts: {},
  months: {},
  roundings: {},
};

export function monthOf(day: string): string {
  return day.slice(0, 7);
}

function addTo(sums: Sums, key: string, amount: number): void {
  sums[key] = (sums[key] ?? 0) + amount;
  if (sums[key] === 0) delete sums[key];
}

function addSums(base: Sums, change: [string, number][]): Sums {
  const sums = { ...base };
  for (const [key, amount] of change) addTo(sums, key, amount);
  return sums;
}

function accountsOf(tally: Tally, potId?: string): Account[] {
  return potId ? (tally.potAccounts[potId] ?? []) : tally.accounts;
}

function post(tally: Tally, entry: Counted, sign: 1 | -1): void {
  tally.entryCount += sign;
  if (entry.deletedAt) return;
  postToAccounts(accountsOf(tally, entry.potId), entry, sign);
  if (entry.kind === 'settlement') return;

  const times = sign * signOf(entry.kind);
  addTo(tally.months, monthOf(entry.date), times * entry.amountMinor);
  if (entry.potId) return;
  for (const [userId, rounding] of roundingsIn(entry)) {
    addTo(tally.roundings, userId, times * rounding);
  }
}

export interface EntryChange {
  added?: Counted[];
  removed?: Counted[];
}

/** An edit or a deletion removes the entry as it was and adds it as it is. Pots that it leaves alone keep their identity. */
export function tallyEntries(
  { added = [], removed = [] }: EntryChange,
  base: Tally = EMPTY_TALLY,
): Tally {
  const tally: Tally = {
    entryCount: base.entryCount,
    accounts: copyAccounts(base.accounts),
    potAccounts: base.potAccounts,
    months: { ...base.months },
    roundings: { ...base.roundings },
  };
  const potIds = [...removed, ...added].flatMap(({ potId }) => potId ?? []);
  for (const potId of new Set(potIds)) {
    const accounts = copyAccounts(accountsOf(base, potId));
    tally.potAccounts = { ...tally.potAccounts, [potId]: accounts };
  }
  for (const entry of removed) post(tally, entry, -1);
  for (const entry of added) post(tally, entry, 1);
  return tally;
}

export function addTallies(base: Tally, change: Tally): Tally {
  let { potAccounts } = base;
  for (const [potId, changed] of Object.entries(change.potAccounts)) {
    const accounts = addAccounts(accountsOf(base, potId), changed);
    potAccounts = { ...potAccounts, [potId]: accounts };
  }
  return {
    entryCount: base.entryCount + change.entryCount,
    accounts: addAccounts(base.accounts, change.accounts),
    potAccounts,
    months: addSums(base.months, Object.entries(change.months)),
    roundings: addSums(base.roundings, Object.entries(change.roundings)),
  };
}

/** Where two people get one id, their sums are added. */
export function renameInTally(
  tally: Tally,
  renamed: (userId: string) => string,
): Tally {
  const inAccounts = (accounts: Account[]): Account[] =>
    addAccounts(
      [],
      accounts.map((each) => ({ ...each, userId: renamed(each.userId) })),
    );
  return {
    ...tally,
    accounts: inAccounts(tally.accounts),
    potAccounts: Object.fromEntries(
      Object.entries(tally.potAccounts).map(([potId, accounts]) => [
        potId,
        inAccounts(accounts),
      ]),
    ),
    roundings: addSums(
      {},
      Object.entries(tally.roundings).map(([id, sum]) => [renamed(id), sum]),
    ),
  };
}

export function totalsOf(
  tally: Tally,
  userId: string,
  potId?: string,
): AccountTotals {
  return totalsAmong(accountsOf(tally, potId), userId);
}

/** Entry by entry, what someone owes each of the others. These add up to the opposite of their net. */
export function debtsOf(tally: Tally, userId: string, potId?: string): Debt[] {
  return debtsAmong(accountsOf(tally, potId), userId);
}

/** Paid + sent − shares − received, for every party whose net is not zero. */
export function netsOf(tally: Tally, potId?: string): Sums {
  return netsAmong(accountsOf(tally, potId));
}
