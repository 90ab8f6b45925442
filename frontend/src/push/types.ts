import type { PushMessage, Subject } from '@flatmate/core';

export type ScheduledMessage = Pick<PushMessage, 'key' | 'title' | 'fireAt'> & {
  /** Missing from what an earlier release scheduled. */
  subject?: Subject;
};

/** `askable`: the system would show its prompt. `unavailable`: this browser has no notifications to allow. */
export type Permission = 'granted' | 'askable' | 'refused' | 'unavailable';

/** How this device shows notifications. A push vendor would be another implementation. */
export interface PushChannel {
  /** Asks for permission if the system still can. Resolves with this device's token, or null when refused. */
  register(): Promise<string | null>;
  permission(): Promise<Permission>;
  /** Leads to where a refused permission can be given after all. */
  openSettings(): Promise<void>;
  /** Only where the system delays notifications unless the user says otherwise. Resolves on coming back. */
  openExactTimeSettings?(): Promise<void>;
  /** What the server sends while the app runs. Returns what unsubscribes. */
  onReceive(handler: (message: PushMessage) => void): () => void;
  /** Replaces what was scheduled under `key`; a time that has come shows at once. False when it is not allowed. */
  scheduleLocal(
    title: string,
    fireAt: Date,
    key?: string,
    subject?: Subject,
  ): Promise<boolean>;
  /** What has not been shown yet. */
  listScheduled(): Promise<ScheduledMessage[]>;
  cancel(key: string): Promise<void>;
  /** Passes taps on notifications to `tapped` from now on, starting with one that launched the app. */
  listenForTaps(): void;
}
