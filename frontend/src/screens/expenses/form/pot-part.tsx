import { t } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useNameOf } from '../../../api/flat';
import { Select } from '../../../components';
import { FormPart } from './form-part';

interface PotPartProps {
  potId: string;
  potIds: string[];
  /** An entry never changes books. */
  isFixed: boolean;
  onChange: (potId: string | null) => void;
}

/** For what a member paid out of their own pocket on a pot's behalf. */
export function PotPart({
  potId,
  potIds,
  isFixed,
  onChange,
}: PotPartProps): ReactNode {
  const nameOf = useNameOf();
  return (
    <FormPart
      title={t('For a pot')}
      onRemove={isFixed ? undefined : () => onChange(null)}
    >
      <Select
        label={t('Pot')}
        hint={t('It changes stakes in the pot, not the flat’s balances.')}
        options={potIds.map((id) => ({ value: id, label: nameOf(id) }))}
        value={potId}
        onChange={onChange}
      />
    </FormPart>
  );
}
