import { required } from '@flatmate/core';
import { lte, sql } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { attempts } from '../schema/accounts.ts';

/** Adds `step` to the count, which starts again once its window has passed. */
export async function addAttempts(
  db: Db,
  {
    key,
    step,
    now,
    expiresAt,
  }: { key: string; step: number; now: string; expiresAt: string },
): Promise<{ count: number; expiresAt: string }> {
  const count = Math.max(step, 0);
  // A window that lies a day beyond a new one was opened by a clock that ran ahead.
  const startsAgain = sql`${lte(attempts.expiresAt, now)} or ${attempts.expiresAt} > ${expiresAt}::timestamptz + interval '1 day' or ${attempts.count} = 0`;
  const [counted] = await db
    .insert(attempts)
    .values({ key, count, expiresAt })
    .onConflictDoUpdate({
      target: attempts.key,
      set: {
        count: sql`case when ${startsAgain} then ${count} else ${attempts.count} + ${step} end`,
        expiresAt: sql`case when ${startsAgain} then ${expiresAt} else ${attempts.expiresAt} end`,
      },
    })
    .returning();
  return required(counted);
}
