import type {
  Language,
  Notice,
  NoticeContent,
  NoticeDraft,
} from '@flatmate/core';
import {
  and,
  desc,
  eq,
  inArray,
  lt,
  not,
  sql,
  type Column,
  type SQL,
} from 'drizzle-orm';
import type { Db } from '../database.ts';
import { param, prepared } from '../prepared.ts';
import { users } from '../schema/accounts.ts';
import { confirmedAddresses, notices } from '../schema/notices.ts';
import type { Pair } from './merges.ts';

interface Reader {
  flatId: string;
  userId: string;
}

const ofReader = ({ flatId, userId }: Reader) =>
  and(eq(notices.flatId, flatId), eq(notices.userId, userId));

const isAbout = (id: string) => sql`${notices.subject} ->> 'id' = ${id}`;

/** A message takes the place of those still waiting about the same thing, and one already stored is left as it is. */
export async function storeNotices(
  db: Db,
  {
    flatId,
    userIds,
    message,
    sentAt,
  }: {
    flatId: string;
    userIds: string[];
    message: NoticeDraft;
    sentAt: string;
  },
): Promise<void> {
  const { key, code, subject } = message;
  await db
    .update(notices)
    .set({ isSeen: true })
    .where(
      and(
        eq(notices.flatId, flatId),
        inArray(notices.userId, userIds),
        eq(notices.code, code),
        // Whatever the turn, or notices of turns that are over would pile up and crowd out the rest.
        isAbout(subject.id),
        not(eq(notices.key, key)),
        not(notices.isSeen),
      ),
    );
  await db
    .insert(notices)
    .values(
      userIds.map((userId) => ({
        ...message,
        flatId,
        userId,
        sentAt,
        mailDueAt: sql`(select ${sentAt}::timestamptz from ${confirmedAddresses}
          where ${confirmedAddresses.userId} = ${userId} and ${confirmedAddresses.wantsMail})`,
      })),
    )
    .onConflictDoNothing();
}

export function groupByLanguage(
  db: Db,
  { userIds }: { userIds: string[] },
): Promise<{ language: Language; userIds: string[] }[]> {
  return db
    .select({
      language: users.language,
      userIds: sql<string[]>`json_agg(${users.id})`,
    })
    .from(users)
    .where(inArray(users.id, userIds))
    .groupBy(users.language);
}

export async function hasNotice(
  db: Db,
  { key, ...reader }: Reader & { key: string },
): Promise<boolean> {
  const rows = await db
    .select({ key: notices.key })
    .from(notices)
    .where(and(ofReader(reader), eq(notices.key, key)));
  return rows.length > 0;
}

const unseenNotices = prepared((db) =>
  db
    .select({
      userId: notices.userId,
      key: notices.key,
      code: notices.code,
      params: notices.params,
      fireAt: notices.fireAt,
      subject: notices.subject,
      fromId: notices.fromId,
    })
    .from(notices)
    .where(and(eq(notices.flatId, param('flatId')), not(notices.isSeen)))
    .orderBy(desc(notices.fireAt), notices.key),
);

export type StoredNotice = NoticeContent &
  Pick<Notice, 'key' | 'fireAt' | 'subject' | 'fromId'>;
type AddressedNotice = StoredNotice & { userId: string };

/** Newest first. */
export function listUnseenNotices(
  db: Db,
  where: { flatId: string },
): Promise<AddressedNotice[]> {
  return unseenNotices(db, where) as Promise<AddressedNotice[]>;
}

/** Says whether any was still unseen. */
export async function markNoticesSeen(
  db: Db,
  { keys, ...reader }: Reader & { keys: string[] },
): Promise<boolean> {
  const marked = await db
    .update(notices)
    .set({ isSeen: true })
    .where(
      and(ofReader(reader), inArray(notices.key, keys), not(notices.isSeen)),
    )
    .returning({ key: notices.key });
  return marked.length > 0;
}

export async function deleteNoticesOf(db: Db, reader: Reader): Promise<void> {
  await db.delete(notices).where(ofReader(reader));
}

/** Wherever a notice names one person, it names the other from now on. */
export async function renameInNotices(
  db: Db,
  { flatId, fromId, intoId }: Pair,
): Promise<void> {
  const renamed = (column: Column): SQL =>
    sql`replace(${column}::text, ${fromId}, ${intoId})::${sql.raw(column.getSQLType())}`;
  await db
    .update(notices)
    .set({
      fromId: renamed(notices.fromId),
      subject: renamed(notices.subject),
      params: renamed(notices.params),
    })
    .where(eq(notices.flatId, flatId));
}

export async function deleteNoticesWithKey(
  db: Db,
  { flatId, key }: { flatId: string; key: string },
): Promise<void> {
  await db
    .delete(notices)
    .where(and(eq(notices.flatId, flatId), eq(notices.key, key)));
}

export async function deleteNoticesAbout(
  db: Db,
  { flatId, id }: { flatId: string; id: string },
): Promise<void> {
  await db.delete(notices).where(and(eq(notices.flatId, flatId), isAbout(id)));
}

interface Kept {
  earliest: string;
}

const isOld = lt(notices.sentAt, param('earliest'));

const flatsWithOldNotices = prepared((db) =>
  db.selectDistinct({ flatId: notices.flatId }).from(notices).where(isOld),
);

export async function listFlatIdsWithOldNotices(
  db: Db,
  kept: Kept,
): Promise<string[]> {
  return (await flatsWithOldNotices(db, kept)).map(({ flatId }) => flatId);
}

const deletionOfOld = prepared((db) =>
  db
    .delete(notices)
    .where(and(eq(notices.flatId, param('flatId')), isOld))
    .returning({ isSeen: notices.isSeen }),
);

/** Says whether any of them was still waiting. */
export async function deleteOldNotices(
  db: Db,
  where: Kept & { flatId: string },
): Promise<boolean> {
  return (await deletionOfOld(db, where)).some(({ isSeen }) => !isSeen);
}
