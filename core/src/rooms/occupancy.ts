import { addDays, daysBetween, type Day } from '../calendar/day.ts';
import type { Room, RoomMove } from '../contract/rooms.ts';
import {
  livedHereDuring,
  livesHereOn,
  subLetsOf,
  type Presence,
} from '../people/presence.ts';
import { required } from '../rule-error.ts';
import { sumOf } from '../sum.ts';

interface Span {
  from: Day;
  to: Day;
}

export interface Tenant extends Presence {
  /** Earliest first. */
  rooms?: readonly RoomMove[];
}

/** Everyone who is or was in the flat, in join order, and its rooms. */
export interface Housing {
  people: readonly Tenant[];
  rooms?: readonly Room[];
}

/** A room's id; null for someone who pays no rent; undefined while nobody has said. */
export type RoomHeld = string | null | undefined;

/** The room that is theirs on a day, even while it is let. */
export function ownRoomOn({ stays, rooms = [] }: Tenant, day: Day): RoomHeld {
  const begun = stays.filter(({ from }) => (from ?? '') <= day);
  const earlierEnd = begun.at(-2)?.to;
  const move = rooms.filter(({ from }) => (from ?? '') <= day).at(-1);
  return earlierEnd && (move?.from ?? '') <= earlierEnd
    ? undefined
    : move?.roomId;
}

/** The room that someone sleeps in: one that is let to them, or else their own. */
export function roomOn(
  person: Tenant,
  day: Day,
  people: readonly Tenant[],
): RoomHeld {
  const others = people.filter(({ userId }) => userId !== person.userId);
  const landlord = others.find((other) =>
    subLetsOf(other).some(
      ({ from, to, letTo }) =>
        letTo === person.userId && from <= day && day <= to,
    ),
  );
  return (landlord && roomOn(landlord, day, others)) ?? ownRoomOn(person, day);
}

/** A run of days on which nobody comes, goes or changes rooms. */
export interface Occupancy extends Span {
  /** In join order. A room that is no longer listed counts as none. */
  residents: { userId: string; roomId: RoomHeld }[];
  emptyRooms: Room[];
}

/** The days on which something may be different for them from the day before. */
export function turningDaysOf(person: Tenant): Day[] {
  return [
    ...[...person.stays, ...subLetsOf(person)].flatMap(({ from, to }) => [
      from,
      to && addDays(to, 1),
    ]),
    ...(person.rooms ?? []).map(({ from }) => from),
  ].filter((day) => day !== null);
}

/** Cuts a span before each of these days. */
function cutAt(span: Span, days: Day[]): Span[] {
  const inside = days.filter((day) => span.from < day && day <= span.to);
  const firstDays = [span.from, ...new Set(inside.sort())];
  return firstDays.map((from, place) => {
    const next = firstDays[place + 1];
    return { from, to: next ? addDays(next, -1) : span.to };
  });
}

export function occupancyOf(
  { people, rooms = [] }: Housing,
  span: Span,
): Occupancy[] {
  const here = people.filter((person) => livedHereDuring(person, span));
  const landlords = people.filter((person) =>
    subLetsOf(person).some(
      ({ from, to }) => from <= span.to && span.from <= to,
    ),
  );
  const turns = [...here, ...landlords].flatMap(turningDaysOf);
  return cutAt(span, turns).map(({ from, to }) => {
    const residents = here
      .filter((person) => livesHereOn(person, from))
      .map((person) => {
        const roomId = roomOn(person, from, landlords);
        const isKnown = !roomId || rooms.some(({ id }) => id === roomId);
        return { userId: person.userId, roomId: isKnown ? roomId : undefined };
      });
    const emptyRooms = rooms.filter(({ id }) =>
      residents.every(({ roomId }) => roomId !== id),
    );
    return { from, to, residents, emptyRooms };
  });
}

export interface RoomSharer {
  userId: string;
  days: (Span & { roomId: string })[];
}

/** Those who pay for a room on any of these days, in join order, each with the fewest spans. */
export function sharersByRoom(housing: Housing, span: Span): RoomSharer[] {
  const daysOf = new Map<string, RoomSharer['days']>();
  for (const { from, to, residents } of occupancyOf(housing, span)) {
    for (const { userId, roomId } of residents) {
      if (!roomId) continue;
      const days = daysOf.get(userId) ?? [];
      const last = days.at(-1);
      if (last?.roomId === roomId && addDays(last.to, 1) === from) last.to = to;
      else daysOf.set(userId, [...days, { from, to, roomId }]);
    }
  }
  return housing.people.flatMap(({ userId }) => {
    const days = daysOf.get(userId);
    return days ? { userId, days } : [];
  });
}

/**
 * Whole numbers in proportion to what each should bear. Every day costs the same. It is shared among the rooms that
 * are lived in, by their rents, and equally within a room.
 */
export function portionsByRoom(
  sharers: readonly { days?: readonly (Span & { roomId?: string })[] }[],
  rooms: readonly Room[],
): bigint[] {
  const spans = sharers.flatMap(({ days = [] }, place) =>
    days.map((span) => ({ ...span, place })),
  );
  const turns = spans.flatMap(({ from, to }) => [from, addDays(to, 1)]).sort();
  const [first] = turns;
  if (!first) return sharers.map(() => 0n);
  const rentOf = (roomId?: string): number =>
    required(rooms.find(({ id }) => id === roomId)).rentMinor;

  const all = { from: first, to: required(turns.at(-1)) };
  const fractions = cutAt(all, turns).flatMap(({ from, to }) => {
    const here = spans.filter((span) => span.from <= from && from <= span.to);
    const livedIn = [...new Set(here.map(({ roomId }) => roomId))];
    const rents = sumOf(livedIn.map(rentOf));
    return here.map(({ place, roomId }) => ({
      place,
      part: BigInt((daysBetween(from, to) + 1) * rentOf(roomId)),
      of: BigInt(rents * here.filter((span) => span.roomId === roomId).length),
    }));
  });
  const denominator = [...new Set(fractions.map(({ of }) => of))].reduce(
    (product, factor) => product * factor,
  );
  return sharers.map((_, place) =>
    fractions
      .filter((fraction) => fraction.place === place)
      .reduce((sum, { part, of }) => sum + (part * denominator) / of, 0n),
  );
}

/** Residents who have no room, and have not chosen that, while a room is empty. Their rent would be a guess. */
export function peopleToHouse(housing: Housing, span: Span): string[] {
  const waiting = occupancyOf(housing, span)
    .filter(({ emptyRooms }) => emptyRooms.length > 0)
    .flatMap(({ residents }) => residents)
    .filter(({ roomId }) => roomId === undefined);
  return [...new Set(waiting.map(({ userId }) => userId))];
}

/** The rooms to count a posted entry by: at the rents that it was posted with, and any that were listed since. */
export function roomsAsPosted(
  posted: readonly Room[] = [],
  listed: readonly Room[] = [],
): Room[] {
  const added = listed.filter(({ id }) =>
    posted.every((room) => room.id !== id),
  );
  return [...posted, ...added];
}
