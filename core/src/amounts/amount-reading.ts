import { LIMITS } from '../contract/limits.ts';
import { t } from '../language/index.ts';
import {
  formatAmount,
  formatMoney,
  type MoneyFormat,
} from './amount-format.ts';
import { calculate, ratioOf, type Ratio } from './arithmetic.ts';
import { currenciesMarked } from './currency-marks.ts';
import { readDigits, toPlainText } from './number-reading.ts';

interface Refusal {
  amountMinor?: undefined;
  problem: string;
  /** The other currency that the amount was marked with. */
  currency?: string;
}

export type AmountReading =
  { amountMinor: number; problem?: undefined; currency?: undefined } | Refusal;

// A full stop after letters ends an abbreviation ("Rs.50"); after a symbol it is a decimal point ("$.50").
const PARTS = /^((?:[^\d.,]*[a-zа-я]\.|[^\d.,]*)) ?([.,]?\d[\d.,' ]*)(.*)$/i;
/** "12,-" and "12.–" are whole amounts. */
const DASH_FOR_DECIMALS = /(\d)[.,]-+(?! ?[\d.,(])/g;
const X_FOR_TIMES = /([\d)] ?)x(?= ?[\d.,(])/gi;
const SIGN = /([-+*/()])/;
const LONGEST_SUM = 500;
const LONGEST_RATE = 20;

function unreadable(format: MoneyFormat): Refusal {
  return {
    problem: t('Enter a number such as {example}', {
      example: formatAmount(12 * 10 ** format.decimals, format),
    }),
  };
}

function tooManyDecimals({ currency, decimals }: MoneyFormat): Refusal {
  return {
    problem:
      decimals === 0
        ? t('{currency} has no decimals', { currency })
        : t(
            'Use at most {decimals, plural, one {# decimal} other {# decimals}}',
            { decimals },
          ),
  };
}

function plainAmountText(text: string): string {
  return toPlainText(text)
    .replace(DASH_FOR_DECIMALS, '$1')
    .replace(X_FOR_TIMES, '$1*');
}

/** Whether the text is a sum to work out, rather than one number. */
export function isArithmetic(text: string): boolean {
  return /\d.*[-+*/].*\d/.test(plainAmountText(text));
}

function readOperand(text: string, format: MoneyFormat): Ratio | Refusal {
  const [, before = '', number, after = ''] = PARTS.exec(text) ?? [];
  if (number === undefined) return unreadable(format);
  for (const mark of [before.trim(), after.trim()].filter(Boolean)) {
    const meant = currenciesMarked(mark);
    if (mark.toUpperCase() === format.currency) continue;
    if (meant.includes(format.currency)) continue;
    const [currency] = meant;
    if (!currency) return unreadable(format);
    const problem = t('This flat counts in {own}, not {other}', {
      own: format.currency,
      other: meant.length > 1 ? mark : currency,
    });
    return { problem, currency };
  }
  const digits = readDigits(number.trim(), format.groupSeparator);
  if (!digits) return unreadable(format);
  // Three decimals may have been meant as thousands.
  return digits.fraction.length === 3 && format.decimals < 3
    ? tooManyDecimals(format)
    : ratioOf(digits);
}

function withinLimit(
  minorUnits: bigint,
  format: MoneyFormat,
  mostMinor: number,
): AmountReading {
  return minorUnits > BigInt(mostMinor)
    ? {
        problem: t('The most is {most}', {
          most: formatMoney(mostMinor, format),
        }),
      }
    : { amountMinor: Number(minorUnits) };
}

/** Reads an amount or a sum as it is typed or pasted. It never rounds, and it allows zero, as an exact share may be. */
export function readAmount(
  text: string,
  format: MoneyFormat,
  mostMinor: number = LIMITS.amountMinor,
): AmountReading {
  const plain = plainAmountText(text);
  if (plain === '') return { problem: t('Enter an amount') };
  if (/^\D*-/.test(plain)) {
    return { problem: t('An amount cannot be negative') };
  }
  if (plain.length > LONGEST_SUM) {
    return {
      problem: t('Use at most {most} characters', { most: LONGEST_SUM }),
    };
  }

  const isSum = isArithmetic(plain);
  const tokens: (Ratio | string)[] = [];
  for (const piece of isSum ? plain.split(SIGN) : [plain]) {
    const part = piece.trim();
    if (part === '') continue;
    const token = isSum && SIGN.test(part) ? part : readOperand(part, format);
    if (typeof token === 'object' && 'problem' in token) return token;
    tokens.push(token);
  }

  const result = calculate(tokens);
  if (!result) {
    return { problem: t('Check the signs and brackets of this sum') };
  }
  const [numerator, denominator] = result;
  if (denominator === 0n) return { problem: t('Nothing can be divided by 0') };
  if (numerator < 0n) return { problem: t('An amount cannot be negative') };
  const scaled = numerator * BigInt(10 ** format.decimals);
  if (scaled % denominator === 0n) {
    return withinLimit(scaled / denominator, format, mostMinor);
  }
  return isSum
    ? {
        problem: t(
          'This does not come to a whole {unit}, and nothing is rounded',
          { unit: formatMoney(1, format) },
        ),
      }
    : tooManyDecimals(format);
}

function positive(reading: AmountReading): AmountReading {
  return reading.amountMinor === 0
    ? { problem: t('Amount must be more than 0') }
    : reading;
}

/** For an expense or a payment, which cannot be zero. */
export function readPositiveAmount(
  text: string,
  format: MoneyFormat,
  mostMinor?: number,
): AmountReading {
  return positive(readAmount(text, format, mostMinor));
}

/** For an item of a receipt, where a minus before the number makes it a voucher. */
export function readSignedAmount(
  text: string,
  format: MoneyFormat,
): AmountReading {
  const plain = plainAmountText(text);
  const unsigned = isArithmetic(plain) ? plain : plain.replace(/^(\D*)-/, '$1');
  const reading = readPositiveAmount(unsigned, format);
  return reading.amountMinor && unsigned !== plain
    ? { amountMinor: -reading.amountMinor }
    : reading;
}

/** A typed rate as a cost keeps it: "0.8571". */
export function storedRateOf(rateText: string): string | undefined {
  const digits = readDigits(toPlainText(rateText), '');
  const rate =
    digits && [digits.whole || '0', digits.fraction].filter(Boolean).join('.');
  return rate && rate.length <= LONGEST_RATE ? rate : undefined;
}

/** The flat's amount for one in another currency, at a typed rate for one of its units, rounded half up. */
export function convertAtRate(
  original: { amountMinor: number; decimals: number },
  rateText: string,
  format: MoneyFormat,
): AmountReading {
  const plain = toPlainText(rateText);
  const digits = readDigits(plain, '');
  if (!digits) {
    return {
      problem: t('Enter a rate such as {example}', {
        example: `0${format.decimalSeparator}85`,
      }),
    };
  }
  if (readDigits(plain, format.groupSeparator)?.whole !== digits.whole) {
    return {
      problem: t('Write {small} or {large}, whichever you mean', {
        small: digits.whole + format.decimalSeparator + digits.fraction,
        large: digits.whole + digits.fraction,
      }),
    };
  }
  const [rate, perUnit] = ratioOf(digits);
  const numerator =
    BigInt(original.amountMinor) * rate * BigInt(10 ** format.decimals);
  const denominator = perUnit * BigInt(10 ** original.decimals);
  const rounded = (2n * numerator + denominator) / (2n * denominator);
  return positive(withinLimit(rounded, format, LIMITS.amountMinor));
}
