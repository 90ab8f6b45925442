import type { Day } from '../calendar/day.ts';
import type { DaySpan, Participant, SplitInput } from '../contract/costs.ts';
import { LIMITS } from '../contract/limits.ts';
import { livedHereDuring, type Presence } from '../people/index.ts';
import { sumOf } from '../sum.ts';

function wholeWeight(weight: number): number {
  return Math.min(LIMITS.weight, Math.max(1, Math.round(weight)));
}

export function averageWeight(participants: Participant[]): number {
  const weights = participants.map(({ weight = 1 }) => weight);
  return wholeWeight(sumOf(weights) / (weights.length || 1));
}

/** A split's people, and those whom only the other split gives a weight, on the first one's scale. */
export function withWeightsFrom(
  { participants, weightDecimals = 0 }: SplitInput,
  other: SplitInput,
): Participant[] {
  const scale = 10 ** (weightDecimals - (other.weightDecimals ?? 0));
  const others = other.participants.flatMap(({ userId, weight }) =>
    weight && participants.every((known) => known.userId !== userId)
      ? [{ userId, weight: wholeWeight(weight * scale) }]
      : [],
  );
  return [...participants, ...others];
}

/**
 * Everybody's weight, in the order given. Someone without one takes over from whoever last moved out before they
 * came, as they do the room, so that the others pay what they did. With no room free they get the average.
 */
export function weighEverybody(
  named: Participant[],
  people: Presence[],
): Participant[] {
  const arrivals = people
    .flatMap(({ userId, stays }) =>
      stays.map(({ from, to }) => ({ userId, from: from ?? '', to })),
    )
    .sort((a, b) => a.from.localeCompare(b.from));
  const weights = new Map(named.map(({ userId, weight }) => [userId, weight]));
  const average = averageWeight(named);
  const rooms: { weight: number; to: Day }[] = [];
  for (const { userId, from, to } of arrivals) {
    const free = rooms.findIndex((room) => room.to <= from);
    const [room] = free === -1 ? [] : rooms.splice(free, 1);
    const weight = weights.get(userId) ?? room?.weight ?? average;
    weights.set(userId, weight);
    if (to) rooms.push({ weight, to });
    rooms.sort((a, b) => b.to.localeCompare(a.to));
  }
  return people.map(({ userId }) => ({
    userId,
    weight: weights.get(userId) ?? average,
  }));
}

/** Whoever lives here on any of these days, each with the weight that a split by shares would give them. */
export function residentsDuring(
  span: DaySpan,
  named: Participant[],
  people: Presence[],
): Participant[] {
  const residentIds = people
    .filter((person) => livedHereDuring(person, span))
    .map(({ userId }) => userId);
  return weighEverybody(named, people).filter(({ userId }) =>
    residentIds.includes(userId),
  );
}
