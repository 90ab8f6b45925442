import { formatDay } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useEntry } from '../../../api/expenses';
import { useToday } from '../../../api/flat';
import {
  Card,
  Column,
  ErrorState,
  LoadingState,
  Note,
  Panel,
  Screen,
  Text,
} from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { Headline } from '../figures';
import { SharesList } from '../shares-list';
import { METHOD_NAMES, useWording } from '../wording';
import { EntryActions } from './entry-actions';
import { struckWordFor, titleOf } from './entry-card';
import { EntryRecord } from './entry-record';

export function AwaitingEntry({
  detail,
}: Pick<ReturnType<typeof useEntry>, 'detail'>): ReactNode {
  if (detail.error) {
    return (
      <ErrorState error={detail.error} onRetry={() => void detail.refetch()} />
    );
  }
  return detail.isLoading ? <LoadingState /> : null;
}

export function EntryScreen({ route }: ScreenProps<'Entry'>): ReactNode {
  const { entry, detail } = useEntry(route.params.entryId);
  const wording = useWording();
  const today = useToday();
  if (!entry) {
    return (
      <Screen>
        <AwaitingEntry detail={detail} />
      </Screen>
    );
  }

  const isExpense = entry.kind !== 'settlement';
  return (
    <Screen>
      {entry.deletedAt && (
        <Note
          text={`This was ${struckWordFor(entry)}. It counts for nothing.`}
        />
      )}
      <Panel>
        <Column gap={2}>
          <Text variant="heading" role="heading" aria-level={2}>
            {titleOf(entry, wording)}
          </Text>
          <Headline
            amount={wording.money(entry.amountMinor)}
            tone={entry.deletedAt ? 'muted' : 'text'}
          />
          <Text tone="muted">
            {isExpense ? `Paid by ${wording.object(entry.payerId)}` : 'Payment'}{' '}
            on {formatDay(entry.date, today)}
          </Text>
        </Column>
        <EntryActions entry={entry} />
      </Panel>
      {isExpense && (
        <Panel title={`Split ${METHOD_NAMES[entry.splitMethod]}`}>
          <Card>
            <SharesList cost={entry} />
          </Card>
        </Panel>
      )}
      <EntryRecord entry={entry} edits={detail.data?.edits ?? []}>
        <AwaitingEntry detail={detail} />
      </EntryRecord>
    </Screen>
  );
}
