import { formatDay, upcomingTurns, type Chore } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useHousehold } from '../../api/chores';
import { useNameOf, useToday } from '../../api/flat';
import { Card, Row, Text } from '../../components';
import { joinParts } from '../wording';
import { holderName } from './wording';

const PREVIEWED_TURNS = 5;

export function NextTurns({ chore }: { chore: Chore }): ReactNode {
  const today = useToday();
  const nameOf = useNameOf();
  const turns = upcomingTurns(chore, useHousehold(), today, {
    count: PREVIEWED_TURNS,
  });
  return (
    <Card>
      {turns.map(({ turn, dueDay, assigneeId, isOverdue, isAway }) => (
        <Row key={turn} spread wrap gap={2} testID="next-turn">
          <Text variant="title">
            {joinParts(
              holderName({ ...chore, assigneeId }, nameOf),
              isAway && 'away',
            )}
          </Text>
          <Text tone={isOverdue ? 'negative' : 'muted'}>
            {joinParts(formatDay(dueDay, today), isOverdue && 'overdue')}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
