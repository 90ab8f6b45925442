import type { Surroundings } from './app.module.ts';
import { keepDailyBackup } from './backups/daily-backup.ts';
import { MINUTE_MS } from './clock.ts';
import { listTables } from './db/migrate.ts';
import { checkpoint, deleteExpired, vacuum } from './db/queries/upkeep.ts';
import { letOthersIn } from './let-others-in.ts';
import { logFailure } from './log.ts';

const ROUNDS_AN_HOUR = 60;

/** One round of housekeeping. A PostgreSQL server checkpoints and vacuums by itself; the embedded one does neither. */
export async function tidyUp(
  { database, clock, settings }: Surroundings,
  { thoroughly }: { thoroughly: boolean },
): Promise<void> {
  const now = clock.now();
  if (thoroughly) {
    await database.transaction((db) =>
      deleteExpired(db, { now: now.toISOString() }),
    );
  }
  if (settings.databaseUrl !== undefined) return;
  await checkpoint(database.db);
  if (!thoroughly) return;
  await keepDailyBackup(database, { dataDir: settings.dataDir, now });
  for (const table of await listTables(database.driver.run)) {
    await vacuum(database.db, { table });
    await letOthersIn();
  }
}

/** Tidies up every minute, and thoroughly at the start and every hour. Returns how to stop. */
export function startUpkeep(surroundings: Surroundings): () => Promise<void> {
  let rounds = 0;
  let latest = Promise.resolve();
  const queueRound = (): void => {
    const thoroughly = rounds++ % ROUNDS_AN_HOUR === 0;
    latest = latest
      .then(() => tidyUp(surroundings, { thoroughly }))
      .catch((error: unknown) => logFailure('Upkeep', error));
  };
  const timer = setInterval(queueRound, MINUTE_MS);
  queueRound();
  return () => {
    clearInterval(timer);
    return latest;
  };
}
