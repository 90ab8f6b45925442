import type {
  ChoreCompletion,
  ChoreHistory,
  EffortTotal,
  UndoPoint,
} from '@flatmate/core';
import { and, desc, eq, getTableColumns, gte, lt, sql, sum } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { param, prepared } from '../prepared.ts';
import { choreCompletions } from '../schema/chores.ts';

const PAGE_SIZE = 50;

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
): Promise<(ChoreCompletion & { undoPoint: UndoPoint }) | undefined> {
  const [entry] = await byTurn(db, where);
  return entry;
}

export async function deleteCompletion(
  db: Db,
  { id }: { id: string },
): Promise<void> {
  await db.delete(choreCompletions).where(eq(choreCompletions.id, id));
}

function pageOf(
  rows: (ChoreCompletion & { position: number })[],
  cursorOf: (last: ChoreCompletion & { position: number }) => string,
): ChoreHistory {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    entries: rows.slice(0, PAGE_SIZE).map(({ position, ...entry }) => entry),
    next: last ? cursorOf(last) : null,
  };
}

/** Latest turn first. */
export async function listChoreHistory(
  db: Db,
  where: { choreId: string; before: string | undefined },
): Promise<ChoreHistory> {
  const rows = await db
    .select({ ...entryColumns, position })
    .from(choreCompletions)
    .where(
      and(
        eq(choreId, where.choreId),
        where.before ? lt(turn, Number(where.before)) : undefined,
      ),
    )
    .orderBy(desc(turn))
    .limit(PAGE_SIZE + 1);
  return pageOf(rows, (last) => String(last.turn));
}

/** Latest tap first. */
export async function listFlatHistory(
  db: Db,
  where: { flatId: string; before: string | undefined },
): Promise<ChoreHistory> {
  const [time, place] = where.before?.split('_').map(Number) ?? [];
  const rows = await db
    .select({ ...entryColumns, position })
    .from(choreCompletions)
    .where(
      and(
        eq(flatId, where.flatId),
        time === undefined
          ? undefined
          : sql`(${completedAt}, ${position}) < (${new Date(time).toISOString()}, ${place})`,
      ),
    )
    .orderBy(desc(completedAt), desc(position))
    .limit(PAGE_SIZE + 1);
  return pageOf(
    rows,
    (last) => `${Date.parse(last.completedAt)}_${last.position}`,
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
