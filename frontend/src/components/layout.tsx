import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE, spaced } from '../theme';

interface StackProps extends ViewProps {
  gap?: number;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});

export function Column({
  gap = SPACE.page,
  grow,
  style,
  ...props
}: StackProps): ReactNode {
  return <View {...props} style={[spaced(gap), grow && styles.grow, style]} />;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
}

export function Row({ wrap, spread, style, ...props }: RowProps): ReactNode {
  return (
    <Column
      {...props}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}
