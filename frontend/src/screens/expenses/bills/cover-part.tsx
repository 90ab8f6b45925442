import { formatDay, type BillCover, type CostPeriod } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useToday } from '../../../api/flat';
import { FieldGroup, SegmentedSwitch } from '../../../components';
import { CountChoice } from '../form/count-choice';
import { FormPart } from '../form/form-part';

const SIDES = [
  { value: 'after', label: 'In advance' },
  { value: 'before', label: 'Afterwards' },
] as const;

interface CoverPartProps {
  covers: BillCover;
  /** Of the next due day. */
  period?: CostPeriod;
  onChange: (covers: BillCover | null) => void;
}

export function CoverPart({
  covers,
  period,
  onChange,
}: CoverPartProps): ReactNode {
  const today = useToday();
  return (
    <FormPart title="Period" onRemove={() => onChange(null)}>
      <FieldGroup
        label="It is paid"
        hint={
          period &&
          `The next one is for ${formatDay(period.from, today)} to ${formatDay(period.to, today)}.`
        }
      >
        <SegmentedSwitch
          label="It is paid"
          options={SIDES}
          value={covers.side}
          onChange={(side) => onChange({ ...covers, side })}
        />
      </FieldGroup>
      <CountChoice
        count={covers.count}
        onChange={(count) => onChange({ ...covers, count })}
      />
    </FormPart>
  );
}
