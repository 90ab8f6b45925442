import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ChoiceField, DayField, SwitchRow } from '../../../components';
import type { ChoreForm } from './chore-form';

const FREQUENCY_OPTIONS = [
  { value: 'once', label: 'Once' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
];

export function WhenFields({ form }: { form: ChoreForm }): ReactNode {
  const { control } = form;
  const { field } = useController({ control, name: 'isWhenNeeded' });
  return (
    <>
      {!field.value && (
        <>
          <ChoiceField
            control={control}
            name="frequency"
            label="How often"
            options={FREQUENCY_OPTIONS}
          />
          <DayField control={control} name="dueDay" label="Due date" />
        </>
      )}
      <SwitchRow
        label="Only when needed"
        hint="No due day until someone asks."
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}
