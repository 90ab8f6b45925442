import type { NoticeCode, Subject } from '@flatmate/core';
import {
  boolean,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, jsonDocument } from '../columns.ts';
import { users } from './accounts.ts';
import { flatReference } from './flats.ts';

/** One message as one member got it. It stays after being seen, so that the same occurrence is not stored or mailed twice. */
export const notices = pgTable(
  'notices',
  {
    flatId: flatReference(),
    userId: uuid().notNull(),
    key: text().notNull(),
    code: text().$type<NoticeCode>().notNull().default('reminderDue'),
    params: jsonDocument().$type<object>().notNull().default({}),
    fireAt: instant().notNull(),
    subject: jsonDocument().$type<Subject>().notNull(),
    fromId: uuid(),
    sentAt: instant().notNull(),
    isSeen: boolean().notNull().default(false),
    isMailed: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.flatId, table.userId, table.key] }),
    index().on(table.userId),
    index().on(table.sentAt),
  ],
);

/** An address that its owner proved to be theirs. It counts only while it is still the account's. */
export const confirmedAddresses = pgTable('confirmed_addresses', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  address: text().notNull(),
  wantsMail: boolean().notNull(),
  /** Where they reach this server, for the links in their mails. */
  serverUrl: text().notNull(),
});
export type ConfirmedAddressRow = typeof confirmedAddresses.$inferSelect;

/** The secret in a member's calendar address. */
export const calendarFeeds = pgTable(
  'calendar_feeds',
  {
    flatId: flatReference(),
    userId: uuid().notNull(),
    secret: text().notNull().unique(),
  },
  (table) => [primaryKey({ columns: [table.flatId, table.userId] })],
);
