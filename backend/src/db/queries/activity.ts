import type { ActivityEntry, ActivityEvent } from '@flatmate/core';
import { and, desc, eq, lt, or, sql, type WithSubquery } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { param } from '../prepared.ts';
import { activity } from '../schema/activity.ts';

export interface NewActivity {
  at: string;
  actorId: string | null;
  event: ActivityEvent;
}

/** Part of a statement that is given a `flatId`, and `activity` as the JSON of a `NewActivity` list. */
export function activityInsert(db: Db): WithSubquery {
  return db.$with('recorded', {}).as(sql`
    insert into ${activity} (flat_id, at, actor_id, chore_id, event)
    select ${param('flatId')}::uuid, at, "actorId", (event ->> 'choreId')::uuid, event
    from json_to_recordset(${param('activity')}::json) as added(at timestamptz, "actorId" uuid, event json)`);
}

/** Newest first. */
export async function listActivity(
  db: Db,
  {
    flatId,
    choreId,
    before,
    limit,
  }: { flatId: string; choreId?: string; before: number | null; limit: number },
): Promise<ActivityEntry[]> {
  const { position, at, actorId, event } = activity;
  const rows = await db
    .select({ position, at, actorId, event })
    .from(activity)
    .where(
      and(
        eq(activity.flatId, flatId),
        choreId === undefined ? undefined : eq(activity.choreId, choreId),
        before === null ? undefined : lt(position, before),
      ),
    )
    .orderBy(desc(position))
    .limit(limit);
  return rows.map(({ event, ...row }) => ({ ...event, ...row }));
}

/** An id is a UUID wherever an event holds it, so replacing the text finds them all. */
export async function replacePersonInActivity(
  db: Db,
  {
    flatId,
    fromId,
    intoId,
  }: { flatId: string; fromId: string; intoId: string },
): Promise<void> {
  const { actorId, event } = activity;
  await db
    .update(activity)
    .set({
      actorId: sql`replace(${actorId}::text, ${fromId}, ${intoId})::uuid`,
      event: sql`replace(${event}::text, ${fromId}, ${intoId})::json`,
    })
    .where(
      and(
        eq(activity.flatId, flatId),
        or(eq(actorId, fromId), sql`strpos(${event}::text, ${fromId}) > 0`),
      ),
    );
}

export async function deleteOldActivity(
  db: Db,
  { now }: { now: string },
): Promise<void> {
  await db
    .delete(activity)
    .where(lt(activity.at, sql`${now}::timestamptz - interval '2 years'`));
}
