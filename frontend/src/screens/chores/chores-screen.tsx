import type { ReactNode } from 'react';
import { EmptyState, Screen } from '../../components';

export function ChoresScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState icon="broom" hint="No chores yet. Add the first one." />
    </Screen>
  );
}
