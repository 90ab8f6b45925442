import { t, type Expense } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useKeptDrafts, type KeptDraft } from '../../../api/expense-drafts';
import { useEntry } from '../../../api/expenses';
import { useSnapshot } from '../../../api/flat';
import { EmptyState, Screen } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { DeadEnd } from '../../dead-end';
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
          hint={t('A payment cannot be edited. Void it and record it again.')}
        />
      ) : (
        <AwaitingEntry detail={detail} />
      )}
    </Screen>
  );
}

/** Holds on to the draft, which leaves the phone's store as it is saved. */
function ResumedDraft({ id }: { id: string }): ReactNode {
  const { drafts } = useKeptDrafts();
  const [draft, setDraft] = useState<KeptDraft>();
  const stored = drafts?.find((known) => known.id === id);
  if (!draft && stored) setDraft(stored);
  if (draft) {
    const { refunding, shoppingItemIds } = draft;
    return <ExpenseForm {...{ refunding, shoppingItemIds }} resuming={draft} />;
  }
  return (
    drafts && (
      <DeadEnd
        icon="cash-remove"
        hint={t('This draft has been saved or discarded.')}
      />
    )
  );
}

export function AddExpenseScreen({
  route,
}: ScreenProps<'AddExpense'>): ReactNode {
  const {
    duplicateOf,
    refundOf,
    draftId,
    description,
    payerId,
    potId,
    ...params
  } = route.params ?? {};
  // After a reload, the address gives the list as one text.
  const shoppingItemIds = params.shoppingItemIds?.toString().split(',');
  const buyerId = useSnapshot(
    ({ shopping }) =>
      shopping.find(
        ({ id, boughtBy }) => boughtBy && shoppingItemIds?.includes(id),
      )?.boughtBy ?? undefined,
  );
  if (draftId) return <ResumedDraft id={draftId} />;
  const sourceId = refundOf ?? duplicateOf;
  return sourceId === undefined ? (
    <ExpenseForm
      {...{ description, potId, shoppingItemIds }}
      payerId={payerId ?? buyerId}
    />
  ) : (
    <WithExpense id={sourceId}>
      {(expense) =>
        refundOf ? (
          <ExpenseForm refunding={expense} />
        ) : (
          <ExpenseForm copying={expense} />
        )
      }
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
