import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { encode } from 'uqr';
import { Box } from '../drawing/elements';
import { RADIUS } from '../theme';

const MOST_WIDTH = 230;
/** The standard's margin, in modules. */
const QUIET_ZONE = 4;

// Dark on light in either theme, which is all that many cameras read.
const styles = StyleSheet.create({
  paper: {
    position: 'relative',
    alignSelf: 'center',
    backgroundColor: 'white',
    borderRadius: RADIUS.panel,
  },
  ink: { position: 'absolute', backgroundColor: 'black' },
});

/** Each row's runs of dark modules, which take a third as many views as the modules would. */
function runsOf(rows: boolean[][]): { x: number; y: number; length: number }[] {
  return rows.flatMap((row, y) =>
    row.flatMap((isDark, x) =>
      isDark && !row[x - 1]
        ? [{ x, y, length: row.indexOf(false, x) - x }]
        : [],
    ),
  );
}

export function QrCode({
  text,
  label,
  errorLevel = 'L',
}: {
  text: string;
  label: string;
  errorLevel?: 'L' | 'M';
}): ReactNode {
  const { size, data } = useMemo(
    () => encode(text, { border: QUIET_ZONE, ecc: errorLevel }),
    [text, errorLevel],
  );
  // Whole points, so that no seam shows between rows.
  const unit = Math.floor(MOST_WIDTH / size);
  return (
    <Box
      accessible
      role="img"
      aria-label={label}
      style={[styles.paper, { width: size * unit, height: size * unit }]}
    >
      {runsOf(data).map(({ x, y, length }) => (
        <Box
          key={`${x} ${y}`}
          style={[
            styles.ink,
            {
              left: x * unit,
              top: y * unit,
              width: length * unit,
              height: unit,
            },
          ]}
        />
      ))}
    </Box>
  );
}
