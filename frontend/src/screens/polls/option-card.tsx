import { t, type Poll } from '@flatmate/core';
import { memo, type ReactNode } from 'react';
import { Bar, Card, CheckboxCard } from '../../components';
import { joinParts } from '../wording';

interface OptionCardProps {
  poll: Poll;
  option: Poll['options'][number];
  isChosen: boolean;
  /** Left out once the poll has closed. */
  onChoose?: (optionId: string) => void;
}

export const OptionCard = memo(function OptionCard({
  poll,
  option,
  isChosen,
  onChoose,
}: OptionCardProps): ReactNode {
  const count = poll.counts?.[option.id];
  const votes =
    count === undefined
      ? undefined
      : t('{count, plural, one {# vote} other {# votes}}', { count });
  const bar = count !== undefined && (
    <Bar fraction={count / (poll.voterCount || 1)} />
  );
  if (!onChoose) {
    const details = joinParts(votes, isChosen && t('Your choice'));
    return (
      <Card title={option.text} subtitle={details}>
        {bar}
      </Card>
    );
  }
  return (
    <CheckboxCard
      role={poll.multi ? 'checkbox' : 'radio'}
      title={option.text}
      subtitle={votes}
      checked={isChosen}
      onToggle={() => onChoose(option.id)}
    >
      {bar}
    </CheckboxCard>
  );
});
