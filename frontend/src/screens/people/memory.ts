import type { Member } from '@flatmate/core';
import { useStoredValue } from '../../api/stored-value';

type Progress = 'new' | 'begun' | 'done';

export function useFirstEvening(): ReturnType<typeof useStoredValue<Progress>> {
  return useStoredValue<Progress>('first-evening', 'new');
}

/** The arrivals that this phone no longer asks about. */
export function useWelcomed(): ReturnType<typeof useStoredValue<string[]>> {
  return useStoredValue<string[]>('welcomed', []);
}

/** Someone who comes back arrives again. */
export function arrivalKey({ userId, stays }: Member): string {
  return `${userId} ${stays.length}`;
}
