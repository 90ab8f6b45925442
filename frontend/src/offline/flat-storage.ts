import { SECTION_NAMES, type FlatSnapshot } from '@flatmate/core';
import type { QueuedAction } from './action-queue';
import { FIRST_RELEASE } from './server-version';
import { CACHE_FORMAT, upgradeCache } from './upgrades';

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

/** Unsent changes exist nowhere else, so a new format needs a new name and code that still reads this one. */
const ACTION_ENTRY = 'action-1|';

interface CacheHeader {
  format: number;
  revision: number;
  /** Format 1 has none. */
  serverVersion?: string;
}

/** A snapshot, and the version of the server that sent it. */
export interface Cache {
  snapshot: FlatSnapshot;
  serverVersion: string;
}

/** A damaged entry has no kind, so it counts among the unknown. */
function readAction(key: string, value: string): QueuedAction {
  try {
    const action: QueuedAction = JSON.parse(value);
    if (action.id) return action;
  } catch {
    // Falls through.
  }
  const id = key.slice(key.lastIndexOf('|') + 1);
  return { id, kind: '', payload: null, place: 0, stage: 'waiting' };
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

  /** Null when the cache is missing, incomplete, damaged or from a later release. */
  async loadCache(): Promise<Cache | null> {
    try {
      const header = await this.read<CacheHeader>('cache');
      if (!header || !(header.format <= CACHE_FORMAT)) return null;
      const { revision, serverVersion = FIRST_RELEASE } = header;
      const sections = await Promise.all(
        SECTION_NAMES.map(async (name) => [name, await this.read(name)]),
      );
      const stored: FlatSnapshot = {
        ...Object.fromEntries(sections.filter(([, section]) => section)),
        revision,
      };
      const snapshot = upgradeCache(stored, header.format);
      if (SECTION_NAMES.some((name) => !snapshot[name])) return null;
      this.stored = stored;
      return { snapshot, serverVersion };
    } catch {
      return null;
    }
  }

  saveCache({ snapshot, serverVersion }: Cache): Promise<void> {
    return this.inTurn(async () => {
      const header = await this.read<CacheHeader>('cache').catch(() => null);
      // Another tab has written since, perhaps older sections than this one knows.
      if (header?.revision !== this.stored.revision) this.stored = {};
      for (const name of SECTION_NAMES) {
        if (this.stored[name] === snapshot[name]) continue;
        await this.write(name, snapshot[name]);
        this.stored = { ...this.stored, [name]: snapshot[name] };
      }
      const { revision } = snapshot;
      // Last, so that after a crash the next sync asks again for what was not stored.
      if (
        header?.revision !== revision ||
        header.serverVersion !== serverVersion
      ) {
        await this.write('cache', {
          format: CACHE_FORMAT,
          revision,
          serverVersion,
        });
      }
      this.stored = { ...this.stored, revision };
    });
  }

  async loadQueue(): Promise<QueuedAction[]> {
    const keys = (await this.storage.getAllKeys()).filter((key) =>
      key.startsWith(this.prefix + ACTION_ENTRY),
    );
    if (keys.length === 0) return [];
    return (await this.storage.multiGet(keys))
      .flatMap(([key, value]) =>
        value === null ? [] : [readAction(key, value)],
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
