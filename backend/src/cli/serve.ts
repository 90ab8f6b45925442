import type { Surroundings } from '../app.module.ts';
import { upgradeDatabase } from '../backups/upgrade.ts';
import { startServer } from '../server.ts';
import { startUpkeep } from '../upkeep.ts';
import { bannerOf } from './banner.ts';
import { rememberPostgres } from './which-database.ts';

/** Docker kills after ten seconds. */
const STOP_WITHIN_MS = 9_000;

/** Whatever was answered is on disk already, and the rest is rolled back at the next start. */
function giveUpWaiting(): never {
  console.error('Stopped without waiting for unfinished work.');
  process.exit(0);
}

export async function serve(surroundings: Surroundings): Promise<void> {
  const { settings, database, clock } = surroundings;
  // The handlers stay, since npm passes on a Ctrl-C that the terminal has already sent.
  const stopRequested = new Promise((resolve) =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  ).then(() => setTimeout(giveUpWaiting, STOP_WITHIN_MS).unref());
  await upgradeDatabase(database, {
    dataDir: settings.dataDir,
    now: clock.now(),
  });
  rememberPostgres(settings);
  database.driver.limitWaits?.();
  const server = await startServer(surroundings);
  console.log(await bannerOf(surroundings, server.port));
  const stopUpkeep = startUpkeep(surroundings, server.clockCheck);

  await stopRequested;
  await server.close();
  await stopUpkeep();
}
