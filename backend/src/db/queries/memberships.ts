import { FORMER_FLATMATE, required, type Day } from '@flatmate/core';
import { and, eq, getTableColumns, gte, sql } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { param, prepared } from '../prepared.ts';
import { users } from '../schema/accounts.ts';
import { memberships, type MembershipRow } from '../schema/flats.ts';
import { xpEvents } from '../schema/xp.ts';

/** The part of a membership that changes only through `FlatChange`. */
export type MemberDetails = Omit<
  MembershipRow,
  'flatId' | 'userId' | 'xp' | 'choresCompleted'
>;

/** What rules need to know of a member. */
export type Resident = MemberDetails & {
  userId: string;
  displayName: string;
  hasAccount: boolean;
  accountDeleted: boolean;
};
export type MemberProfile = MembershipRow &
  Resident & { imported: boolean; xpThisMonth: number };

const inFlat = eq(memberships.flatId, param('flatId'));
const { flatId, xp, choresCompleted, ...memberColumns } =
  getTableColumns(memberships);
const { userId, joinOrder } = memberColumns;
const residentColumns = {
  ...memberColumns,
  displayName: sql<string>`case when ${users.deleted} then ${FORMER_FLATMATE} else ${users.displayName} end`,
  accountDeleted: users.deleted,
  hasAccount: sql<boolean>`${users.email} is not null`,
};

const residents = prepared((db) =>
  db
    .select(residentColumns)
    .from(memberships)
    .innerJoin(users, eq(users.id, userId))
    .where(inFlat)
    .orderBy(joinOrder),
);

/** In join order, leavers included. */
export function listResidents(
  db: Db,
  where: { flatId: string },
): Promise<Resident[]> {
  return residents(db, where);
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
      ...residentColumns,
      flatId,
      xp,
      choresCompleted,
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

type MemberKey = Pick<MembershipRow, 'flatId' | 'userId'>;

const hasKey = (key: MemberKey): ReturnType<typeof and> =>
  and(eq(flatId, key.flatId), eq(userId, key.userId));

export async function createMembership(
  db: Db,
  membership: typeof memberships.$inferInsert,
): Promise<Resident> {
  await db.insert(memberships).values(membership);
  const [resident] = await db
    .select(residentColumns)
    .from(memberships)
    .innerJoin(users, eq(users.id, userId))
    .where(hasKey(membership));
  return required(resident);
}

export async function updateMembership(
  db: Db,
  key: MemberKey,
  changes: Partial<MemberDetails>,
): Promise<void> {
  await db.update(memberships).set(changes).where(hasKey(key));
}

export async function deleteMembership(db: Db, key: MemberKey): Promise<void> {
  await db.delete(memberships).where(hasKey(key));
}
