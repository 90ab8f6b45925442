import { balanceOf } from '@flatmate/core';
import { useSection } from '../../api/flat';
import { useWording } from '../expenses/wording';

/** What to add to the question before someone goes; empty when they are settled up. */
export function useBalanceWarning(userId: string): string {
  const netMinor = balanceOf(useSection('ledger').balances, userId);
  const { position } = useWording();
  return netMinor === 0
    ? ''
    : `\n\n${position(userId, netMinor)}. That stays in the flat’s balances until it is settled.`;
}
