import { t, type CostPeriod } from '@flatmate/core';
import type { ReactNode } from 'react';
import { FieldGroup, SegmentedSwitch } from '../../../components';

interface CountChoiceProps {
  count: CostPeriod['count'];
  onChange: (count: CostPeriod['count']) => void;
}

export function CountChoice({ count, onChange }: CountChoiceProps): ReactNode {
  return (
    <FieldGroup
      label={t('Count|which days count')}
      hideLabel
      hint={count === 'home' ? t('Days away are not counted.') : undefined}
    >
      <SegmentedSwitch
        label={t('Count|which days count')}
        options={[
          { value: 'lived', label: t('Days lived here') },
          { value: 'home', label: t('Days at home') },
        ]}
        value={count}
        onChange={onChange}
      />
    </FieldGroup>
  );
}
