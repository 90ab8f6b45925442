import { t } from '@flatmate/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, EmptyState } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import { BalancesPanel } from './balances/balances-panel';
import { SummaryPanel } from './balances/summary-panel';
import { BillsWaiting } from './bills/bills-waiting';
import { MonthList } from './history/month-list';
import { useRecentHistory } from './history/use-recent-history';
import { PotTiles } from './pots/pot-tiles';
import { ResplitPrompt, useHasOffers } from './resplit/resplit-prompt';
import { CentsOffer } from './settling/cents-offer';
import { PartingQuestion } from './settling/parting-question';

/** Tight, so that six people, their pots and one prompt leave room for three entries. */
const GAP = 6;
const styles = StyleSheet.create({
  intro: { marginTop: -8, marginBottom: GAP },
});

export function ExpensesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const history = useRecentHistory();
  const hasOffers = useHasOffers();
  const hasEntries = history.items.length > 0;
  return (
    <MonthList
      rowsInView={4}
      {...history}
      add={{
        label: t('Add expense'),
        onPress: () => navigation.navigate('AddExpense'),
      }}
      links={[
        {
          label: t('Bills'),
          accessibilityLabel: t('Recurring bills'),
          onPress: () => navigation.navigate('Bills'),
        },
        hasEntries && {
          label: t('Spending'),
          onPress: () => navigation.navigate('Spending'),
        },
        {
          label: t('Pots|of money'),
          onPress: () => navigation.navigate('Pots'),
        },
        hasEntries && {
          label: t('Search'),
          onPress: () => navigation.navigate('SearchHistory'),
        },
      ]}
      intro={
        <Column gap={GAP} style={styles.intro}>
          <BillsWaiting />
          <ResplitPrompt />
          <PartingQuestion />
          {hasEntries && <SummaryPanel />}
          {hasEntries && <BalancesPanel />}
          <PotTiles />
          {!hasOffers && <CentsOffer />}
        </Column>
      }
      empty={
        <EmptyState
          icon="wallet-outline"
          hint={t('No expenses yet. Add what you paid for.')}
        />
      }
    />
  );
}
