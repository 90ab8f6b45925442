import {
  msg,
  required,
  SECTION_NAMES,
  t,
  type FlatSnapshot,
  type SectionName,
  type SyncAnswer,
} from '@flatmate/core';
import { replaceEqualDeep } from '@tanstack/query-core';
import type { ActionKind } from './action-kind';
import { ActionQueue, type QueuedAction } from './action-queue';
import {
  FlatStorage,
  type Cache,
  type FlatScope,
  type KeyValueStorage,
} from './flat-storage';
import { sharingUnchanged } from './merge-sync';
import { Replayer } from './replayer';
import type { Schedule } from './schedule';
import type { ServerVersion } from './server-version';
import { createStore, type Store } from './store';
import { Syncer } from './syncer';
import { failedWith, wentUnanswered, type Send } from './transport';

const UNKNOWN_ACTION_MESSAGE = msg(
  'A waiting change cannot be read by this version of the app. Update the app to send it.',
);

/** Why changes are not reaching the server. */
export type Obstacle = 'offline' | 'outdated' | 'failing';

export interface FlatClientOptions {
  scope: FlatScope;
  kinds: Record<string, ActionKind<unknown>>;
  storage: KeyValueStorage;
  send: Send;
  server: ServerVersion;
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

interface HeldAction {
  id: string;
  rowId: string | undefined;
}

/** One member's copy of one flat: the last sync, with their queued actions on top. */
export class FlatClient {
  /** What screens show. Null until there is a cache or a first sync. */
  readonly view: Store<FlatSnapshot | null> = createStore<FlatSnapshot | null>(
    null,
  );
  readonly obstacle: Store<Obstacle | null> = createStore<Obstacle | null>(
    null,
  );
  /** The actions that an obstacle holds back, each with the row that it changes. */
  readonly held: Store<HeldAction[]> = createStore<HeldAction[]>([]);
  readonly storage: FlatStorage;
  readonly queue: ActionQueue;
  readonly syncer: Syncer;
  private readonly replayer: Replayer;
  private readonly options: FlatClientOptions;
  private readonly awaited = new Map<string, (answer: unknown) => void>();

  constructor(options: FlatClientOptions) {
    const { scope, send, server, schedule } = options;
    this.options = options;
    this.storage = new FlatStorage(options.storage, scope);
    this.queue = new ActionQueue({
      storage: this.storage,
      isKnown: (kind) => Object.hasOwn(options.kinds, kind),
      onUnknown: () => options.onNotice(t(UNKNOWN_ACTION_MESSAGE)),
    });
    this.syncer = new Syncer({
      flatId: scope.flatId,
      send,
      server,
      schedule,
      afterSending: () => this.replayer.afterSending(),
      onBegin: () => {
        const coveredIds = this.queue.acceptedIds();
        return (cache, answer) => this.afterSync(cache, answer, coveredIds);
      },
      onFailed: (error) => {
        if (failedWith(error, 404)) this.endWith(options.onRemoved);
        if (failedWith(error, 401)) this.endWith(options.onSessionEnded);
      },
    });
    this.replayer = new Replayer({
      queue: this.queue,
      schedule,
      // Nothing is sent blind: a sync first proves the connection, the version and the membership.
      canSend: () => this.syncer.isOnline() && !server.isOutdated.get(),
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
      this.noteObstacle();
    });
    this.syncer.snapshot.subscribe(() => this.redraw());
    this.syncer.connection.subscribe(() => this.noteObstacle());
    this.replayer.isFailing.subscribe(() => this.noteObstacle());
  }

  /** Resolves once the cache is shown; the first sync goes on behind it. */
  async start(): Promise<void> {
    await this.queue.load();
    const cache = await this.storage.loadCache();
    if (cache !== null) this.syncer.startFrom(cache);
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
    cache: Cache,
    answer: SyncAnswer,
    coveredIds: string[],
  ): Promise<void> {
    this.noteObstacle();
    this.options.onSectionsChanged(
      SECTION_NAMES.filter((name) => name in answer),
    );
    // A full disk costs only the cache, and the next sync tries again.
    await this.storage.saveCache(cache).catch(() => undefined);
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
    const drawn = this.queue.actions
      .get()
      .reduce(
        (snapshot, { kind, payload }) =>
          this.kindOf(kind).apply(snapshot, payload, userId),
        synced,
      );
    // So that a sync which only confirms an action changes no row.
    this.view.set(sharingUnchanged(this.view.get(), drawn));
  }

  private findObstacle(): Obstacle | null {
    if (this.syncer.connection.get() === 'offline') return 'offline';
    if (this.options.server.isOutdated.get()) return 'outdated';
    const isFailing = this.replayer.isFailing.get();
    return isFailing && this.queue.unanswered().length > 0 ? 'failing' : null;
  }

  private noteObstacle(): void {
    this.obstacle.set(this.findObstacle());
    const held = (this.obstacle.get() ? this.queue.unanswered() : []).map(
      ({ id, kind, payload }) => ({
        id,
        rowId: this.kindOf(kind).rowId?.(payload),
      }),
    );
    this.held.set(replaceEqualDeep(this.held.get(), held));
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
