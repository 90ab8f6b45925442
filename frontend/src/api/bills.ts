import type { NewBill, RecurringBill } from '@flatmate/core';
import { useWrite, type Write } from './write';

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
