import { expect, it } from 'vitest';
import { weighEverybody } from './residents.ts';

const ROOMS = [
  { userId: 'A', weight: 14 },
  { userId: 'B', weight: 13 },
  { userId: 'C', weight: 6 },
];
const day = (date?: number) => (date ? `2027-04-${date}` : null);

it.each<[string, Record<string, number[]>, number[]]>([
  ['the room that was left', { C: [0, 10], D: [11] }, [6]],
  ['a room that changes hands within a day', { C: [0, 10], D: [10] }, [6]],
  ['the average with no room free', { D: [11] }, [11]],
  ['no room that is left after they came', { C: [0, 20], D: [11] }, [11]],
  ['a room once', { C: [0, 10], D: [11], E: [12] }, [6, 11]],
  ['a room in turn', { C: [0, 10], D: [11, 15], E: [16] }, [6, 6]],
  ['the room left last', { B: [0, 10], C: [0, 12], D: [14], E: [15] }, [6, 13]],
])('newcomers get %s', (_, stays, expected) => {
  const people = Object.entries({ A: [], B: [], C: [], ...stays }).map(
    ([userId, [from, to]]) => ({
      userId,
      stays: [{ from: day(from), to: day(to) }],
      absences: [],
    }),
  );
  expect(weighEverybody(ROOMS, people).map(({ weight }) => weight)).toEqual([
    14,
    13,
    6,
    ...expected,
  ]);
});
