import {
  householdOf,
  type Absence,
  type Chore,
  type ChoreEdit,
  type ChoreHistory,
  type EvenOutInput,
  type Fairness,
  type FlatSnapshot,
  type Household,
  type NewChore,
  type RotationJoin,
  type SwapInput,
  type UndoInput,
} from '@flatmate/core';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSnapshot, useSnapshotDigest } from './flat';
import { request } from '../session/request';
import { useWrite, type Write } from './write';

// Members change with every XP award; leaving XP out keeps rotas from being worked out again.
const selectHomeLife = ({ flat, members }: FlatSnapshot) => ({
  timeZone: flat.timeZone,
  members: members.map(({ userId, status, away }) => ({
    userId,
    status,
    away,
  })),
});

export function useHousehold(): Household {
  const home = useSnapshotDigest(selectHomeLife);
  return useMemo(() => householdOf(home, home.members), [home]);
}

/** From the last sync, or from the server when it is too old for that or was deleted. */
export function useChore(choreId: string): {
  chore: Chore | undefined;
  error: Error | null;
  retry: () => void;
} {
  const synced = useSnapshot(
    ({ chores }) => chores.find(({ id }) => id === choreId) ?? null,
  );
  const { data, error, refetch } = useQuery({
    queryKey: ['chores', 'one', choreId],
    queryFn: () =>
      request<Chore>({ path: `/chores/${encodeURIComponent(choreId)}` }),
    enabled: synced === null,
  });
  return { chore: synced ?? data, error, retry: () => void refetch() };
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

export function useFairness(): UseQueryResult<Fairness> {
  return useQuery({
    queryKey: ['chores', 'fairness'],
    queryFn: () => request<Fairness>({ path: '/chores/fairness' }),
  });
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

interface TurnInputs {
  skip: object;
  take: object;
  swap: SwapInput;
  undo: UndoInput;
}

export function useTurnWrite<Verb extends keyof TurnInputs>(
  verb: Verb,
): Write<{ id: string; turn: number } & TurnInputs[Verb], Chore> {
  return useWrite(({ id, ...body }) => ({
    method: 'POST',
    path: `/chores/${id}/${verb}`,
    body,
  }));
}

/** Null ends the absence. */
export function useSetAbsence(): Write<Absence | null, unknown> {
  return useWrite((body) =>
    body
      ? { method: 'PUT', path: '/me/away', body }
      : { method: 'DELETE', path: '/me/away' },
  );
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
