import {
  coveredIdOf,
  required,
  t,
  type Chore,
  type CompletionInput,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useMyId, useNameOf } from '../../../api/flat';
import { ActionSheet } from './action-sheet';

export type Credit = Pick<CompletionInput, 'cover' | 'doneBy'>;

/** What there is to ask about a tick on somebody else's turn. */
export interface CoverQuestion {
  chore: Chore;
  /** The turn is overdue, and the next one is the tapper's own. */
  isOvertaking: boolean;
  warning: string | false;
}

interface CoverSheetProps extends CoverQuestion {
  onAnswer: (credit: Credit) => void;
  onClose: () => void;
}

export function CoverSheet({
  chore,
  isOvertaking,
  warning,
  onAnswer,
  onClose,
}: CoverSheetProps): ReactNode {
  const holderId = required(chore.assigneeId);
  const nameOf = useNameOf();
  const name = nameOf(holderId);
  const myId = useMyId();
  const coveredId = coveredIdOf(chore) ?? holderId;
  const canCover = chore.frequency !== 'once' && chore.rotation.includes(myId);
  // Whoever swapped the turn away can still do it themselves.
  const ownTitle = isOvertaking
    ? t('I did it as my own turn')
    : coveredId === myId && t('I did it after all');
  return (
    <ActionSheet
      title={t('It’s {name}’s turn', { name })}
      message={warning}
      actions={[
        {
          icon: 'account-check-outline',
          title: t('{name} did it', { name }),
          subtitle: t('{name} gets the XP.', { name }),
          onPress: () => onAnswer({ doneBy: holderId }),
        },
        canCover && {
          icon: 'account-arrow-right-outline',
          title: ownTitle || t('They owe me one'),
          subtitle: ownTitle
            ? t('You get the XP, and it counts as your turn.')
            : t('You get the XP, and {name} takes a turn of yours.', {
                name: nameOf(coveredId),
              }),
          onPress: () => onAnswer({ cover: true }),
        },
        !isOvertaking && {
          icon: 'hand-heart-outline',
          title: t('Just a favour'),
          subtitle: t('You get the XP, and it counts as {name}’s turn.', {
            name,
          }),
          onPress: () => onAnswer({}),
        },
      ]}
      onClose={onClose}
    />
  );
}
