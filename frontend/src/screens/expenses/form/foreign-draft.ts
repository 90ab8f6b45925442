import {
  convertAtRate,
  findCurrency,
  formatAmount,
  inCurrency,
  MOST_ORIGINAL_MINOR,
  readPositiveAmount,
  type AmountReading,
  type MoneyFormat,
  type OriginalAmount,
} from '@flatmate/core';

export interface ForeignDraft {
  currency: string;
  amount: string;
  /** When it is typed, it fills in the flat's amount. */
  rate: string;
}

/** Null for a currency that is not chosen yet, or that only a newer server knows. */
function foreignFormat(code: string, format: MoneyFormat): MoneyFormat | null {
  const currency = findCurrency(code);
  return currency ? inCurrency(format, currency) : null;
}

export interface ForeignReading {
  original?: AmountReading;
  /** The flat's amount at the typed rate. */
  converted?: AmountReading;
}

export function readForeign(
  { currency, amount, rate }: ForeignDraft,
  format: MoneyFormat,
): ForeignReading {
  const foreign = foreignFormat(currency, format);
  if (!foreign) return {};
  const original = readPositiveAmount(amount, foreign, MOST_ORIGINAL_MINOR);
  const { amountMinor } = original;
  return amountMinor === undefined || rate.trim() === ''
    ? { original }
    : {
        original,
        converted: convertAtRate(
          { amountMinor, decimals: foreign.decimals },
          rate,
          format,
        ),
      };
}

/** Its rate is kept only while it still gives the flat's amount. */
export function foreignDraftOf(
  original: OriginalAmount,
  amountMinor: number | null,
  format: MoneyFormat,
): ForeignDraft {
  const { currency, rate = '' } = original;
  const draft = {
    currency,
    amount: formatAmount(
      original.amountMinor,
      foreignFormat(currency, format) ?? format,
    ),
    rate: rate.replace('.', format.decimalSeparator),
  };
  return readForeign(draft, format).converted?.amountMinor === amountMinor
    ? draft
    : { ...draft, rate: '' };
}
