import { t, type DaySpan } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Column, Icon, Row, Text, Touchable } from '../../components';
import { Box } from '../../drawing/elements';
import { DaysBar } from './days-bar';
import { useWording } from './wording';

const styles = StyleSheet.create({
  facts: { columnGap: 8, paddingVertical: 3 },
  name: { flexGrow: 1, minWidth: 64, maxWidth: '100%' },
  days: { minWidth: 104, maxWidth: '100%' },
  amount: { minWidth: 72, marginLeft: 'auto', textAlign: 'right' },
  workings: { paddingLeft: 32, paddingBottom: 8 },
});

interface ShareLineProps {
  userId: string;
  amount: string;
  /** Their room, or their weight. */
  basis?: string;
  period?: DaySpan;
  days?: DaySpan[];
  /** How the amount comes about. */
  workings: string[];
}

export function ShareLine({
  userId,
  amount,
  basis,
  period,
  days,
  workings,
}: ShareLineProps): ReactNode {
  const { myId, nameOf } = useWording();
  const [isOpen, setOpen] = useState(false);
  const name = nameOf(userId);
  return (
    <Box testID="share">
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)}>
        <Row gap={8}>
          <Avatar {...{ userId, name }} size={24} />
          <Row wrap grow gap={0} style={styles.facts}>
            <Column gap={0} style={styles.name}>
              <Text variant="title">{userId === myId ? t('You') : name}</Text>
              {basis ? (
                <Text variant="caption" tone="muted">
                  {basis}
                </Text>
              ) : null}
            </Column>
            {period && days && (
              <Box style={styles.days}>
                <DaysBar {...{ userId, period, days }} />
              </Box>
            )}
            <Text variant="title" tabular style={styles.amount}>
              {amount}
            </Text>
          </Row>
          <Icon
            name={isOpen ? 'chevron-up' : 'chevron-down'}
            size={14}
            tone="muted"
          />
        </Row>
      </Touchable>
      {isOpen &&
        workings.map((sentence) => (
          <Text key={sentence} tone="muted" tabular style={styles.workings}>
            {sentence}
          </Text>
        ))}
    </Box>
  );
}
