import type { ReactNode } from 'react';
import { Box } from '../drawing/elements';
import { useColors } from '../theme';

interface BarProps {
  /** From 0 to 1. */
  fraction: number;
  tone?: 'accent' | 'positive' | 'negative' | 'outline';
  /** Instead of a tone: a member's colour. */
  color?: string;
  height?: number;
}

/** A chart's bar. Screen readers skip it, so write its number beside it. */
export function Bar({
  fraction,
  tone = 'accent',
  color,
  height = 8,
}: BarProps): ReactNode {
  const colors = useColors();
  const shape = { height, borderRadius: height / 2 };
  const percent = Math.min(Math.max(fraction || 0, 0), 1) * 100;
  return (
    <Box aria-hidden style={[shape, { backgroundColor: colors.line }]}>
      <Box
        style={[
          shape,
          { width: `${percent}%`, backgroundColor: color ?? colors[tone] },
        ]}
      />
    </Box>
  );
}
