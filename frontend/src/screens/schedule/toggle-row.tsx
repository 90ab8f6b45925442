import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, FieldGroup, Row, type Option } from '../../components';

// Narrow enough for the whole week to fit on one line of a usual phone.
const styles = StyleSheet.create({
  chip: { flexGrow: 1, maxWidth: 80, paddingHorizontal: 4 },
});

interface ToggleRowProps {
  label: string;
  hint?: string;
  options: Option<number>[];
  chosen: number[];
  onChange: (chosen: number[]) => void;
}

/** Any of a few short options, given back in the options' order. */
export function ToggleRow({
  label,
  hint,
  options,
  chosen,
  onChange,
}: ToggleRowProps): ReactNode {
  const toggle = (toggled: number): void =>
    onChange(
      options
        .map(({ value }) => value)
        .filter((value) => chosen.includes(value) !== (value === toggled)),
    );
  return (
    <FieldGroup label={label} hint={hint}>
      <Row wrap gap={3} role="group" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            selected={chosen.includes(option.value)}
            style={styles.chip}
            onPress={() => toggle(option.value)}
          />
        ))}
      </Row>
    </FieldGroup>
  );
}
