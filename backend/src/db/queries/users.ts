import type { AccountEdit } from '@flatmate/core';
import { and, eq, inArray, isNotNull, isNull } from 'drizzle-orm';
import type { Db } from '../database.ts';
import {
  idempotencyKeys,
  resetCodes,
  users,
  type UserRow,
} from '../schema/accounts.ts';

/** Undefined when the address is taken. */
export async function createUser(
  db: Db,
  user: typeof users.$inferInsert,
): Promise<UserRow | undefined> {
  const [created] = await db
    .insert(users)
    .values(user)
    .onConflictDoNothing()
    .returning();
  return created;
}

export async function findUserByEmail(
  db: Db,
  { email }: { email: string },
): Promise<UserRow | undefined> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

/** Undefined once deleted. In a transaction, the lock keeps the account as it is until the end. */
export async function lockAccount(
  db: Db,
  { userId }: { userId: string },
): Promise<UserRow | undefined> {
  const [user] = await db
    .select()
    .from(users)
    .where(and(eq(users.id, userId), isNotNull(users.email)))
    .for('no key update');
  return user;
}

export async function updateUser(
  db: Db,
  {
    userId,
    ...changes
  }: { userId: string; passwordHash?: string } & AccountEdit,
): Promise<void> {
  // With the id among them, the changes are never empty.
  await db
    .update(users)
    .set({ id: userId, ...changes })
    .where(eq(users.id, userId));
}

/** The row stays, nameless, because the flat's records refer to it. */
export async function eraseAccount(
  db: Db,
  { userId }: { userId: string },
): Promise<void> {
  await db
    .update(users)
    .set({
      email: null,
      displayName: '',
      deleted: true,
      passwordHash: null,
      pushToken: null,
    })
    .where(eq(users.id, userId));
  await db.delete(resetCodes).where(eq(resetCodes.userId, userId));
  await db.delete(idempotencyKeys).where(eq(idempotencyKeys.userId, userId));
}

/** For people who never had an account. Their memberships must be gone. */
export async function deleteNames(
  db: Db,
  { userIds }: { userIds: string[] },
): Promise<void> {
  await db
    .delete(users)
    .where(and(inArray(users.id, userIds), isNull(users.email)));
}
