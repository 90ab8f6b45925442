import { formatDay, t, type Day } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../../api/flat';
import { Button, DayPicker, Sheet } from '../../../components';

interface DaySheetProps {
  title: string;
  label: string;
  hint?: string;
  start: Day;
  min?: Day;
  max?: Day;
  confirmLabel: string;
  isBusy?: boolean;
  onConfirm: (day: Day) => void;
  onClose: () => void;
  /** Another answer, under the main one. */
  children?: ReactNode;
}

/** Asks for one day. */
export function DaySheet({
  title,
  start,
  confirmLabel,
  isBusy,
  onConfirm,
  onClose,
  children,
  ...field
}: DaySheetProps): ReactNode {
  const today = useToday();
  const [day, setDay] = useState(start);
  const [isTried, setTried] = useState(false);

  function mistake(): string | undefined {
    const { min, max } = field;
    if (day === '') return t('Choose a day');
    if (min && day < min) {
      return t('Choose {day} or later', { day: formatDay(min, today) });
    }
    return max && day > max
      ? t('Choose {day} or earlier', { day: formatDay(max, today) })
      : undefined;
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <DayPicker
        {...field}
        value={day}
        error={isTried ? mistake() : undefined}
        onChange={setDay}
      />
      <Button
        label={confirmLabel}
        loading={isBusy}
        onPress={() => (mistake() ? setTried(true) : onConfirm(day))}
      />
      {children}
    </Sheet>
  );
}
