import { formatAmount, type MoneyFormat } from '@flatmate/core';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { TextBox } from '../../../components';
import { Box } from '../../../drawing/elements';

const styles = StyleSheet.create({
  box: { maxWidth: '100%', marginLeft: 'auto' },
  input: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});

interface LineBoxProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
  isInvalid: boolean;
  /** Given for an amount, and left out for a weight. */
  format?: MoneyFormat;
}

/** The number at the end of a person's line. It widens with the text, so that large text wraps the line. */
export function LineBox({
  label,
  value,
  onChange,
  isInvalid,
  format,
}: LineBoxProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Box style={[styles.box, { width: (format ? 140 : 72) * fontScale }]}>
      <TextBox
        hideLabel
        {...{ label, value }}
        aria-invalid={isInvalid}
        currency={format?.currency}
        placeholder={format && formatAmount(0, format)}
        inputMode="decimal"
        selectTextOnFocus={!format}
        style={styles.input}
        onChangeText={onChange}
      />
    </Box>
  );
}
