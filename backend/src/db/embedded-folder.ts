import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

export const embeddedFolder = (dataDir: string): string =>
  join(dataDir, 'database');

export function hasEmbeddedFiles(dataDir: string): boolean {
  const folder = embeddedFolder(dataDir);
  return existsSync(folder) && readdirSync(folder).length > 0;
}
