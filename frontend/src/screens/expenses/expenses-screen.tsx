import type { ReactNode } from 'react';
import { useBillsToReview } from '../../api/bills';
import {
  Card,
  Chevron,
  Column,
  EmptyState,
  ShortcutRow,
} from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import { SPACE } from '../../theme';
import { BalancesPanel } from './balances/balances-panel';
import { SummaryPanel } from './balances/summary-panel';
import { MonthList } from './history/month-list';
import { useRecentHistory } from './history/use-recent-history';

function BillsToReview(): ReactNode {
  const navigation = useAppNavigation();
  return useBillsToReview().map(({ id, description }) => (
    <Card
      key={id}
      icon="alert-circle-outline"
      title={`Review ${description}`}
      subtitle="Paused, because someone on it has left"
      subtitleTone="negative"
      right={<Chevron />}
      onPress={() => navigation.navigate('BillEditor', { billId: id })}
    />
  ));
}

function Overview({ hasEntries }: { hasEntries: boolean }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Column style={{ marginBottom: SPACE.page }}>
      <ShortcutRow
        shortcuts={[
          hasEntries && {
            icon: 'magnify',
            label: 'Search',
            onPress: () => navigation.navigate('SearchHistory'),
          },
          {
            icon: 'calendar-sync-outline',
            label: 'Bills',
            accessibilityLabel: 'Recurring bills',
            onPress: () => navigation.navigate('Bills'),
          },
          {
            icon: 'swap-vertical',
            label: 'Import and export',
            onPress: () => navigation.navigate('ImportExport'),
          },
        ]}
      />
      <BillsToReview />
      {hasEntries && <SummaryPanel />}
      {hasEntries && <BalancesPanel />}
    </Column>
  );
}

export function ExpensesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const history = useRecentHistory();
  return (
    <MonthList
      {...history}
      add={{
        label: 'Add expense',
        onPress: () => navigation.navigate('AddExpense'),
      }}
      intro={<Overview hasEntries={history.items.length > 0} />}
      empty={
        <EmptyState
          icon="wallet-outline"
          hint="No expenses yet. Add what you paid for."
        />
      }
    />
  );
}
