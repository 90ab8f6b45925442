import type { ActionQueue, QueuedAction } from './action-queue';
import { oneAtATime } from './one-at-a-time';
import type { Schedule } from './schedule';
import { createStore, type Store } from './store';
import {
  failedWith,
  isRefusal,
  wentUnanswered,
  type ApiError,
} from './transport';

const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 60_000;

interface ReplayerOptions {
  queue: ActionQueue;
  schedule: Schedule;
  canSend: () => boolean;
  deliver: (action: QueuedAction) => Promise<unknown>;
  onAccepted: (action: QueuedAction, answer: unknown) => void;
  onRefused: (error: ApiError) => void;
  onFailed: (error: unknown) => void;
}

/** The key is the action's own, so what was saved under it is this action, as an earlier release worded it. */
function firstAnswerOf(error: unknown): unknown {
  if (failedWith(error, 409) && 'saved' in error.answer) {
    return error.answer.saved;
  }
  throw error;
}

/** Sends the queue in order. An action that gets no verdict holds back those behind it. */
export class Replayer {
  /** The latest try reached the server, but got no verdict. */
  readonly isFailing: Store<boolean> = createStore(false);
  private readonly options: ReplayerOptions;
  private sending: Promise<void> = Promise.resolve();
  private failures = 0;
  private cancelRetry: (() => void) | null = null;

  constructor(options: ReplayerOptions) {
    this.options = options;
  }

  /** Resolves when the queue is empty or has to wait. */
  readonly replay: () => Promise<void> = oneAtATime(async () => {
    const { queue, canSend, onFailed } = this.options;
    try {
      while (canSend() && this.cancelRetry === null) {
        const [action] = queue.unanswered();
        if (action !== undefined) await (this.sending = this.send(action));
        this.failures = 0;
        this.isFailing.set(false);
        if (action === undefined) return;
      }
    } catch (error) {
      this.retryLater();
      this.isFailing.set(!wentUnanswered(error));
      onFailed(error);
    }
  });

  /** Resolves once the action that is on its way, if any, has been answered or has failed. */
  afterSending(): Promise<void> {
    return this.sending.catch(() => undefined);
  }

  stopWaiting(): void {
    this.cancelRetry?.();
    this.cancelRetry = null;
  }

  private async send(action: QueuedAction): Promise<void> {
    const { queue, deliver, onAccepted, onRefused } = this.options;
    if (!(await queue.advance(action.id, 'sent'))) return;
    try {
      const answer = await deliver(action).catch(firstAnswerOf);
      await queue.advance(action.id, 'accepted');
      onAccepted(action, answer);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await queue.remove(({ id }) => id === action.id);
      onRefused(error);
    }
  }

  private retryLater(): void {
    const delayMs = Math.min(
      FIRST_RETRY_MS * 2 ** this.failures++,
      LONGEST_RETRY_MS,
    );
    this.cancelRetry = this.options.schedule(() => {
      this.cancelRetry = null;
      void this.replay();
    }, delayMs);
  }
}
