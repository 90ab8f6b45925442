import {
  describeSchedule,
  formatDay,
  mayChangeCost,
  type RecurringBill,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { usePauseOrResumeBill, useStopBill } from '../../../api/bills';
import { useToday } from '../../../api/flat';
import {
  Button,
  Column,
  confirm,
  Row,
  Sheet,
  showToast,
  Text,
} from '../../../components';
import { SharesList } from '../shares-list';
import { METHOD_NAMES, useAuthority, useWording } from '../wording';

interface BillSheetProps {
  bill: RecurringBill;
  onEdit: () => void;
  onClose: () => void;
}

export function BillSheet({
  bill,
  onEdit,
  onClose,
}: BillSheetProps): ReactNode {
  const { nameOf, object } = useWording();
  const today = useToday();
  const mayChange = mayChangeCost(bill, useAuthority());
  const pauseOrResume = usePauseOrResumeBill();
  const stop = useStopBill();
  const { description, status } = bill;

  async function toggle(): Promise<void> {
    const changed = (await pauseOrResume.attempt(bill))?.answer;
    if (!changed) return;
    onClose();
    showToast(
      changed.status === 'paused'
        ? `“${description}” paused`
        : `“${description}” resumed: next due ${formatDay(changed.dueDay, today)}`,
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
      <Text tone="muted">
        {describeSchedule(bill)}, paid by {object(bill.payerId)} and split{' '}
        {METHOD_NAMES[bill.splitMethod]}.
        {status === 'review' &&
          ' It is paused, because someone on it has left.'}
      </Text>
      {mayChange ? (
        <Row wrap gap={8}>
          <Button
            kind="tonal"
            label={status === 'review' ? 'Review' : 'Edit'}
            onPress={() => {
              onClose();
              onEdit();
            }}
          />
          {status !== 'review' && (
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
      <Column>
        <SharesList cost={bill} />
      </Column>
    </Sheet>
  );
}
