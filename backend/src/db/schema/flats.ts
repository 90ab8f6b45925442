import type {
  Claim,
  FormerSelf,
  LedgerState,
  MemberAbsence,
  Room,
  RoomMove,
  SectionName,
  Stay,
  Wheel,
} from '@flatmate/core';
import { sql, type NotNull } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, jsonDocument, jsonText } from '../columns.ts';
import { users } from './accounts.ts';

/** A shared home. Every write locks this row, so a flat's changes happen one at a time. */
export const flats = pgTable(
  'flats',
  {
    id: uuid().primaryKey(),
    name: text().notNull(),
    currency: text().notNull(),
    currencyDecimals: integer().notNull(),
    timeZone: text().notNull(),
    inviteCode: text().notNull().unique(),
    adminId: uuid().notNull(),
    rooms: jsonText()
      .$type<Room[]>()
      .notNull()
      .default(sql`'[]'`),
    createdAt: instant().notNull(),
    revision: bigint({ mode: 'number' }).notNull(),
    /** The revision at which each section last changed. */
    sectionRevisions: jsonText().$type<Record<SectionName, number>>().notNull(),
    ledger: jsonText().$type<LedgerState>().notNull(),
    wheels: jsonText()
      .$type<Wheel[]>()
      .notNull()
      .default(sql`'[]'`),
    nextMidnightAt: instant().notNull(),
  },
  (table) => [index().on(table.nextMidnightAt)],
);
export type FlatRow = typeof flats.$inferSelect;

/** The flat that a row belongs to, and is erased with. */
export function flatReference(): NotNull<ReturnType<typeof uuid>> {
  return uuid()
    .notNull()
    .references(() => flats.id, { onDelete: 'cascade' });
}

/** Who lives or has lived in a flat. A leaver keeps the row, and with it their place and XP. */
export const memberships = pgTable(
  'memberships',
  {
    flatId: flatReference(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    joinOrder: integer().notNull(),
    status: text({ enum: ['active', 'left'] }).notNull(),
    joinedAt: instant().notNull(),
    xp: integer().notNull().default(0),
    choresCompleted: integer().notNull().default(0),
    /** Has never had an account. */
    nameOnly: boolean().notNull(),
    stays: jsonText().$type<Stay[]>().notNull(),
    absences: jsonText().$type<MemberAbsence[]>().notNull(),
    rooms: jsonText()
      .$type<RoomMove[]>()
      .notNull()
      .default(sql`'[]'`),
    payTo: text(),
    /** Earliest first. */
    formerSelves: jsonText()
      .$type<FormerSelf[]>()
      .notNull()
      .default(sql`'[]'`),
    claim: jsonDocument().$type<Claim>(),
    /** With it, a leaver who has no account claims their statement. */
    statementCode: text(),
    /** Set while the entries that name this person are being moved. The row then goes. */
    mergingInto: uuid(),
    /** Becomes admin when this member's last day has passed. */
    successorId: uuid(),
    /** By the admin's decision. Until their last day only the admin changes it, and afterwards they only read their statement. */
    removed: boolean().notNull().default(false),
    leftAt: instant(),
    /** The day on which a leaver's balance last reached zero. */
    settledOn: date(),
  },
  (table) => [
    primaryKey({ columns: [table.flatId, table.userId] }),
    index().on(table.userId),
    uniqueIndex('one_flat_at_a_time')
      .on(table.userId)
      .where(sql`status = 'active'`),
    uniqueIndex('statement_codes')
      .on(table.statementCode)
      .where(sql`statement_code is not null`),
    index('merges_under_way')
      .on(table.flatId)
      .where(sql`merging_into is not null`),
  ],
);
export type MembershipRow = typeof memberships.$inferSelect;
