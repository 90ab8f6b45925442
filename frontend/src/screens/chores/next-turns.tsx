import {
  formatDay,
  nextTurnsOf,
  t,
  type Chore,
  type Household,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useNameOf } from '../../api/flat';
import { Card, Row, Text } from '../../components';
import { joinParts } from '../wording';
import { describeAbsentHolder, describeOwner, holderName } from './wording';

interface NextTurnsProps {
  chore: Chore;
  household: Household;
  count?: number;
}

export function NextTurns({
  chore,
  household,
  count = 5,
}: NextTurnsProps): ReactNode {
  const nameOf = useNameOf();
  const { today } = household;
  const turns = nextTurnsOf(chore, household, count);
  return (
    <Card>
      {turns.length === 0 && (
        <Text tone="muted">{t('No turns until it resumes.')}</Text>
      )}
      {turns.map((turn, at) => {
        const { dueDay, assigneeId } = turn;
        const isOverdue = dueDay !== null && dueDay < today;
        return (
          <Row key={at} spread wrap gap={2} testID="next-turn">
            <Text variant="title">
              {joinParts(
                holderName({ ...chore, assigneeId }, nameOf),
                describeOwner(turn, nameOf),
                describeAbsentHolder(turn, household),
              )}
            </Text>
            <Text tone={isOverdue ? 'negative' : 'muted'}>
              {joinParts(
                dueDay ? formatDay(dueDay, today) : t('When needed'),
                isOverdue && t('overdue'),
              )}
            </Text>
          </Row>
        );
      })}
    </Card>
  );
}
