import { listInWords, t, type Poll } from '@flatmate/core';
import { memo, type ReactNode } from 'react';
import { Card, Chevron } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import { joinParts } from '../wording';
import { useClosingText } from './use-closing-text';

function describeResult({ options, counts }: Poll): string | null {
  if (counts === null) return null;
  const most = Math.max(...Object.values(counts));
  if (most === 0) return t('Nobody voted');
  const leaders = options
    .filter(({ id }) => counts[id] === most)
    .map(({ text }) => text);
  const won = { options: listInWords(leaders) };
  return leaders.length > 1
    ? t('Tie: {options}', won)
    : t('Result: {options}', won);
}

function describeMyVote({ options, myOptionIds }: Poll): string {
  const chosen = options
    .filter(({ id }) => myOptionIds.includes(id))
    .map(({ text }) => text);
  return chosen.length === 0
    ? t('Vote now')
    : t('You voted {options}', { options: listInWords(chosen) });
}

export const PollCard = memo(function PollCard({
  poll,
  isOpen,
}: {
  poll: Poll;
  isOpen: boolean;
}): ReactNode {
  const navigation = useAppNavigation();
  const details = joinParts(
    isOpen ? describeMyVote(poll) : describeResult(poll),
    useClosingText(poll),
  );
  return (
    <Card
      title={poll.question}
      subtitle={details}
      subtitleLines={2}
      subtitleTone={
        isOpen && poll.myOptionIds.length === 0 ? 'accentText' : 'muted'
      }
      right={<Chevron />}
      onPress={() => navigation.navigate('Poll', { pollId: poll.id })}
    />
  );
});
