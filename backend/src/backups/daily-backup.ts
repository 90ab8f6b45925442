import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Database } from '../db/database.ts';
import { backupFolder, backupPath, writeBackup } from './backup-file.ts';

const DAILY_BACKUPS_KEPT = 14;

/** Makes the UTC day's backup unless it exists, and drops the oldest. */
export async function keepDailyBackup(
  database: Database,
  { dataDir, now }: { dataDir: string; now: Date },
): Promise<void> {
  const folder = backupFolder(dataDir);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const daily = (await readdir(folder))
    .filter((name) => name.startsWith('daily-'))
    .sort();
  const whole = daily.filter((name) => name.endsWith('.gz'));
  if (whole.some((name) => name.includes(now.toISOString().slice(0, 10)))) {
    return;
  }
  await writeBackup(database, backupPath(dataDir, 'daily', now), now);
  const kept = whole.slice(1 - DAILY_BACKUPS_KEPT);
  for (const name of daily) {
    if (!kept.includes(name)) await rm(join(folder, name));
  }
}
