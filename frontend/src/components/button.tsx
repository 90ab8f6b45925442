import { t } from '@flatmate/core';
import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { makeStyles, RADIUS, SIZE, SPACE, useColors } from '../theme';
import { Icon, type IconName } from './icon';
import { Text, type Tone } from './text';
import { Touchable, type TouchableProps } from './touchable';

export interface ButtonProps extends Pick<TouchableProps, 'repeats'> {
  label: string;
  onPress: () => void;
  kind?: 'filled' | 'tonal' | 'text';
  destructive?: boolean;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** When the label alone does not say what it acts on. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const useStyles = makeStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '100%',
    paddingHorizontal: SPACE.inset,
    paddingVertical: 8,
    borderRadius: RADIUS.button,
  },
  filled: { minHeight: 48, backgroundColor: colors.fill },
  tonal: { backgroundColor: colors.accentWash },
  text: { paddingHorizontal: SPACE.page },
  danger: { backgroundColor: colors.dangerFill },
  add: {
    width: SIZE.addButton,
    minHeight: SIZE.addButton,
    alignItems: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.fill,
  },
  icon: { alignItems: 'center', borderRadius: SIZE.target / 2 },
}));

export function Button({
  label,
  onPress,
  kind = 'filled',
  destructive,
  icon,
  loading,
  disabled,
  repeats,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isFilled = kind === 'filled';
  const plainTone = destructive ? 'negative' : 'accentText';
  const tone = isFilled ? 'onFill' : plainTone;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled}
      repeats={repeats}
      onPress={loading ? undefined : onPress}
      style={[
        styles.button,
        styles[kind],
        isFilled && destructive && styles.danger,
        style,
      ]}
    >
      {loading && (
        <ActivityIndicator
          aria-label={t('Working|please wait')}
          size="small"
          color={colors[tone]}
        />
      )}
      {!loading && icon && <Icon name={icon} size={20} tone={tone} />}
      <Text variant={isFilled ? 'title' : 'body'} tone={tone} bold centered>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<TouchableProps, 'repeats'> {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  disabled,
  repeats,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      repeats={repeats}
      onPress={onPress}
      style={styles.icon}
    >
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

export type AddAction = Pick<ButtonProps, 'label' | 'onPress'>;

export function AddButton({ label, onPress }: AddAction): ReactNode {
  return (
    <Touchable
      leavesFocus
      aria-label={label}
      onPress={onPress}
      style={useStyles().add}
    >
      <Icon name="plus" tone="onFill" />
    </Touchable>
  );
}
