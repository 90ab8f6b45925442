import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays } from './day.ts';
import {
  comingDueDays,
  firstDueDay,
  nextDueDay,
  previousDueDay,
  timetableFrom,
  WEEKS_OF_MONTH,
} from './schedule.ts';
import { describeSchedule } from './wording.ts';

const monthly = (dueDay, details) =>
  timetableFrom({ frequency: 'monthly', dueDay, ...details });

it.each([
  [
    '1st and 3rd Tue',
    { weekdays: [2], weeksOfMonth: [3, 1] },
    ['2027-03-02', '2027-03-16', '2027-04-06', '2027-04-20'],
  ],
  [
    'last Fri',
    { weekdays: [5], weeksOfMonth: [-1] },
    ['2027-01-29', '2027-02-26', '2027-03-26', '2027-04-30'],
  ],
  [
    '4th and last Fri',
    { weekdays: [5], weeksOfMonth: [4, -1] },
    ['2027-01-22', '2027-01-29', '2027-02-26', '2027-03-26'],
  ],
  ['last day', { dayOfMonth: 31 }, ['2027-02-28', '2027-03-31', '2027-04-30']],
])('repeats on the %s of the month', (words, details, days) => {
  const timetable = monthly(days[0], details);
  expect(comingDueDays(timetable, days.length)).toEqual(days);
  expect(describeSchedule(timetable)).toBe(`Every month on the ${words}`);
});

it('starts on the first day that fits', () => {
  expect(
    timetableFrom({
      frequency: 'weekly',
      weekdays: [1, 4],
      dueDay: '2027-01-06',
    }).dueDay,
  ).toBe('2027-01-07');
  expect(
    monthly('2027-03-20', { weekdays: [2], weeksOfMonth: [1, 3] }).dueDay,
  ).toBe('2027-04-06');
  expect(monthly('2027-02-10', { dayOfMonth: 31 }).dueDay).toBe('2027-02-28');
});

it('keeps the 31st through an edit in February, until the day is moved', () => {
  const before = monthly('2027-02-28', { dayOfMonth: 31 });
  const edit = {
    frequency: 'monthly',
    interval: 2,
    dueDay: '2027-02-28',
  } as const;
  expect(timetableFrom(edit, before).dayOfMonth).toBe(31);
  expect(
    timetableFrom({ ...edit, dueDay: '2027-02-20' }, before).dayOfMonth,
  ).toBe(20);
});

it('steps forwards and back over days that fit', () => {
  const timetables = fc
    .record({
      frequency: fc.constantFrom('daily', 'weekly', 'monthly'),
      interval: fc.integer({ min: 1, max: 4 }),
      weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7]),
      weeksOfMonth: fc.subarray(WEEKS_OF_MONTH),
      dayOfMonth: fc.option(fc.integer({ min: 1, max: 31 })),
      dueDay: fc.nat(800).map((days) => addDays('2027-01-01', days)),
    })
    .map((edit) => timetableFrom(edit));
  fc.assert(
    fc.property(timetables, (timetable) => {
      const next = nextDueDay(timetable, timetable.dueDay);
      expect(next > timetable.dueDay).toBe(true);
      expect(firstDueDay(timetable, next)).toBe(next);
      expect(previousDueDay(timetable, next)).toBe(timetable.dueDay);
    }),
    { seed: 15, numRuns: 500 },
  );
});
