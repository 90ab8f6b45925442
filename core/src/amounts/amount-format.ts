import { t } from '../language/translate.ts';

/** The flat's currency, with the separators of the phone that shows it. */
export interface MoneyFormat {
  currency: string;
  decimals: number;
  decimalSeparator: string;
  groupSeparator: string;
}

const MINUS = '\u2212';

// A flat has one currency, so "$" is never in doubt. The others are written as their code.
const SYMBOLS: Record<string, string> = {
  AUD: '$',
  BRL: 'R$',
  CAD: '$',
  CNY: '¥',
  EUR: '€',
  GBP: '£',
  HKD: '$',
  ILS: '₪',
  INR: '₹',
  JPY: '¥',
  KRW: '₩',
  MXN: '$',
  NGN: '₦',
  NZD: '$',
  PHP: '₱',
  SGD: '$',
  THB: '฿',
  TRY: '₺',
  UAH: '₴',
  USD: '$',
  VND: '₫',
};

/** For text that no phone shapes, such as the server's messages. Its separators are those of whoever reads it. */
export function plainMoneyFormat(flat: {
  currency: string;
  currencyDecimals: number;
}): MoneyFormat {
  return {
    currency: flat.currency,
    decimals: flat.currencyDecimals,
    get decimalSeparator() {
      return t('.|before the cents');
    },
    get groupSeparator() {
      return t(',|between thousands');
    },
  };
}

/** For an amount in another currency, with the same separators. */
export function inCurrency(
  format: MoneyFormat,
  { code, decimals }: { code: string; decimals: number },
): MoneyFormat {
  return { ...format, currency: code, decimals };
}

/**
 * The separators to write amounts with, from those that a phone reports. Where a locale has digits of its own, a
 * browser's "separator" can be one of them, so only marks that cannot change a number are taken.
 */
export function separatorsFrom(
  decimal: string | null,
  group: string | null,
): Pick<MoneyFormat, 'decimalSeparator' | 'groupSeparator'> {
  const decimalSeparator = decimal === ',' ? ',' : '.';
  const isSafe = group !== decimalSeparator && /^[.,'’\s]?$/.test(group ?? '');
  const usual = decimalSeparator === '.' ? ',' : '.';
  return { decimalSeparator, groupSeparator: isSafe ? (group ?? '') : usual };
}

export function currencySymbolOf(currency: string): string {
  return SYMBOLS[currency] ?? currency;
}

/** "1,234.56", without sign or currency. */
export function formatAmount(
  amountMinor: number,
  { decimals, decimalSeparator, groupSeparator }: MoneyFormat,
): string {
  const digits = String(Math.abs(amountMinor)).padStart(decimals + 1, '0');
  const point = digits.length - decimals;
  const whole = digits
    .slice(0, point)
    .replace(/\B(?=(\d{3})+$)/g, groupSeparator);
  return decimals === 0
    ? whole
    : whole + decimalSeparator + digits.slice(point);
}

/** "€1,234.56", "−CHF 5.00". */
export function formatMoney(amountMinor: number, format: MoneyFormat): string {
  const { currency } = format;
  const amount = formatAmount(amountMinor, format);
  const symbol = SYMBOLS[currency];
  const money = symbol
    ? t('{symbol}{amount}|€5.00; any space must be a no-break space', {
        symbol,
        amount,
      })
    : t('{currency}\u00a0{amount}|CHF 5.00, with a no-break space', {
        currency,
        amount,
      });
  return (amountMinor < 0 ? MINUS : '') + money;
}

/** "5,00 €" against "€5.00", in the reader's language. */
export function isSymbolLast(currency: string): boolean {
  const format = plainMoneyFormat({ currency, currencyDecimals: 0 });
  return formatMoney(0, format).startsWith('0');
}

/** "+€6.66", "−€3.33", "€0.00". */
export function formatNet(netMinor: number, format: MoneyFormat): string {
  return (netMinor > 0 ? '+' : '') + formatMoney(netMinor, format);
}
