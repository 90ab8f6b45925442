import {
  expenseOfBill,
  formatDay,
  RuleError,
  type BillTerms,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useSection, useToday } from '../../../api/flat';
import { useMoney } from '../../../api/money';
import { Column, Note, Text } from '../../../components';
import { SharesList } from '../shares-list';

interface BillPreviewProps {
  bill: BillTerms;
  amountMinor: number;
}

/** The shares of the next expense, as people's stays and absences stand now. */
export function BillPreview({
  bill,
  amountMinor,
}: BillPreviewProps): ReactNode {
  const people = useSection('members');
  const { format } = useMoney();
  const today = useToday();
  let expense;
  try {
    const due = { date: bill.dueDay, amountMinor };
    expense = expenseOfBill(bill, due, { people, format });
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
    return <Note isError text={error.message} />;
  }
  const { date, period } = expense;
  return (
    <Column>
      <Text tone="muted">
        {period
          ? `Shares for ${formatDay(period.from, today)} to ${formatDay(period.to, today)}`
          : `Shares on ${formatDay(date, today)}`}
      </Text>
      <SharesList cost={expense} />
    </Column>
  );
}
