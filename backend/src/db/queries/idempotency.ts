import { and, eq } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { param, prepared, rowParams } from '../prepared.ts';
import { idempotencyKeys, type IdempotencyKeyRow } from '../schema/accounts.ts';

const insertKey = prepared((db) =>
  db
    .insert(idempotencyKeys)
    .values(rowParams(idempotencyKeys))
    .onConflictDoNothing()
    .returning({ key: idempotencyKeys.key }),
);

/** False when the key has been used. */
export async function claimKey(
  db: Db,
  claim: IdempotencyKeyRow,
): Promise<boolean> {
  return (await insertKey(db, claim)).length > 0;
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
