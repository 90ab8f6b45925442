import type { Participant, SplitMethod } from '../../contract/ledger.ts';
import { plainMoneyFormat } from '../amount-format.ts';
import { changeLedger, EMPTY_LEDGER } from '../ledger-state.ts';
import { splitAmount } from '../split.ts';
import type { Posting } from '../tally.ts';

export const SEEDED = { seed: 2027, numRuns: 300 };
export const JOIN_ORDER = [...'ABCDEFGHIJKLMNOPQRST'];

export const EUR = plainMoneyFormat({ currency: 'EUR', currencyDecimals: 2 });
export const JPY = plainMoneyFormat({ currency: 'JPY', currencyDecimals: 0 });
export const KWD = plainMoneyFormat({ currency: 'KWD', currencyDecimals: 3 });

/** One letter is one person. */
export const among = (names: string): Participant[] =>
  [...names].map((userId) => ({ userId }));

export function booksOf(active: string, left = '') {
  const people = [...active, ...left].sort().map((userId) => ({
    userId,
    status: left.includes(userId) ? ('left' as const) : ('active' as const),
  }));
  return { people, format: EUR };
}

export function expense(
  payerId: string,
  amountMinor: number,
  participants: Participant[],
  splitMethod: SplitMethod = 'equal',
  date = '2027-01-04',
): Posting {
  const shares = splitAmount(
    { amountMinor, splitMethod, participants },
    JOIN_ORDER,
    EUR,
  );
  return { kind: 'expense', date, payerId, amountMinor, splitMethod, shares };
}

export function payment(
  fromId: string,
  toId: string,
  amountMinor: number,
): Posting {
  return { kind: 'settlement', date: '2027-01-04', fromId, toId, amountMinor };
}

export function ledgerOf(entries: Posting[], start = EMPTY_LEDGER) {
  return entries.reduce(
    (ledger, entry) => changeLedger(ledger, { added: [entry] }, JOIN_ORDER),
    start,
  );
}

export function balancesOf(nets: number[]) {
  return nets.map((netMinor, place) => ({
    userId: JOIN_ORDER[place]!,
    netMinor,
  }));
}
