import {
  categoryName,
  formatMonth,
  monthAfter,
  monthOf,
  spendingByCategory,
  t,
  totalSpent,
  type Spender,
  type SpendingTotal,
} from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useMyId, useToday } from '../../../api/flat';
import { useMoney } from '../../../api/money';
import { useSpending } from '../../../api/spending';
import {
  Bar,
  Button,
  Card,
  Column,
  EmptyState,
  ErrorState,
  IconButton,
  LoadingState,
  Panel,
  Row,
  Screen,
  SegmentedSwitch,
  Text,
  Touchable,
} from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { CATEGORY_ICONS, CategoryBadge } from '../category-badge';
import { FigureRow, Headline } from '../figures';
import { MonthsChart } from './months-chart';

/** As many as leave each a thumb's width on a small phone. */
const MONTHS_SHOWN = 6;

interface CategoriesPanelProps {
  month: string;
  totals: SpendingTotal[];
  spender: Spender;
}

function CategoriesPanel({
  month,
  totals,
  spender,
}: CategoriesPanelProps): ReactNode {
  const navigation = useAppNavigation();
  const { money } = useMoney();
  const myId = useMyId();
  const filter = { month, ...(spender === 'myMinor' && { userId: myId }) };
  const categories = spendingByCategory(totals, spender);
  const [largest] = categories;
  if (!largest) {
    return (
      <EmptyState
        icon="chart-bar"
        hint={t('Nothing in this month. Choose another.')}
      />
    );
  }
  return (
    <Panel title={t('By category')}>
      <Card>
        {categories.map(({ category, amountMinor }) => (
          <Touchable
            key={category}
            onPress={() =>
              navigation.navigate('SearchHistory', { ...filter, category })
            }
          >
            <Row>
              <CategoryBadge icon={CATEGORY_ICONS[category]} />
              <Column gap={4} grow>
                <FigureRow
                  label={categoryName(category)}
                  amount={money(amountMinor)}
                />
                <Bar
                  fraction={amountMinor / Math.abs(largest.amountMinor)}
                  height={6}
                />
              </Column>
            </Row>
          </Touchable>
        ))}
      </Card>
      <Button
        kind="text"
        label={t('All entries')}
        onPress={() => navigation.navigate('SearchHistory', filter)}
      />
    </Panel>
  );
}

export function SpendingScreen(): ReactNode {
  const { money } = useMoney();
  const thisMonth = monthOf(useToday());
  const [spender, setSpender] = useState<Spender>('flatMinor');
  const [until, setUntil] = useState(thisMonth);
  const [month, setMonth] = useState(thisMonth);
  const { data, error, refetch } = useSpending(until);
  const totalsIn = (wanted: string): SpendingTotal[] =>
    data?.totals.filter((total) => total.month === wanted) ?? [];
  const from = monthAfter(until, 1 - MONTHS_SHOWN);
  const months = Array.from({ length: MONTHS_SHOWN }, (_, place) =>
    monthAfter(from, place),
  ).map((each) => ({
    month: each,
    amountMinor: totalSpent(totalsIn(each), spender),
  }));

  function turn(pages: number): void {
    const last = monthAfter(until, pages * MONTHS_SHOWN);
    setUntil(last);
    setMonth(last);
  }

  const waiting = error ? (
    <ErrorState error={error} onRetry={() => void refetch()} />
  ) : (
    <LoadingState />
  );
  return (
    <Screen
      header={
        <SegmentedSwitch
          label={t('Whose spending')}
          options={[
            { value: 'flatMinor', label: t('The flat') },
            { value: 'myMinor', label: t('My share') },
          ]}
          value={spender}
          onChange={setSpender}
        />
      }
    >
      {data ? (
        <>
          <Panel>
            <Row gap={0}>
              <Column gap={0} grow>
                <Text variant="title" role="heading" aria-level={2}>
                  {formatMonth(month)}
                </Text>
              </Column>
              <IconButton
                repeats
                icon="chevron-left"
                label={t('Earlier months')}
                disabled={from <= (data.firstMonth ?? from)}
                onPress={() => turn(-1)}
              />
              <IconButton
                repeats
                icon="chevron-right"
                label={t('Later months')}
                disabled={
                  until >= thisMonth && until >= (data.lastMonth ?? until)
                }
                onPress={() => turn(1)}
              />
            </Row>
            <Headline amount={money(totalSpent(totalsIn(month), spender))} />
            <MonthsChart
              label={t('Spending by month')}
              months={months}
              chosen={month}
              onChoose={setMonth}
            />
          </Panel>
          <CategoriesPanel {...{ month, spender }} totals={totalsIn(month)} />
        </>
      ) : (
        waiting
      )}
    </Screen>
  );
}
