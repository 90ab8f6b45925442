import { gt, lte, or, sql } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { param, prepared } from '../prepared.ts';
import { flats } from '../schema/flats.ts';

const endOfLongestDay = sql`${param('now')}::timestamptz + interval '26 hours'`;

const onAnotherDay = prepared((db) =>
  db
    .select({ id: flats.id })
    .from(flats)
    .where(
      or(
        lte(flats.nextMidnightAt, param('now')),
        gt(flats.nextMidnightAt, endOfLongestDay),
      ),
    ),
);

/** Flats whose midnight has passed, or was set by a clock that ran ahead. */
export async function listFlatIdsOnAnotherDay(
  db: Db,
  { now }: { now: string },
): Promise<string[]> {
  return (await onAnotherDay(db, { now })).map(({ id }) => id);
}

const onAnOldDay = prepared((db) =>
  db
    .select({ id: flats.id })
    .from(flats)
    .where(lte(flats.nextMidnightAt, param('endedBy'))),
);

export async function listFlatIdsWhoseDayEnded(
  db: Db,
  where: { endedBy: string },
): Promise<string[]> {
  return (await onAnOldDay(db, where)).map(({ id }) => id);
}
