import {
  required,
  type ChoreCompletion,
  type EffortTotal,
  type StoredTurn,
} from '@flatmate/core';
import {
  and,
  desc,
  eq,
  getTableColumns,
  gte,
  sql,
  sum,
  type SQL,
} from 'drizzle-orm';
import type { Db } from '../database.ts';
import { param, prepared, rowParams } from '../prepared.ts';
import { choreCompletions } from '../schema/chores.ts';
import { replacePerson, type Pair } from './merges.ts';

const PAGE_SIZE = 50;
const PERSON_FIELDS = [
  'userId',
  'assigneeId',
  'ownerId',
  'recordedBy',
  'missedById',
] as const;

const { flatId, position, undoPoint, ...entryColumns } =
  getTableColumns(choreCompletions);
const { choreId, turn, completedAt, userId, assigneeId, xpAwarded } =
  entryColumns;

const byTurn = prepared((db) =>
  db
    .select({ ...entryColumns, undoPoint })
    .from(choreCompletions)
    .where(and(eq(choreId, param('choreId')), eq(turn, param('turn')))),
);

export async function findCompletion(
  db: Db,
  where: { choreId: string; turn: number },
): Promise<StoredTurn | undefined> {
  const [entry] = await byTurn(db, where);
  return entry;
}

const insert = prepared((db) =>
  db.insert(choreCompletions).values(rowParams(choreCompletions, 'position')),
);

export async function insertCompletions(
  db: Db,
  { flatId, turns }: { flatId: string; turns: StoredTurn[] },
): Promise<void> {
  for (const turn of turns) await insert(db, { ...turn, flatId });
}

/** That turn's, and any later one's. */
export async function deleteCompletionsFrom(
  db: Db,
  where: { choreId: string; turn: number },
): Promise<void> {
  await db
    .delete(choreCompletions)
    .where(and(eq(choreId, where.choreId), gte(turn, where.turn)));
}

export async function updateCompletion(
  db: Db,
  { id, ...changes }: { id: string } & Partial<StoredTurn>,
): Promise<void> {
  await db
    .update(choreCompletions)
    .set(changes)
    .where(eq(choreCompletions.id, id));
}

export async function moveCompletions(db: Db, pair: Pair): Promise<void> {
  for (const field of PERSON_FIELDS) {
    await replacePerson(db, choreCompletions, field, pair);
  }
}

type PlacedCompletion = ChoreCompletion & { position: number };

export interface CompletionPage {
  entries: ChoreCompletion[];
  /** The last of them, unless no older one follows. */
  next: PlacedCompletion | null;
}

async function pageOf(
  db: Db,
  condition: SQL | undefined,
  ...order: SQL[]
): Promise<CompletionPage> {
  const rows = await db
    .select({ ...entryColumns, position })
    .from(choreCompletions)
    .where(condition)
    .orderBy(...order)
    .limit(PAGE_SIZE + 1);
  return {
    entries: rows.slice(0, PAGE_SIZE).map(({ position, ...entry }) => entry),
    next: rows.length > PAGE_SIZE ? required(rows[PAGE_SIZE - 1]) : null,
  };
}

/** Latest turn first. */
export function listChoreHistory(
  db: Db,
  {
    before,
    ...where
  }: { choreId: string; before: Pick<PlacedCompletion, 'turn'> | null },
): Promise<CompletionPage> {
  const isOlder = before ? sql`${turn} < ${before.turn}::bigint` : undefined;
  return pageOf(db, and(eq(choreId, where.choreId), isOlder), desc(turn));
}

/** Latest tap first. */
export function listFlatHistory(
  db: Db,
  {
    before,
    ...where
  }: {
    flatId: string;
    before: Pick<PlacedCompletion, 'completedAt' | 'position'> | null;
  },
): Promise<CompletionPage> {
  const isOlder = before
    ? sql`(${completedAt}, ${position}) < (${before.completedAt}, ${before.position})`
    : undefined;
  return pageOf(
    db,
    and(eq(flatId, where.flatId), isOlder),
    desc(completedAt),
    desc(position),
  );
}

export function sumEfforts(
  db: Db,
  where: { flatId: string; since: string },
): Promise<EffortTotal[]> {
  return db
    .select({ userId, assigneeId, xp: sum(xpAwarded).mapWith(Number) })
    .from(choreCompletions)
    .where(and(eq(flatId, where.flatId), gte(completedAt, where.since)))
    .groupBy(userId, assigneeId);
}
