import { LIMITS } from '../contract/limits.ts';
import { RuleError } from '../rule-error.ts';
import { stretchesOf, textOf, type Line } from './csv-lines.ts';
import { CURRENCY_CODE, layoutOf, type Layout } from './headings.ts';
import type { Pause } from './pacing.ts';

export interface Table {
  delimiter: string;
  layout: Layout;
  /** Everything but the headings, the totals and any title. */
  lines: Line[];
  /** One for each currency. */
  totals: Line[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const NUMBER = /^[^\p{L}\d]*\d\P{L}*$/u;
const WORDS = /^\p{L}\D*$/u;

export function cellAt({ cells }: Line, place: number): string {
  return cells[place] ?? '';
}

function findLayout(text: string): Pick<Table, 'delimiter' | 'layout'> {
  for (const delimiter of DELIMITERS) {
    const [lines = []] = stretchesOf(text, delimiter);
    for (const [index, line] of lines.entries()) {
      const layout = layoutOf(line, lines[index + 1]);
      if (layout) return { delimiter, layout };
    }
  }
  throw new RuleError(
    'invalid',
    text.trim() === ''
      ? 'This file is empty'
      : 'This is not a Splitwise export. It needs the headings Date, Description, Category, Cost and Currency, then one for each person',
  );
}

export function refuseOver(count: number, limit: number, what: string): void {
  if (count > limit) {
    throw new RuleError(
      'tooLarge',
      `A file can have at most ${limit.toLocaleString('en-US')} ${what}`,
    );
  }
}

/** Under other headings the same columns would mean other people. */
function isRepeatedHeading(line: Line, layout: Layout): boolean {
  if (/\d/.test(cellAt(line, layout.date))) return false;
  const isSame = (place: number): boolean =>
    cellAt(line, place) === cellAt(layout.heading, place);
  if (!isSame(layout.cost) && !layoutOf(line)) return false;
  if (line.cells.every((_, place) => isSame(place))) return true;
  throw new RuleError(
    'invalid',
    `Row ${line.number} starts a second table with other headings. Import one export at a time`,
  );
}

/** A column that someone added: words, and never a number. Rows must sum to zero without it. */
function holdsNotes(place: number, lines: Line[]): boolean {
  return (
    !lines.some((line) => NUMBER.test(cellAt(line, place))) &&
    lines.some((line) => WORDS.test(cellAt(line, place)))
  );
}

export async function readTable(
  bytes: Uint8Array,
  pause: Pause,
): Promise<Table> {
  const text = textOf(bytes);
  const { delimiter, layout } = findLayout(text);
  refuseOver(layout.people.length, LIMITS.importPeople, 'people');

  const table: Table = { delimiter, layout, lines: [], totals: [] };
  for (const stretch of stretchesOf(text, delimiter)) {
    for (const line of stretch) {
      const hasCurrency = CURRENCY_CODE.test(cellAt(line, layout.currency));
      const isTitle =
        line.number <= layout.heading.number &&
        !(hasCurrency && /\d/.test(cellAt(line, layout.cost)));
      if (isTitle) continue;
      // An open quote swallows the rows after it, so nothing below it can be trusted.
      if (line.hasBrokenQuotes) {
        throw new RuleError(
          'invalid',
          `Row ${line.number} has a quotation mark that is not closed, or is far too long`,
        );
      }
      if (isRepeatedHeading(line, layout)) continue;
      const isTotals =
        hasCurrency &&
        cellAt(line, layout.category) + cellAt(line, layout.cost) === '';
      (isTotals ? table.totals : table.lines).push(line);
    }
    refuseOver(table.lines.length, LIMITS.importRows, 'rows');
    refuseOver(table.totals.length, LIMITS.importRows, 'rows');
    await pause();
  }
  layout.people = layout.people.filter(
    (place) => !holdsNotes(place, table.lines),
  );
  return table;
}
