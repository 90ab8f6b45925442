import type { Absence, Day } from '@flatmate/core';
import { and, eq, getTableColumns, gte, sql } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { param, prepared } from '../prepared.ts';
import { users } from '../schema/accounts.ts';
import { memberships, type MembershipRow } from '../schema/flats.ts';
import { xpEvents } from '../schema/xp.ts';

/** What rules need to know of a member. Every write reads these, so they are kept few. */
export type Resident = Pick<
  MembershipRow,
  'userId' | 'joinOrder' | 'status' | 'awayFrom' | 'awayTo'
>;
export type MemberProfile = MembershipRow & {
  displayName: string;
  imported: boolean;
  xpThisMonth: number;
};

export function absenceOf({
  awayFrom: from,
  awayTo: to,
}: Pick<Resident, 'awayFrom' | 'awayTo'>): Absence | null {
  return from !== null && to !== null ? { from, to } : null;
}

const inFlat = eq(memberships.flatId, param('flatId'));
const { userId, joinOrder, status, awayFrom, awayTo } = memberships;

const residents = prepared((db) =>
  db
    .select({ userId, joinOrder, status, awayFrom, awayTo })
    .from(memberships)
    .where(inFlat)
    .orderBy(joinOrder),
);

/** In join order, leavers included. */
export function listResidents(
  db: Db,
  { flatId }: { flatId: string },
): Promise<Resident[]> {
  return residents(db, { flatId });
}

const profiles = prepared((db) => {
  const earnedThisMonth = db
    .select({ total: sql`coalesce(sum(${xpEvents.amount}), 0)` })
    .from(xpEvents)
    .where(
      and(
        eq(xpEvents.flatId, memberships.flatId),
        eq(xpEvents.userId, userId),
        gte(xpEvents.day, param('monthStart')),
      ),
    );
  return db
    .select({
      ...getTableColumns(memberships),
      displayName: users.displayName,
      imported: users.imported,
      xpThisMonth: sql`${earnedThisMonth}`.mapWith(Number),
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, userId))
    .where(inFlat)
    .orderBy(joinOrder);
});

/** In join order, leavers included. */
export function listMemberProfiles(
  db: Db,
  where: { flatId: string; monthStart: Day },
): Promise<MemberProfile[]> {
  return profiles(db, where);
}

/** Ordered by flat, which is the order to lock them in. */
export function listMembershipsOf(
  db: Db,
  where: { userId: string },
): Promise<MembershipRow[]> {
  return db
    .select()
    .from(memberships)
    .where(eq(userId, where.userId))
    .orderBy(memberships.flatId);
}

export async function createMembership(
  db: Db,
  membership: Resident & { flatId: string; joinedAt: string },
): Promise<void> {
  await db.insert(memberships).values(membership);
}

export async function updateMembership(
  db: Db,
  {
    flatId,
    userId: memberId,
    ...changes
  }: { flatId: string; userId: string } & Partial<Resident>,
): Promise<void> {
  await db
    .update(memberships)
    .set(changes)
    .where(and(eq(memberships.flatId, flatId), eq(userId, memberId)));
}
