import type { Routes } from '../route';

export type PollsParams = {
  CreatePoll: undefined;
  Poll: { pollId: string };
};

export const pollsRoutes: Routes<PollsParams> = {
  CreatePoll: {
    title: 'Create poll',
    path: 'polls/new',
  },
  Poll: { title: 'Poll', path: 'polls/:pollId' },
};
