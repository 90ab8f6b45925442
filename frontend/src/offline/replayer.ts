import type { ActionQueue, QueuedAction } from './action-queue';
import { oneAtATime } from './one-at-a-time';
import type { Schedule } from './schedule';
import { isRefusal, type ApiError } from './transport';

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

/** Sends the queue in order. An action that gets no verdict holds back those behind it. */
export class Replayer {
  private readonly options: ReplayerOptions;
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
        if (action === undefined) return;
        await this.send(action);
        this.failures = 0;
      }
    } catch (error) {
      this.retryLater();
      onFailed(error);
    }
  });

  stopWaiting(): void {
    this.cancelRetry?.();
    this.cancelRetry = null;
  }

  private async send(action: QueuedAction): Promise<void> {
    const { queue, deliver, onAccepted, onRefused } = this.options;
    if (!(await queue.advance(action.id, 'sent'))) return;
    try {
      const answer = await deliver(action);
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
