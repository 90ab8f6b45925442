import type { ActivityEntry } from '@flatmate/core';
import { and, desc, eq, gte, lte, sql } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { activity } from '../schema/activity.ts';
import { bills } from '../schema/bills.ts';
import { namedSplits } from '../schema/entries.ts';
import { memberships } from '../schema/flats.ts';
import { imports } from '../schema/imports.ts';

const MOST_RECORDED = 200;

interface Person {
  flatId: string;
  userId: string;
}

export async function findInvitedLeaver(
  db: Db,
  { code }: { code: string },
): Promise<Person | undefined> {
  const { flatId, userId, statementCode } = memberships;
  const [leaver] = await db
    .select({ flatId, userId })
    .from(memberships)
    .where(eq(statementCode, code));
  return leaver;
}

/** Where a claim of theirs was taken back. */
export async function listFlatIdsRemembering(
  db: Db,
  { userId }: { userId: string },
): Promise<string[]> {
  const rows = await db
    .select({ flatId: memberships.flatId })
    .from(memberships)
    .where(sql`strpos(${memberships.formerSelves}::text, ${userId}) > 0`);
  return rows.map(({ flatId }) => flatId);
}

/** Newest first. */
export async function listActivityBy(
  db: Db,
  { flatId, userId, from, to }: Person & { from: string; to: string | null },
): Promise<ActivityEntry[]> {
  const { position, at, actorId, event } = activity;
  const rows = await db
    .select({ position, at, actorId, event })
    .from(activity)
    .where(
      and(
        eq(activity.flatId, flatId),
        eq(actorId, userId),
        gte(at, from),
        to === null ? undefined : lte(at, to),
        sql`${event} ->> 'kind' not in ('memberJoined', 'statementClaimed', 'claimTakenBack')`,
      ),
    )
    .orderBy(desc(position))
    .limit(MOST_RECORDED);
  return rows.map(({ event, ...row }) => ({ ...event, ...row }));
}

export async function deleteActivityAbout(
  db: Db,
  { flatId, userId }: Person,
): Promise<void> {
  await db
    .delete(activity)
    .where(
      and(
        eq(activity.flatId, flatId),
        sql`${activity.event} ->> 'userId' = ${userId}`,
      ),
    );
}

/** Whether a bill, a named split or an import names them. */
export async function isInStandingTerms(
  db: Db,
  { flatId, userId }: Person,
): Promise<boolean> {
  for (const table of [bills, namedSplits, imports]) {
    const rows = await db
      .select({ id: table.id })
      .from(table)
      .where(
        and(
          eq(table.flatId, flatId),
          sql`strpos(${table}::text, ${userId}) > 0`,
        ),
      );
    if (rows.length > 0) return true;
  }
  return false;
}
