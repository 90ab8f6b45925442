import { isOverdue, type Chore } from '@flatmate/core';
import { memo, type ReactNode } from 'react';
import { useToday } from '../../api/flat';
import { CheckboxCard, type Tone } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import { joinParts } from '../wording';
import { useIsLingering } from './just-ticked';
import { useTicking } from './use-ticking';
import { describeDue } from './wording';

interface TickCardProps {
  chore: Chore;
  subtitle: string;
  subtitleTone?: Tone;
}

/** The checkbox marks the chore done; the rest of the card opens it. */
export function TickCard({ chore, ...text }: TickCardProps): ReactNode {
  const navigation = useAppNavigation();
  const { tick, question } = useTicking();
  const isTicked = useIsLingering(chore);
  return (
    <>
      <CheckboxCard
        {...text}
        title={chore.title}
        checked={isTicked}
        struck={isTicked}
        checkboxLabel={`Mark ${chore.title} done`}
        onToggle={() => tick(chore)}
        onPress={() => navigation.navigate('Chore', { choreId: chore.id })}
      />
      {question}
    </>
  );
}

/** For use outside the Chores tab, where no panel says when the chore is due. */
export const ChoreCard = memo(function ChoreCard({
  chore,
}: {
  chore: Chore;
}): ReactNode {
  const today = useToday();
  return (
    <TickCard
      chore={chore}
      subtitle={joinParts(
        describeDue(chore.dueDay, today),
        `${chore.xpValue} XP`,
        chore.assigneeId === null && 'for anyone',
      )}
      subtitleTone={isOverdue(chore, today) ? 'negative' : 'muted'}
    />
  );
});
