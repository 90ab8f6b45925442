import type { PollRecord } from '@flatmate/core';
import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  gte,
  inArray,
  isNull,
  lte,
  or,
  sql,
} from 'drizzle-orm';
import type { Db } from '../database.ts';
import { param, prepared } from '../prepared.ts';
import { polls, votes } from '../schema/polls.ts';
import { replacePerson, type Pair } from './merges.ts';

const { position, ...pollColumns } = getTableColumns(polls);

const withVotes = {
  ...pollColumns,
  votes: sql<PollRecord['votes']>`(
    select coalesce(jsonb_agg(jsonb_build_object('userId', user_id, 'optionId', option_id)), '[]')
    from ${votes} where poll_id = polls.id)`,
};

const inFlat = eq(polls.flatId, param('flatId'));
const isUnclosed = isNull(polls.closedAt);
const isRecent = and(
  inFlat,
  or(isUnclosed, gte(polls.closedAt, param('closedSince'))),
);

const recentPolls = prepared((db) =>
  db.select(withVotes).from(polls).where(isRecent).orderBy(desc(position)),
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

const pollCounts = prepared((db) =>
  db
    .select({ all: count(), closed: count(polls.closedAt) })
    .from(polls)
    .where(isRecent),
);

export async function countPolls(
  db: Db,
  where: { flatId: string; closedSince: string },
): Promise<{ open: number; closed: number }> {
  const [{ all, closed } = { all: 0, closed: 0 }] = await pollCounts(db, where);
  return { open: all - closed, closed };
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

export async function removeVotesFromOpenPolls(
  db: Db,
  { flatId, userId }: { flatId: string; userId: string },
): Promise<void> {
  const openPolls = db
    .select({ id: polls.id })
    .from(polls)
    .where(and(eq(polls.flatId, flatId), isUnclosed));
  await db
    .delete(votes)
    .where(and(eq(votes.userId, userId), inArray(votes.pollId, openPolls)));
}

export function movePollsToPerson(db: Db, pair: Pair): Promise<void> {
  return replacePerson(db, polls, 'createdBy', pair);
}

export async function closePoll(
  db: Db,
  { id, closedAt }: { id: string; closedAt: string },
): Promise<void> {
  await db.update(polls).set({ closedAt }).where(eq(polls.id, id));
}

export async function deletePoll(
  db: Db,
  { id }: { id: string },
): Promise<void> {
  await db.delete(polls).where(eq(polls.id, id));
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
