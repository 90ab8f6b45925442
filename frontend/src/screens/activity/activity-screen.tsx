import { t } from '@flatmate/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useActivity, useActivitySeen } from '../../api/activity';
import { useMyId } from '../../api/flat';
import {
  EmptyState,
  ErrorState,
  ListScreen,
  LoadingState,
} from '../../components';
import { ActivityCard } from './activity-card';

export function ActivityScreen(): ReactNode {
  const myId = useMyId();
  const {
    data: entries = [],
    error,
    isPending,
    hasNextPage,
    isFetching,
    fetchNextPage,
    refetch,
  } = useActivity(useIsFocused());
  const [seen, markSeen] = useActivitySeen();
  // What was new on arriving stays marked while it is read.
  const [seenBefore, setSeenBefore] = useState(seen);
  if (seenBefore === undefined && seen !== undefined) setSeenBefore(seen);
  const newest = entries[0]?.position;
  useEffect(() => {
    if (newest !== undefined && seenBefore !== undefined) markSeen(newest);
  }, [newest, seenBefore, markSeen]);

  let footer: ReactNode = null;
  if (error) {
    footer = <ErrorState error={error} onRetry={() => void refetch()} />;
  } else if (isPending || hasNextPage) {
    footer = <LoadingState label={t('Loading activity')} />;
  } else if (entries.length === 0) {
    footer = (
      <EmptyState
        icon="history"
        hint={t(
          'Changes to people, chores, money and reminders will show here.',
        )}
      />
    );
  }
  return (
    <ListScreen
      data={entries}
      keyExtractor={({ position }) => String(position)}
      renderItem={({ item }) => (
        <ActivityCard
          entry={item}
          isNew={
            item.actorId !== myId && item.position > (seenBefore ?? Infinity)
          }
        />
      )}
      onEndReached={() =>
        void (hasNextPage && !isFetching && !error && fetchNextPage())
      }
      ListFooterComponent={<>{footer}</>}
    />
  );
}
