import Papa from 'papaparse';
import type { Day } from '../calendar/day.ts';
import type { EntryContent } from '../contract/entries.ts';
import { formatAmount, type MoneyFormat } from '../amounts/amount-format.ts';
import { FILE_CATEGORIES } from './categories.ts';
import { distinctNames, type NamedPerson } from './matching.ts';
import { netsOfRows, rowOf } from './rows.ts';
import { guardFormula } from './text-cells.ts';

/** Without it Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';
const NEWLINE = '\r\n';

function csvOf(lines: string[][]): string {
  return lines.length === 0
    ? ''
    : Papa.unparse(lines, { newline: NEWLINE }) + NEWLINE;
}

/** Writes a ledger in Splitwise's layout, piece by piece: the heading, pages of entries, the totals. */
export class SplitwiseWriter {
  /** Of what has been written, in column order. */
  nets: number[];
  readonly #userIds: string[];
  readonly #names: string[];
  readonly #format: MoneyFormat;

  constructor(people: Omit<NamedPerson, 'status'>[], format: MoneyFormat) {
    this.#userIds = people.map(({ userId }) => userId);
    this.#names = distinctNames(people.map(({ displayName }) => displayName));
    this.#format = { ...format, decimalSeparator: '.', groupSeparator: '' };
    this.nets = people.map(() => 0);
  }

  heading(): string {
    const fields = ['Date', 'Description', 'Category', 'Cost', 'Currency'];
    return (
      BYTE_ORDER_MARK +
      csvOf([[...fields, ...this.#names.map(guardFormula)]]) +
      NEWLINE
    );
  }

  entries(entries: EntryContent[]): string {
    return csvOf(
      entries.map((entry) => {
        const row = rowOf(entry, this.#userIds);
        this.nets = netsOfRows([row], this.nets);
        const description =
          entry.kind !== 'settlement'
            ? entry.description
            : `${this.#nameOf(entry.fromId)} paid ${this.#nameOf(entry.toId)}`;
        return [
          row.date,
          guardFormula(description),
          entry.kind === 'settlement'
            ? 'Payment'
            : FILE_CATEGORIES[entry.category ?? 'other'],
          this.#amount(row.costMinor),
          ...this.#amountCells(row.cells),
        ];
      }),
    );
  }

  totals(today: Day): string {
    return (
      NEWLINE +
      csvOf([[today, 'Total balance', '', '', ...this.#amountCells(this.nets)]])
    );
  }

  #nameOf(userId: string): string {
    return this.#names[this.#userIds.indexOf(userId)] ?? '';
  }

  #amountCells(amounts: number[]): string[] {
    return [
      this.#format.currency,
      ...amounts.map((amount) => this.#amount(amount)),
    ];
  }

  #amount(amountMinor: number): string {
    return (
      (amountMinor < 0 ? '-' : '') + formatAmount(amountMinor, this.#format)
    );
  }
}
