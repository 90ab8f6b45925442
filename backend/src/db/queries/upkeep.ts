import { lte, sql } from 'drizzle-orm';
import type { Db } from '../database.ts';
import {
  attempts,
  idempotencyKeys,
  resetCodes,
  sessions,
} from '../schema/accounts.ts';

export async function ping(db: Db): Promise<void> {
  await db.execute(sql`select 1`);
}

export async function deleteExpired(
  db: Db,
  { now }: { now: string },
): Promise<void> {
  for (const table of [attempts, idempotencyKeys, resetCodes, sessions]) {
    await db.delete(table).where(lte(table.expiresAt, now));
  }
}

export async function checkpoint(db: Db): Promise<void> {
  await db.execute(sql`checkpoint`);
}

export async function vacuum(
  db: Db,
  { table }: { table: string },
): Promise<void> {
  await db.execute(sql`vacuum analyze ${sql.identifier(table)}`);
}
