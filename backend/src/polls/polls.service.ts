import { randomUUID } from 'node:crypto';
import {
  checkClosingTime,
  checkVote,
  isPollOpen,
  keeperOfPoll,
  LIMITS,
  phrase,
  pollSeenBy,
  RuleError,
  XP_AWARDS,
  type NewPoll,
  type Phrase,
  type Poll,
  type PollRecord,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { DAY_MS, instantAfter } from '../clock.ts';
import {
  closeOverduePolls,
  closePoll,
  countPolls,
  createPoll,
  deletePoll,
  findPoll,
  listFlatIdsWithOverduePolls,
  listPolls,
  movePollsToPerson,
  removeVotesFromOpenPolls,
  replaceVotes,
} from '../db/queries/polls.ts';
import { hasEarnedFrom } from '../db/queries/xp.ts';
import { SectionRegistry } from '../sync/section-registry.ts';
import { TimedWork } from '../timed-work/timed-work.ts';
import type { Caller } from '../write/caller.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import { found } from '../write/refusals.ts';
import { Writer } from '../write/writer.ts';
import { awardXp, revokeXp } from '../xp/awards.ts';

const CLOSED_POLLS_SHOWN_DAYS = 30;
/** Within those days: every sync of the polls carries them. */
const MOST_CLOSED_POLLS = 100;

function shownPollsOf({ flat, now }: Pick<FlatChange, 'flat' | 'now'>): {
  flatId: string;
  closedSince: string;
} {
  return {
    flatId: flat.id,
    closedSince: instantAfter(now, -CLOSED_POLLS_SHOWN_DAYS * DAY_MS),
  };
}

async function requirePoll(
  { db, flat }: FlatChange,
  id: string,
): Promise<PollRecord> {
  return found(await findPoll(db, { flatId: flat.id, id }), 'poll');
}

async function requireOwnPoll(
  change: FlatChange,
  id: string,
  refusal: Phrase,
): Promise<PollRecord> {
  const { flat, activeMemberIds, actorId } = change;
  const poll = await requirePoll(change, id);
  if (
    actorId !== keeperOfPoll(poll, { adminId: flat.adminId, activeMemberIds })
  ) {
    throw new RuleError('forbidden', refusal);
  }
  return poll;
}

async function closeOverdue(change: FlatChange): Promise<void> {
  const where = { flatId: change.flat.id, now: change.now.toISOString() };
  if (await closeOverduePolls(change.db, where)) change.touch('polls');
}

async function requireRoomForPoll(change: FlatChange): Promise<void> {
  await closeOverdue(change);
  const { open, closed } = await countPolls(change.db, shownPollsOf(change));
  if (open >= LIMITS.openPolls) {
    throw new RuleError(
      'conflict',
      phrase(
        'tooManyOpenPolls',
        'A flat can have at most {most} open polls. Close one first',
        { most: LIMITS.openPolls },
      ),
    );
  }
  if (closed >= MOST_CLOSED_POLLS) {
    throw new RuleError(
      'conflict',
      phrase(
        'tooManyClosedPolls',
        'This flat has closed {most} polls in {days} days, which is the limit. Try again another day',
        { most: MOST_CLOSED_POLLS, days: CLOSED_POLLS_SHOWN_DAYS },
      ),
    );
  }
}

/** A poll that has closed keeps its result. */
async function withdrawVotes(
  change: FlatChange,
  userId: string,
): Promise<void> {
  await closeOverdue(change);
  await removeVotesFromOpenPolls(change.db, { flatId: change.flat.id, userId });
  change.touch('polls');
}

@Injectable()
export class PollsService {
  constructor(
    private readonly writer: Writer,
    sections: SectionRegistry,
    timedWork: TimedWork,
    hooks: FlatHooks,
  ) {
    sections.providePerReader(
      'polls',
      (view) => listPolls(view.db, shownPollsOf(view)),
      (polls, reader) => polls.map((poll) => pollSeenBy(poll, reader)),
    );
    timedWork.add({
      name: 'Closing polls',
      listDueFlatIds: listFlatIdsWithOverduePolls,
      run: closeOverdue,
    });
    hooks.on('memberLeft', (change, { userId }) =>
      withdrawVotes(change, userId),
    );
    hooks.on('personMerged', async (change, people) => {
      await movePollsToPerson(change.db, { flatId: change.flat.id, ...people });
      // Only a claim that is taken back can have voted, and a name without an account does not vote.
      await withdrawVotes(change, people.fromId);
    });
  }

  create(
    caller: Caller,
    { question, options, multi, closesAt }: NewPoll,
  ): Promise<Poll> {
    return this.writer.inFlat(caller, async (change) => {
      const { db, flat, now } = change;
      if (closesAt) checkClosingTime(closesAt, now);
      await requireRoomForPoll(change);
      const poll = {
        id: randomUUID(),
        flatId: flat.id,
        question,
        options: options.map((text) => ({ id: randomUUID(), text })),
        multi,
        closesAt: closesAt ? new Date(closesAt).toISOString() : null,
        closedAt: null,
        createdBy: caller.userId,
      };
      await createPoll(db, poll);
      change.touch('polls');
      return pollSeenBy({ ...poll, votes: [] }, { userId: caller.userId, now });
    });
  }

  vote(caller: Caller, id: string, optionIds: string[]): Promise<Poll> {
    return this.writer.inFlat(caller, async (change) => {
      const { userId } = caller;
      const poll = await requirePoll(change, id);
      checkVote(poll, optionIds, change.now);
      await replaceVotes(change.db, { pollId: id, userId, optionIds });
      if (!(await hasEarnedFrom(change.db, { userId, sourceId: id }))) {
        await awardXp(change, {
          userId,
          reason: 'poll',
          amount: XP_AWARDS.poll,
          sourceId: id,
        });
      }
      change.touch('polls');
      return pollSeenBy(await requirePoll(change, id), {
        userId,
        now: change.now,
      });
    });
  }

  close(caller: Caller, id: string): Promise<Poll> {
    return this.writer.inFlat(caller, async (change) => {
      const { now } = change;
      const poll = await requireOwnPoll(
        change,
        id,
        phrase('notYourPollToClose', 'Only its creator can close a poll'),
      );
      if (isPollOpen(poll, now)) {
        poll.closedAt = now.toISOString();
        await closePoll(change.db, { id, closedAt: poll.closedAt });
        change.touch('polls');
      }
      return pollSeenBy(poll, { userId: caller.userId, now });
    });
  }

  remove(caller: Caller, id: string): Promise<void> {
    return this.writer.inFlat(caller, async (change) => {
      await requireOwnPoll(
        change,
        id,
        phrase('notYourPollToDelete', 'Only its creator can delete a poll'),
      );
      await deletePoll(change.db, { id });
      // Votes have no daily cap, so asking, voting and deleting would earn without end.
      await revokeXp(change, id);
      change.touch('polls');
    });
  }
}
