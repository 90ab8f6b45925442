import { choresDueFor, msg } from '@flatmate/core';
import { useBillsToReview } from '../api/bills';
import { useHousehold } from '../api/chores';
import { useMyId, useSnapshot } from '../api/flat';
import { useWaitingNotices } from '../api/notices';
import { usePollsAwaitingVote } from '../api/polls';
import { useUpcomingReminders } from '../api/reminders';
import type { TabName } from './types';

export interface Badge {
  count: number;
  /** How the tab is read out: a `msg` that takes `tab` and `count`. */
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
        ? { count: notices, meaning: msg('{tab}, {count} new') }
        : {
            count: todaysReminders.length,
            meaning: msg('{tab}, {count} to remember today'),
          },
    Chores: { count: dueChores, meaning: msg('{tab}, {count} due') },
    Expenses: {
      count: useBillsToReview().length,
      meaning: msg('{tab}, {count} to review'),
    },
    Polls: {
      count: usePollsAwaitingVote().length,
      meaning: msg('{tab}, {count} awaiting your vote'),
    },
  };
}
