import {
  t,
  type ActivityEntry,
  type ClaimRecord,
  type Member,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useClaimRecords } from '../../../api/claims';
import { useNameOf } from '../../../api/flat';
import {
  Card,
  ErrorState,
  LoadingState,
  Note,
  Panel,
  Screen,
} from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import type { ScreenProps } from '../../../navigation/types';
import { ActivityCard } from '../../activity/activity-card';
import { useAnyName } from '../../activity/use-sentence';
import { WithMember } from '../with-member';

function Recorded({
  claimerId,
  recorded,
}: ClaimRecord<ActivityEntry>): ReactNode {
  const navigation = useAppNavigation();
  const name = useAnyName([claimerId])(claimerId);
  return (
    <Panel title={t('Recorded by {name}', { name })}>
      {recorded.length === 0 && <Card title={t('Nothing to correct')} />}
      {recorded.map((entry) => (
        <ActivityCard
          key={entry.position}
          entry={entry}
          onPress={
            'entryId' in entry && entry.entryId
              ? () =>
                  navigation.navigate('Entry', {
                    entryId: String(entry.entryId),
                  })
              : undefined
          }
        />
      ))}
    </Panel>
  );
}

function Claims({ member: { userId } }: { member: Member }): ReactNode {
  const name = useNameOf()(userId);
  const { data, error, refetch } = useClaimRecords(userId);
  if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  if (!data) return <LoadingState />;
  return (
    <Screen>
      <Note
        text={t(
          'What was paid or shared under the wrong name now counts for {name}. Correct whatever is not theirs.',
          { name },
        )}
      />
      {data.map(
        (record) =>
          record.takenBackAt && (
            <Recorded key={record.claimedAt + record.claimerId} {...record} />
          ),
      )}
    </Screen>
  );
}

export function ClaimsScreen({ route }: ScreenProps<'Claims'>): ReactNode {
  return <WithMember userId={route.params.userId} show={Claims} />;
}
