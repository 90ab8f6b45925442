import type { StatementPage } from '@flatmate/core';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStatement } from '../../../api/expenses';
import { Card, EmptyState, Panel, Text } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { Box } from '../../../drawing/elements';
import { SPACE } from '../../../theme';
import { FigureRow, Rule } from '../figures';
import { MonthList, pagingOf } from '../history/month-list';
import { netCaption, toneOf, useWording } from '../wording';

const styles = StyleSheet.create({ totals: { marginBottom: SPACE.page } });

function Totals({ userId, netMinor, totals }: StatementPage): ReactNode {
  const { money, net, nameOf } = useWording();
  return (
    <Box testID="statement-totals" style={styles.totals}>
      <Panel
        title={nameOf(userId)}
        subtitle="All expenses, less refunds, and payments"
      >
        <Card>
          <FigureRow
            label="Paid for expenses"
            amount={money(totals.paidMinor)}
          />
          <FigureRow label="+ Payments sent" amount={money(totals.sentMinor)} />
          <FigureRow label="− Own shares" amount={money(totals.sharesMinor)} />
          <FigureRow
            label="− Payments received"
            amount={money(totals.receivedMinor)}
          />
          <Rule />
          <FigureRow
            bold
            label="= Balance"
            amount={net(netMinor)}
            tone={toneOf(netMinor)}
            caption={netCaption(netMinor)}
          />
        </Card>
        <Text tone="muted">
          {totals.remainderMinor === 0
            ? 'These shares include no remainders from uneven splits.'
            : `These shares include ${money(totals.remainderMinor)} in remainders from uneven splits.`}
        </Text>
      </Panel>
    </Box>
  );
}

export function StatementScreen({
  route,
}: ScreenProps<'Statement'>): ReactNode {
  const statement = useStatement(route.params.userId);
  const pages = statement.data?.pages;
  const items = useMemo(
    () => pages?.flatMap(({ lines }) => lines) ?? [],
    [pages],
  );
  return (
    <MonthList
      items={items}
      paging={pagingOf(statement)}
      intro={pages?.[0] && <Totals {...pages[0]} />}
      empty={
        <EmptyState
          icon="text-box-outline"
          hint="No expense or payment names them yet."
        />
      }
    />
  );
}
