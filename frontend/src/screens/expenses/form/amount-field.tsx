import { currencySymbolOf, readPositiveAmount } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useMoney } from '../../../api/money';
import { TextBox, type Binding } from '../../../components';

/** Thousands and decimals are easily confused, so such an amount is spelled out as it was read. */
const COULD_BE_THOUSANDS = /^[^.,]*[.,]\d{3}\D*$/;

export function AmountField<Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
): ReactNode {
  const { field, fieldState } = useController(binding);
  const { format, money } = useMoney();
  const text: string = field.value;
  const { amountMinor, problem } = readPositiveAmount(text, format);
  return (
    <TextBox
      ref={field.ref}
      label="Amount"
      prefix={currencySymbolOf(format.currency)}
      inputMode={format.decimals === 0 ? 'numeric' : 'decimal'}
      autoCorrect={false}
      value={text}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      hint={
        amountMinor !== undefined && COULD_BE_THOUSANDS.test(text)
          ? `Read as ${money(amountMinor)}`
          : undefined
      }
      error={
        fieldState.error?.message ??
        (fieldState.isTouched && text !== '' ? problem : undefined)
      }
    />
  );
}
