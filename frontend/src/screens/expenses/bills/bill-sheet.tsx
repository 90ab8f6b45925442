import {
  asksForAmount,
  describeCover,
  describeMethod,
  describeSchedule,
  formatDay,
  isStandingOrder,
  listInWords,
  mayAnswerBill,
  mayChangeBill,
  REVIEW_CAUSES,
  t,
  type RecurringBill,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { usePauseOrResumeBill, useStopBill } from '../../../api/bills';
import { useToday } from '../../../api/flat';
import {
  Button,
  confirm,
  Row,
  Sheet,
  showToast,
  Text,
} from '../../../components';
import { describeOrder } from '../standing-orders/order-words';
import { useAuthority, useWording } from '../wording';
import { BillPreview } from './bill-preview';
import { sharersOf } from './bill-words';

interface BillSheetProps {
  bill: RecurringBill;
  onOpen: (screen: 'BillEditor' | 'BillAmount') => void;
  onClose: () => void;
}

function Terms({ bill }: { bill: RecurringBill }): ReactNode {
  const wording = useWording();
  const today = useToday();
  const { covers, endDay, review } = bill;
  const payerIds = bill.payers?.map(({ userId }) => userId) ?? [bill.payerId];
  const names = listInWords(payerIds.map(wording.nameOf));
  const sentences = [
    describeSchedule(bill) +
      (endDay ? `, until ${formatDay(endDay, today)}` : ''),
    ...(isStandingOrder(bill)
      ? [describeOrder(bill, wording)]
      : [
          bill.kind === 'refund'
            ? t('Received by {names}', { names })
            : t('Paid by {names}', { names }),
          `Split ${describeMethod(bill)} among ${sharersOf(bill, wording)}`,
        ]),
    covers && `It covers ${describeCover(covers)}`,
    bill.amountMinor === null && 'It asks for the amount each time',
    review && `${REVIEW_CAUSES[review.reason]}, so it waits for a review`,
  ];
  return <Text tone="muted">{sentences.filter(Boolean).join('. ')}.</Text>;
}

export function BillSheet({
  bill,
  onOpen,
  onClose,
}: BillSheetProps): ReactNode {
  const { nameOf } = useWording();
  const today = useToday();
  const authority = useAuthority();
  const mayChange = mayChangeBill(bill, authority);
  const pauseOrResume = usePauseOrResumeBill();
  const stop = useStopBill();
  const { description, status } = bill;

  async function toggle(): Promise<void> {
    const changed = (await pauseOrResume.attempt(bill))?.answer;
    if (!changed) return;
    onClose();
    const hasPosted = changed.lastPostedDay !== bill.lastPostedDay;
    showToast(
      changed.status === 'active'
        ? `“${description}” resumed${hasPosted ? ' and posted' : ''}: next due ${formatDay(changed.dueDay, today)}`
        : `“${description}” ${changed.status}`,
    );
  }

  async function askAndStop(): Promise<void> {
    const isMeant = await confirm({
      title: `Stop “${description}”?`,
      message:
        'It will not be posted again. What it has posted stays in the history.',
      confirmLabel: 'Stop bill',
      destructive: true,
    });
    if (isMeant && (await stop.attempt(bill))) {
      showToast(`“${description}” stopped`);
    }
  }

  return (
    <Sheet title={description} onClose={onClose}>
      <Terms bill={bill} />
      {asksForAmount(bill, today) && mayAnswerBill(bill, authority) && (
        <Button label="Give the amount" onPress={() => onOpen('BillAmount')} />
      )}
      {mayChange ? (
        <Row wrap gap={8}>
          <Button
            kind="tonal"
            label={status === 'review' ? 'Review' : 'Edit'}
            onPress={() => onOpen('BillEditor')}
          />
          {(status === 'active' || status === 'paused') && (
            <Button
              kind="tonal"
              label={status === 'active' ? 'Pause' : 'Resume'}
              loading={pauseOrResume.isPending}
              onPress={() => void toggle()}
            />
          )}
          <Button
            kind="text"
            destructive
            label="Stop"
            loading={stop.isPending}
            onPress={() => void askAndStop()}
          />
        </Row>
      ) : (
        <Text tone="muted">
          Only {nameOf(bill.createdBy)}, who added it, or the admin can change
          it.
        </Text>
      )}
      {bill.amountMinor !== null &&
        status !== 'ended' &&
        !isStandingOrder(bill) && (
          <BillPreview bill={bill} amountMinor={bill.amountMinor} />
        )}
    </Sheet>
  );
}
