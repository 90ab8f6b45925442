import type { Poll } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { usePolls } from '../../api/polls';
import { EmptyState, ListScreen, SegmentedSwitch } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import { PollCard } from './poll-card';

const FILTERS = [
  { value: 'open', label: 'Open' },
  { value: 'closed', label: 'Closed' },
] as const;

const EMPTY_HINTS = {
  open: 'No open polls. Ask the flat a question.',
  closed: 'Polls stay here for 30 days after they close.',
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
          label="Which polls"
          options={FILTERS}
          value={status}
          onChange={setStatus}
        />
      }
      add={{ label: 'Create poll', onPress: create }}
      data={usePolls()[status]}
      renderItem={({ item }) => (
        <PollCard poll={item} isOpen={status === 'open'} />
      )}
      ListEmptyComponent={
        <EmptyState icon="vote-outline" hint={EMPTY_HINTS[status]} />
      }
    />
  );
}
