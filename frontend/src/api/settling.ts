import {
  t,
  type Expense,
  type NewSettlement,
  type Settlement,
} from '@flatmate/core';
import { useWrite, type Write } from './write';

export function useRecordPayment(): Write<NewSettlement, Settlement> {
  return useWrite((body) => ({ method: 'POST', path: '/settlements', body }), {
    confirmTitle: t('Record this payment?'),
    confirmLabel: t('Record anyway'),
  });
}

export function useRemindDebtor(): Write<string, void> {
  return useWrite((userId) => ({
    method: 'POST',
    path: '/settlements/remind',
    body: { userId },
  }));
}

export function useEvenCents(): Write<void, Expense> {
  return useWrite(() => ({
    method: 'POST',
    path: '/expenses/even-cents',
    body: {},
  }));
}
