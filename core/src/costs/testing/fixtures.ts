import type { Participant, SplitMethod } from '../../contract/costs.ts';
import type { EntryContent } from '../../contract/entries.ts';
import { plainMoneyFormat } from '../../amounts/amount-format.ts';
import type { Books } from '../books.ts';
import { costFrom } from '../cost-from.ts';
import { changeLedger, EMPTY_LEDGER } from '../../ledger/ledger-state.ts';

export const SEEDED = { seed: 2027, numRuns: 300 };
export const JOIN_ORDER = [...'ABCDEFGHIJKLMNOPQRST'];

export const EUR = plainMoneyFormat({ currency: 'EUR', currencyDecimals: 2 });
export const JPY = plainMoneyFormat({ currency: 'JPY', currencyDecimals: 0 });
export const KWD = plainMoneyFormat({ currency: 'KWD', currencyDecimals: 3 });

/** One letter is one person. */
export const among = (names: string): Participant[] =>
  [...names].map((userId) => ({ userId }));

export function booksOf(
  active: string,
  left = '',
  whereabouts: Record<string, Partial<Books['people'][number]>> = {},
): Books {
  const people = [...active, ...left].sort().map((userId) => ({
    userId,
    displayName: userId,
    status: left.includes(userId) ? ('left' as const) : ('active' as const),
    stays: left.includes(userId) ? [] : [{ from: null, to: null }],
    absences: [],
    ...whereabouts[userId],
  }));
  return { people, format: EUR };
}

export function expense(
  payerId: string,
  amountMinor: number,
  participants: Participant[],
  splitMethod: SplitMethod = 'equal',
  date = '2027-01-04',
): EntryContent {
  const cost = costFrom(
    { description: 'Gas', amountMinor, payerId, splitMethod, participants },
    booksOf(JOIN_ORDER.join('')),
  );
  return { kind: 'expense', date, ...cost };
}

export function payment(
  fromId: string,
  toId: string,
  amountMinor: number,
): EntryContent {
  return { kind: 'settlement', date: '2027-01-04', fromId, toId, amountMinor };
}

export function ledgerOf(entries: EntryContent[], start = EMPTY_LEDGER) {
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
