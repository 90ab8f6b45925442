import {
  required,
  SECTION_NAMES,
  type FlatSnapshot,
  type SectionName,
  type SyncAnswer,
} from '@flatmate/core';
import type { ActionKind } from './action-kind';
import { ActionQueue, type QueuedAction } from './action-queue';
import {
  FlatStorage,
  type FlatScope,
  type KeyValueStorage,
} from './flat-storage';
import { Replayer } from './replayer';
import type { Schedule } from './schedule';
import { createStore, type Store } from './store';
import { Syncer } from './syncer';
import { failedWith, wentUnanswered, type Send } from './transport';

export interface FlatClientOptions {
  scope: FlatScope;
  kinds: Record<string, ActionKind<unknown>>;
  storage: KeyValueStorage;
  send: Send;
  schedule: Schedule;
  newId: () => string;
  /** An action did not count, because it was refused or someone else was first. */
  onNotice: (message: string) => void;
  onSectionsChanged: (names: SectionName[]) => void;
  /** The client has stopped, with its queue stored. */
  onSessionEnded: () => void;
  /** The client has stopped: the user is no longer a member. */
  onRemoved: () => void;
}

export interface Enqueued<Answer> {
  id: string;
  /** The server's answer; null when the action was refused, taken back or sent by another tab. */
  answer: Promise<Answer | null>;
}

/** One member's copy of one flat: the last sync, with their queued actions on top. */
export class FlatClient {
  /** What screens show. Null until there is a cache or a first sync. */
  readonly view: Store<FlatSnapshot | null> = createStore<FlatSnapshot | null>(
    null,
  );
  readonly storage: FlatStorage;
  readonly queue: ActionQueue;
  readonly syncer: Syncer;
  private readonly replayer: Replayer;
  private readonly options: FlatClientOptions;
  private readonly awaited = new Map<string, (answer: unknown) => void>();

  constructor(options: FlatClientOptions) {
    const { scope, send, schedule } = options;
    this.options = options;
    this.storage = new FlatStorage(options.storage, scope);
    this.queue = new ActionQueue(this.storage);
    this.syncer = new Syncer({
      flatId: scope.flatId,
      send,
      schedule,
      onBegin: () => {
        const coveredIds = this.queue.acceptedIds();
        return (snapshot, answer) =>
          this.afterSync(snapshot, answer, coveredIds);
      },
      onFailed: (error) => {
        if (failedWith(error, 404)) this.endWith(options.onRemoved);
        if (failedWith(error, 401)) this.endWith(options.onSessionEnded);
      },
    });
    this.replayer = new Replayer({
      queue: this.queue,
      schedule,
      // Nothing is sent blind: a sync first proves the connection and the membership.
      canSend: () => this.syncer.isOnline(),
      deliver: ({ id, kind, payload }) =>
        send({ ...this.kindOf(kind).request(payload), idempotencyKey: id }),
      onAccepted: (action, answer) => this.afterAccepted(action, answer),
      onRefused: (error) => {
        options.onNotice(error.message);
        void this.syncer.sync();
      },
      onFailed: (error) => {
        if (wentUnanswered(error)) this.syncer.noteOffline();
        if (failedWith(error, 401)) this.endWith(options.onSessionEnded);
      },
    });
    // An action that only moves on a stage looks the same.
    let drawnIds = '';
    this.queue.actions.subscribe(() => {
      const ids = this.queue.actions
        .get()
        .map(({ id }) => id)
        .join();
      if (ids !== drawnIds) this.redraw();
      drawnIds = ids;
      this.settleRemoved();
    });
    this.syncer.snapshot.subscribe(() => this.redraw());
  }

  /** Resolves once the cache is shown; the first sync goes on behind it. */
  async start(): Promise<void> {
    await this.queue.load();
    this.syncer.snapshot.set(await this.storage.loadSnapshot());
    void this.syncer.sync();
  }

  async stop(): Promise<void> {
    this.syncer.stop();
    this.replayer.stopWaiting();
    await this.storage.close();
  }

  /** Rejects, with nothing shown, when the phone cannot store the action. */
  async enqueue<Answer>(
    kind: string,
    payload: unknown,
  ): Promise<Enqueued<Answer>> {
    const id = this.options.newId();
    await this.queue.add({ id, kind, payload });
    const answer = new Promise((resolve) => this.awaited.set(id, resolve));
    void this.replayer.replay();
    return { id, answer: answer as Promise<Answer | null> };
  }

  /** False when the server may already have the action. */
  unqueue(id: string): Promise<boolean> {
    return this.queue.remove(
      (action) => action.id === id && action.stage === 'waiting',
    );
  }

  /** Tries the queue now, without waiting out a backoff. */
  flush(): Promise<void> {
    this.replayer.stopWaiting();
    return this.replayer.replay();
  }

  private async afterSync(
    snapshot: FlatSnapshot,
    answer: SyncAnswer,
    coveredIds: string[],
  ): Promise<void> {
    this.options.onSectionsChanged(
      SECTION_NAMES.filter((name) => name in answer),
    );
    // A full disk costs only the cache, and the next sync tries again.
    await this.storage.saveSnapshot(snapshot).catch(() => undefined);
    await this.queue
      .remove(({ id }) => coveredIds.includes(id))
      .catch(() => undefined);
    void this.replayer.replay();
  }

  private afterAccepted(
    { id, kind, payload }: QueuedAction,
    answer: unknown,
  ): void {
    void this.syncer.sync();
    this.settle(id, answer);
    const notice = this.kindOf(kind).notice?.(answer, {
      payload,
      snapshot: required(this.syncer.snapshot.get()),
      userId: this.options.scope.userId,
    });
    if (notice) this.options.onNotice(notice);
  }

  private redraw(): void {
    const synced = this.syncer.snapshot.get();
    if (synced === null) return;
    const { userId } = this.options.scope;
    this.view.set(
      this.queue.actions
        .get()
        .reduce(
          (snapshot, { kind, payload }) =>
            this.kindOf(kind).apply(snapshot, payload, userId),
          synced,
        ),
    );
  }

  private settleRemoved(): void {
    const queued = new Set(this.queue.actions.get().map(({ id }) => id));
    for (const id of this.awaited.keys()) {
      if (!queued.has(id)) this.settle(id, null);
    }
  }

  private settle(id: string, answer: unknown): void {
    this.awaited.get(id)?.(answer);
    this.awaited.delete(id);
  }

  private endWith(announce: () => void): void {
    void this.stop();
    announce();
  }

  private kindOf(name: string): ActionKind<unknown> {
    return required(this.options.kinds[name]);
  }
}
