import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { describe, expect, it } from 'vitest';
import {
  dayAt,
  describeSchedule,
  firstChosenDay,
  formatDay,
  formatRelativeDay,
  instantAt,
  nextDueDay,
  nextDueDayAfter,
  readTimeZone,
  scheduleFrom,
  startOfDay,
  timeAt,
} from './index.ts';

function following(count, options) {
  const schedule = scheduleFrom(options);
  let day = options.firstDay;
  return Array.from({ length: count }, () => (day = nextDueDay(schedule, day)));
}

describe('schedules', () => {
  it('keeps the chosen day of the month', () => {
    expect(
      following(3, { firstDay: '2027-01-31', frequency: 'monthly' }),
    ).toEqual(['2027-02-28', '2027-03-31', '2027-04-30']);
    expect(
      following(1, { firstDay: '2028-01-31', frequency: 'monthly' }),
    ).toEqual(['2028-02-29']);
    expect(
      following(2, {
        firstDay: '2027-08-31',
        frequency: 'monthly',
        interval: 6,
      }),
    ).toEqual(['2028-02-29', '2028-08-31']);
  });

  it('walks through chosen weekdays', () => {
    const weekly = {
      firstDay: '2027-01-04',
      frequency: 'weekly',
      weekdays: [4, 1],
    };
    expect(following(2, weekly)).toEqual(['2027-01-07', '2027-01-11']);
    expect(following(3, { ...weekly, interval: 2 })).toEqual([
      '2027-01-07',
      '2027-01-18',
      '2027-01-21',
    ]);
    expect(
      following(1, {
        ...weekly,
        firstDay: '2027-01-08',
        weekdays: [1, 2, 3, 4, 5],
      }),
    ).toEqual(['2027-01-11']);
  });

  it.each([
    ['weekly', '2027-01-02', '2027-01-11'],
    ['weekly', '2027-01-06', '2027-01-11'],
    ['weekly', '2027-01-11', '2027-01-18'],
    ['weekly', '2027-01-20', '2027-01-25'],
    ['daily', '2027-01-07', '2027-01-08'],
    ['once', '2027-01-07', null],
  ])('%s from 4 January, after %s, is %s', (frequency, day, expected) => {
    const firstDay = '2027-01-04';
    expect(
      nextDueDayAfter(scheduleFrom({ firstDay, frequency }), firstDay, day),
    ).toBe(expected);
  });
});

describe('time zones', () => {
  it('finds the same day as Temporal', () => {
    const zones = [
      'Pacific/Kiritimati',
      'Pacific/Pago_Pago',
      'America/Santiago',
      'Australia/Lord_Howe',
      'America/Havana',
      'UTC',
    ];
    const instants = fc.date({
      min: new Date('2026-01-01'),
      max: new Date('2029-01-01'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(instants, fc.constantFrom(...zones), (instant, zone) => {
        const expected = Temporal.Instant.from(instant.toISOString())
          .toZonedDateTimeISO(zone)
          .toPlainDate();
        expect(dayAt(instant, zone)).toBe(expected.toString());
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it('begins a day at 01:00 where midnight is skipped', () => {
    expect(
      timeAt(startOfDay('2027-09-05', 'America/Santiago'), 'America/Santiago'),
    ).toBe('01:00:00');
  });

  it('keeps 09:00 across a clock change', () => {
    expect(
      instantAt('2027-03-27', '09:00', 'Europe/London').toISOString(),
    ).toBe('2027-03-27T09:00:00.000Z');
    expect(
      instantAt('2027-03-28', '09:00', 'Europe/London').toISOString(),
    ).toBe('2027-03-28T08:00:00.000Z');
  });

  it('reads zone names only', () => {
    expect(readTimeZone('europe/london')).toBe('Europe/London');
    expect(['Mars/Base', '+01:00', ''].map(readTimeZone)).toEqual([
      null,
      null,
      null,
    ]);
  });
});

it('puts days and schedules into words', () => {
  expect(formatDay('2027-01-04', '2027-06-01')).toBe('Mon 4 Jan');
  expect(formatDay('2026-12-27', '2027-06-01')).toBe('Sun 27 Dec 2026');
  expect(formatRelativeDay('2027-01-09', '2027-01-04')).toBe('in 5 days');
  const words = (options) =>
    describeSchedule(scheduleFrom({ firstDay: '2027-01-22', ...options }));
  expect(words({ frequency: 'monthly' })).toBe('Every month on the 22nd');
  expect(words({ frequency: 'weekly', interval: 2, weekdays: [1, 4] })).toBe(
    'Every 2 weeks on Mon and Thu',
  );
});

it.each([
  [[], '2027-01-06'],
  [[3, 5], '2027-01-06'],
  [[1, 4], '2027-01-07'],
  [[2], '2027-01-12'],
])(
  'from Wednesday 6 January, weekdays %j first fall on %s',
  (weekdays, day) => {
    expect(firstChosenDay('2027-01-06', weekdays)).toBe(day);
  },
);
