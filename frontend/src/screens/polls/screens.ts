export { CreatePollScreen as CreatePoll } from './create-poll-screen';
export { PollScreen as Poll } from './poll-screen';
