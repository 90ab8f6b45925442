import { addDays, dayAt, startOfDay } from '@flatmate/core';
import type { Db } from './db/database.ts';
import { findSecret, replaceSecret } from './db/queries/secrets.ts';
import { deleteExpired, findFirstSignUp } from './db/queries/upkeep.ts';

const LAST_DAY = { name: 'pruned on' };
const ZONE = 'UTC';

/**
 * A clock that is far ahead cannot be told from a long stop, and what is deleted does not come back. So each call
 * believes at most one day more than the one before.
 */
export async function pruneExpired(db: Db, now: Date): Promise<void> {
  const lastDay =
    (await findSecret(db, LAST_DAY)) ??
    dayAt(new Date((await findFirstSignUp(db)) ?? now), ZONE);
  const furthest = startOfDay(addDays(lastDay, 1), ZONE);
  const believed = now < furthest ? now : furthest;
  await deleteExpired(db, { now: believed.toISOString() });
  const day = dayAt(believed, ZONE);
  // Any write calls for a new backup.
  if (day !== lastDay) await replaceSecret(db, { ...LAST_DAY, value: day });
}
