import type { ReactNode } from 'react';
import { Box } from '../../../drawing/elements';
import { makeStyles } from '../../../theme';

const useStyles = makeStyles((colors) => ({
  chart: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, height: 8 },
  zero: { width: 1, height: 14, backgroundColor: colors.outline },
  owes: {
    flex: 1,
    minWidth: 2,
    alignSelf: 'flex-end',
    borderTopLeftRadius: 4,
    borderBottomLeftRadius: 4,
    backgroundColor: colors.negative,
  },
  isOwed: {
    flex: 1,
    minWidth: 2,
    borderTopRightRadius: 4,
    borderBottomRightRadius: 4,
    backgroundColor: colors.positive,
  },
}));

/** Left of zero for a debt, right of it for a claim. Screen readers skip it, so write the net beside it. */
export function NetBar({ fraction }: { fraction: number }): ReactNode {
  const styles = useStyles();
  const length = { width: `${100 * Math.abs(fraction)}%` } as const;
  return (
    <Box aria-hidden style={styles.chart}>
      <Box style={styles.side}>
        {fraction < 0 && <Box style={[styles.owes, length]} />}
      </Box>
      <Box style={styles.zero} />
      <Box style={styles.side}>
        {fraction > 0 && <Box style={[styles.isOwed, length]} />}
      </Box>
    </Box>
  );
}
