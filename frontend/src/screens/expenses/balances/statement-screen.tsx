import { partnerOf, t, type StatementPage } from '@flatmate/core';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStatement } from '../../../api/expenses';
import { useSnapshot } from '../../../api/flat';
import { Card, EmptyState, Panel, Text } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { Box } from '../../../drawing/elements';
import { SPACE } from '../../../theme';
import { FigureRow, Rule } from '../figures';
import { MonthList, pagingOf } from '../history/month-list';
import { netCaption, toneOf, useWording } from '../wording';
import { useOffered } from '../../../api/offers';

const styles = StyleSheet.create({ totals: { marginBottom: SPACE.page } });

function Totals({
  userId,
  potId,
  netMinor,
  totals,
  roundingMinor,
}: StatementPage & { potId?: string }): ReactNode {
  const { money, net, nameOf } = useWording();
  const offeredMinor = useOffered(userId);
  const partnerId = useSnapshot(({ ledger }) =>
    partnerOf(userId, ledger.couples),
  );
  const parts: [label: string, amountMinor: number][] = [
    [t('Paid for expenses'), totals.paidMinor],
    [`+ ${t('Payments sent')}`, totals.sentMinor],
    [`− ${t('Own shares')}`, totals.sharesMinor],
    [`− ${t('Payments received')}`, totals.receivedMinor],
  ];
  const shown = parts.filter(([, amountMinor]) => amountMinor !== 0);
  return (
    <Box testID="statement-totals" style={styles.totals}>
      <Panel title={nameOf(userId)} subtitle={potId && nameOf(potId)}>
        <Card>
          {shown.map(([label, amountMinor]) => (
            <FigureRow key={label} label={label} amount={money(amountMinor)} />
          ))}
          {shown.length > 0 && <Rule />}
          {potId ? (
            <FigureRow
              bold
              label={`= ${t('Stake|in a pot')}`}
              amount={money(netMinor)}
            />
          ) : (
            <FigureRow
              bold
              label={`= ${t('Balance')}`}
              amount={net(netMinor)}
              tone={partnerId ? 'text' : toneOf(netMinor)}
              caption={
                partnerId
                  ? t('settles together with {name}', {
                      name: nameOf(partnerId),
                    })
                  : netCaption(netMinor, offeredMinor)
              }
            />
          )}
        </Card>
        {roundingMinor !== 0 && (
          <Text tone="muted">
            {t('Rounding in own shares: {amount}', {
              amount: net(roundingMinor),
            })}
          </Text>
        )}
      </Panel>
    </Box>
  );
}

export function StatementScreen({
  route,
}: ScreenProps<'Statement'>): ReactNode {
  const statement = useStatement(route.params.userId, route.params.potId);
  const pages = statement.data?.pages;
  const items = useMemo(
    () => pages?.flatMap(({ lines }) => lines) ?? [],
    [pages],
  );
  return (
    <MonthList
      items={items}
      paging={pagingOf(statement)}
      intro={pages?.[0] && <Totals {...pages[0]} potId={route.params.potId} />}
      empty={
        <EmptyState
          icon="text-box-outline"
          hint={t('No expenses or payments yet.')}
        />
      }
    />
  );
}
