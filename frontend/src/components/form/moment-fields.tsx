import { formatDay } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useToday } from '../../api/flat';
import type { Binding, Labelled } from './field-frame';
import { MomentInput } from './moment-input';
import type { Controlled, DayProps } from './moment-props';

export function DayPicker(props: DayProps & Controlled): ReactNode {
  const today = useToday();
  const valueInWords =
    props.value === '' ? undefined : formatDay(props.value, today);
  return <MomentInput {...props} mode="date" valueInWords={valueInWords} />;
}

export function TimePicker(props: Labelled & Controlled): ReactNode {
  return (
    <MomentInput
      {...props}
      mode="time"
      valueInWords={props.value.slice(0, 5) || undefined}
    />
  );
}

function useBound<Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
): Controlled & { error?: string } {
  const { field, fieldState } = useController(binding);
  return {
    value: field.value ?? '',
    onChange: field.onChange,
    error: fieldState.error?.message,
  };
}

/** Holds `YYYY-MM-DD`. In a browser it can be cleared, and then holds ''. */
export function DayField<Values extends FieldValues, Output>({
  control,
  name,
  ...picker
}: Binding<Values, Output> & DayProps): ReactNode {
  return <DayPicker {...picker} {...useBound({ control, name })} />;
}
