import type { MatchedName, Row } from '@flatmate/core/splitwise';
import {
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, jsonDocument } from '../columns.ts';
import { entries } from './entries.ts';
import { flatReference } from './flats.ts';

/** One file brought in. Its entries count only while it is published. */
export const imports = pgTable(
  'imports',
  {
    id: uuid().primaryKey(),
    flatId: flatReference(),
    position: integer().generatedAlwaysAsIdentity(),
    /** Empty when none was given, or when it might name a deleted account. */
    fileName: text().notNull(),
    status: text({ enum: ['staging', 'published', 'discarded'] }).notNull(),
    /** In column order. */
    people: jsonDocument().$type<MatchedName[]>().notNull(),
    rowCount: integer().notNull(),
    stagedRows: integer().notNull(),
    /** Rows that the flat already had, from before `import_overlaps` recorded which. */
    untracedRows: integer().notNull().default(0),
    createdBy: uuid().notNull(),
    createdAt: instant().notNull(),
    /** From then on it is swept away. Staging keeps moving this ahead, and publishing clears it. */
    expiresAt: instant(),
  },
  (table) => [
    index().on(table.flatId, table.position),
    index().on(table.expiresAt),
  ],
);
export type ImportRow = typeof imports.$inferSelect;

/** Traces of imported rows, so that they are known again after their entries are edited or deleted. */
export const importBatches = pgTable(
  'import_batches',
  {
    importId: uuid()
      .notNull()
      .references(() => imports.id, { onDelete: 'cascade' }),
    /** How many of the import's rows come before this batch. */
    start: integer().notNull(),
    firstDate: date().notNull(),
    lastDate: date().notNull(),
    rows: jsonDocument().$type<Row[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.importId, table.start] })],
);

/** An entry of one import whose row was in another file too. It stays for as long as either does. */
export const importOverlaps = pgTable(
  'import_overlaps',
  {
    entryId: uuid()
      .notNull()
      .references(() => entries.id, { onDelete: 'cascade' }),
    importId: uuid()
      .notNull()
      .references(() => imports.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.entryId, table.importId] }),
    index().on(table.importId),
  ],
);
