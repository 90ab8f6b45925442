import type {
  Member,
  Replacement,
  Room,
  RoomChoice,
  RoomEdit,
  RoomPlan,
  RoomSwap,
} from '@flatmate/core';
import { useFlatPath } from './flats';
import { useMemberPath } from './people';
import { useWrite, type Write } from './write';

/** Adds a room, or edits the one with this id. */
export function useSaveRoom(id?: string): Write<RoomEdit, Room> {
  return useWrite((body) =>
    id === undefined
      ? { method: 'POST', path: '/rooms', body }
      : { method: 'PATCH', path: `/rooms/${id}`, body },
  );
}

/** The caller asks first. */
export function useDeleteRoom(): Write<string, Room> {
  return useWrite((id) => ({
    method: 'DELETE',
    path: `/rooms/${id}`,
    query: { confirm: true },
  }));
}

export function usePlanRooms(): Write<RoomPlan, Room[]> {
  return useWrite((body) => ({ method: 'POST', path: '/rooms/plan', body }));
}

export function useChooseRoom(userId: string): Write<RoomChoice, Member> {
  const path = `${useMemberPath(userId)}/room`;
  return useWrite((body) => ({ method: 'PUT', path, body }));
}

export function useSwapRooms(): Write<RoomSwap, unknown> {
  return useWrite((body) => ({ method: 'POST', path: '/rooms/swap', body }));
}

export function useReplace(): Write<Replacement & { userId: string }, Member> {
  const flatPath = useFlatPath();
  return useWrite(({ userId, ...body }) => ({
    method: 'POST',
    path: `${flatPath}/members/${userId}/replace`,
    body,
  }));
}
