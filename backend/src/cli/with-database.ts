import type { Surroundings } from '../app.module.ts';
import {
  backupFolder,
  latestBackup,
  sweepDrafts,
} from '../backups/backup-folder.ts';
import { systemClock } from '../clock.ts';
import { hasEmbeddedFiles } from '../db/embedded-folder.ts';
import { DamagedDatabase } from '../db/failure.ts';
import { readSchemaVersion } from '../db/migrate.ts';
import { connect } from '../db/open.ts';
import { OperatorError } from '../operator-error.ts';
import { readSettings, type Settings } from '../settings.ts';
import { describeDatabase, refuseWithoutPostgres } from './which-database.ts';

function restoreCommand({ dataDir }: Settings): string | undefined {
  const file = latestBackup(dataDir, systemClock.now())?.file;
  return file && `flatmate restore ${/\s/.test(file) ? `"${file}"` : file}`;
}

/** An empty server would look like lost accounts, and its backups would in time push out the good ones. */
function refuseEmptyBesideBackups(settings: Settings): void {
  const command = restoreCommand(settings);
  if (settings.databaseUrl !== undefined || command === undefined) return;
  throw new OperatorError(
    `The database is missing or empty, but there are backups. To start afresh, move ${backupFolder(settings.dataDir)} away. To bring the data back, run: ${command}`,
  );
}

export async function withDatabase(
  work: (surroundings: Surroundings) => Promise<void>,
  { isRestoring = false } = {},
): Promise<void> {
  const settings = readSettings(process.env);
  refuseWithoutPostgres(settings);
  sweepDrafts(settings.dataDir);
  // Asked first, so that no new folder stands in the way of moving the real one back.
  if (!isRestoring && !hasEmbeddedFiles(settings.dataDir)) {
    refuseEmptyBesideBackups(settings);
  }
  const database = await connect(settings).catch((error: unknown) => {
    if (!(error instanceof DamagedDatabase)) throw error;
    throw new OperatorError(
      `${error.message}. Move that folder away, then run: ${restoreCommand(settings) ?? 'flatmate restore <backup file>'}`,
    );
  });
  try {
    if (!isRestoring && (await readSchemaVersion(database.driver.run)) === 0) {
      refuseEmptyBesideBackups(settings);
    }
    console.log(`Database: ${describeDatabase(settings)}`);
    await work({ settings, database, clock: systemClock });
  } finally {
    await database.driver.close();
  }
}
