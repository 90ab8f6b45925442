import type { CostPeriod, DaySpan, SplitMethod } from '@flatmate/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  CheckMark,
  Column,
  FieldError,
  listedName,
  Row,
  Text,
  Touchable,
} from '../../../components';
import { Box } from '../../../drawing/elements';
import { styleFor } from '../../../theme';
import { DaysBar } from '../days-bar';
import type { Wording } from '../wording';
import { LineBox } from './line-box';
import type { SplitRow } from './split-draft';

const styles = StyleSheet.create({
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 10,
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 50,
  },
  share: { minWidth: 88, marginLeft: 'auto', textAlign: 'right' },
});

const roomForName = styleFor((fontScale) => ({ flexBasis: 110 * fontScale }));

interface PersonProps {
  row: SplitRow;
  name: string;
  /** "away", "moves in Wed 21 Apr". */
  mark: string | undefined;
  /** They cannot be unticked. */
  isFixed: boolean;
  onChange: (row: SplitRow) => void;
}

/** Apart from the share beside it, which changes with every digit of the amount. */
const Person = memo(function Person({
  row,
  name,
  mark,
  isFixed,
  onChange,
}: PersonProps): ReactNode {
  const { isIncluded } = row;
  const { fontScale } = useWindowDimensions();
  const style = [styles.person, roomForName(fontScale)];
  const label = (
    <Column gap={0} grow>
      <Text variant="title" tone={isIncluded ? 'text' : 'muted'}>
        {name}
      </Text>
      {mark !== undefined && (
        <Text variant="caption" tone="accentText">
          {mark}
        </Text>
      )}
    </Column>
  );
  if (isFixed) return <Box style={style}>{label}</Box>;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isIncluded}
      onPress={() => onChange({ ...row, isIncluded: !isIncluded })}
      style={style}
    >
      <CheckMark checked={isIncluded} />
      {label}
    </Touchable>
  );
});

interface SplitLineProps extends Omit<PersonProps, 'name'> {
  splitMethod: SplitMethod;
  /** As it is written. */
  share: string | undefined;
  timeline: { period: CostPeriod; days: DaySpan[] } | undefined;
  problem: string | undefined;
  wording: Wording;
}

export const SplitLine = memo(function SplitLine({
  row,
  mark,
  isFixed,
  splitMethod,
  share,
  timeline,
  problem,
  wording: { format, myId, nameOf },
  onChange,
}: SplitLineProps): ReactNode {
  const { userId, isIncluded } = row;
  const name = nameOf(userId);
  const isInvalid = problem !== undefined;
  return (
    <Box testID="split-line">
      <Row wrap gap={8}>
        <Person
          {...{ row, mark, isFixed, onChange }}
          name={listedName(name, userId === myId)}
        />
        {isIncluded && splitMethod === 'exact' && (
          <LineBox
            {...{ format, isInvalid }}
            label={`Amount for ${name}`}
            value={row.exact}
            onChange={(exact) => onChange({ ...row, exact })}
          />
        )}
        {isIncluded && splitMethod === 'shares' && (
          <LineBox
            isInvalid={isInvalid}
            label={`Shares for ${name}`}
            value={row.weight}
            onChange={(weight) => onChange({ ...row, weight })}
          />
        )}
        {splitMethod !== 'exact' && (isIncluded || share !== undefined) && (
          <Text variant="title" tabular style={styles.share}>
            {share}
          </Text>
        )}
      </Row>
      {timeline && (
        <DaysBar {...timeline} userId={userId} isMuted={!isIncluded} />
      )}
      <FieldError error={problem} />
    </Box>
  );
});
