import { t, type FormerFlat } from '@flatmate/core';
import type { ReactNode } from 'react';
import { moneyIn } from '../../../api/money';
import { Card } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { Figure } from '../../expenses/figures';

/** A leaver's stakes, each leading to its own statement. */
export function FormerStakes({ flat }: { flat: FormerFlat }): ReactNode {
  const navigation = useAppNavigation();
  const { flatId, stakes = [] } = flat;
  return stakes.map(({ potId, name, stakeMinor }) => (
    <Card
      key={potId}
      title={t('Your stake in {pot}', { pot: name })}
      right={<Figure amount={moneyIn(flat).money(stakeMinor)} />}
      onPress={() => navigation.push('FormerFlat', { flatId, potId })}
    />
  ));
}
