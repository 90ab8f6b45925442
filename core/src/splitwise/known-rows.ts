import type { EntryContent } from '../contract/entries.ts';
import { LIMITS } from '../contract/limits.ts';
import { nameKeysOf, type MatchedName } from './matching.ts';
import { effectsOf, rowOf, type Row } from './rows.ts';
import { tidyText } from './text-cells.ts';

/** How many of something the flat has, so that two identical rows are two. */
interface Stock {
  count: number;
}

/** Uses up one of each. True when any was there. */
function take(stocks: Stock[]): boolean {
  const left = stocks.filter(({ count }) => count > 0);
  for (const stock of left) stock.count -= 1;
  return left.length > 0;
}

/** A payment's description only repeats the names, in the language of the export. */
function outlineOf({ date, costMinor, isPayment, description }: Row): string {
  return `${date} ${costMinor} ${isPayment ? '' : description}`;
}

/** The same whatever the order of the columns, and whoever else has one. */
function effectsKeyOf(row: Row, people: string[]): string {
  return effectsOf(row, people)
    .map((effect) => effect.join('\t'))
    .sort()
    .join('\n');
}

/** The row as an entry would have it, and what is left of that without its people, and without its description. */
function entryKeysOf(row: Row, effects: string): string[] {
  return [
    `entry ${outlineOf(row)}\n${effects}`,
    `outline ${outlineOf(row)}`,
    `effects ${row.date} ${row.costMinor}\n${effects}`,
  ];
}

function importKeysOf(row: Row, names: string[], effects: string): string[] {
  return [
    `names ${outlineOf(row)}\n${effectsKeyOf(row, names)}`,
    `members ${outlineOf(row)}\n${effects}`,
  ];
}

function labelsOf(people: MatchedName[]): { names: string[]; ids: string[] } {
  const names = nameKeysOf(people.map(({ name }) => name));
  return {
    names,
    ids: people.map(({ userId }, column) => userId ?? `new ${names[column]}`),
  };
}

/**
 * Which rows of a file a flat already has. The file has no ids, so a row is known by its content, in any of three
 * ways: imported under the same names (however they are matched now), imported for the same members (whatever they
 * are called now), or equal to an entry in the ledger (as the flat's own export is).
 *
 * It holds only digests of the file's rows, so that its size does not depend on the flat's history.
 */
export class KnownRows {
  readonly #stocks = new Map<string, Stock>();
  readonly #rows: { row: Row; same: Stock[]; alike: Stock[] }[] = [];
  readonly #labels: ReturnType<typeof labelsOf>;
  readonly #digest: (key: string) => string;

  constructor(people: MatchedName[], digest: (key: string) => string) {
    this.#labels = labelsOf(people);
    this.#digest = digest;
  }

  /** The file's rows come first, then what the flat has. */
  lookFor(row: Row): void {
    const effects = effectsKeyOf(row, this.#labels.ids);
    const stocks = [
      ...importKeysOf(row, this.#labels.names, effects),
      ...entryKeysOf(row, effects),
    ].map((key) => {
      const digest = this.#digest(key);
      const stock = this.#stocks.get(digest) ?? { count: 0 };
      this.#stocks.set(digest, stock);
      return stock;
    });
    this.#rows.push({ row, same: stocks.slice(0, 3), alike: stocks.slice(3) });
  }

  addImported(rows: Row[], people: MatchedName[]): void {
    const { names, ids } = labelsOf(people);
    for (const row of rows) {
      this.#add(importKeysOf(row, names, effectsKeyOf(row, ids)));
    }
  }

  addEntries(entries: EntryContent[], memberIds: string[]): void {
    for (const entry of entries) {
      const row = rowOf(entry, memberIds);
      row.description = tidyText(row.description, LIMITS.titleLength);
      this.#add(entryKeysOf(row, effectsKeyOf(row, memberIds)));
    }
  }

  /** Uses up what it recognises, so it is called once. */
  sift(): { newRows: Row[]; lookalikeRows: number } {
    const unknown = this.#rows.filter(({ same, alike }) => {
      const isKnown = take(same);
      if (isKnown) take(alike);
      return !isKnown;
    });
    return {
      newRows: unknown.map(({ row }) => row),
      lookalikeRows: unknown.filter(({ alike }) => take(alike)).length,
    };
  }

  #add(keys: string[]): void {
    for (const key of keys) {
      const stock = this.#stocks.get(this.#digest(key));
      if (stock) stock.count += 1;
    }
  }
}
