import { isStandingOrder, t } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useSection } from '../../../api/flat';
import type { ScreenProps } from '../../../navigation/types';
import { DeadEnd } from '../../dead-end';
import { OrderForm } from '../standing-orders/order-form';
import { BillForm } from './bill-form';

export function BillEditorScreen({
  route,
}: ScreenProps<'BillEditor'>): ReactNode {
  const billId = route.params?.billId;
  const bills = useSection('bills');
  // As it was when the form opened: if it is stopped meanwhile, saving says so and nothing typed is lost.
  const [bill] = useState(bills.find(({ id }) => id === billId));
  if (bill && isStandingOrder(bill)) return <OrderForm order={bill} />;
  return billId === undefined || bill ? (
    <BillForm bill={bill} />
  ) : (
    <DeadEnd
      icon="calendar-remove-outline"
      hint={t('This bill has been stopped.')}
    />
  );
}
