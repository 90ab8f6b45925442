import {
  expenseOfBill,
  formatDay,
  formatSpan,
  RuleError,
  t,
  type BillTerms,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useToday } from '../../../api/flat';
import { Column, Note, Text } from '../../../components';
import { useBooks } from '../form/use-books';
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
  const books = useBooks();
  const today = useToday();
  let expense;
  try {
    const due = { date: bill.dueDay, amountMinor };
    expense = expenseOfBill(bill, due, books);
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
    return <Note isError text={error.message} />;
  }
  const { date, period } = expense;
  return (
    <Column>
      <Text tone="muted">
        {period
          ? t('Shares for {days}|1–31 March', {
              days: formatSpan(period, today),
            })
          : t('Shares on {day}', { day: formatDay(date, today) })}
      </Text>
      <SharesList cost={expense} />
    </Column>
  );
}
