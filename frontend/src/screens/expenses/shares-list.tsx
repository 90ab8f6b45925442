import {
  explainShares,
  listInWords,
  remaindersOf,
  sumOf,
  type Cost,
  type CostItem,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { Column, Text } from '../../components';
import { useCostWords } from './cost-words';
import { DaysBar } from './days-bar';
import { FigureRow, Rule } from './figures';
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
  const each = cost.items ? ' from each uneven part' : ' each';
  return {
    shares,
    footnote: `* Rounding down leaves ${money(leftMinor)}, which goes to whoever joined the flat first${leftMinor > 1 ? `, ${money(1)}${each}` : ''}.`,
  };
}

export function ItemRow({
  item,
  place,
}: {
  item: CostItem;
  place: number;
}): ReactNode {
  const { money, object } = useWording();
  return (
    <FigureRow
      label={item.description ?? `Item ${place + 1}`}
      detail={`For ${listInWords(item.userIds.map(object))}`}
      amount={money(item.amountMinor)}
    />
  );
}

/** Who shares an expense or a bill, and how each share comes about. */
export function SharesList({ cost }: { cost: Cost }): ReactNode {
  const wording = useWording();
  const sentences = explainShares(cost, useCostWords());
  const { shares, footnote } = writtenShares(cost, wording);
  const { period, participants } = cost;
  const isAlike = cost.splitMethod === 'equal' && !participants;
  return (
    <>
      {isAlike && (
        <Text tone="muted" tabular>
          {sentences[0]} each
        </Text>
      )}
      {cost.shares.map(({ userId }, place) => {
        const days = participants?.find(
          (known) => known.userId === userId,
        )?.days;
        return (
          <Column key={userId} gap={4} testID="share">
            <FigureRow
              label={wording.subject(userId)}
              amount={shares[userId] ?? ''}
            />
            {period && days && <DaysBar {...{ userId, period, days }} />}
            {!isAlike && sentences[place] !== undefined && (
              <Text tone="muted" tabular>
                {sentences[place]}
              </Text>
            )}
          </Column>
        );
      })}
      <Rule />
      <FigureRow bold label="Total" amount={wording.money(cost.amountMinor)} />
      {footnote !== undefined && <Text tone="muted">{footnote}</Text>}
    </>
  );
}
