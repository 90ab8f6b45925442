import type { ReactNode } from 'react';
import { EmptyState, Screen } from '../../components';

export function ProfileScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="trophy-outline"
        hint="Do a chore to earn your first XP."
      />
    </Screen>
  );
}
