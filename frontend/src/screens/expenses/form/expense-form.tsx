import {
  dayField,
  formatAmount,
  lastSplitFor,
  peopleIn,
  type Expense,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useSaveExpense } from '../../../api/expenses';
import { useMyId, useSection, useToday } from '../../../api/flat';
import { useMoney } from '../../../api/money';
import {
  Chip,
  DayField,
  showToast,
  useSubmit,
  useZodForm,
} from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { costDraftOf, costFormSchema, type CostDraft } from './cost-form';
import { CostFormScreen } from './cost-form-screen';
import { splitDraftOf } from './split-draft';

const OWN_FIELDS = z.object({ date: dayField });
type ExpenseDraft = CostDraft & z.input<typeof OWN_FIELDS>;

function SameSplitChip<Output>({
  form,
}: {
  form: UseFormReturn<ExpenseDraft, unknown, Output>;
}): ReactNode {
  const { format } = useMoney();
  const description = useWatch({ control: form.control, name: 'description' });
  const last = lastSplitFor(useSection('ledger').entries, {
    userId: useMyId(),
    description,
  });
  if (!last) return null;

  const reuse = (): void => {
    const { split, amount } = form.getValues();
    const userIds = split.rows.map(({ userId }) => userId);
    form.setValue('split', splitDraftOf(userIds, format, last), {
      shouldDirty: true,
    });
    // Exact shares mean nothing without the amount that they add up to.
    if (last.splitMethod === 'exact' && amount === '') {
      form.setValue('amount', formatAmount(last.amountMinor, format), {
        shouldValidate: true,
      });
    }
  };
  return (
    <Chip icon="history" label="Same split as last time" onPress={reuse} />
  );
}

export interface ExpenseFormProps {
  editing?: Expense;
  copying?: Expense;
  description?: string;
  shoppingItemId?: string;
}

export function ExpenseForm({
  editing,
  copying,
  description,
  shoppingItemId,
}: ExpenseFormProps): ReactNode {
  const navigation = useAppNavigation();
  const { format, money } = useMoney();
  const today = useToday();
  const people = useSection('members').filter(
    ({ userId, status }) =>
      status === 'active' || (editing && peopleIn(editing).includes(userId)),
  );
  const draft = costDraftOf({
    like: editing ?? copying,
    people,
    myId: useMyId(),
    format,
  });
  const form = useZodForm(costFormSchema(format, OWN_FIELDS), {
    ...draft,
    description: description ?? draft.description,
    date: editing?.date ?? today,
  });
  const save = useSaveExpense(editing?.id);
  const submission = useSubmit(
    form,
    (expense) => save.run({ ...expense, shoppingItemId }),
    (saved) => {
      navigation.goBack();
      showToast(`“${saved.description}” saved: ${money(saved.amountMinor)}`);
    },
  );
  return (
    <CostFormScreen
      {...{ form, submission, people }}
      placeholder="Groceries"
      splitShortcut={!editing && <SameSplitChip form={form} />}
      dayField={<DayField control={form.control} name="date" label="Date" />}
    />
  );
}
