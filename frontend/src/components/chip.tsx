import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { makeStyles, RADIUS } from '../theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Pick<TouchableProps, 'repeats'> {
  label: string;
  onPress: () => void;
  role?: 'button' | 'checkbox' | 'radio';
  selected?: boolean;
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const useStyles = makeStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADIUS.switch,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.bar,
  },
  selected: { borderColor: colors.fill, backgroundColor: colors.fill },
}));

/** Put several in a `<Row wrap>`. */
export function Chip({
  label,
  onPress,
  role = 'button',
  selected = false,
  icon,
  disabled,
  repeats,
  style,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const tone = selected ? 'onFill' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      repeats={repeats}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Text tone={tone}>{label}</Text>
    </Touchable>
  );
}
