import type { FlatStorage } from './flat-storage';
import { createStore, type Store } from './store';

export interface QueuedAction {
  /** Also its idempotency key. */
  id: string;
  kind: string;
  payload: unknown;
  /**
   * `sent`: the server may have it, so it can no longer be taken back.
   * `accepted`: still shown on top, until a sync that began afterwards is stored.
   */
  stage: 'waiting' | 'sent' | 'accepted';
}

/** The ordered list of actions. Every change is stored before anyone sees it. */
export class ActionQueue {
  readonly actions: Store<QueuedAction[]> = createStore<QueuedAction[]>([]);
  private readonly storage: FlatStorage;
  private lastChange: Promise<unknown> = Promise.resolve();

  constructor(storage: FlatStorage) {
    this.storage = storage;
  }

  async load(): Promise<void> {
    this.actions.set(await this.storage.loadQueue());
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

  async add(action: QueuedAction): Promise<void> {
    await this.change((actions) => [...actions, action]);
  }

  /** False when the action was taken back first. */
  advance(id: string, stage: QueuedAction['stage']): Promise<boolean> {
    return this.change((actions) =>
      actions.some((action) => action.id === id)
        ? actions.map((action) =>
            action.id === id ? { ...action, stage } : action,
          )
        : actions,
    );
  }

  /** False when nothing matched. */
  remove(matches: (action: QueuedAction) => boolean): Promise<boolean> {
    return this.change((actions) =>
      actions.some(matches)
        ? actions.filter((action) => !matches(action))
        : actions,
    );
  }

  private change(
    edit: (actions: QueuedAction[]) => QueuedAction[],
  ): Promise<boolean> {
    const changed = this.lastChange.then(async () => {
      const edited = edit(this.actions.get());
      if (edited === this.actions.get()) return false;
      await this.storage.saveQueue(edited);
      this.actions.set(edited);
      return true;
    });
    this.lastChange = changed.catch(() => undefined);
    return changed;
  }
}
