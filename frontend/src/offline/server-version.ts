import { msg, t } from '@flatmate/core';
import { createStore, type Store } from './store';
import { ApiError, type Send } from './transport';

/** It named its version nowhere. */
export const FIRST_RELEASE = '1.0.0';

export const OUTDATED_SERVER_MESSAGE = msg(
  'This server needs updating before changes can be saved. Ask whoever runs it.',
);

/** Negative when `a` is the older. `depth` 2 looks at major and minor only. */
function compareVersions(a: string, b: string, depth: number): number {
  const [left = [], right = []] = [a, b].map((version) =>
    version.split('.', depth).map((part) => parseInt(part, 10)),
  );
  return left.map((part, at) => part - (right[at] ?? 0)).find(Boolean) ?? 0;
}

interface ServerVersionOptions {
  send: Send;
  appVersion: string;
  onNewer: (serverVersion: string) => void;
}

/** An older server drops the fields that it does not know, and would store a refund as an expense. */
export class ServerVersion {
  readonly isOutdated: Store<boolean> = createStore(false);
  private readonly options: ServerVersionOptions;
  private known: string | null = null;

  constructor(options: ServerVersionOptions) {
    this.options = options;
  }

  /** Asks once, but an outdated server every time, to notice its update. */
  async check(): Promise<string> {
    if (this.known !== null) return this.known;
    const { appVersion, onNewer } = this.options;
    const version = await this.ask();
    this.isOutdated.set(compareVersions(version, appVersion, 2) < 0);
    if (!this.isOutdated.get()) this.known = version;
    if (compareVersions(version, appVersion, 3) > 0) onNewer(version);
    return version;
  }

  async requireCurrent(): Promise<string> {
    const version = await this.check();
    if (this.isOutdated.get()) {
      throw new ApiError(426, {
        code: 'outdatedServer',
        message: t(OUTDATED_SERVER_MESSAGE),
      });
    }
    return version;
  }

  /** After a gap in the connection, another version may be running. */
  forget(): void {
    this.known = null;
  }

  private async ask(): Promise<string> {
    const health = await this.options
      .send<object>({ path: '/health' })
      .catch((error: unknown) => {
        // A server that is short of disk still names its version.
        if (error instanceof ApiError && 'version' in error.answer) {
          return error.answer;
        }
        throw error;
      });
    return 'version' in health ? String(health.version) : FIRST_RELEASE;
  }
}
