import { replaceEqualDeep } from '@tanstack/query-core';
import type { FlatStorage } from './flat-storage';
import { createStore, type Store } from './store';

export interface QueuedAction {
  /** Also its idempotency key. */
  id: string;
  kind: string;
  payload: unknown;
  /** After every action that was stored when this one was added. */
  place: number;
  /**
   * `sent`: the server may have it, so it can no longer be taken back.
   * `accepted`: still shown on top, until a sync that began afterwards is stored.
   */
  stage: 'waiting' | 'sent' | 'accepted';
}

interface QueueOptions {
  storage: FlatStorage;
  isKnown: (kind: string) => boolean;
  /** Called once for each action. It stays stored, for the release that wrote it. */
  onUnknown: () => void;
}

/** The ordered list of actions. Every change is stored before anyone sees it. */
export class ActionQueue {
  readonly actions: Store<QueuedAction[]> = createStore<QueuedAction[]>([]);
  private readonly storage: FlatStorage;
  private readonly options: QueueOptions;
  private readonly unknownIds = new Set<string>();
  private lastChange: Promise<unknown> = Promise.resolve();

  constructor(options: QueueOptions) {
    this.options = options;
    this.storage = options.storage;
  }

  load(): Promise<void> {
    return this.inTurn(async () => undefined);
  }

  unanswered(): QueuedAction[] {
    return this.actions.get().filter(({ stage }) => stage !== 'accepted');
  }

  acceptedIds(): string[] {
    return this.actions
      .get()
      .filter(({ stage }) => stage === 'accepted')
      .map(({ id }) => id);
  }

  add(action: Omit<QueuedAction, 'place' | 'stage'>): Promise<void> {
    return this.inTurn(async (actions) => {
      const place = (actions.at(-1)?.place ?? 0) + 1;
      const added: QueuedAction = { ...action, place, stage: 'waiting' };
      await this.storage.saveAction(added);
      this.actions.set([...actions, added]);
    });
  }

  /** False when the action was taken back first, or another tab has finished with it. */
  advance(id: string, stage: QueuedAction['stage']): Promise<boolean> {
    return this.inTurn(async (actions) => {
      const found = actions.find((action) => action.id === id);
      if (found === undefined) return false;
      const advanced = { ...found, stage };
      await this.storage.saveAction(advanced);
      this.actions.set(
        actions.map((action) => (action === found ? advanced : action)),
      );
      return true;
    });
  }

  /** False when nothing matched. */
  remove(matches: (action: QueuedAction) => boolean): Promise<boolean> {
    return this.inTurn(async (actions) => {
      const ids = actions.filter(matches).map(({ id }) => id);
      if (ids.length === 0) return false;
      await this.storage.removeActions(ids);
      this.actions.set(actions.filter((action) => !matches(action)));
      return true;
    });
  }

  private knownAmong(stored: QueuedAction[]): QueuedAction[] {
    const { isKnown, onUnknown } = this.options;
    for (const { id, kind } of stored) {
      if (isKnown(kind) || this.unknownIds.has(id)) continue;
      this.unknownIds.add(id);
      onUnknown();
    }
    return stored.filter(({ kind }) => isKnown(kind));
  }

  /** Starts from what is stored, which another browser tab may have changed. */
  private inTurn<Result>(
    change: (actions: QueuedAction[]) => Promise<Result>,
  ): Promise<Result> {
    const changed = this.lastChange.then(async () => {
      const stored = this.knownAmong(await this.storage.loadQueue());
      this.actions.set(replaceEqualDeep(this.actions.get(), stored));
      return change(this.actions.get());
    });
    this.lastChange = changed.catch(() => undefined);
    return changed;
  }
}
