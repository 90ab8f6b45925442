import { useDeferredValue } from 'react';

/** False for a screen's first frame, which need not wait for what lies below the fold. */
export function useHasOpened(): boolean {
  return useDeferredValue(true, false);
}
