import { notifyManager, QueryClient } from '@tanstack/react-query';
import { isRefusal, wentUnanswered } from '../offline/transport';

// By default an answer waits for a timer, and so often for the next frame.
notifyManager.setScheduler(queueMicrotask);

/** A query whose key begins with a section's name is refetched when that section changes. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Paused queries would spin for ever; a failure says what is wrong.
      networkMode: 'always',
      retry: (failures, error) =>
        failures < 2 && !isRefusal(error) && !wentUnanswered(error),
    },
    mutations: { networkMode: 'always' },
  },
});
