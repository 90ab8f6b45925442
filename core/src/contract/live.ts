export const NOTICE_KINDS = ['reminder', 'chore', 'nudge', 'bill'] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

/** What a message is about, and so what a tap on it opens. */
export type Subject =
  | { type: 'reminder'; id: string }
  | { type: 'chore'; id: string; turn: number }
  | { type: 'bill'; id: string }
  /** `id` is whoever is owed. */
  | { type: 'debt'; id: string };

export interface PushMessage {
  /** Names one occurrence, so that a phone that also scheduled it shows it once. */
  key: string;
  kind: NoticeKind;
  /** It is stored, so it names nobody: a deleted account's name must not outlive it. */
  title: string;
  fireAt: string;
  subject: Subject;
  /** Who sent a nudge. */
  fromId?: string;
}

/** What the server emits on the live channel. */
export interface LiveEvents {
  changed: (change: { revision: number }) => void;
  push: (message: PushMessage) => void;
}
