import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { SPACE } from '../theme';

interface StackProps extends ViewProps {
  gap?: number;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

const GROW = { flex: 1, minWidth: 0 };

export function Column({
  gap = SPACE.page,
  grow,
  style,
  ...props
}: StackProps): ReactNode {
  return <View {...props} style={[{ gap }, grow && GROW, style]} />;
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
      style={[
        { flexDirection: 'row', alignItems: 'center' },
        wrap && { flexWrap: 'wrap' },
        spread && { justifyContent: 'space-between' },
        style,
      ]}
    />
  );
}
