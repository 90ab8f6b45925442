import type { Day } from '../calendar/day.ts';
import { listInWords } from '../calendar/wording.ts';
import type {
  CostItem,
  CostPeriod,
  OriginalAmount,
  SplitMethod,
} from '../contract/costs.ts';
import type { ExpenseContent } from '../contract/expenses.ts';
import { formatWeight } from '../amounts/weights.ts';

export const METHOD_NAMES: Record<SplitMethod, string> = {
  equal: 'equally',
  exact: 'by exact amounts',
  shares: 'by shares',
};

export const COUNT_NAMES: Record<CostPeriod['count'], string> = {
  lived: 'days lived here',
  home: 'days at home',
};

/** How the reader's phone spells people, amounts and days. */
export interface CostWords {
  name: (userId: string) => string;
  money: (amountMinor: number) => string;
  day: (day: Day) => string;
  /** An amount in another currency. Without this, only the currency is named. */
  original?: (original: OriginalAmount) => string;
  decimalSeparator?: string;
}

/** "1 share", "9.5 shares". */
export function describeWeight(
  weight: number,
  weightDecimals: number | undefined,
  { decimalSeparator = '.' }: CostWords,
): string {
  const text = formatWeight(weight, weightDecimals ?? 0, { decimalSeparator });
  return `${text} ${text === '1' ? 'share' : 'shares'}`;
}

export function describePeriod(period: CostPeriod, { day }: CostWords): string {
  return `${day(period.from)} to ${day(period.to)}, by ${COUNT_NAMES[period.count]}`;
}

function describeItem(item: CostItem, { name, money }: CostWords): string {
  const priced = [item.description, money(item.amountMinor)].filter(Boolean);
  return `${priced.join(' ')} for ${listInWords(item.userIds.map(name))}`;
}

/** What is left of a list once each line of the other has cancelled one like it. */
function without(lines: string[], others: string[]): string[] {
  const left = [...lines];
  for (const line of others) {
    if (left.includes(line)) left.splice(left.indexOf(line), 1);
  }
  return left;
}

/** What an edit changed, from what to what, down to each person's share. */
export function describeChanges(
  { before, after }: Record<'before' | 'after', ExpenseContent>,
  words: CostWords,
): string[] {
  const { name, money, day } = words;
  const { original: spellOriginal = ({ currency }) => currency } = words;
  const change = (
    label: string,
    spell: (content: ExpenseContent) => string | undefined,
  ): string[] => {
    const [from = 'none', to = 'none'] = [before, after].map(spell);
    return from === to ? [] : [`${label}: ${from} → ${to}`];
  };
  const shareChange = (userId: string): string[] =>
    change(`${name(userId)}’s share`, ({ shares, weightDecimals }) => {
      const share = shares.find((known) => known.userId === userId);
      if (!share) return 'not included';
      return share.weight
        ? `${money(share.shareMinor)} (${describeWeight(share.weight, weightDecimals, words)})`
        : money(share.shareMinor);
    });
  const [itemsBefore = [], itemsAfter = []] = [before, after].map(({ items }) =>
    items?.map((item) => describeItem(item, words)),
  );
  const sharerIds = [...before.shares, ...after.shares].map(
    ({ userId }) => userId,
  );

  return [
    change('Description', ({ description }) => description),
    change('Amount', ({ amountMinor }) => money(amountMinor)),
    change('Original', ({ original }) => original && spellOriginal(original)),
    change(
      after.kind === 'refund' ? 'Received by' : 'Paid by',
      ({ payerId, payers }) =>
        listInWords(
          payers?.map(
            ({ userId, paidMinor }) => `${name(userId)} ${money(paidMinor)}`,
          ) ?? [name(payerId)],
        ),
    ),
    change('Date', ({ date }) => day(date)),
    change('Period', ({ period }) => period && describePeriod(period, words)),
    change('Split', ({ splitMethod }) => METHOD_NAMES[splitMethod]),
    without(itemsBefore, itemsAfter).map((item) => `Item removed: ${item}`),
    without(itemsAfter, itemsBefore).map((item) => `Item added: ${item}`),
    ...[...new Set(sharerIds)].map(shareChange),
  ].flat();
}
