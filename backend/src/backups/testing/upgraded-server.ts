import { rmSync } from 'node:fs';
import { onTestFinished } from 'vitest';
import { readMigrations } from '../../db/migrate.ts';
import { loadDump } from '../../db/transfer/load.ts';
import {
  ApiClient,
  openEmptyDatabase,
  PASSWORD,
  START_TIME,
  startTestServer,
  temporaryFolder,
} from '../../testing/index.ts';
import { readBackup } from '../backup-file.ts';
import { listBackups } from '../backup-folder.ts';
import { upgradeDatabase } from '../upgrade.ts';
import { backupOf, recordOf } from './releases.ts';

/**
 * Today's server, started on a database as `version` left it. `prepare` may change the old rows first:
 * it gets `sql(text, ...parameters)`, which answers with rows.
 */
export async function upgradeFrom(
  version,
  {
    prepare = async (_sql): Promise<unknown> => null,
    migrations = readMigrations(),
  } = {},
) {
  const { database, dispose } = await openEmptyDatabase();
  onTestFinished(dispose);
  const sql = (text, ...parameters): Promise<any[]> =>
    database.driver.run({ text, parameters });
  const dump = await readBackup(backupOf(version));
  await database.driver.transaction('write', (run) =>
    loadDump(run, dump, migrations),
  );
  await prepare(sql);

  const dataDir = temporaryFolder();
  onTestFinished(() => rmSync(dataDir, { recursive: true }));
  const now = new Date(START_TIME);
  await upgradeDatabase(database, { dataDir, now, migrations });
  const server = await startTestServer({ database });
  onTestFinished(server.close);

  async function clientWith(token) {
    const client = new ApiClient(server.url, token);
    const { id, email, displayName, flatId } = await client.get('/me');
    return Object.assign(client, { id, email, name: displayName, flatId });
  }

  return {
    server,
    sql,
    backups: listBackups(dataDir),
    /** With the session that the release gave her. */
    ana: await clientWith(recordOf(version).token),
    async signIn(name) {
      const [{ email }] = await sql(
        'select email from users where display_name = $1',
        name,
      );
      const { token } = await server.stranger.post('/auth/login', {
        email,
        password: PASSWORD,
      });
      return clientWith(token);
    },
  };
}
