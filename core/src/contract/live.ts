/** `key` names one occurrence, so that a phone that also scheduled it shows it once. */
export interface PushMessage {
  key: string;
  kind: 'reminder' | 'chore';
  title: string;
  fireAt: string;
}

/** What the server emits on the live channel. */
export interface LiveEvents {
  changed: (change: { revision: number }) => void;
  push: (message: PushMessage) => void;
}
