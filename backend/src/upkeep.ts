import type { Surroundings } from './app.module.ts';
import { RoutineBackups } from './backups/routine-backups.ts';
import { MINUTE_MS } from './clock.ts';
import { listTables } from './db/migrate.ts';
import { checkpoint, vacuum } from './db/queries/upkeep.ts';
import { letOthersIn } from './let-others-in.ts';
import { logFailure } from './log.ts';
import { pruneExpired } from './prune-expired.ts';
import type { ClockCheck } from './timed-work/clock-check.ts';

const ROUNDS_AN_HOUR = 60;
/** Not the first, when the server is busy catching up. */
const THOROUGH_ROUND = 15;
const LAST_BACKUP_WITHIN_MS = 3_000;

/** One round of housekeeping. A PostgreSQL server checkpoints and vacuums by itself; the embedded one does neither. */
export async function tidyUp(
  surroundings: Surroundings,
  { thoroughly, clockCheck }: { thoroughly: boolean; clockCheck: ClockCheck },
): Promise<void> {
  const { database, settings } = surroundings;
  if (thoroughly) await pruneExpired(surroundings, clockCheck);
  if (settings.databaseUrl !== undefined) return;
  await checkpoint(database.db);
  if (!thoroughly) return;
  for (const table of await listTables(database.driver.run)) {
    await vacuum(database.db, { table });
    await letOthersIn();
  }
}

/** Tidies up every minute, thoroughly every hour, and backs up the embedded database. Returns how to stop. */
export function startUpkeep(
  surroundings: Surroundings,
  clockCheck: ClockCheck,
): () => Promise<void> {
  const { database, clock, settings } = surroundings;
  const backups =
    settings.databaseUrl === undefined
      ? new RoutineBackups(database, settings.dataDir)
      : null;
  const outOfTime = new AbortController();
  const backUp = async (): Promise<void> =>
    backups?.refresh(clock.now(), outOfTime.signal);

  let latest = Promise.resolve();
  const queue = (name: string, work: () => Promise<void>): void => {
    latest = latest.then(work).catch((error: unknown) => {
      if (!outOfTime.signal.aborted) logFailure(name, error);
    });
  };
  let rounds = 0;
  const queueRound = (): void => {
    const thoroughly = rounds++ % ROUNDS_AN_HOUR === THOROUGH_ROUND;
    queue('Upkeep', () => tidyUp(surroundings, { thoroughly, clockCheck }));
    queue('Backing up', async () => {
      if (backups?.isDue(clock.now())) await backUp();
    });
  };
  const timer = setInterval(queueRound, MINUTE_MS);
  queueRound();

  return () => {
    clearInterval(timer);
    setTimeout(() => outOfTime.abort(), LAST_BACKUP_WITHIN_MS).unref();
    queue('Backing up', backUp);
    return latest;
  };
}
