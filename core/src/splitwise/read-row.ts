import { LIMITS } from '../contract/limits.ts';
import { formatMoney, formatNet } from '../amounts/amount-format.ts';
import { sumOf } from '../sum.ts';
import type { Line } from './csv-lines.ts';
import type { Layout } from './headings.ts';
import type { Row } from './rows.ts';
import type { Spelling } from './spelling.ts';
import { cellAt } from './table.ts';
import { quoted, readTextCell } from './text-cells.ts';

const PAYMENT =
  /^(payment|zahlung|pago|paiement|pagamento|betaling|betalning|płatność|pembayaran|支払い)$/i;

function descriptionOf(line: Line, layout: Layout): string {
  return (
    readTextCell(cellAt(line, layout.description), LIMITS.titleLength) ||
    readTextCell(cellAt(line, layout.category), LIMITS.titleLength) ||
    'Imported expense'
  );
}

/** Everyone's amount, or why one cannot be read. */
export function readCells(
  line: Line,
  { layout, readCell }: Spelling,
): number[] | string {
  const cells = layout.people.map((place) => readCell(cellAt(line, place)));
  return cells.find((cell) => typeof cell === 'string') ?? (cells as number[]);
}

/** The row, or why it is left out. */
export function readRow(line: Line, spelling: Spelling): Row | string {
  const { layout, format, scale, readCell, readDay } = spelling;
  const mostMinor = LIMITS.amountMinor * scale;
  const date = readDay(cellAt(line, layout.date));
  if (date === undefined) {
    return `${quoted(cellAt(line, layout.date))} is not a date with a day, a month and a year`;
  }
  const costMinor = readCell(cellAt(line, layout.cost));
  if (typeof costMinor === 'string') return costMinor;
  const cells = readCells(line, spelling);
  if (typeof cells === 'string') return cells;

  const amountMinor = Math.abs(costMinor);
  if (amountMinor > mostMinor) {
    return `It costs more than the limit of ${formatMoney(mostMinor, format)}`;
  }
  if (
    amountMinor > 0 &&
    layout.people.every((place) => cellAt(line, place) === '')
  ) {
    return 'It does not say who paid or who owes';
  }
  const lentMinor = sumOf(cells.filter((cell) => cell > 0));
  if (sumOf(cells) !== 0) {
    return `Its amounts add up to ${formatNet(sumOf(cells), format)}, not to zero`;
  }
  if (lentMinor > amountMinor) {
    return `It moves ${formatMoney(lentMinor, format)} between people but costs ${formatMoney(amountMinor, format)}`;
  }

  return {
    date,
    description: descriptionOf(line, layout),
    isPayment:
      lentMinor === costMinor &&
      cells.filter(Boolean).length === 2 &&
      PAYMENT.test(cellAt(line, layout.category)),
    costMinor,
    cells,
  };
}
