import { formatSpan, t, type Expense } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useEntry } from '../../../api/expenses';
import { useToday } from '../../../api/flat';
import {
  Card,
  ErrorState,
  LoadingState,
  Note,
  Panel,
  Screen,
} from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { joinParts } from '../../wording';
import { EntryPhotos } from '../photos/entry-photos';
import { EntryOffer } from '../resplit/offer-panel';
import { ItemRow, SharesList } from '../shares-list';
import { Comments } from './comments';
import { EntryActions } from './entry-actions';
import { EntryHeading } from './entry-heading';
import { EntryRecord } from './entry-record';
import { splitHeadingOf } from './split-heading';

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

function SplitPanels({ expense }: { expense: Expense }): ReactNode {
  const today = useToday();
  const { items, period, everyone } = expense;
  const scope = joinParts(
    period && formatSpan(period, today),
    everyone && t('For everyone'),
  );
  return (
    <>
      <Panel title={splitHeadingOf(expense)} subtitle={scope || undefined}>
        <Card>
          <SharesList cost={expense} />
        </Card>
      </Panel>
      {items && (
        <Panel title={t('Items|of a receipt')}>
          <Card>
            {items.map((item, place) => (
              <ItemRow key={place} {...{ item, place }} />
            ))}
          </Card>
        </Panel>
      )}
    </>
  );
}

export function EntryScreen({ route }: ScreenProps<'Entry'>): ReactNode {
  const { entry, detail } = useEntry(route.params.entryId);
  if (!entry) {
    return (
      <Screen>
        <AwaitingEntry detail={detail} />
      </Screen>
    );
  }

  const isExpense = entry.kind !== 'settlement';
  const { edits = [], comments = [], photos = [] } = detail.data ?? {};
  return (
    <Screen>
      {entry.deletedAt && (
        <Note
          text={
            isExpense
              ? t('This was deleted. It counts for nothing.')
              : t('This was voided. It counts for nothing.')
          }
        />
      )}
      <Panel>
        <EntryHeading entry={entry} />
        <EntryPhotos entry={entry} photos={entry.photoCount ? photos : []} />
        <EntryActions entry={entry} />
      </Panel>
      {isExpense && <SplitPanels expense={entry} />}
      {isExpense && <EntryOffer id={entry.id} />}
      <AwaitingEntry detail={detail} />
      <Comments
        entryId={entry.id}
        comments={entry.commentCount ? comments : []}
      />
      <EntryRecord entry={entry} edits={edits} />
    </Screen>
  );
}
