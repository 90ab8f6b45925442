import type { Settings } from '../settings.ts';
import { Database } from './database.ts';

/** Loads only the driver that is used: the embedded one brings a whole PostgreSQL. */
export async function connect({
  databaseUrl,
  dataDir,
}: Pick<Settings, 'databaseUrl' | 'dataDir'>): Promise<Database> {
  if (databaseUrl !== undefined) {
    const { connectToPostgres } = await import('./drivers/postgres.ts');
    const { checkPostgres } = await import('./drivers/postgres-check.ts');
    await checkPostgres(databaseUrl);
    return new Database(connectToPostgres(databaseUrl));
  }
  const { openEmbedded } = await import('./drivers/embedded.ts');
  const { folderStore } = await import('./drivers/folder-store.ts');
  return new Database(await openEmbedded(folderStore(dataDir)));
}
