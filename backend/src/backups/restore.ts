import type { Database } from '../db/database.ts';
import {
  migrate,
  readMigrations,
  readSchemaVersion,
  type Migrations,
} from '../db/migrate.ts';
import { resendEverySection } from '../db/resend.ts';
import { isBeingServed, loadDump } from '../db/transfer/load.ts';
import { OperatorError } from '../operator-error.ts';
import { backupPath, readBackup, writeBackup } from './backup-file.ts';

/** Returns where the replaced data was saved, if there was any. */
export async function restoreBackup(
  database: Database,
  {
    file,
    dataDir,
    now,
    migrations = readMigrations(),
  }: { file: string; dataDir: string; now: Date; migrations?: Migrations },
): Promise<string | null> {
  const { driver } = database;
  if (await isBeingServed(driver.run)) {
    throw new OperatorError(
      'Stop every Flatmate server on this database first.',
    );
  }
  const dump = await readBackup(file);
  const replaced =
    (await readSchemaVersion(driver.run)) > 0
      ? backupPath(dataDir, 'before-restore', now)
      : null;
  if (replaced !== null) await writeBackup(database, replaced, now);
  await driver.transaction('write', async (run) => {
    await loadDump(run, dump, migrations);
    await migrate(run, migrations);
    // Phones may have seen revisions that the backup lacks; none has seen one this high.
    await resendEverySection(run, now.getTime());
  });
  return replaced;
}
