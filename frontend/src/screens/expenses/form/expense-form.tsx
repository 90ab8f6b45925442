import {
  contentOf,
  dayField,
  editExpense,
  expenseFrom,
  leaversOn,
  LIMITS,
  peopleIn,
  required,
  t,
  versionOf,
  type CostPeriod,
  type Expense,
  type NewExpense,
} from '@flatmate/core';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { useKeptDrafts, type KeptDraft } from '../../../api/expense-drafts';
import {
  fetchExpense,
  useAddExpense,
  useEditExpense,
  useNamedSplits,
} from '../../../api/expenses';
import { useMyId, useToday } from '../../../api/flat';
import { useMoney } from '../../../api/money';
import { sendPhotos } from '../../../api/photos';
import {
  DayField,
  showToast,
  useSubmit,
  useZodForm,
} from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { wentUnanswered } from '../../../offline/transport';
import { newId } from '../../../platform/new-id';
import type { PickedPhoto } from '../../../platform/photo-picker';
import { CameraButton, PickedPhotos } from '../photos/picked-photos';
import { readCost, type CostReading } from './cost-draft';
import { costFormSchema } from './cost-form';
import { CostFormScreen, type Occasion } from './cost-form-screen';
import { DraftKeeper } from './draft-keeper';
import {
  draftOfExpense,
  expenseEditOf,
  newExpenseDraft,
  rosterOf,
  type ExpenseDraft,
  type ExpenseStart,
} from './expense-draft';
import { confirmFarOffDay } from './far-off-day';
import { monthsAround, PeriodPart, typedPeriodProblem } from './period-part';
import { PeriodQuestion } from './period-question';
import { RefundPart } from './refund-part';
import { useBooks, whoCanBeNamed } from './use-books';
import { useSharedEditing } from './use-shared-editing';

const OWN_FIELDS = z.object({ date: dayField });
const DIRTY = { shouldDirty: true };

interface ExpenseFormProps extends ExpenseStart {
  editing?: Expense;
  resuming?: KeptDraft;
}

