import {
  countOf,
  effectOn,
  formatDay,
  listInWords,
  paidBy,
  payersOf,
  type Day,
  type Entry,
  type Expense,
  type StatementLine,
} from '@flatmate/core';
import { memo, type ReactNode } from 'react';
import { Card, PanelSlice } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { countPeople, joinParts } from '../../wording';
import { FigureRow, type FigureProps } from '../figures';
import { toneOf, type Wording } from '../wording';

/** On a statement, an entry comes with its effect and the balance after it. */
export type ListedEntry = { entry: Entry } & Partial<StatementLine>;

export function titleOf(entry: Entry, { subject, object }: Wording): string {
  return entry.kind !== 'settlement'
    ? entry.description
    : `${subject(entry.fromId)} paid ${object(entry.toId)}`;
}

export function struckWordFor({ kind }: Entry): string {
  return kind !== 'settlement' ? 'deleted' : 'voided';
}

/** "Ana paid", "You and Ben paid", "Refund to you". */
function whoPaid(expense: Expense, { subject, object }: Wording): string {
  const payerIds = payersOf(expense).map(({ userId }) => userId);
  const isRefund = expense.kind === 'refund';
  const names =
    payerIds.length > 2
      ? countPeople(payerIds.length)
      : listInWords(
          payerIds.map((userId, place) =>
            (isRefund || place > 0 ? object : subject)(userId),
          ),
        );
  return isRefund ? `Refund to ${names}` : `${names} paid`;
}

/** The amount, over what it means for me. */
function historyFigure(entry: Entry, { money, myId }: Wording): FigureProps {
  const amount = money(
    entry.kind === 'refund' ? -entry.amountMinor : entry.amountMinor,
  );
  if (entry.deletedAt) return { amount, caption: struckWordFor(entry) };
  const effect = effectOn(entry, myId);
  if (entry.kind === 'settlement' || effect === 0) return { amount };
  const [gained, lost] =
    entry.kind === 'refund'
      ? ['you get back', 'you pass on']
      : ['you lent', paidBy(entry, myId) > 0 ? 'you owe' : 'your share'];
  const caption = `${effect > 0 ? gained : lost} ${money(Math.abs(effect))}`;
  return { amount, caption, captionTone: toneOf(effect) };
}

interface EntryCardProps extends ListedEntry {
  isLast?: boolean;
  wording: Wording;
  today: Day;
}

export const EntryCard = memo(function EntryCard({
  entry,
  changeMinor = 0,
  balanceMinor,
  isLast,
  wording,
  today,
}: EntryCardProps): ReactNode {
  const navigation = useAppNavigation();
  const { money, net } = wording;
  const isOnStatement = balanceMinor !== undefined;
  const isExpense = entry.kind !== 'settlement';
  const facts = [
    formatDay(entry.date, today),
    isExpense
      ? `${whoPaid(entry, wording)}${isOnStatement ? ` ${money(entry.amountMinor)}` : ''}`
      : 'Payment',
    isExpense && entry.period && 'by days',
    isExpense && entry.items && countOf(entry.items.length, 'item'),
    isExpense && entry.original && `from ${entry.original.currency}`,
    ...(isOnStatement
      ? [entry.deletedAt && struckWordFor(entry)]
      : [
          isExpense && entry.billId && 'recurring',
          isExpense && entry.editedAt && 'edited',
        ]),
  ];
  const figure = isOnStatement
    ? { amount: net(changeMinor), caption: `balance ${net(balanceMinor)}` }
    : historyFigure(entry, wording);
  return (
    <PanelSlice last={isLast}>
      <Card onPress={() => navigation.navigate('Entry', { entryId: entry.id })}>
        <FigureRow
          label={titleOf(entry, wording)}
          detail={joinParts(...facts)}
          struck={entry.deletedAt !== null}
          {...figure}
        />
      </Card>
    </PanelSlice>
  );
});
