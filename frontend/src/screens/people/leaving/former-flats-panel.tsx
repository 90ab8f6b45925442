import type { ReactNode } from 'react';
import { useFormerFlats } from '../../../api/former-flats';
import { moneyIn } from '../../../api/money';
import { Card, Panel } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { Figure } from '../../expenses/figures';
import { netCaption, toneOf } from '../../expenses/wording';

export function FormerFlatsPanel(): ReactNode {
  const navigation = useAppNavigation();
  const flats = useFormerFlats();
  if (flats.length === 0) return null;
  return (
    <Panel title="Flats you have left">
      {flats.map((flat) => (
        <Card
          key={flat.flatId}
          title={flat.name}
          right={
            <Figure
              amount={moneyIn(flat).net(flat.netMinor)}
              tone={toneOf(flat.netMinor)}
              caption={netCaption(flat.netMinor)}
            />
          }
          onPress={() =>
            navigation.navigate('FormerFlat', { flatId: flat.flatId })
          }
        />
      ))}
    </Panel>
  );
}
