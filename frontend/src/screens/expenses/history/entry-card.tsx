import {
  categoryName,
  effectOn,
  formatDayOfYear,
  t,
  type Entry,
  type StatementLine,
} from '@flatmate/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  Icon,
  PanelSlice,
  Row,
  Text,
  type IconName,
} from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { joinParts } from '../../wording';
import { CategoryBadge, iconOf } from '../category-badge';
import { Figure, type FigureProps } from '../figures';
import { toneOf, type Wording } from '../wording';
import { myPartIn, sizeOf, titleOf, whoPaid } from './entry-words';

/** On a statement, an entry comes with its effect and the balance after it. */
export type ListedEntry = { entry: Entry } & Partial<StatementLine>;

const styles = StyleSheet.create({
  content: { marginLeft: -6, marginRight: -3 },
  facts: { columnGap: 6 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  struck: { textDecorationLine: 'line-through' },
});

export function struckWordFor({ kind }: Entry): string {
  return kind === 'settlement'
    ? t('voided|a payment')
    : t('deleted|an expense');
}

/** The amount, over what it means for me. */
function historyFigure(entry: Entry, wording: Wording): FigureProps {
  const amount = wording.money(
    entry.kind === 'refund' ? -entry.amountMinor : sizeOf(entry),
  );
  if (entry.deletedAt) return { amount, caption: struckWordFor(entry) };
  if (entry.kind === 'settlement') return { amount };
  const captionTone = toneOf(effectOn(entry, wording.myId));
  return { amount, caption: myPartIn(entry, wording), captionTone };
}

/** Small icons, each with what a screen reader says for it. */
function marksOf(entry: Entry): [IconName, string][] {
  const { photoCount, commentCount } = entry;
  const marks: [IconName, string][] = [];
  if (entry.billId) marks.push(['repeat', t('recurring')]);
  if (entry.kind !== 'settlement' && entry.editedAt) {
    marks.push(['pencil-outline', t('edited')]);
  }
  if (photoCount) {
    marks.push([
      'paperclip',
      t('{count, plural, one {# photo} other {# photos}}', {
        count: photoCount,
      }),
    ]);
  }
  if (commentCount) {
    marks.push([
      'comment-outline',
      t('{count, plural, one {# comment} other {# comments}}', {
        count: commentCount,
      }),
    ]);
  }
  return marks;
}

interface EntryCardProps extends ListedEntry {
  isLast?: boolean;
  wording: Wording;
}

export const EntryCard = memo(function EntryCard({
  entry,
  changeMinor = 0,
  balanceMinor,
  isLast,
  wording,
}: EntryCardProps): ReactNode {
  const navigation = useAppNavigation();
  const { money, net, nameOf } = wording;
  const isOnStatement = balanceMinor !== undefined;
  const struck = entry.deletedAt !== null;
  const expense = entry.kind === 'settlement' ? undefined : entry;
  const named =
    entry.kind === 'settlement' ? [entry.fromId, entry.toId] : [entry.payerId];
  const title = titleOf(entry, wording);
  const facts = joinParts(
    formatDayOfYear(entry.date),
    expense && whoPaid(expense, wording),
    entry.potId && !named.includes(entry.potId) && nameOf(entry.potId),
    isOnStatement && !!expense?.amountMinor && money(expense.amountMinor),
    isOnStatement && struck && struckWordFor(entry),
  );
  const figure = isOnStatement
    ? {
        amount: net(changeMinor),
        caption: t('balance {amount}', { amount: net(balanceMinor) }),
      }
    : historyFigure(entry, wording);
  const marks = marksOf(entry);
  const spoken = joinParts(
    title,
    facts,
    figure.amount,
    figure.caption,
    ...marks.map(([, meaning]) => meaning),
    expense?.category && categoryName(expense.category),
  );
  return (
    <PanelSlice last={isLast}>
      <Card
        dense
        accessibilityLabel={spoken}
        onPress={() => navigation.navigate('Entry', { entryId: entry.id })}
      >
        <Row style={styles.content}>
          <CategoryBadge icon={iconOf(entry)} />
          <Row wrap grow gap={0} style={styles.facts}>
            <Column gap={2} style={styles.words}>
              <Text
                variant="title"
                tone={struck ? 'muted' : 'text'}
                numberOfLines={2}
                style={struck && styles.struck}
              >
                {title}
              </Text>
              <Row gap={4}>
                <Text variant="caption" tone="muted">
                  {facts}
                </Text>
                {marks.map(([icon]) => (
                  <Icon key={icon} name={icon} size={14} tone="muted" />
                ))}
              </Row>
            </Column>
            <Figure {...figure} struck={struck} />
          </Row>
        </Row>
      </Card>
    </PanelSlice>
  );
});
