import { LIMITS } from '../contract/limits.ts';
import { RuleError } from '../rule-error.ts';
import { stretchesOf, textOf, type Line } from './csv-lines.ts';
import {
  CURRENCY_CODE,
  layoutOf,
  refuseSpliit,
  type Layout,
} from './headings.ts';
import type { Pause } from './pacing.ts';

export interface Table {
  delimiter: string;
  layout: Layout;
  /** All but the headings and any title. Each walk parses the text again, since its cells take many times its size. */
  forEachLine(visit: (line: Line) => void): Promise<void>;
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
      refuseSpliit(line);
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

function refuseOver(count: number, limit: number, what: string): void {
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

function isTitle(line: Line, layout: Layout): boolean {
  return (
    line.number <= layout.heading.number &&
    !(
      CURRENCY_CODE.test(cellAt(line, layout.currency)) &&
      /\d/.test(cellAt(line, layout.cost))
    )
  );
}

/** There is one for each currency. */
export function isTotals(line: Line, layout: Layout): boolean {
  return (
    CURRENCY_CODE.test(cellAt(line, layout.currency)) &&
    cellAt(line, layout.category) + cellAt(line, layout.cost) === ''
  );
}

export async function readTable(
  bytes: Uint8Array,
  pause: Pause,
): Promise<Table> {
  const text = textOf(bytes);
  const { delimiter, layout } = findLayout(text);
  refuseOver(layout.people.length, LIMITS.importPeople, 'people');

  async function forEachLine(visit: (line: Line) => void): Promise<void> {
    for (const stretch of stretchesOf(text, delimiter)) {
      for (const line of stretch) {
        if (isTitle(line, layout)) continue;
        // An open quote swallows the rows after it, so nothing below it can be trusted.
        if (line.hasBrokenQuotes) {
          throw new RuleError(
            'invalid',
            `Row ${line.number} has a quotation mark that is not closed, or is far too long`,
          );
        }
        if (!isRepeatedHeading(line, layout)) visit(line);
      }
      await pause();
    }
  }

  const counts = { rows: 0, totals: 0 };
  const withNumbers = new Set<number>();
  const withWords = new Set<number>();
  await forEachLine((line) => {
    const kind = isTotals(line, layout) ? 'totals' : 'rows';
    refuseOver((counts[kind] += 1), LIMITS.importRows, 'rows');
    if (kind === 'totals') return;
    for (const place of layout.people) {
      if (withNumbers.has(place)) continue;
      if (NUMBER.test(cellAt(line, place))) withNumbers.add(place);
      else if (WORDS.test(cellAt(line, place))) withWords.add(place);
    }
  });
  // A column of words, and never a number, holds someone's notes. Rows must sum to zero without it.
  layout.people = layout.people.filter(
    (place) => withNumbers.has(place) || !withWords.has(place),
  );
  return { delimiter, layout, forEachLine };
}
