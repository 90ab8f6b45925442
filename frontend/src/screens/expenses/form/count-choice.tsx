import type { CostPeriod } from '@flatmate/core';
import type { ReactNode } from 'react';
import { FieldGroup, SegmentedSwitch, type Option } from '../../../components';

const COUNTS: Option<CostPeriod['count']>[] = [
  { value: 'lived', label: 'Days lived here' },
  { value: 'home', label: 'Days at home' },
];
const COUNT_HINTS = {
  lived: 'For a fixed cost, such as rent. Trips away make no difference.',
  home: 'For a metered cost, such as gas. Days away are not counted.',
};

interface CountChoiceProps {
  count: CostPeriod['count'];
  onChange: (count: CostPeriod['count']) => void;
}

export function CountChoice({ count, onChange }: CountChoiceProps): ReactNode {
  return (
    <FieldGroup label="Count" hideLabel hint={COUNT_HINTS[count]}>
      <SegmentedSwitch
        label="Count"
        options={COUNTS}
        value={count}
        onChange={onChange}
      />
    </FieldGroup>
  );
}
