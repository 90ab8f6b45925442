import type { Category } from '@flatmate/core';
import { bigint, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { jsonDocument } from '../columns.ts';
import { flatReference } from './flats.ts';

/** What a month's entries of one category come to. Every query that writes an entry moves it. */
export const spending = pgTable(
  'spending',
  {
    flatId: flatReference(),
    month: text().notNull(),
    category: text().$type<Category>().notNull(),
    /** The flat, or an import, whose totals then count exactly while its entries do. */
    sourceId: uuid().notNull(),
    totalMinor: bigint({ mode: 'number' }).notNull(),
    /** By person, without those that come to nothing. */
    shares: jsonDocument().$type<Record<string, number>>().notNull(),
  },
  ({ flatId, month, category, sourceId }) => [
    primaryKey({ columns: [flatId, month, category, sourceId] }),
  ],
);
