import type { Run, Statement, TransactionMode } from './driver.ts';

const BEGIN: Record<TransactionMode, string> = {
  write: 'begin read write',
  snapshot: 'begin isolation level repeatable read read only',
};

/** Runs `work` between begin and commit, on a connection that nothing else is using. */
export async function transact<Result>(
  connection: Run,
  mode: TransactionMode,
  work: (run: Run) => Promise<Result>,
): Promise<Result> {
  const failures: unknown[] = [];
  const run: Run = <Row>(statement: Statement) => {
    const rows = connection<Row>(statement);
    rows.catch((error: unknown) => failures.push(error));
    return rows;
  };
  try {
    // Not awaited, so that it travels together with the first statement.
    void run({ text: BEGIN[mode], reuse: true });
    const result = await work(run);
    // After a failed statement PostgreSQL answers a commit by rolling back, without an error.
    if (failures.length > 0) throw failures[0];
    await connection({ text: 'commit', reuse: true });
    return result;
  } catch (error) {
    await connection({ text: 'rollback', reuse: true });
    throw error;
  }
}
