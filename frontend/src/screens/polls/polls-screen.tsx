import { msg, t, type Poll } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { usePolls } from '../../api/polls';
import { EmptyState, ListScreen, SegmentedSwitch } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import { PollCard } from './poll-card';

const EMPTY_HINTS = {
  open: msg('No open polls. Ask the flat a question.'),
  closed: msg('Polls stay here for 30 days after they close.'),
};

export function PollsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const [status, setStatus] = useState<Poll['status']>('open');

  function create(): void {
    setStatus('open');
    navigation.navigate('CreatePoll');
  }

  return (
    <ListScreen
      header={
        <SegmentedSwitch
          label={t('Which polls')}
          options={[
            { value: 'open', label: t('Open|polls') },
            { value: 'closed', label: t('Closed|polls') },
          ]}
          value={status}
          onChange={setStatus}
        />
      }
      add={{ label: t('Create poll'), onPress: create }}
      data={usePolls()[status]}
      renderItem={({ item }) => (
        <PollCard poll={item} isOpen={status === 'open'} />
      )}
      ListEmptyComponent={
        <EmptyState icon="vote-outline" hint={t(EMPTY_HINTS[status])} />
      }
    />
  );
}
