import {
  dayAt,
  newReminderSchema,
  timeAt,
  type Reminder,
} from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useFlat, useSection } from '../../api/flat';
import { useCreateReminder, useEditReminder } from '../../api/reminders';
import {
  ChoiceField,
  dayAndTime,
  DayAndTimeField,
  dayAndTimeSchema,
  FormScreen,
  Note,
  showToast,
  TextField,
  useSubmit,
  useZodForm,
} from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { DeadEnd } from '../dead-end';

const REPEAT_OPTIONS = [
  { value: 'none', label: 'Never' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
];
const HOUR_MS = 3_600_000;

function nextFullHour(timeZone: string): string {
  const inAnHour = new Date(Date.now() + HOUR_MS);
  return dayAndTime(
    dayAt(inAnHour, timeZone),
    `${timeAt(inAnHour, timeZone).slice(0, 2)}:00`,
  );
}

function ReminderForm({
  reminder,
}: {
  reminder: Reminder | undefined;
}): ReactNode {
  const navigation = useAppNavigation();
  const { timeZone } = useFlat();
  const creation = useCreateReminder();
  const editing = useEditReminder();
  const form = useZodForm(
    newReminderSchema.extend({ fireAt: dayAndTimeSchema(timeZone) }),
    {
      title: reminder?.title ?? '',
      fireAt: reminder
        ? dayAndTime(reminder.day, reminder.time)
        : nextFullHour(timeZone),
      repeat: reminder?.repeat ?? 'none',
    },
  );
  const submission = useSubmit(
    form,
    (values) => {
      if (!reminder) return creation.run(values);
      // An untouched time is left out: the reminder may have rolled forward while it was being edited.
      const keepsTime =
        form.getValues('fireAt') === form.formState.defaultValues?.fireAt;
      return editing.run({
        ...values,
        id: reminder.id,
        fireAt: keepsTime ? undefined : values.fireAt,
      });
    },
    ({ title }) => {
      navigation.goBack();
      showToast(`“${title}” saved`);
    },
  );
  return (
    <FormScreen submission={submission}>
      <TextField
        control={form.control}
        name="title"
        label="Title"
        autoFocus={!reminder}
      />
      <DayAndTimeField control={form.control} name="fireAt" />
      <ChoiceField
        control={form.control}
        name="repeat"
        label="Repeat"
        options={REPEAT_OPTIONS}
      />
      <Note text="Everyone in the flat is notified." />
    </FormScreen>
  );
}

export function ReminderEditorScreen({
  route,
}: ScreenProps<'ReminderEditor'>): ReactNode {
  const reminderId = route.params?.reminderId;
  const reminders = useSection('reminders');
  // Read once, so that a flatmate's deletion does not take away what is being typed.
  const [reminder] = useState(() =>
    reminders.find(({ id }) => id === reminderId),
  );
  if (reminder || reminderId === undefined) {
    return <ReminderForm reminder={reminder} />;
  }
  return (
    <DeadEnd icon="bell-off-outline" hint="This reminder is no longer here." />
  );
}
