import { ASSIGNMENTS, type Chore, type UndoPoint } from '@flatmate/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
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
    xpValue: integer().notNull(),
    ...scheduleColumns,
    assignment: text({ enum: ASSIGNMENTS }).notNull(),
    rotation: jsonDocument().$type<string[]>().notNull(),
    rotationIndex: integer().notNull(),
    sharedRotationId: uuid(),
    assigneeId: uuid(),
    swap: jsonDocument().$type<Chore['swap']>(),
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
  },
  (table) => [
    index().on(table.flatId, table.status, table.finishedAt),
    index()
      .on(table.remindAt)
      .where(sql`remind_at is not null`),
  ],
);

/** A turn that was done or skipped. Undo deletes the row, so that it counts nowhere. */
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
    kind: text({ enum: ['done', 'skipped'] }).notNull(),
    userId: uuid().notNull(),
    assigneeId: uuid(),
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
