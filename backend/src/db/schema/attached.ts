import {
  bigint,
  customType,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';
import { entries } from './entries.ts';
import { flatReference } from './flats.ts';

const attachedColumns = {
  id: uuid().primaryKey(),
  flatId: flatReference(),
  entryId: uuid()
    .notNull()
    .references(() => entries.id, { onDelete: 'cascade' }),
  position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
  createdAt: instant().notNull(),
};

/** What a member said about an entry. */
export const comments = pgTable(
  'comments',
  { ...attachedColumns, authorId: uuid().notNull(), text: text().notNull() },
  (table) => [index().on(table.entryId), index().on(table.flatId)],
);

/** A photo of an entry's receipt or bill. */
export const photos = pgTable(
  'photos',
  {
    ...attachedColumns,
    addedBy: uuid().notNull(),
    byteCount: integer().notNull(),
  },
  (table) => [index().on(table.entryId), index().on(table.flatId)],
);

/** A photo's bytes, which never change. They stand apart, so that a routine backup can leave them out. */
export const photoFiles = pgTable('photo_files', {
  id: uuid()
    .primaryKey()
    .references(() => photos.id, { onDelete: 'cascade' }),
  jpeg: customType({ dataType: () => 'bytea' })().notNull(),
});
