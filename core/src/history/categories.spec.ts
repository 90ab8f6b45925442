import { expect, it } from 'vitest';
import { categoryChosenFor, categorySuggestedBy } from './categories.ts';

it.each([
  ['Sainsbury’s', 'groceries'],
  ['Milk, eggs', 'groceries'],
  ['Wi-Fi', 'internet'],
  ['Washing-up liquid', 'household'],
  ['RENT (March)', 'rent'],
  ['Coffee table', 'furniture'],
  ['Café plumber call-out', 'repairs'],
  ['Gas/fuel', 'transport'],
  ['Heat/gas', 'utilities'],
  ['Parent’s present', undefined],
  ['General', undefined],
  ['', undefined],
])('takes “%s” for %s', (description, category) => {
  expect(categorySuggestedBy(description)).toBe(category);
});

it('recalls the latest choice that still counts', () => {
  const entry = { description: 'Pizza', deletedAt: null };
  expect(
    categoryChosenFor('PIZZA', [
      entry,
      { ...entry, category: 'rent', deletedAt: '2027-01-04T09:00:00Z' },
      { ...entry, category: 'groceries' },
      { ...entry, category: 'eatingOut' },
    ]),
  ).toBe('groceries');
});
