import { isDeepStrictEqual } from 'node:util';
import {
  findRoom,
  phrase,
  RuleError,
  withRoomChosen,
  type RoomChoice,
} from '@flatmate/core';
import type { FlatChange } from '../write/flat-change.ts';

const MOST_MOVES = 100;

/** Does nothing when no room is named. Fire `presenceChanged` in the same write. */
export async function chooseRoom(
  change: FlatChange,
  userId: string,
  { roomId, from }: Partial<RoomChoice>,
): Promise<void> {
  if (roomId === undefined) return;
  const member = change.member(userId);
  const room = roomId && findRoom(change.flat.rooms, roomId, 'roomId').name;
  const rooms = withRoomChosen(member, { roomId, from });
  if (isDeepStrictEqual(rooms, member.rooms)) return;
  if (rooms.length > MOST_MOVES) {
    throw new RuleError(
      'conflict',
      phrase(
        'tooManyRoomMoves',
        'Someone can change rooms at most {most} times',
        { most: MOST_MOVES },
      ),
    );
  }
  await change.updateMember(userId, { rooms });
  change.record({ kind: 'roomChosen', userId, room, from });
}
