import { eq } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { secrets } from '../schema/accounts.ts';

export async function findSecret(
  db: Db,
  { name }: { name: string },
): Promise<string | undefined> {
  const [kept] = await db.select().from(secrets).where(eq(secrets.name, name));
  return kept?.value;
}

/** Stores `candidate` unless there is a secret already. */
export async function keepSecret(
  db: Db,
  { name, candidate }: { name: string; candidate: string },
): Promise<string> {
  await db
    .insert(secrets)
    .values({ name, value: candidate })
    .onConflictDoNothing();
  return (await findSecret(db, { name })) ?? candidate;
}

export async function replaceSecret(
  db: Db,
  { name, value }: { name: string; value: string },
): Promise<void> {
  await db
    .insert(secrets)
    .values({ name, value })
    .onConflictDoUpdate({ target: secrets.name, set: { value } });
}
