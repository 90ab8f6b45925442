import { and, eq } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { calendarFeeds } from '../schema/notices.ts';

type Feed = typeof calendarFeeds.$inferSelect;
type Owner = Pick<Feed, 'flatId' | 'userId'>;

const ofOwner = ({ flatId, userId }: Owner) =>
  and(eq(calendarFeeds.flatId, flatId), eq(calendarFeeds.userId, userId));

export async function findFeedOf(
  db: Db,
  owner: Owner,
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

export async function deleteFeed(db: Db, owner: Owner): Promise<void> {
  await db.delete(calendarFeeds).where(ofOwner(owner));
}
