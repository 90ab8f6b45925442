import {
  effectOn,
  formatDay,
  type Day,
  type Entry,
  type StatementLine,
} from '@flatmate/core';
import { memo, type ReactNode } from 'react';
import { Card, PanelSlice } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { Figure } from '../figures';
import { toneOf, type Wording } from '../wording';

/** On a statement, an entry comes with its effect and the balance after it. */
export type ListedEntry = { entry: Entry } & Partial<StatementLine>;

export function titleOf(entry: Entry, { subject, object }: Wording): string {
  return entry.kind === 'expense'
    ? entry.description
    : `${subject(entry.fromId)} paid ${object(entry.toId)}`;
}

export function struckWordFor({ kind }: Entry): string {
  return kind === 'expense' ? 'deleted' : 'voided';
}

function HistoryFigure({
  entry,
  wording: { money, myId },
}: {
  entry: Entry;
  wording: Wording;
}): ReactNode {
  const amount = money(entry.amountMinor);
  if (entry.deletedAt)
    return <Figure struck amount={amount} caption={struckWordFor(entry)} />;
  const effect = entry.kind === 'expense' ? effectOn(entry, myId) : 0;
  const caption = `${effect > 0 ? 'you lent' : 'your share'} ${money(Math.abs(effect))}`;
  return (
    <Figure
      amount={amount}
      caption={effect === 0 ? undefined : caption}
      captionTone={toneOf(effect)}
    />
  );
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
  const { money, net, subject } = wording;
  const isOnStatement = balanceMinor !== undefined;
  const isExpense = entry.kind === 'expense';
  const facts = [
    formatDay(entry.date, today),
    isExpense
      ? `${subject(entry.payerId)} paid${isOnStatement ? ` ${money(entry.amountMinor)}` : ''}`
      : 'Payment',
    ...(isOnStatement
      ? [entry.deletedAt && struckWordFor(entry)]
      : [
          isExpense && entry.billId && 'recurring',
          isExpense && entry.editedAt && 'edited',
        ]),
  ];
  return (
    <PanelSlice last={isLast}>
      <Card
        title={titleOf(entry, wording)}
        subtitle={facts.filter(Boolean).join(' · ')}
        struck={entry.deletedAt !== null}
        right={
          isOnStatement ? (
            <Figure
              amount={net(changeMinor)}
              caption={`balance ${net(balanceMinor)}`}
            />
          ) : (
            <HistoryFigure entry={entry} wording={wording} />
          )
        }
        onPress={() => navigation.navigate('Entry', { entryId: entry.id })}
      />
    </PanelSlice>
  );
});
