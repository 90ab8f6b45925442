import { LIMITS } from '../contract/limits.ts';
import { formatMoney, formatNet } from '../amounts/amount-format.ts';
import { phrase, shown, type Phrase } from '../language/index.ts';
import { sumOf } from '../sum.ts';
import type { Line } from './csv-lines.ts';
import type { Row } from './rows.ts';
import type { Spelling } from './spelling.ts';
import { cellAt } from './table.ts';
import { excerptOf, readTextCell } from './text-cells.ts';

const PAYMENT =
  /^(payment|zahlung|pago|paiement|pagamento|betaling|betalning|płatność|pembayaran|支払い)$/i;

function descriptionOf(line: Line, { layout, untitled }: Spelling): string {
  return (
    readTextCell(cellAt(line, layout.description), LIMITS.titleLength) ||
    readTextCell(cellAt(line, layout.category), LIMITS.titleLength) ||
    untitled
  );
}

/** Everyone's amount, or why one cannot be read. */
export function readCells(
  line: Line,
  { layout, readCell }: Spelling,
): number[] | Phrase {
  const cells = layout.people.map((place) => readCell(cellAt(line, place)));
  return cells.find((cell) => typeof cell !== 'number') ?? (cells as number[]);
}

/** The row, or why it is left out. */
export function readRow(line: Line, spelling: Spelling): Row | Phrase {
  const { layout, format, scale, readCell, readDay } = spelling;
  const mostMinor = LIMITS.amountMinor * scale;
  const money = (minor: number): string => formatMoney(minor, format);
  const date = readDay(cellAt(line, layout.date));
  if (date === undefined) {
    return phrase(
      'rowBadDate',
      '“{cell}” is not a date with a day, a month and a year',
      { cell: excerptOf(cellAt(line, layout.date)) },
    );
  }
  const costMinor = readCell(cellAt(line, layout.cost));
  if (typeof costMinor !== 'number') return costMinor;
  const cells = readCells(line, spelling);
  if (!Array.isArray(cells)) return cells;

  const amountMinor = Math.abs(costMinor);
  if (amountMinor > mostMinor) {
    return phrase('rowTooCostly', 'It costs more than the limit of {most}', {
      most: shown(mostMinor, money),
    });
  }
  if (
    amountMinor > 0 &&
    layout.people.every((place) => cellAt(line, place) === '')
  ) {
    return phrase('rowNoPeople', 'It does not say who paid or who owes');
  }
  const lentMinor = sumOf(cells.filter((cell) => cell > 0));
  if (sumOf(cells) !== 0) {
    return phrase('rowUnbalanced', 'Its amounts add up to {sum}, not to zero', {
      sum: shown(sumOf(cells), (sum) => formatNet(sum, format)),
    });
  }
  if (lentMinor > amountMinor) {
    return phrase(
      'rowMovesTooMuch',
      'It moves {moved} between people but costs {cost}',
      { moved: shown(lentMinor, money), cost: shown(amountMinor, money) },
    );
  }

  const category = spelling.readCategory(cellAt(line, layout.category));
  return {
    date,
    description: descriptionOf(line, spelling),
    ...(category && { category }),
    isPayment:
      lentMinor === costMinor &&
      cells.filter(Boolean).length === 2 &&
      PAYMENT.test(cellAt(line, layout.category)),
    costMinor,
    cells,
  };
}
