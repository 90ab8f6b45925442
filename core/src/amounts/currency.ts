import iso4217 from 'currency-codes';

export interface Currency {
  code: string;
  name: string;
  decimals: number;
}

// ISO 4217 also lists metals, funds and test codes, which nobody pays rent in.
const NOT_MONEY =
  /^(X(AG|AU|B.|DR|PD|PT|SU|TS|UA|XX)|BOV|CH[EW]|CLF|COU|MXV|USN|UY[IW])$/;

// In ISO 4217 since the library's table was made.
const NEWER: Currency[] = [
  { code: 'XCG', name: 'Caribbean Guilder', decimals: 2 },
];

export const CURRENCIES: Currency[] = iso4217.data
  .filter(({ code }) => !NOT_MONEY.test(code))
  .map(({ code, currency, digits }) => ({
    code,
    name: currency,
    decimals: digits,
  }))
  .concat(NEWER)
  .sort((a, b) => (a.code < b.code ? -1 : 1));

export function findCurrency(code: string): Currency | undefined {
  return CURRENCIES.find((currency) => currency.code === code);
}
