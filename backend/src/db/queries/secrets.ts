import { eq } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { secrets } from '../schema/accounts.ts';

/** Stores `candidate` unless there is a secret already. */
export async function keepSecret(
  db: Db,
  { name, candidate }: { name: string; candidate: string },
): Promise<string> {
  await db
    .insert(secrets)
    .values({ name, value: candidate })
    .onConflictDoNothing();
  const [kept] = await db.select().from(secrets).where(eq(secrets.name, name));
  return kept?.value ?? candidate;
}
