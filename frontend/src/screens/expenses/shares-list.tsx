import {
  describeWeight,
  explainShares,
  listInWords,
  remaindersOf,
  sumOf,
  t,
  type Cost,
  type CostItem,
  type CostWords,
  type Sharer,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { Column } from '../../components';
import { useCostWords } from './cost-words';
import { FigureRow } from './figures';
import { ShareLine } from './share-line';
import { SharesBar } from './shares-bar';
import { useWording, type Wording } from './wording';

/** Each person's share as it is written, with a star before those that the one footnote is about. */
export function writtenShares(
  cost: Cost | undefined,
  { money }: Wording,
): { shares: Partial<Record<string, string>>; footnote?: string } {
  if (!cost) return { shares: {} };
  const remainders = remaindersOf(cost);
  const shares = Object.fromEntries(
    cost.shares.map(({ userId, shareMinor }, place) => [
      userId,
      `${remainders[place] ? '* ' : ''}${money(shareMinor)}`,
    ]),
  );
  const leftMinor = sumOf(remainders);
  if (leftMinor === 0) return { shares };
  return {
    shares,
    footnote: t(
      '* The {amount} left by rounding goes to whoever joined first.',
      { amount: money(leftMinor) },
    ),
  };
}

export function ItemRow({
  item,
  place,
}: {
  item: CostItem;
  place: number;
}): ReactNode {
  const { money, nameOf } = useWording();
  return (
    <FigureRow
      label={item.description ?? t('Item {number}', { number: place + 1 })}
      detail={t('For {people}', {
        people: listInWords(item.userIds.map(nameOf)),
      })}
      amount={money(item.amountMinor)}
    />
  );
}

/** Their rooms, or their weight where someone chose it. */
function basisOf(
  cost: Cost,
  { weight, days = [] }: Partial<Sharer>,
  words: CostWords,
): string | undefined {
  if (cost.byRoom) {
    const names = days.flatMap(
      ({ roomId }) => cost.rooms?.find(({ id }) => id === roomId)?.name ?? [],
    );
    return listInWords([...new Set(names)]);
  }
  return weight && !cost.byItems && !('refundOf' in cost)
    ? describeWeight(weight, cost.weightDecimals, words)
    : undefined;
}

/** Who shares an expense or a bill. A tap on someone shows how their share comes about. */
export function SharesList({ cost }: { cost: Cost }): ReactNode {
  const words = useCostWords();
  const sentences = explainShares(cost, words);
  const remainders = remaindersOf(cost);
  const unworked =
    'evensCents' in cost
      ? t('This makes up for the cents that rounding gave or spared them.')
      : t('Entered as an exact amount.');
  return (
    <>
      <SharesBar shares={cost.shares} />
      <Column gap={0}>
        {cost.shares.map((share, place) => {
          const { userId } = share;
          const sharer: Partial<Sharer> =
            cost.participants?.find((known) => known.userId === userId) ??
            share;
          const workings = [sentences[place] ?? unworked];
          const leftMinor = remainders[place];
          if (leftMinor) {
            workings.push(
              t(
                'Plus {amount} left by rounding, which goes to whoever joined first.',
                { amount: words.money(leftMinor) },
              ),
            );
          }
          return (
            <ShareLine
              key={userId}
              {...{ userId, workings }}
              amount={words.money(share.shareMinor)}
              basis={basisOf(cost, sharer, words)}
              period={cost.period}
              days={sharer.days}
            />
          );
        })}
      </Column>
    </>
  );
}
