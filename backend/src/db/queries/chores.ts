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

export interface ChoreToSave {
  chore: Chore;
  /** When its current turn has its reminder, if it has one. */
  fireAt: string | null;
  catchUpAt: string | null;
  now: string;
}

const {
  position,
  finishedAt,
  remindAt,
  remindedDay,
  catchUpAt,
  ...choreColumns
} = getTableColumns(chores);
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

export const listChoresOnWheels = choresWhere(
  and(isPending, isNotNull(chores.wheelId)),
);

const isBehind = and(isNotNull(catchUpAt), lte(catchUpAt, param('now')));

export const listChoresToCatchUp = choresWhere<{ now: string }>(isBehind);

const flatsToCatchUp = prepared((db) =>
  db.selectDistinct({ id: chores.flatId }).from(chores).where(isBehind),
);

export async function listFlatIdsToCatchUp(
  db: Db,
  where: { now: string },
): Promise<string[]> {
  return (await flatsToCatchUp(db, where)).map(({ id }) => id);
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
  { chore, fireAt, catchUpAt, now }: ChoreToSave,
): Promise<void> {
  const isAhead = fireAt !== null && fireAt > now;
  await insert(db, { ...chore, catchUpAt, remindAt: isAhead ? fireAt : null });
}

type Field = keyof typeof choreColumns;

/** What finishing a turn changes. */
// prettier-ignore
const TURN_FIELDS: Field[] = [
  'dueDay', 'movedFrom', 'pause', 'dealtFrom', 'rotationIndex', 'turnBalances', 'inheritedOn',
  'ownerId', 'assigneeId', 'keptOwnerId', 'ownedUntil', 'missed', 'swap', 'isTaken',
  'handedOn', 'checkedSteps', 'turn', 'status', 'lastCompletion', 'undoBy',
];
const EDITED_FIELDS = (Object.keys(choreColumns) as Field[]).filter(
  (field) => field !== 'id' && field !== 'flatId',
);

function changesTo(
  fields: Field[],
  valueOf: (field: Field) => SQL,
  instantOf: (name: Exclude<keyof ChoreToSave, 'chore'>) => SQL,
): Record<string, SQL> {
  const fireAt = instantOf('fireAt');
  return {
    ...Object.fromEntries(fields.map((field) => [field, valueOf(field)])),
    catchUpAt: instantOf('catchUpAt'),
    // A change after 09:00 neither sends a late reminder nor loses one that is about to go.
    remindAt: sql`case
      when ${remindedDay} is distinct from ${valueOf('dueDay')}::date
        and (${fireAt} > ${instantOf('now')} or ${fireAt} = ${remindAt})
      then ${fireAt} end`,
  };
}

const givenField = (field: Field): SQL =>
  sql.raw(`(given->'chore'->>'${field}')::${choreColumns[field].getSQLType()}`);

const update = prepared((db) =>
  db
    .update(chores)
    .set(
      changesTo(EDITED_FIELDS, givenField, (name) =>
        sql.raw(`(given->>'${name}')::timestamptz`),
      ),
    )
    .from(sql`jsonb_array_elements(${param('rows')}::text::jsonb) as given`)
    .where(and(inFlat, eq(chores.id, givenField('id')))),
);

/** One statement, however many there are: the embedded database holds up every flat while it works. */
export async function updateChores(
  db: Db,
  { flatId, rows }: { flatId: string; rows: ChoreToSave[] },
): Promise<void> {
  await update(db, { flatId, rows: JSON.stringify(rows) });
}

const finish = prepared((db) => {
  const given = fieldParams(chores, 'chore');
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
    .set({
      ...changesTo(
        TURN_FIELDS,
        (field) => given[field],
        (name) => sql`${param(name)}::timestamptz`,
      ),
      finishedAt: rawParam('finishedAt'),
    })
    .where(eq(chores.id, given.id));
});

/** Writes the history entry and advances the chore, in one statement. */
export async function recordTurn(
  db: Db,
  turn: { id: string } & FinishedTurn & ChoreToSave,
): Promise<void> {
  const { chore, entry } = turn;
  const finishedAt = chore.status === 'done' ? entry.completedAt : null;
  await finish(db, { finishedAt, ...turn });
}
