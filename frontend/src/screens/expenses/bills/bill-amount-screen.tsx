import {
  asksForAmount,
  formatDay,
  isStandingOrder,
  readPositiveAmount,
  t,
  type RecurringBill,
} from '@flatmate/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { useAnswerBill } from '../../../api/bills';
import { useSection, useToday } from '../../../api/flat';
import {
  Button,
  confirm,
  FormScreen,
  PanelHeading,
  showToast,
  useSubmit,
  useZodForm,
} from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import type { ScreenProps } from '../../../navigation/types';
import { DeadEnd } from '../../dead-end';
import { joinParts } from '../../wording';
import { AmountField } from '../form/amount-field';
import { amountText } from '../form/cost-form';
import { OrderQuestion } from '../standing-orders/order-question';
import { useWording } from '../wording';
import { BillPreview } from './bill-preview';
import { describePayers } from './bill-words';

function AmountForm({ bill }: { bill: RecurringBill }): ReactNode {
  const navigation = useAppNavigation();
  const { format, nameOf } = useWording();
  const { description, dueDay } = bill;
  const day = formatDay(dueDay, useToday());
  const answering = useAnswerBill(bill.id);
  const schema = useMemo(
    () => z.object({ amount: amountText(format) }),
    [format],
  );
  const form = useZodForm(schema, { amount: '' });
  const typed = useWatch({ control: form.control, name: 'amount' });
  const { amountMinor } = readPositiveAmount(typed, format);
  const submission = useSubmit(
    form,
    ({ amount }) => answering.run({ dueDay, amountMinor: amount }),
    () => {
      navigation.goBack();
      showToast(t('“{description}” posted', { description }));
    },
  );

  async function skip(): Promise<void> {
    const isMeant = await confirm({
      title: t('Skip “{description}”?', { description }),
      message: t('Nothing is posted for {day}.', { day }),
      confirmLabel: t('Skip'),
    });
    if (isMeant && (await answering.attempt({ dueDay, amountMinor: null }))) {
      navigation.goBack();
      showToast(t('“{description}” skipped', { description }));
    }
  }

  return (
    <FormScreen submission={submission} submitLabel={t('Post expense')}>
      <PanelHeading
        title={description}
        subtitle={joinParts(
          t('Due {day}', { day }),
          describePayers(bill, nameOf),
        )}
      />
      <AmountField control={form.control} name="amount" />
      {amountMinor !== undefined && (
        <BillPreview bill={bill} amountMinor={amountMinor} />
      )}
      {typed === '' && (
        <Button
          kind="text"
          label={t('Nothing to pay this time')}
          onPress={() => void skip()}
        />
      )}
    </FormScreen>
  );
}

export function BillAmountScreen({
  route,
}: ScreenProps<'BillAmount'>): ReactNode {
  const bills = useSection('bills');
  const today = useToday();
  // As it was when the screen opened, so that the amount goes to the day that was read.
  const [bill] = useState(
    bills.find(
      (known) =>
        known.id === route.params.billId && asksForAmount(known, today),
    ),
  );
  if (bill && isStandingOrder(bill)) return <OrderQuestion order={bill} />;
  return bill ? (
    <AmountForm bill={bill} />
  ) : (
    <DeadEnd
      icon="check-circle-outline"
      hint={t('This bill is not waiting for an amount.')}
    />
  );
}
