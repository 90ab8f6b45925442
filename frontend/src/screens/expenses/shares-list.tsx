import { countOf, remaindersOf, type Cost } from '@flatmate/core';
import type { ReactNode } from 'react';
import { Text } from '../../components';
import { FigureRow, Rule } from './figures';
import { useWording } from './wording';

/** Who shares an expense or a bill, with the remainder marked and explained. */
export function SharesList({ cost }: { cost: Cost }): ReactNode {
  const { money, subject, remainder } = useWording();
  const remainders = remaindersOf(cost);
  const carriers = cost.shares
    .filter((_, place) => remainders[place])
    .map(({ userId }) => userId);
  return (
    <>
      {cost.shares.map(({ userId, shareMinor, weight }) => (
        <FigureRow
          key={userId}
          label={subject(userId)}
          detail={weight === undefined ? undefined : countOf(weight, 'share')}
          amount={money(shareMinor)}
          caption={
            carriers.includes(userId) ? `includes ${money(1)}` : undefined
          }
          captionTone="accentText"
        />
      ))}
      <Rule />
      <FigureRow bold label="Total" amount={money(cost.amountMinor)} />
      {carriers.length > 0 && <Text tone="muted">{remainder(carriers)}</Text>}
    </>
  );
}
