import {
  formatDay,
  isAssigneeAway,
  nextTurnsOf,
  type Chore,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useHousehold } from '../../api/chores';
import { useNameOf } from '../../api/flat';
import { Card, Row, Text } from '../../components';
import { joinParts } from '../wording';
import { holderName } from './wording';

const PREVIEWED_TURNS = 5;

export function NextTurns({ chore }: { chore: Chore }): ReactNode {
  const household = useHousehold();
  const nameOf = useNameOf();
  const { today } = household;
  return (
    <Card>
      {nextTurnsOf(chore, household, PREVIEWED_TURNS).map((turn, at) => {
        const { dueDay, assigneeId, ownerId } = turn;
        const isOverdue = dueDay !== null && dueDay < today;
        return (
          <Row key={at} spread wrap gap={2} testID="next-turn">
            <Text variant="title">
              {joinParts(
                holderName({ ...chore, assigneeId }, nameOf),
                ownerId !== assigneeId && ownerId && `for ${nameOf(ownerId)}`,
                isAssigneeAway(turn, household) && 'away',
              )}
            </Text>
            <Text tone={isOverdue ? 'negative' : 'muted'}>
              {joinParts(
                dueDay ? formatDay(dueDay, today) : 'When needed',
                isOverdue && 'overdue',
              )}
            </Text>
          </Row>
        );
      })}
    </Card>
  );
}
