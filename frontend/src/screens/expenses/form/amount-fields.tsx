import { formatAmount, readAmount, t } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useMoney } from '../../../api/money';
import { Button } from '../../../components';
import { AmountField } from './amount-field';
import type { CostDraft } from './cost-draft';
import { readForeign, type ForeignDraft } from './foreign-draft';
import { ForeignPart } from './foreign-part';

/** The flat's amount, under the amount in another currency that it may come from. */
export function AmountFields({
  form,
}: {
  form: UseFormReturn<CostDraft>;
}): ReactNode {
  const { control, setValue, clearErrors } = form;
  const { format } = useMoney();
  const [amount, foreign] = useWatch({ control, name: ['amount', 'foreign'] });
  const { currency } = readAmount(amount, format);

  function setAmount(text: string): void {
    setValue('amount', text, { shouldDirty: true });
    clearErrors('amount');
  }

  function changeForeign(changed: ForeignDraft | null): void {
    setValue('foreign', changed, { shouldDirty: true });
    // With a rate, the amount follows it. It must outlive neither that rate nor the original that it was saved with.
    const opened = form.formState.defaultValues;
    const isAsSaved = opened?.foreign && opened.amount === amount;
    if (!changed || !(changed.rate || foreign?.rate || isAsSaved)) return;
    const { amountMinor } = readForeign(changed, format).converted ?? {};
    setAmount(amountMinor ? formatAmount(amountMinor, format) : '');
  }

  return (
    <>
      {foreign && <ForeignPart foreign={foreign} onChange={changeForeign} />}
      <AmountField
        control={control}
        name="amount"
        label={
          foreign
            ? t('Amount in {currency}', { currency: format.currency })
            : undefined
        }
        onTyped={() =>
          foreign?.rate && setValue('foreign', { ...foreign, rate: '' })
        }
      />
      {currency !== undefined && (
        <Button
          kind="tonal"
          icon="swap-horizontal"
          label={t('Enter it in another currency')}
          onPress={() => {
            changeForeign({ currency, amount, rate: '' });
            setAmount('');
          }}
        />
      )}
    </>
  );
}
