import { isIPv6 } from 'node:net';
import type { Surroundings } from '../app.module.ts';
import { upgradeDatabase } from '../backups/upgrade.ts';
import { startServer } from '../server.ts';
import { startUpkeep } from '../upkeep.ts';

export async function serve(surroundings: Surroundings): Promise<void> {
  const { settings, database, clock } = surroundings;
  // The handlers stay, since npm passes on a Ctrl-C that the terminal has already sent.
  const stopRequested = new Promise((resolve) =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  await upgradeDatabase(database, {
    dataDir: settings.dataDir,
    now: clock.now(),
  });
  const server = await startServer(surroundings);
  const stopUpkeep = startUpkeep(surroundings);

  const host = isIPv6(settings.host) ? `[${settings.host}]` : settings.host;
  console.log(`Flatmate is running at http://${host}:${server.port}/app/`);
  console.log(
    `Data folder: ${settings.dataDir}${settings.databaseUrl === undefined ? '' : ' (the database is PostgreSQL)'}`,
  );

  await stopRequested;
  await Promise.all([server.close(), stopUpkeep()]);
}
