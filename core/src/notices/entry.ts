import type { ActivityWords } from '../activity/sentences.ts';
import type { NoticeKind, Subject } from '../contract/live.ts';
import type { FlatSnapshot } from '../contract/sync.ts';

export interface NoticeSituation<Params> {
  params: Params;
  subject: Subject;
  snapshot: FlatSnapshot;
  readerId: string;
}

export interface NoticeEntry<Params> {
  /** Which of the reader's switches it follows. */
  kind: NoticeKind;
  title: (params: Params, words: ActivityWords) => string;
  /** Without this, it waits on Home until it is seen. */
  stillMatters?: (situation: NoticeSituation<Params>) => boolean;
}

/** An entry for each code in `Params`, which maps codes to what they store: ids and data, never names or words. */
export type NoticeEntries<Params> = {
  [Code in keyof Params]: NoticeEntry<Params[Code]>;
};
