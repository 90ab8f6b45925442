import { and, eq } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { calendarFeeds } from '../schema/notices.ts';

type Feed = typeof calendarFeeds.$inferSelect;
export type FeedOwner = Pick<Feed, 'flatId' | 'userId'>;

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
): Promise<Feed | undefined> {
  const [feed] = await db
    .select()
    .from(calendarFeeds)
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
