import type { NamedSplit } from '@flatmate/core';
import { eq } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { param, prepared } from '../prepared.ts';
import { namedSplits } from '../schema/entries.ts';

const splitsOfFlat = prepared((db) =>
  db
    .select()
    .from(namedSplits)
    .where(eq(namedSplits.flatId, param('flatId'))),
);

/** By name. */
export async function listNamedSplits(
  db: Db,
  { flatId }: { flatId: string },
): Promise<NamedSplit[]> {
  const rows = await splitsOfFlat(db, { flatId });
  return rows
    .map(({ id, name, split }) => ({ id, name, ...split }))
    .sort((a, b) => a.name.localeCompare(b.name, 'en'));
}

export async function saveNamedSplit(
  db: Db,
  { id, flatId, name, ...split }: NamedSplit & { flatId: string },
): Promise<void> {
  await db
    .insert(namedSplits)
    .values({ id, flatId, name, split })
    .onConflictDoUpdate({ target: namedSplits.id, set: { name, split } });
}

export async function deleteNamedSplit(
  db: Db,
  { id }: { id: string },
): Promise<void> {
  await db.delete(namedSplits).where(eq(namedSplits.id, id));
}
