import type { Chore } from '@flatmate/core';
import { useMemo, useSyncExternalStore } from 'react';
import { useSection } from '../../api/flat';
import { useStore } from '../../api/use-store';
import { createStore } from '../../offline/store';

const LINGER_MS = 600;
const justTicked = createStore<Chore[]>([]);

/** Keeps a card in place for a moment, so that its tick is seen and a double tap cannot hit the next one. */
export function linger(chore: Chore): void {
  justTicked.set([...justTicked.get(), chore]);
  setTimeout(
    () => justTicked.set(justTicked.get().filter((each) => each !== chore)),
    LINGER_MS,
  );
}

export function isLingering({ id }: Chore): boolean {
  return justTicked.get().some((each) => each.id === id);
}

export function useIsLingering(chore: Chore): boolean {
  return useSyncExternalStore(justTicked.subscribe, () => isLingering(chore));
}

/** The flat's chores for a list of `ChoreCard`s: one that was just ticked still shows as it was. */
export function useListedChores(): Chore[] {
  const chores = useSection('chores');
  const ticked = useStore(justTicked);
  return useMemo(
    () =>
      chores.map((chore) => ticked.find(({ id }) => id === chore.id) ?? chore),
    [chores, ticked],
  );
}
