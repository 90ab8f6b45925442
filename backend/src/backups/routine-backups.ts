import { statSync } from 'node:fs';
import { HOUR_MS, MINUTE_MS } from '../clock.ts';
import type { Database } from '../db/database.ts';
import { readWriteCounter } from '../db/queries/upkeep.ts';
import { writeBackup } from './backup-file.ts';
import { backupPath } from './backup-folder.ts';
import { listRoutineBackups, thinOutBackups } from './retention.ts';

/** A backup holds up the embedded database and wears the disk, so the larger it is, the longer the pause after it. */
const BYTES_PER_MINUTE_OF_PAUSE = 20_000;

/** Keeps the day's backup close behind the data. */
export class RoutineBackups {
  #savedWrites: string | null = null;

  constructor(
    private readonly database: Database,
    private readonly dataDir: string,
  ) {}

  isDue(now: Date): boolean {
    const [latest] = listRoutineBackups(this.dataDir, now);
    if (!latest) return true;
    const minutes = statSync(latest.file).size / BYTES_PER_MINUTE_OF_PAUSE;
    const pause = Math.min(minutes * MINUTE_MS, HOUR_MS);
    return now.getTime() - latest.madeAt.getTime() >= pause;
  }

  /** Does nothing if nothing has been written since the last time. */
  async refresh(now: Date, signal?: AbortSignal): Promise<void> {
    const { database, dataDir } = this;
    const writes = await readWriteCounter(database.db);
    if (writes === this.#savedWrites) return;
    await writeBackup(database, backupPath(dataDir, 'daily', now), now, {
      signal,
    });
    this.#savedWrites = writes;
    thinOutBackups(dataDir, now);
  }
}
