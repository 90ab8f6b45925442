import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../calendar/day.ts';
import {
  distinctNames,
  isHomeOn,
  livesHereOn,
  staysHereOn,
  readingOf,
  readInviteCode,
  uniteStays,
  withNewStay,
  withStayDates,
  withStayEnded,
} from '../index.ts';

const SEEDED = { seed: 13, numRuns: 300 };
const day = (number) => addDays('2027-01-01', number);

describe('stays', () => {
  it('include both days, and an absence takes days out', () => {
    const person = {
      stays: [{ from: day(1), to: day(4) }],
      absences: [{ id: 'trip', from: day(2), to: day(3) }],
    };
    const days = [0, 1, 2, 3, 4, 5];
    expect(days.filter((at) => livesHereOn(person, day(at)))).toEqual([
      1, 2, 3, 4,
    ]);
    expect(days.filter((at) => isHomeOn(person, day(at)))).toEqual([1, 4]);
  });

  it('unite to exactly the days of either, without overlap', () => {
    const end = fc.option(fc.nat(20));
    const stays = fc.array(
      fc.tuple(end, end).map(([from, length]) => ({
        from: from === null ? null : day(from),
        to: length === null ? null : day((from ?? 0) + length),
      })),
      { maxLength: 3 },
    );
    fc.assert(
      fc.property(stays, stays, (first, second) => {
        const united = uniteStays(first, second);
        for (let at = -1; at < 42; at++) {
          const covering = united.filter((stay) =>
            staysHereOn({ stays: [stay] }, day(at)),
          );
          expect(covering).toHaveLength(
            Number(staysHereOn({ stays: [...first, ...second] }, day(at))),
          );
        }
      }),
      SEEDED,
    );
  });

  it('do not overlap when someone leaves and comes back on one day', () => {
    const left = [{ from: null, to: day(3) }];
    const back = withNewStay(left, { today: day(3) });
    expect(back).toEqual([...left, { from: day(4), to: null }]);
    expect(withStayEnded(back, day(3))).toEqual(left);
    expect(() => withStayDates(back, { movedIn: day(2) })).toThrow(
      'after the earlier stay',
    );
  });
});

describe('names', () => {
  const called = (...names) => [
    ...distinctNames(
      names.map((displayName, at) => ({ userId: String(at), displayName })),
    ).values(),
  ];

  it('are numbered only where they would read the same', () => {
    expect(called('Sam', 'Ana', 'sám', 'Sam (1)')).toEqual([
      'Sam (2)',
      'Ana',
      'sám (3)',
      'Sam (1)',
    ]);
  });

  it('never read the same', () => {
    const name = fc.constantFrom(
      'Sam',
      'SAM',
      'S\u200bam',
      'Sam (1)',
      'Sam(2)',
      'Ana',
    );
    fc.assert(
      fc.property(fc.array(name), (names) => {
        expect(new Set(called(...names).map(readingOf)).size).toBe(
          names.length,
        );
      }),
      SEEDED,
    );
  });
});

it.each([
  ' abc 234 ',
  'https://flat.example/app/join/abc234',
  'flatmate://join/ABC234/',
  'Join Elm St on Flatmate.\nhttp://192.168.1.4:3000/app/join/ABC234?from=chat',
])('reads the invite code in %j', (text) => {
  expect(readInviteCode(text)).toBe('ABC234');
});
