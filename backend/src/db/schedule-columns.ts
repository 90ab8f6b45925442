import { FREQUENCIES } from '@flatmate/core';
import { date, integer, text } from 'drizzle-orm/pg-core';
import { jsonDocument } from './columns.ts';

/** Core's `Schedule`, and the day that it is next due. */
export const scheduleColumns = {
  frequency: text({ enum: FREQUENCIES }).notNull(),
  interval: integer().notNull(),
  weekdays: jsonDocument().$type<number[]>().notNull(),
  weeksOfMonth: jsonDocument().$type<number[]>().notNull(),
  dayOfMonth: integer(),
  dueDay: date().notNull(),
};
