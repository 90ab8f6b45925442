import { phrase, shown, type Phrase } from '../language/index.ts';
import type { DecimalMark } from '../contract/imports.ts';
import type { MoneyFormat } from '../amounts/amount-format.ts';
import { readAmount, type AmountReading } from '../amounts/amount-reading.ts';
import { RuleError } from '../rule-error.ts';
import { excerptOf } from './text-cells.ts';

/** The minor units in a cell, or why it holds none. */
export type ReadCell = (cell: string) => number | Phrase;

const LONGEST_AMOUNT = 40;
/** Accounting formats write zero as a dash. */
const ZERO = /^\p{Sc}? *[-−–]? *\p{Sc}?$/u;
const SIGNED = /^([^\d.,]*)[-−–](.*)$|^(.*\d[^.,]*)[-−–]$|^([^\d]*)\((.*)\)$/;
/** "1,234" has thousands or three decimals. */
const TWO_WAYS = /^\D*[1-9]\d{0,2}([.,])\d{3}\D*$/;
const LAST_MARK = /([.,])\d+\D*$/;

const markOf = (character: string): DecimalMark =>
  character === '.' ? 'point' : 'comma';

/** The other amounts of a file tell how to read "1,234". Where they do not, the file is refused. */
export class DecimalClues {
  readonly #seen = new Set<string>();
  #doubt: { row: number; cell: string; character: string } | undefined;

  add(row: number, cell: string): void {
    if (cell.length > LONGEST_AMOUNT) return;
    const character = LAST_MARK.exec(cell)?.[1];
    if (character === undefined) return;
    if (TWO_WAYS.test(cell)) this.#doubt ??= { row, cell, character };
    else if (cell.indexOf(character) === cell.lastIndexOf(character)) {
      this.#seen.add(character);
    } else this.#seen.add(character === '.' ? ',' : '.');
  }

  mark(decimals: number, delimiter: string): DecimalMark {
    const doubt = this.#doubt;
    const [first = '.'] = this.#seen;
    if (!doubt || this.#seen.size === 1) return markOf(first);
    if (this.#seen.size === 0) {
      if (decimals === 0) return doubt.character === '.' ? 'comma' : 'point';
      const isAsExported =
        decimals === 3 && delimiter === ',' && doubt.character === '.';
      if (isAsExported) return 'point';
    }
    const where = { row: doubt.row, cell: excerptOf(doubt.cell) };
    throw new RuleError(
      'invalid',
      doubt.character === '.'
        ? phrase(
            'importPointUnclear',
            'Row {row}: in “{cell}” the point could mark thousands or decimals. Choose how the file writes decimals',
            where,
          )
        : phrase(
            'importCommaUnclear',
            'Row {row}: in “{cell}” the comma could mark thousands or decimals. Choose how the file writes decimals',
            where,
          ),
      { field: 'decimalMark' },
    );
  }
}

function notAnAmount(cell: string): Phrase {
  return phrase('rowBadAmount', '“{cell}” is not an amount', {
    cell: excerptOf(cell),
  });
}

export function amountReader(
  { currency, decimals }: MoneyFormat,
  mark: DecimalMark,
): ReadCell {
  const [decimalSeparator, groupSeparator] =
    mark === 'point' ? ['.', ','] : [',', '.'];
  const format = { currency, decimals, decimalSeparator, groupSeparator };
  // Nearly every cell is this plain, and a total may be larger than any amount that can be typed.
  const plain = new RegExp(
    `^(-?\\d{1,15})(?:[${decimalSeparator}](\\d{0,${decimals}})0*)?$`,
  );

  return (cell) => {
    if (cell.length > LONGEST_AMOUNT) return notAnAmount(cell);
    const [, whole, fraction = ''] = plain.exec(cell) ?? [];
    // Adding 0 turns "-0.00" into plain zero.
    if (whole) return Number(whole + fraction.padEnd(decimals, '0')) + 0;
    if (ZERO.test(cell)) return 0;

    const text = cell.replace(/^'?\+?/, '');
    const unsigned = SIGNED.exec(text)?.slice(1).join('');
    const read = (): AmountReading => readAmount(unsigned ?? text, format);
    const { amountMinor } = read();
    if (amountMinor !== undefined) {
      return unsigned === undefined ? amountMinor : 0 - amountMinor;
    }
    if (!/^[^-]*\d/.test(unsigned ?? text)) return notAnAmount(cell);
    return phrase('rowUnfitAmount', '“{cell}” does not fit. {reason}', {
      cell: excerptOf(cell),
      // Read again, in the reader's language.
      reason: shown(undefined, () => read().problem ?? ''),
    });
  };
}
