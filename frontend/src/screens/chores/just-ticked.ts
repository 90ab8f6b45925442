import { required, type Chore } from '@flatmate/core';
import { useCallback, useSyncExternalStore } from 'react';
import { useFlatChanges, useOpenFlat } from '../../api/flat';
import { createStore } from '../../offline/store';

const LINGER_MS = 600;
const held = createStore<{ tickedIds: string[]; chores: Chore[] } | null>(null);
let release: ReturnType<typeof setTimeout> | undefined;

/** Holds lists at `chores` for a moment, so that the tick is seen and a double tap cannot hit the next card. */
export function linger({ id }: Chore, chores: Chore[]): void {
  const earlier = held.get() ?? { tickedIds: [], chores };
  held.set({ ...earlier, tickedIds: [...earlier.tickedIds, id] });
  clearTimeout(release);
  release = setTimeout(() => held.set(null), LINGER_MS);
}

export function isLingering({ id }: Chore): boolean {
  return held.get()?.tickedIds.includes(id) ?? false;
}

export function useIsLingering(chore: Chore): boolean {
  return useSyncExternalStore(held.subscribe, () => isLingering(chore));
}

/** The flat's chores for a list of cards: just after a tick, as they were before it, so that only its card redraws. */
export function useListedChores(): Chore[] {
  const { view } = useOpenFlat().client;
  const onFlatChange = useFlatChanges();
  const subscribe = useCallback(
    (listener: () => void) => {
      const stops = [onFlatChange(listener), held.subscribe(listener)];
      return () => stops.forEach((stop) => stop());
    },
    [onFlatChange],
  );
  return useSyncExternalStore(
    subscribe,
    () => (held.get() ?? required(view.get())).chores,
  );
}
