import { formatDay, t, type Expense } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useEntry } from '../../../api/expenses';
import { useToday } from '../../../api/flat';
import { useMoney } from '../../../api/money';
import { Card, Chevron } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';

function RefundLink({
  entryId,
  isRefund,
}: {
  entryId: string;
  isRefund: boolean;
}): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const { money } = useMoney();
  const { entry } = useEntry(entryId);
  return (
    <Card
      dense
      icon={isRefund ? 'cash-refund' : 'receipt-text-outline'}
      title={isRefund ? t('Refunded') : t('Original expense')}
      subtitle={
        entry && `${money(entry.amountMinor)} · ${formatDay(entry.date, today)}`
      }
      right={<Chevron />}
      onPress={() => navigation.push('Entry', { entryId })}
    />
  );
}

/** From a refund to the expense that it was made from, and from an expense to its refunds. */
export function RefundLinks({
  expense: { refundOf, refundIds },
}: {
  expense: Expense;
}): ReactNode {
  if (refundOf) return <RefundLink entryId={refundOf} isRefund={false} />;
  return refundIds?.map((id) => <RefundLink key={id} entryId={id} isRefund />);
}
