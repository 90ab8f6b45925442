import {
  dayAt,
  distinctNames,
  FORMER_FLATMATE,
  required,
  t,
  type Day,
  type Flat,
  type FlatSnapshot,
  type Member,
  type SectionName,
  type Sections,
} from '@flatmate/core';
import { replaceEqualDeep } from '@tanstack/query-core';
import {
  createContext,
  use,
  useCallback,
  useMemo,
  useRef,
  useSyncExternalStore,
} from 'react';
import type { Store } from '../offline/store';
import type { Connection } from '../offline/syncer';
import { useClock } from './clock';
import type { OpenFlat } from '../session/open-flat';
import { useStore } from '../offline/use-store';

/** Provided once there is a snapshot, so that no hook below has a loading state. */
export const OpenFlatContext = createContext<OpenFlat | null>(null);

export function useOpenFlat(): OpenFlat {
  return required(use(OpenFlatContext));
}

/** Where a screen reads the flat from. */
export type FlatView = Pick<Store<FlatSnapshot | null>, 'get' | 'subscribe'>;

/** Each screen has its own, which stands still while the screen is covered. */
export const FlatViewContext = createContext<FlatView | null>(null);

export function useFlatView(): FlatView {
  const { view } = useOpenFlat().client;
  return use(FlatViewContext) ?? view;
}

export type Select<Value> = (snapshot: FlatSnapshot) => Value;

const digests = new WeakMap<
  Select<unknown>,
  { snapshot: FlatSnapshot; value: unknown }
>();

/** The many rows that ask with the same `select` get one answer. */
function sharedDigest<Value>(
  select: Select<Value>,
  snapshot: FlatSnapshot,
): Value {
  const known = digests.get(select);
  if (known?.snapshot === snapshot) return known.value as Value;
  const value = replaceEqualDeep(known?.value, select(snapshot));
  digests.set(select, { snapshot, value });
  return value;
}

/** Runs `select` once for each snapshot. With `isDigest`, whatever is equal to the last value keeps its identity. */
export function useSelection<Value>(
  view: FlatView,
  select: Select<Value>,
  isDigest: boolean,
): Value {
  const last = useRef<{
    snapshot: FlatSnapshot;
    select: Select<Value>;
    value: Value;
  }>(undefined);
  return useSyncExternalStore(view.subscribe, () => {
    const snapshot = required(view.get());
    const known = last.current;
    if (known?.snapshot === snapshot && known.select === select) {
      return known.value;
    }
    const value = isDigest
      ? replaceEqualDeep(known?.value, sharedDigest(select, snapshot))
      : select(snapshot);
    last.current = { snapshot, select, value };
    return value;
  });
}

/** The last sync with queued actions on top. Redraws when `select` gives another value. */
export function useSnapshot<Value>(select: Select<Value>): Value {
  return useSelection(useFlatView(), select, false);
}

/** For plain data that `select` builds anew each time: it stays the same object while it is equal. */
export function useSnapshotDigest<Value>(select: Select<Value>): Value {
  return useSelection(useFlatView(), select, true);
}

export function useSection<Name extends SectionName>(
  name: Name,
): Sections[Name] {
  return useSnapshot((snapshot): Sections[Name] => snapshot[name]);
}

export function useFlat(): Flat {
  return useSection('flat');
}

export function useMyId(): string {
  return useOpenFlat().scope.userId;
}

export function useMe(): Member {
  const myId = useMyId();
  return useSnapshot(({ members }) =>
    required(members.find(({ userId }) => userId === myId)),
  );
}

export function useIsAdmin(): boolean {
  return useFlat().adminId === useMyId();
}

/** In join order. */
export function useActiveMembers(): Member[] {
  const members = useSection('members');
  return useMemo(
    () => members.filter(({ status }) => status === 'active'),
    [members],
  );
}

/** Gives any member's or pot's name, former ones included. Stays the same function until a name changes. */
export function useNameOf(): (userId: string) => string {
  const names = useSnapshotDigest(selectNames);
  return useCallback((userId) => names[userId] ?? t(FORMER_FLATMATE), [names]);
}

function selectNames({
  members,
  pots,
  ledger,
}: FlatSnapshot): Record<string, string> {
  return Object.fromEntries([
    ...distinctNames(members),
    ...[...pots, ...(ledger.closedPots ?? [])].map(({ id, name }) => [
      id,
      name,
    ]),
  ]);
}

let latestToday = { second: NaN, timeZone: '', day: '' };

// Every row asks, as it is drawn and as the clock ticks.
function todayAt(now: Date, timeZone: string): Day {
  const second = Math.floor(now.getTime() / 1_000);
  if (second !== latestToday.second || timeZone !== latestToday.timeZone) {
    latestToday = { second, timeZone, day: dayAt(now, timeZone) };
  }
  return latestToday.day;
}

/** In the flat's zone; it changes at the flat's midnight. */
export function useToday(): Day {
  const { timeZone } = useFlat();
  return useClock((now) => todayAt(now, timeZone));
}

export function useConnection(): Connection {
  return useStore(useOpenFlat().client.syncer.connection);
}

export function useSyncNow(): () => Promise<void> {
  const { client } = useOpenFlat();
  return useCallback(() => client.syncer.sync(), [client]);
}
