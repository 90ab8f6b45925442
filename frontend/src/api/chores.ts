import {
  choreToday,
  householdOf,
  type Actor,
  type Chore,
  type ChoreEdit,
  type ChoreHistory,
  type ChorePause,
  type Day,
  type EvenOutInput,
  type Fairness,
  type FlatSnapshot,
  type Forgiving,
  type Household,
  type NewChore,
  type RotationJoin,
} from '@flatmate/core';
import {
  useInfiniteQuery,
  usePrefetchQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useIsAdmin, useMyId, useSnapshotDigest, useToday } from './flat';
import { request } from '../session/request';
import { useWrite, type Write } from './write';

// Members change with every XP award; leaving XP out keeps rotas from being worked out again.
const selectHomeLife = ({ flat, members }: FlatSnapshot) => ({
  timeZone: flat.timeZone,
  wheels: flat.wheels,
  members: members.map(({ userId, status, hasAccount, stays, absences }) => ({
    userId,
    status,
    hasAccount,
    stays,
    absences,
  })),
});

// One for all the rows that ask.
const households = new WeakMap<object, Household>();

export function useHousehold(): Household {
  const home = useSnapshotDigest(selectHomeLife);
  const today = useToday();
  const known = households.get(home);
  if (known?.today === today) return known;
  const household = householdOf(home, home.members, today);
  households.set(home, household);
  return household;
}

export function useActor(): Actor {
  return { userId: useMyId(), isAdmin: useIsAdmin() };
}

/**
 * From the last sync, or from the server when it is too old for that or was deleted.
 * It has no `checkedSteps`, so that ticking one redraws only what reads them with `useRow`.
 */
export function useChore(choreId: string): {
  chore: Chore | undefined;
  error: Error | null;
  retry: () => void;
} {
  const synced = useSnapshotDigest(
    useCallback(
      ({ chores }) => {
        const listed = chores.find(({ id }) => id === choreId);
        return listed ? { ...listed, checkedSteps: [] } : null;
      },
      [choreId],
    ),
  );
  const { data, error, refetch } = useQuery({
    queryKey: ['chores', 'one', choreId],
    queryFn: () =>
      request<Chore>({ path: `/chores/${encodeURIComponent(choreId)}` }),
    enabled: synced === null,
  });
  const household = useHousehold();
  // Whose turn it is can change at midnight, with no signal to say so.
  const chore = useMemo(() => {
    const known = synced ?? data;
    return known && choreToday(known, household);
  }, [synced, data, household]);
  return { chore, error, retry: () => void refetch() };
}

/** Of one chore, or of the whole flat. */
export function useChoreHistory(
  choreId?: string,
): UseInfiniteQueryResult<InfiniteData<ChoreHistory>> {
  return useInfiniteQuery({
    queryKey: ['chores', 'history', choreId],
    queryFn: ({ pageParam }) =>
      request<ChoreHistory>({
        path: choreId ? `/chores/${choreId}/history` : '/chores/history',
        query: pageParam === '' ? {} : { cursor: pageParam },
      }),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });
}

const FAIRNESS = {
  queryKey: ['chores', 'fairness'],
  queryFn: () => request<Fairness>({ path: '/chores/fairness' }),
};

export function useFairness(): UseQueryResult<Fairness> {
  return useQuery(FAIRNESS);
}

/** For the screen that leads to Even out, which would otherwise open on a spinner. */
export function useFairnessAhead(): void {
  usePrefetchQuery(FAIRNESS);
}

export function useCreateChore(): Write<NewChore, Chore> {
  return useWrite((body) => ({ method: 'POST', path: '/chores', body }));
}

export function useEditChore(): Write<{ id: string } & ChoreEdit, Chore> {
  return useWrite(({ id, ...body }) => ({
    method: 'PATCH',
    path: `/chores/${id}`,
    body,
  }));
}

export function useArchiveChore(): Write<string, Chore> {
  return useWrite((id) => ({ method: 'DELETE', path: `/chores/${id}` }));
}

export function usePauseChore(): Write<{ id: string } & ChorePause, Chore> {
  return useWrite(({ id, ...body }) => ({
    method: 'POST',
    path: `/chores/${id}/pause`,
    body,
  }));
}

export interface TurnCall {
  verb:
    | 'skip'
    | 'undo'
    | 'swap'
    | 'take'
    | 'give-back'
    | 'needed'
    | 'remind'
    | 'move'
    | 'resume';
  id: string;
  turn: number;
  /** Who takes a swap. */
  userId?: string;
  /** Whose tap an undo is for. */
  tappedBy?: string;
  /** Where a move goes. */
  dueDay?: Day;
}

export function useTurnWrite(): Write<TurnCall, Chore> {
  return useWrite(({ verb, id, ...body }) => ({
    method: 'POST',
    path: `/chores/${id}/${verb}`,
    body,
  }));
}

export function useForgiveTurn(): Write<{ id: string } & Forgiving, Chore> {
  return useWrite(({ id, ...body }) => ({
    method: 'POST',
    path: `/chores/${id}/forgive`,
    body,
  }));
}

export function useAddToRotations(): Write<RotationJoin, Chore[]> {
  return useWrite((body) => ({
    method: 'POST',
    path: '/chores/add-to-rotations',
    body,
  }));
}

export function useEvenOut(): Write<EvenOutInput, Chore[]> {
  return useWrite((body) => ({
    method: 'POST',
    path: '/chores/even-out',
    body,
  }));
}
