import type { ActivityEntry, ActivityEvent } from '@flatmate/core';
import { and, desc, eq, gt, lt, sql, type WithSubquery } from 'drizzle-orm';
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

/** The newest entry after `after` that is not the reader's own, and how many such there are, up to `limit`. */
export async function findNews(
  db: Db,
  {
    flatId,
    readerId,
    after,
    limit,
  }: { flatId: string; readerId: string; after: number; limit: number },
): Promise<{ count: number; latest: ActivityEntry | null }> {
  const { position, at, actorId, event } = activity;
  const isNews = and(
    eq(activity.flatId, flatId),
    gt(position, after),
    sql`${actorId} is distinct from ${readerId}`,
  );
  const counted = db
    .select({ position })
    .from(activity)
    .where(isNews)
    .limit(limit);
  const [row] = await db
    .select({
      entry: { position, at, actorId },
      event,
      count: sql`(select count(*) from ${counted} as news)`.mapWith(Number),
    })
    .from(activity)
    .where(isNews)
    .orderBy(desc(position))
    .limit(1);
  return row
    ? { count: row.count, latest: { ...row.event, ...row.entry } }
    : { count: 0, latest: null };
}

export async function deleteOldActivity(
  db: Db,
  { now }: { now: string },
): Promise<void> {
  await db
    .delete(activity)
    .where(lt(activity.at, sql`${now}::timestamptz - interval '2 years'`));
}
