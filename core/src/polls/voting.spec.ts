import { expect, it } from 'vitest';
import { checkVote, pollSeenBy } from './voting.ts';

const poll: any = {
  options: [{ id: 'yes' }, { id: 'no' }],
  closesAt: '2027-01-04T12:00:00.000Z',
  closedAt: null,
  votes: [{ userId: 'ana', optionId: 'no' }],
};
const before = new Date('2027-01-04T11:59:59.999Z');
const onTime = new Date(poll.closesAt);

it('closes by the clock, before anything has recorded it', () => {
  expect(pollSeenBy(poll, { userId: 'ben', now: before })).toMatchObject({
    status: 'open',
    counts: null,
  });
  expect(pollSeenBy(poll, { userId: 'ben', now: onTime })).toMatchObject({
    status: 'closed',
    counts: { yes: 0, no: 1 },
  });
  expect(() => checkVote(poll, ['yes'], before)).not.toThrow();
  expect(() => checkVote(poll, ['yes'], onTime)).toThrow(
    'This poll has closed',
  );
});
