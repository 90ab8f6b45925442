import { choresDueFor } from '@flatmate/core';
import { useBillsToReview } from '../api/bills';
import { useMyId, useSection, useToday } from '../api/flat';
import { usePollsAwaitingVote } from '../api/polls';
import { useUpcomingReminders } from '../api/reminders';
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
  const dueChores = choresDueFor(useSection('chores'), myId, today);
  const todaysReminders = useUpcomingReminders().filter(
    ({ day }) => day === today,
  );
  return {
    Home: { count: todaysReminders.length, meaning: 'to remember today' },
    Chores: { count: dueChores.length, meaning: 'due' },
    Expenses: { count: useBillsToReview().length, meaning: 'to review' },
    Polls: {
      count: usePollsAwaitingVote().length,
      meaning: 'awaiting your vote',
    },
  };
}
