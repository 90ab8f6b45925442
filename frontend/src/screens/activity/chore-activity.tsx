import { t } from '@flatmate/core';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useActivity } from '../../api/activity';
import {
  Button,
  ErrorState,
  LoadingState,
  Note,
  Panel,
} from '../../components';
import { ActivityCard } from './activity-card';

function Entries({ choreId }: { choreId: string }): ReactNode {
  const {
    data: entries,
    error,
    hasNextPage,
    isFetchingNextPage,
    fetchNextPage,
    refetch,
  } = useActivity(useIsFocused(), choreId);
  if (entries === undefined) {
    return error ? (
      <ErrorState error={error} onRetry={() => void refetch()} />
    ) : (
      <LoadingState label={t('Loading activity')} />
    );
  }
  return (
    <>
      {entries.length === 0 && (
        <Note text={t('Nothing has been recorded for this chore yet.')} />
      )}
      {entries.map((entry) => (
        <ActivityCard key={entry.position} entry={entry} />
      ))}
      {hasNextPage && (
        <Button
          kind="text"
          label={t('Show older')}
          loading={isFetchingNextPage}
          onPress={() => void fetchNextPage()}
        />
      )}
    </>
  );
}

/** One chore's part of the feed. It is folded, so that the chore opens without it. */
export function ChoreActivity({ choreId }: { choreId: string }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return isOpen ? (
    <Panel title={t('Activity')}>
      <Entries choreId={choreId} />
    </Panel>
  ) : (
    <Button
      kind="text"
      icon="history"
      label={t('Show activity')}
      onPress={() => setOpen(true)}
    />
  );
}
