import {
  billsToReview,
  type NewBill,
  type RecurringBill,
} from '@flatmate/core';
import { useFlat, useMyId, useSection } from './flat';
import { useWrite, type Write } from './write';

/** The bills that wait for me, because someone on them has left. */
export function useBillsToReview(): RecurringBill[] {
  return billsToReview(useSection('bills'), {
    userId: useMyId(),
    adminId: useFlat().adminId,
  });
}

/** Adds a bill, or edits the one with this id. */
export function useSaveBill(id?: string): Write<NewBill, RecurringBill> {
  return useWrite((body) =>
    id === undefined
      ? { method: 'POST', path: '/bills', body }
      : { method: 'PATCH', path: `/bills/${id}`, body },
  );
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
