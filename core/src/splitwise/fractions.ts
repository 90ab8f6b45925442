import { sumOf } from '../sum.ts';
import type { Row } from './rows.ts';

/** Splitwise counts hundredths in every currency, also in one that has no decimals. */
export const FILE_DECIMALS = 2;

/** How many of the file's smallest units make one of the flat's. */
export function scaleFor(decimals: number): number {
  return 10 ** Math.max(FILE_DECIMALS - decimals, 0);
}

export function hasFractions(
  { costMinor, cells }: Row,
  scale: number,
): boolean {
  return costMinor % scale !== 0 || cells.some((cell) => cell % scale !== 0);
}

/** The row in the flat's units. Each cell goes to a neighbouring whole number, and they still sum to zero. */
export function roundRow(row: Row, scale: number): Row {
  if (scale === 1) return row;
  const rests = row.cells.map((cell) => ((cell % scale) + scale) % scale);
  const roundedUp = rests
    .map((rest, column) => ({ rest, column }))
    .sort((a, b) => b.rest - a.rest)
    .slice(0, sumOf(rests) / scale)
    .map(({ column }) => column);
  const cells = row.cells.map(
    (cell, column) =>
      Math.floor(cell / scale) + (roundedUp.includes(column) ? 1 : 0),
  );
  const lentMinor = sumOf(cells.filter((cell) => cell > 0));
  const costMinor = row.isPayment
    ? lentMinor
    : Math.sign(row.costMinor) *
      Math.max(Math.round(Math.abs(row.costMinor) / scale), lentMinor);
  return { ...row, costMinor, cells };
}
