import {
  asksForAmount,
  describeCover,
  describeMethod,
  describeSchedule,
  formatDay,
  isStandingOrder,
  mayAnswerBill,
  mayChangeBill,
  msg,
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
import { joinParts } from '../../wording';
import { describeOrder } from '../standing-orders/order-words';
import { useAuthority, useWording } from '../wording';
import { BillPreview } from './bill-preview';
import { describePayers, describeSharers } from './bill-words';

interface BillSheetProps {
  bill: RecurringBill;
  onOpen: (screen: 'BillEditor' | 'BillAmount') => void;
  onClose: () => void;
}

function Terms({ bill }: { bill: RecurringBill }): ReactNode {
  const wording = useWording();
  const today = useToday();
  const { covers, endDay, review } = bill;
  const schedule = describeSchedule(bill);
  const terms = [
    endDay
      ? t('{schedule}, until {day}', {
          schedule,
          day: formatDay(endDay, today),
        })
      : schedule,
    ...(isStandingOrder(bill)
      ? [describeOrder(bill, wording)]
      : [
          describePayers(bill, wording.nameOf),
          joinParts(
            describeSharers(bill, wording),
            !bill.byRoom && describeMethod(bill),
          ),
        ]),
    covers &&
      t('{label}: {value}', {
        label: t('Period'),
        value: describeCover(covers),
      }),
    bill.amountMinor === null && t('It asks for the amount each time'),
    review &&
      t('{cause}. It waits for a review.', {
        cause: t(REVIEW_CAUSES[review.reason]),
      }),
  ];
  return <Text tone="muted">{terms.filter(Boolean).join('\n')}</Text>;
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
    const result = {
      active: hasPosted
        ? msg('“{description}” resumed and posted: next due {day}')
        : msg('“{description}” resumed: next due {day}'),
      paused: msg('“{description}” paused'),
      review: msg('“{description}” waits for your review'),
      ended: msg('“{description}” ended'),
    }[changed.status];
    showToast(
      t(result, { description, day: formatDay(changed.dueDay, today) }),
    );
  }

  async function askAndStop(): Promise<void> {
    const isMeant = await confirm({
      title: t('Stop “{description}”?', { description }),
      message: t(
        'It will not be posted again. What it has posted stays in the history.',
      ),
      confirmLabel: t('Stop bill'),
      destructive: true,
    });
    if (isMeant && (await stop.attempt(bill))) {
      showToast(t('“{description}” stopped', { description }));
    }
  }

  return (
    <Sheet title={description} onClose={onClose}>
      <Terms bill={bill} />
      {asksForAmount(bill, today) && mayAnswerBill(bill, authority) && (
        <Button
          label={t('Give the amount')}
          onPress={() => onOpen('BillAmount')}
        />
      )}
      {mayChange ? (
        <Row wrap gap={8}>
          <Button
            kind="tonal"
            label={status === 'review' ? t('Review') : t('Edit')}
            onPress={() => onOpen('BillEditor')}
          />
          {(status === 'active' || status === 'paused') && (
            <Button
              kind="tonal"
              label={status === 'active' ? t('Pause') : t('Resume')}
              loading={pauseOrResume.isPending}
              onPress={() => void toggle()}
            />
          )}
          <Button
            kind="text"
            destructive
            label={t('Stop')}
            loading={stop.isPending}
            onPress={() => void askAndStop()}
          />
        </Row>
      ) : (
        <Text tone="muted">
          {t('Only {name}, who added it, or the admin can change it.', {
            name: nameOf(bill.createdBy),
          })}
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
