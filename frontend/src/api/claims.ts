import type {
  ActivityEntry,
  ClaimRecord,
  FormerFlat,
  FormerName,
  StatementInvite,
} from '@flatmate/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { request } from '../session/request';
import { useFlatPath } from './flats';
import { useMemberPath } from './people';
import { useWrite, type Write } from './write';

/** The flat may be one that the claimer has left. */
export function useTakeClaimBack(
  flatId: string,
  userId: string,
): Write<void, unknown> {
  const path = `/flats/${flatId}/members/${userId}/claim`;
  return useWrite(() => ({ method: 'DELETE', path }));
}

export function useClaimRecords(
  userId: string,
): UseQueryResult<ClaimRecord<ActivityEntry>[]> {
  const path = `${useMemberPath(userId)}/claims`;
  return useQuery({
    queryKey: ['members', path],
    queryFn: () => request<ClaimRecord<ActivityEntry>[]>({ path }),
  });
}

/** Read only when one is needed, and again when the members change. */
export function useFormerNames(
  memberIds: string[],
  isNeeded: boolean,
): FormerName[] | undefined {
  const path = `${useFlatPath()}/former-names`;
  return useQuery({
    queryKey: [path, memberIds],
    queryFn: () => request<FormerName[]>({ path }),
    enabled: isNeeded,
    staleTime: 0,
  }).data;
}

export function useInviteToStatement(
  userId: string,
): Write<void, StatementInvite> {
  const path = `${useMemberPath(userId)}/statement-invite`;
  return useWrite(() => ({ method: 'POST', path }));
}

export function useClaimStatement(): Write<StatementInvite, FormerFlat> {
  return useWrite(
    (body) => ({ method: 'POST', path: '/me/former-flats', body }),
    { syncsAfter: false },
  );
}
