import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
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
