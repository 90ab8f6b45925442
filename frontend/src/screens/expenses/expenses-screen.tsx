import type { ReactNode } from 'react';
import { Column, EmptyState } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import { SPACE } from '../../theme';
import { BalancesPanel } from './balances/balances-panel';
import { SummaryPanel } from './balances/summary-panel';
import { BillsWaiting } from './bills/bills-waiting';
import { MonthList } from './history/month-list';
import { useRecentHistory } from './history/use-recent-history';
import { ResplitPrompt } from './resplit/resplit-prompt';

export function ExpensesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const history = useRecentHistory();
  const hasEntries = history.items.length > 0;
  return (
    <MonthList
      {...history}
      add={{
        label: 'Add expense',
        onPress: () => navigation.navigate('AddExpense'),
      }}
      links={[
        {
          icon: 'calendar-sync-outline',
          label: 'Bills',
          accessibilityLabel: 'Recurring bills',
          onPress: () => navigation.navigate('Bills'),
        },
        hasEntries && {
          icon: 'magnify',
          label: 'Search',
          onPress: () => navigation.navigate('SearchHistory'),
        },
      ]}
      intro={
        <Column style={{ marginBottom: SPACE.page }}>
          <BillsWaiting />
          <ResplitPrompt />
          {hasEntries && <SummaryPanel />}
          {hasEntries && <BalancesPanel />}
        </Column>
      }
      empty={
        <EmptyState
          icon="wallet-outline"
          hint="No expenses yet. Add what you paid for."
        />
      }
    />
  );
}
