import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import { outOfReach } from '../../drawing/out-of-reach';
import { useColors } from '../../theme';
import { Column, Row } from '../layout';
import { Text } from '../text';
import { Touchable } from '../touchable';

interface SwitchLabel {
  label: string;
  hint?: string;
  disabled?: boolean;
}

/** The whole row is the switch, which alone would be too small a target. */
export function SwitchRow({
  label,
  hint,
  disabled,
  value,
  onChange,
}: SwitchLabel & {
  value: boolean;
  onChange: (value: boolean) => void;
}): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <Row>
        <Column gap={2} grow>
          <Text variant="title">{label}</Text>
          {hint !== undefined && <Text tone="muted">{hint}</Text>}
        </Column>
        <View {...outOfReach(true)}>
          <Switch value={value} color={colors.accent} />
        </View>
      </Row>
    </Touchable>
  );
}
