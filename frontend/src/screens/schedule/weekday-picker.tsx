import { WEEKDAY_NAMES } from '@flatmate/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, FieldGroup, Row } from '../../components';

const LABEL = 'On these days';

// Narrow enough for the whole week to fit on one line of a usual phone.
const styles = StyleSheet.create({
  day: { flexGrow: 1, maxWidth: 80, paddingHorizontal: 4 },
});

interface WeekdayPickerProps {
  /** Monday is 1. */
  chosen: number[];
  hint: string;
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({
  chosen,
  hint,
  onChange,
}: WeekdayPickerProps): ReactNode {
  const toggle = (weekday: number): void =>
    onChange(
      chosen.includes(weekday)
        ? chosen.filter((each) => each !== weekday)
        : [...chosen, weekday].sort(),
    );
  return (
    <FieldGroup label={LABEL} hint={hint}>
      <Row wrap gap={3} role="group" aria-label={LABEL}>
        {WEEKDAY_NAMES.map((name, at) => (
          <Chip
            key={name}
            role="checkbox"
            label={name}
            selected={chosen.includes(at + 1)}
            style={styles.day}
            onPress={() => toggle(at + 1)}
          />
        ))}
      </Row>
    </FieldGroup>
  );
}
