import type { ReactNode } from 'react';
import { EmptyState, Screen } from '../../components';

export function PollsScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="vote-outline"
        hint="No polls yet. Ask the flat a question."
      />
    </Screen>
  );
}
