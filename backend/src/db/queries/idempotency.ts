import { and, eq } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { param, prepared, rowParams } from '../prepared.ts';
import { idempotencyKeys, type IdempotencyKeyRow } from '../schema/accounts.ts';

const insertKey = prepared((db) =>
  db.insert(idempotencyKeys).values(rowParams(idempotencyKeys)),
);

/** A key that has been used fails the transaction, so the commit need not wait to hear of it. */
export async function claimKey(
  db: Db,
  claim: IdempotencyKeyRow,
): Promise<void> {
  await insertKey(db, claim);
}

const usedKey = prepared((db) =>
  db
    .select()
    .from(idempotencyKeys)
    .where(
      and(
        eq(idempotencyKeys.userId, param('userId')),
        eq(idempotencyKeys.key, param('key')),
      ),
    ),
);

export async function findUsedKey(
  db: Db,
  where: { userId: string; key: string },
): Promise<IdempotencyKeyRow | undefined> {
  const [used] = await usedKey(db, where);
  return used;
}
