import { XP_REASONS } from '@flatmate/core';
import { date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';
import { flatReference } from './flats.ts';

/** One standing award. A membership's XP is the sum of these. */
export const xpEvents = pgTable(
  'xp_events',
  {
    id: uuid().primaryKey(),
    flatId: flatReference(),
    userId: uuid().notNull(),
    amount: integer().notNull(),
    reason: text({ enum: XP_REASONS }).notNull(),
    /** The completion, expense, item or poll that earned it. */
    sourceId: uuid().notNull(),
    /** In the flat's zone. */
    day: date().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.flatId, table.userId, table.day, table.reason),
    index().on(table.sourceId),
  ],
);
export type XpEventRow = typeof xpEvents.$inferSelect;
