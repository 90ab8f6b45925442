import { LIMITS } from '../contract/limits.ts';
import {
  formatAmount,
  formatMoney,
  type MoneyFormat,
} from './amount-format.ts';
import { findCurrency } from './currency.ts';

export type AmountReading =
  | { amountMinor: number; problem?: undefined }
  | { amountMinor?: undefined; problem: string };

// Where 0 lies in the Arabic, Persian, Devanagari, Bengali, Thai, Myanmar and full-width digits.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040, 0xff10];
const PUNCTUATION: Record<string, string> = {
  '٫': '.',
  '．': '.',
  '，': ',',
  '٬': "'",
  '’': "'",
};
const DIRECTION_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

// Only known marks are dropped: "5k" and "50p" must not be read as 5 and 50.
const CURRENCY_MARK =
  /^([a-z]{0,3}[$£¥฿\u20a0-\u20c0＄￡￥￦]|円|元|원|(euros?|fr|ft|kč|kd|kr|lei|r|rm|rp|rs|tl|zł|грн|ден|лв|руб)\.?)$/i;
// A full stop after letters ends an abbreviation ("Rs.50"); after a symbol it is a decimal point ("$.50").
const PARTS = /^((?:[^\d.,]*[a-zа-я]\.|[^\d.,]*)) ?([.,]?\d[\d.,' ]*)(.*)$/i;
/** "12,-" and "12.–" are whole amounts. */
const DASH_FOR_DECIMALS = /(\d)[.,][-–—]+/;
/** Threes, or India's twos before a last three. */
const GROUPED = /^[1-9]\d{0,2}([.,' ])(\d{2,3}\1)*\d{3}$/;

function toPlainCharacter(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((start) => code >= start && code <= start + 9);
  return zero === undefined
    ? (PUNCTUATION[character] ?? character)
    : String(code - zero);
}

/** The whole part and the decimals. The phone's habit decides only "1,234", which can be read both ways. */
function splitAtDecimalPoint(
  number: string,
  groupSeparator: string,
): [whole: string, fraction: string] {
  const point = Math.max(number.lastIndexOf('.'), number.lastIndexOf(','));
  if (point === -1) return [number, ''];
  const mark = number.charAt(point);
  const isRepeated = number.indexOf(mark) !== point;
  if (isRepeated || (mark === groupSeparator && GROUPED.test(number))) {
    return [number, ''];
  }
  return [number.slice(0, point), number.slice(point + 1)];
}

/** Reads an amount as it is typed or pasted. It never rounds, and it allows zero, as an exact share may be. */
export function readAmount(text: string, format: MoneyFormat): AmountReading {
  const { currency, decimals } = format;
  const unreadable = {
    problem: `Enter a number such as ${formatAmount(12 * 10 ** decimals, format)}`,
  };
  const plain = [...text.replace(DIRECTION_MARKS, '')]
    .map(toPlainCharacter)
    .join('')
    .replace(/\s+/g, ' ')
    .replace(DASH_FOR_DECIMALS, '$1')
    .trim();
  if (plain === '') return { problem: 'Enter an amount' };
  if (/^\D*[-−–]/.test(plain)) {
    return { problem: 'An amount cannot be negative' };
  }

  const [, before = '', number, after = ''] = PARTS.exec(plain) ?? [];
  if (number === undefined) return unreadable;
  for (const mark of [before.trim(), after.trim()]) {
    const code = mark.toUpperCase();
    if (mark === '' || code === currency || CURRENCY_MARK.test(mark)) continue;
    return findCurrency(code)
      ? { problem: `This flat counts in ${currency}, not ${code}` }
      : unreadable;
  }

  const [whole, fraction] = splitAtDecimalPoint(
    number.trim(),
    format.groupSeparator,
  );
  if (
    !/^\d*$/.test(fraction) ||
    !(/^\d*$/.test(whole) || GROUPED.test(whole))
  ) {
    return unreadable;
  }
  // Spare zeros change nothing, unless there are three decimals, which may have been meant as thousands.
  const spare = fraction.slice(decimals);
  if (spare !== '' && (fraction.length === 3 || /[1-9]/.test(spare))) {
    return {
      problem:
        decimals === 0
          ? `${currency} has no decimals`
          : `Use at most ${decimals} decimals`,
    };
  }

  const amountMinor = Number(
    whole.replace(/\D/g, '') +
      fraction.slice(0, decimals).padEnd(decimals, '0'),
  );
  return amountMinor > LIMITS.amountMinor
    ? { problem: `The most is ${formatMoney(LIMITS.amountMinor, format)}` }
    : { amountMinor };
}

/** For an expense or a payment, which cannot be zero. */
export function readPositiveAmount(
  text: string,
  format: MoneyFormat,
): AmountReading {
  const reading = readAmount(text, format);
  return reading.amountMinor === 0
    ? { problem: 'Amount must be more than 0' }
    : reading;
}
