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
import { joinParts } from '../../wording';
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

/** The amount, over what it means for me. */
function historyFigure(entry: Entry, { money, myId }: Wording): FigureProps {
  const amount = money(entry.amountMinor);
  if (entry.deletedAt) return { amount, caption: struckWordFor(entry) };
  const effect = entry.kind !== 'settlement' ? effectOn(entry, myId) : 0;
  if (effect === 0) return { amount };
  const caption = `${effect > 0 ? 'you lent' : 'your share'} ${money(Math.abs(effect))}`;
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
  const { money, net, subject } = wording;
  const isOnStatement = balanceMinor !== undefined;
  const isExpense = entry.kind !== 'settlement';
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
