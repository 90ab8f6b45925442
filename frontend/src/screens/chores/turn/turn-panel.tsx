import {
  describeTiming,
  formatDay,
  isAssigneeAway,
  isOverdue,
  isSwapped,
  lateAfter,
  msg,
  overtakerOf,
  t,
  type Chore,
  type Household,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useHousehold } from '../../../api/chores';
import { useMyId, useNameOf } from '../../../api/flat';
import { Avatar, Card, Panel, Text } from '../../../components';
import { joinParts } from '../../wording';
import {
  describeAbsentHolder,
  describeDue,
  describeHolder,
  describeOrder,
  describePause,
  describeXp,
  type NameOf,
} from '../wording';
import { Debts } from './debts';
import { TurnButtons } from './turn-buttons';

const CLOSED = {
  done: msg('Finished|a chore'),
  archived: msg('Deleted|a chore'),
};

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
      ? t('{giver} swapped this turn with {taker}.', { giver, taker })
      : t('{giver} swapped this turn with {taker}, who is away for it.', {
          giver,
          taker,
        });
  }
  if (ownerId === null || assigneeId === null) return null;
  const [owner, holder] = [nameOf(ownerId), nameOf(assigneeId)];
  if (ownerId !== assigneeId) {
    return isAssigneeAway({ assigneeId: ownerId, dueDay }, household)
      ? t('{owner} is away, so {holder} stands in.', { owner, holder })
      : t('{holder} pays a turn back, in {owner}’s place.', { owner, holder });
  }
  const since = lateAfter(chore, household);
  return since === null || since === dueDay
    ? null
    : t('It came to {owner} on {day}.', {
        owner,
        day: formatDay(since, household.today),
      });
}

/** What has happened to the turn, and what is about to. */
function explainTurn(
  chore: Chore,
  household: Household,
  nameOf: NameOf,
): string[] {
  const { movedFrom, missed, ownerId } = chore;
  const overtakerId = overtakerOf(chore, household);
  return [
    explainHolder(chore, household, nameOf),
    movedFrom &&
      t('Moved from {day}.', { day: formatDay(movedFrom, household.today) }),
    missed?.debtorId &&
      ownerId &&
      missed.debtorId !== ownerId &&
      t(
        'The last turn was missed. Once this one is done, {debtor} owes {name} one.',
        {
          debtor: nameOf(missed.debtorId),
          name: nameOf(ownerId),
        },
      ),
    overtakerId &&
      t('The wheel has turned, so {name} can do the next turn now.', {
        name: nameOf(overtakerId),
      }),
  ].flatMap((sentence) => sentence || []);
}

/** The chore, whose turn it is, and what can be done about that turn other than doing it. */
export function TurnPanel({ chore }: { chore: Chore }): ReactNode {
  const { title, status, dueDay, assigneeId, pause } = chore;
  const household = useHousehold();
  const nameOf = useNameOf();
  const myId = useMyId();
  const { today } = household;
  const order = describeOrder(chore, nameOf);
  return (
    <Panel
      title={title}
      subtitle={joinParts(
        describeTiming(chore),
        chore.wheelId && t('On the wheel'),
        describeXp(chore.xpValue),
      )}
    >
      {status !== 'pending' && <Card title={t(CLOSED[status])} />}
      {status === 'pending' && pause && (
        <Card icon="pause" title={describePause(pause.until, today)} />
      )}
      {status === 'pending' && !pause && (
        <Card
          left={
            assigneeId && (
              <Avatar userId={assigneeId} name={nameOf(assigneeId)} />
            )
          }
          title={describeHolder(chore, myId, nameOf)}
          subtitle={joinParts(
            dueDay ? describeDue(dueDay, today) : t('Not needed yet'),
            dueDay && formatDay(dueDay, today),
            describeAbsentHolder(chore, household),
          )}
          subtitleTone={isOverdue(chore, today) ? 'negative' : 'muted'}
        >
          {explainTurn(chore, household, nameOf).map((sentence) => (
            <Text key={sentence}>{sentence}</Text>
          ))}
          {order !== '' && <Text tone="muted">{order}</Text>}
        </Card>
      )}
      {status === 'pending' && <Debts chore={chore} />}
      <TurnButtons chore={chore} />
    </Panel>
  );
}
