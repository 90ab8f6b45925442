import { t } from '@flatmate/core';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { Button } from '../button';
import { PickerFrame } from './field-frame';
import type { MomentInputProps } from './moment-props';
import { Sheet } from '../sheet';

const twoDigits = (number: number): string => String(number).padStart(2, '0');

// The pickers work in the phone's zone, so values go in and out as its wall clock reads.
function toPickerDate(mode: MomentInputProps['mode'], value: string): Date {
  if (value === '') return new Date();
  return new Date(mode === 'date' ? `${value}T12:00` : `2000-01-01T${value}`);
}

function fromPickerDate(mode: MomentInputProps['mode'], date: Date): string {
  return mode === 'date'
    ? `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`
    : `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
}

export function MomentInput({
  mode,
  value,
  valueInWords,
  onChange,
  min,
  max,
  ...frame
}: MomentInputProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const picker = {
    mode,
    value: toPickerDate(mode, value),
    minimumDate: min === undefined ? undefined : new Date(`${min}T00:00`),
    maximumDate: max === undefined ? undefined : new Date(`${max}T23:59`),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(fromPickerDate(mode, date)),
  };

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(picker);
    else setOpen(true);
  }

  function accept(): void {
    // The picker reports nothing when its first value is kept.
    if (value === '') onChange(fromPickerDate(mode, picker.value));
    setOpen(false);
  }

  return (
    <>
      <PickerFrame
        {...frame}
        value={valueInWords}
        icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
        onPress={open}
      />
      <Sheet
        title={frame.label}
        visible={isOpen}
        onClose={() => setOpen(false)}
      >
        <DateTimePicker
          {...picker}
          display={mode === 'date' ? 'inline' : 'spinner'}
          style={{ alignSelf: 'center' }}
        />
        <Button label={t('Done|closes a picker')} onPress={accept} />
      </Sheet>
    </>
  );
}
