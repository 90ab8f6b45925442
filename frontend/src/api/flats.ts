import type { Flat, FlatEdit, JoinInput, NewFlat } from '@flatmate/core';
import { failedWith, type ApiRequest } from '../offline/transport';
import { useOpenFlat } from './flat';
import { refreshUser } from '../session/open-flat';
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

export function useJoinFlat(): (invite: JoinInput) => Promise<void> {
  return useMoveIn((body) => ({ method: 'POST', path: '/flats/join', body }));
}

function useFlatPath(): string {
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

interface Departure {
  userId: string;
  /** The user has been told of the open balance, so the server need not ask. */
  isWarned: boolean;
}

/** After leaving, the sync that follows wipes the flat from the phone. */
export function useEndMembership(
  verb: 'Leave' | 'Remove',
): Write<Departure, unknown> {
  const path = useFlatPath();
  return useWrite(
    ({ userId, isWarned }) => ({
      method: 'DELETE',
      path: `${path}/members/${userId}`,
      query: isWarned ? { confirm: true } : {},
    }),
    {
      confirmTitle: `${verb} anyway?`,
      confirmLabel: `${verb} anyway`,
    },
  );
}

export function inviteLinkFor(code: string): string {
  return `${currentServerUrl()}/app/join/${code}`;
}
