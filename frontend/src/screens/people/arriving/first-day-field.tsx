import {
  dayAt,
  dayField,
  flaw,
  formatDay,
  readTimeZone,
  t,
  type Day,
} from '@flatmate/core';
import { getCalendars } from 'expo-localization';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import * as z from 'zod';
import {
  Column,
  FieldGroup,
  SegmentedSwitch,
  type Binding,
} from '../../../components';
import { MomentInput } from '../../../components/form/moment-input';

export function phoneTimeZone(): string {
  return readTimeZone(getCalendars()[0].timeZone ?? '') ?? 'UTC';
}

export const firstDayAnswer = z
  .custom<Day | null | undefined>()
  .refine(
    (day) => day !== undefined,
    flaw('noFirstDay', 'Choose “From the start” or a day'),
  )
  .pipe(dayField.nullable());

/** Holds a day, null for "from the start", or nothing until it is answered. It needs no open flat. */
export function FirstDayField<Values extends FieldValues, Output>({
  label,
  ...binding
}: Binding<Values, Output> & { label: string }): ReactNode {
  const { field, fieldState } = useController(binding);
  const day: Day | null = field.value ?? null;
  const error = fieldState.error?.message;
  const today = dayAt(new Date(), phoneTimeZone());
  return (
    <Column>
      <FieldGroup label={label} error={day === null ? error : undefined}>
        <SegmentedSwitch
          label={label}
          options={[
            { value: false, label: t('From the start') },
            { value: true, label: t('On a day') },
          ]}
          value={field.value === undefined ? undefined : day !== null}
          onChange={(hasDay) => field.onChange(hasDay ? (day ?? today) : null)}
        />
      </FieldGroup>
      {day !== null && (
        <MomentInput
          mode="date"
          label={t('First day')}
          hint={t('Rent and bills that go by days count from it.')}
          error={error}
          value={day}
          valueInWords={
            dayField.safeParse(day).success ? formatDay(day, today) : undefined
          }
          onChange={field.onChange}
        />
      )}
    </Column>
  );
}
