import { startOfDay, type Chore, type FinishedTurn } from '@flatmate/core';
import {
  and,
  count,
  eq,
  getTableColumns,
  gte,
  isNotNull,
  lte,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Db } from '../database.ts';
import {
  fieldParams,
  param,
  prepared,
  rawParam,
  rowParams,
} from '../prepared.ts';
import { choreCompletions, chores } from '../schema/chores.ts';

interface InFlat {
  flatId: string;
  timeZone: string;
}

/** `fireAt` is when the chore's current turn has its reminder, if it has one. */
interface ReminderTime {
  fireAt: string | null;
  now: string;
}

const { position, finishedAt, remindAt, remindedDay, ...choreColumns } =
  getTableColumns(chores);
const inFlat = eq(chores.flatId, param('flatId'));
const hasId = eq(chores.id, param('id'));
const isPending = sql`${chores.status} = 'pending'`;
const isDone = sql`${chores.status} = 'done'`;

/** Chores as they were last written. `settleChore` says whose turn it is now. */
function choresWhere<Values>(
  condition: SQL | undefined,
): (db: Db, where: InFlat & Values) => Promise<Chore[]> {
  const query = prepared((db) =>
    db
      .select(choreColumns)
      .from(chores)
      .where(and(inFlat, condition))
      .orderBy(position),
  );
  return async (db, where) =>
    (await query(db, where)).map((row) => ({
      ...row,
      dueAt: row.dueDay && startOfDay(row.dueDay, where.timeZone).toISOString(),
    }));
}

const choresById = choresWhere<{ id: string }>(hasId);

export async function findChore(
  db: Db,
  where: InFlat & { id: string },
): Promise<Chore | undefined> {
  const [chore] = await choresById(db, where);
  return chore;
}

/** Whatever their status, those that hold this id anywhere, and those whose last turn can be undone. */
export const listChoresNaming = choresWhere<{ userId: string }>(
  or(
    isNotNull(chores.undoBy),
    sql`strpos(${chores}::text, ${param('userId')}) > 0`,
  ),
);

export const listPendingChores = choresWhere(isPending);

/** Those that are open, and one-offs finished since a time. */
export const listVisibleChores = choresWhere<{ since: string }>(
  or(isPending, and(isDone, gte(finishedAt, param('since')))),
);

/** Finished one-offs too, since an undo can reopen them. */
export const listChoresInvolving = choresWhere<{ userId: string }>(
  and(
    or(isPending, isDone),
    or(
      eq(chores.assigneeId, param('userId')),
      sql`${chores.rotation} ? ${param('userId')}`,
    ),
  ),
);

const reminderIsDue = and(isNotNull(remindAt), lte(remindAt, param('now')));

export const listChoresToRemind = choresWhere<{ now: string }>(reminderIsDue);

const flatsToRemind = prepared((db) =>
  db.selectDistinct({ id: chores.flatId }).from(chores).where(reminderIsDue),
);

export async function listFlatIdsToRemind(
  db: Db,
  where: { now: string },
): Promise<string[]> {
  return (await flatsToRemind(db, where)).map(({ id }) => id);
}

const markReminded = prepared((db) =>
  db
    .update(chores)
    .set({ remindAt: null, remindedDay: chores.dueDay })
    .where(and(inFlat, reminderIsDue)),
);

export async function markChoresReminded(
  db: Db,
  where: { flatId: string; now: string },
): Promise<void> {
  await markReminded(db, where);
}

const pendingCount = prepared((db) =>
  db.select({ total: count() }).from(chores).where(and(inFlat, isPending)),
);

export async function countPendingChores(
  db: Db,
  where: { flatId: string },
): Promise<number> {
  const [row] = await pendingCount(db, where);
  return row?.total ?? 0;
}

const insert = prepared((db) =>
  db
    .insert(chores)
    .values(rowParams(chores, 'position', 'finishedAt', 'remindedDay')),
);

export async function insertChore(
  db: Db,
  { chore, fireAt, now }: { chore: Chore } & ReminderTime,
): Promise<void> {
  const isAhead = fireAt !== null && fireAt > now;
  await insert(db, { ...chore, remindAt: isAhead ? fireAt : null });
}

const given = fieldParams(chores, 'chore');
const isGiven = eq(chores.id, given.id);
const setFromParams = (
  ...names: (keyof Chore & keyof typeof given)[]
): Record<string, SQL> =>
  Object.fromEntries(names.map((name) => [name, given[name]]));

const fireAt = sql`${param('fireAt')}::timestamptz`;

/** What finishing a turn changes. */
const turnChanges = {
  ...setFromParams('dueDay', 'rotationIndex', 'turnBalances', 'inheritedOn'),
  ...setFromParams('ownerId', 'assigneeId', 'swap', 'isTaken', 'checkedSteps'),
  ...setFromParams('turn', 'status', 'lastCompletion', 'undoBy'),
  // A change after 09:00 neither sends a late reminder nor loses one that is about to go.
  remindAt: sql`case
    when ${remindedDay} is distinct from ${given.dueDay}::date
      and (${fireAt} > ${param('now')}::timestamptz or ${fireAt} = ${remindAt})
    then ${fireAt} end`,
};

const update = prepared((db) =>
  db
    .update(chores)
    .set({
      ...turnChanges,
      ...setFromParams('title', 'xpValue', 'notes', 'checklist', 'createdBy'),
      ...setFromParams('frequency', 'interval', 'weekdays', 'weeksOfMonth'),
      ...setFromParams('dayOfMonth', 'repeatFrom', 'passesOn'),
      ...setFromParams('assignment', 'rotation', 'sharedRotationId'),
    })
    .where(isGiven),
);

export async function updateChore(
  db: Db,
  saving: { chore: Chore } & ReminderTime,
): Promise<void> {
  await update(db, saving);
}

const finish = prepared((db) => {
  const { position, ...entryParams } = fieldParams(choreCompletions, 'entry');
  const entry = db.$with('entry').as(
    db.insert(choreCompletions).values({
      ...entryParams,
      id: param('id'),
      flatId: given.flatId,
      undoPoint: param('undoPoint'),
    }),
  );
  return db
    .with(entry)
    .update(chores)
    .set({ ...turnChanges, finishedAt: rawParam('finishedAt') })
    .where(isGiven);
});

/** Writes the history entry and advances the chore, in one statement. */
export async function recordTurn(
  db: Db,
  turn: { id: string } & FinishedTurn & ReminderTime,
): Promise<void> {
  const { chore, entry } = turn;
  const finishedAt = chore.status === 'done' ? entry.completedAt : null;
  await finish(db, { finishedAt, ...turn });
}
