import { currencySymbolOf, isSymbolLast, t } from '@flatmate/core';
import { useState, type ReactNode, type Ref } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { FIELD_INPUT, makeStyles, useColors } from '../../theme';
import { IconButton } from '../button';
import { Text } from '../text';
import { FieldFrame, type Binding, type Labelled } from './field-frame';

export interface TextBoxProps extends Labelled, TextInputProps {
  hideLabel?: boolean;
  /** Its symbol stands beside what is typed. */
  currency?: string;
  right?: ReactNode;
  ref?: Ref<TextInput>;
}

const useStyles = makeStyles((colors) => ({
  // The frame's underline shows the focus.
  input: {
    ...FIELD_INPUT,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  symbolLast: {
    flexShrink: 0,
    marginLeft: -6,
    marginRight: FIELD_INPUT.paddingLeft,
  },
  symbolFirst: {
    flexShrink: 0,
    marginLeft: FIELD_INPUT.paddingLeft,
    marginRight: -6,
  },
}));

export function TextBox({
  label,
  hint,
  error,
  hideLabel,
  currency,
  right,
  secureTextEntry,
  style,
  ...input
}: TextBoxProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setFocused] = useState(false);
  const [isRevealed, setRevealed] = useState(false);
  const isLast = !!currency && isSymbolLast(currency);
  const symbol = !!currency && (
    <Text
      variant="title"
      tone="muted"
      style={isLast ? styles.symbolLast : styles.symbolFirst}
    >
      {currencySymbolOf(currency)}
    </Text>
  );
  return (
    <FieldFrame {...{ label, hint, error, hideLabel, isFocused }}>
      {!isLast && symbol}
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        placeholderTextColor={colors.muted}
        {...input}
        secureTextEntry={secureTextEntry && !isRevealed}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        style={[styles.input, style]}
      />
      {isLast && symbol}
      {secureTextEntry && (
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={
            isRevealed ? t('Hide what you typed') : t('Show what you typed')
          }
          tone="muted"
          onPress={() => setRevealed(!isRevealed)}
        />
      )}
      {right}
    </FieldFrame>
  );
}

type TextFieldProps<Values extends FieldValues, Output> = Binding<
  Values,
  Output
> &
  TextBoxProps;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  read = String,
  ...box
}: TextFieldProps<Values, Output> & {
  read?: (text: string) => unknown;
}): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextBox
      error={fieldState.error?.message}
      {...box}
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={(text) => field.onChange(read(text))}
      onBlur={field.onBlur}
    />
  );
}

/** For a whole number. Anything else reaches the schema as typed, so that its message shows. */
export function NumberField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode {
  return (
    <TextField
      inputMode="numeric"
      selectTextOnFocus
      read={(text) => (/^\d{1,15}$/.test(text) ? Number(text) : text)}
      {...props}
    />
  );
}
