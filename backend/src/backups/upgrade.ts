import type { Database } from '../db/database.ts';
import {
  migrate,
  readMigrations,
  readSchemaVersion,
  refuseNewerVersion,
  type Migrations,
} from '../db/migrate.ts';
import { resendEverySection } from '../db/resend.ts';
import { completeLedgers } from '../ledger/recount.ts';
import { writeBackup } from './backup-file.ts';
import { backupPath } from './backup-folder.ts';

/** Brings the schema up to date, saving any existing data first. */
export async function upgradeDatabase(
  database: Database,
  {
    dataDir,
    now,
    migrations = readMigrations(),
  }: { dataDir: string; now: Date; migrations?: Migrations },
): Promise<void> {
  const version = await readSchemaVersion(database.driver.run);
  refuseNewerVersion('This database', version, migrations);
  if (version === migrations.length) return;
  if (version > 0) {
    await writeBackup(
      database,
      backupPath(dataDir, 'before-migration', now),
      now,
      // It is the way back, and the first release reads no other format.
      { format: version === 1 ? 1 : 2 },
    );
  }
  await database.driver.transaction('write', async (run) => {
    await migrate(run, migrations);
    await completeLedgers(database.within(run).db);
    // What phones hold has the earlier release's sections and fields.
    await resendEverySection(run);
  });
}
