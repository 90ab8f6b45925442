import type { Parties } from '@flatmate/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { notices } from '../schema/notices.ts';

/** The rows stay, because they count towards the limit of one reminder a day. */
export async function endDebtReminder(
  db: Db,
  { flatId, fromId, toId }: Parties & { flatId: string },
): Promise<void> {
  const subject = JSON.stringify({ type: 'debt', id: toId });
  await db
    .update(notices)
    .set({ isSeen: true })
    .where(
      and(
        eq(notices.flatId, flatId),
        eq(notices.userId, fromId),
        sql`${notices.subject} @> ${subject}::jsonb`,
      ),
    );
}
