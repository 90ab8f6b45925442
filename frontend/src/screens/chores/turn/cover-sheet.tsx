import {
  coveredIdOf,
  required,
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
  canCover: boolean;
  /** The holder has no account, so others tick for them. */
  canBeTheirs: boolean;
  warning: string | false;
}

interface CoverSheetProps extends CoverQuestion {
  onAnswer: (credit: Credit) => void;
  onClose: () => void;
}

export function CoverSheet({
  chore,
  canCover,
  canBeTheirs,
  warning,
  onAnswer,
  onClose,
}: CoverSheetProps): ReactNode {
  const holderId = required(chore.assigneeId);
  const nameOf = useNameOf();
  const name = nameOf(holderId);
  const coveredId = required(coveredIdOf(chore));
  // Whoever swapped the turn away can still do it themselves.
  const isMyOwn = coveredId === useMyId();
  return (
    <ActionSheet
      title={`It’s ${name}’s turn`}
      message={warning}
      actions={[
        canBeTheirs && {
          icon: 'account-check-outline',
          title: 'They did it',
          subtitle: `${name} gets the XP.`,
          onPress: () => onAnswer({ doneBy: holderId }),
        },
        canCover && {
          icon: 'account-arrow-right-outline',
          title: isMyOwn ? 'I did it after all' : 'They owe me one',
          subtitle: isMyOwn
            ? 'You get the XP, and it counts as your turn.'
            : `You get the XP, and ${nameOf(coveredId)} takes a turn of yours.`,
          onPress: () => onAnswer({ cover: true }),
        },
        {
          icon: 'hand-heart-outline',
          title: 'Just a favour',
          subtitle: `You get the XP, and it counts as ${name}’s turn.`,
          onPress: () => onAnswer({}),
        },
      ]}
      onClose={onClose}
    />
  );
}
