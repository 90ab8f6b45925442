import type { ImportPreview, ImportProblem } from '../contract/imports.ts';
import { LIMITS } from '../contract/limits.ts';
import { formatNet } from '../amounts/amount-format.ts';
import {
  inLanguage,
  phrase,
  say,
  shown,
  t,
  type Phrase,
} from '../language/index.ts';
import type { Line } from './csv-lines.ts';
import { hasFractions, roundRow } from './fractions.ts';
import { CURRENCY_CODE, type Layout } from './headings.ts';
import { readCells, readRow } from './read-row.ts';
import { netsOfRows, type Row } from './rows.ts';
import { spellingOf, type Reading, type Spelling } from './spelling.ts';
import { cellAt, isTotals, readTable } from './table.ts';
import { excerptOf, readTextCell } from './text-cells.ts';

export interface SplitwiseFile {
  /** In column order, like `nets` and each row's cells. */
  names: string[];
  nets: number[];
  /** Those that move a balance. */
  rows: Row[];
  rowsWithoutEffect: number;
  /** A disagreeing total comes first, then the rows that are left out. */
  problems: RowProblem[];
  totals: ImportPreview['totals'];
}

interface Fault extends Pick<ImportProblem, 'kind'> {
  reason: Phrase;
}

type RowProblem = Fault & Pick<ImportProblem, 'row' | 'description'>;

function currencyOf(line: Line, layout: Layout): string {
  return cellAt(line, layout.currency)
    .normalize('NFKC')
    .replace(/\.$/, '')
    .toUpperCase();
}

function currencyFault(currency: string, ours: string): Fault {
  if (CURRENCY_CODE.test(currency)) {
    return {
      kind: 'currency',
      reason: phrase(
        'rowOtherCurrency',
        'It is in {currency}, and this flat counts in {ours}',
        { currency, ours },
      ),
    };
  }
  return {
    kind: 'row',
    reason: currency
      ? phrase('rowBadCurrency', '“{cell}” is not a currency code', {
          cell: excerptOf(currency),
        })
      : phrase('rowNoCurrency', 'It has no currency'),
  };
}

/** The row as the file has it, or why it is left out. */
function judgeLine(
  line: Line,
  spelling: Spelling,
  { format, fractions }: Reading,
): Row | Fault {
  const currency = currencyOf(line, spelling.layout);
  if (currency !== format.currency) {
    return currencyFault(currency, format.currency);
  }
  const row = readRow(line, spelling);
  if ('code' in row) return { kind: 'row', reason: row };
  return fractions !== 'round' && hasFractions(row, spelling.scale)
    ? {
        kind: 'fraction',
        reason: phrase(
          'rowNotWhole',
          'Its amounts are not whole, and {currency} has no decimals',
          { currency },
        ),
      }
    : row;
}

/** Why the file's own totals are not the sum of its rows, if they are not. */
function totalsFault(
  line: Line,
  spelling: Spelling,
  names: string[],
  sums: number[],
): Phrase | undefined {
  const stated = readCells(line, spelling);
  if (!Array.isArray(stated)) {
    return phrase(
      'totalsUnreadable',
      'The file’s totals cannot be read: {reason}',
      { reason: shown(stated.code, () => say(stated)) },
    );
  }
  const differences = stated.flatMap((totalMinor, column) =>
    totalMinor === sums[column]
      ? []
      : { name: names[column] ?? '', totalMinor },
  );
  if (differences.length === 0) return undefined;
  const totals = shown(differences, (all) =>
    all
      .map(({ name, totalMinor }) =>
        t('{amount} for {name}|a person’s total in a file', {
          name,
          amount: formatNet(totalMinor, spelling.format),
        }),
      )
      .join(', '),
  );
  return phrase(
    'totalsDiffer',
    'The file’s totals say {totals}, which is not what its rows add up to',
    { totals },
  );
}

/** Throws when the file as a whole cannot be read for certain. A faulty row becomes a problem. */
export async function readSplitwiseFile(
  bytes: Uint8Array,
  reading: Reading,
): Promise<SplitwiseFile> {
  const { format, pause } = reading;
  const table = await readTable(bytes, pause);
  const { layout } = table;
  const isOurs = (line: Line): boolean =>
    currencyOf(line, layout) === format.currency;
  const spelling = await spellingOf(
    table,
    (line) => isOurs(line) && !isTotals(line, layout),
    reading,
  );

  const names = layout.people.map(
    (place) =>
      readTextCell(cellAt(layout.heading, place), LIMITS.titleLength) ||
      inLanguage(reading.language, () => t('Unnamed|a person')),
  );
  const file: SplitwiseFile = {
    names,
    nets: names.map(() => 0),
    rows: [],
    rowsWithoutEffect: 0,
    problems: [],
    totals: 'absent',
  };
  const problemAt = (line: Line, fault: Fault): RowProblem => ({
    ...fault,
    row: line.number,
    description: readTextCell(
      cellAt(line, layout.description) || line.cells.filter(Boolean).join(' '),
      LIMITS.titleLength,
    ),
  });

  let unroundedNets = file.nets;
  let totals: Line | undefined;
  await table.forEachLine((line) => {
    if (isTotals(line, layout)) {
      if (!isOurs(line)) return;
      // Only the last is the file's sum.
      if (totals) {
        file.problems.push(
          problemAt(totals, {
            kind: 'row',
            reason: phrase('rowNoCost', 'It has no cost'),
          }),
        );
      }
      totals = line;
      return;
    }
    const verdict = judgeLine(line, spelling, reading);
    if ('kind' in verdict) {
      file.problems.push(problemAt(line, verdict));
      return;
    }
    const row = roundRow(verdict, spelling.scale);
    unroundedNets = netsOfRows([verdict], unroundedNets);
    file.nets = netsOfRows([row], file.nets);
    if (row.cells.some(Boolean)) file.rows.push(row);
    else file.rowsWithoutEffect += 1;
  });

  if (totals) {
    const reason = totalsFault(totals, spelling, names, unroundedNets);
    file.totals = reason ? 'differ' : 'agree';
    if (reason) {
      file.problems.unshift(problemAt(totals, { kind: 'totals', reason }));
    }
  }
  return file;
}
