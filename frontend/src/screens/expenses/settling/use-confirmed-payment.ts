import {
  balancesBetween,
  earlierRecordOf,
  overpaymentOf,
  t,
  type NewSettlement,
  type Settlement,
} from '@flatmate/core';
import { useRef } from 'react';
import { useRecordPayment } from '../../../api/settling';
import { useSection, useToday } from '../../../api/flat';
import { Declined } from '../../../offline/writer';
import { confirm } from '../../../components';
import { confirmFarOffDay } from '../form/far-off-day';
import { useWording } from '../wording';
import { usePositions } from './use-positions';

/** Records a payment, asking first when it is more than is owed. */
export function useConfirmedPayment(): (
  payment: NewSettlement,
) => Promise<Settlement> {
  const ledger = useSection('ledger');
  const { myId, money } = useWording();
  const positionOf = usePositions(ledger);
  const today = useToday();
  const record = useRecordPayment();
  // A retry is not asked about: the balances may already include its first try.
  const lastSent = useRef('');

  return async (payment) => {
    const isRetry = lastSent.current === JSON.stringify(payment);
    if (!isRetry) await confirmFarOffDay(payment.date, today);
    const { fromId, toId, amountMinor, potId } = payment;
    const overMinor = potId
      ? 0
      : overpaymentOf(balancesBetween(ledger, fromId, toId), payment);
    // The server's question about a second record explains that excess better.
    const isRecorded = earlierRecordOf(payment, ledger.entries, {
      userId: myId,
      now: new Date(),
    });
    if (overMinor > 0 && !isRecorded && !isRetry) {
      const isMeant = await confirm({
        title: t('More than is owed'),
        message: [
          t('This is {amount} more than is owed. After it:', {
            amount: money(overMinor),
          }),
          positionOf(fromId, toId, amountMinor),
          positionOf(toId, fromId, -amountMinor),
        ].join('\n'),
        confirmLabel: t('Record anyway'),
      });
      if (!isMeant) throw new Declined();
    }
    lastSent.current = JSON.stringify(payment);
    return record.run(payment);
  };
}
