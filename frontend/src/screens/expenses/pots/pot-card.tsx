import { stakeIn, t, type Pot } from '@flatmate/core';
import type { ReactNode } from 'react';
import { Card } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { FigureRow } from '../figures';
import { useWording } from '../wording';

export function PotCard({ pot }: { pot: Pot }): ReactNode {
  const navigation = useAppNavigation();
  const { myId, money } = useWording();
  return (
    <Card onPress={() => navigation.navigate('Pot', { potId: pot.id })}>
      <FigureRow
        label={pot.name}
        detail={t('Your stake: {amount}', {
          amount: money(stakeIn(pot, myId)),
        })}
        amount={money(pot.balanceMinor)}
        tone={pot.balanceMinor < 0 ? 'negative' : 'text'}
      />
    </Card>
  );
}
