import type { NewSettlement, Settlement } from '@flatmate/core';
import { useWrite, type Write } from './write';

export function useRecordPayment(): Write<NewSettlement, Settlement> {
  return useWrite((body) => ({ method: 'POST', path: '/settlements', body }), {
    confirmTitle: 'Already recorded',
    confirmLabel: 'Record it again',
  });
}

export function useRemindDebtor(): Write<string, void> {
  return useWrite((userId) => ({
    method: 'POST',
    path: '/settlements/remind',
    body: { userId },
  }));
}
