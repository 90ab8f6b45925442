import { coveredIdOf, overtakerOf, t, type Chore } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useHousehold } from '../../../api/chores';
import { useMyId, useNameOf } from '../../../api/flat';
import { warnOfEarlyTick } from '../wording';
import { ActionSheet, type SheetAction } from './action-sheet';
import type { Credit } from './cover-sheet';

interface DoneBySheetProps {
  chore: Chore;
  onAnswer: (credit: Credit) => void;
  onClose: () => void;
}

export function DoneBySheet({
  chore,
  onAnswer,
  onClose,
}: DoneBySheetProps): ReactNode {
  const household = useHousehold();
  const nameOf = useNameOf();
  const myId = useMyId();
  const ownTurnIds = [chore.assigneeId, overtakerOf(chore, household)];
  const coveredId = coveredIdOf(chore);

  function answersFor(doneBy: string): (SheetAction | false)[] {
    const name = nameOf(doneBy);
    const canCover =
      !ownTurnIds.includes(doneBy) &&
      chore.frequency !== 'once' &&
      chore.rotation.includes(doneBy);
    return [
      canCover && {
        icon: 'account-arrow-right-outline',
        title: t('{name} covered', { name }),
        subtitle:
          coveredId && coveredId !== doneBy
            ? t(
                '{name} gets the XP, and it counts as their turn: {debtor} will owe one.',
                { name, debtor: nameOf(coveredId) },
              )
            : t('{name} gets the XP, and it counts as their turn.', { name }),
        onPress: () => onAnswer({ doneBy, cover: true }),
      },
      {
        icon: ownTurnIds.includes(doneBy)
          ? 'account-check-outline'
          : 'hand-heart-outline',
        title: canCover
          ? t('{name}, as a favour', { name })
          : t('{name} did it', { name }),
        subtitle: t('{name} gets the XP.', { name }),
        onPress: () => onAnswer({ doneBy }),
      },
    ];
  }

  return (
    <ActionSheet
      title={t('Who did it?')}
      message={warnOfEarlyTick(chore, household.today)}
      actions={[
        ...new Set([...ownTurnIds, ...household.members.keys()]),
      ].flatMap((id) => (id === null || id === myId ? [] : answersFor(id)))}
      onClose={onClose}
    />
  );
}
