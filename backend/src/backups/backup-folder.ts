import { existsSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

const OCCASIONS = [
  'daily',
  'weekly',
  'monthly',
  'manual',
  'before-migration',
  'before-restore',
] as const;
export type Occasion = (typeof OCCASIONS)[number];

const NAME = String.raw`^(${OCCASIONS.join('|')})-(\d{4}-\d\d-\d\dT\d\d)(\d\d)(\d\d\.\d{3}Z)\.jsonl\.gz`;
const BACKUP_NAME = new RegExp(`${NAME}$`);
const DRAFT_NAME = new RegExp(String.raw`${NAME}\.(?<writer>[\w-]+)\.partial$`);

export interface Backup {
  file: string;
  occasion: Occasion;
  madeAt: Date;
}

export const backupFolder = (dataDir: string): string =>
  join(dataDir, 'backups');

export function backupPath(
  dataDir: string,
  occasion: Occasion,
  madeAt: Date,
): string {
  return join(
    backupFolder(dataDir),
    `${occasion}-${madeAt.toISOString().replaceAll(':', '')}.jsonl.gz`,
  );
}

export const draftOf = (file: string): string =>
  `${file}.${process.pid}.partial`;

function namesIn(dataDir: string): string[] {
  const folder = backupFolder(dataDir);
  return existsSync(folder) ? readdirSync(folder) : [];
}

/** Latest first. Only files that Flatmate named count: the rest are the operator's. */
export function listBackups(dataDir: string): Backup[] {
  return namesIn(dataDir)
    .flatMap((name) => {
      const [, occasion, ...time] = BACKUP_NAME.exec(name) ?? [];
      const backup = {
        file: join(backupFolder(dataDir), name),
        occasion: occasion as Occasion,
        madeAt: new Date(time.join(':')),
      };
      return Number.isNaN(backup.madeAt.getTime()) ? [] : backup;
    })
    .sort((a, b) => b.madeAt.getTime() - a.madeAt.getTime());
}

/** One that a wrong clock dated in the future, or that holds what a restore threw out, is only a last resort. */
export function latestBackup(dataDir: string, now: Date): Backup | undefined {
  const backups = listBackups(dataDir);
  return (
    backups.find(
      ({ occasion, madeAt }) => madeAt <= now && occasion !== 'before-restore',
    ) ?? backups[0]
  );
}

function isAnotherProcess(id: number): boolean {
  try {
    return id !== process.pid && process.kill(id, 0);
  } catch {
    return false;
  }
}

/** Removes what killed processes left half written. Call it before this process writes any backup. */
export function sweepDrafts(dataDir: string): void {
  for (const name of namesIn(dataDir)) {
    const writer = DRAFT_NAME.exec(name)?.groups?.['writer'];
    if (writer !== undefined && !isAnotherProcess(Number(writer))) {
      rmSync(join(backupFolder(dataDir), name), { force: true });
    }
  }
}
