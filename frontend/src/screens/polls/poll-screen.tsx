import { closerOf, isPollOpen, type Poll } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useClock } from '../../api/clock';
import {
  useActiveMembers,
  useFlat,
  useMyId,
  useNameOf,
  useSection,
} from '../../api/flat';
import { useClosePoll } from '../../api/polls';
import { Button, Column, confirm, Note, Panel, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { DeadEnd } from '../dead-end';
import { countPeople, joinParts } from '../wording';
import { OptionCard } from './option-card';
import { useBallot } from './use-ballot';
import { useClosingText } from './use-closing-text';

function CloseButton({ poll }: { poll: Poll }): ReactNode {
  const closing = useClosePoll(poll.id);
  const closerId = closerOf(poll, {
    adminId: useFlat().adminId,
    activeMemberIds: useActiveMembers().map(({ userId }) => userId),
  });
  if (useMyId() !== closerId) return null;

  async function close(): Promise<void> {
    const isSure = await confirm({
      title: 'Close this poll?',
      message:
        'Voting ends and everyone sees the results. It cannot be reopened.',
      confirmLabel: 'Close poll',
    });
    if (isSure) await closing.attempt();
  }

  return (
    <Button
      kind="text"
      icon="lock-outline"
      label="Close poll"
      loading={closing.isPending}
      onPress={() => void close()}
    />
  );
}

function describeProgress(
  { voterCount, multi }: Poll,
  isOpen: boolean,
): string {
  if (voterCount === null) {
    return isOpen
      ? `Choose ${multi ? 'any that suit you' : 'one'}. Results show once you have voted.`
      : 'Voting has ended. Results show once you are connected.';
  }
  const turnout = `${countPeople(voterCount)} voted.`;
  return isOpen
    ? `${turnout} You can change your vote until the poll closes.`
    : `Voting has ended. ${turnout}`;
}

function Ballot({ poll }: { poll: Poll }): ReactNode {
  const nameOf = useNameOf();
  const isOpen = useClock((now) => isPollOpen(poll, now));
  const { chosen, choose, hasUnsentChoices, send, isSending } = useBallot(
    poll,
    isOpen,
  );

  const details = joinParts(
    `Asked by ${nameOf(poll.createdBy)}`,
    useClosingText(poll),
  );
  const voteButton = isOpen && poll.multi && (
    <Button
      label={poll.myOptionIds.length > 0 ? 'Change vote' : 'Vote'}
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
              onChoose={isOpen ? () => choose(option.id) : undefined}
            />
          ))}
        </Column>
      </Panel>
      <Note text={describeProgress(poll, isOpen)} />
      {isOpen && <CloseButton poll={poll} />}
    </Screen>
  );
}

export function PollScreen({ route }: ScreenProps<'Poll'>): ReactNode {
  const poll = useSection('polls').find(({ id }) => id === route.params.pollId);
  if (poll) return <Ballot key={poll.id} poll={poll} />;
  return <DeadEnd icon="vote-outline" hint="This poll is no longer here." />;
}
