import {
  addMonths,
  billFactsOf,
  billFrom,
  editBill,
  expenseOfBill,
  msg,
  REVIEW_CAUSES,
  t,
  versionOf,
  type BillEdit,
  type NewBill,
  type RecurringBill,
} from '@flatmate/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useEditBill, useSaveBill } from '../../../api/bills';
import { useMyId, useOpenFlat, useSection, useToday } from '../../../api/flat';
import {
  ChoiceField,
  DayField,
  Note,
  showToast,
  useSubmit,
  useZodForm,
} from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { inWords } from '../../schedule/options';
import { ScheduleDetails } from '../../schedule/schedule-details';
import { SchedulePreview } from '../../schedule/schedule-preview';
import { changedCost, readCost, type CostReading } from '../form/cost-draft';
import { costFormSchema } from '../form/cost-form';
import { CostFormScreen, type Occasion } from '../form/cost-form-screen';
import { FormPart } from '../form/form-part';
import { RefundPart } from '../form/refund-part';
import { useBooks } from '../form/use-books';
import { useSharedEditing } from '../form/use-shared-editing';
import {
  BILL_FIELDS,
  billRosterOf,
  changedBillFields,
  countsDays,
  coversOf,
  draftOfBill,
  draftToReview,
  FROM_ITS_DUE_DAY,
  newBillDraft,
  whoCanShare,
  type BillDraft,
  type BillFields,
} from './bill-draft';
import { outlookOf } from './bill-outlook';
import { CoverPart } from './cover-part';

const FREQUENCIES = [
  { value: 'daily', label: msg('Daily') },
  { value: 'weekly', label: msg('Weekly') },
  { value: 'monthly', label: msg('Monthly') },
];
const PLAIN_SCHEDULE = {
  interval: 1,
  weekdays: [],
  weeksOfMonth: [],
  dayOfMonth: null,
};

function isRefined({ interval, weekdays, dayOfMonth }: BillFields): boolean {
  return interval !== 1 || weekdays.length > 0 || dayOfMonth !== null;
}

function introOf({ review, status }: RecurringBill): string {
  if (review) {
    const cause = t(REVIEW_CAUSES[review.reason]);
    return review.reason === 'behind'
      ? t('{cause}. Check its next day, then save.', { cause })
      : t('{cause}. Check who pays and shares it, then save.', { cause });
  }
  return status === 'ended'
    ? t('This bill has ended. Give it a later end to go on.')
    : t('Changes apply from the next one on.');
}

