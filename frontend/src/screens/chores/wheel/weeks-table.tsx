import {
  formatDayOfYear,
  rotaOf,
  t,
  type Chore,
  type Household,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNameOf } from '../../../api/flat';
import { Card, Column, Row, Text } from '../../../components';

const WEEK_COUNT = 4;

const styles = StyleSheet.create({
  name: { flex: 3, minWidth: 0 },
  week: { flex: 2, minWidth: 0, textAlign: 'center' },
});

interface WeeksTableProps {
  title: string;
  chores: Chore[];
  household: Household;
}

/** How many of these chores each person has in each of the next four weeks. */
export function WeeksTable({
  title,
  chores,
  household,
}: WeeksTableProps): ReactNode {
  const nameOf = useNameOf();
  const weeks = rotaOf(chores, household).slice(0, WEEK_COUNT);
  return (
    <Card>
      <Column gap={4}>
        <Row gap={2}>
          <Text bold style={styles.name} role="heading" aria-level={3}>
            {title}
          </Text>
          {weeks.map(({ from }) => (
            <Text key={from} variant="caption" tone="muted" style={styles.week}>
              {formatDayOfYear(from)}
            </Text>
          ))}
        </Row>
        {[...household.members.keys()].map((userId, row) => {
          const name = nameOf(userId);
          const counts = weeks.map(
            ({ shares }) =>
              new Set(shares[row]?.turns.map(({ chore }) => chore.id)).size,
          );
          return (
            <Row
              key={userId}
              gap={2}
              role="group"
              aria-label={t('{name}, week by week: {counts}', {
                name,
                counts: counts.join(', '),
              })}
            >
              <Text numberOfLines={1} style={styles.name}>
                {name}
              </Text>
              {counts.map((count, at) => (
                <Text
                  key={at}
                  tabular
                  bold={count > 0}
                  tone={count > 0 ? 'text' : 'muted'}
                  style={styles.week}
                >
                  {count}
                </Text>
              ))}
            </Row>
          );
        })}
      </Column>
    </Card>
  );
}
