import { rm } from 'node:fs/promises';
import { findProblems } from '../cli/check.ts';
import type { Database } from '../db/database.ts';
import type { Run } from '../db/drivers/driver.ts';
import { databaseFailureOf } from '../db/failure.ts';
import {
  migrate,
  readMigrations,
  readSchemaVersion,
  type Migrations,
} from '../db/migrate.ts';
import { resendEverySection } from '../db/resend.ts';
import {
  isBeingServed,
  lacksEssentials,
  loadDump,
} from '../db/transfer/load.ts';
import { completeLedgers } from '../ledger/recount.ts';
import { OperatorError } from '../operator-error.ts';
import { readBackup, refusalOf, writeBackup } from './backup-file.ts';
import { backupPath } from './backup-folder.ts';
import { restorePhotos } from './photo-copies.ts';

interface Restore {
  file: string;
  dataDir: string;
  now: Date;
  /** Skips the audit, for a last backup whose totals were already wrong when it was made. */
  force?: boolean;
  migrations?: Migrations;
}

async function replaceWithBackup(
  database: Database,
  run: Run,
  { file, now, force, migrations = readMigrations() }: Restore,
): Promise<void> {
  const dump = await readBackup(file);
  await loadDump(run, dump, migrations).catch((error: unknown) => {
    throw databaseFailureOf(error)?.isTemporary === false
      ? refusalOf(
          file,
          'is damaged or incomplete: its rows do not fit together',
        )
      : error;
  });
  const hasNoCounts = dump.header.flatmateBackup === 1;
  if (hasNoCounts && !force && (await lacksEssentials(run))) {
    throw refusalOf(file, 'is incomplete: whole tables are missing');
  }
  await migrate(run, migrations);
  await completeLedgers(database.within(run).db);
  await restorePhotos(database.within(run).db, { file, force });
  // Phones may have seen revisions that the backup lacks; none has seen one this high.
  await resendEverySection(run, now.getTime());
  if (force) return;

  const [problem] = (await findProblems(database.within(run))).problems;
  if (problem !== undefined) {
    throw refusalOf(
      file,
      `fails the audit (${problem}). Use another backup, or add --force to take it as it is`,
    );
  }
}

/** Returns where the replaced data was saved, if there was any. */
export async function restoreBackup(
  database: Database,
  restore: Restore,
): Promise<string | null> {
  const { driver } = database;
  const { dataDir, now } = restore;
  if (await isBeingServed(driver.run)) {
    throw new OperatorError(
      'Stop every Flatmate server on this database first.',
    );
  }
  const replaced =
    (await readSchemaVersion(driver.run)) > 0
      ? backupPath(dataDir, 'before-restore', now)
      : null;
  if (replaced !== null) await writeBackup(database, replaced, now);
  try {
    await driver.transaction('write', (run) =>
      replaceWithBackup(database, run, restore),
    );
  } catch (error) {
    // After any other failure it is not certain that nothing was replaced.
    if (replaced !== null && error instanceof OperatorError) await rm(replaced);
    throw error;
  }
  return replaced;
}
