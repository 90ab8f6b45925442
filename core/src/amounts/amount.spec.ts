import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  formatAmount,
  formatMoney,
  formatNet,
  separatorsFrom,
  type MoneyFormat,
} from './amount-format.ts';
import {
  convertAtRate,
  readAmount,
  readPositiveAmount,
} from './amount-reading.ts';
import { CURRENCIES, findCurrency } from './currency.ts';
import { EUR, JPY, KWD, SEEDED } from '../costs/testing/fixtures.ts';
import { formatWeight, readWeights } from './weights.ts';

const LOCALES = [
  'en-US',
  'en-IN',
  'de-DE',
  'de-CH',
  'fr-FR',
  'es-ES',
  'pt-BR',
  'sv-SE',
  'pl-PL',
  'ja-JP',
  'ar-EG',
  'fa-IR',
  'bn-BD',
  'mr-IN',
  'ne-NP',
  'my-MM',
];

/** With the separators that expo-localization reports in a browser, which in some locales are digits. */
function on(locale: string, format: MoneyFormat = EUR): MoneyFormat {
  const group = [...(10000).toLocaleString(locale)].find((mark) =>
    /\D/.test(mark),
  );
  const decimal = (1.1).toLocaleString(locale).charAt(1);
  return { ...format, ...separatorsFrom(decimal, group ?? null) };
}

const inCurrency = (currency: string): MoneyFormat => ({ ...EUR, currency });

describe('reading an amount', () => {
  it.each([
    ['15,38', 1538],
    ['15.38', 1538],
    ['86,40', 8640],
    ['1,659.84', 165_984],
    ['1,234.56', 123_456],
    ['1.234,56', 123_456],
    ['1 234,56', 123_456],
    ['1\u202f234,56\u00a0€', 123_456],
    ['1’234.56', 123_456],
    ['€1234.56', 123_456],
    ['EUR 1234.56', 123_456],
    ['1,23,456.70', 12_345_670],
    ['1.000.000', 100_000_000],
    ['.5', 50],
    ['0,5', 50],
    ['€.50', 50],
    ['12,-', 1200],
    ['12.', 1200],
    [' 12\n', 1200],
    ['12.5000', 1250],
    ['１２．５', 1250],
    ['0', 0],
  ])('reads %j as %i on any phone', (text, amountMinor) => {
    for (const locale of LOCALES) {
      expect(readAmount(text, on(locale))).toEqual({ amountMinor });
    }
  });

  it('lets the phone decide what 1,234 means, and never rounds', () => {
    expect(readAmount('1,234', on('en-US')).amountMinor).toBe(123_400);
    expect(readAmount('1.234', on('de-DE')).amountMinor).toBe(123_400);
    for (const [text, locale] of [
      ['1,234', 'de-DE'],
      ['1,234', 'fr-FR'],
      ['1,230', 'de-DE'],
      ['1.234', 'en-US'],
      ['0,125', 'en-US'],
    ]) {
      expect(readAmount(text!, on(locale!)).problem).toContain(
        'at most 2 decimals',
      );
    }
  });

  it('follows the decimals of the currency', () => {
    expect(readAmount('1,000', JPY).amountMinor).toBe(1000);
    expect(readAmount('1000.00', JPY).amountMinor).toBe(1000);
    expect(readAmount('1.000', JPY).problem).toBe('JPY has no decimals');
    expect(readAmount('10.5', JPY).problem).toBe('JPY has no decimals');
    expect(readAmount('1.000', KWD).amountMinor).toBe(1000);
    expect(readAmount('0,334', KWD).amountMinor).toBe(334);
    expect(readAmount('1.2345', KWD).problem).toContain('at most 3 decimals');
  });

  it.each([
    'abc',
    '5k',
    '50p',
    '50¢',
    '1e3',
    '1.2.3',
    '1,23.45',
    '12 5',
    '1,234 567.00',
    '.',
    '(12)',
    '12-',
  ])('refuses %j', (text) => {
    expect(readAmount(text, EUR).problem).toBe('Enter a number such as 12.00');
  });

  it('names the cause', () => {
    expect(readAmount(' ', EUR).problem).toBe('Enter an amount');
    expect(readAmount('€-5', EUR).problem).toBe('An amount cannot be negative');
    expect(readAmount('12 usd', EUR).problem).toBe(
      'This flat counts in EUR, not USD',
    );
    expect(readPositiveAmount('0.00', EUR).problem).toBe(
      'Amount must be more than 0',
    );
  });

  it('counts the limit in minor units', () => {
    expect(readAmount('1000000.00', EUR).amountMinor).toBe(100_000_000);
    expect(readAmount('1000000.01', EUR).problem).toBe(
      'The most is €1,000,000.00',
    );
    expect(readAmount('9'.repeat(400), EUR).problem).toBe(
      'The most is €1,000,000.00',
    );
    expect(readAmount('100,000,000', JPY).amountMinor).toBe(100_000_000);
    expect(readAmount('100,000,001', JPY).problem).toBe(
      'The most is ¥100,000,000',
    );
  });
});

