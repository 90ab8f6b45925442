import { statSync } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { HOUR_MS, MINUTE_MS } from '../clock.ts';
import type { Database } from '../db/database.ts';
import { readWriteCounter } from '../db/queries/upkeep.ts';
import { writeWhole } from './backup-file.ts';
import { backupPath } from './backup-folder.ts';
import { copyPhotos, prunePhotos } from './photo-copies.ts';
import { listRoutineBackups, thinOutBackups } from './retention.ts';
import { backUpInPieces } from './running-backup.ts';

/** A backup takes the server's time and wears the disk, so the larger it is, the longer the pause after it. */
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
    const { parts, photoIds } = await backUpInPieces(database, now, signal);
    if (!(await copyPhotos(database.db, { dataDir, photoIds }, signal))) {
      return this.refresh(now, signal);
    }
    await writeWhole(backupPath(dataDir, 'daily', now), (openDraft) =>
      pipeline(parts, openDraft(), { signal }),
    );
    this.#savedWrites = writes;
    thinOutBackups(dataDir, now);
    await prunePhotos(dataDir);
  }
}
