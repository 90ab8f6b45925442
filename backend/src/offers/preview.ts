import {
  dayChangeBetween,
  differencesOnOffer,
  findPerson,
  findRoom,
  inJoinOrder,
  NEWCOMER_ID,
  outcomeOf,
  reversed,
  sumDifferences,
  withPlannedDays,
  type Counting,
  type Day,
  type DayPreview,
  type Difference,
  type PlannedDays,
} from '@flatmate/core';
import type { Db } from '../db/database.ts';
import { listWithin } from '../db/queries/recounts.ts';
import { standingsOf } from './counting.ts';

interface Plan {
  flatId: string;
  counting: Counting;
  changes: PlannedDays[];
  today: Day;
}

/** What a change of days would do to the posted entries, by the rule that the change itself goes by. */
export async function previewOf(
  db: Db,
  { flatId, counting, changes, today }: Plan,
): Promise<DayPreview> {
  const { books } = counting;
  for (const { userId, room } of changes) {
    if (userId !== NEWCOMER_ID) findPerson(books.people, userId);
    if (room?.roomId) findRoom(books.rooms ?? [], room.roomId);
  }
  const people = withPlannedDays(books.people, changes, today);
  const moved = dayChangeBetween(books.people, people, today);
  if (!moved) return { atOnce: [], offered: [] };

  const planned = { ...counting, books: { ...books, people } };
  const atOnce: Difference[] = [];
  const offered: Difference[] = [];
  for await (const standing of standingsOf(
    db,
    await listWithin(db, { flatId, reach: { span: moved.span } }),
  )) {
    const { applied, offer } = outcomeOf(standing, planned, moved.following);
    atOnce.push(...(applied?.differences ?? []));
    offered.push(
      ...differencesOnOffer(offer),
      ...reversed(differencesOnOffer(standing.offer)),
    );
  }
  const joinOrder = people.map(({ userId }) => userId);
  return {
    atOnce: inJoinOrder(sumDifferences(atOnce), joinOrder),
    offered: inJoinOrder(sumDifferences(offered), joinOrder),
  };
}
