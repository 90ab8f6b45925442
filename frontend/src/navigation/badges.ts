import { choresDueFor } from '@flatmate/core';
import { useClock } from '../api/clock';
import { useMyId, useSection, useToday } from '../api/flat';
import type { TabName } from './types';

export interface Badge {
  count: number;
  /** Follows the count when it is read out. */
  meaning: string;
}

/** What needs me, whether or not notifications are allowed. */
export function useBadges(): Partial<Record<TabName, Badge>> {
  const myId = useMyId();
  const today = useToday();
  const polls = useSection('polls');
  const dueChores = choresDueFor(useSection('chores'), myId, today);
  const awaitedVotes = useClock(
    (now) =>
      polls.filter(
        ({ status, closesAt, myOptionIds }) =>
          status === 'open' &&
          myOptionIds.length === 0 &&
          (closesAt === null || new Date(closesAt) > now),
      ).length,
  );
  return {
    Chores: { count: dueChores.length, meaning: 'due' },
    Polls: { count: awaitedVotes, meaning: 'awaiting your vote' },
  };
}
