import { countOf, mayChangeCost, sumOf } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useSnapshot } from '../../../api/flat';
import { Card, Chevron } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { useAuthority } from '../wording';

/** Shows while a move or an absence leaves expenses that I can re-split. */
export function ResplitPrompt(): ReactNode {
  const navigation = useAppNavigation();
  const authority = useAuthority();
  const count = useSnapshot(({ ledger: { resplits = [] } }) =>
    sumOf(
      resplits.map((offers) =>
        mayChangeCost(offers, authority) ? offers.count : 0,
      ),
    ),
  );
  if (count === 0) return null;
  return (
    <Card
      icon="calendar-sync-outline"
      title={`${countOf(count, 'expense')} would now split differently`}
      subtitle="Someone’s days in the flat have changed"
      right={<Chevron />}
      onPress={() => navigation.navigate('Resplit')}
    />
  );
}
