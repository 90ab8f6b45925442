import { CAPPED_XP_REASONS, required, type Day } from '@flatmate/core';
import { and, count, eq, inArray, sql, sum, type SQL } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { param, prepared, rowParams, type Preparable } from '../prepared.ts';
import { memberships } from '../schema/flats.ts';
import { xpEvents, type XpEventRow } from '../schema/xp.ts';
import { replacePerson, type Pair } from './merges.ts';

const inFlat = eq(xpEvents.flatId, param('flatId'));

const cappedXp = prepared((db) =>
  db
    .select({ total: sum(xpEvents.amount) })
    .from(xpEvents)
    .where(
      and(
        inFlat,
        eq(xpEvents.userId, param('userId')),
        eq(xpEvents.day, param('day')),
        inArray(xpEvents.reason, CAPPED_XP_REASONS),
      ),
    ),
);

export async function sumCappedXp(
  db: Db,
  where: { flatId: string; userId: string; day: Day },
): Promise<number> {
  const [row] = await cappedXp(db, where);
  return Number(row?.total ?? 0);
}

/** Adds or deletes an event and moves its member's totals, in one statement. */
function movingTotals(
  db: Db,
  direction: 'add' | 'delete',
): Preparable<unknown> {
  const event = db.$with('event').as(
    direction === 'add'
      ? db.insert(xpEvents).values(rowParams(xpEvents)).returning()
      : db
          .delete(xpEvents)
          .where(and(inFlat, eq(xpEvents.sourceId, param('sourceId'))))
          .returning(),
  );
  const sign = sql.raw(direction === 'add' ? '+' : '-');
  return db
    .with(event)
    .update(memberships)
    .set({
      xp: sql`${memberships.xp} ${sign} ${event.amount}`,
      choresCompleted: sql`${memberships.choresCompleted} ${sign} (${event.reason} = 'chore')::int`,
    })
    .from(event)
    .where(
      and(
        eq(memberships.flatId, event.flatId),
        eq(memberships.userId, event.userId),
      ),
    );
}

const addEvent = prepared((db) => movingTotals(db, 'add'));
const deleteEvent = prepared((db) => movingTotals(db, 'delete'));

export async function addXpEvent(db: Db, event: XpEventRow): Promise<void> {
  await addEvent(db, event);
}

export async function deleteXpEvent(
  db: Db,
  where: { flatId: string; sourceId: string },
): Promise<void> {
  await deleteEvent(db, where);
}

export async function hasEarnedFrom(
  db: Db,
  { userId, sourceId }: { userId: string; sourceId: string },
): Promise<boolean> {
  const events = await db
    .select({ id: xpEvents.id })
    .from(xpEvents)
    .where(and(eq(xpEvents.sourceId, sourceId), eq(xpEvents.userId, userId)));
  return events.length > 0;
}

/** Moves the events, and counts both members' totals afresh. */
export async function moveXpToPerson(db: Db, pair: Pair): Promise<void> {
  const { flatId, fromId, intoId } = pair;
  const eventsOf = (userId: string): SQL | undefined =>
    and(eq(xpEvents.flatId, flatId), eq(xpEvents.userId, userId));
  await replacePerson(db, xpEvents, 'userId', pair);
  for (const userId of [fromId, intoId]) {
    const [totals] = await db
      .select({
        xp: sql`coalesce(sum(${xpEvents.amount}), 0)`.mapWith(Number),
        choresCompleted: count(
          sql`nullif(${xpEvents.reason} = 'chore', false)`,
        ),
      })
      .from(xpEvents)
      .where(eventsOf(userId));
    await db
      .update(memberships)
      .set(required(totals))
      .where(
        and(eq(memberships.flatId, flatId), eq(memberships.userId, userId)),
      );
  }
}

/** Members whose stored XP differs from the sum of their events. */
export async function listXpMismatches(
  db: Db,
  { flatId }: { flatId: string },
): Promise<{ userId: string; stored: number; earned: number }[]> {
  const members = await db
    .select({
      userId: memberships.userId,
      stored: memberships.xp,
      earned: sql`coalesce(sum(${xpEvents.amount}), 0)`.mapWith(Number),
    })
    .from(memberships)
    .leftJoin(
      xpEvents,
      and(
        eq(xpEvents.flatId, memberships.flatId),
        eq(xpEvents.userId, memberships.userId),
      ),
    )
    .where(eq(memberships.flatId, flatId))
    .groupBy(memberships.userId, memberships.xp);
  return members.filter(({ stored, earned }) => stored !== earned);
}
