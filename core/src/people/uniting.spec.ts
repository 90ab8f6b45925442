import { expect, it } from 'vitest';
import { addDays } from '../calendar/day.ts';
import { uniteDays } from './uniting.ts';

const person = (from, to, status = 'active') => ({
  status,
  stays: [{ from, to }],
  absences: [],
});

it.each([
  [
    'the only last day to come',
    person(null, null),
    person(null, '2027-03-31'),
    '2027-03-31',
  ],
  [
    'the earlier of two',
    person(null, '2027-02-28'),
    person(null, '2027-03-31'),
    '2027-02-28',
  ],
  [
    'none from a name that has left',
    person(null, null),
    person(null, '2026-12-31', 'left'),
    null,
  ],
  [
    'none from an earlier stay',
    person('2027-06-01', null),
    person(null, '2027-03-31'),
    null,
  ],
])('keeps %s', (_, member, name, lastDay) => {
  expect(uniteDays(member, name).stays.at(-1).to).toBe(lastDay);
});

it('counts an absence of both once, and refuses more than 200', () => {
  const awayFrom = (first) => ({
    ...person(null, null),
    absences: Array.from({ length: 150 }, (_, index) => {
      const day = addDays(first, index);
      return { id: day, from: day, to: day };
    }),
  });
  const member = awayFrom('2026-01-01');
  expect(uniteDays(member, awayFrom('2026-02-20')).absences).toHaveLength(200);
  expect(() => uniteDays(member, awayFrom('2026-02-21'))).toThrow(
    '201 absences',
  );
});
