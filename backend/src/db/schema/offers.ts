import type { Difference, Roster, Warrant } from '@flatmate/core';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { jsonDocument, jsonText } from '../columns.ts';
import { entries } from './entries.ts';
import { flatReference } from './flats.ts';

/** An expense that a fresh count would split differently. */
export const resplitOffers = pgTable(
  'resplit_offers',
  {
    expenseId: uuid()
      .primaryKey()
      .references(() => entries.id, { onDelete: 'cascade' }),
    flatId: flatReference(),
    shares: jsonDocument().$type<number[]>().notNull(),
    differences: jsonDocument()
      .$type<Difference[]>()
      .notNull()
      .default(sql`'[]'`),
    isDeclined: boolean().notNull(),
  },
  (table) => [index().on(table.flatId)],
);

/** An expense that is yet to be counted afresh. A row outlasts its write only when there are too many for one. */
export const recounts = pgTable(
  'recounts',
  {
    expenseId: uuid().primaryKey(),
    flatId: flatReference(),
    /** Roughly what reading and counting it costs. */
    bytes: integer().notNull(),
    warrant: jsonDocument().$type<Warrant>(),
    editedBy: uuid().notNull(),
  },
  (table) => [index().on(table.flatId)],
);

/** Kept when its bill is stopped. */
export const billRosters = pgTable(
  'bill_rosters',
  {
    billId: uuid().primaryKey(),
    flatId: flatReference(),
    roster: jsonText().$type<Roster>().notNull(),
  },
  (table) => [index().on(table.flatId)],
);