describe('a currency mark', () => {
  it.each([
    ['$.50', 'CAD', 50],
    ['Rs.50', 'INR', 5000],
    ['12 kr.', 'DKK', 1200],
    ['£5+£7', 'GBP', 1200],
  ])('in %j passes in a flat that counts in %s', (text, code, amountMinor) => {
    expect(readAmount(text, inCurrency(code))).toEqual({ amountMinor });
  });

  it.each([
    ['€120', 'GBP', 'EUR'],
    ['120 EUR', 'GBP', 'EUR'],
    ['£5+€7', 'GBP', 'EUR'],
    ['$120', 'EUR', 'USD'],
    ['US$120', 'CAD', 'USD'],
    ['120 kr', 'EUR', 'SEK'],
  ])('in %j is never taken as %s, and suggests %s', (text, code, currency) => {
    expect(readAmount(text, inCurrency(code))).toEqual({
      problem: expect.stringContaining(`This flat counts in ${code}`),
      currency,
    });
  });
});

describe('a sum in an amount field', () => {
  it.each([
    ['64.20-8.50', 5570],
    ['3*4,50', 1350],
    ['3 x 4.50', 1350],
    ['(10+5)/2', 750],
    ['2+3×4−1', 1300],
    ['10/3*3', 1000],
    ['0.1+0.2', 30],
    ['12.-3', 900],
    ['10/(2-4)+6', 100],
  ])('works out %j as %i on any phone', (text, amountMinor) => {
    for (const locale of LOCALES) {
      expect(readAmount(text, on(locale))).toEqual({ amountMinor });
    }
  });

  it.each([
    ['10/3', 'does not come to a whole €0.01'],
    ['5-8', 'cannot be negative'],
    ['1/0', 'divided by 0'],
    ['5/(1/0)', 'divided by 0'],
    ['(1+2', 'signs and brackets'],
    ['1++2', 'signs and brackets'],
    ['2(1+2)', 'signs and brackets'],
    ['1.500*2', 'at most 2 decimals'],
    ['999999*2', 'The most is'],
    [`${'('.repeat(5000)}1+1`, 'at most 500 characters'],
  ])('refuses %#', (text, problem) => {
    expect(readAmount(text, EUR).problem).toContain(problem);
  });
});

describe('a rate', () => {
  const convert = (amountMinor: number, decimals: number, rate: string) =>
    convertAtRate({ amountMinor, decimals }, rate, EUR);

  it('rounds half up, whatever the decimals of the two currencies', () => {
    expect(convert(12_000, 2, '0,8571').amountMinor).toBe(10_285);
    expect(convert(100, 2, '1.005').amountMinor).toBe(101);
    expect(convert(100, 2, '1.00499').amountMinor).toBe(100);
    expect(convert(15_000, 0, '0.0061').amountMinor).toBe(9150);
  });

  it('is refused when it can be read two ways, or leaves nothing', () => {
    expect(convert(100, 2, '1,125').problem).toContain('1.125 or 1125');
    expect(convert(100, 2, '0').problem).toContain('more than 0');
    expect(convert(100, 2, 'x').problem).toContain('Enter a rate');
  });
});

describe('typed weights', () => {
  it('are sent as whole numbers and shown as typed', () => {
    expect(readWeights(['9,5', '12'], EUR)).toEqual({
      weightDecimals: 1,
      weights: [{ weight: 95 }, { weight: 120 }],
    });
    expect([95, 120, 5].map((weight) => formatWeight(weight, 1, EUR))).toEqual([
      '9.5',
      '12',
      '0.5',
    ]);
  });

  it('say what is wrong with each', () => {
    const { weights } = readWeights(['', '0', '0.25', '101', '0.00001'], EUR);
    expect(weights.map(({ problem }) => problem)).toEqual([
      'Enter a number above 0',
      'Enter a number above 0',
      undefined,
      'The most is 100 beside these decimals',
      'Use at most 4 decimals',
    ]);
  });
});

it('knows each currency once, the Caribbean guilder included', () => {
  expect(findCurrency('XCG')?.decimals).toBe(2);
  expect(new Set(CURRENCIES.map(({ code }) => code)).size).toBe(
    CURRENCIES.length,
  );
});

describe('formatting an amount', () => {
  it.each(['ar-EG', 'fa-IR'])('adds no digit in %s', (locale) => {
    expect(formatAmount(145_050, on(locale))).toBe('1,450.50');
  });

  it('uses the currency and the separators of the phone', () => {
    expect(formatMoney(123_456, EUR)).toBe('€1,234.56');
    expect(formatMoney(123_456, on('de-DE'))).toBe('€1.234,56');
    expect(formatMoney(5, EUR)).toBe('€0.05');
    expect(formatMoney(334, JPY)).toBe('¥334');
    expect(formatMoney(334, KWD)).toBe('KWD\u00a00.334');
    expect([666, -333, 0].map((net) => formatNet(net, EUR))).toEqual([
      '+€6.66',
      '−€3.33',
      '€0.00',
    ]);
  });

  it.each(LOCALES)(
    'reads back as itself in %s, and so does what other apps write there',
    (locale) => {
      const phone = on(locale);
      fc.assert(
        fc.property(
          fc.integer({ min: 0, max: 100_000_000 }),
          fc.nat(8),
          fc.constantFrom(...CURRENCIES),
          (large, shorten, { code, decimals }) => {
            const amountMinor = Math.floor(large / 10 ** shorten);
            const format = { ...phone, currency: code, decimals };
            const elsewhere = new Intl.NumberFormat(locale, {
              minimumFractionDigits: decimals,
            }).format(amountMinor / 10 ** decimals);
            for (const text of [
              formatAmount(amountMinor, format),
              formatMoney(amountMinor, format),
              elsewhere,
            ]) {
              expect(readAmount(text, format), text).toEqual({ amountMinor });
            }
          },
        ),
        SEEDED,
      );
    },
  );
});
