import type { PushMessage } from '@flatmate/core';
import type { KeyValueStorage } from '../offline/flat-storage';
import {
  MAX_PENDING,
  planNotifications,
  wasSent,
  type PlanInput,
} from './plan';
import type { PushChannel, ScheduledMessage } from './types';

const LOG_KEY = 'notification-log';
const HOUR_MS = 3_600_000;
/** Android may hold a notification back this long to save battery. */
const LATEST_DELIVERY_MS = HOUR_MS;
/** A server that was down sends what it missed when it returns. */
const REMEMBERED_MS = 40 * 24 * HOUR_MS;

/** By key, the time in milliseconds at which each occurrence shows or showed on this device. */
type Log = Record<string, number>;

interface Situation {
  log: Log;
  now: number;
  pending: Map<string, ScheduledMessage>;
}

function wasShown(key: string, { log, now, pending }: Situation): boolean {
  return !pending.has(key) && (log[key] ?? Infinity) <= now;
}

interface NotifierOptions {
  channel: PushChannel;
  storage: Pick<KeyValueStorage, 'getItem' | 'setItem' | 'multiRemove'>;
  /** Shows a message inside the app when the system may not. */
  announce: (title: string) => void;
}

/** Shows each occurrence once, although it is both scheduled ahead and sent by the server. */
export class Notifier {
  private readonly options: NotifierOptions;
  private lastChange: Promise<unknown> = Promise.resolve();

  constructor(options: NotifierOptions) {
    this.options = options;
  }

  /** Makes what is scheduled match a sync. */
  follow(input: PlanInput): Promise<void> {
    return this.inTurn(async (situation) => {
      const { log, now, pending } = situation;
      const { channel } = this.options;
      // These are gone from the plan only because their time has come, here or on the server's clock.
      const underWay = [...pending.values()].filter((message) => {
        const lateness = now - Date.parse(message.fireAt);
        return lateness >= 0
          ? lateness < LATEST_DELIVERY_MS
          : wasSent(message, input.snapshot.reminders);
      });
      const plan = planNotifications(input, new Date(now))
        .filter(({ key }) => !wasShown(key, situation))
        .slice(0, MAX_PENDING - underWay.length);
      const kept = new Set([...underWay, ...plan].map(({ key }) => key));
      for (const key of pending.keys()) {
        if (!kept.has(key)) await this.cancel(key, log);
      }
      for (const { key, title, fireAt } of plan) {
        const scheduled = pending.get(key);
        if (scheduled?.title === title && scheduled.fireAt === fireAt) continue;
        if (!(await channel.scheduleLocal(title, new Date(fireAt), key))) break;
        log[key] = Date.parse(fireAt);
      }
    });
  }

  receive({ key, title }: PushMessage): Promise<void> {
    return this.inTurn(async (situation) => {
      if (wasShown(key, situation)) return;
      const { log, now } = situation;
      const { channel, announce } = this.options;
      await this.cancel(key, log);
      if (!(await channel.scheduleLocal(title, new Date(now), key))) {
        announce(title);
      }
      log[key] = now;
    });
  }

  /** Also forgets what was shown, so that nothing of the flat stays on the phone. */
  cancelAll(): Promise<void> {
    return this.inTurn(async ({ log, pending }) => {
      for (const key of pending.keys()) await this.cancel(key, log);
      for (const key of Object.keys(log)) delete log[key];
    });
  }

  private async cancel(key: string, log: Log): Promise<void> {
    await this.options.channel.cancel(key);
    delete log[key];
  }

  private inTurn(
    change: (situation: Situation) => Promise<void>,
  ): Promise<void> {
    const { channel, storage } = this.options;
    const changed = this.lastChange.then(async () => {
      const log: Log = JSON.parse((await storage.getItem(LOG_KEY)) ?? '{}');
      const scheduled = await channel.listScheduled();
      const now = Date.now();
      await change({
        log,
        now,
        pending: new Map(scheduled.map((message) => [message.key, message])),
      });
      const recent = Object.entries(log).filter(
        ([, showsAt]) => showsAt > now - REMEMBERED_MS,
      );
      if (recent.length === 0) await storage.multiRemove([LOG_KEY]);
      else {
        await storage.setItem(
          LOG_KEY,
          JSON.stringify(Object.fromEntries(recent)),
        );
      }
    });
    this.lastChange = changed.catch(() => undefined);
    return changed;
  }
}
