import { createContext, use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Press, type PressProps } from '../drawing/elements';
import { SIZE } from '../theme';
import { isSecondTap } from './second-tap';

const styles = StyleSheet.create({
  target: {
    minWidth: SIZE.target,
    minHeight: SIZE.target,
    justifyContent: 'center',
  },
  disabled: { opacity: 0.45 },
});

/** A browser also clicks the row that a mouse lets go of after a swipe. */
export const IsSwipedContext = createContext({ current: false });

export interface TouchableProps extends PressProps {
  onPress?: () => void;
  /** A stepper or a key, on which both halves of a double tap count. */
  repeats?: boolean;
}

/** Anything tappable: at least 44 points, and it shows the press. A button unless `role` says otherwise. */
export function Touchable({
  style,
  onPress,
  repeats,
  ...props
}: TouchableProps): ReactNode {
  const isSwiped = use(IsSwipedContext);
  return (
    <Press
      role="button"
      {...props}
      onPress={(event) => {
        if (!isSwiped.current && !isSecondTap(event, repeats)) onPress?.();
      }}
      style={[styles.target, style, props.disabled && styles.disabled]}
    />
  );
}
