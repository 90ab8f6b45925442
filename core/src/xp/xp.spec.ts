import { expect, it } from 'vitest';
import { fitUnderDailyCap, levelOf, xpAtLevel } from './xp.ts';

it('starts levels at 50, 200 and 450', () => {
  expect([2, 3, 4].map(xpAtLevel)).toEqual([50, 200, 450]);
  expect([0, 49, 50, 199, 200, 449, 450].map(levelOf)).toEqual([
    1, 1, 2, 2, 3, 3, 4,
  ]);
});

it('cuts the award that crosses the daily cap', () => {
  expect([0, 18, 20].map((earned) => fitUnderDailyCap(5, earned))).toEqual([
    5, 2, 0,
  ]);
});
