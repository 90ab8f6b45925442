import {
  balanceOf,
  earlierRecordOf,
  overpaymentOf,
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

/** Records a payment, asking first when it is more than is owed. */
export function useConfirmedPayment(): (
  payment: NewSettlement,
) => Promise<Settlement> {
  const { balances, entries } = useSection('ledger');
  const { myId, money, position } = useWording();
  const today = useToday();
  const record = useRecordPayment();
  // A retry is not asked about: the balances may already include its first try.
  const lastSent = useRef('');

  return async (payment) => {
    const isRetry = lastSent.current === JSON.stringify(payment);
    if (!isRetry) await confirmFarOffDay(payment.date, today);
    const overMinor = overpaymentOf(balances, payment);
    // The server's question about a second record explains that excess better.
    const isRecorded = earlierRecordOf(payment, entries, {
      userId: myId,
      now: new Date(),
    });
    if (overMinor > 0 && !isRecorded && !isRetry) {
      const { fromId, toId, amountMinor } = payment;
      const sender = position(
        fromId,
        balanceOf(balances, fromId) + amountMinor,
      );
      const receiver = position(toId, balanceOf(balances, toId) - amountMinor);
      const isMeant = await confirm({
        title: 'More than is owed',
        message: `This is ${money(overMinor)} more than is owed. After it:\n${sender}.\n${receiver}.`,
        confirmLabel: 'Record anyway',
      });
      if (!isMeant) throw new Declined();
    }
    lastSent.current = JSON.stringify(payment);
    return record.run(payment);
  };
}
