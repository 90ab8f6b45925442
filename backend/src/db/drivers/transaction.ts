import { databaseFailureOf } from '../failure.ts';
import type { Run, Statement, TransactionMode } from './driver.ts';

const ABORTED = '25P02';

const BEGIN: Record<TransactionMode, string> = {
  write: 'begin read write',
  snapshot: 'begin isolation level repeatable read read only',
};

/**
 * Runs `work` between begin and commit, on a connection that nothing else is using and that keeps statements in order.
 * Writes travel with the next read or with the commit, since a round trip costs more than most statements.
 */
export async function transact<Result>(
  connection: Run,
  mode: TransactionMode,
  work: (run: Run) => Promise<Result>,
): Promise<Result> {
  const failures: unknown[] = [];
  const run: Run = <Row>(statement: Statement) => {
    const rows = connection<Row>(statement);
    rows.catch((error: unknown) => failures.push(error));
    return statement.returnsNothing ? Promise.resolve([]) : rows;
  };
  try {
    await run({ text: BEGIN[mode], reuse: true, returnsNothing: true });
    const result = await work(run);
    await run({ text: 'commit', reuse: true });
    // After a failed statement PostgreSQL answers a commit by rolling back, without an error.
    if (failures.length > 0) throw failures[0];
    return result;
  } catch (error) {
    await connection({ text: 'rollback', reuse: true });
    // Whatever follows the first failure only says that the transaction is aborted.
    throw databaseFailureOf(error)?.code === ABORTED ? failures[0] : error;
  }
}
