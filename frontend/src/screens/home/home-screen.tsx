import type { ReactNode } from 'react';
import { EmptyState, Screen } from '../../components';

export function HomeScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState icon="home-outline" hint="Nothing needs you today." />
    </Screen>
  );
}
