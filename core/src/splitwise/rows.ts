import type { Day } from '../calendar/day.ts';
import type { Expense, Settlement } from '../contract/ledger.ts';
import { effectOn } from '../money/statement.ts';
import { sumOf } from '../sum.ts';

/** One line of a Splitwise file. */
export interface Row {
  date: Day;
  description: string;
  isPayment: boolean;
  costMinor: number;
  /** For each person, what they paid minus their share. These sum to zero. */
  cells: number[];
}

/** What a ledger entry says, without who made it and when. */
export type Booking =
  | Pick<
      Expense,
      | 'kind'
      | 'date'
      | 'description'
      | 'amountMinor'
      | 'payerId'
      | 'splitMethod'
      | 'shares'
    >
  | Pick<Settlement, 'kind' | 'date' | 'amountMinor' | 'fromId' | 'toId'>;

/** The cells that are not zero, by person. Columns that belong to one person are added up. */
export function effectsOf(
  { cells }: Row,
  people: string[],
): [string, number][] {
  const effects = new Map<string, number>();
  people.forEach((person, column) => {
    const cell = cells[column];
    if (cell) effects.set(person, (effects.get(person) ?? 0) + cell);
  });
  return [...effects].filter(([, effect]) => effect !== 0);
}

/**
 * Entries with exactly the row's effect on every net. The file does not say who owes which of several payers,
 * so debts fill the payers in column order, and the payers share the rest of the cost evenly.
 */
export function bookingsOf(
  row: Row,
  userIds: string[],
  joinOrder: string[] = userIds,
): Booking[] {
  const { date, description } = row;
  const effects = effectsOf(row, userIds);
  const payers = effects.filter(([, effect]) => effect > 0);
  const debts = effects
    .filter(([, effect]) => effect < 0)
    .map(([userId, effect]) => ({ userId, leftMinor: -effect }));
  const restMinor = row.costMinor - sumOf(payers.map(([, lent]) => lent));

  return payers.flatMap(([payerId, lentMinor], place): Booking[] => {
    let openMinor = lentMinor;
    const shares = debts.flatMap((debt) => {
      const shareMinor = Math.min(debt.leftMinor, openMinor);
      debt.leftMinor -= shareMinor;
      openMinor -= shareMinor;
      return shareMinor > 0 ? [{ userId: debt.userId, shareMinor }] : [];
    });
    if (row.isPayment) {
      return shares.map(({ userId, shareMinor }) => ({
        kind: 'settlement',
        date,
        fromId: payerId,
        toId: userId,
        amountMinor: shareMinor,
      }));
    }

    const spare = restMinor % payers.length;
    const ownMinor =
      (restMinor - spare) / payers.length + (place < spare ? 1 : 0);
    if (ownMinor > 0) shares.push({ userId: payerId, shareMinor: ownMinor });
    shares.sort(
      (a, b) => joinOrder.indexOf(a.userId) - joinOrder.indexOf(b.userId),
    );
    return [
      {
        kind: 'expense',
        date,
        description,
        amountMinor: lentMinor + ownMinor,
        payerId,
        splitMethod: 'exact',
        shares,
      },
    ];
  });
}

/** The most entries that `bookingsOf` makes of a row. */
export function mostEntriesOf({ isPayment, cells }: Row): number {
  return isPayment
    ? Math.max(cells.filter(Boolean).length - 1, 0)
    : cells.filter((cell) => cell > 0).length;
}

export function rowOf(booking: Booking, userIds: string[]): Row {
  const isPayment = booking.kind === 'settlement';
  return {
    date: booking.date,
    description: isPayment ? '' : booking.description,
    isPayment,
    costMinor: booking.amountMinor,
    cells: userIds.map((userId) => effectOn(booking, userId)),
  };
}

/** Each column's sum. */
export function netsOfRows(rows: Row[], start: number[]): number[] {
  return start.map((net, column) =>
    rows.reduce((sum, { cells }) => sum + (cells[column] ?? 0), net),
  );
}

export function datesOf(rows: Row[]): { first: Day; last: Day } | null {
  const start = rows[0]?.date;
  if (start === undefined) return null;
  const dates = { first: start, last: start };
  for (const { date } of rows) {
    if (date < dates.first) dates.first = date;
    if (date > dates.last) dates.last = date;
  }
  return dates;
}
