import { rotatingChores } from '@flatmate/core';
import { useSnapshot } from '../../api/flat';

/** Whether any chore rotates off a wheel. Only those can need evening out. */
export function useHasOwnOrders(): boolean {
  return useSnapshot(({ chores }) =>
    rotatingChores(chores).some(
      ({ wheelId, frequency }) => wheelId === null && frequency !== 'needed',
    ),
  );
}
