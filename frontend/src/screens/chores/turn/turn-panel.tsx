import {
  describeTiming,
  formatDay,
  isAssigneeAway,
  isOverdue,
  isSwapped,
  lateAfter,
  type Chore,
  type Household,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useHousehold } from '../../../api/chores';
import { useMyId, useNameOf } from '../../../api/flat';
import { Avatar, Card, Panel, Text } from '../../../components';
import { joinParts } from '../../wording';
import {
  describeDue,
  describeHolder,
  describeOrder,
  type NameOf,
} from '../wording';
import { Debts } from './debts';
import { TurnButtons } from './turn-buttons';

const CLOSED = { done: 'Finished', archived: 'Deleted' };

/** Why the turn is with whom it is, when the order alone does not say. */
function explainHolder(
  chore: Chore,
  household: Household,
  nameOf: NameOf,
): string | null {
  const { swap, ownerId, assigneeId, dueDay } = chore;
  if (swap !== null) {
    const [giver, taker] = [nameOf(swap.giverId), nameOf(swap.takerId)];
    return isSwapped(chore)
      ? `${giver} swapped this turn with ${taker}.`
      : `${giver} swapped this turn with ${taker}, who is away for it.`;
  }
  if (ownerId === null || assigneeId === null) return null;
  const [owner, holder] = [nameOf(ownerId), nameOf(assigneeId)];
  if (ownerId !== assigneeId) {
    return isAssigneeAway({ assigneeId: ownerId, dueDay }, household)
      ? `${owner} is away, so ${holder} stands in.`
      : `${holder} pays a turn back, in ${owner}’s place.`;
  }
  const since = lateAfter(chore);
  return since === null || since === dueDay
    ? null
    : `It came to ${owner} on ${formatDay(since, household.today)}.`;
}

/** The chore, whose turn it is, and what can be done about that turn other than doing it. */
export function TurnPanel({ chore }: { chore: Chore }): ReactNode {
  const { title, status, dueDay, assigneeId } = chore;
  const household = useHousehold();
  const nameOf = useNameOf();
  const myId = useMyId();
  const { today } = household;
  const explanation = explainHolder(chore, household, nameOf);
  const order = describeOrder(chore, nameOf);
  return (
    <Panel
      title={title}
      subtitle={joinParts(describeTiming(chore), `${chore.xpValue} XP`)}
    >
      {status === 'pending' ? (
        <Card
          left={
            assigneeId && (
              <Avatar userId={assigneeId} name={nameOf(assigneeId)} />
            )
          }
          title={describeHolder(chore, myId, nameOf)}
          subtitle={joinParts(
            dueDay ? describeDue(dueDay, today) : 'Not needed yet',
            dueDay && formatDay(dueDay, today),
            isAssigneeAway(chore, household) && 'away',
          )}
          subtitleTone={isOverdue(chore, today) ? 'negative' : 'muted'}
        >
          {explanation !== null && <Text>{explanation}</Text>}
          {order !== '' && <Text tone="muted">{order}</Text>}
        </Card>
      ) : (
        <Card title={CLOSED[status]} />
      )}
      {status === 'pending' && <Debts chore={chore} />}
      <TurnButtons chore={chore} />
    </Panel>
  );
}
