import { LIMITS } from '../contract/limits.ts';
import { t } from '../language/index.ts';
import type { MoneyFormat } from './amount-format.ts';
import { readDigits, toPlainText } from './number-reading.ts';

export const MOST_WEIGHT_DECIMALS = 4;

/** 95 with one decimal is "9.5", and 120 is "12". */
export function formatWeight(
  weight: number,
  weightDecimals: number,
  { decimalSeparator }: Pick<MoneyFormat, 'decimalSeparator'>,
): string {
  const digits = String(weight).padStart(weightDecimals + 1, '0');
  const point = digits.length - weightDecimals;
  const fraction = digits.slice(point).replace(/0+$/, '');
  return digits.slice(0, point) + (fraction && decimalSeparator + fraction);
}

export interface WeightsReading {
  weightDecimals: number;
  weights: (
    | { weight: number; problem?: undefined }
    | { weight?: undefined; problem: string }
  )[];
}

/** Turns typed weights into whole numbers, by moving every decimal point as far as the finest one needs. */
export function readWeights(
  texts: string[],
  format: MoneyFormat,
): WeightsReading {
  const numbers = texts.map((text) => {
    const digits = readDigits(toPlainText(text), format.groupSeparator);
    return (
      digits && { ...digits, fraction: digits.fraction.replace(/0+$/, '') }
    );
  });
  const weightDecimals = Math.max(
    0,
    ...numbers
      .map((digits) => digits?.fraction.length ?? 0)
      .filter((length) => length <= MOST_WEIGHT_DECIMALS),
  );
  const weights = numbers.map((digits) => {
    if (digits && digits.fraction.length > weightDecimals) {
      return {
        problem: t(
          'Use at most {decimals, plural, one {# decimal} other {# decimals}}',
          { decimals: MOST_WEIGHT_DECIMALS },
        ),
      };
    }
    const weight = Number(
      digits && digits.whole + digits.fraction.padEnd(weightDecimals, '0'),
    );
    if (weight === 0) return { problem: t('Enter a number above 0') };
    if (weight <= LIMITS.weight) return { weight };
    const most = formatWeight(LIMITS.weight, weightDecimals, format);
    return {
      problem:
        weightDecimals > 0
          ? t('The most is {most} beside these decimals', { most })
          : t('The most is {most}', { most }),
    };
  });
  return { weightDecimals, weights };
}
