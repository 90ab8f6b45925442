import { isArithmetic, msg, readPositiveAmount, t } from '@flatmate/core';
import { useRef, useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { useMoney } from '../../../api/money';
import {
  Button,
  Column,
  IconButton,
  Row,
  TextBox,
  type Binding,
} from '../../../components';

/** Thousands and decimals are easily confused, so such an amount is spelled out as it was read. */
const COULD_BE_THOUSANDS = /^[^.,]*[.,]\d{3}\D*$/;
/** A phone's number pad has none of these. */
const SIGNS = {
  '+': msg('Plus'),
  '−': msg('Minus'),
  '×': msg('Times|multiplied by'),
  '÷': msg('Divided by'),
};
const KEY_STYLE = { flexGrow: 1 };

interface AmountFieldProps {
  label?: string;
  hint?: string;
  /** For an amount that may be negative. */
  read?: typeof readPositiveAmount;
  onTyped?: () => void;
}

export function AmountField<Values extends FieldValues, Output>({
  control,
  name,
  label = t('Amount'),
  hint,
  read = readPositiveAmount,
  onTyped,
}: Binding<Values, Output> & AmountFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { format, money } = useMoney();
  const input = useRef<TextInput | null>(null);
  const [hasKeys, setHasKeys] = useState(false);
  const text: string = field.value;
  const { amountMinor, problem, currency } = read(text, format);
  const isSpelledOut = isArithmetic(text) || COULD_BE_THOUSANDS.test(text);
  const isWorthSaying =
    currency || (fieldState.isTouched && !hasKeys && text !== '');

  function type(typed: string): void {
    field.onChange(typed);
    onTyped?.();
  }

  return (
    <Column gap={6}>
      <TextBox
        ref={(box) => {
          field.ref(box);
          input.current = box;
        }}
        label={label}
        currency={format.currency}
        inputMode="decimal"
        autoCorrect={false}
        value={text}
        onChangeText={type}
        onBlur={field.onBlur}
        hint={
          amountMinor !== undefined && isSpelledOut
            ? t('Read as {amount}', { amount: money(amountMinor) })
            : hint
        }
        error={
          fieldState.error?.message ?? (isWorthSaying ? problem : undefined)
        }
        right={
          <IconButton
            icon="calculator-variant-outline"
            label={hasKeys ? t('Hide the sum keys') : t('Show the sum keys')}
            tone={hasKeys ? 'accentText' : 'muted'}
            onPress={() => setHasKeys(!hasKeys)}
          />
        }
      />
      {hasKeys && (
        <Row gap={6}>
          {Object.entries(SIGNS).map(([sign, spoken]) => (
            <Button
              key={sign}
              repeats
              kind="tonal"
              label={sign}
              accessibilityLabel={t(spoken)}
              style={KEY_STYLE}
              onPress={() => {
                type(text + sign);
                input.current?.focus();
              }}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
