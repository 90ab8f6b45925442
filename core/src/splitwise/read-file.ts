import type { Day } from '../calendar/day.ts';
import type {
  ImportOptions,
  ImportPreview,
  ImportProblem,
} from '../contract/imports.ts';
import { LIMITS } from '../contract/limits.ts';
import { formatNet, type MoneyFormat } from '../money/amount-format.ts';
import { RuleError } from '../rule-error.ts';
import { amountReader, findDecimalMark } from './amounts.ts';
import type { Line } from './csv-lines.ts';
import { findDateOrder, readDate } from './dates.ts';
import { CURRENCY_CODE } from './headings.ts';
import { forEachPaced, type Pause } from './pacing.ts';
import {
  descriptionOf,
  readCells,
  readRow,
  type Spelling,
} from './read-row.ts';
import { mostEntriesOf, netsOfRows, type Row } from './rows.ts';
import { cellAt, readTable, type Table } from './table.ts';
import { quoted, readTextCell } from './text-cells.ts';

export interface SplitwiseFile {
  /** In column order, like `nets` and each row's cells. */
  names: string[];
  nets: number[];
  /** Those that move a balance. */
  rows: Row[];
  rowsWithoutEffect: number;
  /** A disagreeing total comes first, then the rows that are left out. */
  problems: ImportProblem[];
  totals: ImportPreview['totals'];
}

export interface Reading extends Omit<ImportOptions, 'people'> {
  /** The flat's currency. Rows in any other are left out. */
  format: MoneyFormat;
  today: Day;
  pause: Pause;
}

/** A row with several payers becomes several entries, so rows alone do not bound an import. */
const MOST_ENTRIES = 2 * LIMITS.importRows;

async function spellingOf(
  { layout, delimiter }: Table,
  lines: Line[],
  { format, today, pause, dateOrder, decimalMark }: Reading,
): Promise<Spelling> {
  const rowByDate = new Map<string, number>();
  const amounts: Pick<Line, 'number' | 'cells'>[] = [];
  const amountPlaces = [layout.cost, ...layout.people];
  await forEachPaced(lines, pause, (line) => {
    const date = cellAt(line, layout.date);
    if (!rowByDate.has(date)) rowByDate.set(date, line.number);
    amounts.push({
      number: line.number,
      cells: amountPlaces.map((place) => cellAt(line, place)),
    });
  });
  const order = dateOrder ?? (await findDateOrder(rowByDate, today, pause));
  const mark =
    decimalMark ??
    (await findDecimalMark(amounts, { ...format, delimiter }, pause));

  const days = new Map<string, Day | undefined>();
  await forEachPaced([...rowByDate.keys()], pause, (cell) => {
    days.set(cell, readDate(cell, order));
  });
  return {
    layout,
    format,
    readCell: amountReader(format, mark),
    readDay: (cell) => days.get(cell),
  };
}

/** Why the file's own totals are not the sum of its rows, if they are not. */
function totalsFault(
  line: Line,
  { names, nets }: SplitwiseFile,
  spelling: Spelling,
): string | undefined {
  const stated = readCells(line, spelling);
  if (typeof stated === 'string')
    return `The file’s totals cannot be read: ${stated}`;
  const differences = stated.flatMap((totalMinor, column) =>
    totalMinor === nets[column]
      ? []
      : [`${formatNet(totalMinor, spelling.format)} for ${names[column]}`],
  );
  return differences.length === 0
    ? undefined
    : `The file’s totals say ${differences.join(', ')}, which is not what its rows add up to`;
}

/** Throws when the file as a whole cannot be read for certain. A faulty row becomes a problem. */
export async function readSplitwiseFile(
  bytes: Uint8Array,
  reading: Reading,
): Promise<SplitwiseFile> {
  const { format, pause } = reading;
  const table = await readTable(bytes, pause);
  const { layout } = table;
  const currencyOf = (line: Line): string =>
    cellAt(line, layout.currency)
      .normalize('NFKC')
      .replace(/\.$/, '')
      .toUpperCase();
  const isOurs = (line: Line): boolean => currencyOf(line) === format.currency;
  const spelling = await spellingOf(table, table.lines.filter(isOurs), reading);

  const names = layout.people.map(
    (place) =>
      readTextCell(cellAt(layout.heading, place), LIMITS.titleLength) ||
      'Unnamed',
  );
  const file: SplitwiseFile = {
    names,
    nets: names.map(() => 0),
    rows: [],
    rowsWithoutEffect: 0,
    problems: [],
    totals: 'absent',
  };
  const problem = (
    kind: ImportProblem['kind'],
    line: Line,
    message: string,
  ): ImportProblem => ({
    kind,
    row: line.number,
    description: descriptionOf(line, layout),
    message,
  });

  let entryCount = 0;
  await forEachPaced(table.lines, pause, (line) => {
    const currency = currencyOf(line);
    if (!isOurs(line)) {
      file.problems.push(
        CURRENCY_CODE.test(currency)
          ? problem(
              'currency',
              line,
              `It is in ${currency}, and this flat counts in ${format.currency}`,
            )
          : problem(
              'row',
              line,
              currency
                ? `${quoted(currency)} is not a currency code`
                : 'It has no currency',
            ),
      );
      return;
    }
    const row = readRow(line, spelling);
    if (typeof row === 'string') file.problems.push(problem('row', line, row));
    else if (!row.cells.some(Boolean)) file.rowsWithoutEffect += 1;
    else {
      file.rows.push(row);
      file.nets = netsOfRows([row], file.nets);
      entryCount += mostEntriesOf(row);
    }
  });
  if (entryCount > MOST_ENTRIES) {
    throw new RuleError(
      'tooLarge',
      `A file can make at most ${MOST_ENTRIES.toLocaleString('en-US')} entries, one for each payer of a row`,
    );
  }

  const ourTotals = table.totals.filter(isOurs);
  const last = ourTotals.pop();
  for (const line of ourTotals)
    file.problems.push(problem('row', line, 'It has no cost'));
  if (last) {
    const fault = totalsFault(last, file, spelling);
    file.totals = fault ? 'differ' : 'agree';
    if (fault) file.problems.unshift(problem('totals', last, fault));
  }
  return file;
}
