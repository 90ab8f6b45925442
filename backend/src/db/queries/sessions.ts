import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { param, prepared } from '../prepared.ts';
import { sessions, type SessionRow } from '../schema/accounts.ts';
import { flats, memberships } from '../schema/flats.ts';

export interface SessionState {
  sessionId: string;
  userId: string;
  flatId: string | null;
  flatRevision: number | null;
}

const sessionStates = prepared((db) =>
  db
    .select({
      sessionId: sessions.id,
      userId: sessions.userId,
      flatId: flats.id,
      flatRevision: flats.revision,
    })
    .from(sessions)
    .leftJoin(
      memberships,
      and(
        eq(memberships.userId, sessions.userId),
        sql`${memberships.status} = 'active'`,
      ),
    )
    .leftJoin(flats, eq(flats.id, memberships.flatId))
    .where(sql`${sessions.id} = any(${param('sessionIds')}::uuid[])`),
);

/** Brings the flat's revision along, so that a sync with nothing new needs no other query. */
export function listSessionStates(
  db: Db,
  where: { sessionIds: string[] },
): Promise<SessionState[]> {
  return sessionStates(db, where);
}

export async function createSession(
  db: Db,
  session: SessionRow,
): Promise<void> {
  await db.insert(sessions).values(session);
}

export async function endSession(
  db: Db,
  { sessionId }: { sessionId: string },
): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function endSessionsOf(
  db: Db,
  { userId }: { userId: string },
): Promise<void> {
  await db.delete(sessions).where(eq(sessions.userId, userId));
}
