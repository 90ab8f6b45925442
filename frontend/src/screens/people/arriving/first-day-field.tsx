import {
  dayAt,
  dayField,
  formatDay,
  readTimeZone,
  type Day,
} from '@flatmate/core';
import { getCalendars } from 'expo-localization';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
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

interface FirstDayProps {
  label: string;
  /** The answer that means "from the start". */
  alreadyLabel: string;
}

/** Holds a day, or null for "from the start". It needs no open flat. */
export function FirstDayField<Values extends FieldValues, Output>({
  label,
  alreadyLabel,
  ...binding
}: Binding<Values, Output> & FirstDayProps): ReactNode {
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
            { value: false, label: alreadyLabel },
            { value: true, label: 'On a day' },
          ]}
          value={day !== null}
          onChange={(hasDay) => field.onChange(hasDay ? (day ?? today) : null)}
        />
      </FieldGroup>
      {day !== null && (
        <MomentInput
          mode="date"
          label="First day"
          hint="Rent and bills that go by days count from it."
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
