import type { EntryContent } from '../contract/entries.ts';
import type { AccountTotals, Debt } from '../contract/ledger.ts';
import { payersOf, signOf } from '../costs/cost.ts';
import { remaindersOf } from '../costs/split.ts';
import { required } from '../rule-error.ts';
import { debtsIn } from './statement.ts';

/** One party's sums in one set of books. In a pot's books, the pot is a party too. */
export interface Account extends AccountTotals {
  userId: string;
  /** Owed to each earlier account, by its place. Ids as keys would triple what every write stores. */
  owes: number[];
}

const NO_TOTALS: AccountTotals = {
  paidMinor: 0,
  sentMinor: 0,
  sharesMinor: 0,
  receivedMinor: 0,
  remainderMinor: 0,
};
const TOTAL_NAMES = Object.keys(NO_TOTALS) as (keyof AccountTotals)[];

/** Finds a party's account, and opens one if they have none. */
function finderIn(accounts: Account[]): (userId: string) => Account {
  const byId = new Map(accounts.map((account) => [account.userId, account]));
  return (userId) => {
    let account = byId.get(userId);
    if (!account) {
      account = { userId, ...NO_TOTALS, owes: accounts.map(() => 0) };
      accounts.push(account);
      byId.set(userId, account);
    }
    return account;
  };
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

export function copyAccounts(accounts: Account[]): Account[] {
  return accounts.map((account) => ({ ...account, owes: [...account.owes] }));
}

/** Changes the accounts in place. */
export function postToAccounts(
  accounts: Account[],
  entry: EntryContent,
  sign: 1 | -1,
): void {
  const accountOf = finderIn(accounts);
  if (entry.kind === 'settlement') {
    const amountMinor = sign * entry.amountMinor;
    const sender = accountOf(entry.fromId);
    const receiver = accountOf(entry.toId);
    sender.sentMinor += amountMinor;
    receiver.receivedMinor += amountMinor;
    addDebt(receiver, sender, amountMinor);
    return;
  }

  const times = sign * signOf(entry.kind);
  for (const { userId, paidMinor } of payersOf(entry)) {
    accountOf(userId).paidMinor += times * paidMinor;
  }
  const remainders = remaindersOf(entry);
  entry.shares.forEach(({ userId, shareMinor }, place) => {
    const account = accountOf(userId);
    account.sharesMinor += times * shareMinor;
    account.remainderMinor += times * required(remainders[place]);
  });
  for (const { fromId, toId, amountMinor } of debtsIn(entry)) {
    addDebt(accountOf(fromId), accountOf(toId), times * amountMinor);
  }
}

/** Leaves out the parties whom no entry names any more. */
export function addAccounts(base: Account[], change: Account[]): Account[] {
  const accounts = copyAccounts(base);
  const accountOf = finderIn(accounts);
  for (const changed of change) {
    const account = accountOf(changed.userId);
    for (const name of TOTAL_NAMES) account[name] += changed[name];
    changed.owes.forEach((amountMinor, place) => {
      const { userId } = required(change[place]);
      addDebt(account, accountOf(userId), amountMinor);
    });
  }

  const isUsed = accounts.map(
    (account) =>
      TOTAL_NAMES.some((name) => account[name] !== 0) ||
      debtsAmong(accounts, account.userId).length > 0,
  );
  const keep = (_: unknown, place: number): boolean => required(isUsed[place]);
  return accounts
    .filter(keep)
    .map((account) => ({ ...account, owes: account.owes.filter(keep) }));
}

export function totalsAmong(
  accounts: Account[],
  userId: string,
): AccountTotals {
  const account = accounts.find((known) => known.userId === userId);
  if (!account) return NO_TOTALS;
  const { userId: _, owes, ...totals } = account;
  return totals;
}

export function debtsAmong(accounts: Account[], userId: string): Debt[] {
  const own = accounts.find((known) => known.userId === userId);
  if (!own) return [];
  return accounts
    .map((other, place) => ({
      userId: other.userId,
      owedMinor: (own.owes[place] ?? 0) - (other.owes[own.owes.length] ?? 0),
    }))
    .filter(({ owedMinor }) => owedMinor !== 0);
}

export function netsAmong(accounts: Account[]): Record<string, number> {
  const nets: Record<string, number> = {};
  for (const account of accounts) {
    const { paidMinor, sentMinor, sharesMinor, receivedMinor } = account;
    const netMinor = paidMinor + sentMinor - sharesMinor - receivedMinor;
    if (netMinor !== 0) nets[account.userId] = netMinor;
  }
  return nets;
}
