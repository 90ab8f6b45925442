import { t, type FormerFlat } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useUser } from '../../../api/account';
import { refreshFormerFlats, useFormerFlats } from '../../../api/former-flats';
import { moneyIn } from '../../../api/money';
import { Button, Card, Note, Panel } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { messageOf } from '../../../offline/failure';
import { Figure } from '../../expenses/figures';
import { describeWait, offeredOnNet } from '../../expenses/resplit/offer-words';
import { netCaption, toneOf } from '../../expenses/wording';

function describeOpen(flat: FormerFlat): string | undefined {
  const open = (flat.stakes ?? [])
    .filter(({ stakeMinor }) => stakeMinor !== 0)
    .map(
      ({ name, stakeMinor }) => `${name} ${moneyIn(flat).money(stakeMinor)}`,
    );
  if (flat.offered) {
    open.unshift(describeWait(flat.offered, moneyIn(flat).money));
  }
  return open.join(' · ') || undefined;
}

export function FormerFlatsPanel(): ReactNode {
  const navigation = useAppNavigation();
  const { flats, error } = useFormerFlats();
  // In a flat, its banner already says that the server is out of reach.
  const isInFlat = !!useUser()?.flatId;
  if (flats.length === 0 && (isInFlat || !error)) return null;
  return (
    <Panel title={t('Flats you have left')}>
      {flats.map((flat) => (
        <Card
          key={flat.flatId}
          title={flat.name}
          subtitle={describeOpen(flat)}
          right={
            <Figure
              amount={moneyIn(flat).net(flat.netMinor)}
              tone={toneOf(flat.netMinor)}
              caption={netCaption(flat.netMinor, offeredOnNet(flat))}
            />
          }
          onPress={() =>
            navigation.navigate('FormerFlat', { flatId: flat.flatId })
          }
        />
      ))}
      {error !== null && (
        <>
          <Note isError text={messageOf(error)} />
          <Button
            kind="text"
            label={t('Try again')}
            onPress={refreshFormerFlats}
          />
        </>
      )}
    </Panel>
  );
}