export function ExpenseForm({
  editing,
  resuming,
  ...start
}: ExpenseFormProps): ReactNode {
  const { copying, refunding, shoppingItemIds } = start;
  const navigation = useAppNavigation();
  const { format, money } = useMoney();
  const today = useToday();
  const books = useBooks();
  const myId = useMyId();
  const usualSplit = useNamedSplits().find(({ isDefault }) => isDefault);
  const [opened] = useState(() =>
    editing
      ? draftOfExpense(editing, format)
      : {
          ...newExpenseDraft(start, { books, today, myId, usualSplit }),
          ...resuming?.typed,
        },
  );
  const form = useZodForm(
    useMemo(() => costFormSchema<ExpenseDraft>(format, OWN_FIELDS), [format]),
    opened,
  );
  const { control, getValues, setValue } = form;
  const { base, handleClash, clashSheet } = useSharedEditing(form, {
    opened: editing,
    draftOf: (expense) => draftOfExpense(expense, format),
    factsOf: contentOf,
    readLatest: fetchExpense,
  });
  const [photos, setPhotos] = useState<PickedPhoto[]>([]);
  const [draftId] = useState(() => resuming?.id ?? newId());
  const { drafts, keep, drop } = useKeptDrafts();
  const isKept = drafts?.some(({ id }) => id === draftId) ?? false;

  const [kind, typedDate, typedPeriod, choice] = useWatch({
    control,
    name: ['kind', 'date', 'period', 'split.choice'],
  });
  const date = dayField.safeParse(typedDate).data;
  const problem = typedPeriod && typedPeriodProblem(typedPeriod);
  const timing = {
    date: date ?? opened.date,
    period: problem ? null : typedPeriod,
  };
  const roster = rosterOf(timing, books, base);
  const earlier = base ?? refunding;
  const leaverIds = [
    ...(earlier ? peopleIn(earlier) : []),
    ...leaversOn(timing, books.people),
  ];

  const setPeriod = (period: CostPeriod | null): void =>
    setValue('period', period, DIRTY);
  const addPeriod = useCallback(
    () =>
      setValue(
        'period',
        getValues('period') ?? { ...monthsAround(timing.date), count: 'lived' },
        DIRTY,
      ),
    [getValues, setValue, timing.date],
  );

  const newExpenseOf = ({ input }: CostReading): NewExpense => ({
    ...input,
    ...timing,
    amountMinor: required(input.amountMinor),
    kind,
    refundOf: refunding?.id,
    shoppingItemIds,
  });

  const add = useAddExpense(draftId);
  const edit = useEditExpense();
  async function save(typed: ExpenseDraft): Promise<Expense> {
    if (typed.date !== opened.date) await confirmFarOffDay(typed.date, today);
    const reading = readCost(typed, roster, format);
    if (base) {
      const changes = expenseEditOf(base, reading, timing, books);
      return edit
        .run({ id: base.id, edit: { ...changes, version: versionOf(base) } })
        .catch(handleClash);
    }
    return add.run(newExpenseOf(reading)).catch((error: unknown) => {
      if (wentUnanswered(error)) {
        keep({ id: draftId, typed, refunding, shoppingItemIds });
      }
      throw error;
    });
  }
  const submission = useSubmit(
    form,
    save,
    ({ id, description, amountMinor }) => {
      if (isKept) drop(draftId);
      sendPhotos(id, photos);
      if (copying ?? refunding) navigation.popTo('Entry', { entryId: id });
      else navigation.goBack();
      showToast(
        t('“{description}” saved: {amount}', {
          description,
          amount: money(amountMinor),
        }),
      );
    },
  );

  const occasion: Occasion = {
    date,
    period: timing.period ?? undefined,
    roster,
    problem,
    consequence: isKept ? t('Kept as a draft') : undefined,
    hasFixedBooks: !!earlier,
    hasExpense: !!refunding || opened.split.choice === 'byExpense',
    isNew: !editing,
    offersLastSplit: !earlier,
    costOf(reading) {
      if (reading.input.amountMinor === null) return undefined;
      return base
        ? editExpense(base, expenseEditOf(base, reading, timing, books), books)
        : expenseFrom(newExpenseOf(reading), books, refunding);
    },
  };

  return (
    <CostFormScreen
      {...{ form, occasion }}
      submission={{
        ...submission,
        isDirty: (submission.isDirty && !isKept) || photos.length > 0,
      }}
      people={whoCanBeNamed(books, leaverIds)}
      placeholder={t('Groceries')}
      dayField={<DayField control={control} name="date" label={t('Date')} />}
      onByRoom={addPeriod}
      besideMore={
        <CameraButton
          room={
            LIMITS.photosPerEntry - (editing?.photoCount ?? 0) - photos.length
          }
          onPicked={(more) => setPhotos([...photos, ...more])}
        />
      }
      moreOptions={[
        !typedPeriod && {
          label: t('Period'),
          hint: t('Split by the days that each of you was here'),
          icon: 'calendar-range',
          onChoose: addPeriod,
        },
        !earlier &&
          !shoppingItemIds &&
          kind === 'expense' && {
            label: t('Refund'),
            hint: t('Money that came back, to be shared out'),
            icon: 'cash-refund',
            onChoose: () => setValue('kind', 'refund', DIRTY),
          },
      ]}
    >
      {!earlier && kind === 'refund' && (
        <RefundPart
          title={t('Refund')}
          onRemove={() => setValue('kind', 'expense', DIRTY)}
        />
      )}
      {typedPeriod && (
        <PeriodPart
          period={typedPeriod}
          isByRoom={choice === 'byRoom'}
          onChange={setPeriod}
        />
      )}
      {copying?.period && (
        <PeriodQuestion period={copying.period} onChoose={setPeriod} />
      )}
      {isKept && <DraftKeeper id={draftId} control={control} />}
      <PickedPhotos photos={photos} onChange={setPhotos} />
      {clashSheet}
    </CostFormScreen>
  );
}
