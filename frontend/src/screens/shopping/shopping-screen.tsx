import type { ReactNode } from 'react';
import { EmptyState, Screen } from '../../components';

export function ShoppingScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="cart-outline"
        hint="Nothing to buy. Add what is running out."
      />
    </Screen>
  );
}
