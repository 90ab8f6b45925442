import { useState, type ReactNode } from 'react';
import { FieldFrame } from './field-frame';
import type { MomentInputProps } from './moment-props';
import { FIELD_INPUT, useColors } from '../../theme';

/** What react-native-web gives all other text. */
const SYSTEM_FONT =
  '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

export function MomentInput({
  mode,
  value,
  onChange,
  min,
  max,
  label,
  hint,
  error,
}: MomentInputProps): ReactNode {
  const colors = useColors();
  const [isFocused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} isFocused={isFocused}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={error !== undefined}
        value={mode === 'time' ? value.slice(0, 5) : value}
        min={min}
        max={max}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{
          ...FIELD_INPUT,
          boxSizing: 'border-box',
          border: 0,
          outline: 0,
          background: 'none',
          color: colors.text,
          fontFamily: SYSTEM_FONT,
        }}
      />
    </FieldFrame>
  );
}
