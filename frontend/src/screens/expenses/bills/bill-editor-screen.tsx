import {
  addMonths,
  countOf,
  describeSchedule,
  dueDayProblem,
  dueDaysUntil,
  newBillSchema,
  timetableFrom,
  type Day,
  type RecurringBill,
} from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useEditBill, useSaveBill } from '../../../api/bills';
import {
  useActiveMembers,
  useMyId,
  useSection,
  useToday,
} from '../../../api/flat';
import { useMoney } from '../../../api/money';
import {
  ChoiceField,
  DayField,
  Note,
  NumberField,
  showToast,
  useSubmit,
  useZodForm,
} from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import type { ScreenProps } from '../../../navigation/types';
import { DeadEnd } from '../../dead-end';
import { WeekdayPicker } from '../../schedule/weekday-picker';
import { INTERVAL_LABELS } from '../../wording';
import { costDraftOf } from '../form/cost-draft';
import { costFormSchema } from '../form/cost-form';
import { CostFormScreen } from '../form/cost-form-screen';

const SCHEDULE_FIELDS = newBillSchema.pick({
  frequency: true,
  interval: true,
  weekdays: true,
  dueDay: true,
});
const FREQUENCIES = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
];
const INTROS = {
  active:
    'Changes apply from the next one on. What is already posted stays as it is.',
  paused: 'This bill stays paused until you resume it.',
  ended: 'This bill has ended.',
  review:
    'Someone on this bill has left. Check who pays and shares it, then save to start it again.',
};

/** The schedule in words, and what saving would post at once. */
function describeTiming(
  fields: unknown,
  bill: RecurringBill | undefined,
  today: Day,
): string | undefined {
  const { data } = SCHEDULE_FIELDS.safeParse(fields);
  if (!data) return undefined;
  const problem =
    data.dueDay !== bill?.dueDay && dueDayProblem(data.dueDay, [], today);
  if (problem) return problem;
  const timing = { ...timetableFrom(data, bill), endDay: bill?.endDay ?? null };
  const overdue =
    bill?.status === 'paused' ? 0 : dueDaysUntil(timing, today).days.length;
  return `${describeSchedule(timing)}.${overdue > 0 ? ` Saving posts ${countOf(overdue, 'expense')} now.` : ''}`;
}

function BillForm({ bill }: { bill?: RecurringBill }): ReactNode {
  const navigation = useAppNavigation();
  const { format } = useMoney();
  const today = useToday();
  const people = useActiveMembers();
  const form = useZodForm(costFormSchema(format, SCHEDULE_FIELDS), {
    ...costDraftOf({
      like: bill && { ...bill, amountMinor: bill.amountMinor ?? 0 },
      people,
      myId: useMyId(),
      format,
    }),
    frequency:
      bill?.frequency === 'daily' || bill?.frequency === 'weekly'
        ? bill.frequency
        : 'monthly',
    interval: bill?.interval ?? 1,
    weekdays: bill?.weekdays ?? [],
    dueDay: bill?.dueDay ?? addMonths(today, 1, 1),
  });
  const { control } = form;
  const [frequency, interval, weekdays, dueDay] = useWatch({
    control,
    name: ['frequency', 'interval', 'weekdays', 'dueDay'],
  });
  const adding = useSaveBill();
  const editing = useEditBill();
  const submission = useSubmit(
    form,
    (edit) => (bill ? editing.run({ id: bill.id, edit }) : adding.run(edit)),
    ({ description }) => {
      navigation.goBack();
      showToast(`“${description}” saved`);
    },
  );
  return (
    <CostFormScreen
      {...{ form, submission, people }}
      placeholder="Rent"
      intro={bill && <Note text={INTROS[bill.status]} />}
    >
      <ChoiceField
        control={control}
        name="frequency"
        label="Repeats"
        options={FREQUENCIES}
      />
      <NumberField
        control={control}
        name="interval"
        label={INTERVAL_LABELS[frequency]}
      />
      {frequency === 'weekly' && (
        <WeekdayPicker
          chosen={weekdays ?? []}
          hint="Optional. It posts on each one."
          onChange={(chosen) =>
            form.setValue('weekdays', chosen, { shouldDirty: true })
          }
        />
      )}
      <DayField
        control={control}
        name="dueDay"
        label={bill ? 'Next due' : 'First due'}
        hint={describeTiming(
          { frequency, interval, weekdays, dueDay },
          bill,
          today,
        )}
      />
    </CostFormScreen>
  );
}

export function BillEditorScreen({
  route,
}: ScreenProps<'BillEditor'>): ReactNode {
  const billId = route.params?.billId;
  const bills = useSection('bills');
  // As it was when the form opened: if it is stopped meanwhile, saving says so and nothing typed is lost.
  const [bill] = useState(bills.find(({ id }) => id === billId));
  return billId === undefined || bill ? (
    <BillForm bill={bill} />
  ) : (
    <DeadEnd
      icon="calendar-remove-outline"
      hint="This bill has been stopped."
    />
  );
}
