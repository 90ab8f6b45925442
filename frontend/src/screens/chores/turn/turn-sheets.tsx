import {
  formatDay,
  isAssigneeAway,
  paybackOf,
  reminderTextOf,
  required,
  swapTurn,
  type Chore,
  type Household,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useHousehold } from '../../../api/chores';
import { useMyId, useNameOf } from '../../../api/flat';

import { shareText } from '../../../platform/share-text';
import { ActionSheet } from './action-sheet';

interface TurnSheetProps {
  chore: Chore;
  onClose: () => void;
}

export function swapPartnersOf(chore: Chore, household: Household): string[] {
  const { rotation, assigneeId, dueDay } = chore;
  return rotation.filter(
    (userId) =>
      userId !== assigneeId &&
      !isAssigneeAway({ assigneeId: userId, dueDay }, household),
  );
}

export function SwapSheet({
  chore,
  onSwap,
  onClose,
}: TurnSheetProps & { onSwap: (userId: string) => void }): ReactNode {
  const household = useHousehold();
  const nameOf = useNameOf();
  const myId = useMyId();
  const giverId = required(chore.assigneeId);

  function describePayback(userId: string): string {
    const swapped = swapTurn({ ...chore, swap: null }, { userId }, household);
    const payback = paybackOf(swapped, household);
    const isMine = giverId === myId;
    if (payback === undefined) {
      return `No turn for ${isMine ? 'you' : nameOf(giverId)} to pay back`;
    }
    const when = payback.dueDay
      ? `on ${formatDay(payback.dueDay, household.today)}`
      : 'when their turn comes';
    return `${isMine ? 'You pay' : `${nameOf(giverId)} pays`} it back ${when}`;
  }

  return (
    <ActionSheet
      title="Who takes this turn?"
      actions={swapPartnersOf(chore, household).map((userId) => ({
        icon: 'swap-horizontal',
        title: nameOf(userId),
        subtitle: describePayback(userId),
        onPress: () => onSwap(userId),
      }))}
      onClose={onClose}
    />
  );
}

export function RemindSheet({
  chore,
  onNotify,
  onClose,
}: TurnSheetProps & { onNotify: () => void }): ReactNode {
  const { members, today } = useHousehold();
  const holderId = required(chore.assigneeId);
  const name = useNameOf()(holderId);
  const message = reminderTextOf(chore, name, today);
  return (
    <ActionSheet
      title={`Remind ${name}`}
      actions={[
        members.get(holderId)?.hasAccount === true && {
          icon: 'bell-outline',
          title: 'Send a notice',
          subtitle: 'It shows in their app. Once a day at most.',
          onPress: onNotify,
        },
        {
          icon: 'share-variant-outline',
          title: 'Share a message',
          subtitle: message,
          onPress: () => void shareText(message),
        },
      ]}
      onClose={onClose}
    />
  );
}
