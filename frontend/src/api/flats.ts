import type {
  Flat,
  FlatEdit,
  Invite,
  JoinInput,
  NewFlat,
  OwnChange,
} from '@flatmate/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { failedWith, type ApiRequest } from '../offline/transport';
import { useOpenFlat } from './flat';
import { refreshUser } from '../session/open-flat';
import { queryClient } from '../session/query-client';
import { request } from '../session/request';
import { serverVersionOf } from '../session/server-version';
import { currentServerUrl, updateUser } from '../session/session';
import { useWrite, type Write } from './write';

function useMoveIn<Input>(
  describe: (input: Input) => ApiRequest,
): (input: Input) => Promise<void> {
  const write = useWrite<Input, Flat>(describe);
  return async (input) => {
    try {
      await updateUser({ flatId: (await write.run(input)).id });
    } catch (error) {
      // The conflict may be a flat that was joined on another device.
      if (failedWith(error, 409)) void refreshUser();
      throw error;
    }
  };
}

export function useCreateFlat(): (flat: NewFlat) => Promise<void> {
  return useMoveIn((body) => ({ method: 'POST', path: '/flats', body }));
}

const inviteQuery = (code: string) => ({
  queryKey: ['invite', code],
  async queryFn() {
    // An older server has no such route, which would read as a wrong code.
    await serverVersionOf(currentServerUrl()).requireCurrent();
    return request<Invite>({ path: `/invites/${code}` });
  },
  // Each miss counts as a wrong code.
  retry: false,
});

export function readInvite(code: string): Promise<Invite> {
  return queryClient.fetchQuery({ ...inviteQuery(code), staleTime: 0 });
}

export function knownInvite(code: string): Promise<Invite> {
  return queryClient.ensureQueryData(inviteQuery(code));
}

export function useInvite(code: string): UseQueryResult<Invite> {
  return useQuery(inviteQuery(code));
}

/** The joiner's part of what is posted; 0 until that is known. */
export function useJoiningPreview(
  { code, ...body }: JoinInput,
  enabled: boolean,
): number {
  const { data } = useQuery({
    queryKey: ['invite', code, body],
    queryFn: () =>
      request<OwnChange>({
        method: 'POST',
        path: `/invites/${code}/preview`,
        body,
      }),
    enabled,
    retry: false,
  });
  return data?.changeMinor ?? 0;
}

export function useJoinFlat(): (invite: JoinInput) => Promise<void> {
  return useMoveIn((body) => ({ method: 'POST', path: '/flats/join', body }));
}

export function useFlatPath(): string {
  return `/flats/${useOpenFlat().scope.flatId}`;
}

export function useEditFlat(): Write<FlatEdit, Flat> {
  const path = useFlatPath();
  return useWrite((body) => ({ method: 'PATCH', path, body }));
}

export function useNewInviteCode(): Write<void, Flat> {
  const path = useFlatPath();
  return useWrite(() => ({ method: 'POST', path: `${path}/invite-code` }));
}

export function inviteLinkFor(code: string): string {
  return `${currentServerUrl()}/app/join/${code}`;
}
