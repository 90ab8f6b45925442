import {
  addDays,
  dayField,
  daysBetween,
  t,
  type AbsenceDays,
} from '@flatmate/core';
import { useRef, type ReactNode } from 'react';
import { useController, type Control, type FieldPath } from 'react-hook-form';
import { DayPicker } from '../../components';

export const isDay = (text: unknown): boolean =>
  dayField.safeParse(text).success;

/** A first and a last day. When the first is moved past the last, the last follows at the same distance. */
export function SpanFields<Values extends AbsenceDays, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactNode {
  const first = useController({ control, name: 'from' as FieldPath<Values> });
  const last = useController({ control, name: 'to' as FieldPath<Values> });
  // A day that is typed passes through others, and the last day must come back from those.
  const chosen = useRef<AbsenceDays>({
    from: first.field.value,
    to: last.field.value,
  });

  function moveFirst(day: string): void {
    const { from, to } = chosen.current;
    first.field.onChange(day);
    if (![day, from, to].every(isDay)) return;
    last.field.onChange(
      day > to ? addDays(day, Math.max(0, daysBetween(from, to))) : to,
    );
  }

  function moveLast(day: string): void {
    chosen.current = { from: first.field.value, to: day };
    last.field.onChange(day);
  }

  return (
    <>
      <DayPicker
        label={t('First day')}
        value={first.field.value}
        error={first.fieldState.error?.message}
        onChange={moveFirst}
      />
      <DayPicker
        label={t('Last day')}
        value={last.field.value}
        error={last.fieldState.error?.message}
        onChange={moveLast}
      />
    </>
  );
}
