import {
  BILL_KINDS,
  BILL_STATUSES,
  type BillCost,
  type BillCover,
  type BillReview,
  type RecurringBill,
} from '@flatmate/core';
import {
  bigint,
  boolean,
  date,
  index,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, jsonDocument } from '../columns.ts';
import { scheduleColumns } from '../schedule-columns.ts';
import { flatReference } from './flats.ts';

/** A schedule, and the expense, refund or payment that it posts on each due day. */
export const bills = pgTable(
  'bills',
  {
    id: uuid().primaryKey(),
    flatId: flatReference(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    kind: text({ enum: BILL_KINDS }).notNull().default('expense'),
    cost: jsonDocument().$type<BillCost>().notNull(),
    everyone: boolean().notNull(),
    covers: jsonDocument().$type<BillCover>(),
    ...scheduleColumns,
    endDay: date(),
    lastPostedDay: date(),
    pauses: jsonDocument().$type<RecurringBill['pauses']>(),
    status: text({ enum: BILL_STATUSES }).notNull(),
    review: jsonDocument().$type<BillReview>(),
    /** When it next posts, or asks for an amount. */
    postAt: instant(),
    createdBy: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.flatId, table.position),
    index().on(table.postAt),
  ],
);
