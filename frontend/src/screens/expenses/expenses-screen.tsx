import type { ReactNode } from 'react';
import { EmptyState, Screen } from '../../components';

export function ExpensesScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="wallet-outline"
        hint="No expenses yet. Add what you paid for."
      />
    </Screen>
  );
}
