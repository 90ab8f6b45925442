import { coveredIdOf, type Chore, type Household } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useHousehold } from '../../../api/chores';
import { useNameOf } from '../../../api/flat';
import { warnOfEarlyTick } from '../wording';
import { ActionSheet, type SheetAction } from './action-sheet';
import type { Credit } from './cover-sheet';

/** Those who cannot tick for themselves. The holder is left out, since a tick asks about them anyway. */
export function otherDoersOf(chore: Chore, { members }: Household): string[] {
  return [...members.values()]
    .filter(
      ({ userId, hasAccount }) => !hasAccount && userId !== chore.assigneeId,
    )
    .map(({ userId }) => userId);
}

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
  const coveredId = coveredIdOf(chore);

  function answersFor(doneBy: string): (SheetAction | false)[] {
    const name = nameOf(doneBy);
    const canCover =
      chore.frequency !== 'once' && chore.rotation.includes(doneBy);
    return [
      canCover && {
        icon: 'account-arrow-right-outline',
        title: `${name} covered`,
        subtitle: `${name} gets the XP, and it counts as their turn${coveredId && coveredId !== doneBy ? `: ${nameOf(coveredId)} will owe one` : ''}.`,
        onPress: () => onAnswer({ doneBy, cover: true }),
      },
      {
        icon: 'hand-heart-outline',
        title: canCover ? `${name}, as a favour` : name,
        subtitle: `${name} gets the XP.`,
        onPress: () => onAnswer({ doneBy }),
      },
    ];
  }

  return (
    <ActionSheet
      title="Who did it?"
      message={warnOfEarlyTick(chore, household.today)}
      actions={otherDoersOf(chore, household).flatMap(answersFor)}
      onClose={onClose}
    />
  );
}
