import {
  dayCountOf,
  daysBetween,
  describeDayCount,
  type DaySpan,
} from '@flatmate/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Row, Text, useMemberColor } from '../../components';
import { makeStyles, useColors } from '../../theme';

const useStyles = makeStyles((colors) => ({
  track: {
    flex: 1,
    minWidth: 48,
    height: 8,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: colors.line,
  },
  span: { position: 'absolute', top: 0, bottom: 0, minWidth: 1 },
  count: { minWidth: 44, textAlign: 'right' },
}));

interface DaysBarProps {
  userId: string;
  period: DaySpan;
  days: DaySpan[];
  /** For someone who does not share the cost. */
  isMuted?: boolean;
}

/** A period from left to right, filled on the days that count for someone. */
export const DaysBar = memo(function DaysBar({
  userId,
  period,
  days,
  isMuted,
}: DaysBarProps): ReactNode {
  const styles = useStyles();
  const { outline } = useColors();
  const ownColor = useMemberColor(userId);
  const length = dayCountOf([period]);
  const percent = (dayCount: number) =>
    `${(100 * dayCount) / length}%` as const;
  return (
    <Row gap={6}>
      <View aria-hidden style={styles.track}>
        {days.map((span) => (
          <View
            key={span.from}
            style={[
              styles.span,
              {
                left: percent(daysBetween(period.from, span.from)),
                width: percent(dayCountOf([span])),
                backgroundColor: isMuted ? outline : ownColor,
              },
            ]}
          />
        ))}
      </View>
      <Text variant="caption" tone="muted" tabular style={styles.count}>
        {describeDayCount(days)}
      </Text>
    </Row>
  );
});
