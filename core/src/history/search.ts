import type { MoneyFormat } from '../amounts/amount-format.ts';
import { isArithmetic, readAmount } from '../amounts/amount-reading.ts';
import type { Cost } from '../contract/costs.ts';
import type { Entry } from '../contract/entries.ts';
import { msg, t } from '../language/translate.ts';
import { searchFormOf } from './search-form.ts';

export { searchFormOf };

/** An entry matches a term by its text, its kind or its amount, and a search by every term. */
export interface SearchTerm {
  words: string[];
  kinds: Entry['kind'][];
  amount?: { leastMinor: number; mostMinor: number };
}

const KIND_NAMES: [Entry['kind'], string][] = [
  ['settlement', msg('Payment')],
  ['refund', msg('Refund')],
];

/** Only what people typed, a line each. The first is the description. */
export function searchTextOf({
  description,
  note,
  items = [],
  original,
}: Cost): string {
  const lines = [
    description,
    ...items.map((item) => item.description),
    original?.currency,
    note,
  ];
  return searchFormOf(lines.filter(Boolean).join('\n'));
}

/** A whole number also finds the amounts that begin with it: 12 finds 12.50. */
function amountIn(text: string, format: MoneyFormat): SearchTerm['amount'] {
  if (isArithmetic(text)) return undefined;
  const leastMinor =
    readAmount(text, { ...format, groupSeparator: ',' }).amountMinor ??
    readAmount(text, { ...format, groupSeparator: '.' }).amountMinor;
  if (leastMinor === undefined) return undefined;
  const unit = 10 ** format.decimals;
  const isWhole = leastMinor % unit === 0 && !/[.,]00?(?!\d)/.test(text);
  return { leastMinor, mostMinor: leastMinor + (isWhole ? unit - 1 : 0) };
}

/** Words count in any order. Those for a kind of entry are the reader's. */
export function readSearch(text: string, format: MoneyFormat): SearchTerm[] {
  const parts = amountIn(text, format) ? [text] : text.split(/,?\s+/);
  return parts.filter(Boolean).map((part) => ({
    words: part.split(/[\s‐–-]/).map(searchFormOf),
    kinds: KIND_NAMES.filter(([, name]) =>
      searchFormOf(t(name)).startsWith(searchFormOf(part)),
    ).map(([kind]) => kind),
    amount: amountIn(part, format),
  }));
}
