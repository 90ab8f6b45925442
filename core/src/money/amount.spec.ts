import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  formatAmount,
  formatMoney,
  formatNet,
  type MoneyFormat,
} from './amount-format.ts';
import { readAmount, readPositiveAmount } from './amount-reading.ts';
import { CURRENCIES } from './currency.ts';
import { EUR, JPY, KWD, SEEDED } from './testing/fixtures.ts';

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
];

function on(locale: string, format: MoneyFormat = EUR): MoneyFormat {
  const parts = new Intl.NumberFormat(locale).formatToParts(1234567.5);
  const separator = (type: string) =>
    parts.find((part) => part.type === type)!.value;
  return {
    ...format,
    decimalSeparator: separator('decimal'),
    groupSeparator: separator('group'),
  };
}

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
    ['$.50', 50],
    ['Rs.50', 5000],
    ['12 kr.', 1200],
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
    '12+3',
    '1.2.3',
    '1,23.45',
    '12 5',
    '1,234 567.00',
    '.',
    '(12)',
    '12-',
    '0x10',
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

describe('formatting an amount', () => {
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
