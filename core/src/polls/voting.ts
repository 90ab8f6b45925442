import type { Poll } from '../contract/polls.ts';
import { phrase } from '../language/index.ts';
import { RuleError } from '../rule-error.ts';

/** A poll with everyone's votes. It never leaves the server. */
export interface PollRecord extends Omit<
  Poll,
  'status' | 'myOptionIds' | 'counts' | 'voterCount'
> {
  votes: { userId: string; optionId: string }[];
}

type Closing = Pick<Poll, 'closesAt' | 'closedAt'>;

/** Null while the poll is open. Its time closes it even before the server has recorded that. */
export function closingOf(
  { closesAt, closedAt }: Closing,
  now: Date,
): string | null {
  const isPastItsTime = closesAt !== null && new Date(closesAt) <= now;
  return closedAt ?? (isPastItsTime ? closesAt : null);
}

export function isPollOpen(poll: Closing, now: Date): boolean {
  return closingOf(poll, now) === null;
}

export function checkClosingTime(closesAt: string, now: Date): void {
  if (new Date(closesAt) <= now) {
    throw new RuleError(
      'invalid',
      phrase('closingTimePassed', 'Choose a closing time in the future'),
      {
        field: 'closesAt',
      },
    );
  }
}

export function checkVote(
  poll: Closing & Pick<Poll, 'options' | 'multi'>,
  optionIds: readonly string[],
  now: Date,
): void {
  const field = 'optionIds';
  if (!isPollOpen(poll, now)) {
    throw new RuleError(
      'conflict',
      phrase('pollClosed', 'This poll has closed'),
    );
  }
  if (
    !optionIds.every((chosen) => poll.options.some(({ id }) => id === chosen))
  ) {
    throw new RuleError(
      'invalid',
      phrase('unknownOption', 'That option is not in this poll'),
      {
        field,
      },
    );
  }
  if (!poll.multi && optionIds.length > 1) {
    throw new RuleError(
      'invalid',
      phrase('oneChoiceOnly', 'This poll takes one choice'),
      { field },
    );
  }
}

/** Who may close or delete it. The admin stands in for a creator who has left, or their poll could stay open for ever. */
export function keeperOfPoll(
  { createdBy }: Pick<Poll, 'createdBy'>,
  flat: { adminId: string; activeMemberIds: readonly string[] },
): string {
  return flat.activeMemberIds.includes(createdBy) ? createdBy : flat.adminId;
}

/** What one member may see: counts only once they have voted or the poll has closed, and never who chose what. */
export function pollSeenBy(
  { votes, ...poll }: PollRecord,
  { userId, now }: { userId: string; now: Date },
): Poll {
  const closedAt = closingOf(poll, now);
  const votesFor = (id: string): PollRecord['votes'] =>
    votes.filter(({ optionId }) => optionId === id);
  const optionIds = poll.options.map(({ id }) => id);
  const myOptionIds = optionIds.filter((id) =>
    votesFor(id).some((vote) => vote.userId === userId),
  );
  const showsResults = closedAt !== null || myOptionIds.length > 0;
  return {
    ...poll,
    closedAt,
    status: closedAt === null ? 'open' : 'closed',
    myOptionIds,
    counts: showsResults
      ? Object.fromEntries(optionIds.map((id) => [id, votesFor(id).length]))
      : null,
    voterCount: showsResults
      ? new Set(votes.map((vote) => vote.userId)).size
      : null,
  };
}
