import { BILL_STATUSES, SPLIT_METHODS, type Share } from '@flatmate/core';
import {
  bigint,
  date,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, jsonDocument } from '../columns.ts';
import { scheduleColumns } from '../schedule-columns.ts';
import { flatReference } from './flats.ts';

/** A cost that posts itself as an expense on each due day. */
export const bills = pgTable(
  'bills',
  {
    id: uuid().primaryKey(),
    flatId: flatReference(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    description: text().notNull(),
    amountMinor: integer().notNull(),
    payerId: uuid().notNull(),
    splitMethod: text({ enum: SPLIT_METHODS }).notNull(),
    shares: jsonDocument().$type<Share[]>().notNull(),
    ...scheduleColumns,
    lastPostedDay: date(),
    status: text({ enum: BILL_STATUSES }).notNull(),
    /** When the due day begins in the flat's zone; null unless the bill is active. */
    postAt: instant(),
    createdBy: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.flatId, table.position),
    index().on(table.postAt),
  ],
);
