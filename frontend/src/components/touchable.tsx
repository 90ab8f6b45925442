import { createContext, use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Press, type PressProps } from '../drawing/elements';
import { SIZE } from '../theme';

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

/** Anything tappable: at least 44 points, and it shows the press. A button unless `role` says otherwise. */
export function Touchable({ style, onPress, ...props }: PressProps): ReactNode {
  const isSwiped = use(IsSwipedContext);
  return (
    <Press
      role="button"
      {...props}
      onPress={() => {
        if (!isSwiped.current) onPress?.();
      }}
      style={[styles.target, style, props.disabled && styles.disabled]}
    />
  );
}
