import { useSyncExternalStore } from 'react';

const TICK_MS = 1_000;
const listeners = new Set<() => void>();
let ticker: ReturnType<typeof setInterval> | undefined;

function subscribe(listener: () => void): () => void {
  if (listeners.size === 0) {
    ticker = setInterval(
      () => listeners.forEach((notify) => notify()),
      TICK_MS,
    );
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(ticker);
  };
}

/** Redraws only when what `read` makes of the time changes, such as a poll having closed. */
export function useClock<Value extends string | number | boolean>(
  read: (now: Date) => Value,
): Value {
  return useSyncExternalStore(subscribe, () => read(new Date()));
}
