import { choresDueFor, formatDay, overdueChores } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useHousehold } from '../../api/chores';
import { useMyId, useNameOf, useToday } from '../../api/flat';
import { usePollsAwaitingVote } from '../../api/polls';
import { useUpcomingReminders } from '../../api/reminders';
import { useListed } from '../../api/rows';
import { Button, Row, Screen, Text } from '../../components';
import { useAppNavigation, useOpenTab } from '../../navigation/hooks';
import { SPACE } from '../../theme';
import { ActivityLine } from '../activity/activity-line';
import { ChoreCard } from '../chores/chore-card';
import { BillsWaiting } from '../expenses/bills/bills-waiting';
import { ResplitPrompt } from '../expenses/resplit/resplit-prompt';
import { InstallOffer } from '../install/install-offer';
import { PeopleCards } from '../people/home-cards';
import { PollCard } from '../polls/poll-card';
import { ReminderCard } from '../reminders/reminder-card';
import { GlanceTiles } from './glance-tiles';
import { HomePanel } from './home-panel';
import { NoticesPanel } from './notices-panel';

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

const drawChore = (id: string): ReactNode => <ChoreCard key={id} id={id} />;

function ChoresPanels(): ReactNode {
  const openTab = useOpenTab();
  const myId = useMyId();
  const household = useHousehold();
  const { mine, others } = useListed(({ chores }) => {
    const mine = choresDueFor(chores, myId, household).map(({ id }) => id);
    const overdue = overdueChores(chores, household.today).map(({ id }) => id);
    return { mine, others: overdue.filter((id) => !mine.includes(id)) };
  });
  return (
    <>
      <HomePanel
        title="Today’s chores"
        noun="chores"
        items={mine}
        limit={5}
        draw={drawChore}
        onOpen={() => openTab('Chores')}
        empty={{
          icon: 'check-circle-outline',
          hint: 'Nothing due for you today',
        }}
      />
      <HomePanel
        title="Overdue in the flat"
        noun="overdue chores"
        items={others}
        limit={3}
        draw={drawChore}
        onOpen={() => openTab('Chores')}
      />
    </>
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
        hint: 'No reminders coming up',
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
        hint: 'No polls to vote in',
      }}
    />
  );
}

export function HomeScreen(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <Greeting />
      <PeopleCards />
      <GlanceTiles />
      <Button
        kind="tonal"
        icon="plus"
        label="Add expense"
        onPress={() => navigation.navigate('AddExpense')}
      />
      <NoticesPanel />
      <BillsWaiting />
      <ResplitPrompt />
      <ChoresPanels />
      <RemindersPanel />
      <PollsPanel />
      <ActivityLine />
      <InstallOffer />
    </Screen>
  );
}
