import {
  getTableColumns,
  sql,
  type Placeholder,
  type SQL,
  type Table,
} from 'drizzle-orm';
import type { Db } from './database.ts';

interface PreparedQuery<Result> {
  execute(values?: Record<string, unknown>): Promise<Result>;
  getQuery(): { sql: string };
}

export interface Preparable<Result> {
  prepare(name: string): PreparedQuery<Result>;
}

const preparedTexts = new Set<string>();

export function isPrepared(text: string): boolean {
  return preparedTexts.has(text);
}

/** A value that a `prepared` query is given when it runs. */
export const param: (name: string) => Placeholder = sql.placeholder;

/** `param` where Drizzle's types want SQL, as in `set`. The value is sent as it is: stringify JSON first. */
export function rawParam(name: string): SQL {
  return sql`${param(name)}`;
}

/** A `param` for each column, named after it, for inserting a whole row. */
export function rowParams<
  Source extends Table,
  Left extends keyof Source['$inferSelect'] = never,
>(
  table: Source,
  ...leftOut: Left[]
): Record<Exclude<keyof Source['$inferSelect'], Left>, Placeholder> {
  const names = Object.keys(getTableColumns(table)).filter(
    (name) => !leftOut.includes(name as Left),
  );
  return Object.fromEntries(
    names.map((name) => [name, param(name)]),
  ) as ReturnType<typeof rowParams<Source, Left>>;
}

/** For each column, a `param` that takes its field from the object given as `name`, so that none need be copied or merged. */
export function fieldParams<Source extends Table>(
  table: Source,
  name: string,
): Record<keyof Source['$inferSelect'], SQL> {
  const params = Object.entries(getTableColumns(table)).map(
    ([field, column]) => {
      const mapToDriverValue = (row: object): unknown =>
        column.mapToDriverValue(Reflect.get(row, field));
      return [field, sql`${sql.param(param(name), { mapToDriverValue })}`];
    },
  );
  return Object.fromEntries(params);
}

/** A query that is built and planned once. Building one costs more than running it, so hot paths use this. */
export function prepared<Result>(
  build: (db: Db) => Preparable<Result>,
): (db: Db, values: object) => Promise<Result> {
  const queries = new WeakMap<Db, PreparedQuery<Result>>();
  return (db, values) => {
    let query = queries.get(db);
    if (!query) {
      query = build(db).prepare('');
      queries.set(db, query);
      preparedTexts.add(query.getQuery().sql);
    }
    return query.execute(values as Record<string, unknown>);
  };
}
