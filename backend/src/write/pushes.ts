import {
  inLanguage,
  noticeWordsOf,
  plainMoneyFormat,
  wordNotice,
  type Day,
  type NoticeDraft,
} from '@flatmate/core';
import type { Db } from '../db/database.ts';
import type { Resident } from '../db/queries/memberships.ts';
import { groupByLanguage, storeNotices } from '../db/queries/notices.ts';
import type { FlatRow } from '../db/schema/flats.ts';
import type { Announcement } from '../live/announcement.ts';

export interface Push {
  userIds: string[];
  message: NoticeDraft;
}

interface Setting {
  db: Db;
  flat: FlatRow;
  members: Resident[];
  now: Date;
  today: Day;
}

/** Returns what the live channel is to say, in each account's language. */
export async function storePush(
  { db, flat, members, now, today }: Setting,
  push: Push,
): Promise<Announcement[]> {
  if (push.userIds.length === 0) return [];
  await storeNotices(db, {
    ...push,
    flatId: flat.id,
    sentAt: now.toISOString(),
  });
  const words = noticeWordsOf(members, plainMoneyFormat(flat), today);
  return (await groupByLanguage(db, push)).map(({ language, userIds }) => ({
    type: 'push',
    userIds,
    message: inLanguage(language, () => wordNotice(push.message, words)),
  }));
}
