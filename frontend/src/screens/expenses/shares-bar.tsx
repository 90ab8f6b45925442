import { sumOf, t, type Share } from '@flatmate/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNameOf } from '../../api/flat';
import { Row, Text, useMemberColor } from '../../components';
import { Box } from '../../drawing/elements';
import { RADIUS, useInk } from '../../theme';

/** A narrower part has no room for an initial. */
const LEAST_PERCENT_NAMED = 5;

const styles = StyleSheet.create({
  bar: {
    overflow: 'hidden',
    borderRadius: RADIUS.panel,
    alignItems: 'stretch',
  },
  part: {
    flexBasis: 0,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

interface PartProps {
  userId: string;
  name: string;
  percent: number;
}

function Part({ userId, name, percent }: PartProps): ReactNode {
  const backgroundColor = useMemberColor(userId);
  const ink = useInk();
  return (
    <Box
      aria-hidden
      style={[styles.part, { flexGrow: percent, backgroundColor }]}
    >
      {percent >= LEAST_PERCENT_NAMED && (
        <Text variant="caption" bold maxFontSizeMultiplier={1} style={ink.page}>
          {[...name][0]?.toUpperCase()}
        </Text>
      )}
    </Box>
  );
}

/** The whole amount from left to right, cut into everyone's shares. */
export function SharesBar({ shares }: { shares: Share[] }): ReactNode {
  const nameOf = useNameOf();
  const wholeMinor = sumOf(shares.map(({ shareMinor }) => shareMinor));
  if (wholeMinor === 0) return null;
  const parts = shares
    .filter(({ shareMinor }) => shareMinor > 0)
    .map(({ userId, shareMinor }) => ({
      userId,
      name: nameOf(userId),
      percent: (100 * shareMinor) / wholeMinor,
    }));
  const spoken = parts.map(({ name, percent }) =>
    t('{name} {percent}%', { name, percent: Math.round(percent) }),
  );
  return (
    <Row
      accessible
      role="img"
      aria-label={spoken.join(', ')}
      gap={2}
      style={styles.bar}
    >
      {parts.map((part) => (
        <Part key={part.userId} {...part} />
      ))}
    </Row>
  );
}
