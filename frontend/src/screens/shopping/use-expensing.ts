import {
  describeShop,
  LIMITS,
  required,
  unloggedShop,
  type ShoppingItem,
} from '@flatmate/core';
import { useCallback } from 'react';
import { useMyId, useOpenFlat } from '../../api/flat';
import { useListed } from '../../api/rows';
import { useAppNavigation } from '../../navigation/hooks';

interface Expensing {
  /** Opens Add expense for these items, paid by their buyer. */
  expense: (items: ShoppingItem[]) => void;
  /** How many items `logShop` would turn into an expense. */
  shopSize: number;
  logShop: () => void;
}

export function useExpensing(): Expensing {
  const navigation = useAppNavigation();
  const { view } = useOpenFlat().client;
  const myId = useMyId();
  const expense = useCallback(
    (items: ShoppingItem[]) =>
      navigation.navigate('AddExpense', {
        shoppingItemIds: items.map(({ id }) => id),
        description: describeShop(items, LIMITS.titleLength),
      }),
    [navigation],
  );
  return {
    expense,
    shopSize: useListed(
      useCallback(
        ({ shopping }) => unloggedShop(shopping, myId).length,
        [myId],
      ),
    ),
    logShop: () => expense(unloggedShop(required(view.get()).shopping, myId)),
  };
}
