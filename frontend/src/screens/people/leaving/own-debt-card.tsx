import {
  formatAmount,
  t,
  type FormerStatement,
  type OwnDebt,
} from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import * as z from 'zod';
import { useUser } from '../../../api/account';
import {
  refreshFormerFlats,
  useFormerPayment,
} from '../../../api/former-flats';
import { moneyIn } from '../../../api/money';
import {
  Button,
  Card,
  FormSheet,
  Row,
  showToast,
  Text,
  TextField,
  useSubmit,
  useZodForm,
} from '../../../components';
import { FigureRow } from '../../expenses/figures';
import { amountText } from '../../expenses/form/cost-form';
import { CopyPayTo } from '../../expenses/settling/pay-to';
import { TransferQr } from '../../expenses/settling/transfer-qr';

interface DebtProps {
  flat: FormerStatement;
  debt: OwnDebt;
  potId?: string;
}

function PaymentSheet({
  flat,
  debt: { fromId, toId, amountMinor: owedMinor, displayName: name },
  potId,
  title,
  onClose,
}: DebtProps & { title: string; onClose: () => void }): ReactNode {
  const { format, money } = moneyIn(flat);
  const owes = fromId === useUser()?.id;
  const payment = useFormerPayment(flat.flatId);
  const form = useZodForm(z.object({ amountMinor: amountText(format) }), {
    amountMinor: formatAmount(owedMinor, format),
  });
  const submission = useSubmit(
    form,
    async ({ amountMinor }) => {
      await payment.run({ fromId, toId, amountMinor, potId, date: flat.today });
      const amount = money(amountMinor);
      showToast(
        owes
          ? t('You paid {name} {amount}', { name, amount })
          : t('{name} paid you {amount}', { name, amount }),
      );
      await refreshFormerFlats();
    },
    onClose,
  );
  return (
    <FormSheet
      title={title}
      submission={submission}
      submitLabel={t('Record payment')}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="amountMinor"
        label={t('Amount')}
        hint={t('This only records the payment. No money moves in the app.')}
        currency={flat.currency}
        inputMode="decimal"
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}

/** One of a leaver's lines of the payment plan. */
export function OwnDebtCard({ flat, debt, potId }: DebtProps): ReactNode {
  const { fromId, displayName: name, amountMinor, payTo } = debt;
  const user = useUser();
  const owes = fromId === user?.id;
  const [isPaying, setPaying] = useState(false);
  const paid = owes
    ? t('You paid {receiver}', { receiver: name })
    : t('{payer} paid you', { payer: name });
  return (
    <Card>
      <FigureRow
        label={
          owes ? t('You owe {name}', { name }) : t('{name} owes you', { name })
        }
        amount={moneyIn(flat).money(amountMinor)}
        tone={owes ? 'negative' : 'positive'}
      />
      {payTo !== null && <Text selectable>{payTo}</Text>}
      <Row wrap>
        {flat.mayPay && (
          <Button
            kind="tonal"
            label={t('Record payment')}
            accessibilityLabel={t('Record payment with {name}', { name })}
            onPress={() => setPaying(true)}
          />
        )}
        {payTo !== null && <CopyPayTo {...{ payTo, name }} />}
      </Row>
      {payTo !== null && (
        <TransferQr
          {...{ payTo, name, amountMinor }}
          currency={flat.currency}
          reference={`${flat.name}, ${user?.displayName}`}
        />
      )}
      {isPaying && (
        <PaymentSheet
          flat={flat}
          debt={debt}
          potId={potId}
          title={paid}
          onClose={() => setPaying(false)}
        />
      )}
    </Card>
  );
}
