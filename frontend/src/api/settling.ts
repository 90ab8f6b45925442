import {
  t,
  type Expense,
  type Member,
  type MemberEdit,
  type NewSettlement,
  type Settlement,
} from '@flatmate/core';
import { useFlat } from './flat';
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

export function useEditSettling(
  userId: string,
): Write<Pick<MemberEdit, 'settlesWith' | 'callItEven'>, Member> {
  const { id } = useFlat();
  return useWrite((body) => ({
    method: 'PATCH',
    path: `/flats/${id}/members/${userId}`,
    body,
  }));
}

export function useEvenCents(): Write<void, Expense> {
  return useWrite(() => ({
    method: 'POST',
    path: '/expenses/even-cents',
    body: {},
  }));
}
