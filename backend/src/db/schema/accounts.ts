import type { Language } from '@flatmate/core';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';

/** A person. Without an e-mail address it is a deleted account, or a name from an imported file. */
export const users = pgTable('users', {
  id: uuid().primaryKey(),
  email: text().unique(),
  displayName: text().notNull(),
  passwordHash: text(),
  pushToken: text(),
  /** The last one that their app used, for what the server writes to them unasked. */
  language: text().$type<Language>().notNull().default('en'),
  imported: boolean().notNull().default(false),
  /** Its name is then empty. */
  deleted: boolean().notNull().default(false),
  createdAt: instant().notNull(),
});
export type UserRow = typeof users.$inferSelect;

/** A signed-in device. Its token works only while this row exists. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: instant().notNull(),
    /** The idempotency key with which it last changed the password. */
    passwordChangeKey: uuid(),
  },
  (table) => [index().on(table.userId)],
);
export type SessionRow = typeof sessions.$inferSelect;

/** The password resets that are under way. Anyone can ask for one, so a new code leaves the others valid. */
export const resetCodes = pgTable(
  'reset_codes',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    codeHash: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.codeHash] })],
);
export type ResetCodeRow = typeof resetCodes.$inferSelect;

/** Counts of guesses and sign-ups, kept here so that all servers share them. */
export const attempts = pgTable('attempts', {
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: instant().notNull(),
});

/** The answer that a write got, to give again when the write is repeated. */
export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: uuid().notNull(),
    key: uuid().notNull(),
    requestHash: text().notNull(),
    answer: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);
export type IdempotencyKeyRow = typeof idempotencyKeys.$inferSelect;

/** What all servers on a database share: their signing key, and how far upkeep has got. */
export const secrets = pgTable('secrets', {
  name: text().primaryKey(),
  value: text().notNull(),
});
