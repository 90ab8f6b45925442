import type { PollRecord } from '@flatmate/core';
import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  gte,
  isNull,
  lte,
  or,
  sql,
} from 'drizzle-orm';
import type { Db } from '../database.ts';
import { param, prepared } from '../prepared.ts';
import { polls, votes } from '../schema/polls.ts';

const { position, ...pollColumns } = getTableColumns(polls);

const withVotes = {
  ...pollColumns,
  votes: sql<PollRecord['votes']>`(
    select coalesce(jsonb_agg(jsonb_build_object('userId', user_id, 'optionId', option_id)), '[]')
    from ${votes} where poll_id = polls.id)`,
};

const inFlat = eq(polls.flatId, param('flatId'));
const isUnclosed = isNull(polls.closedAt);

const recentPolls = prepared((db) =>
  db
    .select(withVotes)
    .from(polls)
    .where(
      and(inFlat, or(isUnclosed, gte(polls.closedAt, param('closedSince')))),
    )
    .orderBy(desc(position)),
);

/** Newest first. */
export function listPolls(
  db: Db,
  where: { flatId: string; closedSince: string },
): Promise<PollRecord[]> {
  return recentPolls(db, where);
}

const pollById = prepared((db) =>
  db
    .select(withVotes)
    .from(polls)
    .where(and(inFlat, eq(polls.id, param('id')))),
);

export async function findPoll(
  db: Db,
  where: { flatId: string; id: string },
): Promise<PollRecord | undefined> {
  const [poll] = await pollById(db, where);
  return poll;
}

export async function countOpenPolls(
  db: Db,
  { flatId }: { flatId: string },
): Promise<number> {
  const [row] = await db
    .select({ total: count() })
    .from(polls)
    .where(and(eq(polls.flatId, flatId), isUnclosed));
  return row?.total ?? 0;
}

export async function createPoll(
  db: Db,
  poll: Omit<PollRecord, 'votes'>,
): Promise<void> {
  await db.insert(polls).values(poll);
}

export async function replaceVotes(
  db: Db,
  {
    pollId,
    userId,
    optionIds,
  }: { pollId: string; userId: string; optionIds: string[] },
): Promise<void> {
  await db
    .delete(votes)
    .where(and(eq(votes.pollId, pollId), eq(votes.userId, userId)));
  await db
    .insert(votes)
    .values(optionIds.map((optionId) => ({ pollId, userId, optionId })));
}

export async function closePoll(
  db: Db,
  { id, closedAt }: { id: string; closedAt: string },
): Promise<void> {
  await db.update(polls).set({ closedAt }).where(eq(polls.id, id));
}

const isOverdue = and(isUnclosed, lte(polls.closesAt, param('now')));

const flatsWithOverduePolls = prepared((db) =>
  db.selectDistinct({ flatId: polls.flatId }).from(polls).where(isOverdue),
);

export async function listFlatIdsWithOverduePolls(
  db: Db,
  where: { now: string },
): Promise<string[]> {
  return (await flatsWithOverduePolls(db, where)).map(({ flatId }) => flatId);
}

const closeOverdue = prepared((db) =>
  db
    .update(polls)
    .set({ closedAt: polls.closesAt })
    .where(and(inFlat, isOverdue))
    .returning({ id: polls.id }),
);

/** False when there were none. */
export async function closeOverduePolls(
  db: Db,
  where: { flatId: string; now: string },
): Promise<boolean> {
  return (await closeOverdue(db, where)).length > 0;
}
