import { isPollOpen, t, type Poll } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useClock } from '../../api/clock';
import { useNameOf, useSection } from '../../api/flat';
import { Button, Column, Note, Panel, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { DeadEnd } from '../dead-end';
import { joinParts } from '../wording';
import { CreatorButtons } from './creator-buttons';
import { OptionCard } from './option-card';
import { useBallot } from './use-ballot';
import { useClosingText } from './use-closing-text';

function describeProgress(
  { voterCount, multi }: Poll,
  isOpen: boolean,
): string {
  if (voterCount === null) {
    if (!isOpen) {
      return t('Voting has ended. Results show once you are connected.');
    }
    return multi
      ? t('Choose any that suit you. Results show once you have voted.')
      : t('Choose one. Results show once you have voted.');
  }
  return isOpen
    ? t(
        '{voterCount, plural, one {# person voted} other {# people voted}}. You can change your vote until the poll closes.',
        { voterCount },
      )
    : t(
        'Voting has ended. {voterCount, plural, one {# person voted} other {# people voted}}.',
        { voterCount },
      );
}

function Ballot({ poll }: { poll: Poll }): ReactNode {
  const nameOf = useNameOf();
  const isOpen = useClock((now) => isPollOpen(poll, now));
  const { chosen, choose, hasUnsentChoices, send, isSending } = useBallot(
    poll,
    isOpen,
  );

  const details = joinParts(
    t('Asked by {name}', { name: nameOf(poll.createdBy) }),
    useClosingText(poll),
  );
  const voteButton = isOpen && poll.multi && (
    <Button
      label={
        poll.myOptionIds.length > 0 ? t('Change vote') : t('Vote|a button')
      }
      disabled={!hasUnsentChoices || chosen.length === 0}
      loading={isSending}
      onPress={send}
    />
  );
  return (
    <Screen footer={voteButton}>
      <Panel title={poll.question} subtitle={details}>
        <Column
          role={isOpen && !poll.multi ? 'radiogroup' : 'group'}
          aria-label={poll.question}
        >
          {poll.options.map((option) => (
            <OptionCard
              key={option.id}
              poll={poll}
              option={option}
              isChosen={chosen.includes(option.id)}
              onChoose={isOpen ? choose : undefined}
            />
          ))}
        </Column>
      </Panel>
      <Note text={describeProgress(poll, isOpen)} />
      <CreatorButtons poll={poll} isOpen={isOpen} />
    </Screen>
  );
}

export function PollScreen({ route }: ScreenProps<'Poll'>): ReactNode {
  const poll = useSection('polls').find(({ id }) => id === route.params.pollId);
  if (poll) return <Ballot key={poll.id} poll={poll} />;
  return (
    <DeadEnd icon="vote-outline" hint={t('This poll is no longer here.')} />
  );
}
