import { describeShop, LIMITS, type ShoppingItem } from '@flatmate/core';
import { useCallback } from 'react';
import { useAppNavigation } from '../../navigation/hooks';

/** Opens Add expense for these items, paid by their buyer. */
export function useExpensing(): (items: ShoppingItem[]) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (items) =>
      navigation.navigate('AddExpense', {
        shoppingItemIds: items.map(({ id }) => id),
        description: describeShop(items, LIMITS.titleLength),
        ...(items[0]?.boughtBy && { payerId: items[0].boughtBy }),
      }),
    [navigation],
  );
}
