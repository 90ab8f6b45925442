import { choresDueFor, formatDay, msg, overdueChores, t } from '@flatmate/core';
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
import { DraftsWaiting } from '../expenses/drafts-waiting';
import { ResplitPrompt } from '../expenses/resplit/resplit-prompt';
import { PartingQuestion } from '../expenses/settling/parting-question';
import { InstallOffer } from '../install/install-offer';
import { PeopleCards } from '../people/home-cards';
import { PollCard } from '../polls/poll-card';
import { ReminderCard } from '../reminders/reminder-card';
import { EmptyRoomCards } from '../rooms/empty-rooms';
import { GlanceTiles } from './glance-tiles';
import { HomePanel } from './home-panel';
import { NoticesPanel } from './notices-panel';

const GREETING = { paddingHorizontal: SPACE.tight };
/** Stands for the name, which is drawn in blue wherever a language puts it. */
const NAME_MARK = '\ufffc';

function Greeting(): ReactNode {
  const today = useToday();
  const name = useNameOf()(useMyId());
  const [before, after] = t('Hi, {name}', { name: NAME_MARK }).split(NAME_MARK);
  return (
    <Row wrap spread style={GREETING}>
      <Text variant="heading" numberOfLines={1}>
        {before}
        <Text variant="heading" tone="accentText">
          {name}
        </Text>
        {after}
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
        title={t('Today’s chores')}
        linkName={msg(
          '{count, plural, =0 {See all chores} other {See all # chores}}',
        )}
        items={mine}
        limit={5}
        draw={drawChore}
        onOpen={() => openTab('Chores')}
        empty={{
          icon: 'check-circle-outline',
          hint: t('Nothing due for you today'),
        }}
      />
      <HomePanel
        title={t('Overdue in the flat')}
        linkName={msg(
          '{count, plural, =0 {See all overdue chores} other {See all # overdue chores}}',
        )}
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
      title={t('Reminders')}
      linkName={msg(
        '{count, plural, =0 {See all reminders} other {See all # reminders}}',
      )}
      items={useUpcomingReminders()}
      limit={3}
      draw={(reminder) => (
        <ReminderCard key={reminder.id} reminder={reminder} onPress={open} />
      )}
      onOpen={open}
      empty={{
        icon: 'bell-plus-outline',
        hint: t('No reminders coming up'),
      }}
    />
  );
}

function PollsPanel(): ReactNode {
  const openTab = useOpenTab();
  return (
    <HomePanel
      title={t('Polls')}
      linkName={msg(
        '{count, plural, =0 {See all polls} other {See all # polls}}',
      )}
      items={usePollsAwaitingVote()}
      limit={3}
      draw={(poll) => <PollCard key={poll.id} poll={poll} isOpen />}
      onOpen={() => openTab('Polls')}
      empty={{
        icon: 'vote-outline',
        hint: t('No polls to vote in'),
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
        label={t('Add expense')}
        onPress={() => navigation.navigate('AddExpense')}
      />
      <DraftsWaiting />
      <NoticesPanel />
      <PartingQuestion />
      <BillsWaiting />
      <ResplitPrompt />
      <EmptyRoomCards onPress={() => navigation.navigate('Rooms')} />
      <ChoresPanels />
      <RemindersPanel />
      <PollsPanel />
      <ActivityLine />
      <InstallOffer />
    </Screen>
  );
}
