import {
  categoryName,
  formatDay,
  listInWords,
  t,
  type Entry,
  type Expense,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useToday } from '../../../api/flat';
import { Column, Row, Text } from '../../../components';
import { joinParts } from '../../wording';
import { CategoryBadge, iconOf } from '../category-badge';
import { useCostWords } from '../cost-words';
import { Headline } from '../figures';
import { AddPhotoButton } from '../photos/entry-photos';
import { useWording, type Wording } from '../wording';
import { sizeOf, titleOf, whoPaid } from './entry-words';

function payersInFull(expense: Expense, wording: Wording): string | undefined {
  if (!expense.payers) return whoPaid(expense, wording);
  const names = listInWords(
    expense.payers.map(
      ({ userId, paidMinor }) =>
        `${wording.nameOf(userId)} (${wording.money(paidMinor)})`,
    ),
  );
  return expense.kind === 'refund'
    ? t('Refund to {names}', { names })
    : t('Paid by {names}', { names });
}

/** What, how much, who and when. */
export function EntryHeading({ entry }: { entry: Entry }): ReactNode {
  const wording = useWording();
  const words = useCostWords();
  const day = formatDay(entry.date, useToday());
  const expense = entry.kind === 'settlement' ? undefined : entry;
  const filedUnder = joinParts(
    expense ? expense.category && categoryName(expense.category) : t('Payment'),
    entry.potId &&
      entry.potId !== expense?.payerId &&
      wording.nameOf(entry.potId),
  );
  const title = titleOf(entry, wording);
  return (
    <>
      <Row gap={12}>
        <CategoryBadge icon={iconOf(entry)} size={28} />
        <Column gap={0} grow>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {filedUnder !== '' && filedUnder !== title && (
            <Text tone="muted">{filedUnder}</Text>
          )}
        </Column>
        {!entry.deletedAt && <AddPhotoButton entry={entry} />}
      </Row>
      <Column gap={2}>
        <Headline
          amount={wording.money(sizeOf(entry))}
          tone={entry.deletedAt ? 'muted' : 'text'}
        />
        {expense?.original && (
          <Text tone="muted" tabular>
            {t('Originally {amount}', {
              amount: words.original(expense.original),
            })}
          </Text>
        )}
        <Text tone="muted">
          {joinParts(expense && payersInFull(expense, wording), day)}
        </Text>
      </Column>
      {expense?.note ? <Text selectable>{expense.note}</Text> : null}
    </>
  );
}
