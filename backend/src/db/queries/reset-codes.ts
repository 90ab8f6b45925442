import { and, eq, gt } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { resetCodes, type ResetCodeRow } from '../schema/accounts.ts';

export async function addResetCode(db: Db, code: ResetCodeRow): Promise<void> {
  await db.insert(resetCodes).values(code);
}

export async function hasResetCode(
  db: Db,
  { userId, codeHash, now }: { userId: string; codeHash: string; now: string },
): Promise<boolean> {
  const codes = await db
    .select()
    .from(resetCodes)
    .where(
      and(
        eq(resetCodes.userId, userId),
        eq(resetCodes.codeHash, codeHash),
        gt(resetCodes.expiresAt, now),
      ),
    );
  return codes.length > 0;
}

export async function deleteResetCodes(
  db: Db,
  { userId }: { userId: string },
): Promise<void> {
  await db.delete(resetCodes).where(eq(resetCodes.userId, userId));
}
