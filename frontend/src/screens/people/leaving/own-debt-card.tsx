import {
  currencySymbolOf,
  formatAmount,
  type FormerStatement,
  type OwnDebt,
} from '@flatmate/core';
import { setStringAsync } from 'expo-clipboard';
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
  confirm,
  FormSheet,
  Row,
  showToast,
  Text,
  TextField,
  useSubmit,
  useZodForm,
} from '../../../components';
import { Declined } from '../../../offline/writer';
import { FigureRow } from '../../expenses/figures';
import { amountText } from '../../expenses/form/cost-form';

interface DebtProps {
  flat: FormerStatement;
  debt: OwnDebt;
}

function PaymentSheet({
  flat,
  debt: { fromId, toId, amountMinor: owedMinor },
  title,
  onClose,
}: DebtProps & { title: string; onClose: () => void }): ReactNode {
  const { format, money } = moneyIn(flat);
  const payment = useFormerPayment(flat.flatId);
  const form = useZodForm(z.object({ amount: amountText(format) }), {
    amount: formatAmount(owedMinor, format),
  });
  const submission = useSubmit(
    form,
    async ({ amount: amountMinor }) => {
      const isSure =
        amountMinor <= owedMinor ||
        (await confirm({
          title: 'More than is owed?',
          message: `That is ${money(amountMinor - owedMinor)} more than the ${money(owedMinor)} owed.`,
          confirmLabel: 'Record anyway',
        }));
      if (!isSure) throw new Declined();
      await payment.run({ fromId, toId, amountMinor, date: flat.today });
      showToast(`${title} ${money(amountMinor)}`);
      await refreshFormerFlats();
    },
    onClose,
  );
  return (
    <FormSheet
      title={title}
      submission={submission}
      submitLabel="Record payment"
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="amount"
        label="Amount"
        hint="This only records the payment. No money moves in the app."
        prefix={currencySymbolOf(flat.currency)}
        inputMode="decimal"
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}

/** One of a leaver's lines of the payment plan. */
export function OwnDebtCard({ flat, debt }: DebtProps): ReactNode {
  const { fromId, displayName, amountMinor, payTo } = debt;
  const owes = fromId === useUser()?.id;
  const [isPaying, setPaying] = useState(false);
  const paid = owes ? `You paid ${displayName}` : `${displayName} paid you`;
  return (
    <Card>
      <FigureRow
        label={owes ? `You owe ${displayName}` : `${displayName} owes you`}
        amount={moneyIn(flat).money(amountMinor)}
        tone={owes ? 'negative' : 'positive'}
      />
      {payTo !== null && <Text selectable>{payTo}</Text>}
      <Row wrap>
        {flat.mayPay && (
          <Button
            kind="tonal"
            label="Record payment"
            accessibilityLabel={`Record payment with ${displayName}`}
            onPress={() => setPaying(true)}
          />
        )}
        {payTo !== null && (
          <Button
            kind="text"
            label="Copy"
            accessibilityLabel={`Copy how to pay ${displayName}`}
            onPress={() =>
              void setStringAsync(payTo).then(() => showToast('Copied'))
            }
          />
        )}
      </Row>
      {isPaying && (
        <PaymentSheet
          flat={flat}
          debt={debt}
          title={paid}
          onClose={() => setPaying(false)}
        />
      )}
    </Card>
  );
}
