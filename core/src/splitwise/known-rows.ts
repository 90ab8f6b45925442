import type { EntryContent } from '../contract/entries.ts';
import { LIMITS } from '../contract/limits.ts';
import { nameKeysOf, type MatchedName } from './matching.ts';
import { effectsOf, rowOf, type Row } from './rows.ts';
import { tidyText } from './text-cells.ts';

/** How many of something the flat has, so that two identical rows are two. */
interface Stock {
  count: number;
}

/** An entry that an import made, and a row of the file that would make it again. */
export interface Overlap<Imported> {
  row: Row;
  entry: Imported;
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

function keysOfEntry(entry: EntryContent, memberIds: string[]): string[] {
  const row = rowOf(entry, memberIds);
  row.description = tidyText(row.description, LIMITS.titleLength);
  return entryKeysOf(row, effectsKeyOf(row, memberIds));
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

type Digest = (text: string) => string;

/** What an import remembers of a row. Its description may name people, so only a digest of it is kept. */
export function traceOf({ category, ...row }: Row, digest: Digest): Row {
  return { ...row, description: row.isPayment ? '' : digest(row.description) };
}

/**
 * Which rows of a file a flat already has. The file has no ids, so a row is known by its content, in any of four
 * ways: imported under the same names (however they are matched now), imported for the same members (whatever they
 * are called now), equal to an entry in the ledger (as the flat's own export is), or to an imported entry as it arrived.
 *
 * It holds only digests of the file's rows, so that its size does not depend on the flat's history.
 */
export class KnownRows<Imported> {
  readonly #stocks = new Map<string, Stock>();
  readonly #rows: { row: Row; same: Stock[]; alike: Stock[] }[] = [];
  readonly #arrivals = new Map<Stock | undefined, Imported[]>();
  readonly #labels: ReturnType<typeof labelsOf>;
  readonly #digest: Digest;

  constructor(people: MatchedName[], digest: Digest) {
    this.#labels = labelsOf(people);
    this.#digest = digest;
  }

  /** The file's rows come first, then what the flat has. */
  lookFor(row: Row): void {
    const effects = effectsKeyOf(row, this.#labels.ids);
    const stocks = [
      ...importKeysOf(traceOf(row, this.#digest), this.#labels.names, effects),
      ...entryKeysOf(row, effects),
    ].map((key) => {
      const digest = this.#digest(key);
      const stock = this.#stocks.get(digest) ?? { count: 0 };
      this.#stocks.set(digest, stock);
      return stock;
    });
    this.#rows.push({ row, same: stocks.slice(0, 3), alike: stocks.slice(3) });
  }

  addTraces(traces: Row[], people: MatchedName[]): void {
    const { names, ids } = labelsOf(people);
    for (const trace of traces) {
      this.#add(importKeysOf(trace, names, effectsKeyOf(trace, ids)));
    }
  }

  addEntries(entries: EntryContent[], memberIds: string[]): void {
    for (const entry of entries) this.#add(keysOfEntry(entry, memberIds));
  }

  /** An imported entry, and what it said before any edit. */
  addArrival(
    entry: Imported,
    content: EntryContent,
    memberIds: string[],
  ): void {
    for (const key of keysOfEntry(content, memberIds).slice(0, 2)) {
      const stock = this.#stocks.get(this.#digest(key));
      if (!stock) continue;
      const entries = this.#arrivals.get(stock);
      if (entries) entries.push(entry);
      else this.#arrivals.set(stock, [entry]);
    }
  }

  /** Uses up what it recognises, so it is called once. */
  sift(): {
    newRows: Row[];
    lookalikeRows: number;
    overlaps: Overlap<Imported>[];
  } {
    const rowByEntry = new Map<Imported, Row>();
    const pair = (row: Row, stock: Stock | undefined): boolean => {
      const entries = this.#arrivals.get(stock) ?? [];
      let entry = entries.pop();
      while (entry && rowByEntry.has(entry)) entry = entries.pop();
      if (entry) rowByEntry.set(entry, row);
      return entry !== undefined;
    };

    const unpaired: [Row, Stock | undefined][] = [];
    const unknown = this.#rows.filter(({ row, same, alike }) => {
      const isPaired = pair(row, same[2]);
      const wasImported = take(same.slice(0, 2));
      const isKnown = take(same.slice(2)) || wasImported || isPaired;
      if (isKnown) take(alike);
      if (wasImported && !isPaired) unpaired.push([row, alike[0]]);
      return !isKnown;
    });
    // Their names stood for other people then, so only their outlines still agree.
    for (const [row, outline] of unpaired) pair(row, outline);
    return {
      newRows: unknown.map(({ row }) => row),
      lookalikeRows: unknown.filter(({ alike }) => take(alike)).length,
      overlaps: [...rowByEntry].map(([entry, row]) => ({ entry, row })),
    };
  }

  #add(keys: string[]): void {
    for (const key of keys) {
      const stock = this.#stocks.get(this.#digest(key));
      if (stock) stock.count += 1;
    }
  }
}
