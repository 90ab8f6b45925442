import { t } from '@flatmate/core';
import type { ReactNode } from 'react';
import { usePots } from '../../../api/pots';
import { Card, Chevron, Panel, Screen } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { PotCard } from './pot-card';

export function PotsScreen({ navigation }: ScreenProps<'Pots'>): ReactNode {
  const pots = usePots();
  return (
    <Screen>
      {pots.length > 0 && (
        <Panel>
          {pots.map((pot) => (
            <PotCard key={pot.id} pot={pot} />
          ))}
        </Panel>
      )}
      <Panel title={t('Start a pot')}>
        <Card
          icon="piggy-bank-outline"
          title={t('Kitty|money that a flat shops from')}
          subtitle={t('Cash or a joint account that you spend from')}
          right={<Chevron />}
          onPress={() => navigation.navigate('StartPot')}
        />
        <Card
          icon="key-outline"
          title={t('Deposit|for a rented home')}
          subtitle={t('What the landlord holds for each of you')}
          right={<Chevron />}
          onPress={() => navigation.navigate('StartPot', { kind: 'deposit' })}
        />
      </Panel>
    </Screen>
  );
}
