import {
  billsWaitingFor,
  t,
  type BillAnswer,
  type BillEdit,
  type BillJoining,
  type FlatSnapshot,
  type NewBill,
  type RecurringBill,
} from '@flatmate/core';
import { useCallback } from 'react';
import { useMyId, useSnapshotDigest, useToday } from './flat';
import { useWrite, type Write } from './write';

/** The bills that wait for me: for my review, or for an amount. */
export function useBillsToReview(): RecurringBill[] {
  const userId = useMyId();
  const today = useToday();
  return useSnapshotDigest(
    useCallback(
      (snapshot: FlatSnapshot) =>
        billsWaitingFor(
          { userId, adminId: snapshot.flat.adminId },
          snapshot,
          today,
        ),
      [userId, today],
    ),
  );
}

export function useSaveBill(): Write<NewBill, RecurringBill> {
  return useWrite((body) => ({ method: 'POST', path: '/bills', body }));
}

export function useEditBill(): Write<
  { id: string; edit: BillEdit },
  RecurringBill
> {
  return useWrite(
    ({ id, edit }) => ({ method: 'PATCH', path: `/bills/${id}`, body: edit }),
    { confirmTitle: t('Save this bill?'), confirmLabel: t('Save anyway') },
  );
}

export function useAnswerBill(id: string): Write<BillAnswer, RecurringBill> {
  return useWrite((body) => ({
    method: 'POST',
    path: `/bills/${id}/amount`,
    body,
  }));
}

export function useJoinBills(): Write<BillJoining, void> {
  return useWrite((body) => ({ method: 'POST', path: '/bills/join', body }));
}

export function usePauseOrResumeBill(): Write<RecurringBill, RecurringBill> {
  return useWrite(({ id, status }) => ({
    method: 'POST',
    path: `/bills/${id}/${status === 'active' ? 'pause' : 'resume'}`,
  }));
}

export function useStopBill(): Write<RecurringBill, void> {
  return useWrite(({ id }) => ({ method: 'DELETE', path: `/bills/${id}` }));
}
