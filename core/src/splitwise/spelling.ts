import type { Day } from '../calendar/day.ts';
import type { ImportOptions } from '../contract/imports.ts';
import type { MoneyFormat } from '../amounts/amount-format.ts';
import type { Category } from '../history/categories.ts';
import { inLanguage, t, type Language } from '../language/index.ts';
import { categoryReader } from './categories.ts';
import { amountReader, DecimalClues, type ReadCell } from './amounts.ts';
import type { Line } from './csv-lines.ts';
import { findDateOrder, readDate } from './dates.ts';
import { FILE_DECIMALS, scaleFor } from './fractions.ts';
import type { Layout } from './headings.ts';
import { forEachPaced, type Pause } from './pacing.ts';
import { cellAt, type Table } from './table.ts';

export interface Reading extends Omit<ImportOptions, 'people'> {
  /** The flat's currency. Rows in any other are left out. */
  format: MoneyFormat;
  today: Day;
  /** For a name or a description that the file lacks. */
  language: Language;
  pause: Pause;
}

/** How one file is written. Amounts are in its own smallest unit, `scale` of which make one of the flat's. */
export interface Spelling {
  layout: Layout;
  format: MoneyFormat;
  scale: number;
  readCell: ReadCell;
  readDay: (cell: string) => Day | undefined;
  readCategory: (cell: string) => Category | undefined;
  /** Describes a row that says nothing of itself. */
  untitled: string;
}

/** Judges by the lines that count, and throws where they leave a doubt that `reading` does not settle. */
export async function spellingOf(
  { layout, delimiter, forEachLine }: Table,
  counts: (line: Line) => boolean,
  { format, today, language, pause, dateOrder, decimalMark }: Reading,
): Promise<Spelling> {
  const rowByDate = new Map<string, number>();
  const clues = new DecimalClues();
  const amountPlaces = [layout.cost, ...layout.people];
  await forEachLine((line) => {
    if (!counts(line)) return;
    const date = cellAt(line, layout.date);
    if (!rowByDate.has(date)) rowByDate.set(date, line.number);
    for (const place of amountPlaces) {
      clues.add(line.number, cellAt(line, place));
    }
  });
  const order = dateOrder ?? (await findDateOrder(rowByDate, today, pause));
  const mark = decimalMark ?? clues.mark(format.decimals, delimiter);

  const days = new Map<string, Day | undefined>();
  await forEachPaced([...rowByDate.keys()], pause, (cell) => {
    days.set(cell, readDate(cell, order));
  });
  const scale = scaleFor(format.decimals);
  const fileFormat = {
    ...format,
    decimals: Math.max(format.decimals, FILE_DECIMALS),
  };
  const [readWhole, readFine] = [
    amountReader(format, mark),
    amountReader(fileFormat, mark),
  ];
  return {
    layout,
    format: fileFormat,
    scale,
    readCell(cell) {
      // The flat's own units first, since the largest amount that can be read is counted in them.
      const amount = readWhole(cell);
      return typeof amount === 'number' ? amount * scale : readFine(cell);
    },
    readDay: (cell) => days.get(cell),
    readCategory: categoryReader(),
    untitled: inLanguage(language, () => t('Imported expense')),
  };
}
