import { choresDueFor } from '@flatmate/core';
import { useBillsToReview } from '../api/bills';
import { useHousehold } from '../api/chores';
import { useMyId, useSnapshot } from '../api/flat';
import { useWaitingNotices } from '../api/notices';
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
  const household = useHousehold();
  const dueChores = useSnapshot(
    ({ chores }) => choresDueFor(chores, myId, household).length,
  );
  const notices = useWaitingNotices().length;
  const todaysReminders = useUpcomingReminders().filter(
    ({ day }) => day === household.today,
  );
  return {
    Home:
      notices > 0
        ? { count: notices, meaning: 'new' }
        : { count: todaysReminders.length, meaning: 'to remember today' },
    Chores: { count: dueChores, meaning: 'due' },
    Expenses: { count: useBillsToReview().length, meaning: 'to review' },
    Polls: {
      count: usePollsAwaitingVote().length,
      meaning: 'awaiting your vote',
    },
  };
}
