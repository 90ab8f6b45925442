import {
  formatMoney,
  formatNet,
  separatorsFrom,
  type Flat,
  type MoneyFormat,
} from '@flatmate/core';
import { getLocales } from 'expo-localization';
import { useMemo } from 'react';
import { useFlat } from './flat';

export interface Money {
  format: MoneyFormat;
  /** "€6.66" */
  money: (amountMinor: number) => string;
  /** "+€6.66" */
  net: (netMinor: number) => string;
}

const [locale] = getLocales();
const PHONE_SEPARATORS = separatorsFrom(
  locale.decimalSeparator,
  locale.digitGroupingSeparator,
);

/** Writes amounts in a flat's currency, with this phone's separators. */
export function moneyIn({
  currency,
  currencyDecimals,
}: Pick<Flat, 'currency' | 'currencyDecimals'>): Money {
  const format = { currency, decimals: currencyDecimals, ...PHONE_SEPARATORS };
  return {
    format,
    money: (amountMinor) => formatMoney(amountMinor, format),
    net: (netMinor) => formatNet(netMinor, format),
  };
}

export function useMoney(): Money {
  const { currency, currencyDecimals } = useFlat();
  return useMemo(
    () => moneyIn({ currency, currencyDecimals }),
    [currency, currencyDecimals],
  );
}
