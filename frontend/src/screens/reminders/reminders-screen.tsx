import { t, type Reminder } from '@flatmate/core';
import { memo, useState, type ReactNode } from 'react';
import { useSection } from '../../api/flat';
import { useDeleteReminder, useUpcomingReminders } from '../../api/reminders';
import {
  EmptyState,
  ListScreen,
  OverflowMenu,
  SwipeToDelete,
} from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { deleteAfterAsking } from '../delete-after-asking';
import { CalendarSheet } from './calendar-sheet';
import { ReminderCard } from './reminder-card';

const ReminderRow = memo(function ReminderRow({
  reminder,
}: {
  reminder: Reminder;
}): ReactNode {
  const navigation = useAppNavigation();
  const deletion = useDeleteReminder();
  const { id, title } = reminder;
  const edit = (): void =>
    navigation.navigate('ReminderEditor', { reminderId: id });

  const remove = (): Promise<boolean> =>
    deleteAfterAsking({
      name: title,
      consequence: t('Nobody in the flat will be reminded of it.'),
      remove: () => deletion.attempt(id),
    });

  const menu = (
    <OverflowMenu
      label={t('More for {title}', { title })}
      title={title}
      items={[
        { label: t('Edit'), icon: 'pencil-outline', onPress: edit },
        {
          label: t('Delete'),
          icon: 'trash-can-outline',
          destructive: true,
          onPress: () => void remove(),
        },
      ]}
    />
  );
  return (
    <SwipeToDelete onDelete={remove}>
      <ReminderCard reminder={reminder} onPress={edit} action={menu} />
    </SwipeToDelete>
  );
});

export function RemindersScreen({
  navigation,
}: ScreenProps<'Reminders'>): ReactNode {
  const upcoming = useUpcomingReminders();
  const upcomingIds = new Set(upcoming.map(({ id }) => id));
  const past = useSection('reminders').filter(({ id }) => !upcomingIds.has(id));
  const [showsCalendar, setShowsCalendar] = useState(false);
  return (
    <>
      <ListScreen
        links={[
          {
            label: t('Add to your calendar'),
            icon: 'calendar-plus',
            onPress: () => setShowsCalendar(true),
          },
        ]}
        add={{
          label: t('Add reminder'),
          onPress: () => navigation.navigate('ReminderEditor'),
        }}
        data={[...upcoming, ...past.reverse()]}
        renderItem={({ item }) => <ReminderRow reminder={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="bell-outline"
            hint={t('No reminders yet. Add rent day or bin night.')}
          />
        }
      />
      {showsCalendar && (
        <CalendarSheet onClose={() => setShowsCalendar(false)} />
      )}
    </>
  );
}
