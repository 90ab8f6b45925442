import {
  dayField,
  frequencyOf,
  intervalField,
  msg,
  newReminderSchema,
  reminderTimetableOf,
  t,
  timetableFrom,
  type Reminder,
} from '@flatmate/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';
import { useFlat, useSection } from '../../api/flat';
import { useCreateReminder, useEditReminder } from '../../api/reminders';
import {
  DayAndTimeField,
  dayAndTimeSchema,
  FieldGroup,
  FormScreen,
  Note,
  SegmentedSwitch,
  showToast,
  TextField,
  useSubmit,
  useZodForm,
} from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { DeadEnd } from '../dead-end';
import { inWords } from '../schedule/options';
import { ScheduleDetails } from '../schedule/schedule-details';
import { SchedulePreview } from '../schedule/schedule-preview';
import {
  blankValues,
  editFrom,
  UNREFINED,
  valuesOf,
  type ReminderValues,
} from './reminder-form';

const REPEAT_OPTIONS = [
  { value: 'none', label: msg('Never') },
  { value: 'daily', label: msg('Daily') },
  { value: 'weekly', label: msg('Weekly') },
  { value: 'monthly', label: msg('Monthly') },
] as const;

interface RepeatFieldsProps {
  form: UseFormReturn<ReminderValues, unknown, ReminderValues>;
  reminder: Reminder | undefined;
}

function RepeatFields({ form, reminder }: RepeatFieldsProps): ReactNode {
  const values = useWatch({ control: form.control }) as ReminderValues;
  const { errors } = useFormState({ control: form.control, name: 'interval' });
  const [dueDay = ''] = values.fireAt.split(' ');
  const timing = { frequency: frequencyOf(values.repeat), dueDay };
  const isComplete =
    dayField.safeParse(dueDay).success &&
    intervalField.safeParse(values.interval).success;

  function change(changes: Partial<ReminderValues>): void {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as keyof ReminderValues, value, { shouldDirty: true });
    }
    form.clearErrors('interval');
  }

  const preview = (): ReactNode => {
    const edit = reminder ? editFrom(valuesOf(reminder), values) : values;
    const previous = reminder && reminderTimetableOf(reminder);
    return (
      <SchedulePreview
        timetable={timetableFrom({ ...edit, ...timing }, previous)}
      />
    );
  };

  return (
    <>
      <FieldGroup label={t('Repeat')}>
        <SegmentedSwitch
          label={t('Repeat')}
          options={inWords(REPEAT_OPTIONS)}
          value={values.repeat}
          onChange={(repeat) =>
            repeat !== values.repeat && change({ repeat, ...UNREFINED })
          }
        />
      </FieldGroup>
      <ScheduleDetails
        value={{ ...values, ...timing }}
        intervalError={errors.interval?.message}
        onChange={change}
      />
      {isComplete && preview()}
    </>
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
  const [opened] = useState(() =>
    reminder ? valuesOf(reminder) : blankValues(timeZone),
  );
  const schema = useMemo(
    () =>
      newReminderSchema.extend({
        fireAt: dayAndTimeSchema(timeZone),
      }) as z.ZodType<ReminderValues, ReminderValues>,
    [timeZone],
  );
  const form = useZodForm(schema, opened);
  const submission = useSubmit(
    form,
    (values) =>
      reminder
        ? editing.run({
            id: reminder.id,
            ...editFrom(opened, form.getValues()),
          })
        : creation.run(values),
    ({ title }) => {
      navigation.goBack();
      showToast(t('“{title}” saved', { title }));
    },
  );
  return (
    <FormScreen submission={submission}>
      <TextField
        control={form.control}
        name="title"
        label={t('Title')}
        autoFocus={!reminder}
      />
      <DayAndTimeField control={form.control} name="fireAt" />
      <RepeatFields form={form} reminder={reminder} />
      <Note text={t('Everyone in the flat is notified.')} />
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
    <DeadEnd
      icon="bell-off-outline"
      hint={t('This reminder is no longer here.')}
    />
  );
}
