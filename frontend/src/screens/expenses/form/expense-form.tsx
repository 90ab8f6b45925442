import {
  changedFields,
  costFrom,
  dayField,
  editExpense,
  leaversOn,
  peopleIn,
  type CostInput,
  type CostPeriod,
  type Day,
  type Expense,
  type ExpenseEdit,
  type Member,
} from '@flatmate/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { useAddExpense, useEditExpense } from '../../../api/expenses';
import { useMyId, useSection, useToday } from '../../../api/flat';
import { useMoney } from '../../../api/money';
import {
  DayField,
  showToast,
  Text,
  useSubmit,
  useZodForm,
} from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { changedCost, costDraftOf } from './cost-draft';
import { costFormSchema } from './cost-form';
import { CostFormScreen, type Occasion } from './cost-form-screen';
import { confirmFarOffDay } from './far-off-day';
import { FormPart } from './form-part';
import type { MoreOption } from './more-row';
import { monthsAround, PeriodPart, typedPeriodProblem } from './period-part';

const OWN_FIELDS = z.object({
  kind: z.enum(['expense', 'refund']),
  date: dayField,
  period: z.custom<CostPeriod | null>(),
});
const DIRTY = { shouldDirty: true };

interface Timing {
  date: Day;
  period: CostPeriod | null;
}

function whoCanBeNamed(members: Member[], leaverIds: string[]): Member[] {
  return members.filter(
    ({ userId, status }) => status === 'active' || leaverIds.includes(userId),
  );
}

export interface ExpenseFormProps {
  editing?: Expense;
  copying?: Expense;
  description?: string;
  payerId?: string;
  shoppingItemIds?: string[];
}

export function ExpenseForm({
  editing,
  copying,
  description,
  payerId,
  shoppingItemIds,
}: ExpenseFormProps): ReactNode {
  const navigation = useAppNavigation();
  const { format, money } = useMoney();
  const today = useToday();
  const members = useSection('members');
  const myId = useMyId();
  const alreadyNamed = editing ? peopleIn(editing) : [];
  const [opened] = useState(() => {
    const like = editing ?? copying;
    const draft = costDraftOf({
      like,
      people: members,
      nameableIds: whoCanBeNamed(members, alreadyNamed).map(
        ({ userId }) => userId,
      ),
      myId: payerId ?? myId,
      format,
    });
    return {
      ...draft,
      description: description ?? draft.description,
      kind: like?.kind ?? 'expense',
      date: editing?.date ?? today,
      period: like?.period ?? null,
    };
  });
  const form = useZodForm(
    useMemo(() => costFormSchema(format, OWN_FIELDS), [format]),
    opened,
  );
  const { control, setValue } = form;
  const [kind, typedDate, typedPeriod] = useWatch({
    control,
    name: ['kind', 'date', 'period'],
  });
  const date = dayField.safeParse(typedDate).data;
  const problem = typedPeriod && typedPeriodProblem(typedPeriod);
  const timing = {
    date: date ?? opened.date,
    period: problem ? null : typedPeriod,
  };
  const leaverIds = [...alreadyNamed, ...leaversOn(timing, members)];

  function editOf(input: CostInput & Timing): ExpenseEdit {
    const timingOf = ({ date, period }: Timing): Timing => ({ date, period });
    return {
      ...changedCost(opened, input, format),
      ...changedFields(timingOf(opened), timingOf(input)),
    };
  }

  const add = useAddExpense();
  const edit = useEditExpense();
  const submission = useSubmit(
    form,
    async (input) => {
      if (input.date !== opened.date) await confirmFarOffDay(input.date, today);
      return editing
        ? edit.run({ id: editing.id, edit: editOf(input) })
        : add.run({ ...input, shoppingItemIds });
    },
    (saved) => {
      navigation.goBack();
      showToast(`“${saved.description}” saved: ${money(saved.amountMinor)}`);
    },
  );

  const occasion: Occasion = {
    date,
    period: timing.period ?? undefined,
    problem,
    isRefund: kind === 'refund',
    isNew: !editing,
    costOf: (input, books) =>
      editing
        ? editExpense(editing, editOf({ ...input, ...timing }), books)
        : costFrom({ ...input, ...timing }, books, leaverIds),
  };
  const moreOptions: (MoreOption | false)[] = [
    !typedPeriod && {
      label: 'Period',
      hint: 'Split by the days that each of you lived here, or was at home',
      icon: 'calendar-range',
      onChoose: () =>
        setValue(
          'period',
          { ...monthsAround(timing.date), count: 'lived' },
          DIRTY,
        ),
    },
    !editing &&
      !shoppingItemIds &&
      kind === 'expense' && {
        label: 'Refund',
        hint: 'Money that came back, to be shared out',
        icon: 'cash-refund',
        onChoose: () => setValue('kind', 'refund', DIRTY),
      },
  ];

  return (
    <CostFormScreen
      {...{ form, submission, occasion }}
      people={whoCanBeNamed(members, leaverIds)}
      placeholder="Groceries"
      dayField={<DayField control={control} name="date" label="Date" />}
      moreOptions={moreOptions.filter((option) => option !== false)}
    >
      {!editing && kind === 'refund' && (
        <FormPart
          title="Refund"
          onRemove={() => setValue('kind', 'expense', DIRTY)}
        >
          <Text tone="muted">
            Whoever received it owes the others their shares of it.
          </Text>
        </FormPart>
      )}
      {typedPeriod && (
        <PeriodPart
          period={typedPeriod}
          onChange={(period) => setValue('period', period, DIRTY)}
        />
      )}
    </CostFormScreen>
  );
}
