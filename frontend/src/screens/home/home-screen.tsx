import { choresDueFor, formatDay } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useMyId, useNameOf, useToday } from '../../api/flat';
import { usePollsAwaitingVote } from '../../api/polls';
import { useUpcomingReminders } from '../../api/reminders';
import { Row, Screen, Text } from '../../components';
import { useAppNavigation, useOpenTab } from '../../navigation/hooks';
import { SPACE } from '../../theme';
import { ChoreCard } from '../chores/chore-card';
import { useListedChores } from '../chores/just-ticked';
import { PollCard } from '../polls/poll-card';
import { ReminderCard } from '../reminders/reminder-card';
import { GlanceTiles } from './glance-tiles';
import { HomePanel } from './home-panel';
import { InvitePrompt } from './invite-prompt';

const GREETING = { paddingHorizontal: SPACE.tight };

function Greeting(): ReactNode {
  const today = useToday();
  const name = useNameOf()(useMyId());
  return (
    <Row wrap spread style={GREETING}>
      <Text variant="heading" numberOfLines={1}>
        Hi,{' '}
        <Text variant="heading" tone="accentText">
          {name}
        </Text>
      </Text>
      <Text tone="muted">{formatDay(today, today)}</Text>
    </Row>
  );
}

function ChoresPanel(): ReactNode {
  const openTab = useOpenTab();
  return (
    <HomePanel
      title="Today’s chores"
      noun="chores"
      items={choresDueFor(useListedChores(), useMyId(), useToday())}
      limit={5}
      draw={(chore) => <ChoreCard key={chore.id} chore={chore} />}
      onOpen={() => openTab('Chores')}
      empty={{
        icon: 'check-circle-outline',
        title: 'Nothing due today',
        subtitle: 'Add a chore or see what’s next',
      }}
    />
  );
}

function RemindersPanel(): ReactNode {
  const navigation = useAppNavigation();
  const open = (): void => navigation.navigate('Reminders');
  return (
    <HomePanel
      title="Reminders"
      noun="reminders"
      items={useUpcomingReminders()}
      limit={3}
      draw={(reminder) => (
        <ReminderCard key={reminder.id} reminder={reminder} onPress={open} />
      )}
      onOpen={open}
      empty={{
        icon: 'bell-plus-outline',
        title: 'Nothing coming up',
        subtitle: 'Add rent day or bin night',
      }}
    />
  );
}

function PollsPanel(): ReactNode {
  const openTab = useOpenTab();
  return (
    <HomePanel
      title="Polls"
      noun="polls"
      items={usePollsAwaitingVote()}
      limit={3}
      draw={(poll) => <PollCard key={poll.id} poll={poll} isOpen />}
      onOpen={() => openTab('Polls')}
      empty={{
        icon: 'vote-outline',
        title: 'Nothing to vote on',
        subtitle: 'Ask the flat a question',
      }}
    />
  );
}

export function HomeScreen(): ReactNode {
  return (
    <Screen>
      <Greeting />
      <InvitePrompt />
      <GlanceTiles />
      <ChoresPanel />
      <RemindersPanel />
      <PollsPanel />
    </Screen>
  );
}
