import {
  asksForAmount,
  describeSchedule,
  isStandingOrder,
  t,
  unmatchedShareOf,
} from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useSection, useToday } from '../../../api/flat';
import { Card, EmptyState, ListScreen, Text } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { RoomsLink } from '../../rooms/rent-by-room';
import { FigureRow } from '../figures';
import { describeOrder } from '../standing-orders/order-words';
import { useWording } from '../wording';
import { BillSheet } from './bill-sheet';
import { describeSharers, standingOf } from './bill-words';

export function BillsScreen({ navigation }: ScreenProps<'Bills'>): ReactNode {
  const bills = useSection('bills');
  const today = useToday();
  const wording = useWording();
  const [openId, setOpenId] = useState<string>();
  const open = bills.find(({ id }) => id === openId);
  return (
    <>
      <ListScreen
        data={bills}
        add={{
          label: t('Add bill'),
          onPress: () => navigation.navigate('BillEditor'),
        }}
        links={[
          {
            label: t('Add standing order'),
            onPress: () => navigation.navigate('StandingOrder'),
          },
        ]}
        ListHeaderComponent={<RoomsLink />}
        ListEmptyComponent={
          <EmptyState
            icon="calendar-sync-outline"
            hint={t(
              'Add rent or internet once, and it posts itself when it is due.',
            )}
          />
        }
        renderItem={({ item: bill }) => (
          <Card onPress={() => setOpenId(bill.id)}>
            <FigureRow
              label={bill.description}
              detail={
                bill.kind === 'refund'
                  ? `${t('Income')} · ${describeSchedule(bill)}`
                  : describeSchedule(bill)
              }
              amount={
                bill.amountMinor === null
                  ? t('Varies')
                  : wording.money(bill.amountMinor)
              }
              caption={standingOf(bill, today)}
              captionTone={
                bill.review || asksForAmount(bill, today) ? 'negative' : 'muted'
              }
            />
            {isStandingOrder(bill) ? (
              <Text tone={unmatchedShareOf(bill) ? 'negative' : 'muted'}>
                {describeOrder(bill, wording)}
              </Text>
            ) : (
              <Text tone="muted">{describeSharers(bill, wording)}</Text>
            )}
          </Card>
        )}
      />
      {open && (
        <BillSheet
          bill={open}
          onClose={() => setOpenId(undefined)}
          onOpen={(screen) => {
            setOpenId(undefined);
            navigation.navigate(screen, { billId: open.id });
          }}
        />
      )}
    </>
  );
}
