import type { Reminder } from '@flatmate/core';
import { and, eq, gte, lte, or, sql } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { param, prepared } from '../prepared.ts';
import { reminders } from '../schema/reminders.ts';
import { replacePerson, type Pair } from './merges.ts';

const inFlat = eq(reminders.flatId, param('flatId'));
// A literal, because a prepared plan uses the partial index only if it can see the value.
const isPending = sql`${reminders.status} = 'pending'`;

const recentReminders = prepared((db) =>
  db
    .select()
    .from(reminders)
    .where(
      and(inFlat, or(isPending, gte(reminders.lastSentAt, param('sentSince')))),
    )
    .orderBy(reminders.fireAt, reminders.id),
);

/** Soonest first. */
export function listReminders(
  db: Db,
  where: { flatId: string; sentSince: string },
): Promise<Reminder[]> {
  return recentReminders(db, where);
}

const pendingReminders = prepared((db) =>
  db
    .select()
    .from(reminders)
    .where(and(inFlat, isPending))
    .orderBy(reminders.fireAt),
);

export function listPendingReminders(
  db: Db,
  where: { flatId: string },
): Promise<Reminder[]> {
  return pendingReminders(db, where);
}

export async function findReminder(
  db: Db,
  { flatId, id }: { flatId: string; id: string },
): Promise<Reminder | undefined> {
  const [reminder] = await db
    .select()
    .from(reminders)
    .where(and(eq(reminders.flatId, flatId), eq(reminders.id, id)));
  return reminder;
}

export async function saveReminder(db: Db, reminder: Reminder): Promise<void> {
  await db
    .insert(reminders)
    .values(reminder)
    .onConflictDoUpdate({ target: reminders.id, set: reminder });
}

export async function deleteReminder(
  db: Db,
  { id }: { id: string },
): Promise<void> {
  await db.delete(reminders).where(eq(reminders.id, id));
}

const flatsWithDueReminders = prepared((db) =>
  db
    .selectDistinct({ flatId: reminders.flatId })
    .from(reminders)
    .where(and(isPending, lte(reminders.fireAt, param('now')))),
);

export async function listFlatIdsWithDueReminders(
  db: Db,
  where: { now: string },
): Promise<string[]> {
  return (await flatsWithDueReminders(db, where)).map(({ flatId }) => flatId);
}

export function moveReminders(db: Db, pair: Pair): Promise<void> {
  return replacePerson(db, reminders, 'createdBy', pair);
}
