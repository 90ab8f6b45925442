import type { NoticeCode, Subject } from '@flatmate/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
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
    /** When it is next to be mailed. Null once that is done or given up, and for a reader who wants no mail. */
    mailDueAt: instant(),
    mailTries: integer().notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.flatId, table.userId, table.key] }),
    index().on(table.userId),
    index().on(table.sentAt),
    index('notices_to_mail')
      .on(table.mailDueAt)
      .where(sql`mail_due_at is not null`),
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
