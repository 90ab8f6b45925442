import type { Routes } from '../../navigation/types';
import { CreatePollScreen } from './create-poll-screen';
import { PollScreen } from './poll-screen';

export type PollsParams = {
  CreatePoll: undefined;
  Poll: { pollId: string };
};

export const pollsRoutes: Routes<PollsParams> = {
  CreatePoll: {
    screen: CreatePollScreen,
    title: 'Create poll',
    path: 'polls/new',
  },
  Poll: { screen: PollScreen, title: 'Poll', path: 'polls/:pollId' },
};
