import { msg, t } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ChoiceField, DayField, SwitchRow } from '../../../components';
import type { ChoreForm } from './chore-form';
import { inWords } from '../../schedule/options';

const FREQUENCY_OPTIONS = [
  { value: 'once', label: msg('Once') },
  { value: 'daily', label: msg('Daily') },
  { value: 'weekly', label: msg('Weekly') },
  { value: 'monthly', label: msg('Monthly') },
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
            label={t('How often')}
            options={inWords(FREQUENCY_OPTIONS)}
          />
          <DayField control={control} name="dueDay" label={t('Due date')} />
        </>
      )}
      <SwitchRow
        label={t('Only when needed')}
        hint={field.value ? t('No due day until someone asks.') : undefined}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}
