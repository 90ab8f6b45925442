import type { FlatSnapshot, Sections } from '@flatmate/core';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { createStore } from '../offline/store';
import { useFlatView, useSelection, type FlatView, type Select } from './flat';

const HOLD_MS = 700;

type ListName = {
  [Name in keyof Sections]: Sections[Name] extends { id: string }[]
    ? Name
    : never;
}[keyof Sections];
type RowOf<Name extends ListName> = Sections[Name][number];

interface Hold {
  /** Of the screen that was ticked on. */
  view: FlatView;
  before: FlatSnapshot | null;
  tickedIds: string[];
}

const hold = createStore<Hold | null>(null);
let release: ReturnType<typeof setTimeout> | undefined;

function heldOn(view: FlatView): Hold | undefined {
  const held = hold.get();
  return held?.view === view ? held : undefined;
}

/** Where each row was last seen. Rows seldom move, so a change seldom costs a search. */
const places = new Map<string, number>();

function findRow<Name extends ListName>(
  snapshot: FlatSnapshot | null | undefined,
  name: Name,
  id: string,
): RowOf<Name> | undefined {
  if (!snapshot) return undefined;
  const rows: { id: string }[] = snapshot[name];
  let place = places.get(id) ?? -1;
  if (rows[place]?.id !== id) {
    place = rows.findLastIndex((row) => row.id === id);
    places.set(id, place);
  }
  return rows[place] as RowOf<Name> | undefined;
}

function latestRow<Name extends ListName>(
  view: FlatView,
  name: Name,
  id: string,
): RowOf<Name> | undefined {
  return (
    findRow(view.get(), name, id) ?? findRow(heldOn(view)?.before, name, id)
  );
}

function isHeldByTick(view: FlatView, id: string): boolean {
  return heldOn(view)?.tickedIds.includes(id) ?? false;
}

function useSubscribe(view: FlatView): FlatView['subscribe'] {
  return useCallback(
    (listener) => {
      const stops = [view.subscribe(listener), hold.subscribe(listener)];
      return () => stops.forEach((stop) => stop());
    },
    [view],
  );
}

export function releaseTickHold(): void {
  clearTimeout(release);
  hold.set(null);
}

/**
 * Call what this returns before a tick. The screen's lists then stand still until the taps pause, so that
 * the tick is seen and no row moves under a thumb.
 */
export function useTickHold(): (id: string) => void {
  const view = useFlatView();
  return useCallback(
    (id) => {
      const held = heldOn(view) ?? {
        view,
        before: view.get(),
        tickedIds: [] as string[],
      };
      hold.set({ ...held, tickedIds: [...held.tickedIds, id] });
      clearTimeout(release);
      release = setTimeout(releaseTickHold, HOLD_MS);
    },
    [view],
  );
}

/** A list's shape, such as its ids and headings. It stays the same object while it is equal. */
export function useListed<Shape>(select: Select<Shape>): Shape {
  const view = useFlatView();
  const subscribe = useSubscribe(view);
  const listed = useMemo(
    () => ({ subscribe, get: () => heldOn(view)?.before ?? view.get() }),
    [view, subscribe],
  );
  return useSelection(listed, select, true);
}

/** Redraws only when this row changes. One that was deleted lasts as long as its list stands still. */
export function useRow<Name extends ListName>(
  name: Name,
  id: string,
): RowOf<Name> | undefined {
  const view = useFlatView();
  return useSyncExternalStore(useSubscribe(view), () =>
    latestRow(view, name, id),
  );
}

/** The same, but a ticked row stays as it was before its tick while its list stands still. */
export function useHeldRow<Name extends ListName>(
  name: Name,
  id: string,
): RowOf<Name> | undefined {
  const view = useFlatView();
  return useSyncExternalStore(useSubscribe(view), () =>
    isHeldByTick(view, id)
      ? findRow(heldOn(view)?.before, name, id)
      : latestRow(view, name, id),
  );
}

export function useIsJustTicked(id: string): boolean {
  const view = useFlatView();
  return useSyncExternalStore(hold.subscribe, () => isHeldByTick(view, id));
}
