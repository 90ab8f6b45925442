import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box, type BoxProps } from '../drawing/elements';
import { SPACE, spaced } from '../theme';

interface StackProps extends BoxProps {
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
  return <Box {...props} style={[spaced(gap), grow && styles.grow, style]} />;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
}

export function Row({
  gap = SPACE.page,
  grow,
  wrap,
  spread,
  style,
  ...props
}: RowProps): ReactNode {
  return (
    <Box
      {...props}
      style={[
        styles.row,
        spaced(gap),
        grow && styles.grow,
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
    />
  );
}
