import { addDays, type Day } from '../calendar/day.ts';
import type {
  Room,
  RoomChoice,
  RoomMove,
  RoomOnOffer,
} from '../contract/rooms.ts';
import { phrase } from '../language/phrase.ts';
import { lastDayOf, staysHereOn } from '../people/presence.ts';
import { RuleError } from '../rule-error.ts';
import {
  ownRoomOn,
  turningDaysOf,
  type Housing,
  type Tenant,
} from './occupancy.ts';

/** Later than any day that can be entered. */
export const END_OF_TIME = '9999-01-01';

export function findRoom(
  rooms: readonly Room[],
  roomId: string,
  field?: string,
): Room {
  const room = rooms.find(({ id }) => id === roomId);
  if (!room) {
    throw new RuleError(
      'missing',
      phrase('roomNotFound', 'That room was not found'),
      { field },
    );
  }
  return room;
}

/** Moves that are set for later days stay, so they can be entered in any order. */
export function withRoomChosen(
  { stays, rooms = [] }: Tenant,
  { roomId, from }: RoomChoice,
): RoomMove[] {
  const earlierEnd = stays.at(-2)?.to;
  const stayStart = earlierEnd ? addDays(earlierEnd, 1) : null;
  const earlier = rooms.filter((move) => (move.from ?? '') < (stayStart ?? ''));
  if (from === undefined) return [...earlier, { from: stayStart, roomId }];

  // The room that a stay begins in must go with its first day, if that is corrected.
  const firstDay = stays.at(-1)?.from;
  const isFirstRoom =
    !!firstDay && from <= firstDay && from >= (stayStart ?? '');
  return [
    ...(isFirstRoom
      ? earlier
      : rooms.filter((move) => (move.from ?? '') < from)),
    { from: isFirstRoom ? stayStart : from, roomId },
    ...rooms.filter(
      (move) => (move.from ?? '') > (isFirstRoom ? firstDay : from),
    ),
  ];
}

/** A room is free unless somebody is staying on in it: one whose tenant has a last day counts as free. */
export function roomsToChooseFrom({
  people,
  rooms = [],
}: Housing): RoomOnOffer[] {
  const taken = people
    .filter((person) => person.stays.length > 0 && lastDayOf(person) === null)
    .map((person) => ownRoomOn(person, END_OF_TIME));
  return rooms.map((room) => ({ ...room, isFree: !taken.includes(room.id) }));
}

/** For two who turn out to be one person: on each day the member's room, or else the name's. Give both as they were. */
export function uniteRooms(member: Tenant, name: Tenant): RoomMove[] {
  const both = [member, name];
  if (member.stays.length === 0) return [...(name.rooms ?? [])];
  const days: Day[] = ['', ...new Set(both.flatMap(turningDaysOf).sort())];
  const moves: RoomMove[] = [];
  let gapStart: Day | undefined;
  for (const day of days) {
    const here = both.filter((person) => staysHereOn(person, day));
    if (here.length === 0) {
      gapStart ??= day;
      continue;
    }
    const held = here.map((person) => ownRoomOn(person, day));
    const roomId = held.find(Boolean) ?? held.find((id) => id === null);
    const isNew = gapStart !== undefined || roomId !== moves.at(-1)?.roomId;
    if (roomId !== undefined && isNew) {
      moves.push({ from: (gapStart ?? day) || null, roomId });
    }
    gapStart = undefined;
  }
  return moves;
}
