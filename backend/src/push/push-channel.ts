import type { PushMessage } from '@flatmate/core';

/** How the server reaches a member's phone. A push vendor would be another implementation. */
export interface PushChannel {
  send(userIds: string[], message: PushMessage): void;
}
