import type { Language } from '@flatmate/core';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { users } from '../schema/accounts.ts';
import { calendarFeeds } from '../schema/notices.ts';

type Feed = typeof calendarFeeds.$inferSelect;
export type FeedOwner = Pick<Feed, 'flatId' | 'userId'>;
export type FeedReader = FeedOwner & { language: Language };

const ofOwner = ({ flatId, userId }: FeedOwner) =>
  and(eq(calendarFeeds.flatId, flatId), eq(calendarFeeds.userId, userId));

export async function findFeedOf(
  db: Db,
  owner: FeedOwner,
): Promise<Feed | undefined> {
  const [feed] = await db.select().from(calendarFeeds).where(ofOwner(owner));
  return feed;
}

export async function findFeedBySecret(
  db: Db,
  { secret }: { secret: string },
): Promise<FeedReader | undefined> {
  const { flatId, userId } = calendarFeeds;
  const [feed] = await db
    .select({ flatId, userId, language: users.language })
    .from(calendarFeeds)
    .innerJoin(users, eq(users.id, userId))
    .where(eq(calendarFeeds.secret, secret));
  return feed;
}

export async function replaceFeed(db: Db, feed: Feed): Promise<void> {
  await deleteFeed(db, feed);
  await db.insert(calendarFeeds).values(feed);
}

export async function deleteFeed(db: Db, owner: FeedOwner): Promise<void> {
  await db.delete(calendarFeeds).where(ofOwner(owner));
}
