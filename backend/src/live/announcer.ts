import { EventEmitter } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import {
  Injectable,
  type OnApplicationShutdown,
  type OnModuleInit,
} from '@nestjs/common';
import { Database } from '../db/database.ts';
import { logFailure } from '../log.ts';
import type { Announcement } from './announcement.ts';

/** PostgreSQL takes less than 8,000 bytes in one notification. */
const MAX_BATCH_BYTES = 7_500;
/** Under load, announcements gather this long and share a notification. */
const GATHER_MS = 5;

/** Carries announcements to this server's listeners at once, and to other servers through the database. */
@Injectable()
export class Announcer
  extends EventEmitter<{ announcement: [Announcement]; gap: [] }>
  implements OnModuleInit, OnApplicationShutdown
{
  readonly #outbox: string[] = [];
  #sending: Promise<void> | null = null;

  constructor(private readonly database: Database) {
    super();
  }

  async onModuleInit(): Promise<void> {
    await this.database.driver.listen({
      onMessage: (batch) => {
        for (const announcement of JSON.parse(batch) as Announcement[]) {
          this.emit('announcement', announcement);
        }
      },
      onGap: () => this.emit('gap'),
    });
  }

  announce(announcement: Announcement): void {
    this.emit('announcement', announcement);
    this.#outbox.push(JSON.stringify(announcement));
    this.#sending ??= this.#sendOutbox();
  }

  async onApplicationShutdown(): Promise<void> {
    await this.#sending;
  }

  // Not sent inside the write: NOTIFY there would make all flats' commits wait for each other.
  async #sendOutbox(): Promise<void> {
    while (this.#outbox.length > 0) {
      let bytes = 0;
      const overflow = this.#outbox.findIndex(
        (text) => (bytes += Buffer.byteLength(text) + 1) > MAX_BATCH_BYTES,
      );
      const batch = this.#outbox.splice(
        0,
        overflow > 0 ? overflow : this.#outbox.length,
      );
      await this.database.driver
        .broadcast(`[${batch.join()}]`)
        .catch((error: unknown) => logFailure('Telling other servers', error));
      if (overflow < 0) await pause(GATHER_MS);
    }
    this.#sending = null;
  }
}
