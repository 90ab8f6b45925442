import type { Surroundings } from '../app.module.ts';
import type { Database } from '../db/database.ts';
import {
  readMigrations,
  readSchemaVersion,
  refuseNewerVersion,
} from '../db/migrate.ts';
import { listFlatIds } from '../db/queries/flats.ts';
import { listXpMismatches } from '../db/queries/xp.ts';
import { checkLedger } from '../ledger/ledger-check.ts';
import { findMailProblems } from '../mail/relay-check.ts';
import { OperatorError } from '../operator-error.ts';

/** Where a stored total differs from what its records add up to. */
export async function findProblems(
  database: Database,
): Promise<{ flatCount: number; problems: string[] }> {
  const flatIds = await listFlatIds(database.db);
  const problems: string[] = [];
  for (const flatId of flatIds) {
    const found = await database.snapshot(async (db) => [
      ...(await checkLedger(db, { flatId })),
      ...(await listXpMismatches(db, { flatId })).map(
        ({ userId, stored, earned }) =>
          `${userId} has ${stored} XP, but earned ${earned}`,
      ),
    ]);
    problems.push(...found.map((problem) => `Flat ${flatId}: ${problem}`));
  }
  return { flatCount: flatIds.length, problems };
}

export async function check({
  database,
  settings,
}: Surroundings): Promise<void> {
  const migrations = readMigrations();
  const version = await readSchemaVersion(database.driver.run);
  refuseNewerVersion('This database', version, migrations);
  if (version < migrations.length) {
    throw new OperatorError(
      'This database is empty or out of date. Run "flatmate migrate" first.',
    );
  }
  const { flatCount, problems } = await findProblems(database);
  if (problems.length === 0) {
    console.log(
      `Checked ${flatCount} ${flatCount === 1 ? 'flat' : 'flats'}: balances, payment plans and XP match their records.`,
    );
  }
  problems.push(...(await findMailProblems(settings)));
  if (problems.length > 0) throw new OperatorError(problems.join('\n'));
}
