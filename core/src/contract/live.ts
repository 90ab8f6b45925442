export const NOTICE_KINDS = [
  'reminder',
  'chore',
  'nudge',
  'bill',
  'money',
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

/** A `bill` is one that needs its amount, `billTerms` is any other, and a `debt` has the id of whoever is owed. */
export const PLAIN_SUBJECTS = [
  'reminder',
  'bill',
  'billTerms',
  'debt',
  'entry',
  'member',
] as const;

/** What a message is about, and so what a tap on it opens. */
export type Subject =
  | { type: (typeof PLAIN_SUBJECTS)[number]; id: string }
  | { type: 'chore'; id: string; turn: number };

export interface PushMessage {
  /** Names one occurrence, so that a phone that also scheduled it shows it once. */
  key: string;
  kind: NoticeKind;
  code: string;
  params: object;
  /** `code` and `params` in words. */
  title: string;
  fireAt: string;
  subject: Subject;
  /** Who caused it. */
  fromId?: string;
}

/** What the server emits on the live channel. */
export interface LiveEvents {
  changed: (change: { revision: number }) => void;
  push: (message: PushMessage) => void;
  /** The user's e-mail address has changed. */
  account: () => void;
}
