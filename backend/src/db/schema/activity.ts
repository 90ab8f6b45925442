import type { ActivityEvent } from '@flatmate/core';
import { sql } from 'drizzle-orm';
import { bigint, index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instant, jsonText } from '../columns.ts';
import { flatReference } from './flats.ts';

/** Who did what and when. People are ids, so that deleting an account reaches it. */
export const activity = pgTable(
  'activity',
  {
    flatId: flatReference(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    at: instant().notNull(),
    actorId: uuid(),
    choreId: uuid(),
    event: jsonText().$type<ActivityEvent>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.flatId, table.position] }),
    index()
      .on(table.choreId, table.position)
      .where(sql`chore_id is not null`),
  ],
);
