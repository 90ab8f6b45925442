import { t, type CostPeriod, type DaySpan } from '@flatmate/core';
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
  userId: string;
  isIncluded: boolean;
  name: string;
  /** "away", "moves in Wed 21 Apr". */
  mark: string | undefined;
  /** They cannot be unticked. */
  isFixed: boolean;
  onToggle: (userId: string) => void;
}

/** Apart from the share beside it, which changes with every digit of the amount. */
const Person = memo(function Person({
  userId,
  isIncluded,
  name,
  mark,
  isFixed,
  onToggle,
}: PersonProps): ReactNode {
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
      onPress={() => onToggle(userId)}
      style={style}
    >
      <CheckMark checked={isIncluded} />
      {label}
    </Touchable>
  );
});

interface SplitLineProps extends Omit<PersonProps, 'name'> {
  /** What is typed on this line, if anything. */
  box: 'amounts' | 'weights' | undefined;
  text: string;
  /** As it is written. */
  share: string | undefined;
  timeline: { period: CostPeriod; days: DaySpan[] } | undefined;
  problem: string | undefined;
  wording: Wording;
  onType: (userId: string, text: string) => void;
}

export const SplitLine = memo(function SplitLine({
  box,
  text,
  share,
  timeline,
  problem,
  wording: { format, myId, nameOf },
  onType,
  ...person
}: SplitLineProps): ReactNode {
  const { userId, isIncluded } = person;
  const name = nameOf(userId);
  const isAmount = box === 'amounts';
  return (
    <Box testID="split-line">
      <Row wrap gap={8}>
        <Person {...person} name={listedName(name, userId === myId)} />
        {box && (
          <LineBox
            format={isAmount ? format : undefined}
            isInvalid={problem !== undefined}
            label={
              isAmount
                ? t('Amount for {name}', { name })
                : t('Shares for {name}', { name })
            }
            value={text}
            onChange={(typed) => onType(userId, typed)}
          />
        )}
        {!isAmount && (isIncluded || box || share !== undefined) && (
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
