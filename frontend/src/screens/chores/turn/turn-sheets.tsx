import {
  formatDay,
  isAssigneeAway,
  paybackOf,
  reminderTextOf,
  required,
  swapTurn,
  t,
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
    const name = nameOf(giverId);
    if (payback === undefined) {
      return isMine
        ? t('No turn for you to pay back')
        : t('No turn for {name} to pay back', { name });
    }
    if (payback.dueDay === null) {
      return isMine
        ? t('You pay it back when their turn comes')
        : t('{name} pays it back when their turn comes', { name });
    }
    const day = formatDay(payback.dueDay, household.today);
    return isMine
      ? t('You pay it back on {day}', { day })
      : t('{name} pays it back on {day}', { name, day });
  }

  return (
    <ActionSheet
      title={t('Who takes this turn?')}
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
      title={t('Remind {name}', { name })}
      actions={[
        members.get(holderId)?.hasAccount === true && {
          icon: 'bell-outline',
          title: t('Send a notice'),
          subtitle: t('It shows in their app. Once a day at most.'),
          onPress: onNotify,
        },
        {
          icon: 'share-variant-outline',
          title: t('Share a message'),
          subtitle: message,
          onPress: () => void shareText(message),
        },
      ]}
      onClose={onClose}
    />
  );
}