/** `bill` is as it was when the form opened. */
export function BillForm({ bill }: { bill?: RecurringBill }): ReactNode {
  const navigation = useAppNavigation();
  const { client } = useOpenFlat();
  const today = useToday();
  const myId = useMyId();
  const books = useBooks();
  const { format } = books;
  const [opened] = useState(() =>
    bill ? draftToReview(bill, books) : newBillDraft(myId, today),
  );
  const form = useZodForm(
    useMemo(
      () =>
        costFormSchema<BillDraft>(format, BILL_FIELDS, {
          isAmountOptional: true,
        }),
      [format],
    ),
    opened,
  );
  const { control, formState } = form;
  const { base, handleClash, clashSheet } = useSharedEditing(form, {
    opened: bill,
    draftOf: (stored) => draftOfBill(stored, format),
    factsOf: billFactsOf,
    async readLatest(stored) {
      await client.syncer.sync();
      return client.view.get()?.bills.find(({ id }) => id === stored.id);
    },
  });
  const current = useSection('bills').find(({ id }) => id === bill?.id) ?? base;
  const stored = base && draftOfBill(base, format);
  const draft = useWatch({ control }) as BillDraft;
  const [isRefining, setRefining] = useState(isRefined(opened));
  function set(changes: Partial<Record<keyof BillDraft, unknown>>): void {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as keyof BillDraft, value as never, {
        shouldDirty: true,
      });
    }
  }

  const covers = coversOf(draft);
  const { data: fields } = BILL_FIELDS.safeParse(draft);
  const outlook =
    fields &&
    outlookOf(
      current ?? fields,
      stored ? changedBillFields(stored, draft) : { ...fields, covers },
      {
        hasAmount: draft.amount.trim() !== '',
        today,
      },
    );
  const date = outlook?.timetable.dueDay;
  const period = outlook?.period;
  const roster = billRosterOf(
    { date: date ?? opened.dueDay, period },
    books,
    base,
  );

  const newBillOf = ({ input }: CostReading): NewBill => ({
    ...input,
    ...BILL_FIELDS.parse(draft),
    kind: draft.kind,
    covers,
  });
  const editOf = (before: BillDraft, reading: CostReading): BillEdit => ({
    ...changedCost(readCost(before, roster, format), reading),
    ...changedBillFields(before, draft),
  });

  const adding = useSaveBill();
  const editing = useEditBill();
  function save(typed: BillDraft): Promise<RecurringBill> {
    const reading = readCost(typed, roster, format);
    if (!stored) return adding.run(newBillOf(reading));
    const edit = { ...editOf(stored, reading), version: versionOf(base) };
    return editing.run({ id: base.id, edit }).catch(handleClash);
  }
  const submission = useSubmit(form, save, ({ description }) => {
    navigation.goBack();
    showToast(t('“{description}” saved', { description }));
  });

  const occasion: Occasion = {
    date,
    period,
    roster,
    problem: outlook?.problem ?? null,
    consequence: outlook?.consequence,
    hasFixedBooks: !!bill,
    isNew: !bill,
    offersLastSplit: false,
    costOf(reading) {
      const { amountMinor } = reading.input;
      // An amount that is still being typed is not a bill without one.
      if (!fields || (amountMinor === null && draft.amount.trim() !== '')) {
        return undefined;
      }
      const setting = { books, today, postedDays: [] };
      const terms =
        current && stored
          ? editBill(current, editOf(stored, reading), setting)
          : billFrom(newBillOf(reading), setting);
      return amountMinor === null
        ? undefined
        : expenseOfBill(terms, { date: terms.dueDay, amountMinor }, books);
    },
  };

  return (
    <CostFormScreen
      {...{ form, submission, occasion }}
      people={whoCanShare(books, base)}
      placeholder={t('Rent')}
      intro={current && <Note text={introOf(current)} />}
      dayField={
        <DayField
          control={control}
          name="dueDay"
          label={bill ? t('Next due') : t('First due')}
        />
      }
      moreOptions={[
        !covers &&
          countsDays(draft) && {
            label: t('Period'),
            hint: t('Split by the days that each of you was here'),
            icon: 'calendar-range',
            onChoose: () => set({ covers: FROM_ITS_DUE_DAY }),
          },
        !isRefining && {
          label: t('Schedule'),
          hint: t('Every three months, the last day, the first Monday'),
          icon: 'calendar-sync-outline',
          onChoose: () => setRefining(true),
        },
        draft.endDay === null && {
          label: t('End|of a recurring bill'),
          hint: t('A day after which nothing is due'),
          icon: 'calendar-end',
          onChoose: () =>
            set({ endDay: addMonths(fields?.dueDay ?? today, 11) }),
        },
        !bill &&
          draft.kind === 'expense' && {
            label: t('Income'),
            hint: t('Money that comes in, such as for a parking space'),
            icon: 'cash-refund',
            onChoose: () => set({ kind: 'refund' }),
          },
      ]}
    >
      {!bill && draft.kind === 'refund' && (
        <RefundPart
          title={t('Income')}
          onRemove={() => set({ kind: 'expense' })}
        />
      )}
      <ChoiceField
        control={control}
        name="frequency"
        label={t('Repeats')}
        options={inWords(FREQUENCIES)}
      />
      {isRefining && (
        <FormPart
          title={t('Schedule')}
          onRemove={() => {
            set(PLAIN_SCHEDULE);
            setRefining(false);
          }}
        >
          <ScheduleDetails
            value={draft}
            onChange={set}
            intervalError={formState.errors.interval?.message}
          />
          {outlook && <SchedulePreview timetable={outlook.timetable} />}
        </FormPart>
      )}
      {covers && outlook && (
        <CoverPart
          covers={covers}
          timetable={outlook.timetable}
          isByRoom={draft.split.choice === 'byRoom'}
          onChange={(chosen) => set({ covers: chosen })}
        />
      )}
      {draft.endDay !== null && (
        <FormPart
          title={t('End|of a recurring bill')}
          onRemove={() => set({ endDay: null })}
        >
          <DayField
            control={control}
            name="endDay"
            label={t('Nothing is due after')}
          />
        </FormPart>
      )}
      {clashSheet}
    </CostFormScreen>
  );
}
