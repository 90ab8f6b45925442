import { SECTION_NAMES, type FlatSnapshot } from '@flatmate/core';
import type { QueuedAction } from './action-queue';

/** The part of AsyncStorage that is used. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(
    keys: readonly string[],
  ): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface UserScope {
  serverUrl: string;
  userId: string;
}

export interface FlatScope extends UserScope {
  flatId: string;
}

/** Raise it when a section's shape changes: an older cache is then fetched afresh. */
const CACHE_FORMAT = 1;
/** Unsent changes exist nowhere else, so a new format needs a new name and code that still reads this one. */
const ACTION_ENTRY = 'action-1|';

interface CacheHeader {
  format: number;
  revision: number;
}

function userPrefix({ serverUrl, userId }: UserScope): string {
  return `flat|${serverUrl}|${userId}|`;
}

/** Whatever is stored under it is forgotten with the flat. */
export function flatPrefix(scope: FlatScope): string {
  return `${userPrefix(scope)}${scope.flatId}|`;
}

/** Removes all that is stored for a user, except for the flat they are in now. */
export async function forgetFlats(
  storage: KeyValueStorage,
  scope: UserScope,
  keptFlatId: string | null = null,
): Promise<void> {
  const prefix = userPrefix(scope);
  const keys = (await storage.getAllKeys()).filter(
    (key) =>
      key.startsWith(prefix) && !key.startsWith(`${prefix}${keptFlatId}|`),
  );
  if (keys.length > 0) await storage.multiRemove(keys);
}

/**
 * One entry per section, because Android cannot read back an entry over about 2 MB,
 * and one per queued action, so that browser tabs cannot overwrite each other's.
 */
export class FlatStorage {
  private readonly storage: KeyValueStorage;
  private readonly prefix: string;
  private stored: Partial<FlatSnapshot> = {};
  private lastWrite: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  constructor(storage: KeyValueStorage, scope: FlatScope) {
    this.storage = storage;
    this.prefix = flatPrefix(scope);
  }

  /** Null when the cache is missing, incomplete, damaged or in another format. */
  async loadSnapshot(): Promise<FlatSnapshot | null> {
    try {
      const header = await this.read<CacheHeader>('cache');
      if (header?.format !== CACHE_FORMAT) return null;
      const sections = await Promise.all(
        SECTION_NAMES.map(async (name) => [name, await this.read(name)]),
      );
      if (sections.some(([, section]) => section === null)) return null;
      const snapshot: FlatSnapshot = {
        ...Object.fromEntries(sections),
        revision: header.revision,
      };
      this.stored = { ...snapshot };
      return snapshot;
    } catch {
      return null;
    }
  }

  saveSnapshot(snapshot: FlatSnapshot): Promise<void> {
    return this.inTurn(async () => {
      const header = await this.read<CacheHeader>('cache').catch(() => null);
      // Another tab has written since, perhaps older sections than this one knows.
      if (header?.revision !== this.stored.revision) this.stored = {};
      for (const name of SECTION_NAMES) {
        if (this.stored[name] === snapshot[name]) continue;
        await this.write(name, snapshot[name]);
        this.stored = { ...this.stored, [name]: snapshot[name] };
      }
      if (this.stored.revision === snapshot.revision) return;
      // Last, so that after a crash the next sync asks again for what was not stored.
      await this.write('cache', {
        format: CACHE_FORMAT,
        revision: snapshot.revision,
      });
      this.stored.revision = snapshot.revision;
    });
  }

  async loadQueue(): Promise<QueuedAction[]> {
    const keys = (await this.storage.getAllKeys()).filter((key) =>
      key.startsWith(this.prefix + ACTION_ENTRY),
    );
    if (keys.length === 0) return [];
    return (await this.storage.multiGet(keys))
      .flatMap(([, value]): QueuedAction[] =>
        value === null ? [] : [JSON.parse(value)],
      )
      .sort((a, b) => a.place - b.place || (a.id < b.id ? -1 : 1));
  }

  saveAction(action: QueuedAction): Promise<void> {
    return this.inTurn(() => this.write(ACTION_ENTRY + action.id, action));
  }

  removeActions(ids: string[]): Promise<void> {
    return this.inTurn(() =>
      this.storage.multiRemove(
        ids.map((id) => this.prefix + ACTION_ENTRY + id),
      ),
    );
  }

  /** Resolves once nothing more will be written. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.lastWrite;
  }

  /** Keeps the queue, for the same user's next sign-in. */
  async forgetSnapshot(): Promise<void> {
    await this.close();
    await this.storage.multiRemove(
      ['cache', ...SECTION_NAMES].map((name) => this.prefix + name),
    );
  }

  private inTurn(writing: () => Promise<void>): Promise<void> {
    if (this.isClosed) return Promise.reject(new Error('The flat is closed'));
    const written = this.lastWrite.then(writing);
    this.lastWrite = written.catch(() => undefined);
    return written;
  }

  private async read<Value>(name: string): Promise<Value | null> {
    return JSON.parse(
      (await this.storage.getItem(this.prefix + name)) ?? 'null',
    );
  }

  private write(name: string, value: unknown): Promise<void> {
    return this.storage.setItem(this.prefix + name, JSON.stringify(value));
  }
}
