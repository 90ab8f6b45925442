import { formatWeight } from '../amounts/weights.ts';
import type { Day } from '../calendar/day.ts';
import type { BillCover } from '../contract/bills.ts';
import type {
  Cost,
  CostPeriod,
  OriginalAmount,
  SplitMethod,
} from '../contract/costs.ts';
import { msg, t } from '../language/index.ts';

/** How the reader's phone spells people, amounts and days. */
export interface CostWords {
  name: (userId: string) => string;
  money: (amountMinor: number) => string;
  day: (day: Day) => string;
  /** An amount in another currency. Without this, only the currency is named. */
  original?: (original: OriginalAmount) => string;
  decimalSeparator?: string;
}

const METHOD_NAMES: Record<SplitMethod, string> = {
  equal: msg('equally'),
  exact: msg('by exact amounts'),
  shares: msg('by shares'),
};

/** "equally", "by room": the value beside the label "Split". */
export function describeMethod({
  splitMethod,
  byRoom,
  byItems,
}: Pick<Cost, 'splitMethod' | 'byRoom' | 'byItems'>): string {
  if (byRoom) return t('by room');
  return byItems
    ? t('in proportion to the items')
    : t(METHOD_NAMES[splitMethod]);
}

/** "1 share", "9.5 shares". */
export function describeWeight(
  weight: number,
  weightDecimals = 0,
  { decimalSeparator = '.' }: CostWords,
): string {
  return t('{count, plural, one {{weight} share} other {{weight} shares}}', {
    count: weight / 10 ** weightDecimals,
    weight: formatWeight(weight, weightDecimals, { decimalSeparator }),
  });
}

export function describePeriod(period: CostPeriod, { day }: CostWords): string {
  const [from, to] = [day(period.from), day(period.to)];
  return period.count === 'home'
    ? t('{from} to {to}, by days at home', { from, to })
    : t('{from} to {to}, by days lived here', { from, to });
}

const COVER_NAMES: Record<
  BillCover['side'],
  Record<BillCover['count'], string>
> = {
  after: {
    lived: msg('from its due day, by days lived here'),
    home: msg('from its due day, by days at home'),
  },
  before: {
    lived: msg('up to its due day, by days lived here'),
    home: msg('up to its due day, by days at home'),
  },
};

export function describeCover({ side, count }: BillCover): string {
  return t(COVER_NAMES[side][count]);
}
