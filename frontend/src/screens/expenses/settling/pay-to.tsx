import { t } from '@flatmate/core';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useFlat, useNameOf, useSnapshot } from '../../../api/flat';
import { Button, Card, showToast } from '../../../components';
import { TransferQr } from './transfer-qr';

interface PayToProps {
  userId: string;
  /** Who is about to pay them, and how much. */
  payment?: { fromId: string; amountMinor?: number };
}

export function CopyPayTo({
  payTo,
  name,
}: {
  payTo: string;
  name: string;
}): ReactNode {
  return (
    <Button
      kind="text"
      label={t('Copy')}
      accessibilityLabel={t('Copy how to pay {name}', { name })}
      onPress={() =>
        void setStringAsync(payTo).then(() => showToast(t('Copied')))
      }
    />
  );
}

/** Where someone wants their money, if they have said. */
export function PayTo({ userId, payment }: PayToProps): ReactNode {
  const flat = useFlat();
  const nameOf = useNameOf();
  const receiver = useSnapshot(({ members }) =>
    members.find((known) => known.userId === userId),
  );
  const payTo = receiver?.payTo;
  if (!payTo) return null;
  const name = nameOf(userId);
  return (
    <>
      <Card
        title={payTo}
        subtitle={t('How to pay {name}', { name })}
        action={<CopyPayTo {...{ payTo, name }} />}
      />
      {payment && (
        <TransferQr
          payTo={payTo}
          name={receiver.displayName}
          currency={flat.currency}
          amountMinor={payment.amountMinor}
          reference={`${flat.name}, ${nameOf(payment.fromId)}`}
        />
      )}
    </>
  );
}
