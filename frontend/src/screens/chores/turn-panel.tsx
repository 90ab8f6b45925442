import {
  canUndoTurn,
  describeSchedule,
  formatDay,
  isAssigneeAway,
  isAwayOn,
  upcomingTurns,
  type Chore,
} from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useHousehold, useTurnWrite } from '../../api/chores';
import { useIsAdmin, useMyId, useNameOf, useToday } from '../../api/flat';
import {
  Button,
  Card,
  OptionSheet,
  Panel,
  Row,
  showToast,
  Text,
} from '../../components';
import { joinParts } from '../wording';
import { useTurnActions } from './use-chore-actions';
import { describeDue, describeOrder, holderName, type NameOf } from './wording';

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
const ACTION = { kind: 'tonal', style: styles.action } as const;
const CLOSED = { done: 'Finished', archived: 'Deleted' };

function describeSwap({ swap }: Chore, nameOf: NameOf): string | null {
  if (swap === null) return null;
  const [giver, taker] = [nameOf(swap.giverId), nameOf(swap.takerId)];
  return swap.stage === 'given'
    ? `${giver} swapped with ${taker}, and takes their next turn.`
    : `${giver} owes ${taker} a turn from a swap.`;
}

/** The chore, whose turn it is, and what can be done about that turn other than doing it. */
export function TurnPanel({ chore }: { chore: Chore }): ReactNode {
  const { id, turn, title, status, dueDay, assigneeId } = chore;
  const today = useToday();
  const nameOf = useNameOf();
  const household = useHousehold();
  const me = { userId: useMyId(), isAdmin: useIsAdmin() };
  const { undo } = useTurnActions();
  const skip = useTurnWrite('skip');
  const swap = useTurnWrite('swap');
  const take = useTurnWrite('take');
  const [isSwapping, setSwapping] = useState(false);
  const isOpen = status === 'pending';
  const partnerIds = chore.rotation.filter(
    (userId) => userId !== assigneeId && !isAwayOn(household, userId, dueDay),
  );
  const lastTurnWasDone = chore.lastCompletion?.turn === turn - 1;

  function describeReturn(userId: string): string {
    const giver =
      assigneeId === me.userId
        ? 'You take'
        : `${holderName(chore, nameOf)} takes`;
    const next = upcomingTurns(chore, household, today, {
      count: chore.rotation.length,
    }).find((upcoming) => upcoming.assigneeId === userId);
    return joinParts(
      `${giver} their next turn`,
      next && formatDay(next.dueDay, today),
    );
  }

  async function skipThisTurn(): Promise<void> {
    const saved = await skip.attempt({ id, turn });
    if (saved) {
      showToast(`“${title}” skipped`, {
        label: 'Undo',
        onPress: () => void undo(saved.answer),
      });
    }
  }

  async function swapWith(userId: string): Promise<void> {
    if (await swap.attempt({ id, turn, userId })) {
      showToast(`Swapped: it’s ${nameOf(userId)}’s turn`);
    }
  }

  return (
    <Panel
      title={describeSchedule(chore)}
      highlight={holderName(chore, nameOf)}
      subtitle={
        isOpen
          ? joinParts(
              describeDue(dueDay, today),
              formatDay(dueDay, today),
              isAssigneeAway(chore, household) && 'away',
            )
          : CLOSED[status]
      }
      subtitleTone={isOpen && dueDay < today ? 'negative' : 'muted'}
    >
      <Card
        title={title}
        subtitle={joinParts(
          `${chore.xpValue} XP`,
          describeOrder(chore, nameOf),
        )}
      >
        {isOpen && chore.swap && <Text>{describeSwap(chore, nameOf)}</Text>}
      </Card>
      <Row wrap>
        {isOpen && assigneeId === null && (
          <Button
            {...ACTION}
            icon="hand-back-right-outline"
            label="Take it"
            loading={take.isPending}
            onPress={() => void take.attempt({ id, turn })}
          />
        )}
        {isOpen && (
          <Button
            {...ACTION}
            icon="debug-step-over"
            label="Skip"
            loading={skip.isPending}
            onPress={() => void skipThisTurn()}
          />
        )}
        {isOpen && chore.swap === null && partnerIds.length > 0 && (
          <Button
            {...ACTION}
            icon="swap-horizontal"
            label="Swap"
            loading={swap.isPending}
            onPress={() => setSwapping(true)}
          />
        )}
        {canUndoTurn(chore, me) && (
          <Button
            {...ACTION}
            icon="undo"
            label={lastTurnWasDone ? 'Undo last tick' : 'Undo skip'}
            onPress={() => void undo(chore)}
          />
        )}
      </Row>
      {isSwapping && (
        <OptionSheet
          title="Who takes this turn?"
          options={partnerIds.map((userId) => ({
            value: userId,
            label: nameOf(userId),
            detail: describeReturn(userId),
          }))}
          value={undefined}
          onChange={(userId) => void swapWith(userId)}
          onClose={() => setSwapping(false)}
        />
      )}
    </Panel>
  );
}
