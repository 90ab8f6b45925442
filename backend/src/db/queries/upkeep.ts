import { required } from '@flatmate/core';
import { lte, min, sql } from 'drizzle-orm';
import type { Db } from '../database.ts';
import {
  attempts,
  idempotencyKeys,
  resetCodes,
  sessions,
  users,
} from '../schema/accounts.ts';
import { deleteOldActivity } from './activity.ts';

export async function ping(db: Db): Promise<void> {
  await db.execute(sql`select 1`);
}

export async function findFirstSignUp(db: Db): Promise<string | null> {
  const [row] = await db.select({ first: min(users.createdAt) }).from(users);
  return required(row).first;
}

export async function deleteExpired(
  db: Db,
  { now }: { now: string },
): Promise<void> {
  for (const table of [attempts, idempotencyKeys, resetCodes, sessions]) {
    await db.delete(table).where(lte(table.expiresAt, now));
  }
  await deleteOldActivity(db, { now });
}

/** Changes whenever a transaction has written something. */
export async function readWriteCounter(db: Db): Promise<string> {
  const [row] = await db.execute<{ counter: string }>(
    sql`select pg_snapshot_xmax(pg_current_snapshot())::text as counter`,
  );
  return required(row).counter;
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
