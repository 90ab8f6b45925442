import { makePgArray } from 'drizzle-orm/pg-core';
import { drizzle, type PgRemoteDatabase } from 'drizzle-orm/pg-proxy';
import type {
  Driver,
  Parameter,
  Run,
  TransactionMode,
} from './drivers/driver.ts';
import { isPrepared } from './prepared.ts';

/** What query functions run on: a transaction, or `Database.db` outside one. */
export type Db = PgRemoteDatabase;

interface Handle {
  db: Db;
  run: Run;
}

function toParameter(value: unknown): Parameter {
  return Array.isArray(value) ? makePgArray(value) : (value as Parameter);
}

function createHandle(run: Run): Handle {
  const handle: Handle = {
    run,
    db: drizzle(
      async (text, values, method) => {
        const reuse = isPrepared(text);
        const rows = await handle.run({
          text,
          parameters: values.map(toParameter),
          asArrays: method === 'all',
          reuse,
          // Raw SQL is 'execute' too, with or without rows, but is never prepared.
          returnsNothing: reuse && method === 'execute',
        });
        return { rows };
      },
      { casing: 'snake_case' },
    ),
  };
  return handle;
}

export class Database {
  /** Never use this inside a transaction: on the embedded database it would wait for that transaction for ever. */
  readonly db: Db;
  readonly driver: Driver;
  // Drizzle ties a prepared query to its instance, so instances are kept and lent to each new transaction.
  readonly #idleHandles: Handle[] = [];

  constructor(driver: Driver) {
    this.driver = driver;
    this.db = createHandle(driver.run).db;
  }

  transaction<Result>(work: (db: Db) => Promise<Result>): Promise<Result> {
    return this.#inTransaction('write', work);
  }

  /** Several reads that see one moment. */
  snapshot<Result>(work: (db: Db) => Promise<Result>): Promise<Result> {
    return this.#inTransaction('snapshot', work);
  }

  /** This database as one transaction that is already open sees it. */
  within(run: Run): Database {
    return new Database({
      ...this.driver,
      run,
      transaction: (_mode, work) => work(run),
    });
  }

  #inTransaction<Result>(
    mode: TransactionMode,
    work: (db: Db) => Promise<Result>,
  ): Promise<Result> {
    return this.driver.transaction(mode, async (run) => {
      const handle = this.#idleHandles.pop() ?? createHandle(run);
      handle.run = run;
      try {
        const result = await work(handle.db);
        this.#idleHandles.push(handle);
        return result;
      } catch (error) {
        // Work that ran beside the failure may still be going, and must not reach another transaction.
        handle.run = () => Promise.reject(error);
        throw error;
      }
    });
  }
}
