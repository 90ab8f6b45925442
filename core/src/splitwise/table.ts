import { LIMITS } from '../contract/limits.ts';
import { phrase } from '../language/index.ts';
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

const TOO_MANY_PEOPLE = phrase(
  'importTooManyPeople',
  'A file can have at most {most, number} people',
  { most: LIMITS.importPeople },
);
const TOO_MANY_ROWS = phrase(
  'importTooManyRows',
  'A file can have at most {most, number} rows',
  { most: LIMITS.importRows },
);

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
      ? phrase('importEmpty', 'This file is empty')
      : phrase(
          'importNoHeadings',
          'This is not a Splitwise export. It needs the headings Date, Description, Category, Cost and Currency, then one for each person',
        ),
  );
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
    phrase(
      'importSecondTable',
      'Row {row} starts a second table with other headings. Import one export at a time',
      { row: line.number },
    ),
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
  if (layout.people.length > LIMITS.importPeople) {
    throw new RuleError('tooLarge', TOO_MANY_PEOPLE);
  }

  async function forEachLine(visit: (line: Line) => void): Promise<void> {
    for (const stretch of stretchesOf(text, delimiter)) {
      for (const line of stretch) {
        if (isTitle(line, layout)) continue;
        // An open quote swallows the rows after it, so nothing below it can be trusted.
        if (line.hasBrokenQuotes) {
          throw new RuleError(
            'invalid',
            phrase(
              'importOpenQuote',
              'Row {row} has a quotation mark that is not closed, or is far too long',
              { row: line.number },
            ),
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
    if ((counts[kind] += 1) > LIMITS.importRows) {
      throw new RuleError('tooLarge', TOO_MANY_ROWS);
    }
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
