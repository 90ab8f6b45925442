import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { embeddedFolder } from '../db/embedded-folder.ts';
import { OperatorError } from '../operator-error.ts';
import type { Settings } from '../settings.ts';

const markerIn = (dataDir: string): string => join(dataDir, 'uses-postgresql');

/** Without the user, the password or any option. */
export function describeDatabase({ databaseUrl, dataDir }: Settings): string {
  if (databaseUrl === undefined) {
    return `embedded, in ${embeddedFolder(dataDir)}`;
  }
  return `PostgreSQL at ${databaseUrl.replace(/^\w+:\/\/([^/?]*@)?|\?.*/g, '')}`;
}

export function rememberPostgres(settings: Settings): void {
  if (settings.databaseUrl === undefined) return;
  try {
    mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 });
    writeFileSync(
      markerIn(settings.dataDir),
      `${describeDatabase(settings)}\n`,
    );
  } catch {
    // PostgreSQL needs no data folder, and one that cannot be written holds no embedded database either.
  }
}

/** A command that lacks the server's environment would work on a leftover or an empty embedded database. */
export function refuseWithoutPostgres({
  databaseUrl,
  dataDir,
}: Settings): void {
  const marker = markerIn(dataDir);
  if (databaseUrl !== undefined || !existsSync(marker)) return;
  throw new OperatorError(
    `The data of ${dataDir} is in ${readFileSync(marker, 'utf8').trim()}, but DATABASE_URL is not set. Set it as the server has it.
To go back to the embedded database: run "flatmate backup back.jsonl.gz" with DATABASE_URL, delete ${marker}, then run "flatmate restore back.jsonl.gz" without it.`,
  );
}
