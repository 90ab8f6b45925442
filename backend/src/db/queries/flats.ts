import { eq, isNotNull, sql } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { param, prepared, rawParam } from '../prepared.ts';
import { users } from '../schema/accounts.ts';
import { flats, memberships, type FlatRow } from '../schema/flats.ts';
import { deleteNames } from './users.ts';
import { activityInsert, type NewActivity } from './activity.ts';

export type FlatDetails = Omit<
  FlatRow,
  'id' | 'createdAt' | 'revision' | 'sectionRevisions' | 'ledger'
>;

const hasId = eq(flats.id, param('flatId'));
const flatById = prepared((db) => db.select().from(flats).where(hasId));
const lockedFlatById = prepared((db) =>
  db.select().from(flats).where(hasId).for('no key update'),
);

export async function findFlat(
  db: Db,
  { flatId }: { flatId: string },
): Promise<FlatRow | undefined> {
  const [flat] = await flatById(db, { flatId });
  return flat;
}

export async function lockFlat(
  db: Db,
  { flatId }: { flatId: string },
): Promise<FlatRow | undefined> {
  const [flat] = await lockedFlatById(db, { flatId });
  return flat;
}

const lockedRevision = prepared((db) =>
  db
    .select({ revision: flats.revision })
    .from(flats)
    .where(hasId)
    .for('no key update'),
);

export async function lockFlatRevision(
  db: Db,
  { flatId }: { flatId: string },
): Promise<number | undefined> {
  const [flat] = await lockedRevision(db, { flatId });
  return flat?.revision;
}

export async function findFlatIdByCode(
  db: Db,
  { code }: { code: string },
): Promise<string | undefined> {
  const [flat] = await db
    .select({ id: flats.id })
    .from(flats)
    .where(eq(flats.inviteCode, code));
  return flat?.id;
}

export async function listFlatIds(db: Db): Promise<string[]> {
  return (await db.select({ id: flats.id }).from(flats)).map(({ id }) => id);
}

export async function createFlat(db: Db, flat: FlatRow): Promise<void> {
  await db.insert(flats).values(flat);
}

export async function updateFlat(
  db: Db,
  { flatId, ...details }: { flatId: string } & Partial<FlatDetails>,
): Promise<void> {
  await db.update(flats).set(details).where(eq(flats.id, flatId));
}

// Every write pays for this statement, so its activity rides along.
const stamp = prepared((db) =>
  db
    .with(activityInsert(db))
    .update(flats)
    .set({
      revision: rawParam('revision'),
      sectionRevisions: rawParam('sectionRevisions'),
      ledger: sql`coalesce(${param('ledger')}, ${flats.ledger})`,
    })
    .where(hasId),
);

export async function stampFlat(
  db: Db,
  {
    flat,
    withLedger,
    activity,
  }: { flat: FlatRow; withLedger: boolean; activity: NewActivity[] },
): Promise<void> {
  await stamp(db, {
    flatId: flat.id,
    activity: JSON.stringify(activity),
    revision: flat.revision,
    sectionRevisions: JSON.stringify(flat.sectionRevisions),
    ledger: withLedger ? JSON.stringify(flat.ledger) : null,
  });
}

/** Erases the flat, its records and the names that it added, unless some member still has an account. */
export async function eraseFlatIfAbandoned(
  db: Db,
  { flatId }: { flatId: string },
): Promise<boolean> {
  const members = await db
    .select({
      id: users.id,
      nameOnly: memberships.nameOnly,
      hasAccount: isNotNull(users.email),
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.flatId, flatId));
  if (members.some(({ hasAccount }) => hasAccount)) return false;
  await db.delete(flats).where(eq(flats.id, flatId));
  await deleteNames(db, {
    userIds: members.filter(({ nameOnly }) => nameOnly).map(({ id }) => id),
  });
  return true;
}
