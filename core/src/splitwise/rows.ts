import type { Day } from '../calendar/day.ts';
import type { EntryContent } from '../contract/entries.ts';
import {
  inJoinOrder,
  payerFields,
  signOf,
  withoutUnused,
} from '../costs/cost.ts';
import type { Category } from '../history/categories.ts';
import { effectOn } from '../ledger/statement.ts';
import { sumOf } from '../sum.ts';

/** One line of a Splitwise file. */
export interface Row {
  date: Day;
  description: string;
  category?: Category;
  isPayment: boolean;
  /** Negative for a refund. */
  costMinor: number;
  /** For each person, what they paid minus their share. These sum to zero. */
  cells: number[];
}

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
 * The entry with exactly the row's effect on every net, if it has any. The file does not say what several payers
 * paid for themselves, so they share the rest of the cost evenly.
 */
export function contentOfRow(
  row: Row,
  userIds: string[],
  joinOrder: string[] = [...new Set(userIds)],
): EntryContent | undefined {
  const { date, description, category } = row;
  const kind = row.costMinor < 0 ? 'refund' : 'expense';
  const amountMinor = Math.abs(row.costMinor);
  const people = inJoinOrder(
    effectsOf(row, userIds).map(([userId, effect]) => ({
      userId,
      lentMinor: effect * signOf(kind),
    })),
    joinOrder,
  );
  const lenders = people.filter(({ lentMinor }) => lentMinor > 0);
  const [lender] = lenders;
  const borrower = people.find(({ lentMinor }) => lentMinor < 0);
  if (!lender || !borrower) return undefined;
  if (row.isPayment && people.length === 2) {
    return {
      kind: 'settlement',
      date,
      fromId: lender.userId,
      toId: borrower.userId,
      amountMinor: lender.lentMinor,
    };
  }

  const restMinor = amountMinor - sumOf(lenders.map((each) => each.lentMinor));
  const ownPartOf = (person: (typeof people)[number]): number =>
    Math.ceil((restMinor - lenders.indexOf(person)) / lenders.length);
  const payers = lenders.map((person) => ({
    userId: person.userId,
    paidMinor: person.lentMinor + ownPartOf(person),
  }));
  const shares = people
    .map((person) => ({
      userId: person.userId,
      shareMinor: person.lentMinor > 0 ? ownPartOf(person) : -person.lentMinor,
    }))
    .filter(({ shareMinor }) => shareMinor > 0);
  return withoutUnused<EntryContent>({
    kind,
    date,
    description,
    category,
    amountMinor,
    ...payerFields(payers),
    splitMethod: 'exact',
    shares,
  });
}

export function rowOf(entry: EntryContent, userIds: string[]): Row {
  const isPayment = entry.kind === 'settlement';
  return {
    date: entry.date,
    description: isPayment ? '' : entry.description,
    isPayment,
    costMinor: entry.amountMinor * (isPayment ? 1 : signOf(entry.kind)),
    cells: userIds.map((userId) => effectOn(entry, userId)),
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
