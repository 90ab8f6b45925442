import { createContext, use, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { SIZE } from '../theme';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const styles = StyleSheet.create({
  target: {
    minWidth: SIZE.target,
    minHeight: SIZE.target,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});

/** A browser also clicks the row that a mouse lets go of after a swipe. */
export const IsSwipedContext = createContext({ current: false });

/** Anything tappable: at least 44 points, and it shows the press. A button unless `role` says otherwise. */
export function Touchable({
  style,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  const isSwiped = use(IsSwipedContext);
  return (
    <Pressable
      role="button"
      {...props}
      onPress={(event) => {
        if (!isSwiped.current) onPress?.(event);
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}
