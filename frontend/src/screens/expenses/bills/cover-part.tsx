import { formatDay, type BillCover, type CostPeriod } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useToday } from '../../../api/flat';
import { FieldGroup, SegmentedSwitch } from '../../../components';
import { FormPart } from '../form/form-part';

const SIDES = [
  { value: 'after', label: 'In advance' },
  { value: 'before', label: 'Afterwards' },
] as const;
const COUNTS = [
  { value: 'lived', label: 'Days lived here' },
  { value: 'home', label: 'Days at home' },
] as const;
const COUNT_HINTS = {
  lived: 'For a fixed cost such as rent. Being away changes nothing.',
  home: 'For a metered cost such as gas. Days away do not count.',
};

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
      <FieldGroup label="Split by" hint={COUNT_HINTS[covers.count]}>
        <SegmentedSwitch
          label="Split by"
          options={COUNTS}
          value={covers.count}
          onChange={(count) => onChange({ ...covers, count })}
        />
      </FieldGroup>
    </FormPart>
  );
}
