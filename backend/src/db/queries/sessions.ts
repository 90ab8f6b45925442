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

// One lookup for each id. Shown the list itself, the planner plans again for each batch and scans whole tables.
const sessionStates = prepared((db) => {
  const state = db
    .select({
      id: sessions.id,
      userId: sessions.userId,
      flatId: memberships.flatId,
      revision: flats.revision,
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
    .where(sql`${sessions.id} = asked.id`)
    .limit(1)
    .as('state');
  return db
    .select({
      sessionId: state.id,
      userId: state.userId,
      flatId: state.flatId,
      flatRevision: state.revision,
    })
    .from(sql`unnest((select ${param('sessionIds')}::uuid[])) as asked(id)`)
    .crossJoinLateral(state);
});

/** Brings the flat's revision along, so that a sync with nothing new needs no other query. */
export function listSessionStates(
  db: Db,
  where: { sessionIds: string[] },
): Promise<SessionState[]> {
  return sessionStates(db, where);
}

export async function createSession(
  db: Db,
  session: Omit<SessionRow, 'passwordChangeKey'>,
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
