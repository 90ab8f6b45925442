import { and, eq, gt, sql } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { resetCodes, type ResetCodeRow } from '../schema/accounts.ts';

export async function replaceResetCode(
  db: Db,
  code: ResetCodeRow,
): Promise<void> {
  await db
    .insert(resetCodes)
    .values(code)
    .onConflictDoUpdate({ target: resetCodes.userId, set: code });
}

/** Uses up one try, and the code itself when it is right. */
export async function tryResetCode(
  db: Db,
  { userId, codeHash, now }: { userId: string; codeHash: string; now: string },
): Promise<boolean> {
  const [tried] = await db
    .update(resetCodes)
    .set({
      triesLeft: sql`case when ${eq(resetCodes.codeHash, codeHash)} then 0 else ${resetCodes.triesLeft} - 1 end`,
    })
    .where(
      and(
        eq(resetCodes.userId, userId),
        gt(resetCodes.triesLeft, 0),
        gt(resetCodes.expiresAt, now),
      ),
    )
    .returning();
  return tried?.codeHash === codeHash;
}
