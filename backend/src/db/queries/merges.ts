import { and, eq, isNotNull } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from '../database.ts';
import { prepared } from '../prepared.ts';
import { memberships } from '../schema/flats.ts';

const merging = prepared((db) =>
  db
    .select({ flatId: memberships.flatId })
    .from(memberships)
    .where(isNotNull(memberships.mergingInto)),
);

export async function listFlatIdsMerging(db: Db): Promise<string[]> {
  return (await merging(db, {})).map(({ flatId }) => flatId);
}

export interface Pair {
  flatId: string;
  fromId: string;
  intoId: string;
}

/** For a column that holds one person's id. */
export async function replacePerson<
  Table extends PgTable & { flatId: PgColumn },
>(
  db: Db,
  table: Table,
  field: keyof Table['$inferInsert'] & keyof Table,
  { flatId, fromId, intoId }: Pair,
): Promise<void> {
  await db
    .update(table as PgTable)
    .set({ [field]: intoId })
    .where(and(eq(table.flatId, flatId), eq(table[field] as PgColumn, fromId)));
}
