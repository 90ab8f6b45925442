import { and, eq, ne } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { sessions, users } from '../schema/accounts.ts';
import { flats } from '../schema/flats.ts';
import { deleteResetCodes } from './reset-codes.ts';

/** Codes that were asked for under the old password or address stop working. */
export async function updateCredentials(
  db: Db,
  {
    userId,
    ...credentials
  }: { userId: string } & ({ passwordHash: string } | { email: string }),
): Promise<void> {
  await db.update(users).set(credentials).where(eq(users.id, userId));
  await deleteResetCodes(db, { userId });
}

export async function notePasswordChange(
  db: Db,
  { sessionId, key }: { sessionId: string; key: string | null },
): Promise<void> {
  await db
    .update(sessions)
    .set({ passwordChangeKey: key })
    .where(eq(sessions.id, sessionId));
}

export async function hasChangedPassword(
  db: Db,
  { sessionId, key }: { sessionId: string; key: string },
): Promise<boolean> {
  const { id, passwordChangeKey } = sessions;
  const rows = await db
    .select({ id })
    .from(sessions)
    .where(and(eq(id, sessionId), eq(passwordChangeKey, key)));
  return rows.length > 0;
}

export async function endOtherSessions(
  db: Db,
  { userId, sessionId }: { userId: string; sessionId: string },
): Promise<void> {
  await db
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), ne(sessions.id, sessionId)));
}

export async function hasAnyFlat(db: Db): Promise<boolean> {
  return (await db.select({ id: flats.id }).from(flats).limit(1)).length > 0;
}
