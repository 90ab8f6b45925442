import type { ReactNode } from 'react';
import { Box } from '../drawing/elements';
import { makeStyles, RADIUS } from '../theme';
import { Text } from './text';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line, where there is room for one. */
  detail?: string;
}

interface SegmentedSwitchProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  /** Undefined while nothing is chosen. */
  value: Value | undefined;
  onChange: (value: Value) => void;
}

const useStyles = makeStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADIUS.switch + 2,
    backgroundColor: colors.bar,
  },
  part: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: 8,
    borderRadius: RADIUS.switch,
  },
  chosen: { backgroundColor: colors.fill },
}));

export function SegmentedSwitch<Value extends string | number | boolean>({
  label,
  options,
  value,
  onChange,
}: SegmentedSwitchProps<Value>): ReactNode {
  const styles = useStyles();
  // Equal parts while the words fit; with large text they wrap rather than clip.
  const minWidth = `${Math.floor(85 / options.length)}%` as const;
  return (
    <Box role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.part, { minWidth }, isChosen && styles.chosen]}
          >
            <Text tone={isChosen ? 'onFill' : 'text'} bold={isChosen} centered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Box>
  );
}
