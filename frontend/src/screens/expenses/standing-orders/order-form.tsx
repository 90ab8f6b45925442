import {
  addMonths,
  changedFields,
  dayField,
  descriptionField,
  flaw,
  formatAmount,
  mayRecordPayment,
  newBillSchema,
  readPositiveAmount,
  sharesToPay,
  suggestStandingOrder,
  t,
  unmatchedShareOf,
  versionOf,
  type MoneyFormat,
  type StandingOrder,
} from '@flatmate/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { useEditBill, useSaveBill } from '../../../api/bills';
import { useSection, useToday } from '../../../api/flat';
import { usePots } from '../../../api/pots';
import {
  Chip,
  ChoiceField,
  DayField,
  FormScreen,
  PanelHeading,
  Row,
  SelectField,
  showToast,
  Text,
  TextField,
  useMemberOptions,
  useSubmit,
  useZodForm,
} from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import type { ScreenProps } from '../../../navigation/types';
import { AmountField } from '../form/amount-field';
import { amountText } from '../form/cost-form';
import { useBooks } from '../form/use-books';
import { useAuthority, useWording } from '../wording';
import { describeOrder } from './order-words';

function orderFormSchema(format: MoneyFormat) {
  const end = z
    .string()
    .min(1, flaw('orderNeedsParties', 'Choose who pays whom'));
  return z.object({
    description: descriptionField,
    fromId: end,
    toId: end,
    amountMinor: amountText(format),
    frequency: newBillSchema.shape.frequency,
    dueDay: dayField,
  });
}

interface OrderFormProps {
  /** As it was when the form opened. */
  order?: StandingOrder;
  /** Whom a new one is to. */
  toId?: string;
}

/** A new one opens as my share of what someone pays each month, so that the usual case needs no typing. */
export function OrderForm({ order, toId: givenId }: OrderFormProps): ReactNode {
  const navigation = useAppNavigation();
  const wording = useWording();
  const { myId, format, money } = wording;
  const authority = useAuthority();
  const today = useToday();
  const pots = usePots();
  const books = useBooks();
  const flat = {
    bills: useSection('bills'),
    books,
    couples: useSection('ledger').couples,
  };
  const typed = (minor?: number): string =>
    minor ? formatAmount(minor, format) : '';

  const [start] = useState(
    () => order ?? suggestStandingOrder(myId, flat, givenId),
  );
  const form = useZodForm(
    useMemo(() => orderFormSchema(format), [format]),
    {
      description: order?.description ?? t('Standing order'),
      fromId: order?.fromId ?? myId,
      toId: start?.toId ?? givenId ?? '',
      amountMinor: typed(start?.amountMinor),
      frequency: newBillSchema.shape.frequency.parse(
        order?.frequency ?? 'monthly',
      ),
      dueDay: start?.dueDay ?? addMonths(today, 1, 1),
    },
  );
  const { control } = form;
  const [fromId, toId, amount, frequency] = useWatch({
    control,
    name: ['fromId', 'toId', 'amountMinor', 'frequency'],
  });
  const potId = order ? order.potId : pots.find(({ id }) => id === toId)?.id;

  const adding = useSaveBill();
  const editing = useEditBill();
  const submission = useSubmit(
    form,
    (fields) =>
      order
        ? editing.run({
            id: order.id,
            edit: {
              ...changedFields(order as typeof fields, fields),
              version: versionOf(order),
            },
          })
        : adding.run({ kind: 'settlement', potId, ...fields }),
    ({ description }) => {
      navigation.goBack();
      showToast(t('“{description}” saved', { description }));
    },
  );

  const members = useMemberOptions();
  const payers = members.filter(
    ({ value }) =>
      value === fromId ||
      mayRecordPayment({ fromId: value, toId, potId }, authority, books.people),
  );
  const receivers = [
    ...members,
    ...pots.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const shareMinor = (
    order
      ? unmatchedShareOf(order)
      : sharesToPay({ fromId, toId, potId, frequency, interval: 1 }, flat)[0]
  )?.shareMinor;

  return (
    <FormScreen submission={submission}>
      {order ? (
        <PanelHeading
          title={describeOrder({ ...order, paysFor: undefined }, wording)}
        />
      ) : (
        <>
          <SelectField
            control={control}
            name="toId"
            label={t('To|who is paid')}
            options={receivers}
          />
          {payers.length > 1 && (
            <SelectField
              control={control}
              name="fromId"
              label={t('From|who pays')}
              options={payers}
            />
          )}
        </>
      )}
      <AmountField control={control} name="amountMinor" />
      {!!shareMinor &&
        shareMinor !== readPositiveAmount(amount, format).amountMinor && (
          <Row>
            <Chip
              label={t('Share of the bills: {amount}', {
                amount: money(shareMinor),
              })}
              onPress={() =>
                form.setValue('amountMinor', typed(shareMinor), {
                  shouldDirty: true,
                })
              }
            />
          </Row>
        )}
      <DayField
        control={control}
        name="dueDay"
        label={order ? t('Next due') : t('First due')}
      />
      <ChoiceField
        control={control}
        name="frequency"
        label={t('Repeats')}
        options={[
          { value: 'weekly', label: t('Weekly') },
          { value: 'monthly', label: t('Monthly') },
        ]}
      />
      <TextField
        control={control}
        name="description"
        label={t('Description')}
      />
      <Text tone="muted">
        {t('This only records it. Set it up at the bank too.')}
      </Text>
    </FormScreen>
  );
}

export function StandingOrderScreen({
  route,
}: ScreenProps<'StandingOrder'>): ReactNode {
  return <OrderForm toId={route.params?.toId} />;
}
