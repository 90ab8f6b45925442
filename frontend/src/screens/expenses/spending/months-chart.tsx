import { formatAmount, formatMonth, monthName } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useMoney } from '../../../api/money';
import { Row, Text, Touchable } from '../../../components';
import { Box } from '../../../drawing/elements';
import { makeStyles, RADIUS } from '../../../theme';
import { joinParts } from '../../wording';

const TALLEST = 96;
const LABEL = {
  variant: 'caption',
  centered: true,
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.2,
} as const;

const useStyles = makeStyles((colors) => ({
  chart: { alignItems: 'stretch', minHeight: TALLEST + 52 },
  month: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingVertical: 6,
    borderRadius: RADIUS.switch,
  },
  chosen: { backgroundColor: colors.accentWash },
  drawing: { gap: 4 },
  bar: {
    width: 26,
    minHeight: 2,
    alignSelf: 'center',
    borderTopLeftRadius: 5,
    borderTopRightRadius: 5,
    backgroundColor: colors.accent,
  },
  faint: { opacity: 0.55 },
}));

interface MonthsChartProps {
  label: string;
  /** Oldest first. */
  months: { month: string; amountMinor: number }[];
  chosen: string;
  onChoose: (month: string) => void;
}

export function MonthsChart({
  label,
  months,
  chosen,
  onChoose,
}: MonthsChartProps): ReactNode {
  const styles = useStyles();
  const { format, money } = useMoney();
  const mostMinor = Math.max(
    1,
    ...months.map(({ amountMinor }) => amountMinor),
  );
  const rounded = (minor: number): string =>
    (minor < 0 ? '−' : '') +
    formatAmount(Math.round(Math.abs(minor) / 10 ** format.decimals), {
      ...format,
      decimals: 0,
    });
  return (
    <Row role="radiogroup" aria-label={label} gap={0} style={styles.chart}>
      {months.map(({ month, amountMinor }) => {
        const isChosen = month === chosen;
        const words = {
          ...LABEL,
          bold: isChosen,
          tone: isChosen ? 'text' : 'muted',
        } as const;
        const height = (TALLEST * Math.max(amountMinor, 0)) / mostMinor;
        return (
          <Touchable
            key={month}
            role="radio"
            aria-checked={isChosen}
            aria-label={joinParts(formatMonth(month), money(amountMinor))}
            onPress={() => onChoose(month)}
            style={[styles.month, isChosen && styles.chosen]}
          >
            <Box aria-hidden style={styles.drawing}>
              <Text {...words} tabular>
                {rounded(amountMinor)}
              </Text>
              <Box
                style={[styles.bar, { height }, !isChosen && styles.faint]}
              />
              <Text {...words}>{monthName(month, 'short')}</Text>
            </Box>
          </Touchable>
        );
      })}
    </Row>
  );
}
