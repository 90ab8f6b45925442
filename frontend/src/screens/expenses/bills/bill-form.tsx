import {
  addMonths,
  costFrom,
  REVIEW_CAUSES,
  type RecurringBill,
} from '@flatmate/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useEditBill, useSaveBill } from '../../../api/bills';
import { useMyId, useSection, useToday } from '../../../api/flat';
import { useMoney } from '../../../api/money';
import {
  ChoiceField,
  DayField,
  Note,
  showToast,
  SwitchRow,
  Text,
  useSubmit,
  useZodForm,
} from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { ScheduleDetails } from '../../schedule/schedule-details';
import { SchedulePreview } from '../../schedule/schedule-preview';
import { openCostFormSchema } from '../form/cost-form';
import { CostFormScreen, type Occasion } from '../form/cost-form-screen';
import { FormPart } from '../form/form-part';
import type { MoreOption } from '../form/more-row';
import {
  BILL_FIELDS,
  billDraftsOf,
  billEditOf,
  changedBillFields,
  whoCanShare,
  type BillDraft,
  type BillFields,
} from './bill-draft';
import { outlookOf } from './bill-outlook';
import { CoverPart } from './cover-part';

const FREQUENCIES = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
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
    return `${REVIEW_CAUSES[review.reason]}. Check ${review.reason === 'behind' ? 'its next day' : 'who pays and shares it'}, then save.`;
  }
  return status === 'ended'
    ? 'This bill has ended. Give it a later end to go on.'
    : 'Changes apply from the next one on. What is already posted stays as it is.';
}

/** `bill` is as it was when the form opened. */
export function BillForm({ bill }: { bill?: RecurringBill }): ReactNode {
  const navigation = useAppNavigation();
  const { format } = useMoney();
  const today = useToday();
  const myId = useMyId();
  const members = useSection('members');
  const people = useMemo(() => whoCanShare(members, bill), [members, bill]);
  const current = useSection('bills').find(({ id }) => id === bill?.id);
  const [{ opened, stored }] = useState(() =>
    billDraftsOf(bill, members, { myId, format, today }),
  );
  const form = useZodForm(
    useMemo(() => openCostFormSchema(format, BILL_FIELDS), [format]),
    opened,
  );
  const { control, formState } = form;
  const draft = useWatch({ control }) as BillDraft;
  const [isRefining, setRefining] = useState(isRefined(opened));
  function set(changes: Partial<Record<keyof BillFields, unknown>>): void {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as keyof BillFields, value as never, {
        shouldDirty: true,
      });
    }
  }

  const adding = useSaveBill();
  const editing = useEditBill();
  const submission = useSubmit(
    form,
    (output) =>
      bill
        ? editing.run({ id: bill.id, edit: billEditOf(stored, output, format) })
        : adding.run(output),
    ({ description }) => {
      navigation.goBack();
      showToast(`“${description}” saved`);
    },
  );

  const { data: fields } = BILL_FIELDS.safeParse(draft);
  const outlook =
    fields &&
    outlookOf(
      current ?? fields,
      current ? changedBillFields(stored, fields) : fields,
      { hasAmount: draft.amount.trim() !== '', today },
    );
  const date = outlook?.timetable.dueDay;
  const period = outlook?.period;
  const occasion: Occasion = {
    date,
    period,
    problem: outlook?.problem ?? null,
    isRefund: false,
    isNew: false,
    costOf: (typed, books) =>
      costFrom(
        { ...typed, period, date, everyone: draft.everyone },
        books,
        people.map(({ userId }) => userId),
      ),
  };
  const moreOptions: (MoreOption | false)[] = [
    !draft.covers && {
      label: 'Period',
      hint: 'Pro rata, by the days that each of you lived here or was at home',
      icon: 'calendar-range',
      onChoose: () => set({ covers: { side: 'after', count: 'lived' } }),
    },
    !isRefining && {
      label: 'Schedule',
      hint: 'Every three months, the last day, the first Monday',
      icon: 'calendar-sync-outline',
      onChoose: () => setRefining(true),
    },
    draft.endDay === null && {
      label: 'End',
      hint: 'A day after which nothing is due',
      icon: 'calendar-end',
      onChoose: () => set({ endDay: addMonths(fields?.dueDay ?? today, 11) }),
    },
  ];

  return (
    <CostFormScreen
      {...{ form, submission, people, occasion }}
      placeholder="Rent"
      amountHint="Leave it empty to be asked each time."
      intro={current && <Note text={introOf(current)} />}
      dayField={
        <DayField
          control={control}
          name="dueDay"
          label={bill ? 'Next due' : 'First due'}
        />
      }
      moreOptions={moreOptions.filter((option) => option !== false)}
      splitHeader={
        <SwitchRow
          label="Everyone who lives here"
          hint="Follows moves in and out by itself."
          value={draft.everyone}
          onChange={(everyone) => set({ everyone })}
        />
      }
      summary={
        outlook?.consequence !== undefined && (
          <Text aria-live="polite" bold centered>
            {outlook.consequence}
          </Text>
        )
      }
    >
      <ChoiceField
        control={control}
        name="frequency"
        label="Repeats"
        options={FREQUENCIES}
      />
      {isRefining && (
        <FormPart
          title="Schedule"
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
        </FormPart>
      )}
      {outlook && <SchedulePreview timetable={outlook.timetable} />}
      {draft.covers && (
        <CoverPart
          covers={draft.covers}
          period={period}
          onChange={(covers) => set({ covers })}
        />
      )}
      {draft.endDay !== null && (
        <FormPart title="End" onRemove={() => set({ endDay: null })}>
          <DayField
            control={control}
            name="endDay"
            label="Nothing is due after"
          />
        </FormPart>
      )}
    </CostFormScreen>
  );
}
