import type { Comment } from '@flatmate/core';
import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { comments } from '../schema/attached.ts';
import { entries } from '../schema/entries.ts';

const { flatId, position, ...answered } = getTableColumns(comments);

async function recount(db: Db, entryIds: string[]): Promise<void> {
  const count = db.$count(comments, eq(comments.entryId, entries.id));
  await db
    .update(entries)
    .set({ commentCount: sql`nullif(${count}, 0)` })
    .where(inArray(entries.id, entryIds));
}

export async function createComment(
  db: Db,
  comment: Comment & { flatId: string },
): Promise<void> {
  await db.insert(comments).values(comment);
  await recount(db, [comment.entryId]);
}

/** Oldest first. */
export function listComments(
  db: Db,
  { entryId }: { entryId: string },
): Promise<Comment[]> {
  return db
    .select(answered)
    .from(comments)
    .where(eq(comments.entryId, entryId))
    .orderBy(position);
}

export async function findComment(
  db: Db,
  where: { flatId: string; id: string },
): Promise<Comment | undefined> {
  const [comment] = await db
    .select(answered)
    .from(comments)
    .where(and(eq(flatId, where.flatId), eq(comments.id, where.id)));
  return comment;
}

/** One comment, or all of one author. */
export async function deleteComments(
  db: Db,
  where: { flatId: string } & ({ id: string } | { authorId: string }),
): Promise<void> {
  const isMeant =
    'id' in where
      ? eq(comments.id, where.id)
      : eq(comments.authorId, where.authorId);
  const deleted = await db
    .delete(comments)
    .where(and(eq(flatId, where.flatId), isMeant))
    .returning({ entryId: comments.entryId });
  await recount(db, [...new Set(deleted.map(({ entryId }) => entryId))]);
}
