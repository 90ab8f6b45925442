import type { Expense } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useEntry } from '../../../api/expenses';
import { useSnapshot } from '../../../api/flat';
import { EmptyState, Screen } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { AwaitingEntry } from '../history/entry-screen';
import { ExpenseForm } from './expense-form';

/** Keeps the expense as it was first read, so that no later sync can take the form away. */
function WithExpense({
  id,
  children,
}: {
  id: string;
  children: (expense: Expense) => ReactNode;
}): ReactNode {
  const { entry, detail } = useEntry(id);
  const [expense, setExpense] = useState<Expense>();
  if (!expense && entry && entry.kind !== 'settlement') setExpense(entry);
  if (expense) return children(expense);
  return (
    <Screen>
      {entry ? (
        <EmptyState
          icon="cash-remove"
          hint="A payment cannot be edited. Void it and record it again."
        />
      ) : (
        <AwaitingEntry detail={detail} />
      )}
    </Screen>
  );
}

export function AddExpenseScreen({
  route,
}: ScreenProps<'AddExpense'>): ReactNode {
  const { duplicateOf, description, payerId, ...params } = route.params ?? {};
  // After a reload, the address gives the list as one text.
  const shoppingItemIds = params.shoppingItemIds?.toString().split(',');
  const buyerId = useSnapshot(
    ({ shopping }) =>
      shopping.find(
        ({ id, boughtBy }) => boughtBy && shoppingItemIds?.includes(id),
      )?.boughtBy ?? undefined,
  );
  return duplicateOf === undefined ? (
    <ExpenseForm
      {...{ description, shoppingItemIds }}
      payerId={payerId ?? buyerId}
    />
  ) : (
    <WithExpense id={duplicateOf}>
      {(expense) => <ExpenseForm copying={expense} />}
    </WithExpense>
  );
}

export function EditExpenseScreen({
  route,
}: ScreenProps<'EditExpense'>): ReactNode {
  return (
    <WithExpense id={route.params.entryId}>
      {(expense) => <ExpenseForm editing={expense} />}
    </WithExpense>
  );
}
