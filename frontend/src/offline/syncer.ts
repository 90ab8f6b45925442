import type { FlatSnapshot, SyncAnswer } from '@flatmate/core';
import type { Cache } from './flat-storage';
import { mergeSync } from './merge-sync';
import { oneAtATime } from './one-at-a-time';
import type { Schedule } from './schedule';
import type { ServerVersion } from './server-version';
import { createStore, type Store } from './store';
import { failedWith, type Send } from './transport';

export const POLL_INTERVAL_MS = 3_000;

/** `polling`: requests get through, but the live channel is down. */
export type Connection = 'connecting' | 'live' | 'polling' | 'offline';

interface SyncerOptions {
  flatId: string;
  send: Send;
  server: ServerVersion;
  schedule: Schedule;
  /** Resolves once no action is on its way. */
  afterSending: () => Promise<void>;
  /** Called as a sync begins; what it returns is called with that sync's result. */
  onBegin: () => (cache: Cache, answer: SyncAnswer) => Promise<void>;
  onFailed: (error: unknown) => void;
}

/** Keeps the server's snapshot current. One request at a time, so answers cannot overtake each other. */
export class Syncer {
  readonly snapshot: Store<FlatSnapshot | null> =
    createStore<FlatSnapshot | null>(null);
  readonly connection: Store<Connection> =
    createStore<Connection>('connecting');
  private readonly options: SyncerOptions;
  private latestSync: Promise<void> = Promise.resolve();
  private syncedVersion: string | null = null;
  private isLive = false;
  private isStopped = false;
  private cancelPoll: (() => void) | null = null;

  constructor(options: SyncerOptions) {
    this.options = options;
  }

  startFrom({ snapshot, serverVersion }: Cache): void {
    this.syncedVersion = serverVersion;
    this.snapshot.set(snapshot);
  }

  /** Resolves after a sync that began after the call, also when that one failed. */
  readonly sync = (): Promise<void> => (this.latestSync = this.syncInTurn());

  private readonly syncInTurn = oneAtATime(async () => {
    if (this.isStopped) return;
    const { flatId, send, server, onBegin, onFailed } = this.options;
    this.cancelPoll?.();
    const onSynced = onBegin();
    try {
      const serverVersion = await server.requireCurrent();
      // An update can reshape a section without changing its revision.
      const since =
        serverVersion === this.syncedVersion
          ? this.snapshot.get()?.revision
          : undefined;
      const answer = await send<SyncAnswer>({
        path: `/flats/${flatId}/sync`,
        query: { since },
      });
      if (this.isStopped) return;
      const cache = {
        snapshot: mergeSync(this.snapshot.get(), answer),
        serverVersion,
      };
      this.startFrom(cache);
      this.connection.set(this.isLive ? 'live' : 'polling');
      if (!this.isLive) this.pollLater();
      await onSynced(cache, answer);
    } catch (error) {
      if (this.isStopped) return;
      if (failedWith(error, 426)) this.connection.set('polling');
      if (failedWith(error, 401, 404, 426, 429)) this.pollLater();
      else this.noteOffline();
      onFailed(error);
    }
  });

  isOnline(): boolean {
    return (
      !this.isStopped && ['live', 'polling'].includes(this.connection.get())
    );
  }

  /** Syncs either way: to catch up on what was missed, or to learn why the channel closed. */
  setLive(isLive: boolean): void {
    if (this.isLive === isLive) return;
    this.isLive = isLive;
    if (!isLive) this.options.server.forget();
    void this.sync();
  }

  /** The change may be this phone's own action, whose answer brings a sync anyway. */
  async noteRevision(revision: number): Promise<void> {
    await this.options.afterSending();
    await this.latestSync;
    if (revision > (this.snapshot.get()?.revision ?? -1)) void this.sync();
  }

  /** Only a sync that gets through ends this. */
  noteOffline(): void {
    this.options.server.forget();
    this.connection.set('offline');
    this.pollLater();
  }

  stop(): void {
    this.isStopped = true;
    this.cancelPoll?.();
  }

  private pollLater(): void {
    this.cancelPoll?.();
    if (this.isStopped) return;
    this.cancelPoll = this.options.schedule(
      () => void this.sync(),
      POLL_INTERVAL_MS,
    );
  }
}
