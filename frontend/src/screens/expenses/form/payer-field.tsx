import { t, type Member } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useNameOf } from '../../../api/flat';
import { Select, useMemberOptions } from '../../../components';
import type { CostDraft } from './cost-draft';

interface PayerFieldProps {
  form: UseFormReturn<CostDraft>;
  people: Member[];
  /** The pots that can pay. Choosing one puts the entry in its books. */
  potIds: string[];
  isRefund: boolean;
}

export function PayerField({
  form,
  people,
  potIds,
  isRefund,
}: PayerFieldProps): ReactNode {
  const nameOf = useNameOf();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'payerId',
  });

  function choose(payerId: string): void {
    if (potIds.includes(payerId)) form.setValue('potId', payerId);
    else if (potIds.includes(field.value)) {
      form.setValue('potId', form.formState.defaultValues?.potId ?? null);
    }
    field.onChange(payerId);
  }

  return (
    <Select
      label={isRefund ? t('Received by') : t('Paid by')}
      options={[
        ...useMemberOptions(people),
        ...potIds.map((id) => ({ value: id, label: nameOf(id) })),
      ]}
      value={field.value}
      error={fieldState.error?.message}
      onChange={choose}
    />
  );
}
