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
  announce: (message: PushMessage) => void;
}

/** Shows each occurrence once, although it is both scheduled ahead and sent by the server. */
export class Notifier {
  private readonly options: NotifierOptions;
  private lastChange: Promise<unknown> = Promise.resolve();
  /** Until Android 15 a force stop clears the alarms, which stay listed. So the list is not believed at a start. */
  private believesList = false;

  constructor(options: NotifierOptions) {
    this.options = options;
  }

  /** Makes what is scheduled match a sync. */
  follow(input: PlanInput): Promise<void> {
    return this.inTurn(async (situation) => {
      const { log, now, pending } = situation;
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
      for (const message of plan) {
        const { key, title, fireAt } = message;
        const scheduled = pending.get(key);
        const isSet = scheduled?.title === title && scheduled.fireAt === fireAt;
        if (isSet && this.believesList) continue;
        if (!(await this.schedule(message, Date.parse(fireAt)))) return;
        log[key] = Date.parse(fireAt);
      }
      this.believesList = true;
    });
  }

  receive(message: PushMessage): Promise<void> {
    return this.inTurn(async (situation) => {
      const { key } = message;
      const { log, now } = situation;
      if (wasShown(key, situation)) return;
      await this.cancel(key, log);
      if (!(await this.schedule(message, now))) this.options.announce(message);
      log[key] = now;
    });
  }

  /** Android decides how exact an alarm is when it is set, so a new permission reaches only those set again. */
  setAgain(): Promise<void> {
    return this.inTurn(async ({ pending }) => {
      for (const message of pending.values()) {
        await this.schedule(message, Date.parse(message.fireAt));
      }
    });
  }

  /** Also forgets what was shown, so that nothing of the flat stays on the phone. */
  cancelAll(): Promise<void> {
    return this.inTurn(async ({ log, pending }) => {
      for (const key of pending.keys()) await this.cancel(key, log);
      for (const key of Object.keys(log)) delete log[key];
    });
  }

  private schedule(
    { title, key, subject }: ScheduledMessage,
    time: number,
  ): Promise<boolean> {
    const { channel } = this.options;
    return channel.scheduleLocal(title, new Date(time), key, subject);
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
