import { dayField, flaw, instantAt, t, type Day } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { useFlat, useToday } from '../../api/flat';
import { Row } from '../layout';
import { FieldGroup, type Binding } from './field-frame';
import { DayPicker, TimePicker } from './moment-fields';

/** What the field holds: `YYYY-MM-DD HH:MM` on the flat's clock. */
export function dayAndTime(day: Day, time: string): string {
  return `${day} ${time.slice(0, 5)}`;
}

/** Turns what the field holds into an instant. */
export function dayAndTimeSchema(timeZone: string): z.ZodType<string, string> {
  return z.string().transform((text, context) => {
    const [day = '', time = ''] = text.split(' ');
    if (time !== '' && dayField.safeParse(day).success) {
      return instantAt(day, time, timeZone).toISOString();
    }
    context.addIssue(flaw('dayAndTimeMissing', 'Choose a date and a time'));
    return z.NEVER;
  });
}

const DAY_PART = { flexGrow: 3, flexBasis: 160 };
const TIME_PART = { flexGrow: 2, flexBasis: 130 };

export function DayAndTimeField<Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
): ReactNode {
  const { field, fieldState } = useController(binding);
  const [day = '', time = ''] = String(field.value).split(' ');
  const { timeZone } = useFlat();
  return (
    <FieldGroup
      hideLabel
      label={t('Date and time')}
      hint={t('In the flat’s time zone, {timeZone}', { timeZone })}
      error={fieldState.error?.message}
    >
      <Row wrap>
        <View style={DAY_PART}>
          <DayPicker
            label={t('Date')}
            min={useToday()}
            value={day}
            onChange={(chosen) => field.onChange(dayAndTime(chosen, time))}
          />
        </View>
        <View style={TIME_PART}>
          <TimePicker
            label={t('Time|of day')}
            value={time}
            onChange={(chosen) => field.onChange(dayAndTime(day, chosen))}
          />
        </View>
      </Row>
    </FieldGroup>
  );
}
