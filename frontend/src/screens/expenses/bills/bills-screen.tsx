import {
  describeSchedule,
  formatDay,
  type Day,
  type RecurringBill,
} from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useSection, useToday } from '../../../api/flat';
import { useMoney } from '../../../api/money';
import { Card, EmptyState, ListScreen } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { FigureRow } from '../figures';
import { BillSheet } from './bill-sheet';

function statusOf({ status, dueDay }: RecurringBill, today: Day): string {
  return {
    active: `next ${formatDay(dueDay, today)}`,
    paused: 'paused',
    review: 'needs review',
  }[status];
}

export function BillsScreen({ navigation }: ScreenProps<'Bills'>): ReactNode {
  const bills = useSection('bills');
  const today = useToday();
  const { money } = useMoney();
  const [openId, setOpenId] = useState<string>();
  const open = bills.find(({ id }) => id === openId);
  return (
    <>
      <ListScreen
        data={bills}
        add={{
          label: 'Add bill',
          onPress: () => navigation.navigate('BillEditor'),
        }}
        ListEmptyComponent={
          <EmptyState
            icon="calendar-sync-outline"
            hint="Add rent or internet once, and it posts itself when it is due."
          />
        }
        renderItem={({ item: bill }) => (
          <Card onPress={() => setOpenId(bill.id)}>
            <FigureRow
              label={bill.description}
              detail={describeSchedule(bill)}
              amount={money(bill.amountMinor)}
              caption={statusOf(bill, today)}
              captionTone={bill.status === 'review' ? 'negative' : 'muted'}
            />
          </Card>
        )}
      />
      {open && (
        <BillSheet
          bill={open}
          onClose={() => setOpenId(undefined)}
          onEdit={() => navigation.navigate('BillEditor', { billId: open.id })}
        />
      )}
    </>
  );
}
