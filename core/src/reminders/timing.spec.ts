import { expect, it } from 'vitest';
import {
  nextOccurrences,
  rolledForward,
  reminderTimingFrom,
  upcomingReminders,
} from './timing.ts';

const at = (now, timeZone = 'Europe/London') => ({
  now: new Date(now),
  timeZone,
});
const reminder = (fireAt, repeat, timeZone?): any => ({
  title: repeat,
  status: 'pending',
  ...reminderTimingFrom({ fireAt, repeat }, at('2027-01-01', timeZone)),
});
const firings = (fireAt, repeat, timeZone?) =>
  nextOccurrences(
    [reminder(fireAt, repeat, timeZone)],
    at('2027-01-01', timeZone),
    3,
  ).map((next) => next.fireAt.slice(0, 16));

it.each([
  [
    'the spring change',
    '2027-03-22T19:00Z',
    ['2027-03-29T18:00', '2027-04-05T18:00'],
  ],
  [
    'the autumn change',
    '2027-10-25T18:00Z',
    ['2027-11-01T19:00', '2027-11-08T19:00'],
  ],
  [
    'a skipped hour',
    '2027-03-21T01:30Z',
    ['2027-03-28T01:30', '2027-04-04T00:30'],
  ],
  [
    'a repeated hour',
    '2027-10-24T00:30Z',
    ['2027-10-31T00:30', '2027-11-07T01:30'],
  ],
])('keeps the local time across %s', (_, first, following) => {
  expect(firings(first, 'weekly').slice(1)).toEqual(following);
});

it('keeps the weekday where a skipped hour ends the day', () => {
  expect(
    firings('2027-03-21T01:30Z', 'weekly', 'America/Nuuk').slice(1),
  ).toEqual(['2027-03-28T01:30', '2027-04-04T00:30']);
});

it('keeps the chosen day of the month', () => {
  expect(firings('2027-01-31T09:00Z', 'monthly')).toEqual([
    '2027-01-31T09:00',
    '2027-02-28T09:00',
    '2027-03-31T08:00',
  ]);
});

it.each([
  ['2027-01-04T19:00:01Z', '2027-01-11T19:00:00.250Z'],
  ['2027-01-18T08:00:00Z', '2027-01-18T19:00:00.250Z'],
  ['2027-01-18T20:00:00Z', '2027-01-25T19:00:00.250Z'],
])('at %s rolls forward to %s', (now, next) => {
  expect(
    rolledForward(reminder('2027-01-04T19:00:00.250Z', 'weekly'), at(now))
      .fireAt,
  ).toBe(next);
});

it('lists what is still to come from a stale copy, soonest first', () => {
  const stale = [
    reminder('2027-01-02T09:00Z', 'none'),
    reminder('2027-01-03T09:00Z', 'monthly'),
    reminder('2027-01-04T09:00Z', 'weekly'),
  ];
  expect(
    upcomingReminders(stale, at('2027-01-20')).map(({ day }) => day),
  ).toEqual(['2027-01-25', '2027-02-03']);
  expect(
    nextOccurrences(stale, at('2027-01-20'), 4).map(({ day }) => day),
  ).toEqual(['2027-01-25', '2027-02-01', '2027-02-03', '2027-02-08']);
});
