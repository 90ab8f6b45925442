import {
  SPLIT_METHODS,
  type Cost,
  type EditRecord,
  type Entry,
  type Share,
  type SplitInput,
} from '@flatmate/core';
import { sql } from 'drizzle-orm';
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
import { flatReference } from './flats.ts';

/** An expense, a refund or a settlement. One table with the shares inline makes adding one insert, and history one index. */
export const entries = pgTable(
  'entries',
  {
    id: uuid().primaryKey(),
    flatId: flatReference(),
    kind: text().$type<Entry['kind']>().notNull(),
    date: date().notNull(),
    /** Orders the entries of one day. */
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    amountMinor: integer().notNull(),
    payerId: uuid().notNull(),
    /** Only of a settlement, which has no description, method or shares. */
    receiverId: uuid(),
    description: text(),
    /** What a search looks in, without capitals or accents: the database's own folding depends on its locale. */
    searchText: text().notNull(),
    splitMethod: text({ enum: SPLIT_METHODS }),
    shares: jsonDocument().$type<Share[]>(),
    /** Every field of a cost that has no column: payers, items, the period and so on. Null for a plain one. */
    extras: jsonDocument().$type<Partial<Cost>>(),
    createdBy: uuid().notNull(),
    createdAt: instant().notNull(),
    editedAt: instant(),
    deletedAt: instant(),
    deletedBy: uuid(),
    billId: uuid(),
    /** Null in the flat's own books. The flat's ledger lists its pots. */
    potId: uuid(),
    /** Nobody sees the entry unless the flat's ledger lists this import as published. */
    importId: uuid(),
    /** Null for none. Only the queries of comments and photos write these. */
    commentCount: integer(),
    photoCount: integer(),
  },
  (table) => [
    index().on(table.flatId, table.date, table.position),
    index()
      .on(table.importId)
      .where(sql`import_id is not null`),
    index()
      .on(table.flatId, table.createdAt)
      .where(sql`receiver_id is not null`),
    index()
      .on(table.billId, table.date)
      .where(sql`bill_id is not null`),
    index('entries_by_period')
      .on(
        table.flatId,
        sql`(extras -> 'period' ->> 'to')`,
        sql`(extras -> 'period' ->> 'from')`,
      )
      .where(sql`extras -> 'period' is not null`),
    index('entries_fixed_by_merge')
      .on(table.flatId)
      .where(sql`extras ? 'sharedAs'`),
  ],
);
export type EntryRow = typeof entries.$inferSelect;

/** One edit of an expense: who, when, and all its values before and after. */
export const expenseEdits = pgTable(
  'expense_edits',
  {
    position: bigint({ mode: 'number' })
      .primaryKey()
      .generatedAlwaysAsIdentity(),
    expenseId: uuid()
      .notNull()
      .references(() => entries.id, { onDelete: 'cascade' }),
    editedBy: uuid().notNull(),
    editedAt: instant().notNull(),
    causes: jsonDocument().$type<EditRecord['causes']>(),
    before: jsonDocument().$type<EditRecord['before']>().notNull(),
    after: jsonDocument().$type<EditRecord['after']>().notNull(),
  },
  (table) => [index().on(table.expenseId, table.position)],
);

/** A way of splitting that the flat has given a name. Expenses copy it, and never refer to it. */
export const namedSplits = pgTable(
  'named_splits',
  {
    id: uuid().primaryKey(),
    flatId: flatReference(),
    name: text().notNull(),
    split: jsonDocument().$type<SplitInput>().notNull(),
  },
  (table) => [index().on(table.flatId)],
);
