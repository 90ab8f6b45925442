import { expect, it } from 'vitest';
import { rebaseEdit } from './rebase-edit.ts';

const list = (names: string) => [...names].map((name) => ({ name }));

it.each([
  ['both add', 'a', 'am', 'at', 'atm'],
  ['both add the same', 'a', 'ax', 'ax', 'ax'],
  ['each removes one', 'abc', 'bc', 'ab', 'b'],
  ['one removes, one adds', 'ab', 'b', 'abt', 'bt'],
  ['both rewrite one', 'ab', 'am', 'at', 'am'],
  ['each rewrites another', 'ab', 'am', 'tb', 'tm'],
])('unites lists where %s', (_, opened, mine, theirs, both) => {
  expect(
    rebaseEdit({
      opened: list(opened),
      mine: list(mine),
      theirs: list(theirs),
    }),
  ).toEqual(list(both));
});

it('keeps their fields, and mine where both changed one', () => {
  expect(
    rebaseEdit({
      opened: { amount: 1, weights: { A: 1, B: 1 } },
      mine: { amount: 2, weights: { A: 5, B: 1 } },
      theirs: { amount: 3, weights: { A: 1, B: 7 } },
    }),
  ).toEqual({ amount: 2, weights: { A: 5, B: 7 } });
});
