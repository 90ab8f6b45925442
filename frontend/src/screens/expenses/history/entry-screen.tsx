import {
  describePeriod,
  formatDay,
  listInWords,
  describeMethod,
  type Entry,
  type Expense,
} from '@flatmate/core';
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
import { useCostWords } from '../cost-words';
import { Headline } from '../figures';
import { ItemRow, SharesList } from '../shares-list';
import { useWording, type Wording } from '../wording';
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

function whoAndWhat(entry: Entry, { object, money }: Wording): string {
  if (entry.kind === 'settlement') return 'Payment';
  const names = entry.payers?.map(
    ({ userId, paidMinor }) => `${object(userId)} (${money(paidMinor)})`,
  ) ?? [object(entry.payerId)];
  return `${entry.kind === 'refund' ? 'Refund received' : 'Paid'} by ${listInWords(names)}`;
}

function SplitPanels({ expense }: { expense: Expense }): ReactNode {
  const words = useCostWords();
  const { kind, items, period, splitMethod } = expense;
  return (
    <>
      {items && (
        <Panel title="Items">
          <Card>
            {items.map((item, place) => (
              <ItemRow key={place} {...{ item, place }} />
            ))}
          </Card>
        </Panel>
      )}
      <Panel
        title={`${kind === 'refund' ? 'Credited' : 'Split'} ${describeMethod({ splitMethod })}${items ? ', after the items' : ''}`}
        subtitle={period && describePeriod(period, words)}
      >
        <Card>
          <SharesList cost={expense} />
        </Card>
      </Panel>
    </>
  );
}

export function EntryScreen({ route }: ScreenProps<'Entry'>): ReactNode {
  const { entry, detail } = useEntry(route.params.entryId);
  const wording = useWording();
  const today = useToday();
  const words = useCostWords();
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
          {isExpense && entry.original && (
            <Text tone="muted" tabular>
              Originally {words.original(entry.original)}
            </Text>
          )}
          <Text tone="muted">
            {whoAndWhat(entry, wording)} on {formatDay(entry.date, today)}
          </Text>
        </Column>
        <EntryActions entry={entry} />
      </Panel>
      {isExpense && <SplitPanels expense={entry} />}
      <EntryRecord entry={entry} edits={detail.data?.edits ?? []}>
        <AwaitingEntry detail={detail} />
      </EntryRecord>
    </Screen>
  );
}
