import { REPEATS } from '@flatmate/core';
import { sql } from 'drizzle-orm';
import { date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, jsonDocument } from '../columns.ts';
import { flatReference } from './flats.ts';

/** A notification for the whole flat, at its next occurrence. */
export const reminders = pgTable(
  'reminders',
  {
    id: uuid().primaryKey(),
    flatId: flatReference(),
    title: text().notNull(),
    fireAt: instant().notNull(),
    repeat: text({ enum: REPEATS }).notNull(),
    day: date().notNull(),
    time: text().notNull(),
    interval: integer().notNull(),
    weekdays: jsonDocument().$type<number[]>().notNull(),
    weeksOfMonth: jsonDocument().$type<number[]>().notNull(),
    dayOfMonth: integer(),
    firstDay: date(),
    status: text({ enum: ['pending', 'sent'] }).notNull(),
    createdBy: uuid().notNull(),
    lastSentAt: instant(),
  },
  (table) => [
    index().on(table.flatId, table.status, table.lastSentAt),
    index('reminders_to_send')
      .on(table.fireAt)
      .where(sql`status = 'pending'`),
  ],
);
