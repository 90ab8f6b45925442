import { isPollOpen, type NewPoll, type Poll } from '@flatmate/core';
import { useClock } from './clock';
import { useSection } from './flat';
import { useWrite, type Write } from './write';

/** Newest first. A poll closes on screen at its time, also with no connection. */
export function usePolls(): Record<Poll['status'], Poll[]> {
  const polls = useSection('polls');
  const openIds = useClock((now) =>
    polls
      .filter((poll) => isPollOpen(poll, now))
      .map(({ id }) => id)
      .join(),
  );
  return {
    open: polls.filter(({ id }) => openIds.includes(id)),
    closed: polls.filter(({ id }) => !openIds.includes(id)),
  };
}

export function usePollsAwaitingVote(): Poll[] {
  return usePolls().open.filter(({ myOptionIds }) => myOptionIds.length === 0);
}

export function useCreatePoll(): Write<NewPoll, Poll> {
  return useWrite((body) => ({ method: 'POST', path: '/polls', body }));
}

export function useVote(pollId: string): Write<string[], Poll> {
  return useWrite((optionIds) => ({
    method: 'PUT',
    path: `/polls/${pollId}/vote`,
    body: { optionIds },
  }));
}

export function useClosePoll(pollId: string): Write<void, Poll> {
  return useWrite(() => ({
    method: 'POST',
    path: `/polls/${pollId}/close`,
    body: {},
  }));
}

export function useDeletePoll(pollId: string): Write<void, void> {
  return useWrite(() => ({ method: 'DELETE', path: `/polls/${pollId}` }));
}
