import type { PushMessage } from '@flatmate/core';

/** What a committed write tells every server. */
export type Announcement =
  | { type: 'changed'; flatId: string; revision: number }
  | { type: 'push'; userIds: string[]; message: PushMessage }
  | { type: 'account'; userId: string }
  /** The user's sessions or flat have changed, so their connections must be checked again. */
  | { type: 'access'; userId: string };
