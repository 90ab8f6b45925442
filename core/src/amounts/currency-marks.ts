import { findCurrency } from './currency.ts';

// The likeliest currency comes first. Only known marks are read: "5k" and "50p" must not pass as 5 and 50.
const MARKS: Record<string, string> = {
  '$ ＄':
    'USD AUD CAD NZD SGD HKD MXN BRL ARS CLP COP CUP DOP UYU TWD BBD BMD BND BSD BZD CVE FJD GYD JMD KYD LRD MOP NAD NIO SBD SRD TOP TTD WST XCD',
  'us$ u$s': 'USD',
  'a$ au$': 'AUD',
  'c$ ca$ can$': 'CAD NIO',
  nz$: 'NZD',
  's$ sg$': 'SGD',
  hk$: 'HKD',
  'mx$ mex$': 'MXN',
  nt$: 'TWD',
  rd$: 'DOP',
  ec$: 'XCD',
  r$: 'BRL',
  '€ euro euros': 'EUR',
  '£ ￡': 'GBP EGP FKP GIP LBP SHP SSP SYP',
  'e£': 'EGP',
  '¥ ￥': 'JPY CNY',
  '円 jp¥': 'JPY',
  'cn¥': 'CNY',
  元: 'CNY TWD HKD',
  '₩ ￦ 원': 'KRW KPW',
  '₹': 'INR',
  'rs ₨': 'INR PKR LKR NPR MUR SCR',
  '₪': 'ILS',
  '₦': 'NGN',
  '₱': 'PHP',
  '฿': 'THB',
  '₺ tl': 'TRY',
  '₴ грн': 'UAH',
  '₫': 'VND',
  '₽ руб': 'RUB BYN',
  '₡': 'CRC',
  '₲': 'PYG',
  '₵': 'GHS',
  '₭': 'LAK',
  '₮': 'MNT',
  '₸': 'KZT',
  '₼': 'AZN',
  '₾': 'GEL',
  fr: 'CHF XAF XOF XPF',
  ft: 'HUF',
  kč: 'CZK',
  kd: 'KWD',
  kr: 'SEK NOK DKK ISK',
  lei: 'RON MDL',
  r: 'ZAR',
  rm: 'MYR',
  rp: 'IDR',
  zł: 'PLN',
  ден: 'MKD',
  лв: 'BGN',
};

/** The currencies that a symbol, abbreviation or code beside a number can stand for. */
export function currenciesMarked(mark: string): string[] {
  const currency = findCurrency(mark.toUpperCase());
  if (currency) return [currency.code];
  const wanted = mark.toLowerCase().replace(/\.$/, '');
  const known = Object.entries(MARKS).find(([marks]) =>
    marks.split(' ').includes(wanted),
  );
  return known?.[1].split(' ') ?? [];
}
