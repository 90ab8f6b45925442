import type { FlatSnapshot, SyncAnswer } from '@flatmate/core';
import { mergeSync } from './merge-sync';
import { oneAtATime } from './one-at-a-time';
import type { Schedule } from './schedule';
import { createStore, type Store } from './store';
import { failedWith, type Send } from './transport';

export const POLL_INTERVAL_MS = 3_000;

/** `polling`: requests get through, but the live channel is down. */
export type Connection = 'connecting' | 'live' | 'polling' | 'offline';

interface SyncerOptions {
  flatId: string;
  send: Send;
  schedule: Schedule;
  /** Called as a sync begins; what it returns is called with that sync's result. */
  onBegin: () => (snapshot: FlatSnapshot, answer: SyncAnswer) => Promise<void>;
  onFailed: (error: unknown) => void;
}

/** Keeps the server's snapshot current. One request at a time, so answers cannot overtake each other. */
export class Syncer {
  readonly snapshot: Store<FlatSnapshot | null> =
    createStore<FlatSnapshot | null>(null);
  readonly connection: Store<Connection> =
    createStore<Connection>('connecting');
  private readonly options: SyncerOptions;
  private isLive = false;
  private isStopped = false;
  private cancelPoll: (() => void) | null = null;

  constructor(options: SyncerOptions) {
    this.options = options;
  }

  /** Resolves after a sync that began after the call, also when that one failed. */
  readonly sync: () => Promise<void> = oneAtATime(async () => {
    if (this.isStopped) return;
    const { flatId, send, onBegin, onFailed } = this.options;
    this.cancelPoll?.();
    const onSynced = onBegin();
    try {
      const answer = await send<SyncAnswer>({
        path: `/flats/${flatId}/sync`,
        query: { since: this.snapshot.get()?.revision },
      });
      if (this.isStopped) return;
      const snapshot = mergeSync(this.snapshot.get(), answer);
      this.snapshot.set(snapshot);
      this.connection.set(this.isLive ? 'live' : 'polling');
      if (!this.isLive) this.pollLater();
      await onSynced(snapshot, answer);
    } catch (error) {
      if (this.isStopped) return;
      if (!failedWith(error, 401, 404, 429)) this.connection.set('offline');
      this.pollLater();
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
    void this.sync();
  }

  noteRevision(revision: number): void {
    if (revision > (this.snapshot.get()?.revision ?? -1)) void this.sync();
  }

  /** Only a sync that gets through ends this. */
  noteOffline(): void {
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
