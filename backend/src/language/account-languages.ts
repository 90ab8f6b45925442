import type { Language } from '@flatmate/core';
import { LRUCache } from 'lru-cache';
import type { Database } from '../db/database.ts';
import { storeLanguage } from '../db/queries/languages.ts';
import type { SessionState } from '../db/queries/sessions.ts';
import { logFailure } from '../log.ts';

const REMEMBERED_SESSIONS = 10_000;
/** Two devices that are open at once must not write by turns. */
const STORE_AGAIN_AFTER_MS = 10 * 60_000;

/** Keeps the language that each account used last, for what the server writes to it unasked. */
export class AccountLanguages {
  readonly #stored = new LRUCache<string, Language>({
    max: REMEMBERED_SESSIONS,
    ttl: STORE_AGAIN_AFTER_MS,
  });

  constructor(private readonly database: Database) {}

  async note(
    { sessionId, userId }: SessionState,
    language: Language,
  ): Promise<void> {
    if (this.#stored.get(sessionId) === language) return;
    this.#stored.set(sessionId, language);
    // A server that can save nothing can still be read from.
    await storeLanguage(this.database.db, { userId, language }).catch(
      (error: unknown) => logFailure('Storing a language', error),
    );
  }
}
