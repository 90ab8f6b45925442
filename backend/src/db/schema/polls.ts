import type { Poll } from '@flatmate/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, jsonDocument } from '../columns.ts';
import { flatReference } from './flats.ts';

/** A question put to the flat. */
export const polls = pgTable(
  'polls',
  {
    id: uuid().primaryKey(),
    flatId: flatReference(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    question: text().notNull(),
    options: jsonDocument().$type<Poll['options']>().notNull(),
    multi: boolean().notNull(),
    closesAt: instant(),
    closedAt: instant(),
    createdBy: uuid().notNull(),
  },
  (table) => [
    index().on(table.flatId, table.closedAt),
    index('polls_to_close')
      .on(table.closesAt)
      .where(sql`closed_at is null`),
  ],
);

/** One member's choice of one option. */
export const votes = pgTable(
  'votes',
  {
    pollId: uuid()
      .notNull()
      .references(() => polls.id, { onDelete: 'cascade' }),
    userId: uuid().notNull(),
    optionId: uuid().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.pollId, table.userId, table.optionId] }),
  ],
);
