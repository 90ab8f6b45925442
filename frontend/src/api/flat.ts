import {
  dayAt,
  FORMER_FLATMATE,
  required,
  type Day,
  type Flat,
  type FlatSnapshot,
  type Member,
  type SectionName,
  type Sections,
} from '@flatmate/core';
import {
  createContext,
  use,
  useCallback,
  useMemo,
  useSyncExternalStore,
} from 'react';
import type { Connection } from '../offline/syncer';
import { useClock } from './clock';
import type { OpenFlat } from '../session/open-flat';
import { useStore } from '../offline/use-store';

/** Provided once there is a snapshot, so that no hook below has a loading state. */
export const OpenFlatContext = createContext<OpenFlat | null>(null);

export function useOpenFlat(): OpenFlat {
  return required(use(OpenFlatContext));
}

type Subscribe = (listener: () => void) => () => void;

/** Lets a part that is out of sight hear of changes later, so that it does not hold up a tap. */
export const FlatChangesContext = createContext<Subscribe | null>(null);

export function useFlatChanges(): Subscribe {
  const { view } = useOpenFlat().client;
  return use(FlatChangesContext) ?? view.subscribe;
}

/** The last sync with queued actions on top. Redraws when `select` gives another value. */
export function useSnapshot<Value>(
  select: (snapshot: FlatSnapshot) => Value,
): Value {
  const { view } = useOpenFlat().client;
  const read = useMemo(() => {
    let last: { snapshot: FlatSnapshot; value: Value } | undefined;
    return () => {
      const snapshot = required(view.get());
      if (last?.snapshot !== snapshot) {
        last = { snapshot, value: select(snapshot) };
      }
      return last.value;
    };
  }, [view, select]);
  return useSyncExternalStore(useFlatChanges(), read);
}

/** For a small value that `select` builds anew each time: it stays the same object while it is equal. */
export function useSnapshotDigest<Value>(
  select: (snapshot: FlatSnapshot) => Value,
): Value {
  const text = useSnapshot(
    useCallback((snapshot) => JSON.stringify(select(snapshot)), [select]),
  );
  return useMemo(() => JSON.parse(text), [text]);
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

/** Unlike `useMe`, it does not redraw with each XP award. */
export function useMyAbsence(): Member['away'] {
  const myId = useMyId();
  return useSnapshot(
    ({ members }) =>
      members.find(({ userId }) => userId === myId)?.away ?? null,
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

/** Gives any member's name, leavers included. Stays the same function until a name changes. */
export function useNameOf(): (userId: string) => string {
  const names = useSnapshotDigest(selectNames);
  return useCallback((userId) => names[userId] ?? FORMER_FLATMATE, [names]);
}

// Members also change with every XP award, which must not redraw each row.
function selectNames({ members }: FlatSnapshot): Record<string, string> {
  return Object.fromEntries(
    members.map(({ userId, displayName }) => [userId, displayName]),
  );
}

/** In the flat's zone; it changes at the flat's midnight. */
export function useToday(): Day {
  const { timeZone } = useFlat();
  return useClock((now) => dayAt(now, timeZone));
}

export function useConnection(): Connection {
  return useStore(useOpenFlat().client.syncer.connection);
}

export function useSyncNow(): () => Promise<void> {
  const { client } = useOpenFlat();
  return useCallback(() => client.syncer.sync(), [client]);
}
