import {
  ASSIGNMENTS,
  PASSES_ON,
  REPEATS_FROM,
  STARTER_NAMES,
  TURN_ENDINGS,
  type Chore,
  type UndoPoint,
} from '@flatmate/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, jsonDocument } from '../columns.ts';
import { scheduleColumns } from '../schedule-columns.ts';
import { flatReference } from './flats.ts';

/** A chore and its current turn. Only the due day is kept, so it reads the same after a change of time zone. */
export const chores = pgTable(
  'chores',
  {
    id: uuid().primaryKey(),
    flatId: flatReference(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    title: text().notNull(),
    starter: text({ enum: STARTER_NAMES }),
    xpValue: integer().notNull(),
    notes: text().notNull(),
    checklist: jsonDocument().$type<string[]>().notNull(),
    checkedSteps: jsonDocument().$type<number[]>().notNull(),
    ...scheduleColumns,
    dueDay: date(),
    movedFrom: date(),
    pause: jsonDocument().$type<Chore['pause']>(),
    repeatFrom: text({ enum: REPEATS_FROM }).notNull(),
    passesOn: text({ enum: PASSES_ON }).notNull(),
    assignment: text({ enum: ASSIGNMENTS }).notNull(),
    rotation: jsonDocument().$type<string[]>().notNull(),
    rotationIndex: integer().notNull(),
    turnBalances: jsonDocument().$type<Chore['turnBalances']>().notNull(),
    sharedRotationId: uuid(),
    /** One of the flat's `wheels`. */
    wheelId: uuid(),
    dealtFrom: date(),
    /** In a rotation these two are as of the last write; reading works them out again. */
    ownerId: uuid(),
    assigneeId: uuid(),
    isTaken: boolean().notNull(),
    inheritedOn: jsonDocument().$type<Chore['inheritedOn']>().notNull(),
    swap: jsonDocument().$type<Chore['swap']>(),
    handedOn: jsonDocument()
      .$type<Chore['handedOn']>()
      .notNull()
      .default(sql`'{}'`),
    keptOwnerId: uuid(),
    ownedUntil: jsonDocument()
      .$type<Chore['ownedUntil']>()
      .notNull()
      .default(sql`'{}'`),
    missed: jsonDocument().$type<Chore['missed']>(),
    turn: integer().notNull(),
    status: text({ enum: ['pending', 'done', 'archived'] }).notNull(),
    lastCompletion: jsonDocument().$type<Chore['lastCompletion']>(),
    undoBy: uuid(),
    createdBy: uuid().notNull(),
    /** When a one-off was done or skipped. */
    finishedAt: instant(),
    /** Set while the current turn's reminder has yet to be sent. */
    remindAt: instant(),
    remindedDay: date(),
    /** When its pause ends, or its turn is missed. */
    catchUpAt: instant(),
  },
  (table) => [
    index().on(table.flatId, table.status, table.finishedAt),
    index()
      .on(table.remindAt)
      .where(sql`remind_at is not null`),
    index()
      .on(table.catchUpAt)
      .where(sql`catch_up_at is not null`),
  ],
);

/** A turn that was done, skipped or missed. Undo deletes the row, so that it counts nowhere. */
export const choreCompletions = pgTable(
  'chore_completions',
  {
    id: uuid().primaryKey(),
    flatId: flatReference(),
    position: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    choreId: uuid()
      .notNull()
      .references(() => chores.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    turn: integer().notNull(),
    kind: text({ enum: TURN_ENDINGS }).notNull(),
    userId: uuid().notNull(),
    assigneeId: uuid(),
    ownerId: uuid(),
    recordedBy: uuid(),
    missedById: uuid(),
    isCover: boolean().notNull(),
    dueDay: date().notNull(),
    completedAt: instant().notNull(),
    daysLate: integer().notNull(),
    xpAwarded: integer().notNull(),
    undoPoint: jsonDocument().$type<UndoPoint>().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.choreId, table.turn),
    index().on(table.flatId, table.completedAt, table.position),
  ],
);
