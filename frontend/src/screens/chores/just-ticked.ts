import type { Chore } from '@flatmate/core';
import { useState, useSyncExternalStore } from 'react';
import { useSection } from '../../api/flat';
import { createStore } from '../../offline/store';

const LINGER_MS = 600;
const tickedIds = createStore<string[]>([]);
let release: ReturnType<typeof setTimeout> | undefined;

/** Holds lists still for a moment, so that the tick is seen and a double tap cannot hit the next card. */
export function linger({ id }: Chore): void {
  tickedIds.set([...tickedIds.get(), id]);
  clearTimeout(release);
  release = setTimeout(() => tickedIds.set([]), LINGER_MS);
}

export function isLingering({ id }: Chore): boolean {
  return tickedIds.get().includes(id);
}

export function useIsLingering(chore: Chore): boolean {
  return useSyncExternalStore(tickedIds.subscribe, () => isLingering(chore));
}

/** The flat's chores for a list of cards: just after a tick, as they were before it. */
export function useListedChores(): Chore[] {
  const chores = useSection('chores');
  const isHeld = useSyncExternalStore(
    tickedIds.subscribe,
    () => tickedIds.get().length > 0,
  );
  const [listed, setListed] = useState(chores);
  if (!isHeld && listed !== chores) setListed(chores);
  return isHeld ? listed : chores;
}
