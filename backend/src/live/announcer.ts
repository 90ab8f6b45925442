import { EventEmitter } from 'node:events';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Database } from '../db/database.ts';
import { logFailure } from '../log.ts';
import type { Announcement } from './announcement.ts';

/** PostgreSQL takes less than 8,000 bytes in one notification. */
const MAX_BATCH_BYTES = 7_500;

/** Carries announcements to this server's listeners at once, and to other servers through the database. */
@Injectable()
export class Announcer
  extends EventEmitter<{ announcement: [Announcement]; gap: [] }>
  implements OnModuleInit
{
  readonly #outbox: string[] = [];
  #isSending = false;

  constructor(private readonly database: Database) {
    super();
  }

  async onModuleInit(): Promise<void> {
    await this.database.driver.listen({
      onMessage: (batch) => {
        for (const announcement of JSON.parse(batch) as Announcement[])
          this.emit('announcement', announcement);
      },
      onGap: () => this.emit('gap'),
    });
  }

  announce(announcement: Announcement): void {
    this.emit('announcement', announcement);
    this.#outbox.push(JSON.stringify(announcement));
    if (!this.#isSending) void this.#sendOutbox();
  }

  // Not sent inside the write: NOTIFY there would make all flats' commits wait for each other.
  async #sendOutbox(): Promise<void> {
    this.#isSending = true;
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
    }
    this.#isSending = false;
  }
}
