import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Chip } from '../chip';
import { Row } from '../layout';
import { SegmentedSwitch, type Option } from '../segmented-switch';
import { FieldGroup, type Binding, type Labelled } from './field-frame';

interface ChoiceProps extends Labelled {
  options: readonly Option<string | number | boolean>[];
}

/** One of two to four, as a segmented switch. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...group
}: Binding<Values, Output> & ChoiceProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldGroup {...group} error={fieldState.error?.message}>
      <SegmentedSwitch
        label={group.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldGroup>
  );
}

/** Any number of the options, kept in the options' order. */
export function ChipsField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...group
}: Binding<Values, Output> & ChoiceProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const chosen: unknown[] = field.value ?? [];
  const toggle = (toggled: unknown): void =>
    field.onChange(
      options
        .map(({ value }) => value)
        .filter((value) => chosen.includes(value) !== (value === toggled)),
    );
  return (
    <FieldGroup {...group} error={fieldState.error?.message}>
      <Row wrap gap={8} role="group" aria-label={group.label}>
        {options.map(({ value, label }) => (
          <Chip
            key={String(value)}
            role="checkbox"
            label={label}
            selected={chosen.includes(value)}
            onPress={() => toggle(value)}
          />
        ))}
      </Row>
    </FieldGroup>
  );
}
